import { partsOf, toIso, type Day } from '../model/day';

export const HOLIDAY_YEARS = { first: 2020, last: 2040 } as const;

/** One holiday with every day on which it falls. */
export type HolidayDays = [localName: string, name: string, ...days: Day[]];

/** A country's bundled file. Each subdivision lists only how it differs from the country. */
export interface HolidayFile {
  version: 1;
  holidays: HolidayDays[];
  subdivisions: Record<string, { add: HolidayDays[]; drop: HolidayDays[] }>;
}

export interface HolidayNames {
  localName: string;
  /** In English. */
  name: string;
}

export interface Holiday extends HolidayNames {
  date: string;
  countryCode: string;
}

/** An entry of the bundled list of regions, such as `GB-SCT`, "United Kingdom · Scotland". */
export interface HolidayRegion {
  code: string;
  name: string;
}

/** Language → country → its name. */
export type CountryNames = Record<string, Record<string, string | undefined>>;

export const countryOf = (region: string): string => region.slice(0, 2);

export const eachHoliday = (holidays: readonly HolidayDays[]): (HolidayNames & { day: Day })[] =>
  holidays.flatMap(([localName, name, ...days]) => days.map((day) => ({ day, localName, name })));

export const holidayKey = ({ day, localName, name }: HolidayNames & { day: Day }): string =>
  `${day} ${localName} ${name}`;

function differencesOf(file: HolidayFile, region: string) {
  if (region === countryOf(region)) return { add: [], drop: [] };
  return Object.entries(file.subdivisions).find(([code]) => region.slice(2) === `-${code}`)?.[1];
}

/** The region's days off in order, from its country's file. Holidays that share a day share an entry. */
export function holidaysByDay(file: HolidayFile, region: string): Map<Day, HolidayNames> {
  const byDay = new Map<Day, HolidayNames>();
  const differences = differencesOf(file, region);
  if (!differences) return byDay;

  const dropped = new Set(eachHoliday(differences.drop).map(holidayKey));
  const holidays = eachHoliday([...file.holidays, ...differences.add])
    .filter((holiday) => !dropped.has(holidayKey(holiday)))
    .sort((a, b) => a.day - b.day);
  for (const { day, localName, name } of holidays) {
    const other = byDay.get(day);
    if (!other) byDay.set(day, { localName, name });
    else if (other.name !== name)
      byDay.set(day, { localName: `${other.localName}; ${localName}`, name: `${other.name}; ${name}` });
  }
  return byDay;
}

/** A record per day off. An unknown subdivision or year has none. */
export const holidaysIn = (file: HolidayFile, region: string, year: number): Holiday[] =>
  [...holidaysByDay(file, region)]
    .filter(([day]) => partsOf(day).year === year)
    .map(([day, names]) => ({ date: toIso(day), ...names, countryCode: countryOf(region) }));
