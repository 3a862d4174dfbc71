import fs from 'node:fs/promises';

/** Puts a folder's entries on disk, which a new or renamed file needs to outlast a power cut. */
export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries anyway.
  if (process.platform === 'win32') return;
  const folder = await fs.open(path, 'r');
  await folder.sync().finally(() => folder.close());
}
