import { i18n } from '@lingui/core';
import { dayOf } from '@team-gantt/core/model/day';
import { expect, test } from 'vitest';
import { formatDay } from './dates';
import { localDigits, plainDigits } from './digits';
import { LANGUAGE_NAMES } from './language-names';
import { readTypedDay } from './typed-day';

const speak = (locale) => i18n.loadAndActivate({ locale, locales: [locale], messages: {} });

test.each([
  ['de-DE', '2027'],
  ['ar-EG', '٢٠٢٧'],
  ['ar-MA', '2027'],
  ['fa-IR', '۲۰۲۷'],
  ['bn-BD', '২০২৭'],
])('%s writes %s', (locale, year) => {
  speak(locale);
  expect(localDigits(2027)).toBe(year);
});

test('the digits of any keyboard are read', () =>
  expect(plainDigits('٠٩ ۰۹ ०९ ০৯ ๐๙ ０９ \u200f09')).toBe('09 09 09 09 09 09 09'));

test.each(Object.keys(LANGUAGE_NAMES))('in %s a date is Gregorian, and reads back as it is shown', (language) => {
  const day = dayOf(2027, 6, 3);
  for (const region of [new Intl.Locale(language).maximize().region, 'US', 'SA']) {
    speak(`${language}-${region}`);
    expect(plainDigits(formatDay(day, 'medium'))).toContain('2027');
    expect(readTypedDay(formatDay(day, 'numeric'))).toBe(day);
  }
});
