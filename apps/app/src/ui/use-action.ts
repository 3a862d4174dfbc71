import { useRef, useState } from 'react';

/** A failure that is already in the user's words. */
export class Explained extends Error {}

/**
 * Runs one job at a time. `busy` names the one that is running, and `failed` the last one if it threw. `describe` puts
 * that into `error`, or gives null for a failure that needs no words.
 */
export function useAction<Name extends string = string>(describe: (failure: unknown) => string | null) {
  const running = useRef(false);
  const [busy, setBusy] = useState<Name | null>(null);
  const [failure, setFailure] = useState<{ of: Name; message: string | null } | null>(null);

  async function perform(name: Name, job: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(name);
    setFailure(null);
    try {
      await job();
    } catch (error) {
      setFailure({ of: name, message: error instanceof Explained ? error.message : describe(error) });
    }
    running.current = false;
    setBusy(null);
  }

  const run = (name: Name, job: () => Promise<unknown>): void => void perform(name, job);
  return { run, busy, failed: failure?.of, error: failure?.message ?? undefined, clear: () => setFailure(null) };
}
