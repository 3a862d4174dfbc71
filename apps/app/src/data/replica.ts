import type { Project } from '@team-gantt/core/model/records';
import { canEditAll, isOwner } from '@team-gantt/core/rules/access';
import { tierOf, type Tier } from '@team-gantt/core/rules/plans';
import type { PlanState } from '@team-gantt/core/state/plan-state';
import { LOCAL_USER, Replica } from '@team-gantt/core/sync/replica';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { newId } from '@/platform/ids';
import { warnBeforeLeaving } from '@/platform/leaving';
import { closePanel } from './panel';
import { currentTier } from './plan';
import { planStoreOf } from './plan-stores';
import { accountKey, sessionLoaded, useSession } from './session';

export { newId };

const IDLE_MS = 3000;

/** The plan that a project's limits follow, which is its owner's. Without a project, the user's own. */
export const tierOfProject = (project?: Project): Tier =>
  !project || isOwner(project, replica.userId) ? currentTier() : tierOf(project.ownerPlan, Date.now());

/** The plans of whoever is signed in, or else those made without an account. */
export const replica: Replica = new Replica({ tierOf: tierOfProject, now: () => Date.now(), newId });

/** Whether the user may add tasks of their own to it. */
export const takesNewTasks = (project: Project): boolean =>
  canEditAll(project, replica.userId) && !project.received && !project.archived;

/** The `accountKey` whose store the replica has taken up. Undefined at the start, and while it changes over. */
export const useOpenAccount = create<string | null | undefined>(() => undefined);

let following: { account: string | null; opened: Promise<void> } | undefined;

/** Resolves once the replica has the plans of the present session. */
export async function followSession(): Promise<void> {
  await sessionLoaded;
  const session = useSession.getState();
  const account = accountKey(session);
  if (following?.account !== account) {
    if (following) closePanel();
    useOpenAccount.setState(undefined, true);
    const opened = replica.open(planStoreOf(account), session?.userId ?? LOCAL_USER).then(() => {
      if (following?.opened === opened) useOpenAccount.setState(account, true);
    });
    following = { account, opened };
  }
  await following.opened;
}

void followSession();
useSession.subscribe(() => void followSession());
warnBeforeLeaving(() => replica.unsaved > 0);

let idleTimer: ReturnType<typeof setTimeout> | undefined;
replica.subscribe((event) => {
  if (event.type !== 'written') return;
  clearTimeout(idleTimer);
  idleTimer = setTimeout(() => void replica.compact(), IDLE_MS);
});

const subscribe = (listener: () => void) => replica.subscribe(listener);

/**
 * Re-renders when the selected value changes. Rows and summaries are replaced on each edit, so select those, or
 * primitives: tree nodes change in place, and a list built in the selector is new every time.
 */
export function useReplica<T>(select: (state: PlanState) => T): T {
  return useSyncExternalStore(subscribe, () => select(replica.state));
}

export const useUserId = (): string => useReplica(() => replica.userId);

/** Removes an account's plans and unsent edits from the device. Call it after `endSession`, with the key from before. */
export async function eraseAccountData(account: string): Promise<void> {
  await followSession();
  const store = planStoreOf(account);
  await store.write(new Map((await store.keys('')).map((key) => [key, null])));
}
