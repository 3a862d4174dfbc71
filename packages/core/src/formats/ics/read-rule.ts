import * as z from 'zod/mini';
import { LAST_DAY, MS_PER_DAY, partsOf, weekdayOf } from '../../model/day';
import type { Rule, WallTime } from './calendar';
import type { Property } from './components';
import { ruleStarts, timesPerDay } from './recurrence';
import { readTime, type WrittenTime } from './times';
import { dayOfWall } from './zones';

export const END_OF_TIME: WallTime = (LAST_DAY + 3) * MS_PER_DAY;

/** Every quarter of an hour. More than that cannot be told apart on an axis of days. */
const MAX_TIMES_PER_DAY = 96;

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

// ical.js gives a lone value bare.
const list = <T>(item: z.ZodMiniType<T>) =>
  z.optional(
    z.pipe(
      z.transform((value): unknown => [value].flat()),
      z.array(item),
    ),
  );

const jcalRule = z.object({
  freq: z.enum(['YEARLY', 'MONTHLY', 'WEEKLY', 'DAILY', 'HOURLY', 'MINUTELY', 'SECONDLY']),
  rscale: z.optional(z.literal('GREGORIAN')),
  skip: z.optional(z.literal('OMIT')),
  interval: z.optional(z.int()),
  count: z.optional(z.int()),
  until: z.optional(z.string()),
  /** 1 is Sunday. */
  wkst: z.optional(z.int()),
  byday: list(z.string()),
  bymonth: list(z.int()),
  byweekno: list(z.int()),
  byyearday: list(z.int()),
  bymonthday: list(z.int()),
  byhour: list(z.int()),
  byminute: list(z.int()),
  bysecond: list(z.int()),
  bysetpos: list(z.int()),
});

const ascending = (values?: number[]) => values && [...new Set(values)].sort((a, b) => a - b);

/** A rule that names no days repeats on the day of its start. */
function withImpliedDays(rule: Rule, origin: WallTime): Rule {
  if (rule.weekdays || rule.monthDays || rule.yearDays) return rule;
  const { month, day } = partsOf(dayOfWall(origin));
  if (rule.frequency === 'WEEKLY' || rule.weekNumbers)
    return { ...rule, weekdays: [[weekdayOf(dayOfWall(origin)), 0]] };
  if (rule.frequency === 'MONTHLY') return { ...rule, monthDays: [day] };
  return rule.frequency === 'YEARLY' ? { ...rule, months: rule.months ?? [month], monthDays: [day] } : rule;
}

/** The start counts as the first, whether or not it fits the rule. */
function lastOfCount(rule: Rule, origin: WallTime, count: number): WallTime {
  let [last, left] = [origin, count - 1];
  for (const time of ruleStarts(rule, origin, origin + 1, END_OF_TIME)) {
    if (left-- <= 0) break;
    last = time;
  }
  return last;
}

/** Reads an RRULE, or throws if it is malformed or cannot be followed. `wallOf` puts UNTIL in the series' zone. */
export function readRule({ values }: Property, origin: WallTime, wallOf: (time: WrittenTime) => WallTime): Rule {
  const parts = jcalRule.parse(values[0]);
  const until = parts.until ? readTime(parts.until) : null;
  const countsWeekdays = parts.freq === 'MONTHLY' || parts.freq === 'YEARLY';
  const written: Rule = {
    frequency: parts.freq,
    interval: parts.interval ?? 1,
    until: !until ? END_OF_TIME : until.isDate ? until.wall + MS_PER_DAY - 1 : wallOf(until),
    weekStart: (parts.wkst ?? 2) - 1,
    months: ascending(parts.bymonth),
    weekNumbers: ascending(parts.byweekno),
    yearDays: ascending(parts.byyearday),
    monthDays: ascending(parts.bymonthday),
    weekdays:
      parts.byday &&
      [...new Set(parts.byday)].map((text) => [
        WEEKDAYS.indexOf(text.slice(-2)),
        countsWeekdays ? Number(text.slice(0, -2)) : 0,
      ]),
    hours: ascending(parts.byhour),
    minutes: ascending(parts.byminute),
    seconds: ascending(parts.bysecond),
    positions: ascending(parts.bysetpos),
  };
  const rule = withImpliedDays(written, origin);

  if (timesPerDay(rule) > MAX_TIMES_PER_DAY) throw new Error('The rule repeats too often');
  if (rule.positions && /HOUR|MINUTE|SECOND/.test(rule.frequency)) throw new Error('BYSETPOS within hours');
  // Some programs write COUNT=0 or -1 for no count.
  return (parts.count ?? 0) > 0 ? { ...rule, until: lastOfCount(rule, origin, parts.count ?? 0) } : rule;
}
