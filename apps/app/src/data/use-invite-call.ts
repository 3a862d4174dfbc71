import { useRef, useState } from 'react';
import { describeInviteError } from './invite-errors';

/** Runs one call about members at a time. `busy` is the running call's name, and `error` why the last one failed. */
export function useInviteCall() {
  const running = useRef(false);
  const [busy, setBusy] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  async function run(name: string, call: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(name);
    setError(undefined);
    await call().catch((failure: unknown) => setError(describeInviteError(failure)));
    running.current = false;
    setBusy(null);
  }

  return { busy, error, setError, run };
}
