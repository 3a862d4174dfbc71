import type { Link, Task } from '../model/records';
import { compareOrder, firstIndexWhere } from '../rules/order';
import type { Summary } from '../rules/rollup';

export interface TaskNode {
  /** Small and its own within a tree, so that views can keep their own data in typed arrays. */
  readonly index: number;
  task: Task;
  parent: TaskNode | null;
  /** In display order. */
  children: readonly TaskNode[];
  /** The links that start or end here. */
  edges: readonly Edge[];
  /** The task's own dates and progress, or the roll-up of its children. */
  summary: Summary;
}

export interface Edge {
  readonly link: Link;
  readonly from: TaskNode;
  readonly to: TaskNode;
}

/** Where the task stands, or would stand, among siblings. */
export const positionAmong = (siblings: readonly TaskNode[], task: Task): number =>
  firstIndexWhere(siblings, (sibling) => compareOrder(sibling.task, task) >= 0);

/** Whether a write puts a task somewhere else in the tree, or in or out of it. */
export const changesPlace = (before: Task | null | undefined, after: Task): boolean =>
  before?.parentId !== after.parentId || before.sortIndex !== after.sortIndex || before.deletedAt !== after.deletedAt;

export function depthOf(node: TaskNode): number {
  let depth = 0;
  for (let above = node.parent; above; above = above.parent) depth++;
  return depth;
}

/** Whether the node is the ancestor itself or lies below it. */
export function isWithin(node: TaskNode | null, ancestor: TaskNode): boolean {
  while (node && node !== ancestor) node = node.parent;
  return node !== null;
}

/** The nodes and everything below them, in display order. */
export function flatten(nodes: readonly TaskNode[], into: TaskNode[] = []): TaskNode[] {
  for (const node of nodes) {
    into.push(node);
    flatten(node.children, into);
  }
  return into;
}
