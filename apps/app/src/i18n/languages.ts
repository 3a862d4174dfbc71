import type { Messages } from '@lingui/core';
import * as english from './catalogs/en.po';

interface Language {
  /** In the language itself. */
  name: string;
  load: () => Promise<{ messages: Messages }>;
}

/** It is in the first script, so that the app can always speak. */
export const SOURCE = { language: 'en', messages: english.messages };

/** A line for each catalog, such as `de: { name: 'Deutsch', load: () => import('./catalogs/de.po') }`. */
export const LANGUAGES: Record<string, Language> = {
  en: { name: 'English', load: async () => english },
};
