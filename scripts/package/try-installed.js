import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { chromium } from '@playwright/test';
import { CHROMIUM_FLAGS, findChromium } from '../lib/chromium.js';
import { scratchEnvironment } from '../lib/scratch-server.js';

const EMAIL = 'ada@example.com';

/** @param {string} command @param {import('node:child_process').SpawnOptions} options */
async function startServer(command, options) {
  const server = spawn(command, [], { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  process.once('exit', () => server.kill());
  let output = '';
  server.stdout?.setEncoding('utf8').on('data', (text) => (output += text));

  /** @param {RegExp} line */
  async function printed(line) {
    for (const giveUp = Date.now() + 120_000; !line.test(output); await pause(50))
      assert(server.exitCode === null && Date.now() < giveUp, `The server did not print ${line}:\n${output}`);
    return line.exec(output)?.[1] ?? '';
  }

  const url = await printed(/running at (\S+)\n/);
  let token = '';
  /** @param {string} method @param {string} path @param {object | string} [body] */
  async function send(method, path, body) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const reply = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
    const text = await reply.text();
    assert(reply.ok, `${method} ${path}: ${text}`);
    return text;
  }
  await send('POST', '/auth/code', { email: EMAIL });
  ({ token } = JSON.parse(await send('POST', '/auth/verify', { email: EMAIL, code: await printed(/: (\d{8})\n/) })));

  const stop = async () => assert.deepEqual(await (server.kill(), once(server, 'exit')), [0, null]);
  return { url, send, stop };
}

/** @param {string} url */
async function openApp(url) {
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });
  try {
    const page = await browser.newPage();
    /** @type {string[]} */
    const faults = [];
    page.on('pageerror', ({ message }) => faults.push(message));
    page.on('response', (reply) => reply.status() === 404 && faults.push(reply.url()));
    await page.goto(url);
    await page.getByRole('button').first().waitFor();
    // It becomes ready only once it has fetched every file of the build.
    await page.waitForFunction('navigator.serviceWorker.ready.then(() => true)');
    assert.deepEqual(faults, []);
  } finally {
    await browser.close();
  }
}

/**
 * Uses the package that is installed in `folder` as an operator would, on this Node.
 * @param {string} folder
 * @param {string} node
 */
export async function tryInstalled(folder, node) {
  const command = join(folder, 'node_modules/.bin/team-gantt');
  const newFolder = () => mkdtempSync(join(folder, 'data-'));
  const PATH = dirname(node) + delimiter + process.env.PATH;
  const [first, second] = [newFolder(), newFolder()];
  /** @param {string} dataDir @param {object} [env] */
  const on = (dataDir, env) => ({ cwd: folder, env: { ...scratchEnvironment(dataDir, 0), PATH, ...env } });
  /** @param {string[]} words @param {ReturnType<typeof on>} options @param {number} status @param {RegExp} expected */
  function expectRun(words, options, status, expected) {
    const result = spawnSync(command, words, { ...options, encoding: 'utf8', timeout: 120_000 });
    assert.match(result.stdout + result.stderr, expected);
    assert.equal(result.status, status);
  }

  expectRun(['--help'], on(first), 0, /restore FILE[^]*S3_URL/);
  // Parts of the server load only under some settings.
  const parts = join(folder, 'node_modules/team-gantt/dist/server');
  const lazy = readdirSync(parts).filter((name) => name.endsWith('.js') && name !== 'packed.js');
  for (const name of lazy) assert.equal(spawnSync(node, [join(parts, name)], { stdio: 'inherit' }).status, 0, name);
  assert.match(readFileSync(join(parts, '../THIRD-PARTY-NOTICES.txt'), 'utf8'), /^fastify \d/m);

  const server = await startServer(command, on(first));
  await openApp(server.url);
  await server.send('GET', '/openapi.json');
  expectRun(['grant', EMAIL, 'pro'], on(first), 0, /now has Pro/);
  const project = randomUUID();
  const file = `/attachments/${project}/${randomUUID()}`;
  const task = { id: randomUUID(), title: 'Tiles', startDate: '2027-06-03', endDate: '2027-06-05' };
  await server.send('PUT', `/projects/${project}`, { name: 'Kitchen' });
  await server.send('PUT', `/projects/${project}/tasks`, { tasks: [task] });
  await server.send('PUT', file, 'Floor plan');

  expectRun(['backup', 'team.backup'], on(first), 0, /^Backed up \d+ rows and 1 attachment .*\n$/);
  expectRun(['restore', 'team.backup'], on(second), 0, /^Restored .*\n$/);
  expectRun([], on(first), 1, /^Another Team Gantt is using .*\n$/);
  expectRun([], on(second, { PORT: new URL(server.url).port }), 1, /^Port \d+ is in use.*\n$/);
  expectRun([], on(second, { BILLING: 'paid' }), 1, /^BILLING must be .*\n$/);
  await server.stop();

  const restored = await startServer(command, on(second));
  assert.match(await restored.send('GET', `/projects/${project}/tasks`), /"Tiles"/);
  assert.equal(await restored.send('GET', file), '"Floor plan"');
  await restored.stop();
}
