import { leavesStart, reachesEnd } from '@team-gantt/core/rules/link-rules';
import { clamp } from './clamp';
import { kindOf, KINDS, type Kind, type Schedule } from './link-kind';
import { drawnDates, type Preview } from './preview';
import { LEAD_IN, pathOf, route, type Point } from './route';
import type { Scene } from './scene';
import type { Section } from './section';
import { stretchOfBar } from './stretch';

export interface ArrowWindow {
  firstRow: number;
  rowCount: number;
  rowHeight: number;
  dayWidth: number;
  /** In pixels from day 0. */
  left: number;
  right: number;
}

/** How far outside the window an arrow's end still counts as where it is. */
const OVERHANG = 40;

/** A drawing's box moves and grows by this much, so that a drag seldom has it laid out again. */
const BOX_STEP = 128;

/** An SVG path for each kind, in a box that is as tall as the window and little wider than they need. */
export type ArrowDrawing = { x: number; width: number } & Record<(typeof KINDS)[number], string>;

export function drawArrows(
  scene: Scene,
  { firstRow, rowCount, rowHeight, dayWidth, left, right }: ArrowWindow,
  preview: Preview | null,
  scheduleOf: (section: Section) => Schedule,
): ArrowDrawing | null {
  const arrows = new Map<string, { points: Point[]; kind: Kind }>();
  let [minX, maxX] = [Infinity, -Infinity];
  const days = {
    firstDay: Math.floor((left - OVERHANG) / dayWidth) - 1,
    lastDay: Math.ceil((right + OVERHANG) / dayWidth),
  };

  for (const section of scene.sectionsIn(firstRow, firstRow + rowCount)) {
    if (section.collapsed) continue;
    const schedule = scheduleOf(section);
    const [top, bottom] = [section.positionAt(firstRow), section.positionAt(firstRow + rowCount)];
    section.links?.forEachTouching(top - 1, bottom + 1, { days, schedule, preview }, ({ edge, from, to }) => {
      const rowA = clamp(section.rowOf(from) - firstRow, -2, rowCount + 1);
      const rowB = clamp(section.rowOf(to) - firstRow, -2, rowCount + 1);
      if (Math.max(rowA, rowB) < 0 || Math.min(rowA, rowB) >= rowCount) return;
      const out = leavesStart(edge.link) ? -1 : 1;
      const into = reachesEnd(edge.link) ? -1 : 1;
      const first = stretchOfBar(dayWidth, from, drawnDates(from, preview));
      const second = stretchOfBar(dayWidth, to, drawnDates(to, preview));
      // The lane that leads to a bar runs along the edge of its row, so it shows in the next window too.
      const onlyPasses = out === into && (rowB < -1 || rowB > rowCount);
      const x1 = clamp(out > 0 ? first.right : first.left, left - OVERHANG, right + OVERHANG);
      const x2 = onlyPasses
        ? x1 + 20 * out
        : clamp(into > 0 ? second.left - 1 : second.right + 2, left - OVERHANG, right + OVERHANG);
      const [least, most] = [Math.min(x1, x2) - LEAD_IN, Math.max(x1, x2) + LEAD_IN];
      if (most < left || least > right) return;

      const kind = kindOf(edge, schedule, preview);
      const key = `${x1} ${rowA} ${out} ${x2} ${rowB} ${into}`;
      if (kind <= (arrows.get(key)?.kind ?? -1)) return;
      const points = route([x1, (rowA + 0.5) * rowHeight], [x2, (rowB + 0.5) * rowHeight], rowHeight, out, into);
      arrows.set(key, { points, kind });
      minX = Math.min(minX, least);
      maxX = Math.max(maxX, most);
    });
  }
  if (arrows.size === 0) return null;

  const boxLeft = Math.floor((minX - 2) / BOX_STEP) * BOX_STEP;
  const width = Math.ceil((maxX + 2 - boxLeft) / BOX_STEP) * BOX_STEP;
  const drawing = { x: boxLeft, width, kept: '', critical: '', violated: '' };
  for (const { points, kind } of arrows.values()) {
    // Half a pixel puts a line on whole pixels.
    drawing[KINDS[kind]] += pathOf(points, -boxLeft - 0.5, -0.5);
  }
  return drawing;
}
