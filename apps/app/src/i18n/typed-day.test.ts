import { i18n } from '@lingui/core';
import { dayOf, FIRST_DAY, LAST_DAY } from '@team-gantt/core/model/day';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDay } from './dates';
import { readTypedDay } from './typed-day';

const inRegion = (region) => i18n.loadAndActivate({ locale: 'en', locales: [`en-${region}`], messages: {} });

test.each([
  ['US', '3/4/2027', dayOf(2027, 3, 4)],
  ['GB', '3/4/2027', dayOf(2027, 4, 3)],
  ['DE', ' 3. 4. 2027 ', dayOf(2027, 4, 3)],
  ['SE', '2027-04-03', dayOf(2027, 4, 3)],
  ['GB', '2027-04-03', dayOf(2027, 4, 3)],
  ['US', '６／３／２０２７', dayOf(2027, 6, 3)],
  ['US', '', 'empty'],
  ['US', 'tomorrow', 'unreadable'],
  ['US', '6/3/20226', 'year_out_of_range'],
  ['US', '12/31/1969', 'year_out_of_range'],
  ['US', '2/29/2027', 'no_such_day'],
  ['US', '25/6/2027', 'no_such_day'],
  ['US', `6/${'9'.repeat(30)}/2027`, 'no_such_day'],
])('in %s, "%s" reads as %s', (region, text, expected) => {
  inRegion(region);
  expect(readTypedDay(text)).toBe(expected);
});

test('a date is no day until its year is whole', () => {
  inRegion('US');
  const text = '06/03/2027';
  for (let length = 1; length < text.length; length++) expect(readTypedDay(text.slice(0, length))).toBe('unreadable');
});

test.each(['US', 'GB', 'DE', 'SE', 'CA', 'JP', 'KR', 'IN', 'ZA'])(
  'every day reads back as it is shown in %s',
  (region) => {
    inRegion(region);
    const readsBack = (day) => readTypedDay(formatDay(day, 'numeric')) === day;
    fc.assert(fc.property(fc.integer({ min: FIRST_DAY, max: LAST_DAY }), readsBack), { seed: 1 });
  },
);
