import type { WarningLog } from '../plan/warnings';
import type { Role } from './header-words';

/** A table's task rows, read by role. Every list has one entry for each task. */
export interface Sheet {
  rows: number[];
  titles: string[];
  /** The title cells as written, with their indentation. */
  titleCells: string[];
  /** How deep a workbook has grouped each row. */
  levels: number[];
  /** The app's own export, whose cells mean just what they say. */
  isOwnExport: boolean;
  from1904: boolean;
  /** That of the duration's header. A lone "t" is a day in German, an hour in Danish and a week in Polish. */
  unitLanguage: string | undefined;
  /** The trimmed cells of each column that has the role. */
  columns: (role: Role) => string[][];
  warnings: WarningLog;
}
