import { firstIndexWhere } from '@team-gantt/core/rules/order';
import type { Place } from '@team-gantt/core/rules/placement';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { PlanState, Written } from '@team-gantt/core/state/plan-state';
import { ProjectListing, type Listing, type RowId } from './listing';
import type { Section } from './section';

export interface TaskRow {
  kind: 'task';
  section: Section;
  node: TaskNode;
}

/** `empty` invites a project's first task; `draft` is a task being typed; `loading` stands for a task not yet read. */
export type Row =
  | TaskRow
  | { kind: 'project' | 'person' | 'empty' | 'draft' | 'loading'; section: Section; node?: undefined };

/** Names a `Place` in a way that outlives any edit. */
export interface PlaceId extends Pick<RowId, 'projectId' | 'personId'> {
  parentId?: string;
  afterId?: string;
}

export const idOf = ({ kind, section, node }: Row): RowId => ({
  projectId: section.id,
  taskId: node?.task.id,
  personId: section.person?.id,
  heading: kind === 'person' ? kind : undefined,
});

export const idOfPlace = (section: Section, { parent, after }: Place): PlaceId => ({
  projectId: section.id,
  personId: section.person?.id,
  parentId: parent?.task.id,
  afterId: after?.task.id,
});

/** The chart's rows, with no renderer in it. An edit updates it in place. */
export class Scene {
  sections: readonly Section[] = [];
  rowCount = 0;
  private draft: PlaceId | null = null;

  constructor(
    readonly state: PlanState,
    readonly listing: Listing = new ProjectListing(state),
  ) {
    this.layOut();
  }

  /** Call after projects were loaded; `apply` and `holdOpen` do it themselves. */
  layOut(): void {
    this.sections = this.listing.sections();
    this.rowCount = 0;
    const drafted = this.draft && this.listing.sectionOf(this.draft);
    for (const section of this.sections) {
      const place = section === drafted && this.draft && this.place(this.draft);
      section.gap = place ? section.positionOfPlace(place) : null;
      section.top = this.rowCount;
      this.rowCount += section.size;
    }
  }

  apply(written: Written): void {
    this.listing.follow(written);
    this.layOut();
  }

  /** Opens a row at the place for a task being typed, or closes it with null. */
  holdOpen(place: PlaceId | null): void {
    this.draft = place;
    this.layOut();
  }

  /** The sections that touch the rows from `top` up to `bottom`. */
  sectionsIn(top: number, bottom: number): readonly Section[] {
    if (top >= this.rowCount) return [];
    const first = firstIndexWhere(this.sections, (section) => section.top > top) - 1;
    return this.sections.slice(
      Math.max(0, first),
      firstIndexWhere(this.sections, (section) => section.top >= bottom),
    );
  }

  rowAt(index: number): Row | undefined {
    const [section] = this.sectionsIn(index, index + 1);
    if (!section) return undefined;
    if (index === section.top) return { kind: section.heading, section };
    if (index - section.top - 1 === section.gap) return { kind: 'draft', section };
    const node = section.rows?.nodeAt(section.positionAt(index));
    return node ? { kind: 'task', section, node } : { kind: section.rows ? 'empty' : 'loading', section };
  }

  find(id: RowId | null): Row | undefined {
    const section = id && this.listing.sectionOf(id);
    if (!section) return undefined;
    if (id.taskId === undefined) return { kind: section.heading, section };
    const node = section.tree?.node(id.taskId);
    return node && { kind: 'task', section, node };
  }

  /** If the tasks that mark the place are gone, it falls back to the top of what is left. */
  place({ projectId, parentId, afterId }: PlaceId): Place | undefined {
    const tree = this.state.tree(projectId);
    if (!tree) return undefined;
    const after = (afterId !== undefined && tree.node(afterId)) || null;
    return { parent: after ? after.parent : (parentId !== undefined && tree.node(parentId)) || null, after };
  }
}

export const indexOf = ({ section, node }: Row): number => (node ? section.rowOf(node) : section.top);
