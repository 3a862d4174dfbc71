import type { Dates } from '@team-gantt/core/model/records';
import { isMilestone } from '@team-gantt/core/rules/milestone';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import type { Stretch } from './captions';

/** From corner to corner. */
export const DIAMOND = 20;

/** The two ends of the days, in pixels from day 0. */
export const stretchOf = (dayWidth: number, { startDate, endDate }: Dates): Stretch => ({
  left: Math.round(startDate * dayWidth),
  right: Math.round((endDate + 1) * dayWidth),
});

/** The two ends of a task's bar. A milestone's diamond stands in the middle of its day, at any zoom. */
export function stretchOfBar(dayWidth: number, node: TaskNode, dates: Dates = node.summary): Stretch {
  if (!isMilestone(node)) return stretchOf(dayWidth, dates);
  const left = Math.round((dates.startDate + 0.5) * dayWidth - DIAMOND / 2);
  return { left, right: left + DIAMOND };
}
