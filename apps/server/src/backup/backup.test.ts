import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { diskStorage } from '../attachments/disk-storage';
import { unlock } from '../billing/entitlements';
import { jobFor } from '../cli/commands';
import { runCommand } from '../cli/main';
import { answerRelayed } from '../cli/relay';
import { appliedMigrations, migrate, migrateWithin } from '../db/migrate';
import { MIGRATIONS } from '../db/migrations/list';
import { createPostgresDatabase, DRIVERS, memoryDatabase } from '../testing/databases';
import { outcomeOf } from '../testing/each-driver';
import { attach } from '../testing/files';
import { must, newTeam } from '../testing/teams';
import { startTestServer } from '../testing/test-server';
import { backUp } from './backup';
import { writeBackup } from './file';
import { restore } from './restore';
import { allTables, dataTables, readRows } from './tables';

const folder = fs.mkdtempSync(join(tmpdir(), 'team-gantt-backup-'));
const scratch = () => join(folder, randomUUID());
const FILE = scratch();
const PICTURE = randomBytes(70_000);
const AWKWARD = 'a "b", (c) \\ {d} NULL \'e\' 日本 🙂';

let source, ada, team, fileUrl;
beforeAll(async () => {
  source = await startTestServer();
  ada = await source.signIn('ada@example.com');
  await unlock(source.db, ada.id, 'pro');
  team = await newTeam(ada, AWKWARD);
  const dates = { startDate: '2027-06-03', endDate: '2027-06-05' };
  const tasks = Array.from({ length: 2001 }, (_, n) => ({ id: randomUUID(), title: `Task ${n}`, ...dates }));
  for (const some of [tasks.slice(0, 1000), tasks.slice(1000, 2000), tasks.slice(2000)])
    await must(ada, 'PUT', `${team.path}/tasks`, { tasks: some });
  fileUrl = await attach(source, ada, team.id, tasks[0].id, PICTURE);
  await source.db
    .updateTable('tasks')
    .set({ description: `${AWKWARD}\n`.repeat(250) })
    .where('title', 'like', 'Task 19%')
    .execute();

  const { dataDir } = source.services.settings;
  const stopAnswering = await answerRelayed(dataDir, (words) => jobFor(words)(source.services));
  expect(await runCommand(['backup', FILE], { DATA_DIR: dataDir })).toMatch(
    /^Backed up 2,0\d\d rows and 1 attachment to/,
  );
  await expect(runCommand(['restore', FILE], { DATA_DIR: dataDir })).rejects.toThrow('only into an empty database');
  await stopAnswering();
});
afterAll(async () => {
  await source.close();
  fs.rmSync(folder, { recursive: true });
});

/** Every row of every table, but for those that a new epoch changes. */
const contentOf = (db) =>
  db.transaction().execute(async (trx) => {
    const content = {};
    for (const table of await dataTables(trx)) {
      if (['restores', 'projects', 'view_streams', 'sessions'].includes(table.name)) continue;
      content[table.name] = [];
      for await (const { rows } of readRows(trx, table)) content[table.name].push(...rows);
      content[table.name].sort();
    }
    return content;
  });

/** Restores into a database in memory, which stays open. */
async function restoreInMemory(path, db) {
  db ??= await memoryDatabase();
  const storage = diskStorage(scratch());
  const keptOpen = { connection: () => db.connection(), destroy: async () => {} };
  await restore(async () => keptOpen, storage, path, Date.now);
  onTestFinished(() => db.destroy());
  return { db, storage };
}

test('only its owner can read a backup', () => {
  if (process.platform !== 'win32') expect(fs.statSync(FILE).mode & 0o777).toBe(0o600);
});

test.runIf(DRIVERS.includes('postgres'))('a team moves to Postgres and back, with every row and file', async () => {
  const { url, drop } = await createPostgresDatabase();
  const env = { DATABASE_URL: url, DATA_DIR: scratch() };
  await expect(runCommand(['backup', scratch()], env)).rejects.toThrow('holds no Team Gantt');
  expect(await runCommand(['restore', FILE], env)).toMatch(/^Restored 2,0\d\d rows and 1 attachment from/);
  const moved = await startTestServer({ env });
  onTestFinished(() => moved.close().then(drop));
  const original = await contentOf(source.db);
  expect(original.tasks).toHaveLength(2001);
  await expect(runCommand(['restore', FILE], env)).rejects.toThrow('only into an empty database');
  expect(await contentOf(moved.db)).toEqual(original);

  const again = scratch();
  await runCommand(['backup', again], env);
  expect(await contentOf((await restoreInMemory(again)).db)).toEqual(original);

  expect(outcomeOf(await moved.requestWith(ada.token)('GET', '/me'))).toMatch(/^401/);
  const { request } = await moved.signIn(ada.email);
  expect((await request('GET', fileUrl)).rawPayload.equals(PICTURE)).toBe(true);
  const streamOf = (db) => db.selectFrom('projects').select(['name', 'epoch']).executeTakeFirst();
  expect(await streamOf(moved.db)).toEqual({
    name: AWKWARD,
    epoch: expect.not.stringMatching((await streamOf(source.db)).epoch),
  });

  fs.rmSync(join(env.DATA_DIR, 'attachments'), { recursive: true });
  await expect(runCommand(['backup', again], env)).rejects.toThrow('It lacks 1 attachment');
});

const flipped = (bytes, at) => Buffer.from(bytes).fill(bytes.at(at) ^ 1, at, at + 1);

