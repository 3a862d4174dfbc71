/**
 * One account's files on this device. The index has an entry for each, under `held/1/KEY` while this may be the only
 * copy, or else under `cached/1/KEY`. The 1 is the format version. An entry is written before its bytes and removed
 * after them, so no bytes are ever left without one.
 */
import type { KeyValueStore } from '@team-gantt/core/sync/key-value';
import type { BlobStore, Bytes } from '@/platform/blobs.types';

const HELD = 'held/1/';
const CACHED = 'cached/1/';

const MEGABYTE = 1024 * 1024;
export const CACHE_BYTES = 200 * MEGABYTE;
/** What the smallest file counts for, which bounds the index too. */
const LEAST_BYTES = MEGABYTE / 10;
const TRIM_EVERY_BYTES = 10 * MEGABYTE;

export type UploadFailure = 'unreachable' | 'server' | 'plan' | 'quota' | 'too_large' | 'forbidden' | 'lost';

/** `local` is sent, in a project that has no account. */
export type Standing = { state: 'draft' | 'local' | 'queued' } | { state: 'failed'; reason: UploadFailure };

interface Entry {
  bytes: number;
  /** When the entry was last written. */
  at: number;
}

export type Held = Entry & Standing;

export const keyOf = (projectId: string, id: string): string => `${projectId}_${id}`;

export const partsOf = (key: string) => key.split('_') as [projectId: string, id: string];

const parsed = <T>(entries: Map<string, string>, prefix: string) =>
  new Map([...entries].map(([key, json]) => [key.slice(prefix.length), JSON.parse(json) as T]));

export class Shelf {
  private entries = new Map<string, Held>();
  private turn: Promise<unknown> = Promise.resolve();
  private cachedSinceTrim = Infinity;

  constructor(
    private readonly index: KeyValueStore,
    readonly blobs: BlobStore,
    private readonly now: () => number,
    private readonly onChange: () => void,
  ) {}

  get held(): ReadonlyMap<string, Held> {
    return this.entries;
  }

  /** Reads what other tabs have written, of one file or of all. */
  reload(key?: string): Promise<void> {
    return this.inTurn(async () => {
      const found = parsed<Held>(await this.index.read([HELD + (key ?? '')]), HELD);
      if (key === undefined) this.entries = found;
      else this.note(key, found.get(key));
    });
  }

  /** Keeps bytes as a draft. */
  add(key: string, bytes: Bytes): Promise<void> {
    return this.inTurn(async () => {
      const held: Held = { state: 'draft', bytes: bytes.length, at: this.now() };
      await this.file(key, held);
      await this.blobs.write(key, bytes);
    });
  }

  /** Does nothing to a file that is not here, as when another tab has just removed it. */
  move(key: string, to: Standing | 'cache'): Promise<void> {
    return this.inTurn(async () => {
      for (;;) {
        const [found] = await this.index.read([HELD + key, CACHED + key]);
        if (!found) return this.note(key, undefined);
        const entry = { bytes: (JSON.parse(found[1]) as Entry).bytes, at: this.now() };
        const expected = { key: found[0], value: found[1] };
        if (await this.file(key, to === 'cache' ? entry : { ...entry, ...to }, expected)) return;
      }
    });
  }

  /** Keeps a download, for as long as the cache has room. */
  cache(key: string, bytes: Bytes): Promise<void> {
    return this.inTurn(async () => {
      if (!this.entries.has(key)) await this.file(key, { bytes: bytes.length, at: this.now() });
      await this.blobs.write(key, bytes);
    });
  }

  async cachedKeys(): Promise<string[]> {
    return (await this.index.keys(CACHED)).map((key) => key.slice(CACHED.length));
  }

  remove(keys: readonly string[]): Promise<void> {
    return this.inTurn(() => this.erase(keys));
  }

  clear(): Promise<void> {
    return this.inTurn(async () => {
      this.entries = new Map();
      await this.blobs.clear();
      await this.index.write(new Map((await this.index.keys('')).map((key) => [key, null])));
    });
  }

  private inTurn(job: () => Promise<void>): Promise<void> {
    const done = this.turn.then(job).finally(this.onChange);
    this.turn = done.catch(() => undefined);
    return done;
  }

  private note(key: string, held: Held | undefined): void {
    if (held) this.entries.set(key, held);
    else this.entries.delete(key);
  }

  private async file(key: string, entry: Held | Entry, expected?: { key: string; value: string }): Promise<boolean> {
    const held = 'state' in entry ? entry : undefined;
    if (!held) await this.makeRoom(entry.bytes, key);
    const json = JSON.stringify(entry);
    const changes = new Map([
      [HELD + key, held ? json : null],
      [CACHED + key, held ? null : json],
    ]);
    const written = await this.index.write(changes, expected);
    if (written) this.note(key, held);
    return written;
  }

  /** The oldest go first. It trims a little more than it must, so as to read the index only now and then. */
  private async makeRoom(bytes: number, forKey: string): Promise<void> {
    this.cachedSinceTrim += Math.max(bytes, LEAST_BYTES);
    if (this.cachedSinceTrim < TRIM_EVERY_BYTES) return;
    this.cachedSinceTrim = 0;
    const cached = [...parsed<Entry>(await this.index.read([CACHED]), CACHED)].filter(([key]) => key !== forKey);
    let room = CACHE_BYTES - TRIM_EVERY_BYTES - bytes;
    const newestFirst = cached.sort(([, a], [, b]) => b.at - a.at);
    await this.erase(
      newestFirst.filter(([, each]) => (room -= Math.max(each.bytes, LEAST_BYTES)) < 0).map(([key]) => key),
    );
  }

  private async erase(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.blobs.remove(keys);
    await this.index.write(
      new Map(keys.flatMap((key) => [HELD, CACHED].map((prefix) => [prefix + key, null] as const))),
    );
    for (const key of keys) this.entries.delete(key);
  }
}
