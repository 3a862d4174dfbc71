// Expands recurrence rules (RFC 5545, 3.3.10) within a window, at a cost that depends on the window alone.
// The iterator of ical.js starts from the first occurrence each time, never returns from a rule that has no
// match, and gets BYWEEKNO, BYSETPOS and February 29 wrong.
import { dayOf, MS_PER_DAY, partsOf, startOfWeek, weekdayOf, type Day } from '../../model/day';
import type { Frequency, Rule, WallTime } from './calendar';
import { dayOfWall } from './zones';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const UNITS: Partial<Record<Frequency, number>> = { HOURLY: HOUR, MINUTELY: MINUTE, SECONDLY: SECOND };

const modulo = (value: number, divisor: number) => ((value % divisor) + divisor) % divisor;

/** Numbers the years, months, weeks or days that a rule steps through. */
function periodsOf({ frequency, weekStart }: Rule): { at(day: Day): number; firstDay(period: number): Day } {
  switch (frequency) {
    case 'YEARLY':
      return { at: (day) => partsOf(day).year, firstDay: (year) => dayOf(year, 1, 1) };
    case 'MONTHLY':
      return {
        at: (day) => (partsOf(day).year - 1970) * 12 + partsOf(day).month,
        firstDay: (month) => dayOf(1970, month, 1),
      };
    case 'WEEKLY': {
      const weekZero = startOfWeek(0, weekStart);
      return { at: (day) => Math.floor((day - weekZero) / 7), firstDay: (week) => weekZero + week * 7 };
    }
    default:
      return { at: (day) => day, firstDay: (day) => day };
  }
}

/** Whether the day is the nth of the days (or weeks) from `first` up to `next`, counted from either end. */
const isNth = (nth: number, day: Day, first: Day, next: Day, unit = 1) =>
  nth > 0 ? Math.floor((day - first) / unit) === nth - 1 : Math.floor((next - 1 - day) / unit) === -nth - 1;

function isInWeek(week: number, day: Day, rule: Rule): boolean {
  // A week belongs to the year that holds its fourth day.
  const fourth = startOfWeek(day, rule.weekStart) + 3;
  const { year } = partsOf(fourth);
  return isNth(week, fourth, dayOf(year, 1, 1), dayOf(year + 1, 1, 1), 7);
}

function fallsOn(rule: Rule, day: Day): boolean {
  const { months, weekNumbers, yearDays, monthDays, weekdays } = rule;
  const weekday = weekdayOf(day);
  if (weekdays && !weekdays.some(([wanted]) => wanted === weekday)) return false;
  const { year, month } = partsOf(day);
  if (months && !months.includes(month)) return false;

  const ofMonth = (nth: number, unit = 1) => isNth(nth, day, dayOf(year, month, 1), dayOf(year, month + 1, 1), unit);
  const ofYear = (nth: number, unit = 1) => isNth(nth, day, dayOf(year, 1, 1), dayOf(year + 1, 1, 1), unit);
  const ofPeriod = rule.frequency === 'YEARLY' && !months ? ofYear : ofMonth;
  return (
    (monthDays?.some((nth) => ofMonth(nth)) ?? true) &&
    (yearDays?.some((nth) => ofYear(nth)) ?? true) &&
    (weekNumbers?.some((week) => isInWeek(week, day, rule)) ?? true) &&
    (weekdays?.some(([wanted, nth]) => wanted === weekday && (nth === 0 || ofPeriod(nth, 7))) ?? true)
  );
}

const clockParts = (rule: Rule) => [
  { unit: HOUR, within: MS_PER_DAY, values: rule.hours },
  { unit: MINUTE, within: HOUR, values: rule.minutes },
  { unit: SECOND, within: MINUTE, values: rule.seconds },
];

/** The most times of one day that have to be looked at. */
export function timesPerDay(rule: Rule): number {
  const unit = UNITS[rule.frequency] ?? MS_PER_DAY;
  return clockParts(rule)
    .filter((part) => part.unit < unit)
    .reduce((count, { values }) => count * (values?.length ?? 1), Math.ceil(MS_PER_DAY / unit / rule.interval));
}

function timesOn(day: Day, rule: Rule, origin: WallTime): WallTime[] {
  const unit = UNITS[rule.frequency] ?? MS_PER_DAY;
  const step = unit === MS_PER_DAY ? unit : unit * rule.interval;
  const midnight = day * MS_PER_DAY;
  let times: WallTime[] = [];
  for (let time = modulo(origin - modulo(origin, unit) - midnight, step); time < MS_PER_DAY; time += step)
    times.push(midnight + time);

  // A part finer than the frequency adds times, and any other filters them.
  for (const part of clockParts(rule)) {
    const valueAt = (time: WallTime) => Math.floor(modulo(time, part.within) / part.unit);
    const { values } = part;
    if (part.unit < unit)
      times = times.flatMap((time) => (values ?? [valueAt(origin)]).map((value) => time + value * part.unit));
    else if (values) times = times.filter((time) => values.includes(valueAt(time)));
  }
  return times;
}

/** The rule's starts from `from` to `to`, both inclusive, in order. */
export function* ruleStarts(rule: Rule, origin: WallTime, from: WallTime, to: WallTime): Generator<WallTime> {
  const first = Math.max(from, origin);
  const last = Math.min(to, rule.until);
  if (first > last) return;

  const { positions } = rule;
  const periods = periodsOf(rule);
  const step = UNITS[rule.frequency] ? 1 : rule.interval;
  const [firstDay, lastDay] = [dayOfWall(first), dayOfWall(last)];
  const lastPeriod = periods.at(lastDay);
  let period = periods.at(firstDay) + modulo(periods.at(dayOfWall(origin)) - periods.at(firstDay), step);
  for (; period <= lastPeriod; period += step) {
    let [day, next] = [periods.firstDay(period), periods.firstDay(period + 1)];
    // Positions count within the whole period, so only without them can it be cut to the window.
    if (!positions) [day, next] = [Math.max(day, firstDay), Math.min(next, lastDay + 1)];
    const times: WallTime[] = [];
    while (day < next) {
      const { year, month } = partsOf(day);
      const end = Math.min(next, dayOf(year, month + 1, 1));
      if (rule.months?.includes(month) === false) day = end;
      for (; day < end; day++) if (fallsOn(rule, day)) times.push(...timesOn(day, rule, origin));
    }

    for (const [index, time] of times.entries()) {
      const picked = positions?.some((nth) => isNth(nth, index, 0, times.length)) ?? true;
      if (picked && time >= first && time <= last) yield time;
    }
  }
}
