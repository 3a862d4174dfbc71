import { toIso, type Day } from '../../model/day';
import type { TaskNode } from '../../state/nodes';

/** Without the byte-order mark, Excel reads the file in the system's old code page. */
const HEADER = '\uFEFFtitle,start,end,progress,assignee\r\n';
const ROWS_AT_ONCE = 5000;

/** Text that a spreadsheet would run. Apostrophes in front count too, so that an import can always take one off. */
const FORMULA = /^'*[=+\-@]/;
/** Some regions' Excel splits at semicolons. */
const NEEDS_QUOTES = /[",;\t\r\n]/;

function cell(text: string): string {
  const inert = FORMULA.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

/** The tasks as CSV, in pieces. A parent has its subtasks' dates and progress, as on the chart. */
export function* ganttCsv(nodes: readonly TaskNode[], nameOf: (userId: string) => string): Generator<string> {
  const dates = new Map<Day, string>();
  const iso = (day: Day) => dates.get(day) ?? dates.set(day, toIso(day)).get(day);
  yield HEADER;
  for (let at = 0; at < nodes.length; at += ROWS_AT_ONCE) {
    let text = '';
    for (const { task, summary } of nodes.slice(at, at + ROWS_AT_ONCE)) {
      const assignee = task.assigneeId === null ? '' : cell(nameOf(task.assigneeId));
      text += `${cell(task.title)},${iso(summary.startDate)},${iso(summary.endDate)},${summary.progress},${assignee}\r\n`;
    }
    yield text;
  }
}
