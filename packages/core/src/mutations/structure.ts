import { LIMITS } from '../model/limits';
import { isLive, type Change, type Task } from '../model/records';
import { hasLoop, type TaskGraph } from '../rules/loops';
import type { PlanReader } from '../state/reader';
import { refuse } from './refusal';

export function graphOf(reader: PlanReader, projectId: string): TaskGraph<string> {
  const linked = (taskId: string, here: 'fromTaskId' | 'toTaskId', there: 'fromTaskId' | 'toTaskId') =>
    reader
      .linksOf(projectId, taskId)
      .filter((link) => link[here] === taskId)
      .map((link) => link[there]);
  return {
    parent: (taskId) => reader.task(projectId, taskId)?.parentId ?? null,
    children: (taskId) => reader.subtasks(projectId, taskId).map((task) => task.id),
    successors: (taskId) => linked(taskId, 'fromTaskId', 'toTaskId'),
    predecessors: (taskId) => linked(taskId, 'toTaskId', 'fromTaskId'),
  };
}

function refuseDepthOver(depth: number): void {
  if (depth > LIMITS.parentDepth) refuse({ code: 'limit', limit: 'parentDepth' });
}

function countAncestors(reader: PlanReader, task: Task): number {
  let depth = 0;
  for (let { parentId } = task; parentId !== null;) {
    if (parentId === task.id) refuse({ code: 'own_descendant' });
    const parent = reader.task(task.projectId, parentId);
    if (!isLive(parent)) refuse({ code: 'missing' });
    refuseDepthOver(++depth);
    parentId = parent.parentId;
  }
  return depth;
}

function checkDepthBelow(reader: PlanReader, task: Task, depth: number): void {
  refuseDepthOver(depth);
  for (const child of reader.subtasks(task.projectId, task.id)) checkDepthBelow(reader, child, depth + 1);
}

/** Refuses changes that leave a project without a sound shape. `reader` shows the state with the changes in it. */
export function checkStructure(reader: PlanReader, changes: readonly Change[]): void {
  const suspects = new Map<string, string[]>();
  const suspect = (projectId: string, taskId: string) => {
    if (!suspects.has(projectId)) suspects.set(projectId, []);
    suspects.get(projectId)?.push(taskId);
  };

  for (const { table, before, after } of changes) {
    if (after.deletedAt !== null) continue;
    if (table === 'links' && !isLive(before)) suspect(after.projectId, after.toTaskId);
    if (table !== 'tasks') continue;
    const moved = isLive(before);
    if (!moved && reader.taskCount(after.projectId) > LIMITS.tasksPerProject)
      refuse({ code: 'limit', limit: 'tasksPerProject' });
    if (after.parentId === null || (moved && before.parentId === after.parentId)) continue;
    const depth = countAncestors(reader, after);
    if (moved) checkDepthBelow(reader, after, depth);
    suspect(after.projectId, after.id);
  }
  for (const [projectId, taskIds] of suspects)
    if (hasLoop(graphOf(reader, projectId), taskIds)) refuse({ code: 'loop' });
}
