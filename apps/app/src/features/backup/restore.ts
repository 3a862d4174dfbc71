/** Writes a reviewed backup. Each step asks anew what is missing, so one that was cut short can simply be run again. */
import { t } from '@lingui/core/macro';
import { chatRestore } from '@team-gantt/core/formats/backup/chat-restore';
import { planRestore, type Restoring } from '@team-gantt/core/formats/backup/plan-restore';
import type { Backup } from '@team-gantt/core/formats/backup/read-backup';
import type { ReturningFile } from '@team-gantt/core/formats/backup/returning-posts';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import type { ArgsOf } from '@team-gantt/core/mutations/run';
import { StorageError, type StorageFailure } from '@team-gantt/core/sync/key-value';
import { commitToDiscard } from '@team-gantt/core/sync/receive';
import { JobFailure, type Job } from '@/components/job/job';
import { Archive } from '@/data/archive';
import { discardAttachments, storeAttachment } from '@/data/attachments/send';
import { useChats } from '@/data/chat';
import { mutateUnrecorded } from '@/data/mutate';
import { describeRefusal } from '@/data/refusals';
import { replica } from '@/data/replica';
import { syncNow } from '@/data/sync';
import { restoringOf, type Finding } from './review';
import { copyName } from './wording';

/** How many ids to try for a project or a chat, when the server says that they are taken. */
const TRIES = 20;

function failOn(problem: Refusal | StorageFailure | null, { plan }: Restoring): void {
  if (typeof problem === 'string') throw new StorageError(problem);
  const [name, reason] = [plan.fields.name, problem && describeRefusal(problem)];
  if (reason) throw new JobFailure(t`“${name}” could not be restored. ${reason}`);
}

/** Keeps the files, and then has `post` write what shows them. If that does not happen, they go again. */
async function withFiles(
  { backup, plan, projectId }: Restoring,
  files: readonly ReturningFile[],
  job: Job,
  post?: () => Promise<void>,
): Promise<void> {
  const kept: ReturningFile['file'][] = [];
  try {
    for (const { savedId, file } of files) {
      job.report(t`Restoring files…`, kept.length / files.length);
      const bytes = await backup.readFile(plan.id, savedId);
      job.check();
      kept.push(file);
      await storeAttachment(projectId, file.id, bytes);
    }
    job.check();
    await post?.();
  } catch (error) {
    await discardAttachments(projectId, kept);
    throw error;
  }
}

async function edit(restoring: Restoring, args: ArgsOf<'restorePlan'>): Promise<void> {
  failOn(await mutateUnrecorded('restorePlan', args), restoring);
  if (!(await replica.saved())) throw new StorageError(replica.failure ?? 'failed');
}

/** The server's refusal, if it has answered. The backup still has the rows, so "Not sent" need not keep them. */
async function refusalFromServer({ projectId }: Restoring, since: number) {
  await syncNow(projectId);
  const refused = replica.notSent.filter(
    ({ operation: { name, stream, stamp } }) => name === 'restorePlan' && stream === projectId && stamp >= since,
  );
  if (refused.length > 0) await replica.record(() => commitToDiscard(refused.map(({ operation }) => operation.id)));
  return refused[0]?.refusal ?? null;
}

/** The tasks go first, so that the project is there before its files go up. */
async function restoreRows(backup: Backup, { plan }: Finding, online: boolean, job: Job): Promise<Restoring> {
  for (let tries = 1; ; tries++) {
    const restoring = await restoringOf(backup, plan);
    await job.pause();
    const began = Date.now();
    await edit(restoring, { ...planRestore(replica.state, restoring).args, comments: [] });
    const refusal = online ? await refusalFromServer(restoring, began) : null;
    if (refusal?.code === 'not_member' && tries < TRIES) continue;
    failOn(refusal?.code === 'not_member' ? { code: 'forbidden' } : refusal, restoring);

    job.check();
    const { args, files } = planRestore(replica.state, restoring);
    await withFiles(restoring, files, job, () => edit(restoring, { ...args, tasks: [], links: [] }));
    return restoring;
  }
}

/** Nothing is sent to a group until the server has shown that the user is alone in it. Resolves to whether all went. */
async function restoreChats(restoring: Restoring, job: Job): Promise<boolean> {
  const chats = useChats.getState();
  const started = new Set<string>();
  for (let tries = 0; chats && tries < TRIES; tries++) {
    const archive = new Archive(job.signal);
    if (!(await archive.catchUp())) break;
    const held = await archive.chats(restoring.projectId);
    job.check();
    if (archive.gaps.chats > 0) break;

    const returning = chatRestore(restoring, held, started, copyName);
    const starting = returning.filter(({ actions }) => actions[0]?.name === 'create');
    for (const { conversationId, actions } of starting) {
      started.add(conversationId);
      failOn(await chats.act(conversationId, actions.slice(0, 1)), restoring);
    }
    if (starting.length > 0) continue;
    for (const { conversationId, actions, files } of returning) {
      const send = async () => failOn(await chats.act(conversationId, actions), restoring);
      await withFiles(restoring, files, job, send);
    }
    return true;
  }
  return false;
}

/** Resolves to whether the chats are back too. */
export async function restore(
  backup: Backup,
  findings: readonly Finding[],
  online: boolean,
  job: Job,
): Promise<boolean> {
  let isWhole = true;
  for (const [index, finding] of findings.entries()) {
    const {
      fields: { name },
      chats,
    } = finding.plan;
    job.report(t`Restoring “${name}”…`, index / findings.length);
    const restoring = await restoreRows(backup, finding, online, job);
    await withFiles(restoring, finding.stranded, job);
    if (online && chats.length > 0 && !(await restoreChats(restoring, job))) isWhole = false;
  }
  return isWhole;
}
