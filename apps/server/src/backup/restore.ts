import { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { FileStorage } from '../attachments/storage';
import type { Db } from '../db/database';
import { migrateWithin, refuseNewer } from '../db/migrate';
import { beginEpoch } from '../recovery/epoch';
import { SetupError } from '../setup-error';
import type { Tally } from './backup';
import { readBackup, type Entry, type Manifest } from './file';
import { allTables, dataTables, writeRows } from './tables';

export const NOT_EMPTY =
  'A backup is restored only into an empty database, and this one is not. Set DATA_DIR to a new folder, or DATABASE_URL to a new database.';

async function load(trx: Db, storage: FileStorage, { migrations }: Manifest, entries: AsyncIterable<Entry>) {
  await migrateWithin(trx, migrations.at(-1));
  const names = (await dataTables(trx)).map(({ name }) => name);
  // A migration may have put in rows of its own.
  await sql`truncate ${sql.join(names.map((name) => sql.id(name)))}`.execute(trx);

  const tally: Tally = { rows: 0, files: 0 };
  for await (const entry of entries) {
    if ('key' in entry) {
      const staged = await storage.stage(entry.key, Readable.from(entry.bytes));
      await staged.commit().finally(() => staged.discard());
      tally.files += 1;
      // Any other table was put beside ours by someone else.
    } else if ('table' in entry && names.includes(entry.table)) {
      await writeRows(trx, entry);
      tally.rows += entry.rows.length;
    }
  }
  await migrateWithin(trx);
  return tally;
}

/** Kysely's migrator will not run in one of Kysely's own transactions. */
const inTransaction = <T>(db: Db, work: (trx: Db) => Promise<T>): Promise<T> =>
  db.connection().execute(async (connection) => {
    await sql`begin`.execute(connection);
    try {
      const result = await work(connection);
      await sql`commit`.execute(connection);
      return result;
    } catch (error) {
      await sql`rollback`.execute(connection);
      throw error;
    }
  });

/**
 * Loads a backup, all or nothing. The database is opened only for a file that is whole. Attachments that a failed try
 * has written stay, as the storage may be the one that they came from.
 */
export const restore = (open: () => Promise<Db>, storage: FileStorage, path: string, now: () => number) =>
  readBackup(path, async (manifest, entries): Promise<Tally & Manifest> => {
    refuseNewer(path, manifest.migrations);
    const db = await open();
    try {
      const tally = await inTransaction(db, async (trx) => {
        if ((await allTables(trx)).length > 0) throw new SetupError(NOT_EMPTY);
        const loaded = await load(trx, storage, manifest, entries);
        await beginEpoch(trx, now());
        await sql`analyze ${sql.join((await dataTables(trx)).map(({ name }) => sql.id(name)))}`.execute(trx);
        return loaded;
      });
      return { ...tally, ...manifest };
    } finally {
      await db.destroy();
    }
  });
