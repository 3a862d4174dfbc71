import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import type { TaskTest } from './task-test';

const MATCHES = 1;
const SHOWN = 2;
const SHOWS_CHILD = 4;

/**
 * The tasks of one project that pass a test, with their ancestors. A task that is shown stays so when an edit makes it
 * fail, so that it does not vanish under the user's hand.
 */
export class Matches {
  count = 0;
  /** Whether any task is shown. */
  any = false;
  /** By node index. */
  private flags = new Uint8Array(0);

  constructor(
    readonly tree: ProjectTree,
    private test: TaskTest,
  ) {
    this.testAll(test);
  }

  isShown(node: TaskNode): boolean {
    return this.is(node, SHOWN);
  }

  isMatch(node: TaskNode): boolean {
    return this.is(node, MATCHES);
  }

  showsChildOf(node: TaskNode): boolean {
    return this.is(node, SHOWS_CHILD);
  }

  /** After tasks came, went or moved. */
  testAll(test: TaskTest): void {
    const old = this.flags;
    (this.flags = new Uint8Array(this.tree.nodes.length)).set(old);
    this.test = test;
    this.count = 0;
    this.any = this.visit(this.tree.roots);
  }

  /** After a task's fields changed. Returns whether more is shown now. */
  retest(task: TaskNode): boolean {
    let grew = false;
    for (let node: TaskNode | null = task; node; node = node.parent) {
      const passes = this.test(node);
      if (passes === this.isMatch(node)) continue;
      this.flags[node.index]! ^= MATCHES;
      this.count += passes ? 1 : -1;
      if (passes && this.show(node)) grew = true;
    }
    return grew;
  }

  /** Returns whether it was hidden. */
  show(node: TaskNode): boolean {
    if (this.isShown(node)) return false;
    this.flags[node.index]! |= SHOWN;
    for (let above = node.parent; above; above = above.parent) this.flags[above.index]! |= SHOWN | SHOWS_CHILD;
    return (this.any = true);
  }

  private is({ index }: TaskNode, flag: number): boolean {
    return ((this.flags[index] ?? 0) & flag) !== 0;
  }

  private visit(nodes: readonly TaskNode[]): boolean {
    let any = false;
    for (const node of nodes) {
      let flags = this.flags[node.index]! & SHOWN;
      if (this.test(node)) {
        flags = MATCHES | SHOWN;
        this.count++;
      }
      if (node.children.length > 0 && this.visit(node.children)) flags |= SHOWN | SHOWS_CHILD;
      this.flags[node.index] = flags;
      any ||= flags !== 0;
    }
    return any;
  }
}
