import { i18n } from '@lingui/core';
import { expect, test } from 'vitest';
import names from '../../public/holidays/country-names.json';
import { holidayNameIn, translateRegions } from './holiday-names';

const speak = (locale) => i18n.loadAndActivate({ locale, messages: {} });

test.each([
  ['de', 'AT', 'localName'],
  ['de', 'DE-BY', 'localName'],
  ['de', 'JP', 'name'],
  ['zh-Hant', 'TW', 'localName'],
  ['nb', 'NO', 'localName'],
  ['en', 'DE', 'name'],
])('in %s, the holidays of %s go by their %s', (language, region, field) => {
  speak(language);
  expect(holidayNameIn(region)).toBe(field);
});

test('countries are named and sorted in the language', () => {
  speak('de');
  const regions = [
    { code: 'AT', name: 'Austria' },
    { code: 'DE-BY', name: 'Germany · Bayern' },
  ];
  expect(translateRegions(regions, names).map(({ name }) => name)).toEqual(['Deutschland · Bayern', 'Österreich']);
});
