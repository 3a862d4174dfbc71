import type { Messages } from '@lingui/core';
import { CATALOG_LANGUAGES, loadCatalog } from './catalog-files';
import * as english from './catalogs/en.po';
import { LANGUAGE_NAMES } from './language-names';

interface Language {
  /** In the language itself. */
  name: string;
  load: () => Promise<{ messages: Messages }>;
}

/** It is in the first script, so that the app can always speak. */
export const SOURCE = { language: 'en', messages: english.messages };

export const LANGUAGES: Record<string, Language> = Object.fromEntries(
  Object.entries(LANGUAGE_NAMES)
    .filter(([language]) => language === SOURCE.language || CATALOG_LANGUAGES.includes(language))
    .map(([language, name]) => [
      language,
      { name, load: async () => (language === SOURCE.language ? english : loadCatalog(language)) },
    ]),
);
