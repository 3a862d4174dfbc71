import { prefixEnd, StorageError, type KeyValueStore } from '@team-gantt/core/sync/key-value';
import { deleteDB, openDB, wrap, type IDBPDatabase } from 'idb';
import type * as Native from './storage';

const ENTRIES = 'entries';
const VERSION = 1;

/** Opened by `public/warm-up.js` while the app's code was on its way. */
const { earlyDatabases } = globalThis as { earlyDatabases?: Map<string, IDBDatabase> };

type Database = IDBPDatabase<{ entries: { key: string; value: string } }>;

const rangeOf = (prefix: string) => IDBKeyRange.bound(prefix, prefixEnd(prefix));

const PREFIX = 'team-gantt';

const ignore = () => undefined;

let sealed = false;
const closers = new Set<() => void>();

function seal(): void {
  sealed = true;
  for (const close of closers) close();
}

export const eraseAllStores: typeof Native.eraseAllStores = async () => {
  seal();
  for (const key of Object.keys(localStorage)) if (key.startsWith(PREFIX)) localStorage.removeItem(key);
  const names = (await indexedDB.databases()).flatMap(({ name }) => (name?.startsWith(PREFIX) ? name : []));
  // All are asked for at once, so a tab that has already restarted waits behind each and finds it empty.
  await Promise.all(names.map((name) => deleteDB(name)));
};

export const restartApp: typeof Native.restartApp = async () => {
  // Nothing is left to save, so nothing may ask to stay.
  addEventListener('beforeunload', (event) => event.stopImmediatePropagation(), { capture: true });
  location.replace('/');
};

/** A database cannot be deleted until each tab that has it open has been through this, so none misses a reset. */
function followReset(): void {
  if (sealed) return;
  seal();
  void restartApp();
}

export const openStore: typeof Native.openStore = (name): KeyValueStore => {
  const fullName = `${PREFIX}-${name}`;
  const tabs = new BroadcastChannel(fullName);
  let opening: Promise<Database> | null = null;

  const close = () => {
    void opening?.then((database) => database.close(), ignore);
    opening = null;
  };
  closers.add(close);

  const blocking = (nextVersion: number | null) => (nextVersion === null ? followReset() : close());

  function open(): Promise<Database> {
    const early = earlyDatabases?.get(fullName);
    earlyDatabases?.delete(fullName);
    if (early?.version !== VERSION)
      return openDB(fullName, VERSION, {
        upgrade: (database) => void database.createObjectStore(ENTRIES),
        blocking: (_, nextVersion) => blocking(nextVersion),
        terminated: close,
      });
    early.addEventListener('versionchange', (event) => blocking(event.newVersion));
    early.addEventListener('close', close);
    return Promise.resolve(wrap(early) as Database);
  }

  async function withDatabase<T>(job: (database: Database) => Promise<T>): Promise<T> {
    if (sealed) return new Promise(() => undefined);
    try {
      opening ??= open();
      return await job(await opening);
    } catch (error) {
      // The next call starts over with a new connection, in case this one is broken.
      close();
      const kind = error instanceof DOMException ? error.name : '';
      throw new StorageError(
        kind === 'QuotaExceededError' ? 'full' : kind === 'VersionError' ? 'newer' : 'failed',
        error,
      );
    }
  }

  return {
    read: (prefixes) =>
      withDatabase(async (database) => {
        const { store, done } = database.transaction(ENTRIES);
        const ranges = prefixes
          .map(rangeOf)
          .map((range) => Promise.all([store.getAllKeys(range), store.getAll(range)]));
        // A failure also rejects the requests, and waiting for the end would take another turn of the event loop.
        done.catch(ignore);
        const found = await Promise.all(ranges);
        return new Map(found.flatMap(([keys, values]) => keys.map((key, i) => [key, values[i] as string] as const)));
      }),

    keys: (prefix) => withDatabase((database) => database.getAllKeys(ENTRIES, rangeOf(prefix))),

    write: (entries, expected) =>
      withDatabase(async (database) => {
        const transaction = database.transaction(ENTRIES, 'readwrite', { durability: 'strict' });
        const { store, done } = transaction;
        const put = async () => {
          if (expected && (await store.get(expected.key)) !== expected.value) return false;
          // A failed request aborts the transaction, and `done` then gives the reason.
          try {
            for (const [key, value] of entries)
              (value === null ? store.delete(key) : store.put(value, key)).catch(ignore);
          } catch (error) {
            transaction.abort();
            throw error;
          }
          // Committing now, not after the replies, lets the write finish even if the page goes away.
          transaction.commit();
          return true;
        };
        const [written] = await Promise.all([put(), done]);
        if (written) tabs.postMessage(null);
        return written;
      }),

    onOutsideWrite(listener) {
      // A page that was frozen in the background may have missed messages.
      const onVisible = () => document.visibilityState === 'visible' && listener();
      tabs.addEventListener('message', listener);
      document.addEventListener('visibilitychange', onVisible);
      return () => {
        tabs.removeEventListener('message', listener);
        document.removeEventListener('visibilitychange', onVisible);
      };
    },
  };
};
