/** The days and tiles to draw: what the screen shows, and with `margins`, what scrolling will show next. */
import { LAST_DAY, type DayRange } from '@team-gantt/core/model/day';
import { TILE_ROWS } from './metrics';
import type { ScrollAxis } from './scroll-axis';

/** The drawn days reach this far past the screen, and move on this many pixels at a time. */
const DAY_MARGIN = 200;
const DAY_STEP = 700;

export interface DrawnDays extends DayRange {
  /** How many weeks they can touch with their margins. Views are recycled by it, so the margins' coming moves none. */
  mostWeeks: number;
}

export function daysToDraw({ position, screen }: ScrollAxis, dayWidth: number, margins: boolean): DrawnDays {
  const step = Math.ceil(DAY_STEP / dayWidth / 7) * 7;
  const weeks = Math.ceil(((screen + 2 * DAY_MARGIN) / dayWidth + step) / 7);
  const from = margins ? Math.floor((position - DAY_MARGIN) / dayWidth / step) * step : Math.floor(position / dayWidth);
  const firstDay = Math.max(0, from);
  const count = margins ? weeks * 7 : Math.ceil(screen / dayWidth) + 1;
  return { firstDay, lastDay: Math.min(LAST_DAY, firstDay + count - 1), mostWeeks: weeks + 1 };
}

export const mostTiles = (height: number, rowHeight: number): number => Math.ceil(height / (TILE_ROWS * rowHeight)) + 3;

export function tilesToDraw({ position, screen }: ScrollAxis, rowHeight: number, margins: boolean) {
  const tileHeight = TILE_ROWS * rowHeight;
  const firstTile = Math.max(0, Math.floor(position / tileHeight) - Number(margins));
  const endTile = margins ? firstTile + mostTiles(screen, rowHeight) : Math.ceil((position + screen) / tileHeight);
  return { firstTile, endTile };
}
