/**
 * The words that plans are written with, in each of the app's languages. In `words.json`, which is model-made, a word
 * that several languages share need stand only once.
 */
import { fold } from './cell-text';
import words from './words.json';

type Kind = 'headers' | 'units' | 'values';

/** For each meaning, its words parted by commas. */
type Lists = Record<Kind, Record<string, string>>;

export interface Word<Meaning> {
  meaning: Meaning;
  /** Its place in its list. */
  rank: number;
  language: string;
}

/** Turkish capitals lose the dot of an i, and Persian is often typed with the Arabic forms of two letters. */
const LOOKALIKES: Record<string, string> = { ı: 'i', ی: 'ي', ک: 'ك' };

/** Case, accents, vowel signs, spaces, punctuation and invisible marks do not count. */
const keyOf = (text: string) =>
  fold(text.replace(/[\u064B-\u0652\u200B-\u200F\uFEFF]/g, ''))
    .replace(/[\s!-"$&-/:-@[-`{-~’°]/g, '')
    .replace(/[ıیک]/g, (letter) => LOOKALIKES[letter]!);

/** Each word with its meanings, in the order of the languages. */
export function indexOf<Meaning extends string>(kind: Kind): Map<string, Word<Meaning>[]> {
  const index = new Map<string, Word<Meaning>[]>();
  for (const [language, lists] of Object.entries<Lists>(words)) {
    for (const [meaning, list] of Object.entries(lists[kind]) as [Meaning, string][]) {
      for (const [rank, key] of list.split(',').map(keyOf).entries())
        index.set(key, [...(index.get(key) ?? []), { meaning, rank, language }]);
    }
  }
  return index;
}

/** Looks words up. One with several meanings has that of `language`, or else that of the first language to list it. */
export function dictionary<Meaning extends string>(kind: Kind) {
  let index: Map<string, Word<Meaning>[]> | undefined;
  return (text: string, language?: string): Word<Meaning> | undefined => {
    const found = (index ??= indexOf(kind)).get(keyOf(text));
    return found?.find((word) => word.language === language) ?? found?.[0];
  };
}

const valueWord = dictionary<'yes' | 'no' | 'done' | 'total'>('values');

/** `no` is also any word for "not begun". */
export const meaningOf = (cell: string) => (cell === '' ? undefined : valueWord(cell)?.meaning);
