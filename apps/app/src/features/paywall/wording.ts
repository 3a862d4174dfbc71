import { plural, t } from '@lingui/core/macro';
import { FREE_LIMITS, type Feature } from '@team-gantt/core/rules/plans';
import { failureOf } from '@team-gantt/core/sync/key-value';
import { ApiError } from '@/data/api';
import { Unconfirmed } from '@/data/store-purchases';
import { StoreError, type StoreFailure } from '@/platform/purchases.types';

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
  export: {
    name: t({ message: 'Export', context: 'noun, a feature' }),
    reason: t`Exporting your data comes with Pro.`,
  },
});

export interface Note {
  message: string;
  tone: 'info' | 'error';
}

const describePending = (): Note => ({
  tone: 'info',
  message: t`The payment is waiting for approval. Your plan unlocks by itself once it has gone through.`,
});

function describeStoreFailure(failure: StoreFailure): Note {
  if (failure === 'pending') return describePending();
  if (failure === 'cancelled') return { tone: 'info', message: t`You cancelled, so nothing was charged or unlocked.` };
  const message = {
    owned: t`The store says that you own this already. Use Restore purchases.`,
    offline: t`Nothing was unlocked, because the store cannot be reached. Try again once you are online.`,
    unavailable: t`Nothing was unlocked, because the store is not available on this device right now.`,
    declined: t`Nothing was unlocked, because the store declined the payment. Check your payment method there.`,
  }[failure];
  return { tone: 'error', message };
}

function describeRefusal({ status, code }: ApiError): string | undefined {
  if (status === 0)
    return t`Nothing was unlocked, because the server cannot be reached. Try again once you are online.`;
  if (status === 401) return t`Nothing was unlocked, because your session has ended. Try again to sign in.`;
  const reasons: Record<string, string> = {
    not_on_sale: t`This server does not sell plans through this store, so nothing was charged. Whoever runs it can add a plan to your account.`,
    purchase_refused: t`Nothing was unlocked, because the server could not verify a store purchase.`,
    purchase_ended: t`Nothing was unlocked, because that purchase has expired or was refunded.`,
    purchase_taken: t`That purchase belongs to another Team Gantt account. Sign in to that one to use it.`,
    store_unavailable: t`The server could not reach the store to check your purchases. Try again later.`,
  };
  return reasons[code];
}

export function describeFailure(error: unknown): Note {
  if (error instanceof StoreError) return describeStoreFailure(error.failure);
  if (error instanceof ApiError && error.code === 'purchase_pending') return describePending();
  if (error instanceof Unconfirmed)
    return {
      tone: 'info',
      message: t`The server could not confirm your purchase yet. Do not buy again: it unlocks the next time you open the app online.`,
    };
  const refusal = error instanceof ApiError ? describeRefusal(error) : undefined;
  const full = t`Nothing was unlocked, because this device’s storage is full. Free some space and try again.`;
  const other = t`That did not go through, and nothing was unlocked. Try again.`;
  return { tone: 'error', message: refusal ?? (failureOf(error) === 'full' ? full : other) };
}
