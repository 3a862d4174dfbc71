/** Each drag previews on its own and edits once, when dropped. */
import { clampDay, FIRST_DAY, LAST_DAY } from '@team-gantt/core/model/day';
import type { LinkType } from '@team-gantt/core/model/schemas';
import { lengthOf } from '@team-gantt/core/rules/rollup';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import { setPrefs } from '@/data/prefs';
import type { Chart } from '../chart';
import { canLink, moveTasks, placeProject, placeTasks, resizeTask } from '../edits';
import { clamp } from '../scene/clamp';
import { dropAt } from '../scene/drop';
import { EVERY_ROW, reachOfDrag } from '../scene/reach';
import { outermost, placed } from '../scene/rearrange';
import { idOf, indexOf, type Row, type TaskRow } from '../scene/scene';
import { stretchOfBar } from '../scene/stretch';
import { isPicked, targetsOf, type Batch } from '../select/picking';
import { NAME_WIDTHS } from '../viewport/metrics';
import { addAtEnd, addBelow } from '../typing';
import { onGrid, type Point } from './hit-test';
import { linkRows } from './linking';

export interface Drag {
  /** The directions in which the chart scrolls when the pointer nears its edges. */
  scrolls: { x?: boolean; y?: boolean };
  move(point: Point): void;
  drop(): void;
}

/** The row as it is now: another tab may have changed or deleted it during the drag. */
function current(chart: Chart, row: Row): TaskRow | undefined {
  const found = chart.scene.find(idOf(row));
  return found?.kind === 'task' ? found : undefined;
}

/** A picked task takes the others along. */
export const draggedWith = (chart: Chart, row: TaskRow): Batch[] =>
  isPicked(chart, row) ? targetsOf(chart) : [{ section: row.section, nodes: [row.node] }];

export function dragBar(chart: Chart, row: TaskRow, part: 'bar' | 'start' | 'end', origin: Point): Drag {
  const dayAt = (point: Point) => onGrid(chart, point).x / chart.viewport.dayWidth;
  const held = part === 'end' ? 'endDate' : 'startDate';
  // Measured from the day under the pointer, so that the bar stays there if someone else moves the task meanwhile.
  const grip = dayAt(origin) - row.node.summary[held];
  const along = part === 'bar' && isPicked(chart, row) ? chart.state.picked?.ids : undefined;
  let reach = { revision: chart.state.revision, rows: reachOfDrag(row.section, row.node) };
  let [startShift, endShift] = [0, 0];
  return {
    scrolls: { x: true },
    move(point) {
      const now = current(chart, row);
      if (!now) return chart.set({ preview: null });
      const { revision } = chart.state;
      if (reach.revision !== revision) reach = { revision, rows: reachOfDrag(now.section, now.node) };
      const { summary } = now.node;
      const slack = lengthOf(summary) - 1;
      const least = part === 'end' ? -slack : FIRST_DAY - summary.startDate;
      const shift = clamp(
        dayAt(point) - grip - summary[held],
        least,
        part === 'start' ? slack : LAST_DAY - summary.endDate,
      );
      startShift = part === 'end' ? 0 : shift;
      endShift = part === 'start' ? 0 : shift;
      chart.set({ preview: { node: now.node, along, startShift, endShift, reach: along ? EVERY_ROW : reach.rows } });
    },
    drop() {
      const now = current(chart, row);
      if (now && part === 'bar') moveTasks(draggedWith(chart, now), Math.round(startShift));
      else if (now) resizeTask(now, Math.round(startShift), Math.round(endShift));
    },
  };
}

/** `land` finds what a drop at a fractional chart row would do. */
function dragRow(
  chart: Chart,
  row: Row,
  origin: Point,
  land: (at: number) => { row: number; depth: number; run(): void } | null,
): Drag {
  const { rowHeight } = chart.viewport.metrics;
  const grip = onGrid(chart, origin).y - indexOf(row) * rowHeight;
  let at = indexOf(row);
  return {
    scrolls: { y: true },
    move(point) {
      const y = onGrid(chart, point).y - grip;
      at = y / rowHeight;
      chart.set({ sketch: { kind: 'lift', row, y, line: land(at) } });
    },
    drop: () => land(at)?.run(),
  };
}

