import { LIMITS } from '../../model/limits';
import { refuse } from '../plan/refusal';
import type { PlanWarning } from '../plan/warnings';
import { isDate } from './date-text';
import { headerScore } from './header-words';

/** A row with something in it. Cells are as written, spaces included. */
export interface Row {
  /** Counted from 1 with the empty rows, as a spreadsheet shows it. */
  row: number;
  cells: string[];
  /** How deep a workbook has grouped it. */
  level?: number;
}

/** What any source of rows and columns is brought to. */
export interface Table {
  /** The header's cells, all empty when the file has no header. */
  headers: string[];
  rows: Row[];
  /** The header of another table below this one, such as GanttProject's list of resources. */
  nextTable: Row | null;
  /** What opening the file has turned up. */
  warnings: PlanWarning[];
  /** A bare day number counts from 1904, as in old Excel for the Mac. */
  from1904: boolean;
}

export const HEADER_SEARCH_ROWS = 50;

/** As in Excel. */
export const MAX_COLUMNS = 16_384;

/** A source may stop reading past this many rows: `toTable` will refuse them, or has no use for them. */
export const MAX_ROWS = HEADER_SEARCH_ROWS + LIMITS.tasksPerProject;

const filled = ({ cells }: Row) => cells.filter((cell) => cell.trim() !== '').length;

/** The header's index, past any title rows, or -1 when the data starts at once. */
function findHeader(rows: Row[], pasted: boolean): number {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const scores = top.map(({ cells }) => headerScore(cells));
  const best = Math.max(...scores);
  if (best >= 2) return scores.indexOf(best);

  const firstDated = top.findIndex(({ cells }) => cells.some(isDate));
  // People copy a list without its header.
  if (firstDated < 0) return pasted && scores[0] === 0 ? -1 : scores.indexOf(best);
  const above = top.slice(0, firstDated);
  const known = above.findIndex((row, index) => scores[index] === 1 && filled(row) > 1);
  return known >= 0 ? known : above.findIndex((row) => filled(row) >= filled(top[firstDated]!));
}

const sameCells = (cells: string[], headers: string[]) =>
  headers.every((header, column) => (cells[column] ?? '').trim() === header);

function startsAnotherTable({ row, cells }: Row, previous: Row, headers: string[]): boolean {
  const opensLikeOurs = headers.length > 2 && headers[1] !== '' && sameCells(cells, headers.slice(0, 2));
  const followsGap = row > previous.row + 1;
  return (opensLikeOurs || (followsGap && headerScore(cells) >= 2)) && !cells.some(isDate);
}

interface Origin {
  warnings?: PlanWarning[];
  pasted?: boolean;
  from1904?: boolean;
}

/** Finds the table among a sheet's rows. */
export function toTable(all: Row[], { warnings = [], pasted = false, from1904 = false }: Origin = {}): Table {
  if (all.length === 0) refuse({ code: 'empty' });
  const headerIndex = findHeader(all, pasted);
  const header = all[headerIndex];
  const width = Math.max(...all.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => cells.length));
  const headers = header?.cells.map((cell) => cell.trim()) ?? Array.from({ length: width }, () => '');

  const rows: Row[] = [];
  for (let index = headerIndex + 1; index < all.length; index++) {
    const row = all[index]!;
    // Files that were joined, or printed in pages, repeat their header.
    const repeatsHeader = header && sameCells(row.cells, headers);
    if (header && !repeatsHeader && rows.length > 0 && startsAnotherTable(row, all[index - 1]!, headers)) {
      return { headers, rows, nextTable: row, warnings, from1904 };
    }
    if (index - headerIndex > LIMITS.tasksPerProject) {
      refuse({ code: 'too_many_tasks', row: row.row, limit: LIMITS.tasksPerProject });
    }
    if (!repeatsHeader) rows.push(row);
  }
  return { headers, rows, nextTable: null, warnings, from1904 };
}
