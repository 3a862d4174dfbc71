import type { Updates, WorkerRequest } from './updates.types';

/** Installing fetches every file of the build, which must not compete with the first screen. */
const INSTALL_DELAY_MS = 3000;
/** Another tab can keep the old worker busy. The banner then comes back, rather than the button doing nothing. */
const TAKE_OVER_MS = 8000;
const CHECK_EVERY_MS = 60 * 60 * 1000;

const ask = (worker: ServiceWorker | null, request: WorkerRequest) => worker?.postMessage(request);

async function follow(workers: ServiceWorkerContainer, onReady: () => void, signal: AbortSignal) {
  const registration = await workers.register('/sw.js');

  // The very first version also passes through `waiting`, but with no active one before it.
  const report = () => registration.waiting && registration.active && onReady();
  const followInstall = () => registration.installing?.addEventListener('statechange', report, { signal });
  registration.addEventListener('updatefound', followInstall, { signal });
  followInstall();
  report();

  // An installed app can stay open for weeks. Offline, a check fails and the next one tries again.
  const check = () => document.hidden || void registration.update().catch(() => undefined);
  document.addEventListener('visibilitychange', check, { signal });
  const timer = setInterval(check, CHECK_EVERY_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}

export const updates: Updates = {
  watch(onReady) {
    // A page served over plain HTTP has no service workers.
    if (__DEV__ || !('serviceWorker' in navigator)) return () => undefined;
    const workers = navigator.serviceWorker;
    const stop = new AbortController();

    // Another tab has brought in the new version.
    let controller = workers.controller;
    const onTakeOver = () => {
      if (controller) onReady();
      controller = workers.controller;
    };
    workers.addEventListener('controllerchange', onTakeOver, { signal: stop.signal });
    ask(controller, 'tab-started');

    // If the browser refuses the worker, the app still works while online.
    const start = () => void follow(workers, onReady, stop.signal).catch(() => undefined);
    const timer = setTimeout(start, controller ? 0 : INSTALL_DELAY_MS);
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  },

  async apply() {
    const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
    if (waiting) {
      await new Promise((resolve) => {
        waiting.addEventListener('statechange', resolve, { once: true });
        ask(waiting, 'take-over');
        setTimeout(resolve, TAKE_OVER_MS);
      });
    }
    location.reload();
  },
};
