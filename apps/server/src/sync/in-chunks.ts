import { sql, type RawBuilder } from 'kysely';

/** Small enough that the embedded database, which blocks the thread, lets timers and sockets run in between. */
const CHUNK_ROWS = 2000;

/** Hands over the rows as JSON arrays, each for one statement to unpack. */
export async function inChunks<Row>(
  rows: readonly Row[],
  write: (json: RawBuilder<unknown>) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += CHUNK_ROWS) {
    if (start > 0) await new Promise(setImmediate);
    await write(sql`${JSON.stringify(rows.slice(start, start + CHUNK_ROWS))}::text::json`);
  }
}
