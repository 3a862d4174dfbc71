import { readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint, isCurrent, listFiles } from './files.js';
import { arrangeFirstScripts } from './first-scripts.js';
import { APP, CACHE, ROOT, WEB_BUILD } from './paths.js';
import { precompress } from './precompress.js';
import { ALL_CORES, runExpo } from './run.js';

const STAMP = '.sources';
const NOT_SOURCE = /^\.|^(node_modules|dist|ios|android|tests|expo-env\.d\.ts)$|\.test\.tsx?$/;

const sourceFiles = () => [
  join(ROOT, 'package-lock.json'),
  ...[APP, join(ROOT, 'packages/core'), import.meta.dirname].flatMap((folder) => listFiles(folder, NOT_SOURCE)),
];

/** The Brotli size of the scripts that the page loads before it shows anything. */
function firstScreenKilobytes() {
  const scripts = readFileSync(join(WEB_BUILD, 'index.html'), 'utf8').matchAll(/<script src="([^"]+)"/g);
  const bytes = [...scripts].reduce((sum, [, path]) => sum + statSync(join(WEB_BUILD, `${path}.br`)).size, 0);
  return Math.round(bytes / 1000);
}

/**
 * Without live bindings, an import is a plain variable and no getter. So no module of ours may reassign an export.
 * @param {string[]} args
 * @param {import('./run.js').RunOptions} [options]
 */
export const exportWeb = (args, options) =>
  runExpo(['export', '--platform', 'web', ...ALL_CORES, ...args], {
    ...options,
    env: { EXPO_UNSTABLE_LIVE_BINDINGS: 'false' },
  });

/**
 * Makes the production web build, unless it was already made from these sources.
 * @param {import('./run.js').RunOptions} [options]
 */
export async function buildWeb(options) {
  const say = options?.onOutput ?? ((text) => process.stdout.write(text));
  const inputs = fingerprint(sourceFiles());
  if (isCurrent(join(WEB_BUILD, STAMP), inputs)) return say('The web build is up to date.\n');

  say('Building the web app. This takes about a minute.\n');
  // Built aside and then moved, so that a failed or interrupted build leaves the last good one in place.
  const draft = join(CACHE, `web-${process.pid}`);
  try {
    await exportWeb(['--output-dir', draft], options);
    rmSync(join(draft, 'metadata.json'));
    arrangeFirstScripts(draft);
    const { writeServiceWorker } = await import('./service-worker.js');
    await writeServiceWorker(draft);
    say('Compressing.\n');
    await precompress(draft);
    writeFileSync(join(draft, STAMP), inputs);
    rmSync(WEB_BUILD, { recursive: true, force: true });
    renameSync(draft, WEB_BUILD);
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
  say(`Built. The first screen loads ${firstScreenKilobytes()} KB of script.\n`);
}
