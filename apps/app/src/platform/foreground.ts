import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls back when the app comes to the front or leaves it. Returns how to stop. */
export function watchAppState(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls back when the user returns to the app. Returns how to stop. */
export const onReturn = (listener: () => void): (() => void) =>
  watchAppState((state) => state === 'active' && listener());

/** Also true while a question of the system covers the app. */
export const isInFront = (): boolean => AppState.currentState !== 'background';

export const useIsInFront = (): boolean => useSyncExternalStore(watchAppState, isInFront);
