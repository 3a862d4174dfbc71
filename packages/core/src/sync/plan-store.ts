/**
 * How plans lie in a key-value store. Values are JSON.
 *
 *   head                             { format, generation, version, folded }
 *   log/VERSION                      one commit, for versions above `folded`
 *   account/TABLE/FIRST_ID           a chunk of projects or views
 *   account/counts                   live tasks in the chunks of each project
 *   account/outbox/ID                { version, index, operation }, in the order of those two numbers
 *   account/not-sent/ID              a refused operation
 *   account/stream/STREAM            a stream's cursor
 *   project/ID/TABLE/FIRST_ID        a chunk of one project's tasks, links or comments
 *   seal/ID/FIRST_ID                 a chunk of the seals of one project's rows
 *
 * Format 1 had no comments or seals. It is read as it lies, and becomes format 2 with the next write.
 *
 * Every write replaces `head` and goes through only if `head` is as the writer last saw it.
 */
import type { Table, Tables } from '../model/records';
import { byProject, countRows, joinLists, latestById, mergeRows, noRows, TABLES, type Rows } from '../state/rows';
import { rewriteChunks } from './chunks';
import { STORE_FORMAT, type Commit, type NotSent, type Operation, type Seal, type StreamState } from './commit';
import { StorageError, type KeyValueStore } from './key-value';

const HEAD = 'head';
const LOG = 'log/';
const ACCOUNT = 'account/';
const COUNTS = `${ACCOUNT}counts`;
const OUTBOX = `${ACCOUNT}outbox/`;
const NOT_SENT = `${ACCOUNT}not-sent/`;
const STREAM = `${ACCOUNT}stream/`;
/** A commit with more rows or text than this goes straight into the chunks, so that the log stays quick to read. */
const LARGE = { rows: 2000, text: 1_000_000 };
/** So does one that brings the log past this many rows, as a first sync does without an idle moment. */
const FULL_LOG = 10_000;

export interface Head {
  format: number;
  /** Tells this store from one that took its place after being cleared. Empty until the first write. */
  generation: string;
  version: number;
  folded: number;
}

export const EMPTY_HEAD: Head = { format: STORE_FORMAT, generation: '', version: 0, folded: 0 };

interface Logged {
  version: number;
  commit: Commit;
}

interface Queued {
  version: number;
  index: number;
  operation: Operation;
}

export interface Snapshot {
  head: Head;
  log: Logged[];
  /** Only when asked for: all that has been folded, other than the projects' own rows, as one commit. */
  account: { commit: Commit; counts: Record<string, number> } | null;
  projects: Map<string, Rows>;
}

type Entries = ReadonlyMap<string, string>;

export const projectPrefix = (projectId: string): string => `project/${projectId}/`;
const sealPrefix = (projectId: string) => `seal/${projectId}/`;
const logKey = (version: number) => LOG + String(version).padStart(12, '0');

/** The entries under a prefix, by the rest of their keys. */
function under<T>(entries: Entries, prefix: string): [string, T][] {
  const found: [string, T][] = [];
  for (const [key, json] of entries)
    if (key.startsWith(prefix)) found.push([key.slice(prefix.length), JSON.parse(json) as T]);
  return found;
}

/** A release of format 1 passed over the comments that it was sent, so its cursors start again from nothing. */
function upgraded(commit: Commit): Commit {
  const streams = Object.entries(commit.streams ?? {}).map(([stream, state]): [string, StreamState] => [
    stream,
    state.format || !state.cursor ? state : { ...state, cursor: { ...state.cursor, seq: 0 } },
  ]);
  return { ...commit, rows: { ...noRows(), ...commit.rows }, streams: commit.streams && Object.fromEntries(streams) };
}

const logIn = (entries: Entries): Logged[] =>
  under<Commit>(entries, LOG).map(([version, commit]) => ({ version: Number(version), commit: upgraded(commit) }));

const countsIn = (entries: Entries) => JSON.parse(entries.get(COUNTS) ?? '{}') as Record<string, number>;

function accountIn(entries: Entries): Commit {
  const outbox = under<Queued>(entries, OUTBOX).map(([, queued]) => queued);
  return {
    rows: noRows(),
    queued: outbox.sort((a, b) => a.version - b.version || a.index - b.index).map(({ operation }) => operation),
    parked: under<NotSent>(entries, NOT_SENT).map(([, item]) => item),
    streams: Object.fromEntries(under<StreamState>(entries, STREAM)),
  };
}

/** The entries that stand for all of a commit but its rows. */
function foldBookkeeping({ version, commit }: Logged, entries: Map<string, string | null>): void {
  const put = (key: string, value: unknown) => entries.set(key, JSON.stringify(value));
  commit.queued?.forEach((operation, index) => put(OUTBOX + operation.id, { version, index, operation }));
  for (const id of commit.settled ?? []) entries.set(OUTBOX + id, null);
  for (const item of commit.parked ?? []) put(NOT_SENT + item.operation.id, item);
  for (const id of commit.discarded ?? []) entries.set(NOT_SENT + id, null);
  for (const [stream, state] of Object.entries(commit.streams ?? {})) put(STREAM + stream, state);
  if (commit.erased) entries.set(STREAM + commit.erased, null);
}

