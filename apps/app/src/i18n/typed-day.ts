import { dayOf, FIRST_YEAR, LAST_YEAR, validDay, type Day } from '@team-gantt/core/model/day';
import { formatDay } from './dates';
import { plainDigits } from './digits';

export type TypedDayProblem = 'empty' | 'unreadable' | 'year_out_of_range' | 'no_such_day';

/** The order in which the user writes a date, read off a date whose parts cannot be confused. */
function partOrder(): string[] {
  const sample = plainDigits(formatDay(dayOf(2033, 11, 22), 'numeric'));
  return Object.entries({ year: '2033', month: '11', day: '22' })
    .sort(([, a], [, b]) => sample.indexOf(a) - sample.indexOf(b))
    .map(([part]) => part);
}

/**
 * Reads three numbers in the user's own order, or year first as anyone may write them.
 * The year must be whole: "6/3/20" is on its way to 2027 as likely as it means 2020.
 */
export function readTypedDay(text: string): Day | TypedDayProblem {
  const plain = plainDigits(text).trim();
  if (!plain) return 'empty';
  const numbers = /^(\d+)[\s./-]+(\d+)[\s./-]+(\d+)\.?$/.exec(plain)?.slice(1);
  if (!numbers) return 'unreadable';
  const order = (numbers[0] as string).length >= 4 ? ['year', 'month', 'day'] : partOrder();
  const digits = (part: string) => numbers[order.indexOf(part)] as string;
  if (digits('year').length < 4) return 'unreadable';
  const year = Number(digits('year'));
  if (year < FIRST_YEAR || year > LAST_YEAR) return 'year_out_of_range';
  return validDay({ year, month: Number(digits('month')), day: Number(digits('day')) }) ?? 'no_such_day';
}
