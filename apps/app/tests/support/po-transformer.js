const { createCompiledCatalog } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');

/** Compiles a catalog as Metro does, so that tests read the strings that users get. */
exports.process = (source) => {
  const entries = Object.entries(formatter().parse(source, { locale: 'en', sourceLocale: 'en' }));
  const messages = Object.fromEntries(entries.map(([id, entry]) => [id, entry.translation || entry.message]));
  return { code: createCompiledCatalog('en', messages, { namespace: 'cjs' }).source };
};
