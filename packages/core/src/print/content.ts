import type { Day } from '../model/day';
import type { Project } from '../model/records';
import type { CriticalPath } from '../rules/critical-path';
import type { Direction } from '../rules/direction';
import type { WorkingCalendar } from '../rules/working-days';

export interface PrintWords {
  /** Of their language, and so of the page and its time axis. Left to right unless given. */
  direction?: Direction;
  columns: { task: string; start: string; end: string; done: string };
  /** Beside the project's name. */
  subtitle: string;
  /** Says how critical tasks are marked. */
  critical: string;
  day: (day: Day, style: 'numeric' | 'short' | 'month' | 'monthYear' | 'shortMonthYear' | 'year') => string;
  number: (value: number) => string;
  percent: (value: number) => string;
  page: (page: number, pages: number) => string;
}

/** All that a printed chart shows beside its tasks. Calendar events have no way in. */
export interface PrintContent {
  project: Pick<Project, 'name' | 'members'>;
  calendar: WorkingCalendar;
  holidays: ReadonlyMap<Day, string>;
  /** Marks the critical tasks. */
  path: CriticalPath | null;
  today: Day;
  /** The day on which weeks are ruled off. */
  weekStart: number;
  words: PrintWords;
}
