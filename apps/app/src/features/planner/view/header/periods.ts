import { startOfMonth, startOfWeek, type DayRange, type Weekday } from '@team-gantt/core/model/day';
import type { DrawnDays } from '../../viewport/drawn';
import { range } from '../canvas';

export interface Period extends DayRange {
  /** Stays the same for as long as the period is drawn, and then passes to another. */
  slot: number;
}

const bySlot = (periods: Period[]) => periods.sort((a, b) => a.slot - b.slot);

export function weeksIn({ firstDay, lastDay, mostWeeks }: DrawnDays, weekStart: Weekday): Period[] {
  const first = startOfWeek(firstDay, weekStart);
  const count = Math.floor((lastDay - first) / 7) + 1;
  return bySlot(
    range(0, count).map((i) => ({
      firstDay: first + 7 * i,
      lastDay: first + 7 * i + 6,
      slot: (Math.floor(first / 7) + 1 + i) % mostWeeks,
    })),
  );
}

export function monthsIn({ firstDay, lastDay }: DayRange): Period[] {
  const months: Period[] = [];
  for (let first = startOfMonth(firstDay); first <= lastDay; first = startOfMonth(first, 1)) {
    months.push({ firstDay: first, lastDay: startOfMonth(first, 1) - 1, slot: first });
  }
  return months;
}
