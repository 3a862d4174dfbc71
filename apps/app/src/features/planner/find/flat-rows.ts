import type { Edge, TaskNode } from '@team-gantt/core/state/nodes';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import type { Rows } from '../scene/row-index';

/** Some of a project's tasks as a plain list. */
export class FlatRows implements Rows {
  readonly nodes: TaskNode[] = [];

  /** `positions` is by node index. Lists of one project that have no task in common may share it. */
  constructor(
    readonly tree: ProjectTree,
    private readonly positions: Int32Array,
  ) {}

  get count(): number {
    return this.nodes.length;
  }

  add(node: TaskNode): void {
    this.positions[node.index] = this.nodes.push(node) - 1;
  }

  has(node: TaskNode): boolean {
    return this.positionOf(node) >= 0;
  }

  edges(): Edge[] {
    const edges: Edge[] = [];
    for (const node of this.nodes) for (const edge of node.edges) if (edge.from === node) edges.push(edge);
    return edges;
  }

  nodeAt(position: number): TaskNode | undefined {
    return this.nodes[position];
  }

  positionOf(node: TaskNode): number {
    const position = this.positions[node.index] ?? 0;
    return this.nodes[position] === node ? position : -1;
  }

  shownFor(node: TaskNode): TaskNode {
    return node;
  }

  depthOf(): number {
    return 0;
  }

  endOf(node: TaskNode): number {
    return this.positionOf(node) + 1;
  }
}
