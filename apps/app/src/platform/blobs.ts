import { StorageError } from '@team-gantt/core/sync/key-value';
import { Directory, File, Paths } from 'expo-file-system';
import type { BlobStore } from './blobs.types';

// Not the cache folder, which the system may empty while a file is still unsent.
const root = () => new Directory(Paths.document, 'attachments-1');

function erase(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function openBlobs(name: string): BlobStore {
  const folder = () => new Directory(root(), name);
  const found = (key: string) => {
    const file = new File(folder(), key);
    return file.exists ? file : null;
  };

  return {
    async write(key, bytes) {
      try {
        folder().create({ intermediates: true, idempotent: true });
        const part = new File(folder(), `${key}.part`);
        part.write(bytes);
        await part.move(new File(folder(), key), { overwrite: true });
      } catch (error) {
        throw new StorageError(Paths.availableDiskSpace < bytes.length ? 'full' : 'failed', error);
      }
    },

    read: async (key) => found(key)?.bytes() ?? null,

    async show(key) {
      const file = found(key);
      return file && { uri: file.uri, release() {} };
    },

    put: async (key, { url, headers, signal, onProgress }) =>
      found(key)?.upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => totalBytes > 0 && onProgress(bytesSent / totalBytes),
      }) ?? null,

    async remove(keys) {
      for (const each of keys.flatMap((key) => [key, `${key}.part`])) erase(new File(folder(), each));
    },

    clear: async () => erase(folder()),
  };
}

export const eraseAllBlobs = async (): Promise<void> => erase(root());

/** Runs `job` while no other tab runs one of that name. A phone has no other tabs. */
export const aloneAmongTabs = (_name: string, job: () => Promise<void>): Promise<void> => job();
