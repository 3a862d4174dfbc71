/** A calendar day with no time zone, counted from 1970-01-01. Date arithmetic is plain addition. */
export type Day = number;

/** Both ends are inclusive. */
export interface DayRange {
  firstDay: Day;
  lastDay: Day;
}

/** `month` is 1 to 12. */
export interface DayParts {
  year: number;
  month: number;
  day: number;
}

/** 0 is Sunday. */
export type Weekday = number;

export const MS_PER_DAY = 86_400_000;

/** Parts past their range carry over: month 13 is next January. */
export const dayOf = (year: number, month: number, day: number): Day => Date.UTC(year, month - 1, day) / MS_PER_DAY;

export const FIRST_YEAR = 1970;
export const LAST_YEAR = 2199;
export const FIRST_DAY = dayOf(FIRST_YEAR, 1, 1);
export const LAST_DAY = dayOf(LAST_YEAR, 12, 31);

/** The day's midnight in UTC: format it with `timeZone: 'UTC'`. */
export const utcMidnight = (day: Day): Date => new Date(day * MS_PER_DAY);

export function partsOf(day: Day): DayParts {
  const date = utcMidnight(day);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** Null for a date that does not exist (February 31) or lies outside the supported years. */
export function validDay({ year, month, day }: DayParts): Day | null {
  if (year < FIRST_YEAR || year > LAST_YEAR) return null;
  const result = dayOf(year, month, day);
  const parts = partsOf(result);
  return parts.month === month && parts.day === day ? result : null;
}

export const toIso = (day: Day): string => utcMidnight(day).toISOString().slice(0, 10);

export function fromIso(text: string): Day | null {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return match && validDay({ year: Number(match[1]), month: Number(match[2]), day: Number(match[3]) });
}

/** The day that the device's own clock shows at an instant. */
export const localDay = (instant: Date): Day => dayOf(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());

/** The instant at which the day begins in the device's zone. */
export function localMidnight(day: Day): Date {
  const parts = partsOf(day);
  return new Date(parts.year, parts.month - 1, parts.day);
}

export const weekdayOf = (day: Day): Weekday => (((day + 4) % 7) + 7) % 7;

export const isWeekend = (day: Day): boolean => weekdayOf(day + 1) < 2;

export const startOfWeek = (day: Day, weekStart: Weekday): Day => day - weekdayOf(day - weekStart);

export function startOfMonth(day: Day, monthsLater = 0): Day {
  const { year, month } = partsOf(day);
  return dayOf(year, month + monthsLater, 1);
}

export const startOfQuarter = (day: Day, quartersLater = 0): Day =>
  startOfMonth(day, 3 * quartersLater - ((partsOf(day).month - 1) % 3));

export const clampDay = (day: Day): Day => Math.min(LAST_DAY, Math.max(FIRST_DAY, day));
