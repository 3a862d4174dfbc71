import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { NetworkStatus, OnStatus } from '@/platform/nearby.types';

function watchAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Keeps `start` running while the app is in front, which includes the time that iOS asks for its permission. So it
 * starts afresh after a visit to Settings. `start` must be stable, and returns how to stop.
 */
export function useOnNetwork(start: (onStatus: OnStatus) => () => void) {
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const [status, setStatus] = useState<NetworkStatus>('starting');
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    setStatus('starting');
    return inFront ? start(setStatus) : undefined;
  }, [start, inFront, attempt]);
  return { status, retry: () => setAttempt(attempt + 1) };
}
