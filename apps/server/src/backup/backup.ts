import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import type { FileKey, FileStorage } from '../attachments/storage';
import type { Db } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { SetupError } from '../setup-error';
import { writeBackup, type Entry } from './file';
import { dataTables, readRows } from './tables';

export interface Tally {
  rows: number;
  files: number;
}

type Add = (entry: Entry) => Promise<void>;

/** Adds every row as of one moment. Resolves to their number, and to the files that they name. */
async function addSnapshot(trx: Db, add: Add, now: number): Promise<{ rows: number; keys: FileKey[] }> {
  await sql`set transaction isolation level repeatable read, read only`.execute(trx);
  const tables = await dataTables(trx);
  if (!tables.some(({ name }) => name === 'users'))
    throw new SetupError('The database holds no Team Gantt to back up. Check DATABASE_URL or DATA_DIR.');
  await add({ manifest: { createdAt: new Date(now).toISOString(), migrations: await appliedMigrations(trx) } });
  let rows = 0;
  for (const table of tables) {
    for await (const batch of readRows(trx, table)) {
      await add(batch);
      rows += batch.rows.length;
    }
  }
  if (!tables.some(({ name }) => name === 'attachments')) return { rows, keys: [] };
  const stored = trx.selectFrom('attachments').select(['project_id as projectId', 'id']).where('bytes', 'is not', null);
  return { rows, keys: await stored.execute() };
}

/** The lock waits for a sweep that has removed the file, and is about to remove its row. */
const isStillKept = (db: Db, { projectId, id }: FileKey) =>
  db
    .selectFrom('attachments')
    .select('id')
    .where('project_id', '=', projectId)
    .where('id', '=', id)
    .forShare()
    .executeTakeFirst();

/** Leaves the database as it is, even one with an older schema. `missing` counts files that the storage lacks. */
export const backUp = (db: Db, storage: FileStorage, path: string, now: number): Promise<Tally & { missing: number }> =>
  writeBackup(path, async (add) => {
    const { rows, keys } = await db.transaction().execute((trx) => addSnapshot(trx, add, now));
    // A file never changes, and goes only once nobody can reach it, so the database need not wait for these.
    const tally = { rows, files: 0, missing: 0 };
    for (const key of keys) {
      const content = await storage.read(key);
      if (content) {
        await add({ key, bytes: await buffer(content) });
        tally.files += 1;
      } else if (await isStillKept(db, key)) tally.missing += 1;
    }
    return tally;
  });
