import { useEffect, useState } from 'react';
import type * as Screens from './screens';

let loaded: typeof Screens | null = null;

/**
 * Fetches the account's screens once they are `wanted`. Unlike React.lazy, it survives a failed fetch and can try
 * again: in a browser they come from the very server that may be unreachable.
 */
export function useScreens(wanted = true) {
  const [screens, setScreens] = useState(loaded);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!wanted || screens || failed) return;
    import('./screens').then(
      (module) => setScreens((loaded = module)),
      () => setFailed(true),
    );
  }, [wanted, screens, failed]);
  return { screens, failed, retry: () => setFailed(false) };
}
