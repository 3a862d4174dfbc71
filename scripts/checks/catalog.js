import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP } from '../lib/paths.js';
import { Failure, runTool } from '../lib/run.js';

const CATALOG = join(APP, 'src/i18n/catalogs/en.po');

/**
 * A production build shows an id in place of each string that the catalog lacks.
 * Lingui has no dry run, so this extracts and then puts the file back.
 * @param {import('../lib/run.js').RunOptions} options
 */
export async function checkCatalog(options) {
  const before = readFileSync(CATALOG);
  await runTool('@lingui/cli', ['lingui', 'extract', '--clean', '--config', join(APP, 'lingui.config.js')], options);
  if (readFileSync(CATALOG).equals(before)) return;
  writeFileSync(CATALOG, before);
  throw new Failure('en.po does not match the source. Run `npm run i18n`.');
}
