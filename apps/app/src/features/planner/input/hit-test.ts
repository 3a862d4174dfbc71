import type { Day } from '@team-gantt/core/model/day';
import { isMilestone } from '@team-gantt/core/rules/milestone';
import type { Chart } from '../chart';
import { mayAdd, mayArrange } from '../rights';
import { placeCaptions, POINTER_WIDTH } from '../scene/captions';
import { idOf, type Row, type TaskRow } from '../scene/scene';
import { stretchOfBar } from '../scene/stretch';
import { buttonsEnd, HEADER_HEIGHT, indentOf, STRIP_HEIGHT, trailingStart, trailingWidth } from '../viewport/metrics';

/** In pixels from the timeline's top corner on screen. */
export interface Point {
  x: number;
  y: number;
}

/** `jump` is the pointer to a bar that is out of view; `grid` is the rest of the row. */
export type Part =
  | 'toggle'
  | 'add'
  | 'edit'
  | 'name'
  | 'check'
  | 'comments'
  | 'bar'
  | 'start'
  | 'end'
  | 'startDot'
  | 'endDot'
  | 'jump'
  | 'grid';

export type Hit =
  | { zone: 'strip' | 'lane' | 'below'; day: Day }
  | { zone: 'divider' | 'corner' }
  | { zone: 'row'; row: Row; part: Part; day: Day };

/** The point in pixels from day 0 and row 0. */
export const onGrid = ({ viewport }: Chart, { x, y }: Point): Point => ({
  x: x - viewport.metrics.nameWidth + viewport.x.position,
  y: y - HEADER_HEIGHT + viewport.y.position,
});

function partOfBar(chart: Chart, row: TaskRow, x: number, finger: boolean): Part {
  const { dayWidth, x: axis, metrics } = chart.viewport;
  const bar = stretchOfBar(dayWidth, row.node);
  const milestone = isMilestone(row.node);
  // A short bar keeps its middle for moving, and takes the room for its edges from outside.
  const inner = row.node.children.length > 0 || milestone ? 0 : Math.min(finger ? 14 : 8, (bar.right - bar.left) / 4);
  const outer = finger ? (milestone ? 12 : 10) : 4;
  if (x >= bar.left - outer && x <= bar.right + outer) {
    if (inner === 0 || (x > bar.left + inner && x < bar.right - inner)) return 'bar';
    return x <= bar.left + inner ? 'start' : 'end';
  }
  const hasDots =
    mayArrange(row.section) && !chart.state.picked && (!finger || chart.state.selected?.taskId === idOf(row).taskId);
  const reach = finger ? 44 : 18;
  if (hasDots && x >= bar.left - reach && x <= bar.right + reach) return x < bar.left ? 'startDot' : 'endDot';

  const { title } = placeCaptions(bar, 0, 0, { left: axis.position, right: axis.position + axis.screen });
  const fromEdge =
    title === 'offStart' ? x - axis.position : title === 'offEnd' ? axis.position + axis.screen - x : Infinity;
  return fromEdge < (metrics.nameWidth > 0 ? POINTER_WIDTH : axis.screen) ? 'jump' : 'grid';
}

function partOf(chart: Chart, row: Row, point: Point, finger: boolean): Part {
  const { metrics, x: axis } = chart.viewport;
  const { nameWidth, buttonWidth } = metrics;
  if (row.kind === 'person') return 'toggle';
  if (row.kind === 'project') {
    const button = Math.floor((buttonsEnd(metrics, axis.screen) - point.x) / buttonWidth);
    return button === 0 ? 'edit' : button === 1 && mayAdd(row.section) ? 'add' : 'toggle';
  }
  if (row.kind !== 'task') return point.x < nameWidth ? 'name' : 'grid';

  const { picked } = chart.state;
  const fromTrailing = point.x - trailingStart(metrics, axis.screen, row.node.task.assigneeId !== null);
  const onTrailing = fromTrailing >= 0 && fromTrailing < trailingWidth(metrics);
  if (picked && (nameWidth > 0 ? point.x < indentOf(metrics, 0) : onTrailing)) return 'check';
  if (onTrailing && row.section.commentCount(row.node) > 0) return 'comments';

  const isParent = row.node.children.length > 0;
  const toggleEnd = indentOf(metrics, row.section.rows?.depthOf(row.node) ?? 0) + (finger ? 32 : 24);
  if (isParent && point.x < toggleEnd) return 'toggle';
  if (point.x < nameWidth) return 'name';
  const part = partOfBar(chart, row, onGrid(chart, point).x, finger);
  // Without a name column, a parent's row is its name.
  return isParent && nameWidth === 0 && (part === 'jump' || part === 'grid') ? 'name' : part;
}

export function hitTest(chart: Chart, point: Point, finger: boolean): Hit {
  const { metrics, dayWidth } = chart.viewport;
  const { nameWidth, rowHeight } = metrics;
  if (nameWidth > 0 && !finger && Math.abs(point.x - nameWidth) <= 3) return { zone: 'divider' };
  const { x, y } = onGrid(chart, point);
  const day = Math.floor(x / dayWidth);
  if (point.y < HEADER_HEIGHT)
    return point.x < nameWidth ? { zone: 'corner' } : { zone: point.y < STRIP_HEIGHT ? 'strip' : 'lane', day };
  const row = chart.scene.rowAt(Math.floor(y / rowHeight));
  return row ? { zone: 'row', row, part: partOf(chart, row, point, finger), day } : { zone: 'below', day };
}
