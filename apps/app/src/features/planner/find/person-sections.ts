import type { Place } from '@team-gantt/core/rules/placement';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { PlanState } from '@team-gantt/core/state/plan-state';
import { Section, type Person } from '../scene/section';
import { NOBODY } from './criteria';
import type { FlatRows } from './flat-rows';
import { Workload } from './workload';

/** A person's own row. Its `id` is that of the first project that they were found in. */
export class PersonSection extends Section {
  override readonly heading = 'person';
  parts: PartSection[] = [];
  folded = false;
  /** The projects that are collapsed under this person. */
  readonly foldedParts = new Set<string>();
  private load: Workload | null = null;

  override get collapsed(): boolean {
    return this.folded;
  }

  override get taskCount(): number {
    return this.parts.reduce((sum, part) => sum + part.taskCount, 0);
  }

  override get rows(): null {
    return null;
  }

  override get size(): number {
    return 1;
  }

  /** Worked out when first drawn. Unassigned tasks are in nobody's way. */
  get workload(): Workload {
    return (this.load ??= new Workload(this.person?.id === NOBODY ? [] : this.parts.map((part) => part.rows.nodes)));
  }

  override reindex(): void {
    this.load = null;
  }
}

/** One person's tasks in one project. */
export class PartSection extends Section {
  constructor(
    state: PlanState,
    id: string,
    readonly owner: PersonSection,
    private readonly list: FlatRows,
  ) {
    super(state, id, owner.person as Person);
  }

  override get collapsed(): boolean {
    return this.owner.folded || this.owner.foldedParts.has(this.id);
  }

  override get taskCount(): number {
    return this.list.count;
  }

  override get rows(): FlatRows {
    return this.list;
  }

  override overlaps(node: TaskNode): boolean {
    return this.owner.workload.overlaps(node);
  }

  override rowOf(node: TaskNode): number {
    return this.owner.folded ? this.owner.top : super.rowOf(node);
  }

  override positionOfPlace({ after }: Place): number {
    if (!after) return 0;
    return this.list.has(after) ? this.list.endOf(after) : this.list.count;
  }
}
