import { useEffect } from 'react';
import { useThreadInView, type Thread } from '@/data/thread-in-view';
import { useIsInFront } from '@/platform/foreground';

/** Whether the user can see the thread, which notifications then pass over. `thread` must keep its identity. */
export function useInView(thread: Thread, isShown: boolean): boolean {
  const inView = useIsInFront() && isShown;
  useEffect(() => {
    if (!inView) return undefined;
    useThreadInView.setState(thread, true);
    return () => {
      if (useThreadInView.getState() === thread) useThreadInView.setState(null, true);
    };
  }, [thread, inView]);
  return inView;
}
