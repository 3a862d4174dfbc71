import { Migrator, sql, type Migration } from 'kysely';
import { SetupError } from '../setup-error';
import type { Db } from './database';
import { MIGRATIONS } from './migrations/list';

const migrationOf = (statements: readonly string[]): Migration => ({
  async up(db) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

/** Brings the schema up to date, all or nothing. Nodes that start together take turns, by Kysely's advisory lock. */
export async function migrate(db: Db): Promise<void> {
  const migrations = Object.fromEntries(Object.entries(MIGRATIONS).map(([name, each]) => [name, migrationOf(each)]));
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (!error) return;

  const applied = await sql<{ name: string }>`select name from kysely_migration`.execute(db).catch(() => undefined);
  const unknown = applied?.rows.find(({ name }) => !(name in MIGRATIONS));
  if (!unknown) throw error as Error;
  throw new SetupError(`The database is from a newer Team Gantt (it has ${unknown.name}). Run that version or later.`);
}
