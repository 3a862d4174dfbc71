import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { isLive } from '@team-gantt/core/model/records';
import { flatten } from '@team-gantt/core/state/nodes';
import type { Replica } from '@team-gantt/core/sync/replica';
import { partsOf, type Shelf } from './shelf';

const GIVEN_UP_MS = 30 * MS_PER_DAY;

function idsInComments({ state }: Replica, projectId: string): Set<string> {
  const comments = flatten(state.tree(projectId)?.roots ?? []).flatMap(({ task }) =>
    state.comments(projectId, task.id),
  );
  return new Set(comments.flatMap(({ attachments }) => attachments.map(({ id }) => id)));
}

/**
 * Drops the cached files of projects that are gone. What nothing seems to need any more joins the cache, where a draft
 * or another tab's undo can still find it for a while.
 */
export async function tidy(shelf: Shelf, replica: Replica, now: number, isOpen: () => boolean): Promise<void> {
  const isGone = (key: string) => !isLive(replica.state.project(partsOf(key)[0]));
  const cached = await shelf.cachedKeys();
  await shelf.reload();
  if (!isOpen() || replica.failure) return;
  await shelf.remove(cached.filter(isGone));

  const inUse = new Map<string, Set<string>>();
  async function isOrphan(key: string): Promise<boolean> {
    const [projectId, id] = partsOf(key);
    if (!inUse.has(projectId) && (await replica.load([projectId])))
      inUse.set(projectId, idsInComments(replica, projectId));
    return inUse.get(projectId)?.has(id) === false;
  }
  for (const [key, { state, at }] of new Map(shelf.held)) {
    const unneeded =
      state === 'local'
        ? now - at > MS_PER_DAY && (isGone(key) || (await isOrphan(key)))
        : now - at > GIVEN_UP_MS && (state === 'draft' || isGone(key));
    if (unneeded && isOpen()) await shelf.move(key, 'cache');
  }
}
