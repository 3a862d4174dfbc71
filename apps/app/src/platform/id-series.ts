import { v7 } from 'uuid';
import './random';

const ID_BYTES = 16;
const POOL_BYTES = 256 * ID_BYTES;

/** Like `newId`, for many rows at once: asking the system for randomness costs more than the rest of an id. */
export function idSeries(): () => string {
  const msecs = Date.now();
  const pool = new Uint8Array(POOL_BYTES);
  let seq = 0;
  return () => {
    const at = (seq * ID_BYTES) % POOL_BYTES;
    if (at === 0) crypto.getRandomValues(pool);
    return v7({ msecs, seq: seq++, random: pool.subarray(at, at + ID_BYTES) });
  };
}
