import { detectEncoding } from '../formats/detect-encoding';
import { openInput } from '../formats/open-file';
import { guessMapping } from '../formats/table/columns';
import { readPlan } from '../formats/table/read-plan';
import { toIso } from '../model/day';
import { finish } from '../model/steps';

type Content = string | string[] | Uint8Array;

/** Opens a file that has those lines or bytes. */
export function open(content: Content, { name = 'plan', ...options } = {}) {
  const bytes = content instanceof Uint8Array ? content : new TextEncoder().encode([content].flat().join('\n'));
  return finish(openInput({ name, bytes, detectEncoding }, options));
}

/** Runs every stage on the lines or bytes of a file. */
export function readLines(content: Content, options = {}) {
  const { value: source, refusal } = open(content, options);
  if (refusal) return { refusal };
  return source.table ? finish(readPlan(source.table, guessMapping(source.table), options)) : { value: source.plan };
}

export const refusalOf = (lines, options = {}) => readLines(lines, options).refusal;

/** The plan with ISO dates, and its warnings as `code` → `['row: text']`. */
export function planOf(lines, options = {}) {
  const { value, refusal } = readLines(lines, options);
  if (refusal) throw new Error(JSON.stringify(refusal));
  const tasks = value.tasks.map(({ title, dates, progress, notes, parent, links }) => ({
    title,
    start: dates && toIso(dates.startDate),
    end: dates && toIso(dates.endDate),
    progress,
    notes,
    parent,
    dependsOn: links.map(({ from }) => from),
  }));
  const warnings = Object.fromEntries(
    value.warnings.map(({ code, examples }) => [code, examples.map(({ row, text }) => `${row}: ${text}`)]),
  );
  const links = value.tasks.flatMap((task, to) =>
    task.links.map(({ from, type, lag }) => `${from}→${to} ${type} ${lag}`),
  );
  const each = (field) => tasks.map((task, index) => (field in task ? task : value.tasks[index])[field]);
  return { plan: value, tasks, warnings, links, each };
}
