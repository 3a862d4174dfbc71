import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

export interface Ordered {
  id: string;
  sortIndex: string;
}

/** Two devices can choose the same key, so the id breaks a tie. */
export function compareOrder(a: Ordered, b: Ordered): number {
  if (a.sortIndex !== b.sortIndex) return a.sortIndex < b.sortIndex ? -1 : 1;
  return a.id < b.id ? -1 : Number(a.id > b.id);
}

/** Whether other keys can be made beside this one. */
export function isSortKey(key: string): boolean {
  try {
    generateKeyBetween(key, null);
    return /^[\dA-Za-z]+$/.test(key);
  } catch {
    return false;
  }
}

/** Null is the start or the end of the list. Between equal keys there is no room, so the result follows both. */
export function keyBetween(before: string | null, after: string | null): string {
  return before !== null && before === after ? `${before}V` : generateKeyBetween(before, after);
}

export const keysBetween = (before: string | null, after: string | null, count: number): string[] =>
  generateNKeysBetween(before, after, count);

/** The first index whose item passes the test, in a list where all that fail come first. */
export function firstIndexWhere<T>(items: ArrayLike<T>, test: (item: T) => boolean): number {
  let low = 0;
  for (let high = items.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (test(items[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}
