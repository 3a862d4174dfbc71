/** How a chart is cut into pages. All lengths are in points. */
import type { Day, DayRange } from '../model/day';
import { flatten, type TaskNode } from '../state/nodes';
import type { ProjectTree } from '../state/project-tree';
import type { Box } from './markup';

/** Upright. */
export const PAPERS = { a4: [595, 842], a3: [842, 1191], letter: [612, 792], tabloid: [792, 1224] } as const;

/** The least width of a day. With `fit`, the dates take one page's width however many they are. */
const SCALES = { fit: 0, weeks: 3, days: 11 } as const;

export const MAX_PAGES = 200;
export const MARGIN = 28;
export const ROW_HEIGHT = 18;
export const TITLE_HEIGHT = 28;
export const TIER_HEIGHT = 14;
export const FOOTER_HEIGHT = 26;
/** The columns after the name: start, end and progress. */
export const COLUMNS = { date: 46, progress: 28 } as const;
const WIDEST_DAY = 28;

export interface PrintOptions extends DayRange {
  paper: keyof typeof PAPERS;
  landscape: boolean;
  scale: keyof typeof SCALES;
}

export interface Layout extends DayRange {
  width: number;
  height: number;
  /** Where the bars go on each page. */
  chart: Box;
  dayWidth: number;
  daysPerPage: number;
  rowsPerPage: number;
  /** The tasks that touch the dates, in display order, whether collapsed or not. */
  rows: readonly TaskNode[];
  across: number;
  down: number;
}

export function layOut(tree: ProjectTree, { paper, landscape, scale, firstDay, lastDay }: PrintOptions): Layout {
  const [short, long] = PAPERS[paper];
  const [width, height] = landscape ? [long, short] : [short, long];
  const x = MARGIN + Math.min(240, Math.round(width * 0.2)) + 2 * COLUMNS.date + COLUMNS.progress;
  const y = MARGIN + TITLE_HEIGHT + 2 * TIER_HEIGHT;
  const chart = { x, y, width: width - MARGIN - x, height: height - MARGIN - FOOTER_HEIGHT - y };

  const days = lastDay - firstDay + 1;
  const across = scale === 'fit' ? 1 : Math.ceil(days / Math.floor(chart.width / SCALES[scale]));
  const daysPerPage = Math.max(Math.ceil(days / across), Math.ceil(chart.width / WIDEST_DAY));
  const rowsPerPage = Math.floor(chart.height / ROW_HEIGHT);
  const rows = flatten(tree.roots).filter(({ summary }) => summary.startDate <= lastDay && summary.endDate >= firstDay);
  const down = Math.ceil(rows.length / rowsPerPage);
  const dayWidth = chart.width / daysPerPage;
  return { width, height, chart, firstDay, lastDay, dayWidth, daysPerPage, rowsPerPage, rows, across, down };
}

export const pageCount = ({ across, down }: Layout): number => across * down;

/** One page's share of the rows and days. */
export interface Page extends DayRange {
  layout: Layout;
  /** From 1, along each band of rows and then down. */
  number: number;
  firstRow: number;
  rows: readonly TaskNode[];
  /** The part of the chart that its rows fill. */
  body: Box;
}

export function pageAt(layout: Layout, band: number, column: number): Page {
  const firstDay = layout.firstDay + column * layout.daysPerPage;
  const firstRow = band * layout.rowsPerPage;
  const rows = layout.rows.slice(firstRow, firstRow + layout.rowsPerPage);
  const body = { ...layout.chart, height: rows.length * ROW_HEIGHT };
  const number = band * layout.across + column + 1;
  return { layout, number, firstDay, lastDay: firstDay + layout.daysPerPage - 1, firstRow, rows, body };
}

/** Where the day begins, which may be far off the page. */
export const xOf = ({ layout, firstDay }: Page, day: Day): number =>
  layout.chart.x + (day - firstDay) * layout.dayWidth;

/** The middle of a row, by its place in the whole chart. */
export const yOf = ({ body, firstRow }: Page, row: number): number => body.y + (row - firstRow + 0.5) * ROW_HEIGHT;
