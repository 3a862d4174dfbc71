import { i18n } from '@lingui/core';
import { countryOf, type CountryNames, type HolidayNames, type HolidayRegion } from '@team-gantt/core/formats/holidays';
import { matchLanguage } from '@team-gantt/core/rules/languages';

/** Holidays have two names. The local one is for those who read the app in their country's main language. */
export function holidayNameIn(region: string): keyof HolidayNames {
  const speaksIt = matchLanguage([`und-${countryOf(region)}`], (language) => language === i18n.locale);
  return speaksIt && speaksIt !== 'en' ? 'localName' : 'name';
}

/** With their countries named in the app's language, and in its order. */
export function translateRegions(regions: readonly HolidayRegion[], names: CountryNames): HolidayRegion[] {
  const order = new Intl.Collator(i18n.locale);
  return regions
    .map(({ code, name }) => {
      const [english, ...subdivision] = name.split(' · ');
      return { code, name: [names[i18n.locale]?.[countryOf(code)] ?? english, ...subdivision].join(' · ') };
    })
    .sort((a, b) => order.compare(a.name, b.name));
}
