import type { TaskFields } from '../model/schemas';
import type { TaskEdit } from '../mutations/tasks';
import { flatten, positionAmong, type TaskNode } from '../state/nodes';
import type { PlanState } from '../state/plan-state';
import type { ProjectTree } from '../state/project-tree';
import { keyBetween } from './order';

/** A spot among a parent's children: right after one of them, or first. */
export interface Place {
  parent: TaskNode | null;
  after: TaskNode | null;
}

export const lastPlace = (tree: ProjectTree, parent: TaskNode | null = null): Place => ({
  parent,
  after: tree.childrenOf(parent).at(-1) ?? null,
});

export function siblingOf(tree: ProjectTree, node: TaskNode, offset: number): TaskNode | null {
  const siblings = tree.childrenOf(node.parent);
  return siblings[positionAmong(siblings, node.task) + offset] ?? null;
}

/** The fields that put a task in the place. */
export function fieldsAt(tree: ProjectTree, { parent, after }: Place): Pick<TaskFields, 'parentId' | 'sortIndex'> {
  const next = after ? siblingOf(tree, after, 1) : tree.childrenOf(parent)[0];
  return {
    parentId: parent?.task.id ?? null,
    sortIndex: keyBetween(after?.task.sortIndex ?? null, next?.task.sortIndex ?? null),
  };
}

/** The key for a project before the one now at `position`, or at the end. */
export function projectKeyAt(state: PlanState, position = state.projects().length): string {
  const keyOf = (index: number) => {
    const project = state.projects()[index];
    return project ? state.sortIndexOf(project.id) : null;
  };
  return keyBetween(keyOf(position - 1), keyOf(position));
}

/** The edits that move a task, or all the tasks under a parent, by whole days. */
export const shifted = (node: TaskNode, days: number): TaskEdit[] =>
  flatten([node])
    .filter((each) => each.children.length === 0)
    .map(({ task }) => ({ id: task.id, fields: { startDate: task.startDate + days, endDate: task.endDate + days } }));
