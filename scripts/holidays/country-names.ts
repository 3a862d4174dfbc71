import type { CountryNames } from '@team-gantt/core/formats/holidays';
import { LANGUAGE_NAMES } from '../../apps/app/src/i18n/language-names';

/** From Node's own locale data, which phones lack. English names are in the list of regions. */
export function countryNames(codes: readonly string[]): CountryNames {
  const languages = Object.keys(LANGUAGE_NAMES).filter((language) => language !== 'en');
  return Object.fromEntries(
    languages.map((language) => {
      const names = new Intl.DisplayNames(language, { type: 'region' });
      return [language, Object.fromEntries(codes.map((code) => [code, names.of(code)]))];
    }),
  );
}
