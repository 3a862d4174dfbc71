import type { Layout } from '@/ui/theme';
import { clamp } from '../scene/clamp';

export const STRIP_HEIGHT = 50;
export const LANE_HEIGHT = 48;
export const HEADER_HEIGHT = STRIP_HEIGHT + LANE_HEIGHT;
export const TILE_ROWS = 4;
export const NAME_WIDTHS = { min: 160, max: 560 };

export type Zoom = 'days' | 'weeks' | 'months';

export const DAY_WIDTHS = { min: 2, max: 72 };

export const zoomOf = (dayWidth: number): Zoom => (dayWidth >= 24 ? 'days' : dayWidth >= 8 ? 'weeks' : 'months');

export interface Metrics {
  /** Sized for fingers. */
  touch: boolean;
  rowHeight: number;
  barHeight: number;
  fontSize: number;
  /** The phone's text size, from 1 to 2. The three sizes above include it. */
  textScale: number;
  /** Zero on phones, which have no name column. */
  nameWidth: number;
  /** The width of a row's small buttons. */
  buttonWidth: number;
  dayWidths: Record<Zoom, number>;
}

export function metricsFor(
  layout: Layout,
  coarsePointer: boolean,
  chosenNameWidth: number | null,
  fontScale = 1,
): Metrics {
  const touch = coarsePointer || layout === 'phone';
  const textScale = clamp(fontScale, 1, 2);
  const growth = 2 * Math.round(9 * (textScale - 1));
  const nameWidth = clamp(
    chosenNameWidth ?? (layout === 'desktop' ? 280 : 200),
    NAME_WIDTHS.min,
    layout === 'desktop' ? NAME_WIDTHS.max : 320,
  );
  return {
    touch,
    rowHeight: (touch ? 44 : 36) + growth,
    barHeight: (touch ? 28 : 24) + growth,
    fontSize: Math.round((touch ? 14 : 13) * textScale),
    textScale,
    nameWidth: layout === 'phone' ? 0 : nameWidth,
    buttonWidth: touch ? 44 : 28,
    dayWidths: { days: touch ? 40 : 34, weeks: 14, months: 4 },
  };
}

/** Where the arrow that collapses a task at this depth begins. Deep nesting stops indenting, to leave room for names. */
export const indentOf = ({ nameWidth }: Metrics, depth: number): number =>
  (nameWidth > 0 ? 22 : 12) + Math.min(depth * 16, Math.max(64, nameWidth / 2 - 30));

/** The room for a task's count of comments. Without a name column, the mark of a picked task takes the same place. */
export const trailingWidth = ({ touch }: Metrics): number => (touch ? 44 : 40);

/** Where that room begins: at the screen's edge, or at the name column's, before any initials. */
export const trailingStart = (metrics: Metrics, gridWidth: number, assigned: boolean): number =>
  (metrics.nameWidth > 0 ? metrics.nameWidth - (assigned ? 34 : 4) : gridWidth) - trailingWidth(metrics);

/** Where a project row's two buttons end: inside the name column if that has room, or else at the screen's edge. */
export const buttonsEnd = ({ nameWidth, buttonWidth }: Metrics, gridWidth: number): number =>
  (nameWidth - 2 * buttonWidth >= 150 ? nameWidth : nameWidth + gridWidth) - 4;
