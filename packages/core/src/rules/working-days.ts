import type { Day, Weekday } from '../model/day';
import { DEFAULTS } from '../model/defaults';
import type { Dates } from '../model/records';
import { firstIndexWhere } from './order';

/** 1969-12-29. */
const A_MONDAY = -3;

/** The weekday's bit in a project's `workDays`. */
export const weekdayBit = (weekday: Weekday): number => 1 << ((weekday + 6) % 7);

/** A project's working week, less its holidays. Counting takes constant time, and finding a day a binary search. */
export class WorkingCalendar {
  /** The week's working days, as days after its Monday. */
  private readonly offsets: number[] = [];
  /** For each day from Monday on, how many working days of its week come before it. */
  private readonly earlier: number[] = [];
  private readonly firstHoliday: Day;
  /** For each day from the first holiday to the day after the last, how many working days they have taken before it. */
  private readonly taken: Int32Array;
  /** For each holiday that takes one, the rank of the working day after it. */
  private readonly holidayRanks: number[];

  constructor(
    readonly workDays: number = DEFAULTS.workDays,
    holidays: Iterable<Day> = [],
  ) {
    for (let offset = 0; offset < 7; offset++) {
      this.earlier.push(this.offsets.length);
      if (workDays & (1 << offset)) this.offsets.push(offset);
    }
    const days = [...new Set(holidays)]
      .filter((day) => this.rankInWeeks(day + 1) > this.rankInWeeks(day))
      .sort((a, b) => a - b);
    const first = (this.firstHoliday = days[0] ?? 0);
    this.taken = new Int32Array((days.at(-1) ?? first) - first + 2);
    days.forEach((day, i) => this.taken.fill(i + 1, day + 1 - first, (days[i + 1] ?? Infinity) + 1 - first));
    this.holidayRanks = days.map((day, passed) => this.rankInWeeks(day) - passed);
  }

  isWorking(day: Day): boolean {
    return this.count(day, day) === 1;
  }

  /** The working days from `first` to `last`, both included. It is 0 when `last` comes first. */
  count(first: Day, last: Day): number {
    return last < first ? 0 : this.rank(last + 1) - this.rank(first);
  }

  /** The day itself if it is a working day, or else the next one that is. */
  onOrAfter(day: Day): Day {
    return this.dayAt(this.rank(day));
  }

  /** The `count`th working day after the day, or before it when negative. With 0 it is the day, working or not. */
  add(day: Day, count: number): Day {
    if (count === 0) return day;
    return this.dayAt(count > 0 ? this.rank(day + 1) + count - 1 : this.rank(day) + count);
  }

  /** A task's working length. One that lies wholly on days off is worked on them, so then each of them counts. */
  lengthOf({ startDate, endDate }: Dates): number {
    return this.count(startDate, endDate) || endDate - startDate + 1;
  }

  /** A span of `length` working days that starts on the day, or on the next working day. */
  span(day: Day, length: number): Dates {
    const rank = this.rank(day);
    return { startDate: this.dayAt(rank), endDate: this.dayAt(rank + length - 1) };
  }

  private rankInWeeks(day: Day): number {
    const weeks = Math.floor((day - A_MONDAY) / 7);
    return weeks * this.offsets.length + this.earlier[day - A_MONDAY - weeks * 7]!;
  }

  /** Working days are numbered in order. A day off has the number of the next one. */
  private rank(day: Day): number {
    return this.rankInWeeks(day) - this.taken[Math.max(0, Math.min(this.taken.length - 1, day - this.firstHoliday))]!;
  }

  private dayAt(rank: number): Day {
    const inWeeks = rank + firstIndexWhere(this.holidayRanks, (next) => next > rank);
    const weeks = Math.floor(inWeeks / this.offsets.length);
    return A_MONDAY + weeks * 7 + this.offsets[inWeeks - weeks * this.offsets.length]!;
  }
}
