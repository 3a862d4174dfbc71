import { readCsv } from '../formats/csv';
import { guessMapping } from '../formats/table/columns';
import { readPlan } from '../formats/table/read-plan';
import { toIso } from '../model/day';

/** Runs every stage on the lines of a file. */
export function readLines(lines: string | string[], options = {}) {
  const table = readCsv(typeof lines === 'string' ? lines : lines.join('\n'));
  return table.refusal ? table : readPlan(table.value, guessMapping(table.value), options);
}

export const refusalOf = (lines, options = {}) => readLines(lines, options).refusal;

/** The plan with ISO dates, and its warnings as `code` → `['row: text']`. */
export function planOf(lines, options = {}) {
  const { value, refusal } = readLines(lines, options);
  if (refusal) throw new Error(JSON.stringify(refusal));
  const tasks = value.tasks.map(({ title, dates, progress, notes, parent, dependsOn }) => ({
    title,
    start: dates && toIso(dates.startDate),
    end: dates && toIso(dates.endDate),
    progress,
    notes,
    parent,
    dependsOn,
  }));
  const warnings = Object.fromEntries(
    value.warnings.map(({ code, examples }) => [code, examples.map(({ row, text }) => `${row}: ${text}`)]),
  );
  return { tasks, warnings, each: (field) => tasks.map((task) => task[field]) };
}
