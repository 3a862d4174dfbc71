import type { Day } from '@team-gantt/core/model/day';
import type { Chart } from '../chart';
import type { Frame } from '../viewport/viewport';
import type { Look } from './look';

/** What every part of the timeline draws from. It is one object, replaced only when one of its members is. */
export interface Canvas {
  chart: Chart;
  frame: Frame;
  look: Look;
  today: Day;
  showsCritical: boolean;
}

export const xOfDay = ({ dayWidth, originX }: Frame, day: number): number => Math.round(day * dayWidth) - originX;

export const yOfRow = ({ metrics, originY }: Frame, row: number): number => row * metrics.rowHeight - originY;

export function range(from: number, to: number): number[] {
  const numbers = [];
  for (let number = from; number < to; number++) numbers.push(number);
  return numbers;
}

/** The indexes in the order of their slots, `index % pool`, so that a recycled view never moves in the tree. */
export function recycled(from: number, to: number, pool: number): number[] {
  const wrap = Math.min(to, Math.ceil(from / pool) * pool);
  return range(wrap, to).concat(range(from, wrap));
}
