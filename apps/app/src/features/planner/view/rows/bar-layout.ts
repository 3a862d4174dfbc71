import type { DayRange } from '@team-gantt/core/model/day';
import type { Dates } from '@team-gantt/core/model/records';
import type { Summary } from '@team-gantt/core/rules/rollup';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import { estimateWidth, placeCaptions, type Captions, type Stretch } from '../../scene/captions';
import { clamp } from '../../scene/clamp';
import type { Frame } from '../../viewport/viewport';
import { stretchOf, type Canvas } from '../canvas';
import { badgeText } from '../wording';

/** A longer bar is cut to the drawn days. A shorter one is not, so that scrolling need not draw it again. */
const LONG_BAR = 6000;

export interface BarBox {
  x: number;
  width: number;
  /** How much of the width shows progress. */
  filled: number;
}

/** The bar in the scroller's pixels. One that lies beyond the scroller's stretch waits just outside it. */
export function barBox(frame: Frame, days: DayRange, dates: Dates, progress: number): BarBox {
  const bar = stretchOf(frame, dates);
  const length = bar.right - bar.left;
  const drawn = stretchOf(frame, { startDate: days.firstDay, endDate: days.lastDay });
  const cut = (x: number) => (length > LONG_BAR ? clamp(x, drawn.left - 600, drawn.right + 600) : x);
  const [left, right] = [cut(bar.left), cut(bar.right)];
  return {
    x: clamp(left - frame.originX, -2 * LONG_BAR, frame.contentWidth + LONG_BAR),
    width: Math.max(3, right - left),
    filled: cut(bar.left + Math.round((length * progress) / 100)) - left,
  };
}

export const badgeWidth = ({ frame, today }: Canvas, summary: Summary): number =>
  estimateWidth(badgeText(summary, today), frame.metrics.fontSize - 2) + 18;

export function captionsOf(canvas: Canvas, node: TaskNode, dates: Dates, screen: Stretch | null): Captions {
  const { frame } = canvas;
  const titleWidth = node.children.length > 0 ? 0 : estimateWidth(node.task.title, frame.metrics.fontSize);
  return placeCaptions(stretchOf(frame, dates), titleWidth, screen ? badgeWidth(canvas, node.summary) : 0, screen);
}

/** A parent's or a project's bar is a thin line. Without a name column it lies under the name. */
export function summaryLine(
  { metrics: { rowHeight, nameWidth } }: Frame,
  collapsed: boolean,
): { y: number; height: number } {
  const height = collapsed ? 10 : 6;
  return { y: nameWidth > 0 ? (rowHeight - height) / 2 : rowHeight - 8 - height / 2, height };
}
