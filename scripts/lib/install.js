import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint, isCurrent } from './files.js';
import { ROOT } from './paths.js';
import { run } from './run.js';

const MODULES = join(ROOT, 'node_modules');
const STAMP = join(MODULES, '.installed');

/** Makes node_modules match the lock file. Nothing that runs before this may import a package. */
export async function install() {
  const inputs = `${process.platform} ${process.arch} ${fingerprint([join(ROOT, 'package-lock.json')])}`;
  if (isCurrent(STAMP, inputs)) return;

  // `npm ci` starts from nothing, which is slow when only a few packages changed.
  const verb = existsSync(MODULES) ? 'install --no-save' : 'ci';
  console.log('Installing packages. The first time takes a minute or two.');
  // npm is a batch file on Windows, so it needs a shell.
  await run('Installing packages', [`npm ${verb} --include=dev --no-audit --no-fund --loglevel=error`], {
    shell: true,
  });
  writeFileSync(STAMP, inputs);
}
