import { LIMITS } from '@team-gantt/core/model/limits';
import { problemOf, projectFields, type Problem } from '@team-gantt/core/model/schemas';
import { allows, FREE_LIMITS, type Feature, type Tier } from '@team-gantt/core/rules/plans';
import { countedProjects } from '@team-gantt/core/rules/room';
import type { PlanState } from '@team-gantt/core/state/plan-state';
import { ownedTaskCount } from '@team-gantt/core/state/reader';
import type { Review } from './review';

/** A project that exists or, when `projectId` is null, a new one called `name`. */
export interface Destination {
  projectId: string | null;
  name: string;
}

/** What the plan calls itself, or else its file's name. */
export function projectNameOf(fileName: string, ownName?: string): string {
  const stem = ownName || fileName.replace(/\.[a-z]{3,4}$/i, '').trim() || fileName;
  return Array.from(stem.normalize()).slice(0, LIMITS.projectName).join('').trim();
}

export function nameProblem({ projectId, name }: Destination): Problem | null {
  const issue = projectId === null && projectFields.shape.name.safeParse(name).error?.issues[0];
  return issue ? problemOf(issue.message) : null;
}

/** What the import needs beyond the owner's tier, the dearest first. The mutation decides; this only foretells it. */
export function lockedFeatures(
  { plan, subtasks, notes }: Review,
  { projectId }: Destination,
  state: PlanState,
  owner: { id: string; tier: Tier },
): Feature[] {
  const projects = countedProjects(state, owner.id);
  const taskCount = ownedTaskCount(state, owner.id) + plan.tasks.length;
  const needs: [Feature, boolean][] = [
    ['parents', subtasks > 0],
    ['descriptions', notes > 0],
    ['moreTasks', taskCount > FREE_LIMITS.tasks],
    ['moreProjects', projectId === null && projects.length >= FREE_LIMITS.projects],
  ];
  return needs.flatMap(([feature, needed]) => (needed && !allows(owner.tier, feature) ? feature : []));
}
