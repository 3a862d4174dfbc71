import { dayOf, partsOf, type Day, type DayParts, type Weekday } from '../../model/day';
import type { DateOrder } from '../plan/refusal';
import { fold } from './cell-text';

/** A date taken apart, not yet checked against the calendar. */
export type WrittenDate =
  | { parts: DayParts }
  /** Three numbers in an order that only the rest of the file, or the user, can tell. */
  | { byOrder: Partial<Record<DateOrder, DayParts>>; weekday: Weekday | null; dotted: boolean };

/** In English, German, French, Spanish and Portuguese. Three letters or more of one of them name the month. */
const MONTHS = [
  'january januar janner janvier enero janeiro',
  'february februar fevrier febrero fevereiro',
  'march marz mrz maerz mars marzo marco',
  'april avril abril',
  'may mai mayo maio',
  'june juni juin junio junho',
  'july juli juillet julio julho',
  'august aout agosto',
  'september septembre septiembre setembro',
  'october oktober octobre octubre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dezembro',
].map((names) => names.split(' '));

const ENGLISH_WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

/** What may stand around a date's numbers without changing it: weekdays, ordinal endings and particles. */
const FILLER = new RegExp(
  `^(${[
    '(sun|mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?)(day)?',
    'so|mo|di|mi|do|fr|sa|die|mit|don|fre|son|(sonn|mon|diens|donners|frei|sams)tag|mittwoch',
    'dim(anche)?|(lun|mar|mer(cre)?|jeu|ven(dre)?|sam(e)?)(di)?',
    'dom(ingo)?|lunes|martes|mie(rcoles)?|jue(ves)?|vie(rnes)?|sab(ado)?',
    'seg(unda)?|ter(ca)?|qua(rta)?|qui(nta)?|sex(ta)?|feira',
    'st|nd|rd|th|er|o|of|de|del|at|um|a',
  ].join('|')})$`,
);

/** A time of day and all after it. A task's dates are days as written, so the zone is of no account. */
const TIME = /(t|\s)(上午|下午|午前|午後|오전|오후)?\s?\d{1,2}:\d{2}.*$/;
const CJK_WEEKDAY = /\(.{1,3}\)|(星期|周|週).|.(曜日|요일)/g;

/** The day that a spreadsheet gives the number 0. */
export const dayZero = (from1904: boolean): Day => (from1904 ? dayOf(1904, 1, 1) : dayOf(1899, 12, 30));

const fullYear = (digits: string) => Number(digits) + (digits.length > 2 ? 0 : Number(digits) < 70 ? 2000 : 1900);

const partsFrom = (year: string, month: string | number, day: string): DayParts => ({
  year: fullYear(year),
  month: Number(month),
  day: Number(day),
});

function monthNamed(word: string): number | null {
  const fits = MONTHS.flatMap((names, index) => (names.some((name) => name.startsWith(word)) ? index + 1 : []));
  return word.length >= 3 && fits.length === 1 ? fits[0]! : null;
}

function fromThreeNumbers([a, b, c]: [string, string, string], words: string[], text: string): WrittenDate | null {
  if (!words.every((word) => FILLER.test(word)) || b.length > 2) return null;
  if (a.length > 2 || /[年년]/.test(text)) return c.length > 2 ? null : { parts: partsFrom(a, b, c) };
  const byOrder = {
    ...(c.length > 1 && { dmy: partsFrom(c, b, a), mdy: partsFrom(c, a, b) }),
    ...(a.length === 2 && c.length <= 2 && { ymd: partsFrom(a, b, c) }),
  };
  const [word = ''] = words;
  const weekday = word.length >= 3 ? ENGLISH_WEEKDAYS.findIndex((name) => name.startsWith(word)) : -1;
  return { byOrder, weekday: weekday < 0 ? null : weekday, dotted: /\d\. ?\d+\./.test(text) };
}

function fromMonthName([a, b]: [string, string], words: string[]): WrittenDate | null {
  // The last one, because a weekday comes first and "mar" is also Tuesday.
  const name = words.filter((word) => monthNamed(word) !== null).pop();
  if (name === undefined || !words.every((word) => word === name || FILLER.test(word))) return null;
  const [year, day] = a.length > 2 ? [a, b] : [b, a];
  return year.length > 1 ? { parts: partsFrom(year, monthNamed(name)!, day) } : null;
}

/** The same for all times of one day, where the time has a usual form. */
export const withoutTime = (cell: string): string => cell.replace(/[T ]\d{1,2}:\d{2}.*$/, '');

/** Null for text that is no date. */
export function parseDate(cell: string, from1904 = false): WrittenDate | null {
  if (cell.length > 80) return null;
  const text = fold(cell).replace(/^'/, '').replace(TIME, '').replace(CJK_WEEKDAY, '').trim();

  const compact = /^(\d{4})(\d{2})(\d{2})(t\d+z?)?$/.exec(text);
  if (compact) return { parts: partsFrom(compact[1]!, compact[2]!, compact[3]!) };
  // A spreadsheet's day number, from a cell that lost its format.
  if (/^\d{5}([.,]\d+)?$/.test(text)) return { parts: partsOf(dayZero(from1904) + Number.parseInt(text, 10)) };

  if (/[^\da-z\s.,/\-\u2010-\u2015\u2212年月日년월일]/.test(text)) return null;
  const words = text.match(/[a-z]+/g) ?? [];
  const [a, b, c, extra] = text.match(/\d+/g) ?? [];
  if (a === undefined || b === undefined || extra !== undefined) return null;
  return c === undefined ? fromMonthName([a, b], words) : fromThreeNumbers([a, b, c], words, text);
}

/** For telling what a row or column is. Bare numbers and outline numbers such as 1.2.10 are too often something else. */
export const isDate = (cell: string): boolean =>
  !/^\s*(\d+([.,]\d+)?|\d\.\d\.\d\d?)\s*$/.test(cell) && parseDate(cell) !== null;
