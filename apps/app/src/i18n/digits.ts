import { i18n } from '@lingui/core';
import { unmarked } from '@team-gantt/core/rules/direction';
import { formatLocale } from './dates';

/** Arabic, Persian, Devanagari, Bengali and Thai. Each script has its ten in a row. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const NATIVE_DIGIT = new RegExp(`[${ZEROS.map((zero) => String.fromCharCode(zero, 0x2d, zero + 9)).join('')}]`, 'g');

/** What the user typed, with the digits of any keyboard or input method as 0 to 9. */
export const plainDigits = (text: string): string =>
  unmarked(text.normalize('NFKC')).replace(NATIVE_DIGIT, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (ZEROS.find((zero) => code < zero + 10) as number));
  });

let known = { locale: '', shift: 0 };

/** How far the locale's digits lie from 0 to 9. */
function digitShift(): number {
  const locale = formatLocale();
  if (known.locale !== locale)
    known = { locale, shift: unmarked(new Intl.NumberFormat(locale).format(0)).charCodeAt(0) - 0x30 };
  return known.shift;
}

export const hasOwnDigits = (): boolean => digitShift() !== 0;

/** In the locale's digits and without grouping: a day, a year, a field's value. Quick enough for every cell. */
export function localDigits(value: number | string): string {
  const shift = digitShift();
  if (shift === 0) return String(value);
  return String(value).replace(/\d/g, (digit) => String.fromCharCode(digit.charCodeAt(0) + shift));
}

/** `percent` runs from 0 to 100. */
export const formatPercent = (percent: number): string => i18n.number(percent / 100, { style: 'percent' });
