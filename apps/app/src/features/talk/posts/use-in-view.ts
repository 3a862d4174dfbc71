import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useThreadInView, type Thread } from '@/data/thread-in-view';

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the user can see the thread, which notifications then pass over. `thread` must keep its identity. */
export function useInView(thread: Thread, isShown: boolean): boolean {
  const inView = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background') && isShown;
  useEffect(() => {
    if (!inView) return undefined;
    useThreadInView.setState(thread, true);
    return () => {
      if (useThreadInView.getState() === thread) useThreadInView.setState(null, true);
    };
  }, [thread, inView]);
  return inView;
}
