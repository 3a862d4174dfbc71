import { i18n } from '@lingui/core';
import { localDay, utcMidnight, type Day } from '@team-gantt/core/model/day';

const STYLES = {
  /** M */
  weekdayInitial: { weekday: 'narrow' },
  /** Monday */
  weekday: { weekday: 'long' },
  /** Jun */
  month: { month: 'short' },
  /** 2027 */
  year: { year: 'numeric' },
  /** June 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Sep 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
  /** Jun 3 */
  short: { month: 'short', day: 'numeric' },
  /** Thu, Jun 3 */
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jun 3, 2027 */
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Thursday, June 3, 2027 */
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** 06/03/2027 */
  numeric: { month: '2-digit', day: '2-digit', year: 'numeric' },
  /** 9:41 AM */
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = Exclude<keyof typeof STYLES, 'time'>;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** The app's language in the device's region, so that English in Germany still puts the day first. */
export const formatLocale = (): string => (i18n.locales as string[] | undefined)?.[0] ?? i18n.locale;

function formatterOf(style: keyof typeof STYLES): Intl.DateTimeFormat {
  const locale = formatLocale();
  const key = `${locale} ${style}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC', calendar: 'gregory' });
    formatters.set(key, formatter);
  }
  return formatter;
}

/** The timeline asks for the same few hundred days over and over, and Intl is slow, on phones most of all. */
const texts = new Map<string, string>();

export function formatDay(day: Day, style: DayStyle): string {
  const key = `${formatLocale()} ${style} ${day}`;
  let text = texts.get(key);
  if (text === undefined) {
    if (texts.size > 5000) texts.clear();
    texts.set(key, (text = formatterOf(style).format(utcMidnight(day))));
  }
  return text;
}

/** The day of an instant where the user is, such as Jun 3, 2027. */
export const formatDate = (instant: number | string): string => formatDay(localDay(new Date(instant)), 'medium');

/** Such as 9:41 AM. */
export const formatClock = (hours: number, minutes: number): string =>
  formatterOf('time').format(Date.UTC(1970, 0, 1, hours, minutes));

/** The time of day where the user is. */
export function formatTime(instant: number | string): string {
  const time = new Date(instant);
  // Not by a formatter of local time, which would keep the zone that it was made in when the user travels.
  return formatClock(time.getHours(), time.getMinutes());
}

export const formatDateTime = (instant: number | string): string => `${formatDate(instant)} ${formatTime(instant)}`;
