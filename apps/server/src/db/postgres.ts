import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { logAs } from '../log';
import { SetupError } from '../setup-error';
import type { Db } from './database';
import { PARSERS } from './parsers';

export const connectionTo = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
  types: { getTypeParser: (id: number) => PARSERS[id] ?? pg.types.getTypeParser(id) },
});

export async function openPostgres(url: string): Promise<Db> {
  const pool = new pg.Pool(connectionTo(url));
  // An unheard error event ends the process. Whoever holds a broken connection learns of it from their next query.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', logAs('A database connection was lost.'));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`The database at DATABASE_URL cannot be used: ${message || code}.`);
  }
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
