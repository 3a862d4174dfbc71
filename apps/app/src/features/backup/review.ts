/** What a restore would bring, worked out without doing it. */
import { t } from '@lingui/core/macro';
import { chatRestore } from '@team-gantt/core/formats/backup/chat-restore';
import type { SavedPlan } from '@team-gantt/core/formats/backup/contents';
import { planRestore, type Restoring } from '@team-gantt/core/formats/backup/plan-restore';
import type { Backup } from '@team-gantt/core/formats/backup/read-backup';
import type { ReturningFile } from '@team-gantt/core/formats/backup/returning-posts';
import { homeIdOf, targetOf } from '@team-gantt/core/formats/backup/target';
import { isLive, type Table } from '@team-gantt/core/model/records';
import type { Job } from '@/components/job/job';
import { Archive, loadProjects } from '@/data/archive';
import { describeRefusal } from '@/data/refusals';
import { replica } from '@/data/replica';
import { syncNow } from '@/data/sync';
import { whoAmI } from './make-backup';
import { strandedFiles } from './stranded-files';
import { copyName } from './wording';

export interface Finding {
  plan: SavedPlan;
  /** Of the project that it goes into. `others`: there is none, and the original is not the user's. */
  standing: 'live' | 'deleted' | 'absent' | 'others';
  counts: Record<'tasks' | 'links' | 'comments' | 'messages' | 'files', number>;
  stranded: ReturningFile[];
  /** Why it cannot be restored. */
  refusal: string | null;
}

export interface Review {
  backup: Backup;
  findings: Finding[];
  /** Chats live on a server, so without one they are left out. */
  online: boolean;
}

export const bringsSomething = ({ standing, counts, refusal }: Finding): boolean =>
  !refusal && (standing !== 'live' || Object.values(counts).some((count) => count > 0));

/** Finds the project that the plan goes into, and loads it. */
export async function restoringOf(backup: Backup, plan: SavedPlan): Promise<Restoring> {
  await loadProjects(replica.state.projectsOwnedBy(replica.userId).map(({ id }) => id));
  const projectId = targetOf(replica.state, backup, plan, replica.userId);
  await loadProjects([projectId]);
  return { backup, plan, projectId, restorer: whoAmI() };
}

function standingOf({ backup, plan, projectId }: Restoring): Finding['standing'] {
  const project = replica.state.project(projectId);
  if (project) return isLive(project) ? 'live' : 'deleted';
  return plan.ownerId !== backup.maker.userId || isLive(replica.state.project(plan.id)) ? 'others' : 'absent';
}

/** `archive` is null without a server. */
async function findingOf(backup: Backup, plan: SavedPlan, archive: Archive | null, job: Job): Promise<Finding> {
  // A device that came after a project was deleted has never heard of it.
  const homeId = homeIdOf(plan, replica.userId);
  if (archive && !replica.state.project(homeId)) await syncNow(homeId);
  const restoring = await restoringOf(backup, plan);
  const standing = standingOf(restoring);
  const { args, files } = planRestore(replica.state, restoring);
  const outcome = replica.check('restorePlan', args);
  const returning = (table: Table) =>
    outcome.refusal ? 0 : outcome.changes.filter((change) => change.table === table && !isLive(change.before)).length;

  // A deleted project's chats cannot be read, and return with it.
  const held = archive && standing !== 'deleted' ? await archive.chats(restoring.projectId) : null;
  const chats = held ? chatRestore(restoring, held, new Set(), copyName) : [];
  const stranded = held ? await strandedFiles(restoring, held, job) : [];
  const counts = {
    tasks: returning('tasks'),
    links: returning('links'),
    comments: returning('comments'),
    messages: chats.flatMap(({ actions }) => actions).filter(({ name }) => name === 'send').length,
    files: files.length + chats.flatMap((chat) => chat.files).length + stranded.length,
  };
  return { plan, standing, counts, stranded, refusal: outcome.refusal && describeRefusal(outcome.refusal) };
}

export async function reviewBackup(backup: Backup, job: Job): Promise<Review> {
  const label = t`Looking for what is missing…`;
  job.report(label);
  const archive = new Archive(job.signal);
  const online = await archive.catchUp();
  const findings: Finding[] = [];
  for (const plan of backup.plans) {
    job.report(label, findings.length / backup.plans.length);
    await job.pause();
    findings.push(await findingOf(backup, plan, online ? archive : null, job));
  }
  return { backup, findings, online };
}
