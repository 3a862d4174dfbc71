import { prefixEnd, StorageError, type KeyValueStore } from '@team-gantt/core/sync/key-value';
import { reloadAppAsync } from 'expo';
import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const SCHEMA = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`;
const IN_RANGE = 'FROM entries WHERE key >= ? AND key < ? ORDER BY key';

const PREFIX = 'team-gantt-';

let sealed = false;
const closers = new Set<() => Promise<void>>();

/**
 * Deletes every store, also those that are not open. From the call on, no store reads, writes or answers, so work that
 * is still under way can bring nothing back. Only `restartApp` ends that.
 */
export async function eraseAllStores(): Promise<void> {
  sealed = true;
  await Promise.all([...closers].map((close) => close()));
  // By name, because `deleteDatabaseAsync` leaves the write-ahead log behind.
  const folder = new Directory(`file://${encodeURI(defaultDatabaseDirectory as string)}`);
  for (const file of folder.exists ? folder.list() : []) if (file.name.startsWith(PREFIX)) file.delete();
}

export const restartApp = (): Promise<void> => reloadAppAsync();

/** Open each name once: the calls on one store take turns, and nothing else may write to it. */
export function openStore(name: string): KeyValueStore {
  let database: SQLiteDatabase | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  closers.add(async () => {
    await queue;
    await database?.closeAsync();
    database = undefined;
  });

  function withDatabase<T>(job: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
    if (sealed) return new Promise(() => undefined);
    const result = queue.then(async () => {
      try {
        if (!database) {
          const opened = await openDatabaseAsync(`${PREFIX}${name}.db`);
          await opened.execAsync(SCHEMA);
          database = opened;
        }
        return await job(database);
      } catch (error) {
        throw new StorageError(String(error).includes('disk is full') ? 'full' : 'failed', error);
      }
    });
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    read: (prefixes) =>
      withDatabase(async (db) => {
        const entries = new Map<string, string>();
        for (const prefix of prefixes) {
          const rows = await db.getAllAsync<{ key: string; value: string }>(
            `SELECT key, value ${IN_RANGE}`,
            prefix,
            prefixEnd(prefix),
          );
          for (const { key, value } of rows) entries.set(key, value);
        }
        return entries;
      }),

    keys: (prefix) =>
      withDatabase(async (db) => {
        const rows = await db.getAllAsync<{ key: string }>(`SELECT key ${IN_RANGE}`, prefix, prefixEnd(prefix));
        return rows.map((row) => row.key);
      }),

    write: (entries, expected) =>
      withDatabase(async (db) => {
        if (expected) {
          const row = await db.getFirstAsync<{ value: string }>(
            'SELECT value FROM entries WHERE key = ?',
            expected.key,
          );
          if (row?.value !== expected.value) return false;
        }
        await db.execAsync('BEGIN');
        try {
          for (const [key, value] of entries) {
            if (value === null) await db.runAsync('DELETE FROM entries WHERE key = ?', key);
            else await db.runAsync('INSERT OR REPLACE INTO entries (key, value) VALUES (?, ?)', key, value);
          }
          await db.execAsync('COMMIT');
        } catch (error) {
          // On a full disk SQLite has rolled back already, and a second error would hide the first.
          await db.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
        return true;
      }),

    onOutsideWrite: () => () => undefined,
  };
}
