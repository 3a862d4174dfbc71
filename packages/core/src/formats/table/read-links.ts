import { isBlank } from './cell-text';
import type { FindTask } from './references';
import type { Sheet } from './sheet';

/** Link types as MS Project writes them in English, German, French, Spanish and Portuguese. */
const FINISH_TO_START = /^(FS|EA|FD|FC|TI)$/i;
const TYPE = 'FS|SS|FF|SF|EA|AA|EE|AE|FD|DD|DF|FC|CC|CF|TI|II|TT|IT';

/** What follows the reference in `3FS+2 days`, `3-1d` or GanttProject's `3-SS=P2D`. */
const TYPE_AND_LAG = new RegExp(
  `(?:[ -]?(${TYPE}))? ?(?:[+=>-] ?P?-?(\\d{1,6}(?:[.,]\\d{1,6})?) ?([^\\d\\s]{0,12}))?$`,
  'i',
);

/** From the surest separator to the least sure, since titles hold commas and spaces. */
const SEPARATORS = [/[;；\n|]/, /[,，、]/, / +/];

const isListOfIds = (text: string) => text.split(' ').every((part) => /^$|\d$/.test(part));

/** The tasks that each task depends on. */
export function readLinks(sheet: Sheet, findTask: FindTask): number[][] {
  const { rows, warnings } = sheet;

  function withTypeAndLag(text: string, task: number): number | undefined {
    const match = TYPE_AND_LAG.exec(text)!;
    const [suffix, type, lag, unit] = match;
    // "3-5" and "KEY-5" are not a task with a lag.
    if (suffix === '' || (!type && !unit && !suffix.includes('+'))) return undefined;
    const found = findTask(text.slice(0, match.index), task);
    if (found === undefined) return undefined;
    if (type && !FINISH_TO_START.test(type)) warnings.add('link_type', rows[task]!, text);
    if (lag && /[1-9]/.test(lag)) warnings.add('link_lag', rows[task]!, text);
    return found;
  }

  function collect(text: string, task: number, found: Set<number>, depth = 0): void {
    if (text === '') return;
    const one = findTask(text, task) ?? withTypeAndLag(text, task);
    const separator = SEPARATORS[depth];
    if (one !== undefined) found.add(one);
    else if (separator && (depth < 2 || isListOfIds(text))) {
      for (const part of text.split(separator)) collect(part.trim(), task, found, depth + 1);
    } else if (!isBlank(text) && text !== '0') warnings.add('unknown_link', rows[task]!, text);
  }

  const columns = sheet.columns('dependsOn');
  return rows.map((_, task) => {
    const found = new Set<number>();
    for (const cells of columns) collect(cells[task]!, task, found);
    return [...found];
  });
}
