import type { SharedInvite } from '@team-gantt/core/nearby/offer';
import { create } from 'zustand';
import { requirePlan } from './plan';

export type Shared =
  | {
      projectId: string;
      taskId: string;
      /** Leads to the project's Members, for those who may invite. */
      onInvite?: () => void;
    }
  | { invite: SharedInvite };

/** What the Share sheet is open for. */
export const useShared = create<Shared | null>(() => null);

/** Opens the Share sheet, after the Paywall if need be. A task is shared as it is saved. */
export async function share(shared: Shared): Promise<void> {
  if (await requirePlan('nearby')) useShared.setState(shared, true);
}

export const closeShare = (): void => useShared.setState(null, true);
