import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { PlanState, Written } from '@team-gantt/core/state/plan-state';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import type { Listing, RowId } from '../scene/listing';
import { RowIndex } from '../scene/row-index';
import { Section } from '../scene/section';
import { Finds } from './finds';
import type { Matches } from './matches';
import type { TestFor } from './task-test';

class FilteredSection extends Section {
  /** The project itself is null. */
  private readonly folded = new Set<TaskNode | null>();

  constructor(
    state: PlanState,
    id: string,
    readonly matches: Matches,
  ) {
    super(state, id);
  }

  override get taskCount(): number {
    return this.matches.count;
  }

  override get collapsed(): boolean {
    return this.folded.has(null);
  }

  /** A parent that matches while its subtasks do not starts collapsed, and expands to all of them. */
  override isCollapsed(node: TaskNode): boolean {
    return node.children.length > 0 && (this.folded.has(node) || !this.matches.showsChildOf(node));
  }

  override isContext(node: TaskNode): boolean {
    return node.children.length > 0 && !this.matches.isMatch(node);
  }

  setCollapsed(node: TaskNode | null, collapsed: boolean): void {
    if (collapsed) this.folded.add(node);
    else this.folded.delete(node);
    if (node && !this.matches.showsChildOf(node)) for (const child of node.children) this.matches.show(child);
    if (node) this.reindex();
  }

  protected override indexRows(tree: ProjectTree): RowIndex {
    return new RowIndex(
      tree,
      (node) => this.isCollapsed(node),
      (node) => this.matches.isShown(node),
    );
  }
}

/** The matching tasks under their ancestors, in the projects that have any. */
export class FilteredListing implements Listing {
  readonly finding = this;
  private readonly finds: Finds;
  private byId = new Map<string, FilteredSection>();

  constructor(
    private readonly state: PlanState,
    testFor: TestFor,
  ) {
    this.finds = new Finds(state, testFor, (id) => this.byId.get(id)?.reindex());
  }

  get matchCount(): number {
    return this.finds.count;
  }

  sections(): readonly Section[] {
    const sections = this.finds
      .all()
      .map(({ project: { id }, matches }) => this.byId.get(id) ?? new FilteredSection(this.state, id, matches));
    this.byId = new Map(sections.map((section) => [section.id, section]));
    return sections;
  }

  sectionOf({ projectId, taskId }: RowId): Section | undefined {
    const section = this.byId.get(projectId);
    const node = taskId === undefined ? undefined : section?.tree?.node(taskId);
    return node && !section?.matches.isShown(node) ? undefined : section;
  }

  follow(written: Written): void {
    this.finds.follow(written);
    for (const id of written.moved.keys()) this.byId.get(id)?.update({ ...written.rows, moved: [] });
  }

  setCollapsed({ id }: Section, node: TaskNode | undefined, collapsed: boolean): void {
    this.byId.get(id)?.setCollapsed(node ?? null, collapsed);
  }

  admit(id: RowId): void {
    this.finds.admit(id);
  }
}
