import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import catalogs from '../../apps/app/plugins/read-catalogs.js';
import { listFiles } from '../lib/files.js';
import { APP, ROOT } from '../lib/paths.js';
import { Failure, runTool } from '../lib/run.js';
import { findBareStrings } from './bare-strings.js';
import { translationChecker } from './translations.js';

const FOLDERS = [APP, join(ROOT, 'apps/server')].map((workspace) => join(workspace, 'src/i18n/catalogs'));
const MOST_SHOWN = 40;

/**
 * A production build shows an id in place of each string that the catalog lacks.
 * Lingui has no dry run, so this extracts and then puts the files back.
 * @param {import('../lib/run.js').RunOptions} options
 */
async function staleCatalogs(options) {
  const before = FOLDERS.flatMap((folder) => listFiles(folder, /^\./)).map((path) => ({
    path,
    bytes: readFileSync(path),
  }));
  await runTool('@lingui/cli', ['lingui', 'extract', '--clean', '--config', join(APP, 'lingui.config.js')], options);
  const stale = before.filter(({ path, bytes }) => !readFileSync(path).equals(bytes));
  for (const { path, bytes } of stale) writeFileSync(path, bytes);
  return stale.length > 0 ? ['The catalogs do not match the source. Run `npm run i18n`.'] : [];
}

function faultyTranslations() {
  const languages = new Set(FOLDERS.flatMap(catalogs.languagesIn));
  return FOLDERS.flatMap((folder) => {
    const byLanguage = catalogs.readCatalogs(folder);
    const english = Object.entries(byLanguage.get('en') ?? {});
    return [...languages].flatMap((language) => {
      const faultOf = translationChecker(language);
      return english.flatMap(([id, { translation: text = '' }]) => {
        const fault = faultOf(text, byLanguage.get(language)?.[id]?.translation);
        return fault ? `${relative(ROOT, join(folder, language))}.po: “${text}”: ${fault}` : [];
      });
    });
  });
}

/** Tests, and the modules that talk to devices, show nothing. */
const bareStrings = () =>
  listFiles(join(APP, 'src'), /\.test\.|\.d\.ts$|^(platform|catalogs)$/)
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap((path) => findBareStrings(readFileSync(path, 'utf8'), relative(ROOT, path)))
    .map((place) => `Outside the catalog: ${place}`);

/** @param {import('../lib/run.js').RunOptions} options */
export async function checkCatalog(options) {
  const faults = [...bareStrings(), ...faultyTranslations(), ...(await staleCatalogs(options))];
  const more = faults.length > MOST_SHOWN ? [`and ${faults.length - MOST_SHOWN} more`] : [];
  if (faults.length > 0) throw new Failure([...faults.slice(0, MOST_SHOWN), ...more].join('\n'));
}
