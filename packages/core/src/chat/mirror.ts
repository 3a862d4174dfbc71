import { StorageError, type KeyValueStore } from '../sync/key-value';

/** Null deletes. */
export type Writes = Map<string, unknown>;

interface Head {
  format: number;
  /** New with each write. */
  mark: string;
}

interface Layout {
  head: string;
  format: number;
  /** The prefixes that are always held. */
  resident: readonly string[];
}

/**
 * A part of a key-value store, parsed and held in memory. Tabs share the store, so a write goes through only if
 * nobody has written since the mirror last read. Run one call at a time.
 */
export class Mirror {
  /** Changes whenever a value does. */
  version = 0;
  private values = new Map<string, unknown>();
  private head: string | undefined;
  private readonly wanted = new Set<string>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly layout: Layout,
    private readonly newId: () => string,
  ) {}

  get<T>(key: string): T | undefined {
    return this.values.get(key) as T | undefined;
  }

  /** In no particular order. */
  under<T>(prefix: string): T[] {
    const found: T[] = [];
    for (const [key, value] of this.values) if (key.startsWith(prefix)) found.push(value as T);
    return found;
  }

  /** Catches up with other tabs, and from now on holds these keys too. */
  async load(keys: readonly string[] = []): Promise<void> {
    const { head, format, resident } = this.layout;
    const added = keys.filter((key) => !this.wanted.has(key));
    let entries = await this.store.read([head, ...added]);
    const isStale = entries.get(head) !== this.head;
    if (isStale) entries = await this.store.read([head, ...resident, ...this.wanted, ...added]);
    else if (added.length === 0) return;

    const stored = entries.get(head);
    if (stored && (JSON.parse(stored) as Head).format > format) throw new StorageError('newer');
    if (isStale) this.values = new Map();
    for (const [key, json] of entries) this.values.set(key, JSON.parse(json));
    for (const key of added) this.wanted.add(key);
    this.head = stored;
    this.version++;
  }

  /** `build` runs again if another tab has written first. */
  async write(build: () => Writes | Promise<Writes>): Promise<void> {
    const { head, format, resident } = this.layout;
    for (;;) {
      const expected = { key: head, value: this.head };
      const writes = await build();
      if (writes.size === 0 && expected.value === this.head) return;
      const next = JSON.stringify({ format, mark: this.newId() });
      const entries = new Map([...writes].map(([key, value]) => [key, value === null ? null : JSON.stringify(value)]));
      if (await this.store.write(entries.set(head, next), expected)) {
        for (const [key, value] of writes) {
          if (value === null) this.values.delete(key);
          else if (this.wanted.has(key) || resident.some((prefix) => key.startsWith(prefix)))
            this.values.set(key, value);
        }
        this.head = next;
        this.version++;
        return;
      }
      await this.load();
    }
  }
}
