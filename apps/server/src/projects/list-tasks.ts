import { toIso } from '@team-gantt/core/model/day';
import { isMilestone } from '@team-gantt/core/rules/milestone';
import { compareOrder, firstIndexWhere, type Ordered } from '@team-gantt/core/rules/order';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import { z } from 'zod';
import { isoTime } from '../http/schemas';
import type { ProjectCopy } from '../sync/project-copy';
import { FULL_PAGE } from '../sync/read-page';
import { pageToken } from './page-token';
import type { taskReply } from './schemas';

const PAGE_TASKS = 1000;

/** The last task sent and its ancestors, outermost first. It still marks the place after that task has gone. */
const places = pageToken(z.array(z.object({ id: z.string(), sortIndex: z.string() })));

export function taskJson({ stamps }: ProjectCopy, node: TaskNode): z.infer<typeof taskReply> {
  const { task, summary } = node;
  const { deletedAt: _, ...fields } = task;
  // Sent back with an edit, this time must not lose to any field.
  const updatedAt = Math.max(...Object.values(stamps.of('tasks', task.id)));
  return {
    ...fields,
    startDate: toIso(summary.startDate),
    endDate: toIso(summary.endDate),
    progress: summary.progress,
    milestone: isMilestone(node),
    updatedAt: isoTime(updatedAt),
  };
}

function* nodesAfter(siblings: readonly TaskNode[], [place, ...inner]: Ordered[]): Generator<TaskNode> {
  const first = place ? firstIndexWhere(siblings, ({ task }) => compareOrder(task, place) >= 0) : 0;
  for (let index = first; index < siblings.length; index++) {
    const node = siblings[index] as TaskNode;
    const isPlace = place !== undefined && compareOrder(node.task, place) === 0;
    if (!isPlace) yield node;
    yield* nodesAfter(node.children, isPlace ? inner : []);
  }
}

const placeOf = (node: TaskNode | null): Ordered[] =>
  node ? [...placeOf(node.parent), { id: node.task.id, sortIndex: node.task.sortIndex }] : [];

export const cursorAfter = (node: TaskNode | null): string => places.write(placeOf(node));

export const tasksAfter = (tree: ProjectTree, cursor: string | undefined): Iterable<TaskNode> =>
  nodesAfter(tree.roots, cursor === undefined ? [] : places.read(cursor));

/** A page of live tasks in display order. */
export function listTasks(copy: ProjectCopy, cursor: string | undefined) {
  const tasks = [];
  let last: TaskNode | null = null;
  let text = 0;
  for (const node of tasksAfter(copy.tree, cursor)) {
    if (tasks.length === PAGE_TASKS || text >= FULL_PAGE.bytes) return { tasks, next: cursorAfter(last) };
    tasks.push(taskJson(copy, node));
    text += node.task.description.length;
    last = node;
  }
  return { tasks };
}
