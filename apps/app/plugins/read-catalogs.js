const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { formatter } = require('@lingui/format-po');

/** @typedef {Record<string, { message?: string, context?: string, translation?: string }>} Catalog */

/** @param {string} folder */
const languagesIn = (folder) => readdirSync(folder).flatMap((file) => /^(.+)\.po$/.exec(file)?.[1] ?? []);

/**
 * Each language's messages, by their ids.
 * @param {string} folder
 * @returns {Map<string, Catalog>}
 */
function readCatalogs(folder) {
  return new Map(
    languagesIn(folder).map((locale) => {
      const filename = join(folder, `${locale}.po`);
      const catalog = formatter().parse(readFileSync(filename, 'utf8'), { locale, sourceLocale: 'en', filename });
      return [locale, /** @type {Catalog} */ (catalog)];
    }),
  );
}

module.exports = { languagesIn, readCatalogs };
