import { Migrator, sql, type Migration } from 'kysely';
import { SetupError } from '../setup-error';
import type { Db } from './database';
import { MIGRATIONS } from './migrations/list';

const migrationOf = (statements: readonly string[]): Migration => ({
  async up(db) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

const provider = {
  getMigrations: async () =>
    Object.fromEntries(Object.entries(MIGRATIONS).map(([name, each]) => [name, migrationOf(each)])),
};

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  return rows.map(({ name }) => name);
}

export function refuseNewer(subject: string, migrations: string[]): void {
  const unknown = migrations.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown)
    throw new SetupError(`${subject} is from a newer Team Gantt (it has ${unknown}). Run that version or later.`);
}

/** Brings the schema up to date, all or nothing. Nodes that start together take turns, by Kysely's advisory lock. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  refuseNewer('The database', await appliedMigrations(db).catch(() => []));
  throw new SetupError(`The database could not be migrated, and is unchanged: ${(error as Error).message}.`);
}

/** Migrates up to `last`, or all the way, as part of a transaction that the caller has begun on this connection. */
export async function migrateWithin(connection: Db, last?: string): Promise<void> {
  const migrator = new Migrator({ db: connection, provider, disableTransactions: true });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw error as Error;
}
