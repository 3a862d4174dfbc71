import { useEffect, useState } from 'react';
import { useIsInFront } from '@/platform/foreground';
import type { NetworkStatus, OnStatus } from '@/platform/nearby.types';

/**
 * Keeps `start` running while the app is in front, which includes the time that iOS asks for its permission. So it
 * starts afresh after a visit to Settings. `start` must be stable, and returns how to stop.
 */
export function useOnNetwork(start: (onStatus: OnStatus) => () => void) {
  const inFront = useIsInFront();
  const [status, setStatus] = useState<NetworkStatus>('starting');
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    setStatus('starting');
    return inFront ? start(setStatus) : undefined;
  }, [start, inFront, attempt]);
  return { status, retry: () => setAttempt(attempt + 1) };
}
