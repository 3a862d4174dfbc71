import { plural, t } from '@lingui/core/macro';
import { FREE_LIMITS, type Feature } from '@team-gantt/core/rules/plans';
import { failureOf } from '@team-gantt/core/sync/key-value';
import { ApiError } from '@/data/api';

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
  nearby: { name: t`Nearby sharing`, reason: t`Sending a task to a nearby device comes with the Starter Pack.` },
  comments: { name: t`Writing comments`, reason: t`Writing comments comes with the Starter Pack.` },
  descriptions: { name: t`Descriptions`, reason: t`Task descriptions come with Pro.` },
  parents: { name: t`Parent tasks`, reason: t`Parent tasks and subtasks come with Pro.` },
  chat: { name: t`Writing in chats`, reason: t`Writing in chats comes with Pro.` },
  attachments: { name: t`Photos and files`, reason: t`Attaching photos and files comes with Pro.` },
  backup: { name: t`Backup and restore`, reason: t`Encrypted backup and restore come with Pro.` },
  export: { name: t`Export`, reason: t`Exporting your data comes with Pro.` },
});

export function describeFailure(error: unknown): string {
  if (failureOf(error) === 'full')
    return t`Nothing was unlocked, because this device’s storage is full. Free some space and try again.`;
  const status = error instanceof ApiError ? error.status : null;
  if (status === 0)
    return t`Nothing was unlocked, because the server cannot be reached. Try again once you are online.`;
  if (status === 401) return t`Nothing was unlocked, because your session has ended. Try again to sign in.`;
  if (status === 402) return t`Nothing was unlocked, because this server accepts only purchases from an app store.`;
  return t`That did not go through, and nothing was unlocked. Try again.`;
}