export class PlanStore {
  /** By this tab, since it last folded the log. */
  private loggedRows = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly newId: () => string,
  ) {}

  async read(projectIds: readonly string[], withAccount: boolean): Promise<Snapshot> {
    return (await this.readWith([], projectIds, withAccount)).snapshot;
  }

  /** A project's rows as the server confirmed them, with their seals. */
  async confirmed(projectId: string): Promise<{ rows: Rows; seals: Seal[] }> {
    const { snapshot, entries } = await this.readWith([sealPrefix(projectId)], [projectId], true);
    const commits = snapshot.log.map(({ commit }) => commit);
    const all = mergeRows([
      snapshot.account?.commit.rows ?? noRows(),
      ...snapshot.projects.values(),
      ...commits.map(({ rows }) => rows),
    ]);
    const folded = under<Seal[]>(entries, sealPrefix(projectId)).flatMap(([, chunk]) => chunk);
    return {
      rows: {
        ...(byProject(all).get(projectId) ?? noRows()),
        projects: all.projects.filter(({ id }) => id === projectId),
      },
      seals: latestById([...folded, ...commits.flatMap(({ seals }) => seals?.[projectId] ?? [])]),
    };
  }

  private async readWith(more: string[], projectIds: readonly string[], withAccount: boolean) {
    const entries = await this.store.read([
      HEAD,
      LOG,
      ...(withAccount ? [ACCOUNT] : []),
      ...projectIds.map(projectPrefix),
      ...more,
    ]);
    const head = entries.has(HEAD) ? (JSON.parse(entries.get(HEAD) as string) as Head) : EMPTY_HEAD;
    if (head.format > STORE_FORMAT) throw new StorageError('newer');

    const account = withAccount ? { commit: upgraded(accountIn(entries)), counts: countsIn(entries) } : null;
    const projects = new Map(projectIds.map((id) => [id, noRows()]));
    for (const [key, json] of entries) {
      const [area, second = '', third] = key.split('/');
      const rows = area === 'project' ? projects.get(second) : account?.commit.rows;
      const table = TABLES.find((name) => name === (area === 'project' ? third : second));
      if (rows && table) (rows[table] as Tables[Table][]).push(...(JSON.parse(json) as Tables[Table][]));
    }
    return { snapshot: { head, log: logIn(entries), account, projects }, entries };
  }

  /** Resolves to the new head, or to null if someone else has written since `head`. */
  commit(head: Head, commit: Commit): Promise<Head | null> {
    const next = {
      ...head,
      format: STORE_FORMAT,
      generation: head.generation || this.newId(),
      version: head.version + 1,
    };
    const rows = countRows(commit.rows);
    this.loggedRows += rows;
    const json = commit.erased || rows > LARGE.rows || this.loggedRows > FULL_LOG ? null : JSON.stringify(commit);
    if (json === null || json.length > LARGE.text) return this.foldInto(head, next, commit);
    return this.swap(head, next, new Map([[logKey(next.version), json]]));
  }

  /** Moves the log into the chunks. Resolves as `commit` does. */
  fold(head: Head): Promise<Head | null> {
    return this.foldInto(head, head, null);
  }

  private async foldInto(head: Head, next: Head, newest: Commit | null): Promise<Head | null> {
    this.loggedRows = 0;
    const stored = await this.store.read([LOG, COUNTS]);
    const counts = countsIn(stored);
    const log = logIn(stored);
    const entries = new Map<string, string | null>(log.map(({ version }) => [logKey(version), null]));
    if (newest) log.push({ version: next.version, commit: newest });
    for (const logged of log) foldBookkeeping(logged, entries);

    const put = async (prefix: string, rows: readonly { id: string }[]) => {
      if (rows.length === 0) return 0;
      const chunks = await rewriteChunks(this.store, prefix, rows);
      for (const [key, value] of chunks.entries) entries.set(key, value);
      return chunks.gained;
    };
    const rewrite = (prefix: string, table: Table, source: Rows) => put(`${prefix}${table}/`, source[table]);
    const rows = mergeRows(log.map(({ commit }) => commit.rows));
    await rewrite(ACCOUNT, 'projects', rows);
    await rewrite(ACCOUNT, 'views', rows);
    for (const [projectId, own] of byProject(rows)) {
      if (projectId === newest?.erased) continue;
      counts[projectId] = (counts[projectId] ?? 0) + (await rewrite(projectPrefix(projectId), 'tasks', own));
      await rewrite(projectPrefix(projectId), 'links', own);
      await rewrite(projectPrefix(projectId), 'comments', own);
    }
    for (const projectId of new Set(log.flatMap(({ commit }) => Object.keys(commit.seals ?? {})))) {
      if (projectId !== newest?.erased)
        await put(sealPrefix(projectId), joinLists(log.map(({ commit }) => commit.seals?.[projectId] ?? [])));
    }
    if (newest?.erased) {
      for (const prefix of [projectPrefix(newest.erased), sealPrefix(newest.erased)])
        for (const key of await this.store.keys(prefix)) entries.set(key, null);
      delete counts[newest.erased];
    }
    return this.swap(head, { ...next, folded: next.version }, entries.set(COUNTS, JSON.stringify(counts)));
  }

  private async swap(head: Head, next: Head, entries: Map<string, string | null>): Promise<Head | null> {
    const expected = { key: HEAD, value: head.version === 0 ? undefined : JSON.stringify(head) };
    return (await this.store.write(entries.set(HEAD, JSON.stringify(next)), expected)) ? next : null;
  }
}
