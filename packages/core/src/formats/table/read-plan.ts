import { between, eachInSteps, mapInSteps, type Steps } from '../../model/steps';
import { checkPlan } from '../plan/check-plan';
import type { Plan, PlanTask } from '../plan/plan';
import { attempt, refuse, type Reading } from '../plan/refusal';
import { WarningLog } from '../plan/warnings';
import { isBlank, titleText, unguarded } from './cell-text';
import type { Mapping } from './columns';
import { isDate } from './date-text';
import { matchHeader } from './header-words';
import { readDates, type DateOptions } from './read-dates';
import { readLinks } from './read-links';
import { readMilestones } from './read-milestones';
import { readParents } from './read-parents';
import { readProgress } from './read-progress';
import { taskFinder } from './references';
import type { Sheet } from './sheet';
import type { Row, Table } from './table';
import { meaningOf } from './words';

const summary = (cells: string[]) =>
  cells
    .map((cell) => cell.trim())
    .filter(Boolean)
    .slice(0, 4)
    .join(', ');

const OWN_HEADERS = 'title,start,end,progress,assignee';

function isTotalRow({ cells }: Row): boolean {
  const label = cells.find((cell) => cell.trim() !== '') ?? '';
  return meaningOf(label) === 'total' && !cells.some(isDate);
}

/** Keeps the rows that are tasks, and notes the others. */
function* toSheet(table: Table, { roles, guessed }: Mapping): Steps<Sheet> {
  const { headers, rows: all, nextTable } = table;
  const titleColumn = roles.indexOf('title');
  if (titleColumn < 0) refuse({ code: 'no_title_column' });
  const used = roles.flatMap((role, column) => (role ? column : []));
  const warnings = new WarningLog(table.warnings);

  const isOwnExport = headers.join() === OWN_HEADERS;

  const last = all.at(-1);
  const totals = last && isTotalRow(last);
  if (totals) warnings.add('total_row', last.row, summary(last.cells));

  const rows: Row[] = [];
  yield* eachInSteps(totals ? all.slice(0, -1) : all, (each) => {
    const { row, cells } = each;
    // A decoder leaves this mark for bytes that it cannot read. In a column that is left out, it does no harm.
    if (used.some((column) => cells[column]?.includes('\uFFFD'))) refuse({ code: 'bad_encoding', row });
    const hasTitle = Boolean(cells[titleColumn]?.trim());
    const extra = cells.length > headers.length ? summary(cells.slice(headers.length)) : '';
    if (!hasTitle) warnings.add('no_title', row, summary(cells));
    else if (extra) warnings.add('extra_cells', row, extra);
    if (hasTitle) rows.push(each);
  });
  const first = rows[0] ?? refuse({ code: 'no_tasks' });
  for (const column of guessed) warnings.add('columns_guessed', first.row, (first.cells[column] ?? '').trim());
  if (nextTable) warnings.add('second_table', nextTable.row, summary(nextTable.cells));

  const titleCells = rows.map(({ cells }) => cells[titleColumn]!);
  return {
    rows: rows.map(({ row }) => row),
    titles: yield* mapInSteps(titleCells, isOwnExport ? (cell) => unguarded(cell.trim()) : titleText),
    levels: rows.map(({ level = 0 }) => level),
    isOwnExport,
    from1904: table.from1904,
    unitLanguage: matchHeader(headers[roles.indexOf('duration')] ?? '')?.language,
    titleCells,
    columns: (role) =>
      used
        .filter((column) => roles[column] === role)
        .map((column) => rows.map(({ cells }) => (cells[column] ?? '').trim())),
    warnings,
  };
}

function* planOf(table: Table, mapping: Mapping, options: DateOptions): Steps<Plan> {
  const sheet = yield* between(0, 0.1, toSheet(table, mapping));
  const findTask = yield* between(0.1, 0.25, taskFinder(sheet));
  const dates = yield* between(0.25, 0.4, readDates(sheet, options));
  const progress = yield* between(0.4, 0.5, readProgress(sheet));
  const parents = yield* between(0.5, 0.6, readParents(sheet, findTask));
  const links = yield* between(0.6, 0.75, readLinks(sheet, findTask, dates));
  const milestones = yield* between(0.75, 0.8, readMilestones(sheet, dates));
  const [notes = []] = sheet.columns('notes');
  const [names = []] = sheet.columns('assignee');
  const [emails = []] = sheet.columns('email');

  const tasks = mapInSteps(sheet.rows, (row, task): PlanTask => {
    const [name = '', email = ''] = [names[task], emails[task]];
    return {
      row,
      title: sheet.titles[task]!,
      dates: dates[task]!,
      progress: progress[task]!,
      milestone: milestones[task]!,
      notes: unguarded(notes[task] ?? ''),
      parent: parents[task]!,
      links: links[task]!,
      people: isBlank(name) && isBlank(email) ? [] : [{ name: unguarded(name), email }],
    };
  });
  return yield* between(0.9, 1, checkPlan(yield* between(0.8, 0.9, tasks), sheet.warnings));
}

/** The third stage of an import: a table, with what its columns mean, to a plan. */
export const readPlan = (table: Table, mapping: Mapping, options: DateOptions = {}): Steps<Reading<Plan>> =>
  attempt(planOf(table, mapping, options));
