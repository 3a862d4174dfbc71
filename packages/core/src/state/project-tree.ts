import { isLive, type Link, type Task } from '../model/records';
import { compareOrder } from '../rules/order';
import { Rollup, type Summary } from '../rules/rollup';
import { changesPlace, depthOf, positionAmong, type Edge, type TaskNode } from './nodes';
import { TaskComments } from './task-comments';

// Most tasks have no children and many no links, so they share one empty list.
const NONE: readonly never[] = [];

/** Past this many arrivals under one parent, sorting once is quicker than inserting each. */
const BULK = 64;

/** One project's tasks and links, indexed. Writes update it in place, at a cost that follows the rows written. */
export class ProjectTree {
  roots: readonly TaskNode[] = NONE;
  /** Null while the project has no task. */
  summary: Summary | null = null;
  /** By `TaskNode.index`. A deleted task's node stays here. */
  readonly nodes: TaskNode[] = [];
  readonly comments = new TaskComments();
  private readonly liveNodes = new Map<string, TaskNode>();
  private readonly liveEdges = new Map<string, Edge>();
  private readonly deletedTasks = new Map<string, Task>();
  /** A task that comes back gets its old node, so that a drag outlasts the replaying of pending edits. */
  private readonly formerNodes = new Map<string, TaskNode>();
  private readonly deletedLinks = new Map<string, Link>();
  /** The project's own is under null. */
  private readonly rollups = new Map<TaskNode | null, Rollup>();

  get taskCount(): number {
    return this.liveNodes.size;
  }

  node(taskId: string): TaskNode | undefined {
    return this.liveNodes.get(taskId);
  }

  edge(linkId: string): Edge | undefined {
    return this.liveEdges.get(linkId);
  }

  edges(): Iterable<Edge> {
    return this.liveEdges.values();
  }

  task(id: string): Task | undefined {
    return this.liveNodes.get(id)?.task ?? this.deletedTasks.get(id);
  }

  link(id: string): Link | undefined {
    return this.liveEdges.get(id)?.link ?? this.deletedLinks.get(id);
  }

  childrenOf(parent: TaskNode | null): readonly TaskNode[] {
    return parent ? parent.children : this.roots;
  }

  /**
   * Takes each row at most once, in any order; together they must leave the project valid. Returns the nodes that
   * left a place or arrived in one.
   */
  write(tasks: readonly Task[], links: readonly Link[]): TaskNode[] {
    const unsettled = new Set<TaskNode>();
    const arrivals: TaskNode[] = [];
    const leavers: TaskNode[] = [];
    for (const task of tasks) {
      const node = this.liveNodes.get(task.id);
      if (node && changesPlace(node.task, task)) leavers.push(node);
    }
    this.detach(leavers, unsettled);

    for (const task of tasks) {
      const node = this.liveNodes.get(task.id);
      if (!isLive(task)) {
        if (node) this.formerNodes.set(task.id, node);
        this.liveNodes.delete(task.id);
        this.deletedTasks.set(task.id, task);
      } else if (node) {
        if (changesPlace(node.task, task)) arrivals.push(node);
        node.task = task;
        unsettled.add(node);
      } else arrivals.push(this.createNode(task));
    }
    this.attach(arrivals, unsettled);
    this.settle(unsettled);
    for (const link of links) this.writeLink(link);
    return leavers.concat(arrivals);
  }

  /** Drops a deleted row altogether, as if it had never been written. */
  forget(id: string): void {
    this.deletedTasks.delete(id);
    this.deletedLinks.delete(id);
    this.comments.forget(id);
  }

  private createNode(task: Task): TaskNode {
    let node = this.formerNodes.get(task.id);
    if (node) {
      node.task = node.summary = task;
      this.formerNodes.delete(task.id);
    } else {
      node = { index: this.nodes.length, task, parent: null, children: NONE, edges: NONE, summary: task };
      this.nodes.push(node);
    }
    this.liveNodes.set(task.id, node);
    this.deletedTasks.delete(task.id);
    return node;
  }

