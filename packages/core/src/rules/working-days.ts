import type { Day, Weekday } from '../model/day';
import { DEFAULTS } from '../model/defaults';
import type { Dates } from '../model/records';

/** 1969-12-29. */
const A_MONDAY = -3;

/** The weekday's bit in a project's `workDays`. */
export const weekdayBit = (weekday: Weekday): number => 1 << ((weekday + 6) % 7);

/** Tells from a table how many of some rising whole numbers are no greater than a given one. */
class Tally {
  private readonly before: number;
  private readonly counts: Int32Array;

  constructor(numbers: readonly number[]) {
    const before = (this.before = (numbers[0] ?? 0) - 1);
    this.counts = new Int32Array((numbers.at(-1) ?? before) - before + 1);
    numbers.forEach((number, i) => this.counts.fill(i + 1, number - before, (numbers[i + 1] ?? Infinity) - before));
  }

  upTo(number: number): number {
    return this.counts[Math.max(0, Math.min(this.counts.length - 1, number - this.before))]!;
  }
}

/** A project's working week, less its holidays. Counting and finding a day take constant time. */
export class WorkingCalendar {
  /** The week's working days, as days after its Monday. */
  private readonly offsets: number[] = [];
  /** For each day from Monday on, how many working days of its week come before it. */
  private readonly earlier: number[] = [];
  /** The days after the holidays that take a working day. */
  private readonly holidaysByDay: Tally;
  /** The ranks of the working days after those. */
  private readonly holidaysByRank: Tally;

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
    this.holidaysByDay = new Tally(days.map((day) => day + 1));
    this.holidaysByRank = new Tally(days.map((day, passed) => this.rankInWeeks(day) - passed));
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
    return this.rankInWeeks(day) - this.holidaysByDay.upTo(day);
  }

  private dayAt(rank: number): Day {
    const inWeeks = rank + this.holidaysByRank.upTo(rank);
    const weeks = Math.floor(inWeeks / this.offsets.length);
    return A_MONDAY + weeks * 7 + this.offsets[inWeeks - weeks * this.offsets.length]!;
  }
}
