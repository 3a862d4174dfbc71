/**
 * Runs `job` every so often, and never twice at once. It must not reject. Returns how to stop, which waits for a run
 * under way, so that the database is not closed beneath it.
 */
export function repeat(everyMs: number, job: (stop: AbortSignal) => Promise<unknown>, firstMs?: number) {
  const stop = new AbortController();
  let running: Promise<unknown> | undefined;
  const run = () => void (running ??= job(stop.signal).finally(() => (running = undefined)));
  const interval = setInterval(run, everyMs).unref();
  const first = firstMs === undefined ? undefined : setTimeout(run, firstMs).unref();
  return async (): Promise<void> => {
    stop.abort();
    clearInterval(interval);
    clearTimeout(first);
    await running;
  };
}
