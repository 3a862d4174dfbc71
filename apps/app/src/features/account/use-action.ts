import { useRef, useState } from 'react';
import { describeError } from './wording';

/** Runs one job at a time, and holds which is running and why the last one failed. */
export function useAction<Name extends string = string>() {
  const running = useRef(false);
  const [busy, setBusy] = useState<Name | null>(null);
  const [failure, setFailure] = useState<{ of: Name; message?: string } | null>(null);

  async function perform(name: Name, job: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(name);
    setFailure(null);
    try {
      await job();
    } catch (error) {
      setFailure({ of: name, message: describeError(error) ?? undefined });
    }
    running.current = false;
    setBusy(null);
  }

  const run = (name: Name, job: () => Promise<unknown>): void => void perform(name, job);

  return { run, busy, failed: failure?.of, error: failure?.message, clear: () => setFailure(null) };
}
