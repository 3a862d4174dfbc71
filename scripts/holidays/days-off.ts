import { HOLIDAY_YEARS, type HolidayNames } from '@team-gantt/core/formats/holidays';
import { fromIso, MS_PER_DAY, partsOf, type Day } from '@team-gantt/core/model/day';
import Holidays from 'date-holidays';
import corrections from './corrections.json';

export interface DayOff extends HolidayNames {
  day: Day;
}

interface Correction {
  /** The subdivision whose holidays stand for the whole country. */
  follows?: string;
  add?: { name: string; localName?: string; dates: string }[];
  drop?: { name: string; dates: string }[];
}

const CORRECTIONS: Record<string, Correction> = corrections;

function dayFrom(iso: string): Day {
  const day = fromIso(iso);
  if (day === null) throw new Error(`"${iso}" is not a date`);
  return day;
}

function published(country: string, state: string | undefined): DayOff[] {
  // In UTC every day has 24 hours.
  const options = { types: ['public' as const], timezone: 'UTC' };
  const local = new Holidays({ country, state }, options);
  const english = new Holidays({ country, state }, options);
  english.setLanguages(['en', ...local.getLanguages()]);

  const found: DayOff[] = [];
  // A holiday of the year before can run into January.
  for (let year = HOLIDAY_YEARS.first - 1; year <= HOLIDAY_YEARS.last; year++) {
    const names = new Map(english.getHolidays(year).map(({ rule, date, name }) => [rule + date, name]));
    for (const { rule, date, name: localName, start, end } of local.getHolidays(year)) {
      // Rounding down leaves out free afternoons, and the evening on which a lunar holiday begins.
      const length = Math.floor((end.getTime() - start.getTime()) / MS_PER_DAY);
      const name = names.get(rule + date) ?? localName;
      for (let i = 0; i < length; i++) found.push({ day: dayFrom(date.slice(0, 10)) + i, localName, name });
    }
  }
  return found.filter(({ day }) => partsOf(day).year >= HOLIDAY_YEARS.first && partsOf(day).year <= HOLIDAY_YEARS.last);
}

/** The public holidays of a country or one of its subdivisions, corrected, with an entry per day. */
export function daysOff(country: string, subdivision?: string): DayOff[] {
  const { follows, add = [], drop = [] } = CORRECTIONS[country] ?? {};
  const kept = published(country, subdivision ?? follows).filter(
    ({ day, name }) => !drop.some((wrong) => wrong.name === name && wrong.dates.split(' ').map(dayFrom).includes(day)),
  );
  const added = add.flatMap(({ name, localName = name, dates }) =>
    dates.split(' ').map((date) => ({ day: dayFrom(date), localName, name })),
  );
  return [...kept, ...added];
}
