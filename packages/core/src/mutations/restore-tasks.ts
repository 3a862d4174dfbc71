import * as z from 'zod/mini';
import { withoutDefaults } from '../model/defaults';
import { LIMITS } from '../model/limits';
import { isLive, type Project, type Task } from '../model/records';
import { datesAgree, id, taskFields } from '../model/schemas';
import { isMember } from '../rules/access';
import type { Draft } from './draft';
import type { Scope } from './mutation';

export const savedTask = z.extend(taskFields, { id }).check(datesAgree);
export type SavedTask = z.infer<typeof savedTask>;

/** The task and those above it, nearest first. Empty unless it is live. */
function lineageOf(draft: Draft, projectId: string, taskId: string | null): Task[] {
  const lineage: Task[] = [];
  const find = (wanted: string | null) => (wanted === null ? undefined : draft.task(projectId, wanted));
  for (let task = find(taskId); isLive(task); task = find(task.parentId)) lineage.push(task);
  return lineage;
}

const levelsBelow = (draft: Draft, { projectId, id: taskId }: Task): number =>
  draft.subtasks(projectId, taskId).reduce((most, child) => Math.max(most, 1 + levelsBelow(draft, child)), 0);

/** Parents go first. A task whose parent is gone, lies too deep or lies below it comes to the top level. */
function putBack({ draft, stamp }: Scope, project: Project, returning: ReadonlyMap<string, Task>): void {
  for (const first of returning.values()) {
    const waiting = new Set<Task>();
    const isDue = (task: Task) => !waiting.has(task) && !isLive(draft.task(project.id, task.id));
    for (let task: Task | undefined = first; task && isDue(task); task = returning.get(task.parentId ?? ''))
      waiting.add(task);

    for (const task of [...waiting].reverse()) {
      const depth = lineageOf(draft, project.id, task.parentId).length;
      draft.putTask({
        ...task,
        parentId: depth > 0 && depth <= LIMITS.parentDepth ? task.parentId : null,
        assigneeId: task.assigneeId !== null && isMember(project, task.assigneeId) ? task.assigneeId : null,
        updatedAt: stamp,
        deletedAt: null,
      });
    }
  }
}

/** Deleting a parent moved its subtasks up. One that nobody has touched since goes back under it. */
function regather({ draft, stamp }: Scope, task: Task, saved: SavedTask, returning: ReadonlyMap<string, Task>): void {
  const lineage = lineageOf(draft, task.projectId, saved.parentId);
  const stayed = lineage.findIndex((above) => !returning.has(above.id));
  const back = stayed < 0 ? lineage : lineage.slice(0, stayed);
  const wasMovedUp =
    back.at(-1)?.parentId === task.parentId &&
    back.some((above) => returning.get(above.id)?.deletedAt === task.updatedAt);
  if (wasMovedUp && lineage.length + levelsBelow(draft, task) <= LIMITS.parentDepth)
    draft.putTask({ ...task, parentId: saved.parentId, sortIndex: saved.sortIndex, updatedAt: stamp });
}

/** Brings back the tasks that are not live. A deleted one returns as it last was, which may be newer than the backup. */
export function restoreTasks(scope: Scope, project: Project, tasks: readonly SavedTask[]): void {
  const { draft, stamp } = scope;
  const returning = new Map<string, Task>();
  for (const saved of tasks) {
    const held = draft.task(project.id, saved.id);
    if (isLive(held)) continue;
    returning.set(
      saved.id,
      held ?? withoutDefaults({ ...saved, projectId: project.id, updatedAt: stamp, deletedAt: null }),
    );
  }
  putBack(scope, project, returning);
  for (const saved of tasks) {
    const task = !returning.has(saved.id) && returning.has(saved.parentId ?? '') && draft.task(project.id, saved.id);
    if (task) regather(scope, task, saved, returning);
  }
}
