/** Runs a transfer, and aborts it once it has gone `limitMs` without calling `moved`, or when `outer` says so. */
export async function unlessStalled<T>(
  outer: AbortSignal | undefined,
  transfer: (signal: AbortSignal, moved: () => void) => Promise<T>,
  limitMs = 60_000,
): Promise<T> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, limitMs);
  outer?.addEventListener('abort', abort);
  if (outer?.aborted) abort();
  try {
    return await transfer(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, limitMs);
    });
  } finally {
    clearTimeout(timer);
    outer?.removeEventListener('abort', abort);
  }
}
