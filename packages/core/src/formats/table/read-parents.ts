import { LIMITS } from '../../model/limits';
import { refuse } from '../plan/refusal';
import { decimal, fold, isBlank } from './cell-text';
import type { FindTask } from './references';
import type { Sheet } from './sheet';

type Parents = (number | null)[];

const nestsAnything = (parents: Parents) => parents.some((parent) => parent !== null);

function fromParentColumns(sheet: Sheet, findTask: FindTask): Parents {
  const columns = sheet.columns('parent');
  return sheet.rows.map((row, task) => {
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

/** 1.2.3 goes under 1.2, or under 1 when there is no 1.2. "1.0" and "1." are 1. */
function fromOutlineNumbers(sheet: Sheet): Parents {
  const [cells = []] = sheet.columns('outline');
  const paths = cells.map((cell, task) => {
    const path = fold(cell).split(/[.,]/);
    while (path.length > 1 && /^0*$/.test(path.at(-1)!)) path.pop();
    if (path.length > LIMITS.parentDepth * 2)
      refuse({ code: 'too_deep', row: sheet.rows[task]!, limit: LIMITS.parentDepth });
    return path;
  });
  const numbers = paths.map((path) => path.join('.'));
  // A number can repeat, as when a spreadsheet shortens 1.10 to 1.1, so the last one above wins.
  const holders = new Map(numbers.map((number, task) => [number, task] as const).reverse());
  holders.delete('');
  const parents = paths.map((path, task) => {
    if (numbers[task] !== '') holders.set(numbers[task]!, task);
    for (let length = path.length - 1; length > 0; length--) {
      const parent = holders.get(path.slice(0, length).join('.'));
      if (parent !== undefined) return parent;
    }
    return null;
  });
  if (!nestsAnything(parents)) return parents;
  paths.forEach((path, task) => {
    if (path.length > 1 && parents[task] === null)
      sheet.warnings.add('unknown_parent', sheet.rows[task]!, cells[task]!);
  });
  return parents;
}

/** Each task goes under the last one above it whose depth is less by `step` or more. */
function fromDepths(depths: number[], step: number): Parents {
  const open: number[] = [];
  return depths.map((depth, task) => {
    while (open.length > 0 && depths[open.at(-1)!]! > depth - step) open.pop();
    const parent = open.at(-1) ?? null;
    open.push(task);
    return parent;
  });
}

function fromLevels(sheet: Sheet): Parents {
  const [cells = []] = sheet.columns('level');
  const levels = cells.map((text, task) =>
    isBlank(text) ? null : (decimal(text) ?? refuse({ code: 'bad_level', row: sheet.rows[task]!, text })),
  );
  const top = levels.reduce<number>((least, level) => Math.min(least, level ?? least), Infinity);
  return top === Infinity
    ? []
    : fromDepths(
        levels.map((level) => level ?? top),
        1,
      );
}

/** One stray space is no indent. A tab or a full-width space is. */
function fromIndentation({ titleCells }: Sheet): Parents {
  const widths = titleCells.map((cell) => /^[ \t\u00A0\u3000]*/.exec(cell)![0].replace(/[\t\u3000]/g, '  ').length);
  return fromDepths(widths, 2);
}

/** Each task's parent, from the most explicit source that nests anything. */
export function readParents(sheet: Sheet, findTask: FindTask): Parents {
  for (const source of [fromParentColumns, fromOutlineNumbers, fromLevels, fromIndentation]) {
    const parents = source(sheet, findTask);
    if (nestsAnything(parents)) return parents;
  }
  return sheet.rows.map(() => null);
}