export function reorderTask(chart: Chart, row: TaskRow, origin: Point): Drag {
  return dragRow(chart, row, origin, (at) => {
    const now = current(chart, row);
    const rows = now?.section.rows;
    if (!rows) return null;
    // Covering most of a row takes its place: above it on the way up, below it on the way down.
    const covered = now.section.positionAt(Math.round(at));
    const drop = dropAt(rows, now.node, at > indexOf(now) ? covered + 1 : covered);
    if (!drop) return null;
    const inOrder = (nodes: TaskNode[]) => outermost(nodes).sort((a, b) => now.section.rowOf(a) - now.section.rowOf(b));
    const run = () => {
      const targets = draggedWith(chart, now).filter(({ section }) => section === now.section);
      void placeTasks(targets, ({ nodes }) => placed(rows, inOrder(nodes), drop.place));
    };
    return { row: now.section.rowAt(drop.position), depth: drop.depth, run };
  });
}

export function reorderProject(chart: Chart, row: Row, origin: Point): Drag {
  return dragRow(chart, row, origin, (at) => {
    const { sections, rowCount } = chart.scene;
    const own = sections.find((section) => section.id === row.section.id);
    const index = clamp(Math.round(at), 0, rowCount - 1);
    const [covered] = chart.scene.sectionsIn(index, index + 1);
    if (!own || !covered || covered === own) return null;
    const side = covered.top > own.top ? 1 : -1;
    return { row: covered.top + (side > 0 ? covered.size : 0), depth: 0, run: () => placeProject(own, covered, side) };
  });
}

/** Only the very end of a bar is its finish, so that a link dropped anywhere else on the row is the usual one. */
function isAtFinish({ viewport }: Chart, { node }: TaskRow, x: number): boolean {
  const { left, right } = stretchOfBar(viewport.dayWidth, node);
  return x > right - Math.min(16, (right - left) / 4) && x < right + (viewport.metrics.touch ? 44 : 24);
}

/** `side` is the end of the bar that the link leaves: its start or its finish. */
export function dragLink(chart: Chart, from: TaskRow, side: 'S' | 'F'): Drag {
  let target: TaskRow | null = null;
  let type: LinkType = 'FS';
  let allowed = false;
  return {
    scrolls: { x: true, y: true },
    move(point) {
      const { x, y } = onGrid(chart, point);
      const row = chart.scene.rowAt(Math.floor(y / chart.viewport.metrics.rowHeight));
      const over = row?.kind === 'task' && row.node !== from.node ? row : null;
      if (over?.node !== target?.node) allowed = over !== null && canLink(from, over);
      target = over;
      type = `${side}${over && isAtFinish(chart, over, x) ? 'F' : 'S'}`;
      chart.set({ sketch: { kind: 'link', from, x, y, target, type, allowed } });
    },
    drop: () => linkRows(current(chart, from), target && current(chart, target), type),
  };
}

/** Draws the dates of a new task below the row, or at the end of the last project. */
export function dragToCreate(chart: Chart, row: Row | undefined, origin: Point): Drag {
  const dayAt = (point: Point) => clampDay(Math.floor(onGrid(chart, point).x / chart.viewport.dayWidth));
  const index = Math.floor(onGrid(chart, origin).y / chart.viewport.metrics.rowHeight);
  const first = dayAt(origin);
  let dates = { startDate: first, endDate: first };
  return {
    scrolls: { x: true },
    move(point) {
      dates = { startDate: Math.min(first, dayAt(point)), endDate: Math.max(first, dayAt(point)) };
      chart.set({ sketch: { kind: 'span', row: index, dates } });
    },
    drop() {
      const above = row && chart.scene.find(idOf(row));
      const last = chart.scene.sections.at(-1);
      if (above) addBelow(chart, above, dates);
      else if (last) void addAtEnd(chart, last, dates);
    },
  };
}

export function dragStrip({ viewport }: Chart, origin: Point): Drag {
  const from = viewport.x.position + origin.x;
  return { scrolls: {}, move: (point) => viewport.moveTo(from - point.x, viewport.y.position), drop: () => undefined };
}

export function dragDivider(chart: Chart): Drag {
  return {
    scrolls: {},
    move: (point) => chart.set({ nameWidth: clamp(Math.round(point.x), NAME_WIDTHS.min, NAME_WIDTHS.max) }),
    drop: () => void setPrefs({ nameColumnWidth: chart.state.nameWidth }),
  };
}
