import type { ReactNode } from 'react';

export interface Option<T> {
  value: T;
  label: string;
  /** Shown after the label, to tell similar options apart. */
  detail?: string;
  /** Shown before the label. */
  mark?: ReactNode;
}

const fold = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Tests for all of the query's words, in any order, ignoring case and accents. */
export function matcher(query: string): (text: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (text) => {
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}

/** Stops at the limit, so a long source costs only as much as is shown. */
export function take<T>(source: Iterable<T>, limit: number): { items: T[]; more: boolean } {
  const items: T[] = [];
  for (const item of source) {
    if (items.length === limit) return { items, more: true };
    items.push(item);
  }
  return { items, more: false };
}
