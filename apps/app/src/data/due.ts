import { digestDue, type DueDigest } from '@team-gantt/core/rules/due';
import { DueCache } from '@team-gantt/core/sync/due-cache';
import type { Plans } from '@team-gantt/core/sync/my-tasks';
import { isInFront, watchAppState } from '@/platform/foreground';
import { planStoreOf } from './plan-stores';
import { replica, useOpenAccount } from './replica';
import { today, watchClock } from './today';

/** After the start and after the last edit, so that neither waits for this. */
const QUIET_MS = 1000;
/** A stream of edits puts it off no longer than this. */
const PATIENCE_MS = 10_000;
/** The longest that the reading holds the thread. */
const BREATH_MS = 4;

type Listener = (digest: DueDigest) => void | Promise<void>;

let lastBreath = 0;

/** Timers stand still in the background, where there is also nobody to make way for. */
export async function breathe(): Promise<void> {
  if (!isInFront() || Date.now() - lastBreath < BREATH_MS) return;
  await new Promise((resolve) => setTimeout(resolve));
  lastBreath = Date.now();
}

/** Undefined while the replica changes over to another account. */
export function openPlans(): Plans | undefined {
  const account = useOpenAccount.getState();
  if (account === undefined || !replica.ready) return undefined;
  return { state: replica.state, userId: replica.userId, store: planStoreOf(account) };
}

const cache = new DueCache(breathe);
const listeners = new Set<Listener>();
let timer: ReturnType<typeof setTimeout> | undefined;
/** Since when a refresh has been wanted, until it begins. */
let wantedAt: number | undefined;
let queue: Promise<unknown> = Promise.resolve();

/** One round at a time, so that an older digest never lands after a newer. A failed one waits for the next change. */
function inTurn(job: () => Promise<unknown>): Promise<unknown> {
  return (queue = queue.then(job).catch(console.warn));
}

const tell = (digest: DueDigest) => Promise.all([...listeners].map(async (listener) => listener(digest)));

function refresh(): void {
  clearTimeout(timer);
  void inTurn(async () => {
    if (wantedAt === undefined) return;
    wantedAt = undefined;
    const plans = listeners.size > 0 ? openPlans() : undefined;
    const digest = plans && (await cache.digest(plans, today()));
    if (digest && plans.state === replica.state) await tell(digest);
  });
}

/** Tells the listeners again soon, as when a setting of theirs has changed. */
export function refreshDue(): void {
  if (listeners.size === 0) return;
  wantedAt ??= Date.now();
  clearTimeout(timer);
  if (isInFront()) timer = setTimeout(refresh, Math.min(QUIET_MS, wantedAt + PATIENCE_MS - Date.now()));
  else refresh();
}

/** Calls back with what the user has due: after the start, edits, sync and midnight. Returns how to stop. */
export function watchDue(listener: Listener): () => void {
  listeners.add(listener);
  refreshDue();
  let day = today();
  const stopClock = watchClock(() => {
    if (day !== today()) refreshDue();
    day = today();
  });
  return () => {
    listeners.delete(listener);
    stopClock();
  };
}

/** Tells `listener` that nothing is due, after any round under way. Those who still watch soon hear what is. */
export const clearDue = (listener: Listener): Promise<void> =>
  inTurn(async () => listener(digestDue(today(), []))).then(refreshDue);

replica.subscribe((event) => cache.hear(event, replica.state) && refreshDue());
useOpenAccount.subscribe(refreshDue);
// Leaving the app may be the last chance, and it may come back in another time zone.
watchAppState((state) => (state === 'active' ? refreshDue() : refresh()));
