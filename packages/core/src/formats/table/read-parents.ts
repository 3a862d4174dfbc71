import { LIMITS } from '../../model/limits';
import { mapInSteps, type Steps } from '../../model/steps';
import { parentsByDepth, type Parents } from '../plan/nesting';
import { refuse } from '../plan/refusal';
import { decimal, fold, isBlank } from './cell-text';
import type { FindTask } from './references';
import type { Sheet } from './sheet';

const nestsAnything = (parents: Parents) => parents.some((parent) => parent !== null);

function* fromParentColumns(sheet: Sheet, findTask: FindTask): Steps<Parents> {
  const columns = sheet.columns('parent');
  return yield* mapInSteps(sheet.rows, (row, task) => {
    let unknown: string | undefined;
    for (const cells of columns) {
      const text = cells[task]!;
      const parent = text === '' ? undefined : findTask(text, task);
      if (parent !== undefined) return parent;
      // Some tools give top-level tasks the parent 0.
      if (!isBlank(text) && text !== '0') unknown ??= text;
    }
    if (unknown !== undefined) sheet.warnings.add('unknown_parent', row, unknown);
    return null;
  });
}

/** "1,2" is 1.2, and "1.0" and "1." are 1. */
function outlineNumber(cell: string, row: number): string {
  if (/^[1-9]\d*(\.[1-9]\d*){0,8}$/.test(cell)) return cell;
  const path = fold(cell).split(/[.,]/);
  while (path.length > 1 && /^0*$/.test(path.at(-1)!)) path.pop();
  if (path.length > LIMITS.parentDepth + 1) refuse({ code: 'too_deep', row, limit: LIMITS.parentDepth });
  return path.join('.');
}

/** 1.2.3 goes under 1.2, or under 1 when there is no 1.2. */
function* fromOutlineNumbers({ columns, rows, warnings }: Sheet): Steps<Parents> {
  const [cells = []] = columns('outline');
  const numbers = yield* mapInSteps(cells, (cell, task) => outlineNumber(cell, rows[task]!));
  // A number can repeat, as when a spreadsheet shortens 1.10 to 1.1: the last one above wins, or else the first below.
  const holders = new Map<string, number>();
  for (let task = numbers.length - 1; task >= 0; task--) holders.set(numbers[task]!, task);
  const parents = yield* mapInSteps(numbers, (number, task) => {
    holders.set(number, task);
    for (let dot = number.lastIndexOf('.'); dot > 0; dot = number.lastIndexOf('.', dot - 1)) {
      const parent = holders.get(number.slice(0, dot));
      if (parent !== undefined) return parent;
    }
    return null;
  });
  if (!nestsAnything(parents)) return parents;
  numbers.forEach((number, task) => {
    if (parents[task] === null && number.includes('.')) warnings.add('unknown_parent', rows[task]!, cells[task]!);
  });
  return parents;
}

function* fromLevels(sheet: Sheet): Steps<Parents> {
  const [cells = []] = sheet.columns('level');
  const levels = yield* mapInSteps(cells, (text, task) =>
    isBlank(text) ? null : (decimal(text) ?? refuse({ code: 'bad_level', row: sheet.rows[task]!, text })),
  );
  const top = levels.reduce<number>((least, level) => Math.min(least, level ?? least), Infinity);
  return top === Infinity ? [] : parentsByDepth(levels.map((level) => level ?? top));
}

/** One stray space is no indent. A tab or a full-width space is. */
function* fromIndentation({ titleCells }: Sheet): Steps<Parents> {
  const widths = yield* mapInSteps(
    titleCells,
    (cell) => /^[ \t\u00A0\u3000]*/.exec(cell)![0].replace(/[\t\u3000]/g, '  ').length,
  );
  return parentsByDepth(widths, 2);
}

/** Each task's parent, from the most explicit source that nests anything. */
export function* readParents(sheet: Sheet, findTask: FindTask): Steps<Parents> {
  for (const source of [fromParentColumns, fromOutlineNumbers, fromLevels, fromIndentation]) {
    const parents = yield* source(sheet, findTask);
    if (nestsAnything(parents)) return parents;
  }
  return parentsByDepth(sheet.levels);
}
