const { join } = require('node:path');
const { formatter } = require('@lingui/format-po');
const { languagesIn } = require('./plugins/read-catalogs');

const SOURCES = ['src', '../server/src'];

const withOrigins = formatter({ lineNumbers: false });
const bare = formatter({ origins: false, printPlaceholdersInComments: false });

/** The app and the server each have a catalog. A language is there once either has a file for it. */
module.exports = {
  sourceLocale: 'en',
  locales: [...new Set(SOURCES.flatMap((source) => languagesIn(join(__dirname, source, 'i18n/catalogs'))))],
  catalogs: SOURCES.map((source) => ({
    path: `<rootDir>/${source}/i18n/catalogs/{locale}`,
    include: [`<rootDir>/${source}`],
    exclude: [`<rootDir>/${source}/**/*.test.*`],
  })),
  // Only en.po says where a string is used, so that moving code changes one catalog.
  format: {
    ...withOrigins,
    serialize: (catalog, context) => (context.locale === 'en' ? withOrigins : bare).serialize(catalog, context),
  },
};
