import type { Pause } from '@team-gantt/core/formats/ics/read-calendar';

const SLICE_MS = 5;

/** For long work on the main thread: lets the browser draw a frame after each few milliseconds of it. */
export function pauseForFrames(): Pause {
  let since = performance.now();
  return () => {
    if (performance.now() - since < SLICE_MS) return;
    // A timer would wait a whole second in a background tab.
    const { port1, port2 } = new MessageChannel();
    return new Promise<void>((resolve) => {
      port1.onmessage = () => {
        port1.close();
        since = performance.now();
        resolve();
      };
      port2.postMessage(null);
    });
  };
}
