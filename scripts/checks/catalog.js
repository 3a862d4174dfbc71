import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP, ROOT } from '../lib/paths.js';
import { Failure, runTool } from '../lib/run.js';

const CATALOGS = [APP, join(ROOT, 'apps/server')].map((workspace) => join(workspace, 'src/i18n/catalogs/en.po'));

/**
 * A production build shows an id in place of each string that the catalog lacks.
 * Lingui has no dry run, so this extracts and then puts the files back.
 * @param {import('../lib/run.js').RunOptions} options
 */
export async function checkCatalog(options) {
  const before = CATALOGS.map((path) => ({ path, bytes: readFileSync(path) }));
  await runTool('@lingui/cli', ['lingui', 'extract', '--clean', '--config', join(APP, 'lingui.config.js')], options);
  if (before.every(({ path, bytes }) => readFileSync(path).equals(bytes))) return;
  for (const { path, bytes } of before) writeFileSync(path, bytes);
  throw new Failure('en.po does not match the source. Run `npm run i18n`.');
}
