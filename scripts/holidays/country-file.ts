import { holidayKey, type HolidayDays, type HolidayFile } from '@team-gantt/core/formats/holidays';
import { daysOff, type DayOff } from './days-off';

function grouped(days: readonly DayOff[]): HolidayDays[] {
  const byName = new Map<string, HolidayDays>();
  for (const { day, localName, name } of new Map(days.map((day) => [holidayKey(day), day])).values()) {
    const key = `${localName}\n${name}`;
    const entry = byName.get(key) ?? [localName, name];
    entry.push(day);
    byName.set(key, entry);
  }
  return [...byName.values()];
}

function without(days: readonly DayOff[], others: readonly DayOff[]): DayOff[] {
  const keys = new Set(others.map(holidayKey));
  return days.filter((day) => !keys.has(holidayKey(day)));
}

export function countryFile(country: string, subdivisionCodes: readonly string[]): HolidayFile {
  const national = daysOff(country);
  const subdivisions: HolidayFile['subdivisions'] = {};
  for (const code of subdivisionCodes) {
    const local = daysOff(country, code);
    subdivisions[code] = { add: grouped(without(local, national)), drop: grouped(without(national, local)) };
  }
  return { version: 1, holidays: grouped(national), subdivisions };
}
