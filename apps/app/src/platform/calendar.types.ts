import type { CalendarRefusal, CalendarWarning } from '@team-gantt/core/formats/ics/read-calendar';
import type { DayRange } from '@team-gantt/core/model/day';
import type { CalendarEvent } from '@team-gantt/core/model/events';
import type { PickedFile } from './files.types';

export type CalendarAccess = 'unasked' | 'denied' | 'granted';

export interface CalendarInfo {
  id: string;
  name: string;
  /** The account on a phone, and the file's name in a browser. */
  origin: string;
  color?: string;
  /** When the file was added, in milliseconds. */
  addedAt?: number;
}

export interface AddedCalendar {
  name: string;
  /** Whether it took the place of an earlier export of the same calendar. */
  replaced: boolean;
  warnings: CalendarWarning[];
}

/** Failures to store reject with a `StorageError`, and change nothing. */
export interface CalendarFiles {
  add(file: PickedFile): Promise<AddedCalendar | CalendarRefusal>;
  remove(id: string): Promise<void>;
}

/** The user's own calendars, read-only: the system's on a phone, and picked files in a browser. */
export interface CalendarSource {
  /** Android does not tell a refusal from a question never asked, so the caller remembers. */
  access(askedBefore: boolean): Promise<CalendarAccess>;
  requestAccess(): Promise<void>;
  openSettings(): Promise<void>;
  calendars(): Promise<CalendarInfo[]>;
  /** The occurrences that touch the range, in any order. */
  events(calendarIds: readonly string[], range: DayRange): Promise<CalendarEvent[]>;
  /** Calls back when any of the above may have changed. */
  onChange(listener: () => void): void;
  /** Null on phones. */
  files: CalendarFiles | null;
}

/** Over a thousand events a day would exhaust memory long before they could be drawn. */
export const MAX_EVENTS_PER_QUARTER = 100_000;

export class TooManyEvents extends Error {}
