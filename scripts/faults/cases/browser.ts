import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { flatten } from '@team-gantt/core/state/nodes';
import { CHROMIUM_FLAGS, findChromium } from '../../lib/chromium.js';
import { scratchFolder } from '../../lib/files.js';
import { WEB_BUILD } from '../../lib/paths.js';
import { buildWeb } from '../../lib/web-build.js';
import type { Person } from '../../testing/person';
import { PATIENCE_MS, until } from '../../testing/waiting';
import { Skipped, type Case, type Scene } from '../scene';

const KILLS = 6;

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** A browser whose profile outlives it. */
async function launch(scene: Scene, program: string, profile: string, origin: string) {
  const flags = [
    '--headless',
    '--no-sandbox',
    '--lang=en-US',
    '--remote-debugging-port=0',
    `--user-data-dir=${profile}`,
  ];
  const child = spawn(program, [...CHROMIUM_FLAGS, ...flags, 'about:blank'], {
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  child.stderr.on('data', (text) => (log += text));
  async function kill() {
    if (!child.pid || child.exitCode !== null || child.signalCode) return;
    // With all of its processes.
    process.kill(-child.pid, 'SIGKILL');
    await once(child, 'exit');
  }
  scene.atEnd(kill);
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.connectOverCDP(
    await until('the browser had started', () => /ws:\S+(?=\s)/.exec(log)?.[0]),
  );
  const page = await browser.contexts()[0]!.newPage();
  page.setDefaultTimeout(PATIENCE_MS);
  // Tall enough to show every task.
  await page.setViewportSize({ width: 1200, height: 1600 });
  await page.goto(origin);
  return { page, kill };
}

async function signIn(page: Page, person: Person): Promise<void> {
  await button(page, 'Skip').click();
  await button(page, 'My Page').click();
  await page
    .getByRole('main')
    .getByRole('button', { name: /^Sign in/ })
    .click();
  await field(page, 'Email').fill(person.email);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill((await person.printedCode()) ?? '');
  await page.getByRole('dialog', { name: 'What should your team call you?' }).waitFor();
  await page.goto(person.origin);
}

async function beginSaving(page: Page, title: string): Promise<void> {
  await button(page, 'Add').click();
  await page.getByRole('menuitem', { name: 'New task' }).click();
  await field(page, 'Title').fill(title);
  await button(page, 'Save').click();
}

/** Each round saves one task, and dies in the saving of another. In every other round no edit can be sent. */
export const killBrowser: Case = async (scene) => {
  const program = findChromium();
  if (!program) throw new Skipped('Chromium is not installed.');
  await buildWeb({ onOutput() {} });
  const node = await scene.node({ WEB_ROOT: WEB_BUILD }).start();
  const crew = await scene.crew([node]);
  crew.write({ everyMs: 200, mostRows: 0 });
  const profile = scratchFolder();
  const open = () => launch(scene, program, profile, node.origin);

  for (let round = 0; round < KILLS; round++) {
    const { page, kill } = await open();
    if (round === 0) await signIn(page, crew.people[0]);
    await button(page, 'Synced').waitFor();
    if (round % 2 === 1) await page.context().setOffline(true);
    await beginSaving(page, `Saved ${round}`);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await beginSaving(page, `Cut short ${round}`);
    await sleep(Math.random() * 30);
    await kill();
  }

  crew.pause();
  const { page } = await open();
  await button(page, 'Synced').waitFor();
  const { replica } = await crew.addDevice(crew.people[0]);
  const tasks = flatten(replica.state.tree(crew.projectId)?.roots ?? []).map(({ task }) => task);
  const typed = tasks.filter(({ title }) => !title.startsWith('Edit'));
  for (const { id, title } of typed) crew.expect(id, title);
  const titles = new Set(typed.map(({ title }) => title));
  assert.equal(titles.size, typed.length, 'A task was saved twice');
  for (let round = 0; round < KILLS; round++) assert(titles.has(`Saved ${round}`), `Round ${round} has lost its task`);
  const figures = await crew.verify();
  for (const { task } of flatten(replica.state.tree(crew.projectId)?.roots ?? []))
    await page.getByText(task.title, { exact: true }).first().waitFor();
  return `${KILLS} kills, ${figures}; ${typed.length - KILLS} of the saves that were cut short had gone through`;
};
