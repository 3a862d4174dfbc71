import type { ReactNode } from 'react';

export interface Option<T> {
  value: T;
  label: string;
  /** Shown after the label, to tell similar options apart. */
  detail?: string;
  /** Shown before the label. */
  mark?: ReactNode;
}

/** Letters whose plain form Unicode does not give. */
const PLAIN: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ' };
/** Those letters, and the accents and vowel marks of Latin, Greek, Cyrillic, Hebrew and Arabic. */
const MARKED = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u0655ßæœøđłıς]/g;

/** The text as a search compares it: without case, accents or width. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKED, (char) => PLAIN[char] ?? '');

export const wordsOf = (query: string): string[] => fold(query).split(/\s+/).filter(Boolean);

/** Tests for all of the query's words, in any order, ignoring case and accents. */
export function matcher(query: string): (text: string) => boolean {
  const words = wordsOf(query);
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
