import { existsSync, readFileSync } from 'node:fs';
import { countryOf, holidaysIn, type Holiday, type HolidayFile } from '@team-gantt/core/formats/holidays';

export const HOLIDAYS_FOLDER = new URL('../../apps/app/public/holidays/', import.meta.url);

export function bundledFile(country: string): HolidayFile | null {
  const url = new URL(`${country}.json`, HOLIDAYS_FOLDER);
  return /^[A-Z]{2}$/.test(country) && existsSync(url) ? JSON.parse(readFileSync(url, 'utf8')) : null;
}

/** What the app shows for a region and year. */
export function bundledHolidays(region: string, year: number): Holiday[] {
  const file = bundledFile(countryOf(region));
  return file ? holidaysIn(file, region, year) : [];
}
