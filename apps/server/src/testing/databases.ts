import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/database';
import { PARSERS } from '../db/parsers';
import { pglitePool } from '../db/pglite-pool';

export type Driver = 'embedded' | 'postgres';

/** `npm test` sets these: a Postgres in which tests may make databases, and a dump that spares PGlite its initdb. */
const { TEST_DATABASE_URL, TEST_PGLITE_DUMP } = process.env;

/** For `describe.each(DRIVERS)`. */
export const DRIVERS: Driver[] = TEST_DATABASE_URL ? ['embedded', 'postgres'] : ['embedded'];

export async function memoryDatabase(): Promise<Db> {
  const loadDataDir = TEST_PGLITE_DUMP ? new Blob([readFileSync(TEST_PGLITE_DUMP)]) : undefined;
  const pool = pglitePool(await PGlite.create({ parsers: PARSERS, loadDataDir }));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the tests' Postgres. */
export async function createPostgresDatabase(): Promise<{ url: string; drop: () => Promise<void> }> {
  if (!TEST_DATABASE_URL) throw new Error('There is no Postgres. Run this through "npm test -- unit".');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
