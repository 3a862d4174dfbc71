import './polyfills';
import { i18n } from '@lingui/core';
import { messages } from './catalogs/en.po';

const LANGUAGE = 'en';

/** The words follow the app's language; dates and numbers follow the region as well. */
export function activateLanguage(region: string | null): void {
  i18n.loadAndActivate({ locale: LANGUAGE, locales: [region ? `${LANGUAGE}-${region}` : LANGUAGE], messages });
}

activateLanguage(null);

export { i18n };
