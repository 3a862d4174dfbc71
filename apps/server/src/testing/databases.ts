import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/database';
import { FORMAT } from '../db/embedded';
import { PARSERS } from '../db/parsers';
import { pglitePool } from '../db/pglite-pool';

export type Driver = 'embedded' | 'postgres';

/** A Postgres in which tests may make databases. Vitest's setup starts one. */
const { TEST_DATABASE_URL } = process.env;
const EMPTY_DUMP = fileURLToPath(new URL(`../../../../.cache/${FORMAT.replace(' ', '-')}.tar`, import.meta.url));

/** For `describe.each(DRIVERS)`. */
export const DRIVERS: Driver[] = TEST_DATABASE_URL ? ['embedded', 'postgres'] : ['embedded'];

/** Loading this takes a fraction of the time of making a database. */
async function emptyDump(): Promise<Blob> {
  if (existsSync(EMPTY_DUMP)) return new Blob([readFileSync(EMPTY_DUMP)]);
  const pglite = await PGlite.create();
  const dump = await pglite.dumpDataDir('none');
  await pglite.close();
  // Several test files may be here at once.
  const draft = `${EMPTY_DUMP}.${randomUUID()}`;
  mkdirSync(dirname(draft), { recursive: true });
  writeFileSync(draft, Buffer.from(await dump.arrayBuffer()));
  renameSync(draft, EMPTY_DUMP);
  return dump;
}

export async function memoryDatabase(): Promise<Db> {
  const pool = pglitePool(await PGlite.create({ parsers: PARSERS, loadDataDir: await emptyDump() }));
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
