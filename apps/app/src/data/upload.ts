/**
 * Moving plans made without an account into one. The account gets a copy, and its store notes which project that came
 * from under `upload/COPY_ID`. The original stays until the server has the copy.
 */
import { isLive } from '@team-gantt/core/model/records';
import { projectKeyAt } from '@team-gantt/core/rules/placement';
import { commitToErase } from '@team-gantt/core/sync/receive';
import { LOCAL_USER, Replica } from '@team-gantt/core/sync/replica';
import { copyOf } from '@team-gantt/core/sync/upload';
import { carryAttachments, discardAttachments, dropLocalAttachments } from './attachments/send';
import { mutateUnrecorded, reportRefusal } from './mutate';
import { planStoreOf } from './plan-stores';
import { followSession, newId, replica, useOpenAccount } from './replica';

const NOTES = 'upload/';

export interface LocalProject {
  id: string;
  name: string;
  taskCount: number;
}

let local: Replica | undefined;

async function localReplica(): Promise<Replica> {
  if (local) await local.load([]);
  else
    await (local = new Replica({ tierOf: () => 'free', now: () => Date.now(), newId })).open(
      planStoreOf(null),
      LOCAL_USER,
    );
  return local;
}

/** Copy's id → the original's. */
async function notesOf(account: string): Promise<[copyId: string, originalId: string][]> {
  return [...(await planStoreOf(account).read([NOTES]))].map(([key, originalId]) => [
    key.slice(NOTES.length),
    originalId,
  ]);
}

/** Those that are not on their way to the signed-in account already. */
export async function localProjects(): Promise<LocalProject[]> {
  await followSession();
  const account = useOpenAccount.getState();
  const notes = account ? await notesOf(account) : [];
  const underWay = (copyId: string) =>
    isLive(replica.state.project(copyId)) || replica.notSent.some(({ operation }) => operation.stream === copyId);
  const { state } = await localReplica();
  return state
    .projects()
    .filter(({ id }) => !notes.some(([copyId, originalId]) => originalId === id && underWay(copyId)))
    .map(({ id, name }) => ({ id, name, taskCount: state.taskCount(id) }));
}

/** The open account's uploads, by their copies' ids. One is `over` once this tab has seen the server take it. */
let uploads = new Map<string, { originalId: string; over?: true }>();

/** The id of a local project's copy in the open account. */
export const uploadedAs = (localId: string): string | undefined =>
  [...uploads].find(([copyId, { originalId }]) => originalId === localId && isLive(replica.state.project(copyId)))?.[0];

/** Queues them all, asking for a plan where one is needed. */
export async function uploadLocalProjects(): Promise<void> {
  const projects = await localProjects();
  const account = useOpenAccount.getState();
  const source = await localReplica();
  for (const { id } of projects) {
    await source.load([id]);
    const [project, tree] = [source.state.project(id), source.state.tree(id)];
    if (!account || !project || !tree) break;
    const args = copyOf(project, tree, projectKeyAt(replica.state), newId());
    const files = (args.comments ?? []).flatMap((comment) => comment.attachments);
    await carryAttachments(id, args.projectId, files);
    await planStoreOf(account).write(new Map([[NOTES + args.projectId, id]]));
    if (useOpenAccount.getState() !== account) break;
    uploads.set(args.projectId, { originalId: id });
    const refusal = await mutateUnrecorded('importPlan', args);
    reportRefusal(refusal);
    if (refusal) {
      await discardAttachments(args.projectId, files);
      break;
    }
  }
}

async function dropUploaded(account: string, copyId: string, originalId: string): Promise<void> {
  const source = await localReplica();
  const dropped = await source.record(() => commitToErase(source, originalId));
  if (!dropped) return;
  await dropLocalAttachments(originalId);
  await planStoreOf(account).write(new Map([[NOTES + copyId, null]]));
}

function dropAllUploaded(): void {
  const account = useOpenAccount.getState();
  for (const [copyId, { originalId, over }] of uploads) {
    if (over || !account || !replica.streams[copyId]?.cursor) continue;
    uploads.set(copyId, { originalId, over: true });
    // If this fails, the note is still there at the next start.
    dropUploaded(account, copyId, originalId).catch(() => undefined);
  }
}

async function readNotes(account: string | null | undefined): Promise<void> {
  const own: typeof uploads = (uploads = new Map());
  for (const [copyId, originalId] of account ? await notesOf(account).catch(() => []) : [])
    own.set(copyId, { originalId });
  dropAllUploaded();
}

replica.subscribe((event) => event.type === 'status' && dropAllUploaded());
useOpenAccount.subscribe((account) => void readNotes(account));
void readNotes(useOpenAccount.getState());
