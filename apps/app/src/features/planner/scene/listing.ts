import type { Project } from '@team-gantt/core/model/records';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { PlanState, Written } from '@team-gantt/core/state/plan-state';
import { Section } from './section';

/** Names a row in a way that outlives any edit. */
export interface RowId {
  projectId: string;
  taskId?: string;
  /** While grouped by person: whose stretch of the project is meant, or with `heading`, that person's own row. */
  personId?: string;
  heading?: 'person';
}

/** Decides which sections a scene has, and keeps them up to date. */
export interface Listing {
  /** Top to bottom. */
  sections(): readonly Section[];
  sectionOf(id: RowId): Section | undefined;
  follow(written: Written): void;
  /** Only while the chart is filtered or grouped. */
  readonly finding?: {
    readonly matchCount: number;
    /** It lasts only as long as the listing, so that a search neither minds nor changes what the user has collapsed. */
    setCollapsed(section: Section, node: TaskNode | undefined, collapsed: boolean): void;
    /** Shows a task that does not match, such as one just added. */
    admit(id: RowId): void;
  };
}

export const isInPlanner = (project: Project): boolean => !project.archived;

/** Every project with all its tasks. */
export class ProjectListing implements Listing {
  private projects: readonly Project[] | null = null;
  private list: readonly Section[] = [];
  private byId = new Map<string, Section>();

  constructor(private readonly state: PlanState) {}

  sections(): readonly Section[] {
    if (this.projects === this.state.projects()) return this.list;
    this.projects = this.state.projects();
    this.list = this.projects.filter(isInPlanner).map(({ id }) => this.byId.get(id) ?? new Section(this.state, id));
    this.byId = new Map(this.list.map((section) => [section.id, section]));
    return this.list;
  }

  sectionOf({ projectId }: RowId): Section | undefined {
    return this.byId.get(projectId);
  }

  follow({ rows, moved }: Written): void {
    for (const [projectId, nodes] of moved) this.byId.get(projectId)?.update({ ...rows, moved: nodes });
    for (const { id } of rows.views) {
      if (this.state.project(id)) continue;
      for (const section of this.list) {
        const node = section.tree?.node(id);
        if (node) section.update({ moved: [node], tasks: [], links: [] });
      }
    }
  }
}
