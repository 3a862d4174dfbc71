import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { APP, CACHE, ROOT } from '../lib/paths.js';
import { ALL_CORES, Failure, run, runExpo } from '../lib/run.js';
import { findGaps } from './hermes-gaps.js';

const PLATFORMS = ['ios', 'android'];

/** Hermes's compiler is not shipped for Linux on Arm. */
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' ? 'linux64-bin/hermesc' : undefined,
}[/** @type {string} */ (process.platform)];

/**
 * Bundles both phone apps, which catches imports that only the web accepts. It then looks in them for what Hermes
 * lacks, and has Hermes compile them.
 * @param {import('../lib/run.js').RunOptions} options
 */
export async function exportNative(options) {
  const output = join(CACHE, 'native');
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const readable = ['--no-bytecode', '--no-minify', '--source-maps'];
  await runExpo(['export', ...platforms, ...readable, ...ALL_CORES, '--output-dir', output], options);

  const bundles = PLATFORMS.map((platform) => {
    const folder = join(output, '_expo/static/js', platform);
    return join(folder, readdirSync(folder).find((name) => name.endsWith('.js')) ?? 'no bundle');
  });
  const gaps = bundles.flatMap((path) => findGaps(readFileSync(path, 'utf8'), readFileSync(`${path}.map`, 'utf8')));
  if (gaps.length > 0) {
    const advice = 'If one is harmless, say why in scripts/checks/hermes-gaps.js.';
    throw new Failure(['Phones lack these:', ...new Set(gaps), advice].join('\n'));
  }

  if (!HERMESC) return;
  const hermesc = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC);
  await Promise.all(
    bundles.map((path) => run('hermesc', [hermesc, '-emit-binary', '-O0', '-w', '-out', `${path}.hbc`, path], options)),
  );
}

/**
 * Generates the Xcode and Gradle projects, without building them, and checks what they ask of a device.
 * It works on a copy, since prebuild rewrites package.json and would replace a developer's own native folders.
 * @param {import('../lib/run.js').RunOptions} options
 */
export async function prebuildNative(options) {
  const { checkProjects, HOST } = await import('./native-projects.js');
  const copy = join(CACHE, 'prebuild');
  rmSync(copy, { recursive: true, force: true });
  mkdirSync(copy, { recursive: true });
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins', 'src/i18n/catalogs'])
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  const env = { EXPO_NO_GIT_STATUS: '1', EXPO_PUBLIC_SERVER_URL: `https://${HOST}`, GOOGLE_SERVICES_JSON: undefined };
  await runExpo(['prebuild', '--no-install'], { ...options, cwd: copy, env });
  await checkProjects(copy);
  rmSync(copy, { recursive: true });
}
