import type { WarningLog } from '../plan/warnings';
import type { Role } from './header-words';

/** A table's task rows, read by role. Every list has one entry for each task. */
export interface Sheet {
  rows: number[];
  titles: string[];
  /** The title cells as written, with their indentation. */
  titleCells: string[];
  /** The trimmed cells of each column that has the role. */
  columns: (role: Role) => string[][];
  warnings: WarningLog;
}
