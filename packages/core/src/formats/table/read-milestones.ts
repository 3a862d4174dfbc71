import type { Dates } from '../../model/records';
import { mapInSteps, type Steps } from '../../model/steps';
import { decimal, fold } from './cell-text';
import { parseDays } from './durations';
import type { Sheet } from './sheet';
import { meaningOf } from './words';

const MARK = /^(y|1(\.0+)?|◆|♦|○|milestone)$/;

/** A spreadsheet's `=End-Start` gives 0 for every task of one day. */
function countsNights(durations: string[], dates: (Dates | null)[]): boolean {
  const nights = dates.map((each) => each && each.endDate - each.startDate);
  return nights.some(Boolean) && nights.every((count, task) => !count || count === decimal(durations[task]!));
}

/** Whether each task is a milestone: by a column that says so, or else by a duration of 0. */
export function* readMilestones(sheet: Sheet, dates: (Dates | null)[]): Steps<boolean[]> {
  const [flags] = sheet.columns('milestone');
  if (flags) return yield* mapInSteps(flags, (flag) => MARK.test(fold(flag)) || meaningOf(flag) === 'yes');
  const [durations] = sheet.columns('duration');
  if (!durations || countsNights(durations, dates)) return dates.map(() => false);
  return yield* mapInSteps(durations, (text) => /^[0０]/.test(text) && parseDays(text, 'working')?.days === 0);
}
