/**
 * A device's part after its server has been restored from a backup: it hands back what it holds that is newer, with
 * the seals that the rows came with, and then reads each stream anew.
 */
import type { Attachment } from '../model/posts';
import { isLive, type Task, type View } from '../model/records';
import type { PlanState } from '../state/plan-state';
import { noRows, type Rows } from '../state/rows';
import type { Operation, Seal } from './commit';
import { arranging } from './operations';
import { BATCH_TEXT, type ProjectOffer } from './protocol';

/** Hears of the comments or messages that a restored server has been offered. It may lack their files. */
export type OnHandedBack = (
  projectId: string,
  posts: readonly { authorId: string; attachments: readonly Attachment[] }[],
) => Promise<void>;

/** Lists small enough for a request each. There is always one, if only an empty one. */
export function inBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [[]];
  let size = 0;
  for (const item of items) {
    const { length } = JSON.stringify(item);
    size += length;
    if (size > BATCH_TEXT) {
      batches.push([]);
      size = length;
    }
    batches.at(-1)?.push(item);
  }
  return batches;
}

function parentsFirst(tasks: readonly Task[]): Task[] {
  const byId = new Map(tasks.map((task) => [task.id, task]));
  const depthOf = (task: Task | undefined): number => (task?.parentId ? 1 + depthOf(byId.get(task.parentId)) : 0);
  return tasks
    .map((task) => ({ task, depth: depthOf(task) }))
    .sort((a, b) => a.depth - b.depth)
    .map(({ task }) => task);
}

/** In an order in which each request leaves the project sound. `since` is how far the backup had come. */
export function offersOf(
  { projects: [project], tasks, links, comments }: Rows,
  seals: readonly Seal[],
  epoch: string,
  since: number,
): ProjectOffer[] {
  const newer = new Map(seals.filter(({ seal }) => parseInt(seal) > since).map(({ id, seal }) => [id, seal]));
  const projectSeal = project && newer.get(project.id);
  if (!projectSeal) return [];
  const sealed = (table: ProjectOffer['rows'][number]['table'], rows: readonly { id: string }[]) =>
    rows.flatMap((row) => (newer.has(row.id) ? { table, row, seal: newer.get(row.id) as string } : []));
  const rows = [
    ...sealed(
      'links',
      links.filter((link) => !isLive(link)),
    ),
    ...sealed('tasks', parentsFirst(tasks.filter(isLive))),
    ...sealed(
      'tasks',
      tasks.filter((task) => !isLive(task)),
    ),
    ...sealed('links', links.filter(isLive)),
    ...sealed('comments', comments),
  ];
  return inBatches(rows).map((batch) => ({ epoch, project: { row: project, seal: projectSeal }, rows: batch }));
}

/** The whole project of a new epoch, with whatever else the device holds marked as deleted. */
export function replacing(held: Rows, whole: Rows): Rows {
  const others = <Row extends { id: string; updatedAt: number }>(own: Row[], kept: Row[]) => {
    const ids = new Set(kept.map(({ id }) => id));
    return [...kept, ...own.filter(({ id }) => !ids.has(id)).map((row) => ({ ...row, deletedAt: row.updatedAt }))];
  };
  return {
    ...noRows(),
    projects: whole.projects,
    tasks: others(held.tasks, whole.tasks),
    links: others(held.links, whole.links),
    comments: others(held.comments, whole.comments),
  };
}

/** Views are the user's own, so those that a new epoch lacks are simply set again, as of their own time. */
export function lostViews(state: PlanState, served: readonly View[], newId: () => string): Operation[] {
  const times = new Map(served.map(({ id, updatedAt }) => [id, updatedAt]));
  return state
    .views()
    .filter(({ id, updatedAt }) => updatedAt > (times.get(id) ?? 0))
    .map(({ id, collapsed, sortIndex, updatedAt }) =>
      arranging(newId(), { id, fields: { collapsed, sortIndex } }, updatedAt, 0),
    );
}
