import type * as Native from './network';

// netinfo's web side would poll the server to tell whether the internet is reachable, which sync finds out anyway.
export const watchNetwork: typeof Native.watchNetwork = (listener) => {
  const report = () => listener(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
  return () => {
    removeEventListener('online', report);
    removeEventListener('offline', report);
  };
};
