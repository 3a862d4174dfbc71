import { isWeekend, type Day } from '../../model/day';
import { decimal, fold } from './cell-text';
import { dictionary } from './words';

/** Whether a duration of 5 days skips Saturdays and Sundays. */
export type DayCount = 'working' | 'calendar';

export interface Duration {
  days: number;
  count: DayCount;
}

/** Each unit's length in days. Hours, weeks and months are MS Project's: 8 hours a day, 20 working days a month. */
const UNITS = {
  minutes: { working: 1 / 480, calendar: 1 / 1440 },
  hours: { working: 1 / 8, calendar: 1 / 24 },
  days: { working: 1, calendar: 1 },
  weeks: { working: 5, calendar: 7 },
  months: { working: 20, calendar: 30 },
};

const unitWord = dictionary<keyof typeof UNITS>('units');

/** More than the supported years hold, in any unit. */
const MAX_AMOUNT = 1e7;

/** Reads `5`, `5 days`, `1,5 Wochen`, and MS Project's `2 wks?` (estimated) and `3 edays` (elapsed). */
export function parseDays(text: string, usual: DayCount, language?: string): Duration | null {
  const [, digits = '', word = ''] = /^([\d.,]+)\s*([\p{L}\p{M}]*)\.?\??$/u.exec(fold(text)) ?? [];
  const amount = decimal(digits);
  const elapsed = /^e./.test(word);
  const unit = word === '' ? 'days' : unitWord(elapsed ? word.slice(1) : word, language)?.meaning;
  if (amount === null || amount > MAX_AMOUNT || !unit) return null;
  const count = elapsed ? 'calendar' : usual;
  return { days: amount * UNITS[unit][count], count };
}

/** In whole days: a milestone, or a task of a few hours, still takes its day. */
export function parseDuration(text: string, usual: DayCount, language?: string): Duration | null {
  const duration = parseDays(text, usual, language);
  return duration && { ...duration, days: Math.max(1, Math.ceil(duration.days)) };
}

/** The other end of a task that starts (`direction` 1) or ends (-1) on `day`, which counts as one of its days. */
export function otherEnd(day: Day, { days, count }: Duration, direction: 1 | -1): Day {
  if (count === 'calendar' || days === 1) return day + direction * (days - 1);
  const weeks = Math.floor((days - 2) / 5);
  let end = day + direction * weeks * 7;
  for (let left = days - 1 - weeks * 5; left > 0;) {
    end += direction;
    if (!isWeekend(end)) left--;
  }
  return end;
}
