import type { PlanState } from '@team-gantt/core/state/plan-state';
import { LOCAL_USER, Replica } from '@team-gantt/core/sync/replica';
import { useSyncExternalStore } from 'react';
import { newId } from '@/platform/ids';
import { warnBeforeLeaving } from '@/platform/leaving';
import { openStore } from '@/platform/storage';
import { currentTier } from './plan';

export { newId };

const IDLE_MS = 3000;

export const replica = new Replica({
  store: openStore('plans-local'),
  userId: LOCAL_USER,
  tierOf: currentTier,
  now: Date.now,
  newId,
});

void replica.load([]);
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
