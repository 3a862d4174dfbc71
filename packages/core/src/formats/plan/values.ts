/** Single values, as the formats with a structure of their own write them. */
import { FIRST_DAY, FIRST_YEAR, fromIso, LAST_DAY, LAST_YEAR, type Day } from '../../model/day';
import type { Dates } from '../../model/records';
import type { WorkingCalendar } from '../../rules/working-days';
import { badYear, refuse } from './refusal';
import type { Spot, WarningLog } from './warnings';

export type IdKey = string | number;

/** A file's id as a key. Most are counts, and a large map finds a number many times faster than a new string. */
export const idKey = (id: string): IdKey => (/^[1-9]\d{0,8}$/.test(id) ? Number(id) : id);

/** 99.6% is not done. */
export const wholePercent = (percent: number): number => (percent < 100 ? Math.min(99, Math.round(percent)) : 100);

export function readPercent({ row, text }: Spot): number {
  const percent = Number(text);
  return percent >= 0 && percent <= 100 ? wholePercent(percent) : refuse({ code: 'bad_progress', row, text });
}

function isoDay({ row, text }: Spot): Day {
  const [date = ''] = text.split(/[T Z]/, 1);
  const day = fromIso(date);
  if (day !== null) return day;
  const year = Number(/^(\d{4,})-/.exec(date)?.[1]);
  return refuse(year < FIRST_YEAR || year > LAST_YEAR ? badYear({ row, text }) : { code: 'bad_date', row, text });
}

/** The day of an ISO date or time as written, whatever its zone. Undefined for no text. */
export type ReadDay = (spot: Spot) => Day | undefined;

/** It remembers, since a long plan has the same dates many times over. */
export function dayReader(): ReadDay {
  const known = new Map<string, Day>();
  return (spot) => {
    const date = spot.text.slice(0, 'YYYY-MM-DDT'.length);
    return known.get(date) ?? (date ? known.set(date, isoDay(spot)).get(date) : undefined);
  };
}

/** `days` working days, one at least, from a start or up to an end. `spot` is where the file gives that number. */
export function datesFrom(day: Day, end: 'start' | 'end', days: number, calendar: WorkingCalendar, spot: Spot): Dates {
  const length = Math.ceil(days);
  const other = length <= 1 ? day : end === 'start' ? calendar.add(day - 1, length) : calendar.add(day + 1, -length);
  if (!(other >= FIRST_DAY && other <= LAST_DAY)) refuse(badYear(spot));
  return { startDate: Math.min(day, other), endDate: Math.max(day, other) };
}

/** A task with no name may have links and subtasks, so it stays, under its number. */
export function readTitle({ row, text }: Spot, warnings: WarningLog): string {
  if (text.includes('\uFFFD')) refuse({ code: 'bad_encoding', row });
  if (text.trim() !== '') return text.trim();
  warnings.add('untitled', row, `#${row}`);
  return `#${row}`;
}
