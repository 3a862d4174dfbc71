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

/** "1,2" is 1.2, and "1.0" and "1." are 1. */
function outlineNumber(cell: string, row: number): string {
  if (/^[1-9]\d*(\.[1-9]\d*){0,8}$/.test(cell)) return cell;
  const path = fold(cell).split(/[.,]/);
  while (path.length > 1 && /^0*$/.test(path.at(-1)!)) path.pop();
  if (path.length > LIMITS.parentDepth + 1) refuse({ code: 'too_deep', row, limit: LIMITS.parentDepth });
  return path.join('.');
}

/** 1.2.3 goes under 1.2, or under 1 when there is no 1.2. */
function fromOutlineNumbers({ columns, rows, warnings }: Sheet): Parents {
  const [cells = []] = columns('outline');
  const numbers = cells.map((cell, task) => outlineNumber(cell, rows[task]!));
  // A number can repeat, as when a spreadsheet shortens 1.10 to 1.1: the last one above wins, or else the first below.
  const holders = new Map<string, number>();
  for (let task = numbers.length - 1; task >= 0; task--) holders.set(numbers[task]!, task);
  const parents = numbers.map((number, task) => {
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
