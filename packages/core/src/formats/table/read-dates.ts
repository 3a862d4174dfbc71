import { FIRST_DAY, LAST_DAY } from '../../model/day';
import type { Dates } from '../../model/records';
import { between, eachInSteps, mapInSteps, type Steps } from '../../model/steps';
import { badYear, refuse, type DateOrder } from '../plan/refusal';
import type { Spot } from '../plan/warnings';
import { isBlank } from './cell-text';
import { readDays } from './date-order';
import { withoutTime } from './date-text';
import { otherEnd, parseDuration, type DayCount } from './durations';
import type { Sheet } from './sheet';

export interface DateOptions {
  /** The answer to an `ambiguous_dates` refusal. */
  dateOrder?: DateOrder;
  /** Working days unless said otherwise, as in GanttProject and MS Project. */
  dayCount?: DayCount;
}

/** Each task's dates. A duration is used only in place of a missing date. */
export function* readDates(sheet: Sheet, { dateOrder, dayCount = 'working' }: DateOptions): Steps<(Dates | null)[]> {
  const [starts = []] = sheet.columns('start');
  const [ends = []] = sheet.columns('end');
  const [durations = []] = sheet.columns('duration');

  // A long plan has the same dates many times over.
  const firsts = new Map<string, Spot>();
  function note(row: number, text = ''): void {
    const date = withoutTime(text);
    if (!firsts.has(date)) firsts.set(date, { row, text });
  }
  const noting = eachInSteps(sheet.rows, (row, task) => {
    note(row, starts[task]);
    note(row, ends[task]);
  });
  yield* between(0, 0.3, noting);
  const spots = [...firsts.values()].filter(({ text }) => !isBlank(text));
  const days = yield* between(0.3, 0.6, readDays(spots, sheet.from1904, dateOrder));
  const dayIn = (text = '') => days.get(firsts.get(withoutTime(text))!.text);

  const dates = mapInSteps(sheet.rows, (row, task) => {
    const start = dayIn(starts[task]);
    const end = dayIn(ends[task]);
    if (start !== undefined && end !== undefined) {
      if (end < start) refuse({ code: 'end_before_start', row, text: `${starts[task]} – ${ends[task]}` });
      return { startDate: start, endDate: end };
    }

    const known = start ?? end;
    if (known === undefined) return null;
    const text = durations[task] ?? '';
    if (isBlank(text)) {
      sheet.warnings.add(start === undefined ? 'only_end' : 'only_start', row, sheet.titles[task]!);
      return { startDate: known, endDate: known };
    }

    const duration = parseDuration(text, dayCount, sheet.unitLanguage) ?? refuse({ code: 'bad_duration', row, text });
    const other = otherEnd(known, duration, start === undefined ? -1 : 1);
    if (other < FIRST_DAY || other > LAST_DAY) refuse(badYear({ row, text }));
    sheet.warnings.add(`from_${duration.count}_days`, row, `${sheet.titles[task]} (${text})`);
    return { startDate: Math.min(known, other), endDate: Math.max(known, other) };
  });
  return yield* between(0.6, 1, dates);
}
