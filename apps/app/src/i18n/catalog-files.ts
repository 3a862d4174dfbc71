import type { Messages } from '@lingui/core';

/** Metro makes a chunk of each, which is fetched when it is first asked for. */
const files = require.context('./catalogs', false, /^\.\/(?!en\.).+\.po$/, 'lazy');

/** Each LANGUAGE.po in `catalogs` is a language. English is left out here, since it is always loaded. */
export const CATALOG_LANGUAGES: readonly string[] = Array.from(files.keys(), (file) =>
  file.slice('./'.length, -'.po'.length),
);

export const loadCatalog = (language: string): Promise<{ messages: Messages }> => files(`./${language}.po`);
