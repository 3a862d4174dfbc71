// Tables are found in Postgres's catalog, so that a later one cannot be forgotten.
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Rows } from './file';

interface Table {
  name: string;
  refersTo: string[];
  textColumns: string[];
}

const MIGRATORS_OWN = ['kysely_migration', 'kysely_migration_lock'];
/** A row may hold megabytes of text, so those that do are fetched in smaller batches. */
const LARGE_ROW_BYTES = 8192;
const BATCH = { small: 2000, large: 10 };

/** Every table in the schema, each after those that it refers to. */
export async function allTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname::text as name,
      array(select parent.relname::text from pg_constraint join pg_class parent on parent.oid = confrelid
        where conrelid = t.oid and contype = 'f') as "refersTo",
      array(select attname::text from pg_attribute where attrelid = t.oid and atttypid = 'text'::regtype)
        as "textColumns"
    from pg_class t join pg_namespace n on n.oid = relnamespace
    where relkind = 'r' and nspname = current_schema() order by relname
  `.execute(db);
  const seen = new Set<Table>();
  const withParents = (table: Table): Table[] => {
    if (seen.has(table)) return [];
    seen.add(table);
    return [...rows.filter(({ name }) => table.refersTo.includes(name)).flatMap(withParents), table];
  };
  return rows.flatMap(withParents);
}

export const dataTables = async (db: Db): Promise<Table[]> =>
  (await allTables(db)).filter(({ name }) => !MIGRATORS_OWN.includes(name));

/** Call it in a transaction. A record's text is exact, where JSON would confuse the two kinds of null. */
export async function* readRows(trx: Db, { name, textColumns }: Table): AsyncGenerator<Rows> {
  const sizes = textColumns.map((column) => sql`coalesce(octet_length(${sql.id(column)}), 0)`);
  const isLarge = sql`${sql.join([sql`0`, ...sizes], sql` + `)} > ${sql.lit(LARGE_ROW_BYTES)}`;
  for (const [which, batch] of [
    [sql`not ${isLarge}`, BATCH.small],
    [isLarge, BATCH.large],
  ] as const) {
    await sql`declare dump no scroll cursor for select (t.*)::text as row from ${sql.id(name)} t where ${which}`.execute(
      trx,
    );
    for (;;) {
      const { rows } = await sql<{ row: string }>`fetch ${sql.lit(batch)} from dump`.execute(trx);
      if (rows.length > 0) yield { table: name, rows: rows.map(({ row }) => row) };
      if (rows.length < batch) break;
    }
    await sql`close dump`.execute(trx);
  }
}

export async function writeRows(trx: Db, { table, rows }: Rows): Promise<void> {
  const records = sql`array(select json_array_elements_text(${JSON.stringify(rows)}::text::json))`;
  await sql`insert into ${sql.id(table)} select * from unnest(${records}::${sql.id(table)}[])`.execute(trx);
}
