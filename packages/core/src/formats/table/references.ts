import { between, eachInSteps, type Steps } from '../../model/steps';
import { firstIndexWhere } from '../../rules/order';
import { idKey, type IdKey } from '../plan/values';
import { fold, titleText } from './cell-text';
import type { Sheet } from './sheet';

/** Finds the task that a cell of task `from` refers to. */
export type FindTask = (reference: string, from: number) => number | undefined;

type Index = Map<IdKey, number[]>;

/** A spreadsheet may turn the id 6 into 6.0, and people write #6. */
const keyOf = (text: string) => (/^\d+$/.test(text) ? text : fold(text).replace(/^#?(\d+)(\.0+|,00+)?$/, '$1'));

/** Whether a reference, or any in a list of them, begins with something other than a number. */
const STARTS_WITH_A_WORD = /(^|[,;|\n，；、] *)[^\s\d#０-９]/;

function* indexOf(cells: string[]): Steps<Index> {
  const index: Index = new Map();
  yield* eachInSteps(cells, (cell, task) => {
    if (cell === '') return;
    const key = idKey(keyOf(cell));
    const tasks = index.get(key);
    if (tasks) tasks.push(task);
    else index.set(key, [task]);
  });
  return index;
}

/** Of tasks in file order, the last one above `from`, or else the first other one. */
function nearest(tasks: number[], from: number): number {
  const above = firstIndexWhere(tasks, (task) => task >= from);
  return tasks[above - 1] ?? tasks.find((task) => task !== from) ?? from;
}

/**
 * A reference is an id or key, a title, an outline number or, in a file with no numeric ids, a task's number
 * counted from the top.
 */
export function* taskFinder(sheet: Sheet): Steps<FindTask> {
  const { rows, titles, warnings } = sheet;
  const references = [...sheet.columns('parent'), ...sheet.columns('dependsOn')];
  if (references.length === 0) return () => undefined;
  const ids = sheet.columns('id');
  const byPosition = !ids.some((cells) => cells.some((cell) => /^\d+$/.test(keyOf(cell))));
  // "3" may be the third task or outline number 3: only dotted references show that the file uses the outline.
  const usesOutline = references.some((cells) => cells.some((cell) => /^\d+\.[1-9]/.test(cell)));
  // Folding every title is slow, and most large files refer by number alone.
  const usesWords = references.some((cells) => cells.some((cell) => STARTS_WITH_A_WORD.test(cell)));
  const names = usesWords ? titles : titles.map((title) => (STARTS_WITH_A_WORD.test(title.charAt(0)) ? '' : title));
  const sources = [...ids, names, ...(usesOutline ? sheet.columns('outline') : [])];
  const indexes: Index[] = [];
  for (const [source, cells] of sources.entries()) {
    indexes.push(yield* between(source / sources.length, (source + 1) / sources.length, indexOf(cells)));
  }

  function atPosition(key: string, from: number): number | undefined {
    const task = byPosition && /^\d+$/.test(key) ? Number(key) - 1 : -1;
    if (rows[task] === undefined) return undefined;
    // MS Project numbers empty rows too, and people do not.
    if (rows[task] - rows[0]! !== task) warnings.add('link_by_position', rows[from]!, `${key} → ${titles[task]}`);
    return task;
  }

  return (reference, from) => {
    const key = keyOf(titleText(reference));
    for (const [source, cells] of sources.entries()) {
      const tasks = indexes[source]!.get(idKey(key));
      if (!tasks) continue;
      if (tasks.length === 1) return tasks[0];
      const task = nearest(tasks, from);
      const others = tasks.length - (keyOf(cells[from]!) === key ? 1 : 0);
      if (others > 1) warnings.add('repeated_name', rows[from]!, reference);
      return task;
    }
    return atPosition(key, from);
  };
}
