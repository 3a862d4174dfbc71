import { t } from '@lingui/core/macro';
import { dayOf } from '@team-gantt/core/model/day';
import { describeProblem } from '@/data/refusals';
import { formatDay } from '@/i18n/dates';
import type { TypedDayProblem } from '@/i18n/typed-day';

/** Why the text of a `DateField` is not a date. */
export function describeTypedDay(problem: TypedDayProblem): string {
  const example = formatDay(dayOf(2027, 6, 25), 'numeric');
  if (problem === 'unreadable') return t`Enter a date like ${example}.`;
  if (problem === 'no_such_day') return t`There is no such day. Enter a date like ${example}.`;
  return describeProblem('startDate', problem === 'empty' ? 'required' : 'out_of_range');
}
