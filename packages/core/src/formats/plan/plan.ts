import type { Dates } from '../../model/records';
import type { PlanWarning } from './warnings';

/** A task as a file gives it, whatever the format. Tasks refer to each other by index. */
export interface PlanTask {
  /** Where it stands in the file, counted from 1, for messages. */
  row: number;
  title: string;
  /** Null when the file gives none. */
  dates: Dates | null;
  progress: number;
  notes: string;
  parent: number | null;
  dependsOn: number[];
}

/** Tasks in file order, within the model's limits and free of loops. */
export interface Plan {
  tasks: PlanTask[];
  warnings: PlanWarning[];
}
