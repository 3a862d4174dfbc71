/** An arrow that only passes some rows shows there as a vertical line, its trunk. Thousands can share one. */
import type { Day, DayRange } from '@team-gantt/core/model/day';
import { leavesStart, reachesEnd } from '@team-gantt/core/rules/link-rules';
import { isMilestone } from '@team-gantt/core/rules/milestone';
import { firstIndexWhere } from '@team-gantt/core/rules/order';
import type { Edge, TaskNode } from '@team-gantt/core/state/nodes';
import { kindOf, type Schedule } from './link-kind';
import type { Rows } from './row-index';

/** A link with the nodes that show its two ends. */
export interface Arrow {
  readonly edge: Edge;
  readonly from: TaskNode;
  readonly to: TaskNode;
}

/** The arrows of one day. Rows that come or go leave their order as it is, and so all that is worked out from it. */
interface Column {
  arrows: Set<Arrow>;
  /** The arrows that reach furthest up and down. */
  bounds: { highest: Arrow; lowest: Arrow } | null;
  /** For each look, its arrows from the top down, less those that lie within another. */
  sorted: (Schedule & { lanes: Arrow[][] }) | null;
}

function dayOf({ edge: { link }, from, to }: Arrow): Day {
  if (!leavesStart(link))
    return reachesEnd(link) ? Math.max(from.summary.endDate, to.summary.endDate) : from.summary.endDate;
  return reachesEnd(link) ? from.summary.startDate : Math.min(from.summary.startDate, to.summary.startDate);
}

/** The same for two arrows of a day only if their trunks are drawn the same. */
function lookOf({ edge, from, to }: Arrow, schedule: Schedule): number | string {
  const { link } = edge;
  const look = kindOf(edge, schedule, null) * 4 + Number(leavesStart(link)) * 2 + Number(isMilestone(from));
  if (leavesStart(link) === reachesEnd(link)) return look;
  // Either end can decide where this one runs.
  const date = leavesStart(link) ? 'startDate' : 'endDate';
  return `${look} ${isMilestone(to)} ${from.summary[date] - to.summary[date]}`;
}

/** Long arrows by the day that their trunks run along. */
export class Trunks {
  private readonly columns = new Map<Day, Column>();
  private readonly columnOf = new Map<Arrow, Column>();

  constructor(private readonly rows: Rows) {}

  /** Delete and add it again when its ends' dates or rows change. */
  add(arrow: Arrow): void {
    const day = dayOf(arrow);
    let column = this.columns.get(day);
    if (!column) this.columns.set(day, (column = { arrows: new Set(), bounds: null, sorted: null }));
    column.arrows.add(arrow);
    column.bounds = column.sorted = null;
    this.columnOf.set(arrow, column);
  }

  delete(arrow: Arrow): void {
    const column = this.columnOf.get(arrow);
    if (!column) return;
    column.arrows.delete(arrow);
    column.bounds = column.sorted = null;
    this.columnOf.delete(arrow);
  }

  /** Visits one arrow of each look, of those on these days that pass all the positions from `top` up to `bottom`. */
  forEachPassing(top: number, bottom: number, days: DayRange, schedule: Schedule, visit: (arrow: Arrow) => void): void {
    if (this.columnOf.size === 0) return;
    const beginsTooLow = (arrow: Arrow) => this.topOf(arrow) >= top;
    for (let day = days.firstDay; day <= days.lastDay; day++) {
      const column = this.columns.get(day);
      const bounds = column && this.boundsOf(column);
      if (!bounds || beginsTooLow(bounds.highest) || this.bottomOf(bounds.lowest) < bottom) continue;
      for (const lane of this.lanesOf(column, schedule)) {
        const arrow = lane[firstIndexWhere(lane, beginsTooLow) - 1];
        if (arrow && this.bottomOf(arrow) >= bottom) visit(arrow);
      }
    }
  }

  private topOf({ from, to }: Arrow): number {
    return Math.min(this.rows.positionOf(from), this.rows.positionOf(to));
  }

  private bottomOf({ from, to }: Arrow): number {
    return Math.max(this.rows.positionOf(from), this.rows.positionOf(to));
  }

  private boundsOf(column: Column): Column['bounds'] {
    if (column.bounds) return column.bounds;
    for (const arrow of column.arrows) {
      const bounds = (column.bounds ??= { highest: arrow, lowest: arrow });
      if (this.topOf(arrow) < this.topOf(bounds.highest)) bounds.highest = arrow;
      if (this.bottomOf(arrow) > this.bottomOf(bounds.lowest)) bounds.lowest = arrow;
    }
    return column.bounds;
  }

  private lanesOf(column: Column, schedule: Schedule): Arrow[][] {
    const { sorted } = column;
    if (sorted?.calendar === schedule.calendar && sorted.path === schedule.path) return sorted.lanes;
    const byLook = new Map<number | string, Arrow[]>();
    const fromTheTop = Array.from(column.arrows, (arrow) => ({ arrow, top: this.topOf(arrow) })).sort(
      (a, b) => a.top - b.top,
    );
    for (const { arrow } of fromTheTop) {
      const look = lookOf(arrow, schedule);
      const lane = byLook.get(look);
      if (!lane) byLook.set(look, [arrow]);
      else if (this.bottomOf(arrow) > this.bottomOf(lane.at(-1) as Arrow)) lane.push(arrow);
    }
    return (column.sorted = { ...schedule, lanes: [...byLook.values()] }).lanes;
  }
}
