import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { createServer as createListener } from 'node:net';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { helpText } from '../cli/help';
import { environment } from '../environment';
import { logError } from '../log';
import { readSettings } from '../settings';
import { DRIVERS } from '../testing/databases';
import { outcomeOf, PUBLIC } from '../testing/each-driver';
import { newTeam } from '../testing/teams';
import { startTestServer } from '../testing/test-server';
import { closeGently } from './drain';
import { createServer } from './server';

const server = await startTestServer({ driver: DRIVERS.at(-1) });
afterAll(() => server.close());

async function serverWith(env) {
  const app = await createServer({ ...server.services, settings: readSettings(env) });
  onTestFinished(() => app.close());
  return app;
}

test('--help explains every setting', () => {
  for (const [name, { description }] of Object.entries(environment.shape))
    expect(helpText()).toContain(`${name.padEnd(26)}${description.trim()}`);
  expect(helpText()).toContain('The port to listen on (default: 4280)');
});

test('the log is JSON, with no token, address or text of a user', async () => {
  const lines = [];
  const logged = vi.spyOn(console, 'error').mockImplementation((line) => lines.push(line));
  onTestFinished(() => logged.mockRestore());
  await server.restart({ LOG_REQUESTS: 'on' });
  const ada = await server.signIn('ada@example.com');
  const team = await newTeam(ada, 'Secret plan');
  await ada.request('GET', '/Secret?Secret');
  await sql`select ${'Secret\n    at Secret'}::text::int`
    .execute(server.db)
    .catch((error) => logError('It failed.', error));
  await server.restart();

  const entries = lines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ method: 'PUT', route: '/projects/:projectId', status: 200 }),
  );
  expect(entries.at(-1)).toMatchObject({ level: 'error', error: { code: '22P02', stack: expect.any(Array) } });
  for (const secret of ['Secret', ada.email, ada.token, team.id, '127.0.0.1'])
    expect(lines.join()).not.toContain(secret);
});

test('metrics are served on their own port alone, which must be free', async () => {
  const holder = createListener().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const METRICS_PORT = String(holder.address().port);
  await expect((await serverWith({ METRICS_PORT })).ready()).rejects.toThrow('Check METRICS_PORT');
  await once(holder.close(), 'close');

  const app = await serverWith({ METRICS_PORT });
  await app.inject('/health');
  expect(outcomeOf(await app.inject('/metrics'))).toBe('404 not_found');
  const text = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(text).toContain('team_gantt_request_seconds_count{method="GET",route="/health",status="200"} 1');
  expect(text).toMatch(/^team_gantt_database_seconds \d/m);
  expect(text).toContain('process_resident_memory_bytes');
});

test('a stop takes no new connection, and lets a request finish', async () => {
  const app = await serverWith({});
  const close = closeGently(app);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const slow = httpRequest(`${origin}/auth/code`, { method: 'POST', headers: { 'content-type': 'application/json' } });
  slow.write('{"email":');
  await once(app.server, 'request');
  await new Promise(setImmediate);

  const closed = close();
  await expect(fetch(`${origin}/health`)).rejects.toThrow('fetch failed');
  const [reply] = await once(slow.end('"ben@example.com"}'), 'response');
  expect([reply.resume().statusCode, reply.headers.connection]).toEqual([202, 'close']);
  await closed;
});

test.runIf(DRIVERS.includes('postgres'))("an IP address's sign-in limit holds for all nodes together", async () => {
  const env = { ...PUBLIC, DATABASE_URL: server.services.settings.databaseUrl };
  const nodes = [await serverWith(env), await serverWith(env)];
  const ask = async (n, remoteAddress = '192.0.2.1') =>
    outcomeOf(
      await nodes[n % 2].inject({
        method: 'POST',
        url: '/auth/code',
        remoteAddress,
        body: { email: `u${n}@example.com` },
      }),
    );

  const outcomes = await Promise.all(Array.from({ length: 204 }, (_, n) => ask(n)));
  expect(outcomes.filter((outcome) => outcome !== '202')).toEqual(Array(4).fill('429 rate_limited'));
  expect(await ask(0, '192.0.2.2')).toBe('202');
  server.clock.offset = 600_000;
  expect([await ask(0), await ask(1)]).toEqual(['202', '202']);
});
