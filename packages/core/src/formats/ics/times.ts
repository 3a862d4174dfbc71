import ICAL from 'ical.js';
import { dayOf, MS_PER_DAY, partsOf } from '../../model/day';
import type { Length, WallTime } from './calendar';

export interface WrittenTime {
  wall: WallTime;
  isDate: boolean;
  isUtc: boolean;
}

// A date without VALUE=DATE comes out of ical.js as `2027-06-03T::`.
const JCAL_TIME = /^(\d{4})-(\d\d)-(\d\d)(?:T(?:::|([01]\d|2[0-4]):([0-5]\d):([0-5]\d|60)?(Z)?))?$/;

/** Throws for anything but a real date or time. */
export function readTime(value: unknown): WrittenTime {
  const [, year, month, date, hour, minute = 0, second = 0, utc] = JCAL_TIME.exec(String(value)) ?? [];
  const day = dayOf(Number(year), Number(month), Number(date));
  if (partsOf(day).month !== Number(month)) throw new Error('Not a date');
  const seconds = Number(hour ?? 0) * 3600 + Number(minute) * 60 + Number(second);
  return { wall: day * MS_PER_DAY + seconds * 1000, isDate: hour === undefined, isUtc: utc !== undefined };
}

const LONGEST = 10_000 * 365 * MS_PER_DAY;

export function readDuration(value: unknown): Length {
  const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(String(value));
  if (isNegative) return { wall: 0, exact: 0 };
  const length = { wall: (weeks * 7 + days) * MS_PER_DAY, exact: (hours * 3600 + minutes * 60 + seconds) * 1000 };
  if (!(length.wall >= 0 && length.exact >= 0 && length.wall + length.exact < LONGEST))
    throw new Error('Not a duration');
  return length;
}
