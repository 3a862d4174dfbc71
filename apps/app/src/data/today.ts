import { localDay, type Day } from '@team-gantt/core/model/day';
import { useSyncExternalStore } from 'react';
import { watchAppState } from '@/platform/foreground';

const MINUTE = 60_000;

export const today = (): Day => localDay(new Date());

/** Looks on every full minute: one long timer would miss midnight after sleep or a change of zone. */
export function watchClock(check: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        check();
        wait();
      },
      MINUTE - (Date.now() % MINUTE),
    );
  };
  wait();
  const stopWatching = watchAppState(check);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** The viewer's local day. */
export const useToday = (): Day => useSyncExternalStore(watchClock, today);
