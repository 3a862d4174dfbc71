import { useEffect } from 'react';
import { Platform } from 'react-native';

const AFTER_START_MS = 600;

/** Runs a part that has no screen, once the first screen is up. `start` returns how to stop it. */
export function useBackgroundPart(load: () => Promise<{ start: () => () => void }>): void {
  useEffect(() => {
    let isWanted = true;
    let stop: (() => void) | undefined;
    async function run() {
      const { start } = await load();
      if (isWanted) stop = start();
    }
    // A phone has the code at hand, and may have been started by a tap on a notification.
    const timer = setTimeout(() => void run().catch(console.warn), Platform.OS === 'web' ? AFTER_START_MS : 0);
    return () => {
      isWanted = false;
      clearTimeout(timer);
      stop?.();
    };
  }, [load]);
}
