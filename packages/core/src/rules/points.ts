/**
 * The order in which scheduling visits tasks. As in `loops.ts`, each task is two points: its entry comes after its
 * parent's entry and its predecessors' exits, and its exit after its subtasks' exits. A valid plan has no loop of them.
 */
import type { TaskNode } from '../state/nodes';
import type { ProjectTree } from '../state/project-tree';

export type Point = number;

const entryOf = (node: TaskNode): Point => node.index * 2;
const exitOf = (node: TaskNode): Point => node.index * 2 + 1;

export const isExit = (point: Point): boolean => (point & 1) === 1;
export const nodeAt = (tree: ProjectTree, point: Point): TaskNode => tree.nodes[point >> 1]!;

/** Visits the tasks' entries and all that follows from them, each point after every point that follows it. */
export function visitLastFirst(tree: ProjectTree, origins: readonly TaskNode[], visit: (point: Point) => void): void {
  const seen = new Uint8Array(tree.nodes.length * 2);
  // A complemented point lies under those that follow it, and is visited when they have been.
  const stack = origins.map(entryOf);
  for (let point = stack.pop(); point !== undefined; point = stack.pop()) {
    if (point < 0) visit(~point);
    if (point < 0 || seen[point]) continue;
    seen[point] = 1;
    stack.push(~point);
    const node = nodeAt(tree, point);
    if (isExit(point)) {
      if (node.parent) stack.push(exitOf(node.parent));
      for (const { from, to } of node.edges) if (from === node && !seen[entryOf(to)]) stack.push(entryOf(to));
    } else {
      stack.push(exitOf(node));
      for (const child of node.children) stack.push(entryOf(child));
    }
  }
}
