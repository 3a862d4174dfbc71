import type { Project } from '@team-gantt/core/model/records';
import { isOwner } from '@team-gantt/core/rules/access';
import type { Tier } from '@team-gantt/core/rules/plans';
import { useTier } from './plan';
import { tierOfProject, useUserId } from './replica';

export interface ProjectPlan {
  tier: Tier;
  /** It is the user's own plan, so the Paywall can raise it. */
  own: boolean;
}

/** The plan that a project's limits and fields follow: its owner's. A project still to be made will be the user's. */
export function useProjectPlan(project: Project | undefined): ProjectPlan {
  const tier = useTier();
  const userId = useUserId();
  if (!project || isOwner(project, userId)) return { tier, own: true };
  return { tier: tierOfProject(project), own: false };
}
