import './polyfills';
import { i18n } from '@lingui/core';
import { SOURCE } from './languages';
import { prepareValues } from './message-values';

/** The words follow the app's language; dates and numbers follow the region as well. */
export function activateLanguage(region: string | null, { language, messages } = SOURCE): void {
  i18n.loadAndActivate({ locale: language, locales: [region ? `${language}-${region}` : language], messages });
}

prepareValues(i18n);
activateLanguage(null);

export { i18n };
