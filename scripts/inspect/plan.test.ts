import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, it } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** As npm runs it: in the package's root, with the user's folder in INIT_CWD. */
const inspect = (...args) =>
  spawnSync(process.execPath, [fileURLToPath(new URL('launch.js', import.meta.url)), ...args], {
    env: { ...process.env, INIT_CWD: folder, NODE_ENV: 'production' },
    encoding: 'utf8',
  });

function file(content) {
  writeFileSync(join(folder, 'plan.csv'), content);
  return 'plan.csv';
}

it('prints the tasks and the warnings as JSON', () => {
  const { status, stdout } = inspect('plan', file('title,start,end,depends on\nA,2027-06-03,2027-06-05,B\nB,,,A'));
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    tasks: [
      { title: 'A', start: '2027-06-03', end: '2027-06-05', progress: 0, parent: null, dependsOn: [], critical: true },
      { title: 'B', start: null, end: null, progress: 0, parent: null, dependsOn: [0], critical: false },
    ],
    warnings: [
      expect.stringMatching(/^1 task has no dates\..* Row 3: B\.$/),
      '1 link would create a loop and is left out. Row 2: B → A.',
    ],
  });
});

it('asks for the order of an ambiguous date, and takes the answer', () => {
  const name = file('title,end\nA,03/04/2027');
  expect(inspect('plan', name)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/Row 2.*03\/04\/2027.*dmy for 2027-04-03, or mdy for 2027-03-04/),
  });
  expect(JSON.parse(inspect('plan', name, 'dmy').stdout).tasks[0].end).toBe('2027-04-03');
});

it('names the cause when it cannot start on a file', () => {
  truncateSync(join(folder, file('')), 100 * 1024 * 1024 + 1);
  for (const [args, cause] of [
    [['plan', 'plan.csv'], 'The limit is 100 MB'],
    [['plan', 'gone.csv'], 'no such file'],
    [['plan'], 'Usage'],
  ]) {
    expect(inspect(...args)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(cause) });
  }
});
