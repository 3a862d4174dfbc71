import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { syncFolder } from '../sync-folder';
import type { FileKey, FileStorage } from './storage';

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function writeSynced(path: string, content: AsyncIterable<Uint8Array>): Promise<void> {
  const file = await fs.open(path, 'wx', 0o600);
  try {
    await fs.writeFile(file, content);
    await file.sync();
  } finally {
    await file.close();
  }
}

const makeFolder = (path: string) => fs.mkdir(path, { recursive: true, mode: 0o700 });

/** Files at `attachments/PROJECT/ID` under `dataDir`. Both ids must be UUIDs. */
export function diskStorage(dataDir: string): FileStorage {
  const root = join(dataDir, 'attachments');
  const staging = join(root, '.staging');
  const pathOf = ({ projectId, id }: FileKey) => join(root, projectId, id);

  return {
    async stage(key, content) {
      const path = join(staging, randomUUID());
      const discard = () => fs.rm(path, { force: true });
      await makeFolder(staging);
      try {
        await writeSynced(path, content);
      } catch (error) {
        await discard();
        throw error;
      }
      return {
        discard,
        async commit() {
          const folder = join(root, key.projectId);
          await makeFolder(folder);
          await fs.rename(path, pathOf(key));
          // Another upload may have made the folders, and not have synced them yet.
          await Promise.all([folder, root, dataDir].map(syncFolder));
        },
      };
    },

    read: (key) =>
      fs.open(pathOf(key)).then((file) => file.createReadStream({ highWaterMark: 256 * 1024 }), nullIfMissing),

    async remove(keys) {
      await Promise.all(keys.map((key) => fs.rm(pathOf(key), { force: true })));
    },

    async dropStaged(before) {
      for (const name of (await fs.readdir(staging).catch(nullIfMissing)) ?? []) {
        const stats = await fs.stat(join(staging, name)).catch(nullIfMissing);
        if (stats && stats.mtimeMs < before) await fs.rm(join(staging, name), { force: true });
      }
    },
  };
}
