import type { Project } from '@team-gantt/core/model/records';
import type { PlanState, Written } from '@team-gantt/core/state/plan-state';
import { isInPlanner, type RowId } from '../scene/listing';
import { Matches } from './matches';
import type { TestFor } from './task-test';

/** The matches in every loaded project. `onChange` hears of a project whose rows are no longer what they were. */
export class Finds {
  private readonly byProject = new Map<string, Matches>();

  constructor(
    private readonly state: PlanState,
    private readonly testFor: TestFor,
    private readonly onChange: (projectId: string) => void,
  ) {}

  get count(): number {
    return this.all().reduce((sum, { matches }) => sum + matches.count, 0);
  }

  /** The projects with something to show, in the user's order. */
  all(): { project: Project; matches: Matches }[] {
    return this.state.projects().flatMap((project) => {
      const tree = isInPlanner(project) && this.state.tree(project.id);
      if (!tree) return [];
      const matches = this.byProject.get(project.id) ?? new Matches(tree, this.testFor(project, tree));
      this.byProject.set(project.id, matches);
      return matches.any ? { project, matches } : [];
    });
  }

  follow({ rows, moved }: Written): void {
    // Whose a task is depends on the project's members too.
    const reshaped = new Set(rows.projects.map(({ id }) => id));
    for (const [id, nodes] of moved) if (nodes.length > 0) reshaped.add(id);
    for (const id of reshaped) {
      const [project, matches] = [this.state.project(id), this.byProject.get(id)];
      if (project) matches?.testAll(this.testFor(project, matches.tree));
      this.onChange(id);
    }
    for (const { id, projectId } of rows.tasks) {
      const matches = reshaped.has(projectId) ? undefined : this.byProject.get(projectId);
      const node = matches?.tree.node(id);
      if (node && matches?.retest(node)) this.onChange(projectId);
    }
  }

  admit({ projectId, taskId = '' }: RowId): void {
    const matches = this.byProject.get(projectId);
    const node = matches?.tree.node(taskId);
    if (node && matches?.show(node)) this.onChange(projectId);
  }
}
