import { checkPlan } from '../plan/check-plan';
import type { Plan } from '../plan/plan';
import { attempt, refuse, type Reading } from '../plan/refusal';
import { WarningLog } from '../plan/warnings';
import { fold, titleText, unguarded } from './cell-text';
import type { Mapping } from './columns';
import { isDate } from './date-text';
import { readDates, type DateOptions } from './read-dates';
import { readLinks } from './read-links';
import { readParents } from './read-parents';
import { readProgress } from './read-progress';
import { taskFinder } from './references';
import type { Sheet } from './sheet';
import type { Row, Table } from './table';

const summary = (cells: string[]) =>
  cells
    .map((cell) => cell.trim())
    .filter(Boolean)
    .slice(0, 4)
    .join(', ');

const TOTAL = /^((grand )?totals?|sum|summe|gesamt|somme|suma|soma|合計|合计|总计|總計|합계):?$/;

function isTotalRow({ cells }: Row): boolean {
  const label = cells.find((cell) => cell.trim() !== '') ?? '';
  return TOTAL.test(fold(label)) && !cells.some(isDate);
}

/** Keeps the rows that are tasks, and notes the others. */
function toSheet({ headers, rows: all, nextTable }: Table, { roles, guessed }: Mapping): Sheet {
  const titleColumn = roles.indexOf('title');
  if (titleColumn < 0) refuse({ code: 'no_title_column' });
  const used = roles.flatMap((role, column) => (role ? column : []));
  const warnings = new WarningLog();

  const last = all.at(-1);
  const totals = last && isTotalRow(last);
  if (totals) warnings.add('total_row', last.row, summary(last.cells));

  const rows = (totals ? all.slice(0, -1) : all).filter(({ row, cells }) => {
    // The decoder leaves this mark for bytes that are not UTF-8. In a column that is left out, it does no harm.
    if (used.some((column) => cells[column]?.includes('\uFFFD'))) refuse({ code: 'not_utf8', row });
    const hasTitle = Boolean(cells[titleColumn]?.trim());
    const extra = cells.length > headers.length ? summary(cells.slice(headers.length)) : '';
    if (!hasTitle) warnings.add('no_title', row, summary(cells));
    else if (extra) warnings.add('extra_cells', row, extra);
    return hasTitle;
  });
  const first = rows[0] ?? refuse({ code: 'no_tasks' });
  for (const column of guessed) warnings.add('columns_guessed', first.row, (first.cells[column] ?? '').trim());
  if (nextTable) warnings.add('second_table', nextTable.row, summary(nextTable.cells));

  const titleCells = rows.map(({ cells }) => cells[titleColumn]!);
  return {
    rows: rows.map(({ row }) => row),
    titles: titleCells.map(titleText),
    titleCells,
    columns: (role) =>
      used
        .filter((column) => roles[column] === role)
        .map((column) => rows.map(({ cells }) => (cells[column] ?? '').trim())),
    warnings,
  };
}

/** The third stage of an import: a table, with what its columns mean, to a plan. */
export const readPlan = (table: Table, mapping: Mapping, options: DateOptions = {}): Reading<Plan> =>
  attempt(() => {
    const sheet = toSheet(table, mapping);
    const findTask = taskFinder(sheet);
    const dates = readDates(sheet, options);
    const progress = readProgress(sheet);
    const parents = readParents(sheet, findTask);
    const links = readLinks(sheet, findTask);
    const [notes = []] = sheet.columns('notes');

    const tasks = sheet.rows.map((row, task) => ({
      row,
      title: sheet.titles[task]!,
      dates: dates[task]!,
      progress: progress[task]!,
      notes: unguarded(notes[task] ?? ''),
      parent: parents[task]!,
      dependsOn: links[task]!,
    }));
    return checkPlan(tasks, sheet.warnings);
  });
