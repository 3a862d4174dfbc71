import { plural, t } from '@lingui/core/macro';
import { FREE_LIMITS, type Feature } from '@team-gantt/core/rules/plans';

interface FeatureWords {
  name: string;
  /** Why the Paywall opened. */
  reason: string;
  /** How many a plan without the feature allows. */
  limit?: number;
}

export const describeFeatures = (): Record<Feature, FeatureWords> => ({
  moreProjects: {
    name: t`Projects`,
    reason: plural(FREE_LIMITS.projects, {
      one: 'The Free plan has room for # project.',
      other: 'The Free plan has room for # projects.',
    }),
    limit: FREE_LIMITS.projects,
  },
  moreTasks: {
    name: t`Tasks`,
    reason: plural(FREE_LIMITS.tasks, {
      one: 'The Free plan has room for # task.',
      other: 'The Free plan has room for # tasks.',
    }),
    limit: FREE_LIMITS.tasks,
  },
  invites: { name: t`Inviting members`, reason: t`Inviting people comes with the Starter Pack.` },
  descriptions: { name: t`Descriptions`, reason: t`Task descriptions come with Pro.` },
  parents: { name: t`Parent tasks`, reason: t`Parent tasks and subtasks come with Pro.` },
});
