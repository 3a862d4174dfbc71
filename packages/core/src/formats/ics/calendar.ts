// A calendar file boiled down to what the planner shows. It is plain JSON, which browsers store as it is:
// raise CALENDAR_VERSION with any change to these types.
import type { Day, Weekday } from '../../model/day';

export const CALENDAR_VERSION = 1;

/** What a clock on the wall shows, as the milliseconds at which a clock in UTC would show the same. */
export type WallTime = number;

/** A zone's offset from UTC in milliseconds, from each instant on. In order, and never empty. */
export type Transitions = [instant: number, offset: number][];

/** An IANA name, or the index of a zone that the file defines. Null is the viewer's own zone. */
export type ZoneRef = string | number | null;

export type Frequency = 'YEARLY' | 'MONTHLY' | 'WEEKLY' | 'DAILY' | 'HOURLY' | 'MINUTELY' | 'SECONDLY';

/** An RRULE with the parts that its start implies filled in, and its COUNT turned into `until`. */
export interface Rule {
  frequency: Frequency;
  interval: number;
  until: WallTime;
  weekStart: Weekday;
  months?: number[];
  weekNumbers?: number[];
  yearDays?: number[];
  monthDays?: number[];
  /** `nth` counts from the end when negative, and is 0 for every such weekday. */
  weekdays?: [weekday: Weekday, nth: number][];
  hours?: number[];
  minutes?: number[];
  seconds?: number[];
  positions?: number[];
}

/** The starts of a repeating event, in the event's zone. */
export interface Repeat {
  /** Where the rules count from. */
  origin: WallTime;
  rules: Rule[];
  dates: WallTime[];
  except: WallTime[];
  exceptDays: Day[];
  /** "This and following" edits cut a series into parts. A part runs from here to `last`, moved by `shift`. */
  first: WallTime;
  last: WallTime;
  shift: number;
}

export interface Length {
  /** On the wall clock, so that an evening which ends at midnight does so on the night the clocks change too. */
  wall: number;
  /** Elapsed time, added after that. */
  exact: number;
}

export interface Entry {
  title: string;
  allDay: boolean;
  zone: ZoneRef;
  length: Length;
  when: WallTime | Repeat;
}

export interface Calendar {
  zones: Transitions[];
  entries: Entry[];
}
