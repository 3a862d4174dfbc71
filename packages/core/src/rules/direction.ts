export type Direction = 'ltr' | 'rtl';

const RIGHT_TO_LEFT_LANGUAGES = new Set(['ar', 'fa', 'he']);

export const directionOfLanguage = (language: string): Direction =>
  RIGHT_TO_LEFT_LANGUAGES.has(language) ? 'rtl' : 'ltr';

/** Hebrew, Arabic and their neighbours, and the invisible right-to-left mark. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const STRONG = /[\p{L}\u200f]/u;

export const hasRightToLeft = (text: string): boolean => RIGHT_TO_LEFT.test(text);

/** By its first letter, as browsers and phones judge it. Text without letters has none of its own. */
export function directionOfText(text: string): Direction | undefined {
  const first = STRONG.exec(text)?.[0];
  return first === undefined ? undefined : RIGHT_TO_LEFT.test(first) ? 'rtl' : 'ltr';
}

/** A name or an address as part of a right-to-left sentence, whose order it must neither take nor disturb. */
export const isolated = (text: string): string => (directionOfText(text) === 'ltr' ? `\u2066${text}\u2069` : text);

/** A right-to-left sentence that begins with a Latin word would otherwise be laid out from the left. */
export const fromTheRight = (sentence: string): string =>
  directionOfText(sentence) === 'ltr' && hasRightToLeft(sentence) ? `\u200f${sentence}` : sentence;

/** Without the invisible marks that steer direction, for text that is read as data or stored as a name. */
export const unmarked = (text: string): string => text.replace(/[\u061c\u200e\u200f\u2066-\u2069]/g, '');
