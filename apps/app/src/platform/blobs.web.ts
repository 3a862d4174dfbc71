import { DOWNLOAD_TYPE, safeTypeOf } from '@team-gantt/core/formats/image-type';
import { prefixEnd, StorageError } from '@team-gantt/core/sync/key-value';
import { openDB, type IDBPDatabase } from 'idb';
import type * as Native from './blobs';
import type { Bytes, PutRequest } from './blobs.types';

// Bytes and not Blobs, which Safari refuses to store in a private window.
type Database = IDBPDatabase<{ files: { key: string; value: Bytes } }>;

/** A connection for each job, so that none is left to break or to block another tab. */
async function withDatabase<T>(job: (database: Database) => Promise<T>): Promise<T> {
  try {
    const database: Database = await openDB('team-gantt.attachments', 1, {
      upgrade: (created) => void created.createObjectStore('files'),
    });
    return await job(database).finally(() => database.close());
  } catch (error) {
    throw new StorageError(
      error instanceof DOMException && error.name === 'QuotaExceededError' ? 'full' : 'failed',
      error,
    );
  }
}

/** Only XMLHttpRequest tells how much of a body has been sent. */
const send = (bytes: Bytes, { url, headers, signal, onProgress }: PutRequest) =>
  new Promise<{ status: number; body: string }>((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.addEventListener('progress', ({ loaded, total }) => total > 0 && onProgress(loaded / total));
    request.addEventListener('loadend', () =>
      request.status ? resolve({ status: request.status, body: request.responseText }) : reject(new Error('No answer')),
    );
    signal.addEventListener('abort', () => request.abort());
    request.send(new Blob([bytes], { type: DOWNLOAD_TYPE }));
  });

export const openBlobs: typeof Native.openBlobs = (name) => {
  const prefix = `${name}/`;
  const read = async (key: string) => (await withDatabase((database) => database.get('files', prefix + key))) ?? null;

  return {
    write: (key, bytes) =>
      withDatabase(async (database) => {
        const { store, done } = database.transaction('files', 'readwrite', { durability: 'strict' });
        // A view would be stored with the whole of its buffer.
        const own = bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice();
        await Promise.all([store.put(own, prefix + key), done]);
      }),

    read,

    async show(key) {
      const bytes = await read(key);
      if (!bytes) return null;
      // The address has the app's origin, and a user can open it in a tab.
      const uri = URL.createObjectURL(new Blob([bytes], { type: safeTypeOf(bytes) }));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    async put(key, request) {
      const bytes = await read(key);
      return bytes && send(bytes, request);
    },

    remove: (keys) =>
      withDatabase(async (database) => {
        const { store, done } = database.transaction('files', 'readwrite');
        await Promise.all([...keys.map((key) => store.delete(prefix + key)), done]);
      }),

    clear: () => withDatabase((database) => database.delete('files', IDBKeyRange.bound(prefix, prefixEnd(prefix)))),
  };
};

export const eraseAllBlobs: typeof Native.eraseAllBlobs = () => withDatabase((database) => database.clear('files'));

// A page served over plain HTTP has no locks. Two tabs may then send the same file, which the server takes once.
export const aloneAmongTabs: typeof Native.aloneAmongTabs = async (name, job) =>
  navigator.locks ? navigator.locks.request(name, job) : job();
