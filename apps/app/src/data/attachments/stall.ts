const STALL_MS = 60_000;

/** Runs a transfer, and aborts it once it has gone a minute without calling `moved`, or when `outer` says so. */
export async function unlessStalled<T>(
  outer: AbortSignal,
  transfer: (signal: AbortSignal, moved: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, STALL_MS);
  outer.addEventListener('abort', abort);
  if (outer.aborted) abort();
  try {
    return await transfer(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, STALL_MS);
    });
  } finally {
    clearTimeout(timer);
    outer.removeEventListener('abort', abort);
  }
}
