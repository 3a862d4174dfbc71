import { firstIndexWhere } from '../rules/order';
import type { KeyValueStore } from './key-value';

const CHUNK_ROWS = 256;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

interface Row {
  id: string;
  deletedAt?: number | null;
}

export interface Rewrite {
  entries: Map<string, string>;
  /** How many more live rows there are afterwards. */
  gained: number;
}

const countLive = (rows: readonly Row[]) => rows.reduce((sum, row) => sum + Number(row.deletedAt === null), 0);

/**
 * The chunks to write so that the table under `prefix` holds the rows. A chunk has the rows of one range of ids and is
 * keyed by the lowest. Ids grow with time, so rows made together stay together.
 */
export async function rewriteChunks(store: KeyValueStore, prefix: string, rows: readonly Row[]): Promise<Rewrite> {
  const starts = (await store.keys(prefix)).map((key) => key.slice(prefix.length));
  const arrivals = new Map<string, Row[]>();
  for (const row of rows) {
    const first = starts[firstIndexWhere(starts, (start) => start > row.id) - 1] ?? LOWEST_ID;
    const group = arrivals.get(first);
    if (group) group.push(row);
    else arrivals.set(first, [row]);
  }

  const stored = await store.read([...arrivals.keys()].map((first) => prefix + first));
  const rewrite: Rewrite = { entries: new Map(), gained: 0 };
  for (const [first, group] of arrivals) {
    const old = JSON.parse(stored.get(prefix + first) ?? '[]') as Row[];
    const merged = old
      .concat(group)
      .sort((a, b) => (a.id < b.id ? -1 : Number(a.id > b.id)))
      // The sort is stable, so the last row with an id is the latest.
      .filter((row, at, all) => row.id !== all[at + 1]?.id);
    rewrite.gained += countLive(merged) - countLive(old);
    const size = merged.length > 2 * CHUNK_ROWS ? CHUNK_ROWS : merged.length;
    for (let at = 0; at < merged.length; at += size) {
      const key = prefix + (at === 0 ? first : (merged[at] as Row).id);
      rewrite.entries.set(key, JSON.stringify(merged.slice(at, at + size)));
    }
  }
  return rewrite;
}
