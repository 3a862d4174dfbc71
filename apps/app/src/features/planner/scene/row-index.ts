import { siblingOf } from '@team-gantt/core/rules/placement';
import type { Edge, TaskNode } from '@team-gantt/core/state/nodes';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';

const HIDDEN = -1;
/** How far rows may shift before all are numbered again. */
const MOST_DRIFT = 256;

/** The tasks of one project that are on show, top to bottom. */
export interface Rows {
  readonly tree: ProjectTree;
  readonly count: number;
  /** Whether the task belongs here, on show or under a collapsed parent. A filter leaves some out. */
  has(node: TaskNode): boolean;
  /** The links that may join two of its tasks. */
  edges(): Iterable<Edge>;
  nodeAt(position: number): TaskNode | undefined;
  /** Negative unless the node is on show. */
  positionOf(node: TaskNode): number;
  /** The node itself, or the collapsed ancestor that stands for it. */
  shownFor(node: TaskNode): TaskNode;
  depthOf(node: TaskNode): number;
  /** The position after the node's last descendant on show. */
  endOf(node: TaskNode): number;
}

/** Rows that nest as the tasks do. */
export class RowIndex implements Rows {
  count = 0;
  /** Node indexes by position. */
  private order = new Int32Array(0);
  /** Positions by node index. Each is put right when it is asked for, so that an edit need not visit the rows below. */
  private positions = new Int32Array(0);
  /** The most that any of them is out by. */
  private drift = 0;
  /** By node index, as of when the node was last shown. */
  private depths = new Uint8Array(0);

  constructor(
    readonly tree: ProjectTree,
    private readonly isCollapsed: (parent: TaskNode) => boolean,
    readonly has: (node: TaskNode) => boolean = () => true,
  ) {
    this.reserve();
    this.insert(0, this.unfold(tree.roots, 0));
  }

  edges(): Iterable<Edge> {
    return this.tree.edges();
  }

  nodeAt(position: number): TaskNode | undefined {
    return position >= 0 && position < this.count ? this.tree.nodes[this.order[position] as number] : undefined;
  }

  positionOf({ index }: TaskNode): number {
    const noted = this.positions[index] ?? HIDDEN;
    if (noted === HIDDEN || (noted < this.count && this.order[noted] === index)) return noted;
    return (this.positions[index] = this.order.indexOf(index, Math.max(0, noted - this.drift)));
  }

  shownFor(node: TaskNode): TaskNode {
    return node.parent && this.positionOf(node) < 0 ? this.shownFor(node.parent) : node;
  }

  depthOf(node: TaskNode): number {
    return this.depths[node.index] as number;
  }

  endOf(node: TaskNode): number {
    const depth = this.depthOf(node);
    let end = this.positionOf(node) + 1;
    while (end < this.count && (this.depths[this.order[end] as number] as number) > depth) end++;
    return end;
  }

  /** Follows a change of the tree: the nodes moved, came, went, collapsed or expanded. */
  update(nodes: readonly TaskNode[]): void {
    this.reserve();
    for (const node of nodes) if (this.positionOf(node) >= 0) this.remove(this.positionOf(node), this.endOf(node));
    for (const node of nodes) {
      const { parent, task } = node;
      const underClosedParent = parent && (this.positionOf(parent) < 0 || this.isCollapsed(parent));
      if (this.tree.node(task.id) !== node || this.positionOf(node) >= 0 || underClosedParent) continue;
      let above = siblingOf(this.tree, node, -1);
      while (above && this.positionOf(above) < 0) above = siblingOf(this.tree, above, -1);
      const first = parent ? this.positionOf(parent) + 1 : 0;
      this.insert(above ? this.endOf(above) : first, this.unfold([node], parent ? this.depthOf(parent) + 1 : 0));
    }
  }

  private unfold(nodes: readonly TaskNode[], depth: number, into: number[] = []): number[] {
    for (const node of nodes) {
      if (!this.has(node)) continue;
      into.push(node.index);
      this.depths[node.index] = depth;
      if (node.children.length > 0 && !this.isCollapsed(node)) this.unfold(node.children, depth + 1, into);
    }
    return into;
  }

  private insert(at: number, indexes: readonly number[]): void {
    this.order.copyWithin(at + indexes.length, at, this.count);
    this.order.set(indexes, at);
    this.count += indexes.length;
    if (indexes.length <= MOST_DRIFT) this.number(at, at + indexes.length);
    this.shifted(indexes.length);
  }

  private remove(from: number, to: number): void {
    for (const index of this.order.subarray(from, to)) this.positions[index] = HIDDEN;
    this.order.copyWithin(from, to, this.count);
    this.count -= to - from;
    this.shifted(to - from);
  }

  private shifted(by: number): void {
    this.drift += by;
    if (this.drift <= MOST_DRIFT) return;
    this.number(0, this.count);
    this.drift = 0;
  }

  private number(from: number, to: number): void {
    const { order, positions } = this;
    for (let position = from; position < to; position++) positions[order[position] as number] = position;
  }

  private reserve(): void {
    const needed = this.tree.nodes.length;
    if (needed <= this.order.length) return;
    const { order, positions, depths } = this;
    const size = Math.ceil(needed * 1.25) + 16;
    (this.order = new Int32Array(size)).set(order);
    (this.positions = new Int32Array(size).fill(HIDDEN)).set(positions);
    (this.depths = new Uint8Array(size)).set(depths);
  }
}