test.each([
  ['cut short', (bytes) => bytes.subarray(0, -1), 'cut short or altered'],
  ['cut to its first line', (bytes) => bytes.subarray(0, 20), 'cut short or altered'],
  ['altered', (bytes) => flipped(bytes, bytes.length >> 1), 'cut short or altered'],
  ['added to', (bytes) => Buffer.concat([bytes, bytes]), 'cut short or altered'],
  ['empty', () => '', 'is not a backup'],
  ['of a later format', () => 'Team Gantt backup 2\n', 'from a newer Team Gantt (format 2)'],
])('a file that is %s is refused, and nothing is made', async (_, change, message) => {
  const [path, DATA_DIR] = [scratch(), scratch()];
  fs.writeFileSync(path, change(fs.readFileSync(FILE)));
  await expect(runCommand(['restore', path], { DATA_DIR })).rejects.toThrow(message);
  expect(fs.existsSync(DATA_DIR)).toBe(false);
});

test('a newer schema is refused, and rows that do not load leave the database empty', async () => {
  const [path, DATA_DIR, createdAt] = [scratch(), scratch(), new Date().toISOString()];
  await writeBackup(path, (add) => add({ manifest: { createdAt, migrations: ['001-accounts', '999-later'] } }));
  await expect(runCommand(['restore', path], { DATA_DIR })).rejects.toThrow('newer Team Gantt (it has 999-later)');
  expect(fs.existsSync(DATA_DIR)).toBe(false);

  await writeBackup(path, async (add) => {
    await add({ manifest: { createdAt, migrations: ['001-accounts'] } });
    await add({ table: 'users', rows: ['(nonsense)'] });
  });
  const db = await memoryDatabase();
  await expect(restoreInMemory(path, db)).rejects.toThrow('uuid');
  expect(await allTables(db)).toEqual([]);
  await db.destroy();
});

test('a backup replaces no other kind of file, and a failed one leaves the last as it was', async () => {
  const [notes, last] = [scratch(), scratch()];
  fs.writeFileSync(notes, 'notes');
  await expect(jobFor(['backup', notes])(source.services)).rejects.toThrow('exists and is not a backup');
  fs.copyFileSync(FILE, last);
  const broken = { read: () => Promise.reject(new Error('gone')) };
  await expect(backUp(source.db, broken, last, 0)).rejects.toThrow('gone');
  expect(fs.readFileSync(last).equals(fs.readFileSync(FILE))).toBe(true);
  expect(fs.readdirSync(folder).filter((name) => name.endsWith('.part'))).toEqual([]);
  await expect(runCommand(['backup', last], { DATA_DIR: scratch() })).rejects.toThrow('There is no database in');
});

test('a file of format 1 keeps opening', async () => {
  const { db, storage } = await restoreInMemory(join(import.meta.dirname, 'format-1.backup'));
  expect(await db.selectFrom('tasks').select('title').execute()).toEqual([{ title: 'Tiles' }]);
  const key = await db.selectFrom('attachments').select(['project_id as projectId', 'id']).executeTakeFirst();
  expect(String(await (await storage.read(key)).toArray())).toBe('Floor plan');
});

test('a database with only the first three migrations comes through whole, in place or by a backup', async () => {
  const old = await memoryDatabase();
  onTestFinished(() => old.destroy());
  await migrateWithin(old, '003-invites');
  const [user, project, a, b] = Array.from({ length: 4 }, () => `'${randomUUID()}'`);
  const task = (id, title) =>
    `(${project}, ${id}, 1, '${title}', '', null, ${user}, 20000, 20002, 50, 'a0', 1, null, '{}')`;
  for (const rows of [
    `users values (${user}, 'ada@example.com', 'Ada', 1)`,
    `entitlements values (${user}, true, true, null)`,
    `projects values (${project}, ${user}, ${a}, 1, 'Kitchen', 'blue', null, true, 2, 1, 1, null, '{}')`,
    `memberships values (${a}, ${project}, ${user}, 'ada@example.com', 'owner', 'accepted', 1)`,
    `tasks values ${task(a, 'Tiles')}, ${task(b, 'Grout')}`,
    `links values (${project}, ${a}, 1, ${a}, ${b}, 1, null, '{}')`,
    `operations values (${user}, ${project}, ${a}, 'null', 1, null, 1)`,
    `invite_links values (${a}, ${project}, 'hash', 1, 2, null)`,
  ])
    await sql.raw(`insert into ${rows}`).execute(old);

  const path = scratch();
  expect(await backUp(old, diskStorage(scratch()), path, 0)).toEqual({ rows: 9, files: 0, missing: 0 });
  await migrate(old);
  const { db } = await restoreInMemory(path);
  expect(await contentOf(db)).toEqual(await contentOf(old));
  expect(await appliedMigrations(db)).toEqual(Object.keys(MIGRATIONS));
  const all = (table) => db.selectFrom(table).selectAll().execute();
  expect(await all('projects')).toMatchObject([{ name: 'Kitchen', work_days: 31, archived: false }]);
  expect(await all('tasks')).toMatchObject([{ title: 'Tiles', progress: 50, milestone: false }, { title: 'Grout' }]);
  expect(await all('links')).toMatchObject([{ type: 'FS', lag: 0 }]);
  expect(await all('free_unlocks')).toMatchObject([{ product: 'starter' }, { product: 'pro' }]);
});
