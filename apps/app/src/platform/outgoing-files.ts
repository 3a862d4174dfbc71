/** Phones only: the folder in which files wait for the share sheet. */
import { safeFileName } from '@team-gantt/core/formats/export/file-names';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { COPY_LIFE_MS, type Chunks, type FileKind } from './save-file.types';

const outgoing = () => new Directory(Paths.cache, 'outgoing');

let made = 0;

/** Each folder is named by the time at which it was made. */
export function dropOutgoing(madeBefore = Infinity): void {
  if (!outgoing().exists) return;
  for (const folder of outgoing().list()) if (Number.parseInt(folder.name) < madeBefore) folder.delete();
}

export async function writeChunks(file: File, chunks: Chunks): Promise<void> {
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

/** Opens the share sheet for the file that `fill` writes. `fill` may use the rest of the file's folder. */
export async function shareNewFile({ name, mime }: FileKind, fill: (file: File) => Promise<void>): Promise<void> {
  dropOutgoing(Date.now() - COPY_LIFE_MS);
  const folder = new Directory(outgoing(), `${Date.now()}-${made++}`);
  folder.create({ intermediates: true });
  try {
    const file = new File(folder, safeFileName(name));
    await fill(file);
    await shareAsync(file.uri, { mimeType: mime });
  } catch (error) {
    if (folder.exists) folder.delete();
    throw error;
  }
}
