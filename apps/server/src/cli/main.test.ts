import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test, vi } from 'vitest';
import { DRIVERS } from '../testing/databases';
import { startTestServer } from '../testing/test-server';
import { jobFor } from './commands';
import { runCommand } from './main';
import { answerRelayed } from './relay';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'team-gantt-cli-'));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

test.each(DRIVERS)('grant and revoke reach a running server on %s, before or after a first sign-in', async (driver) => {
  const server = await startTestServer({ driver, env: { BILLING: 'store' } });
  const stopAnswering = await answerRelayed(DATA_DIR, (words) => jobFor(words)(server.services));
  // BILLING is left out, as an operator would.
  const run = (line) => runCommand(line.split(' '), { DATA_DIR, DATABASE_URL: server.services.settings.databaseUrl });
  const heard = [];
  server.services.events.subscribe((event) => heard.push(event));

  expect(await run('grant Ada@Example.com starter')).toMatch(
    /^ada@example.com has no account .* yet, and gets the Starter/,
  );
  const ada = await server.signIn('ada@example.com');
  const plan = async () => (await ada.request('GET', '/entitlements')).json();
  expect(await plan()).toEqual({ starter: true, proActive: false, proExpiresAt: null });

  heard.length = 0;
  expect(await run('grant ada@example.com pro')).toBe('ada@example.com now has Pro.');
  await vi.waitFor(() => expect(heard).toContainEqual({ kind: 'user', id: ada.id }));
  expect(await plan()).toEqual({ starter: true, proActive: true, proExpiresAt: null });

  await run('revoke ada@example.com pro');
  expect(await plan()).toMatchObject({ starter: true, proActive: false });
  await expect(run('revoke ada@example.com pro')).rejects.toThrow('ada@example.com has no grant of Pro.');

  await stopAnswering();
  await server.close();
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test.each([
  ['grant ada@example.com', 'grant takes EMAIL starter|pro.'],
  ['grant ada pro', '"ada" is not an e-mail address.'],
  ['grant ada@example.com gold', 'The plan must be starter or pro, not "gold".'],
  ['constructor', 'There is no command "constructor".'],
])('%s is refused before anything is opened', async (line, message) => {
  await expect(runCommand(line.split(' '), { DATA_DIR })).rejects.toThrow(message);
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test('the command itself explains a wrong call, and exits with 2', async () => {
  const script = join(import.meta.dirname, '../../../../scripts/team-gantt.js');
  const failure = await promisify(execFile)(process.execPath, [script, 'grunt']).catch((error) => error);
  expect(failure).toMatchObject({ code: 2, stderr: expect.stringContaining('grant EMAIL starter|pro') });
});
