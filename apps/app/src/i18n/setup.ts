import './polyfills';
import { i18n } from '@lingui/core';
import { SOURCE } from './languages';

/** The words follow the app's language; dates and numbers follow the region as well. */
export function activateLanguage(region: string | null, { language, messages } = SOURCE): void {
  i18n.loadAndActivate({ locale: language, locales: [region ? `${language}-${region}` : language], messages });
}

activateLanguage(null);

export { i18n };
