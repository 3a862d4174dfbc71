import { useEffect, useState } from 'react';
import { preloadSoon } from '@/ui/deferred';
import type * as Screens from './screens';

let loaded: typeof Screens | null = null;

const load = async () => (loaded = await import('./screens'));

preloadSoon(load);

/**
 * Fetches the account's screens once they are `wanted`. Unlike `deferred`, it survives a failed fetch and can try
 * again: in a browser they come from the very server that may be unreachable.
 */
export function useScreens(wanted = true) {
  const [screens, setScreens] = useState(loaded);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!wanted || screens || failed) return;
    load().then(setScreens, () => setFailed(true));
  }, [wanted, screens, failed]);
  return { screens, failed, retry: () => setFailed(false) };
}
