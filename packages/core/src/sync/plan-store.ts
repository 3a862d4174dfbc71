/**
 * How plans lie in a key-value store. Values are JSON.
 *
 *   head                             { format, generation, version, folded }
 *   log/VERSION                      the rows that one commit wrote, for versions above `folded`
 *   account/TABLE/FIRST_ID           a chunk of projects or views
 *   account/counts                   live tasks in the chunks of each project
 *   project/ID/TABLE/FIRST_ID        a chunk of one project's tasks or links
 *
 * Every write replaces `head` and goes through only if `head` is as the writer last saw it.
 */
import type { Table, Tables } from '../model/records';
import { byProject, countRows, mergeRows, noRows, TABLES, type Rows } from '../state/rows';
import { rewriteChunks } from './chunks';
import { StorageError, type KeyValueStore } from './key-value';

const FORMAT = 1;
const HEAD = 'head';
const LOG = 'log/';
const ACCOUNT = 'account/';
const COUNTS = `${ACCOUNT}counts`;
/** A commit with more rows than this goes straight into the chunks. */
const LARGE_COMMIT = 2000;

export interface Head {
  format: number;
  /** Tells this store from one that took its place after being cleared. Empty until the first write. */
  generation: string;
  version: number;
  folded: number;
}

export const EMPTY_HEAD: Head = { format: FORMAT, generation: '', version: 0, folded: 0 };

export interface Snapshot {
  head: Head;
  log: { version: number; rows: Rows }[];
  /** Only when asked for. */
  account: { rows: Rows; counts: Record<string, number> } | null;
  projects: Map<string, Rows>;
}

const projectPrefix = (projectId: string) => `project/${projectId}/`;
const logKey = (version: number) => LOG + String(version).padStart(12, '0');

export class PlanStore {
  constructor(
    private readonly store: KeyValueStore,
    private readonly newId: () => string,
  ) {}

  async read(projectIds: readonly string[], withAccount: boolean): Promise<Snapshot> {
    const entries = await this.store.read([
      HEAD,
      LOG,
      ...(withAccount ? [ACCOUNT] : []),
      ...projectIds.map(projectPrefix),
    ]);
    const parse = <T>(key: string, otherwise: T) =>
      entries.has(key) ? (JSON.parse(entries.get(key) as string) as T) : otherwise;
    const head = parse(HEAD, EMPTY_HEAD);
    if (head.format > FORMAT) throw new StorageError('newer');

    const account = withAccount ? { rows: noRows(), counts: parse(COUNTS, {}) } : null;
    const snapshot: Snapshot = { head, log: [], account, projects: new Map(projectIds.map((id) => [id, noRows()])) };
    for (const key of entries.keys()) {
      const [area, second = '', third] = key.split('/');
      if (area === 'log') snapshot.log.push({ version: Number(second), rows: parse(key, noRows()) });
      const rows = area === 'project' ? snapshot.projects.get(second) : account?.rows;
      const table = TABLES.find((name) => name === (area === 'project' ? third : second));
      if (rows && table) (rows[table] as Tables[Table][]).push(...parse(key, []));
    }
    return snapshot;
  }

  /** Resolves to the new head, or to null if someone else has written since `head`. */
  commit(head: Head, rows: Rows): Promise<Head | null> {
    const next = { ...head, generation: head.generation || this.newId(), version: head.version + 1 };
    if (countRows(rows) > LARGE_COMMIT) return this.foldInto(head, next, [rows]);
    return this.swap(head, next, new Map([[logKey(next.version), JSON.stringify(rows)]]));
  }

  /** Moves the log into the chunks. Resolves as `commit` does. */
  fold(head: Head): Promise<Head | null> {
    return this.foldInto(head, head, []);
  }

  private async foldInto(head: Head, next: Head, newest: Rows[]): Promise<Head | null> {
    const stored = await this.store.read([LOG, COUNTS]);
    const counts = JSON.parse(stored.get(COUNTS) ?? '{}') as Record<string, number>;
    stored.delete(COUNTS);
    const rows = mergeRows([...[...stored.values()].map((json) => JSON.parse(json) as Rows), ...newest]);

    const entries = new Map<string, string | null>([...stored.keys()].map((key) => [key, null]));
    const rewrite = async (prefix: string, table: Table, source: Rows) => {
      if (source[table].length === 0) return 0;
      const chunks = await rewriteChunks(this.store, `${prefix}${table}/`, source[table]);
      for (const [key, value] of chunks.entries) entries.set(key, value);
      return chunks.gained;
    };
    await rewrite(ACCOUNT, 'projects', rows);
    await rewrite(ACCOUNT, 'views', rows);
    for (const [projectId, own] of byProject(rows)) {
      counts[projectId] = (counts[projectId] ?? 0) + (await rewrite(projectPrefix(projectId), 'tasks', own));
      await rewrite(projectPrefix(projectId), 'links', own);
    }
    return this.swap(head, { ...next, folded: next.version }, entries.set(COUNTS, JSON.stringify(counts)));
  }

  private async swap(head: Head, next: Head, entries: Map<string, string | null>): Promise<Head | null> {
    const expected = { key: HEAD, value: head.version === 0 ? undefined : JSON.stringify(head) };
    return (await this.store.write(entries.set(HEAD, JSON.stringify(next)), expected)) ? next : null;
  }
}
