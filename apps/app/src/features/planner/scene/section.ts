import type { Project } from '@team-gantt/core/model/records';
import type { Place } from '@team-gantt/core/rules/placement';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { PlanState } from '@team-gantt/core/state/plan-state';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import { LinkIndex, type Changes } from './link-index';
import { shownAtOrAbove } from './rearrange';
import { RowIndex, type Rows } from './row-index';

/** Past this many moved tasks, indexing the project again is quicker than moving each. */
const REINDEX = 64;

export interface Person {
  /** Empty for the tasks that are nobody's. */
  id: string;
  /** Empty for those too, and for a user without an account. */
  name: string;
}

/** One project's stretch of the chart: its own row, then its tasks. */
export class Section {
  /** Its first row. A person's section has no other, and heads that person's projects. */
  readonly heading: 'project' | 'person' = 'project';
  /** The project's own row in the chart. */
  top = 0;
  /** The position held open for a task being typed. */
  gap: number | null = null;
  private rowIndex: RowIndex | null = null;
  private linkIndex: LinkIndex | null = null;

  constructor(
    private readonly state: PlanState,
    readonly id: string,
    /** Whose tasks it holds, while the chart is grouped by person. */
    readonly person?: Person,
  ) {}

  get project(): Project {
    return this.state.project(this.id) as Project;
  }

  /** Undefined until the project is loaded. */
  get tree(): ProjectTree | undefined {
    return this.state.tree(this.id);
  }

  get taskCount(): number {
    return this.state.taskCount(this.id);
  }

  get collapsed(): boolean {
    return this.state.isCollapsed(this.id);
  }

  isCollapsed(node: TaskNode): boolean {
    return node.children.length > 0 && this.state.isCollapsed(node.task.id);
  }

  commentCount({ task }: TaskNode): number {
    return this.state.comments(this.id, task.id).length;
  }

  /** Whether a filter shows the task only for the sake of those under it. */
  isContext(_node: TaskNode): boolean {
    return false;
  }

  /** Whether its person has another task on one of this one's days. */
  overlaps(_node: TaskNode): boolean {
    return false;
  }

  get rows(): Rows | null {
    const tree = this.rowIndex ? undefined : this.tree;
    if (tree) this.rowIndex = this.indexRows(tree);
    return this.rowIndex;
  }

  get links(): LinkIndex | null {
    return (this.linkIndex ??= this.rows && new LinkIndex(this.rows));
  }

  /** An open project with no task has one row, which invites the first. */
  get size(): number {
    if (this.collapsed) return 1;
    return 1 + Math.max(1, (this.rows?.count ?? this.taskCount) + Number(this.gap !== null));
  }

  /** The chart row of a position among the tasks. */
  rowAt(position: number): number {
    return this.top + 1 + position + Number(this.gap !== null && position >= this.gap);
  }

  /** The position of the task in a chart row, or of the first one below it. */
  positionAt(row: number): number {
    const position = row - this.top - 1;
    return position - Number(this.gap !== null && position > this.gap);
  }

  /** The chart row that shows the node or stands for it. */
  rowOf(node: TaskNode): number {
    const { rows } = this;
    return rows && !this.collapsed ? this.rowAt(rows.positionOf(rows.shownFor(node))) : this.top;
  }

  positionOfPlace({ parent, after }: Place): number {
    const rows = this.rows as Rows;
    const above = shownAtOrAbove(rows, after);
    if (above) return rows.endOf(rows.shownFor(above));
    return parent ? rows.positionOf(rows.shownFor(parent)) + 1 : 0;
  }

  update(changes: Changes): void {
    if (changes.moved.length > REINDEX) this.reindex();
    this.rowIndex?.update(changes.moved);
    this.linkIndex?.update(changes);
  }

  reindex(): void {
    this.rowIndex = this.linkIndex = null;
  }

  protected indexRows(tree: ProjectTree): RowIndex {
    return new RowIndex(tree, (node) => this.isCollapsed(node));
  }
}
