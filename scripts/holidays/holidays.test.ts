import { existsSync, readFileSync } from 'node:fs';
import { HOLIDAY_YEARS } from '@team-gantt/core/formats/holidays';
import { describe, expect, test } from 'vitest';
import { HOLIDAY_COUNTRIES } from '../../apps/app/src/platform/holiday-index/countries';
import { bundledFile, bundledHolidays, HOLIDAYS_FOLDER } from './bundled';
import { countryFile } from './country-file';

const SAMPLES = new URL('../../../shared/samples/holidays/', import.meta.url);
const dates = (region, year) => bundledHolidays(region, year).map(({ date }) => date);

test('a record has the date, both names and the country', () => {
  expect(bundledHolidays('DE-BY', 2027)).toContainEqual({
    date: '2027-01-06',
    localName: 'Heilige Drei Könige',
    name: 'Epiphany',
    countryCode: 'DE',
  });
  expect(dates('DE', 2027)).not.toContain('2027-01-06');
});

test('a subdivision can lack a holiday of its country', () => {
  expect(dates('GB', 2026)).toEqual(expect.arrayContaining(['2026-04-06', '2026-08-31']));
  expect(dates('GB-SCT', 2026)).toContain('2026-08-03');
  expect(dates('GB-SCT', 2026)).not.toContain('2026-04-06');
  expect(dates('GB-SCT', 2026)).not.toContain('2026-08-31');
});

test('a holiday of several days has a record for each, also across New Year', () => {
  const eid = bundledHolidays('TR', 2026).filter(({ localName }) => localName === 'Ramazan Bayramı');
  expect(eid.map(({ date }) => date)).toEqual(['2026-03-20', '2026-03-21', '2026-03-22']);
  expect(dates('SZ', 2020)).toContain('2020-01-02');
});

test('two holidays on one day are one record', () => {
  const [record, ...more] = bundledHolidays('KR', 2025).filter(({ date }) => date === '2025-05-05');
  expect(record.name).toBe('Buddha’s Birthday; Children’s Day');
  expect(more).toEqual([]);
});

test('a free afternoon is not a day off', () => {
  expect(dates('IS', 2026)).not.toContain('2026-12-24');
});

test('Korea is corrected beyond the published years', () => {
  expect(dates('KR', 2032)).toEqual(expect.arrayContaining(['2032-05-01', '2032-05-03']));
  expect(dates('KR', 2033)).toContain('2033-09-08');
  expect(dates('KR', 2033)).not.toContain('2033-10-07');
});

test.each([
  ['XX', 2026],
  ['GB-XXX', 2026],
  ['GB-constructor', 2026],
  ['GBSCT', 2026],
  ['', 2026],
  ['GB', 2019],
  ['GB', 2041],
])('%s has no holidays in %i', (region, year) => {
  expect(bundledHolidays(region, year)).toEqual([]);
});

test('every listed region has holidays in the first and the last year', () => {
  const regions = JSON.parse(readFileSync(new URL('regions.json', HOLIDAYS_FOLDER), 'utf8')).map(({ code }) => code);
  const lacking = regions.filter((code) => Object.values(HOLIDAY_YEARS).some((year) => !dates(code, year).length));
  expect(lacking).toEqual([]);
  expect(regions.filter((code) => code.length === 2).sort()).toEqual([...HOLIDAY_COUNTRIES].sort());
});

test.each(['GB', 'IN', 'KR'])('the committed file of %s is what the script writes', (country) => {
  const file = bundledFile(country);
  expect(countryFile(country, Object.keys(file.subdivisions))).toEqual(file);
});

describe.skipIf(!existsSync(SAMPLES))('published tables', () => {
  const read = (name) => readFileSync(new URL(name, SAMPLES), 'utf8');

  test('every official day of 2025 to 2027 is there, and no other working day', () => {
    for (const [region, official] of Object.entries(JSON.parse(read('official-2025-2027.json')))) {
      const ours = [2025, 2026, 2027].flatMap((year) => dates(region, year));
      expect(ours, region).toEqual(expect.arrayContaining(official));
      // The United Kingdom's table lists only the substitute of a holiday that falls on a weekend.
      const extra = ours.filter((date) => !official.includes(date) && new Date(date).getUTCDay() % 6 !== 0);
      expect(extra, region).toEqual([]);
    }
  });

  test('every national holiday of India is there, in its states too', () => {
    const table = read('india-2020-2035.tsv').match(/^\d{4}-\d\d-\d\d/gm);
    expect(table.length).toBeGreaterThan(250);
    for (const region of ['IN', 'IN-KA'])
      expect(table.filter((date) => !dates(region, Number(date.slice(0, 4))).includes(date))).toEqual([]);
  });
});
