import { useEffect } from 'react';
import { Platform } from 'react-native';
import { onAccountErased, onReset } from './device-data';

const AFTER_START_MS = 600;

interface BackgroundPart {
  /** Returns how to stop. */
  start: () => () => void;
  /** Removes what the part has put outside the app, in this run or an earlier one. It may not have started. */
  erase: () => Promise<unknown>;
}

/** A part that has no screen and loads late. Returns the hook that runs it, once the first screen is up. */
export function backgroundPart(load: () => Promise<BackgroundPart>): () => void {
  let halt: (() => void) | undefined;
  // Signed up here and not by the part, so that no reset or sign-out can come too early for it.
  const erase = async () => (await load()).erase();
  onAccountErased(erase);
  onReset(() => {
    halt?.();
    return erase();
  });

  return function useBackgroundPart() {
    useEffect(() => {
      let isWanted = true;
      let stop: (() => void) | undefined;
      async function run() {
        const { start } = await load();
        if (isWanted) stop = start();
      }
      // A phone has the code at hand, and may have been started by a tap on a notification.
      const timer = setTimeout(() => void run().catch(console.warn), Platform.OS === 'web' ? AFTER_START_MS : 0);
      halt = () => {
        isWanted = false;
        clearTimeout(timer);
        stop?.();
        stop = undefined;
      };
      return halt;
    }, []);
  };
}
