import { LAST_DAY, partsOf, weekdayOf, type Day } from '../../model/day';
import { DEFAULTS } from '../../model/defaults';
import { weekdayBit, WorkingCalendar } from '../../rules/working-days';
import type { Attribute } from '../xml/read-xml';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const EVERY_DAY = 0b1111111;

/** What a GanttProject file says of its working days. */
export class GanCalendar {
  private week: number = DEFAULTS.workDays;
  private worksWeekends = false;
  /** Whether a day is worked, by `year-month-day`. One that comes every year has the year 0. */
  private readonly exceptions = new Map<string, boolean>();

  get workDays(): number {
    return this.worksWeekends ? EVERY_DAY : this.week || DEFAULTS.workDays;
  }

  get hasExceptions(): boolean {
    return this.exceptions.size > 0;
  }

  /** Takes each element inside `calendars`. */
  read(name: string, attribute: Attribute): void {
    if (name === 'default-week') {
      // 1 marks a day off.
      this.week = WEEKDAYS.reduce((bits, day, index) => bits | (attribute(day) === '1' ? 0 : weekdayBit(index)), 0);
    } else if (name === 'only-show-weekends') this.worksWeekends = attribute('value') === 'true';
    else if (name === 'date' && attribute('type') !== 'NEUTRAL') {
      const key = ['year', 'month', 'date'].map((part) => Number(attribute(part))).join('-');
      this.exceptions.set(key, attribute('type') === 'WORKING_DAY');
    }
  }

  /** The calendar in which the durations count, for the days from `first` on. */
  from(first: Day): WorkingCalendar {
    if (!this.hasExceptions) return new WorkingCalendar(this.workDays);
    // A weekend can be declared a working day, so every day off is listed by itself.
    const daysOff: Day[] = [];
    for (let day = first; day <= LAST_DAY; day++) if (!this.isWorking(day)) daysOff.push(day);
    return new WorkingCalendar(EVERY_DAY, daysOff);
  }

  private isWorking(date: Day): boolean {
    const { year, month, day } = partsOf(date);
    const exception = this.exceptions.get(`${year}-${month}-${day}`) ?? this.exceptions.get(`0-${month}-${day}`);
    return exception ?? (this.workDays & weekdayBit(weekdayOf(date))) !== 0;
  }
}
