const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const SOURCES = ['src', '../server/src'];

const languagesIn = (source) =>
  readdirSync(join(__dirname, source, 'i18n/catalogs')).flatMap((file) => /^(.+)\.po$/.exec(file)?.[1] ?? []);

/** The app and the server each have a catalog. A language is there once either has a file for it. */
module.exports = {
  sourceLocale: 'en',
  locales: [...new Set(SOURCES.flatMap(languagesIn))],
  catalogs: SOURCES.map((source) => ({
    path: `<rootDir>/${source}/i18n/catalogs/{locale}`,
    include: [`<rootDir>/${source}`],
    exclude: [`<rootDir>/${source}/**/*.test.*`],
  })),
  format: 'po',
  formatOptions: { lineNumbers: false },
};
