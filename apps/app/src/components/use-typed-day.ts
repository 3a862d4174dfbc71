import { t } from '@lingui/core/macro';
import { dayOf, type Day } from '@team-gantt/core/model/day';
import { useState } from 'react';
import { describeProblem } from '@/data/refusals';
import { formatDay } from '@/i18n/dates';
import { readTypedDay, type TypedDayProblem } from '@/i18n/typed-day';

/** Why the text of a `DateField` is not a date. */
export function describeTypedDay(problem: TypedDayProblem): string {
  const example = formatDay(dayOf(2027, 6, 25), 'numeric');
  if (problem === 'unreadable') return t`Enter a date like ${example}.`;
  if (problem === 'no_such_day') return t`There is no such day. Enter a date like ${example}.`;
  return describeProblem('startDate', problem === 'empty' ? 'required' : 'out_of_range');
}

/** The state of a `DateField` that stands alone. It shows `suggested` until it is changed, and a problem once it is left. */
export function useTypedDay(suggested: Day) {
  const [typed, setTyped] = useState<string | null>(null);
  const [typing, setTyping] = useState(false);
  const read = typed === null ? suggested : readTypedDay(typed);
  const field = {
    value: typed ?? formatDay(suggested, 'numeric'),
    error: typeof read === 'string' && !typing ? describeTypedDay(read) : undefined,
    onChangeText(text: string) {
      setTyped(text);
      setTyping(true);
    },
    onBlur: () => setTyping(false),
    onPick(day: Day) {
      setTyped(formatDay(day, 'numeric'));
      setTyping(false);
    },
  };
  return { day: typeof read === 'number' ? read : null, typing, field };
}
