import { safeFileName } from '@team-gantt/core/formats/export/file-names';
import { COPY_LIFE_MS, type Chunks, type ForgetSavedFiles, type SaveFile } from './save-file.types';

const FOLDER = 'outgoing';
/** A larger file is put together on disk, because a browser keeps a blob in memory. */
const MEMORY_BYTES = 16 * 1024 * 1024;

/** The site's private folder. Plain HTTP has none, nor have some private windows. */
async function outgoing(): Promise<FileSystemDirectoryHandle | null> {
  if (!globalThis.FileSystemFileHandle?.prototype.createWritable) return null;
  const root = await navigator.storage.getDirectory().catch(() => null);
  return root && root.getDirectoryHandle(FOLDER, { create: true });
}

/** Each file is named by the time at which it was begun. One that is being written cannot be removed. */
async function dropCopies(madeBefore: number): Promise<void> {
  const folder = await outgoing();
  if (!folder) return;
  for await (const name of folder.keys()) {
    if (Number.parseInt(name) <= madeBefore) await folder.removeEntry(name).catch(() => undefined);
  }
}

async function openCopy() {
  await dropCopies(Date.now() - COPY_LIFE_MS);
  const folder = await outgoing();
  if (!folder) return null;
  const name = `${Date.now()}-${Math.random()}`;
  const file = await folder.getFileHandle(name, { create: true });
  const remove = () => folder.removeEntry(name).catch(() => undefined);
  return { file, writer: await file.createWritable(), remove };
}

async function gather(chunks: Chunks): Promise<{ parts: Blob[]; remove?: () => Promise<void> }> {
  const parts: Blob[] = [];
  let size = 0;
  let copy: Awaited<ReturnType<typeof openCopy>> | undefined;
  try {
    for await (const chunk of chunks as AsyncIterable<Uint8Array<ArrayBuffer>>) {
      size += chunk.length;
      if (copy === undefined && size > MEMORY_BYTES) {
        copy = await openCopy();
        await copy?.writer.write(new Blob(parts.splice(0)));
      }
      if (copy) await copy.writer.write(chunk);
      else parts.push(new Blob([chunk]));
    }
    await copy?.writer.close();
    return copy ? { parts: [await copy.file.getFile()], remove: copy.remove } : { parts };
  } catch (error) {
    await copy?.writer.abort().catch(() => undefined);
    await copy?.remove();
    throw error;
  }
}

export const saveFile: SaveFile = async ({ name, mime }, chunks) => {
  const { parts, remove } = await gather(chunks);
  const href = URL.createObjectURL(new Blob(parts, { type: mime }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => {
    URL.revokeObjectURL(href);
    void remove?.();
  }, COPY_LIFE_MS);
};

export const forgetSavedFiles: ForgetSavedFiles = () => dropCopies(Infinity);
