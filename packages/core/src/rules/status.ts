import type { Day } from '../model/day';
import type { Dates } from '../model/records';
import type { Summary } from './rollup';

export type Status = 'done' | 'overdue' | 'dueToday' | 'upcoming';

export function statusOf({ endDate, progress }: Summary, today: Day): Status {
  if (progress === 100) return 'done';
  if (endDate === today) return 'dueToday';
  return endDate < today ? 'overdue' : 'upcoming';
}

/** A handover on the same day is allowed. */
export const isViolated = (predecessor: Dates, successor: Dates): boolean => successor.startDate < predecessor.endDate;
