import { cpSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { APP, CACHE } from '../lib/paths.js';
import { ALL_CORES, runExpo } from '../lib/run.js';

/**
 * Bundles both phone apps, which catches imports that only the web accepts.
 * @param {import('../lib/run.js').RunOptions} options
 */
export function exportNative(options) {
  // Hermes's compiler is not shipped for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  return runExpo(['export', ...platforms, ...bytecode, ...ALL_CORES, '--output-dir', join(CACHE, 'native')], options);
}

/**
 * Generates the Xcode and Gradle projects, without building them, to check app.json and its plugins.
 * It works on a copy, since prebuild rewrites package.json and would replace a developer's own native folders.
 * @param {import('../lib/run.js').RunOptions} options
 */
export async function prebuildNative(options) {
  const copy = join(CACHE, 'prebuild');
  rmSync(copy, { recursive: true, force: true });
  mkdirSync(copy, { recursive: true });
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets'])
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  await runExpo(['prebuild', '--no-install'], { ...options, cwd: copy, env: { EXPO_NO_GIT_STATUS: '1' } });
  rmSync(copy, { recursive: true });
}
