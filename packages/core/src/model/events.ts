import type { Day, DayRange } from './day';

/** One occurrence of an event in the user's own calendar. It is shown, and never synced. */
export interface CalendarEvent extends DayRange {
  /** Unique among occurrences, and the same each time the occurrence is read. */
  key: string;
  /** Empty when the event has none. */
  title: string;
  allDay: boolean;
  /** Instants in milliseconds. All-day events have their first midnight and the midnight after, in UTC. */
  start: number;
  end: number;
}

/** The days from one instant to another. An event that ends at midnight does not reach the next day. */
export const daysBetween = (start: number, end: number, dayAt: (instant: number) => Day): DayRange => ({
  firstDay: dayAt(start),
  lastDay: dayAt(Math.max(start, end - 1)),
});

export const touches = (a: DayRange, b: DayRange): boolean => a.firstDay <= b.lastDay && b.firstDay <= a.lastDay;

/** By first day; within a day all-day events lead, then by time, the longer first. */
export const compareEvents = (a: CalendarEvent, b: CalendarEvent): number =>
  a.firstDay - b.firstDay ||
  Number(b.allDay) - Number(a.allDay) ||
  a.start - b.start ||
  b.end - a.end ||
  Number(a.key > b.key) - Number(a.key < b.key);
