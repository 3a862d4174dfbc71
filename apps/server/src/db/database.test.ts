import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createPostgresDatabase, DRIVERS } from '../testing/databases';
import { onEachDriver, outcomeOf } from '../testing/each-driver';
import { startTestServer } from '../testing/test-server';
import { migrate } from './migrate';
import { openPostgres } from './postgres';

onEachDriver({}, ({ db }) => {
  test('an int8 is a number, and a date is its text', async () => {
    const { rows } = await sql`select ${Number.MAX_SAFE_INTEGER}::int8 as big, ${'2026-07-16'}::date as day`.execute(
      db,
    );
    expect(rows).toEqual([{ big: Number.MAX_SAFE_INTEGER, day: '2026-07-16' }]);
  });

  test("one transaction's rollback takes nothing from the others", async () => {
    await sql`create table numbers (n int)`.execute(db);
    const insert = (into, n) => sql`insert into numbers values (${n})`.execute(into);
    const attempt = (n) =>
      db.transaction().execute(async (trx) => {
        await insert(trx, n);
        await new Promise(setImmediate);
        if (n % 2) await sql`select 1 / 0`.execute(trx);
      });
    await Promise.allSettled([attempt(1), insert(db, 10), attempt(2), attempt(3), attempt(4)]);
    expect((await sql`select n from numbers order by n`.execute(db)).rows.map(({ n }) => n)).toEqual([2, 4, 10]);
  });

  test('a database from a newer version is refused', async () => {
    await sql`insert into kysely_migration values ('999-later', '2999-01-01T00:00:00.000Z')`.execute(db);
    await expect(migrate(db)).rejects.toThrow('from a newer Team Gantt');
  });
});

describe.runIf(DRIVERS.includes('postgres'))('several nodes on Postgres', () => {
  async function startNodes(count) {
    const { url, drop } = await createPostgresDatabase();
    const nodes = await Promise.all(
      Array.from({ length: count }, () => startTestServer({ env: { DATABASE_URL: url } })),
    );
    onTestFinished(() => Promise.all(nodes.map((node) => node.close())).then(drop));
    const heard = nodes.map(({ services }) => {
      const ids = [];
      services.events.subscribe(({ id }) => ids.push(id));
      return ids;
    });
    return { url, nodes, heard, publish: (id) => nodes[0].services.events.publish({ kind: 'project', id }) };
  }

  test('start at once, and honour the same sessions', async () => {
    const { nodes } = await startNodes(4);
    const { token } = await nodes[0].signIn('ada@example.com');
    for (const node of nodes) expect(outcomeOf(await node.requestWith(token)('GET', '/me'))).toBe('200');
  });

  test("hear each other's events, with bursts merged", async () => {
    const { heard, publish } = await startNodes(2);
    const burst = ['a', 'b', 'b', 'b', 'c'];
    burst.forEach((id) => publish(id));
    await expect.poll(() => heard, { timeout: 20_000 }).toEqual([burst, ['a', 'b', 'c']]);
  });

  test('come back after the database has cut them off', async () => {
    const { url, nodes, heard, publish } = await startNodes(2);
    const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => logged.mockRestore());
    const admin = await openPostgres(url);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(admin);
    await admin.destroy();

    await expect.poll(() => (publish('later'), heard[1]), { timeout: 20_000 }).toContain('later');
    expect(outcomeOf(await nodes[1].request('GET', '/health'))).toBe('200');
  });

  test('are unhealthy while the database does not answer', async () => {
    const { nodes } = await startNodes(1);
    await nodes[0].db.destroy();
    expect(outcomeOf(await nodes[0].request('GET', '/health'))).toBe('503 database_unavailable');
  });

  test('a database that cannot be opened is named in one line', async () => {
    const { url, drop } = await createPostgresDatabase();
    await drop();
    await expect(openPostgres(url)).rejects.toThrow(
      /^The database at DATABASE_URL cannot be used: .*does not exist\.$/,
    );
  });
});
