import type { Day } from '@team-gantt/core/model/day';
import type { Dates } from '@team-gantt/core/model/records';
import type { Chart } from '../chart';
import type { Stretch } from '../scene/captions';
import type { Frame } from '../viewport/viewport';
import type { Look } from './look';

/** What every part of the timeline draws from. It is one object, replaced only when one of its members is. */
export interface Canvas {
  chart: Chart;
  frame: Frame;
  look: Look;
  today: Day;
}

export const xOfDay = ({ dayWidth, originX }: Frame, day: number): number => Math.round(day * dayWidth) - originX;

export const yOfRow = ({ metrics, originY }: Frame, row: number): number => row * metrics.rowHeight - originY;

/** A bar's two ends, in pixels from day 0. */
export const stretchOf = ({ dayWidth }: Frame, { startDate, endDate }: Dates): Stretch => ({
  left: Math.round(startDate * dayWidth),
  right: Math.round((endDate + 1) * dayWidth),
});

export const range = (from: number, to: number): number[] =>
  Array.from({ length: Math.max(0, to - from) }, (_, i) => from + i);

/** The indexes in the order of their slots, `index % pool`, so that a recycled view never moves in the tree. */
export const recycled = (from: number, to: number, pool: number): number[] =>
  range(from, to).sort((a, b) => (a % pool) - (b % pool));