  private rollupOf(parent: TaskNode | null): Rollup {
    let rollup = this.rollups.get(parent);
    if (!rollup) this.rollups.set(parent, (rollup = new Rollup()));
    return rollup;
  }

  /** Calls back for each parent of the nodes, with its own list of children, which the callback may change. */
  private byParent(
    nodes: readonly TaskNode[],
    unsettled: Set<TaskNode>,
    update: (siblings: TaskNode[], group: TaskNode[], rollup: Rollup) => TaskNode[],
  ): void {
    const groups = new Map<TaskNode | null, TaskNode[]>();
    for (const node of nodes) {
      const group = groups.get(node.parent);
      if (group) group.push(node);
      else groups.set(node.parent, [node]);
    }
    for (const [parent, group] of groups) {
      const current = this.childrenOf(parent);
      const siblings = update(current === NONE ? [] : (current as TaskNode[]), group, this.rollupOf(parent));
      if (parent) {
        parent.children = siblings;
        unsettled.add(parent);
      } else this.roots = siblings;
    }
  }

  private detach(nodes: readonly TaskNode[], unsettled: Set<TaskNode>): void {
    this.byParent(nodes, unsettled, (siblings, group, rollup) => {
      for (const node of group) {
        rollup.remove(node.summary);
        node.parent = null;
      }
      if (group.length > BULK) {
        const gone = new Set(group);
        return siblings.filter((sibling) => !gone.has(sibling));
      }
      for (const node of group) siblings.splice(positionAmong(siblings, node.task), 1);
      return siblings;
    });
  }

  private attach(nodes: readonly TaskNode[], unsettled: Set<TaskNode>): void {
    for (const node of nodes) {
      const { parentId } = node.task;
      node.parent = (parentId !== null && this.liveNodes.get(parentId)) || null;
    }
    this.byParent(nodes, unsettled, (siblings, group, rollup) => {
      for (const node of group) rollup.add(node.summary);
      if (group.length > BULK) return siblings.concat(group).sort((a, b) => compareOrder(a.task, b.task));
      for (const node of group) siblings.splice(positionAmong(siblings, node.task), 0, node);
      return siblings;
    });
  }

  /** Brings the summaries of the nodes and their ancestors up to date, deepest first. */
  private settle(nodes: Set<TaskNode>): void {
    const levels: TaskNode[][] = [];
    for (const node of nodes) {
      if (this.liveNodes.get(node.task.id) !== node) continue;
      if (node.parent) nodes.add(node.parent);
      (levels[depthOf(node)] ??= []).push(node);
    }
    for (const node of levels.reverse().flat()) {
      const summary = this.rollups.get(node)?.summarize(node.children) ?? node.task;
      const rollup = this.rollupOf(node.parent);
      rollup.remove(node.summary);
      rollup.add(summary);
      node.summary = summary;
    }
    this.summary = this.rollupOf(null).summarize(this.roots);
  }

  private writeLink(link: Link): void {
    const old = this.liveEdges.get(link.id);
    if (old) {
      for (const end of [old.from, old.to]) end.edges = end.edges.filter((edge) => edge !== old);
      this.liveEdges.delete(link.id);
    }
    const from = this.liveNodes.get(link.fromTaskId);
    const to = this.liveNodes.get(link.toTaskId);
    if (!isLive(link) || !from || !to) {
      this.deletedLinks.set(link.id, link);
      return;
    }
    const edge = { link, from, to };
    addEdge(from, edge);
    addEdge(to, edge);
    this.liveEdges.set(link.id, edge);
    this.deletedLinks.delete(link.id);
  }
}

function addEdge(node: TaskNode, edge: Edge): void {
  // `push` reserves room for many more, which is only worth it for a task with many links.
  if (node.edges.length < 8) node.edges = node.edges.concat(edge);
  else (node.edges as Edge[]).push(edge);
}
