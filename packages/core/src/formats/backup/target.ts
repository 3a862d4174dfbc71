/** Which of the restorer's projects a backed-up one goes into. */
import { isLive, type Project } from '../../model/records';
import { isOwner } from '../../rules/access';
import type { PlanState } from '../../state/plan-state';
import type { Contents, SavedPlan } from './contents';
import { derivedId, firstFitting } from './derived-ids';

/**
 * The id to try first. Ids are one space for a whole server, and a device cannot see who else holds one, so only the
 * owner gets the old id back.
 */
export const homeIdOf = (plan: SavedPlan, userId: string): string =>
  plan.ownerId === userId ? plan.id : derivedId(plan.id, userId);

/** A project changes its id when it is uploaded or restored by another account, but its tasks keep theirs. */
function isSameProject(state: PlanState, project: Project, { fields, tasks }: SavedPlan): boolean {
  // There is only one "Received" project, and its tasks may be copies of anyone's.
  if (project.received || fields.received) return project.received === fields.received;
  return tasks.length === 0 ? project.name === fields.name : tasks.some(({ id }) => state.task(project.id, id));
}

/** An own project, live or deleted, or else an id that is free. The user's live projects must be loaded. */
export function targetOf(
  state: PlanState,
  { plans }: Pick<Contents, 'plans'>,
  plan: SavedPlan,
  userId: string,
): string {
  const homeId = firstFitting(homeIdOf(plan, userId), (id) => {
    const project = state.project(id);
    return !project || isOwner(project, userId);
  });
  if (isLive(state.project(homeId))) return homeId;
  const spokenFor = new Set(plans.map((other) => homeIdOf(other, userId)));
  const own = state.projectsOwnedBy(userId).filter(({ id }) => !spokenFor.has(id));
  return own.find((project) => isSameProject(state, project, plan))?.id ?? homeId;
}
