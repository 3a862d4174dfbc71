import type { DayRange } from '@team-gantt/core/model/day';
import type { Dates } from '@team-gantt/core/model/records';
import { isMilestone } from '@team-gantt/core/rules/milestone';
import {
  BAR_MARGIN,
  estimateWidth,
  placeCaptions,
  TITLE_INSET,
  type Captions,
  type Stretch,
} from '../../scene/captions';
import { clamp } from '../../scene/clamp';
import { drawnDates, type Preview } from '../../scene/preview';
import type { TaskRow } from '../../scene/scene';
import { DIAMOND, stretchOf, stretchOfBar } from '../../scene/stretch';
import { trailingWidth } from '../../viewport/metrics';
import type { Frame } from '../../viewport/viewport';
import type { Canvas } from '../canvas';
import { badgeText } from '../wording';
import { assigneeOnBadge, noteOf } from './notes';

/** A longer bar is cut to the drawn days. A shorter one is not, so that scrolling need not draw it again. */
const LONG_BAR = 6000;
/** The most that the captions before a bar take up. */
export const BEFORE_WIDTH = 240;
/** What two initials add to a badge, in ems. */
const INITIALS = 2.2;

export interface BarBox {
  x: number;
  width: number;
  /** How much of the width shows progress. */
  filled: number;
}

/** The bar in the scroller's pixels. One that lies beyond the scroller's stretch waits just outside it. */
export function barBox(frame: Frame, days: DayRange, bar: Stretch, progress: number): BarBox {
  const length = bar.right - bar.left;
  const drawn = stretchOf(frame.dayWidth, { startDate: days.firstDay, endDate: days.lastDay });
  const cut = (x: number) => (length > LONG_BAR ? clamp(x, drawn.left - 600, drawn.right + 600) : x);
  const [left, right] = [cut(bar.left), cut(bar.right)];
  return {
    x: clamp(left - frame.originX, -2 * LONG_BAR, frame.contentWidth + LONG_BAR),
    width: Math.max(3, right - left),
    filled: cut(bar.left + Math.round((length * progress) / 100)) - left,
  };
}

function badgeWidth(canvas: Canvas, row: TaskRow, note: string): number {
  const size = canvas.frame.metrics.fontSize - 2;
  const initials = assigneeOnBadge(canvas, row) ? INITIALS * size : 0;
  return initials + estimateWidth(badgeText(row.node.summary, canvas.today, note), size) + 18;
}

/** Without a name column, how much of the screen's edge is taken by the row's comments or its mark for picking. */
export const trailingRoom = ({ chart, frame: { metrics } }: Canvas, { section, node }: TaskRow): number =>
  metrics.nameWidth === 0 && (chart.state.picked || section.commentCount(node) > 0) ? trailingWidth(metrics) : 0;

export function captionsOf(canvas: Canvas, row: TaskRow, dates: Dates, screen: Stretch | null, note: string): Captions {
  const { dayWidth, metrics } = canvas.frame;
  const { node } = row;
  const titleWidth = node.children.length > 0 ? 0 : estimateWidth(node.task.title, metrics.fontSize);
  const bar = stretchOfBar(dayWidth, node, dates);
  const badge = screen ? badgeWidth(canvas, row, note) : 0;
  const trailing = trailingRoom(canvas, row);
  const free = screen && trailing > 0 ? { left: screen.left, right: screen.right - trailing } : screen;
  // However short, no title fits inside a diamond.
  const captions = placeCaptions(bar, isMilestone(node) ? titleWidth + DIAMOND : titleWidth, badge, free);
  if (!free || captions.badge !== 'after' || (metrics.nameWidth > 0 && !note)) return captions;

  // On a phone, or with a note, a badge changes sides to stay on screen. It never runs under the row's own marks.
  const end = bar.right + BAR_MARGIN + (captions.title === 'after' ? titleWidth : 0) + badge;
  if (end <= free.right) return captions;
  const title = captions.title === 'before' ? titleWidth + TITLE_INSET : 0;
  const leavesTitleRoom = badge + Math.min(title, BEFORE_WIDTH / 2) <= BEFORE_WIDTH;
  if (leavesTitleRoom && bar.left - BAR_MARGIN - Math.min(BEFORE_WIDTH, badge + title) >= free.left)
    return { ...captions, badge: 'before' };
  const isEmptyBar = captions.title === 'after' && node.children.length === 0 && !isMilestone(node);
  if (isEmptyBar && Math.min(bar.right, free.right) - Math.max(bar.left, free.left) >= badge + TITLE_INSET)
    return { ...captions, badge: 'inside' };
  // A sliver of it would say nothing.
  return trailing > 0 || end - free.right > badge / 4 ? { ...captions, badge: 'none' } : captions;
}

/** What of the row's captions stays at the screen's edges, if any does. */
export function edgeCaptionsOf(canvas: Canvas, row: TaskRow, preview: Preview | null, screen: Stretch | null) {
  const { frame } = canvas;
  const { node } = row;
  if (!screen || node.children.length > 0) return null;
  const dates = drawnDates(node, preview);
  const note = noteOf(canvas, row.section, node);
  const { title, badge } = captionsOf(canvas, row, dates, screen, note);
  if (title !== 'pinned' && title !== 'offStart' && title !== 'offEnd' && badge !== 'pinned') return null;
  const end = frame.width - trailingRoom(canvas, row);
  const shown = Math.min(stretchOf(frame.dayWidth, dates).right - screen.left, end);
  const free = shown - 2 * TITLE_INSET - (badge === 'after' ? 0 : badgeWidth(canvas, row, note));
  // Capped near the title's own width, so that it is drawn again only while it is being squeezed.
  const room = title === 'pinned' ? Math.min(free, estimateWidth(node.task.title, frame.metrics.fontSize) * 1.5) : 0;
  return { title, badge, note, end, room };
}

/** A parent's or a project's bar is a thin line. Without a name column it lies under the name. */
export function summaryLine(
  { metrics: { rowHeight, nameWidth } }: Frame,
  collapsed: boolean,
): { y: number; height: number } {
  const height = collapsed ? 10 : 6;
  return { y: nameWidth > 0 ? (rowHeight - height) / 2 : rowHeight - 8 - height / 2, height };
}
