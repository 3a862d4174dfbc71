/**
 * A backup file, format 1:
 *
 *   "Team Gantt backup 1\n"
 *   records, each a letter, the length of its content as a 32-bit big-endian number, and that content:
 *     M  JSON: the manifest. It comes first
 *     R  gzipped JSON: rows of one table, as Postgres writes records. A table follows those that it refers to
 *     F  an attachment: "PROJECT/ID", then its bytes
 *   the SHA-256 of all of the above
 */
import { createHash, randomUUID } from 'node:crypto';
import fs, { type FileHandle } from 'node:fs/promises';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { z } from 'zod';
import type { FileKey } from '../attachments/storage';
import { SetupError } from '../setup-error';
import { syncFolder } from '../sync-folder';

const TITLE = 'Team Gantt backup';
const FORMAT = 1;
const FIRST_LINE = Buffer.from(`${TITLE} ${FORMAT}\n`);
const HEAD_BYTES = 5;
const KEY_BYTES = 73;
const SUM_BYTES = 32;

const manifestSchema = z.object({ createdAt: z.iso.datetime(), migrations: z.array(z.string()).min(1) });
const rowsSchema = z.object({ table: z.string(), rows: z.array(z.string()) });
const keySchema = z.tuple([z.guid(), z.guid()]);

export type Manifest = z.infer<typeof manifestSchema>;
export type Rows = z.infer<typeof rowsSchema>;
export type Entry = { manifest: Manifest } | Rows | { key: FileKey; bytes: Buffer };

async function encode(entry: Entry): Promise<[letter: string, content: Buffer]> {
  if ('manifest' in entry) return ['M', Buffer.from(JSON.stringify(entry.manifest))];
  if ('table' in entry) return ['R', await promisify(gzip)(JSON.stringify(entry), { level: 1 })];
  return ['F', Buffer.concat([Buffer.from(`${entry.key.projectId}/${entry.key.id}`), entry.bytes])];
}

async function decode(letter: string, content: Buffer): Promise<Entry> {
  if (letter === 'M') return { manifest: manifestSchema.parse(JSON.parse(content.toString())) };
  if (letter === 'R') return rowsSchema.parse(JSON.parse((await promisify(gunzip)(content)).toString()));
  const [projectId, id] = keySchema.parse(content.toString('utf8', 0, KEY_BYTES).split('/'));
  return { key: { projectId, id }, bytes: content.subarray(KEY_BYTES) };
}

async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}

/** Undefined if the file is no backup. */
async function formatOf(file: FileHandle): Promise<number | undefined> {
  const found = new RegExp(`^${TITLE} (\\d+)\n`).exec((await readAt(file, 0, 32)).toString());
  return found ? Number(found[1]) : undefined;
}

async function mayReplace(path: string): Promise<boolean> {
  const stats = await fs.stat(path).catch(() => undefined);
  if (!stats || !stats.isFile() || stats.size === 0) return stats?.isFile() ?? true;
  const file = await fs.open(path);
  return (await formatOf(file).finally(() => file.close())) !== undefined;
}

/** The file gets its name only once it is whole and on disk, so a failure leaves an earlier backup as it was. */
export async function writeBackup<T>(path: string, fill: (add: (entry: Entry) => Promise<void>) => Promise<T>) {
  if (!(await mayReplace(path))) throw new SetupError(`${path} exists and is not a backup. Name another file.`);
  const draft = `${path}.${randomUUID().slice(0, 8)}.part`;
  // It holds the key that signs sessions.
  const file = await fs.open(draft, 'wx', 0o600);
  const hash = createHash('sha256');
  const write = (bytes: Buffer) => (hash.update(bytes), file.writeFile(bytes));
  try {
    await write(FIRST_LINE);
    const result = await fill(async (entry) => {
      const [letter, content] = await encode(entry);
      const head = Buffer.alloc(HEAD_BYTES, letter);
      head.writeUInt32BE(content.length, 1);
      await write(head);
      await write(content);
    });
    await file.writeFile(hash.digest());
    await file.sync();
    await file.close();
    await fs.rename(draft, path);
    await syncFolder(dirname(path));
    return result;
  } finally {
    await file.close();
    await fs.rm(draft, { force: true });
  }
}

async function isWhole(file: FileHandle, end: number): Promise<boolean> {
  if (end <= FIRST_LINE.length) return false;
  const hash = createHash('sha256');
  const step = 1024 * 1024;
  for (let at = 0; at < end; at += step) hash.update(await readAt(file, at, Math.min(step, end - at)));
  return hash.digest().equals(await readAt(file, end, SUM_BYTES));
}

async function* entriesOf(file: FileHandle, end: number): AsyncGenerator<Entry, undefined> {
  for (let at = FIRST_LINE.length; at < end;) {
    const head = await readAt(file, at, HEAD_BYTES);
    const length = Math.min(head.readUInt32BE(1), end - at);
    yield decode(head.toString('latin1', 0, 1), await readAt(file, at + HEAD_BYTES, length));
    at += HEAD_BYTES + length;
  }
}

/** Checks the whole file before `load` sees any of it. */
export async function readBackup<T>(
  path: string,
  load: (manifest: Manifest, entries: AsyncIterable<Entry>) => Promise<T>,
): Promise<T> {
  const file = await fs.open(path);
  try {
    const format = await formatOf(file);
    if (!format) throw new SetupError(`${path} is not a backup of a Team Gantt server.`);
    if (format > FORMAT)
      throw new SetupError(`${path} is from a newer Team Gantt (format ${format}). Run that version or later.`);
    const end = (await file.stat()).size - SUM_BYTES;
    const entries = entriesOf(file, end);
    const first = (await isWhole(file, end)) ? (await entries.next()).value : undefined;
    if (!first || !('manifest' in first))
      throw new SetupError(`${path} has been cut short or altered: its checksum does not match. Use another copy.`);
    return await load(first.manifest, entries);
  } finally {
    await file.close();
  }
}
