import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import serverPackage from '../../package.json';
import { FORMAT, openEmbedded } from './embedded';
import { bytesSinceCheckpoint, UPKEEP_CHECK_MS } from './upkeep';

const root = fs.mkdtempSync(join(tmpdir(), 'team-gantt-test-'));
const DATA_DIR = join(root, 'data');
fs.writeFileSync(join(root, 'index.html'), '');
afterAll(() => fs.rmSync(root, { recursive: true }));
afterEach(() => void vi.useRealTimers().restoreAllMocks());

async function open() {
  const db = await openEmbedded(DATA_DIR);
  onTestFinished(() => db.destroy());
  return { db, query: async (statement) => (await sql.raw(statement).execute(db)).rows };
}

function spawnServer(prelude = '') {
  const cli = new URL('../cli/main.ts', import.meta.url).href;
  const script = `${prelude};(await import(${JSON.stringify(cli)})).main([], async () => ${JSON.stringify(root)})`;
  const child = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script], {
    env: { PATH: process.env.PATH, DATA_DIR, PORT: '0' },
  });
  const exited = once(child, 'exit');
  onTestFinished(() => (child.kill('SIGKILL'), exited));
  const errors = text(child.stderr);
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  async function nextLine(pattern) {
    const { value = await errors } = await lines.next();
    expect(value).toMatch(pattern);
    return pattern.exec(value)[1];
  }
  return { child, exited, errors, nextLine, url: () => nextLine(/^Team Gantt is running at (\S+)$/) };
}

test('every commit is synced to disk, also in a folder whose first start was cut short', async () => {
  fs.mkdirSync(join(DATA_DIR, 'database.new'), { recursive: true });
  fs.writeFileSync(join(DATA_DIR, 'database.new', 'PG_VERSION'), '');
  const { query } = await open();
  await query('create table commits (n int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 1; n <= 50; n++) {
    await query(`insert into commits values (${n})`);
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(n);
  }
});

test('rewritten rows do not pile up in their table or in the log', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { db, query } = await open();
  await query(`create table notes as select repeat('x', 1000) as body from generate_series(1, 20000)`);
  const size = async () => (await query(`select pg_relation_size('notes') as bytes`))[0].bytes;
  const atFirst = await size();
  for (let round = 0; round < 3; round++) {
    await query(`update notes set body = repeat('${round}', 1000)`);
    expect(await bytesSinceCheckpoint(db)).toBeGreaterThan(atFirst / 2);
    vi.advanceTimersByTime(UPKEEP_CHECK_MS);
    await vi.waitUntil(async () => (await bytesSinceCheckpoint(db)) < 100_000, { timeout: 30_000 });
  }
  expect(await size()).toBeLessThan(atFirst * 2.1);
  await query('drop table notes');
});

test('a second server is refused, and one started right after kill -9 has all that was acknowledged', async () => {
  const first = spawnServer();
  let url = await first.url();
  let token = '';
  const call = async (method, path, body) => {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    return (await fetch(url + path, { method, headers, body: JSON.stringify(body) })).json();
  };
  await call('POST', '/auth/code', { email: 'ada@example.com' });
  const code = await first.nextLine(/^Sign-in code for ada@example\.com: (\d{8})$/);
  ({ token } = await call('POST', '/auth/verify', { email: 'ada@example.com', code }));

  await expect(openEmbedded(DATA_DIR)).rejects.toThrow(
    `Another Team Gantt is using ${DATA_DIR}. Stop it, or set DATA_DIR to another folder.`,
  );

  await call('PATCH', '/me', { displayName: 'Ada' });
  first.child.kill('SIGKILL');
  const second = spawnServer();
  url = await second.url();
  expect(await call('GET', '/me')).toMatchObject({ displayName: 'Ada' });

  second.child.kill('SIGTERM');
  expect(await second.exited).toEqual([0, null]);
  expect(fs.readdirSync(DATA_DIR)).toEqual(['database']);
}, 120_000);

test('a full disk stops the server with the cause, and the next start recovers', async () => {
  const server = spawnServer(`
    import fs from 'node:fs';
    process.stdin.once('data', () => {
      fs.writeSync = () => { throw Object.assign(new Error(), { code: 'ENOSPC' }); };
      console.log('full');
    })`);
  const url = await server.url();
  server.child.stdin.write('fill the disk');
  await server.nextLine(/^(full)$/);
  const write = { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{"email":"a@example.com"}' };
  await expect(fetch(`${url}/auth/code`, write).then(({ status }) => status)).rejects.toThrow('fetch failed');
  expect(await server.exited).toEqual([1, null]);
  expect(await server.errors).toMatch(/^The database has stopped: .*No space left.*\n$/);
  expect(await (await open()).query('select display_name from users')).toEqual([{ display_name: 'Ada' }]);
});

test('the format is named after the PGlite in use', () => {
  const [major, minor] = serverPackage.dependencies['@electric-sql/pglite'].split('.');
  expect(FORMAT).toBe(`PGlite ${major}.${minor}`);
});

test('a folder of another format, or one that cannot be made, is refused', async () => {
  fs.writeFileSync(join(DATA_DIR, 'database', 'format.txt'), 'PGlite 9.9');
  await expect(openEmbedded(DATA_DIR)).rejects.toThrow('written by PGlite 9.9');
  await expect(openEmbedded(join(DATA_DIR, 'database', 'format.txt', 'data'))).rejects.toThrow('Check DATA_DIR');
});
