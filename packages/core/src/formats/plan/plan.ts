import type { Dates } from '../../model/records';
import type { LinkType } from '../../model/schemas';
import type { PlanWarning } from './warnings';

export interface PlanLink {
  /** The predecessor. */
  from: number;
  type: LinkType;
  /** In working days. */
  lag: number;
}

/** Either may be empty. From a table's cell, each may hold a list. */
export interface Person {
  name: string;
  email: string;
}

/** A task as a file gives it, whatever the format. Tasks refer to each other by index. */
export interface PlanTask {
  /** Where it stands in the file, counted from 1, for messages. */
  row: number;
  title: string;
  /** Null when the file gives none. */
  dates: Dates | null;
  progress: number;
  milestone: boolean;
  notes: string;
  parent: number | null;
  links: PlanLink[];
  /** The one in charge first. */
  people: Person[];
}

/** What other planners keep and this one has no place for, in the order in which it is listed. */
export const EXTRAS = [
  'days_off',
  'task_calendars',
  'constraints',
  'deadlines',
  'baselines',
  'costs',
  'priorities',
  'custom_fields',
  'web_links',
  'colors',
] as const;

export type Extra = (typeof EXTRAS)[number];

/** What a file says of the project as a whole. */
export interface PlanDetails {
  name?: string;
  workDays?: number;
  /** Those that the file uses. */
  extras?: Extra[];
}

/** Tasks in file order, within the model's limits and free of loops. */
export interface Plan extends PlanDetails {
  tasks: PlanTask[];
  warnings: PlanWarning[];
}
