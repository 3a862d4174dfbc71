import { isViolated } from '@team-gantt/core/rules/status';
import { clamp } from './clamp';
import { drawnDates, snapped, type Preview } from './preview';
import type { Scene } from './scene';

/** How far an arrow runs straight out of one bar and into the next. */
const LEAD_OUT = 8;
const LEAD_IN = 11;
const CORNER = 4;
const HEAD = 'm-4 -4l4 4l-4 4';

type Point = readonly [x: number, y: number];

/** The corners of an arrow from the end of one bar to the start of another, whichever is higher. */
export function route([x1, y1]: Point, [x2, y2]: Point, rowHeight: number): Point[] {
  const trunk = x1 + LEAD_OUT;
  if (x2 - LEAD_IN >= trunk)
    return [
      [x1, y1],
      [trunk, y1],
      [trunk, y2],
      [x2, y2],
    ];
  const lane = y2 - (Math.sign(y2 - y1) * rowHeight) / 2;
  return [
    [x1, y1],
    [trunk, y1],
    [trunk, lane],
    [x2 - LEAD_IN, lane],
    [x2 - LEAD_IN, y2],
    [x2, y2],
  ];
}

/** The point just short of `corner` on the way to `other`. */
const beside = ([x, y]: Point, other: Point) =>
  `${x + clamp((other[0] - x) / 2, -CORNER, CORNER)} ${y + clamp((other[1] - y) / 2, -CORNER, CORNER)}`;

function pathOf(points: readonly Point[]): string {
  let path = '';
  points.forEach((point, i) => {
    const [before, after] = [points[i - 1], points[i + 1]];
    const at = `${point[0]} ${point[1]}`;
    if (before && after) path += `L${beside(point, before)}Q${at} ${beside(point, after)}`;
    else path += (before ? 'L' : 'M') + at;
  });
  return path + HEAD;
}

export interface ArrowWindow {
  firstRow: number;
  rowCount: number;
  rowHeight: number;
  dayWidth: number;
  /** In pixels from day 0. */
  left: number;
  right: number;
}

/** Two SVG paths in a box that is as tall as the window and no wider than they need. */
export interface ArrowDrawing {
  x: number;
  width: number;
  kept: string;
  violated: string;
}

export function drawArrows(scene: Scene, window: ArrowWindow, preview: Preview | null): ArrowDrawing | null {
  const { firstRow, rowCount, rowHeight, dayWidth, left, right } = window;
  // Arrows that look the same inside the window are drawn once.
  const arrows = new Map<string, { points: Point[]; violated: boolean }>();
  let [minX, maxX] = [Infinity, -Infinity];

  for (const section of scene.sectionsIn(firstRow, firstRow + rowCount)) {
    if (section.collapsed) continue;
    const [top, bottom] = [section.positionAt(firstRow), section.positionAt(firstRow + rowCount)];
    section.links?.forEachTouching(top - 1, bottom + 1, (edge, from, to) => {
      const rowA = clamp(section.rowOf(from) - firstRow, -2, rowCount + 1);
      const rowB = clamp(section.rowOf(to) - firstRow, -2, rowCount + 1);
      // The lane that leads to a bar runs along the edge of its row, so it shows in the next window too.
      const arrives = rowB >= -1 && rowB <= rowCount;
      if (Math.max(rowA, rowB) < 0 || Math.min(rowA, rowB) >= rowCount) return;
      const x1 = clamp(Math.round((drawnDates(from, preview).endDate + 1) * dayWidth), left - 40, right + 40);
      const x2 = arrives
        ? clamp(Math.round(drawnDates(to, preview).startDate * dayWidth) - 1, left - 40, right + 40)
        : x1 + 20;
      if (Math.max(x1 + LEAD_OUT, x2) < left || Math.min(x1, x2 - LEAD_IN) > right) return;

      const violated = isViolated(snapped(drawnDates(edge.from, preview)), snapped(drawnDates(edge.to, preview)));
      const key = `${x1} ${rowA} ${x2} ${rowB}`;
      const same = arrows.get(key);
      if (same) same.violated ||= violated;
      else
        arrows.set(key, {
          points: route([x1, (rowA + 0.5) * rowHeight], [x2, (rowB + 0.5) * rowHeight], rowHeight),
          violated,
        });
      minX = Math.min(minX, x1, x2 - LEAD_IN);
      maxX = Math.max(maxX, x1 + LEAD_OUT, x2);
    });
  }
  if (arrows.size === 0) return null;

  const drawing = { x: minX - 2, width: maxX - minX + 4, kept: '', violated: '' };
  for (const { points, violated } of arrows.values()) {
    // Half a pixel puts a line on whole pixels.
    drawing[violated ? 'violated' : 'kept'] += pathOf(points.map(([x, y]) => [x - drawing.x - 0.5, y - 0.5]));
  }
  return drawing;
}
