import type { Day } from '../model/day';
import type { Summary } from './rollup';

export type Status = 'done' | 'overdue' | 'dueToday' | 'upcoming';

export function statusOf({ endDate, progress }: Summary, today: Day): Status {
  if (progress === 100) return 'done';
  if (endDate === today) return 'dueToday';
  return endDate < today ? 'overdue' : 'upcoming';
}
