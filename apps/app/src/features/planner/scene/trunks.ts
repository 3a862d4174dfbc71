/** An arrow that only passes some rows shows there as a vertical line, its trunk. Thousands can share one. */
import type { Day, DayRange } from '@team-gantt/core/model/day';
import { leavesStart, reachesEnd, typeOf } from '@team-gantt/core/rules/link-rules';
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

/**
 * Arrows of one look from the top down, each reaching lower than the one before. The others lie within these. Rows
 * that come or go between them keep that order.
 */
interface Lane {
  uppers: TaskNode[];
  arrows: Arrow[];
}

interface Column {
  arrows: Set<Arrow>;
  /** Worked out when the day is next in view. */
  sorted: (Schedule & { lanes: Lane[] }) | null;
}

function dayOf({ edge: { link }, from, to }: Arrow): Day {
  const [first, second] = [from.summary, to.summary];
  if (leavesStart(link)) return reachesEnd(link) ? first.startDate : Math.min(first.startDate, second.startDate);
  return reachesEnd(link) ? Math.max(first.endDate, second.endDate) : first.endDate;
}

/** The same for two arrows of a day only if their trunks are drawn the same. */
function lookOf({ edge, from, to }: Arrow, schedule: Schedule): string {
  const { link } = edge;
  const look = `${kindOf(edge, schedule, null)}${typeOf(link)}${isMilestone(from)}`;
  if (leavesStart(link) !== reachesEnd(link)) {
    const date = leavesStart(link) ? 'startDate' : 'endDate';
    return `${look}${isMilestone(to)}${from.summary[date] - to.summary[date]}`;
  }
  return look;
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
    if (!column) this.columns.set(day, (column = { arrows: new Set(), sorted: null }));
    column.arrows.add(arrow);
    column.sorted = null;
    this.columnOf.set(arrow, column);
  }

  delete(arrow: Arrow): void {
    const column = this.columnOf.get(arrow);
    if (!column) return;
    column.arrows.delete(arrow);
    column.sorted = null;
    this.columnOf.delete(arrow);
  }

  /** Visits one arrow of each look, of those on these days that pass all the positions from `top` up to `bottom`. */
  forEachPassing(top: number, bottom: number, days: DayRange, schedule: Schedule, visit: (arrow: Arrow) => void): void {
    if (this.columnOf.size === 0) return;
    const isBelowTop = (upper: TaskNode) => this.rows.positionOf(upper) >= top;
    for (let day = days.firstDay; day <= days.lastDay; day++) {
      const column = this.columns.get(day);
      if (!column) continue;
      for (const { uppers, arrows } of this.lanesOf(column, schedule)) {
        const arrow = arrows[firstIndexWhere(uppers, isBelowTop) - 1];
        if (arrow && this.lowerOf(arrow) >= bottom) visit(arrow);
      }
    }
  }

  private lowerOf({ from, to }: Arrow): number {
    return Math.max(this.rows.positionOf(from), this.rows.positionOf(to));
  }

  private lanesOf(column: Column, schedule: Schedule): Lane[] {
    const { sorted } = column;
    if (sorted?.calendar === schedule.calendar && sorted.path === schedule.path) return sorted.lanes;
    const spans = [...column.arrows].map((arrow) => {
      const [from, to] = [this.rows.positionOf(arrow.from), this.rows.positionOf(arrow.to)];
      return { arrow, upper: from < to ? arrow.from : arrow.to, top: Math.min(from, to), bottom: Math.max(from, to) };
    });
    const byLook = new Map<string, Lane & { bottom: number }>();
    for (const { arrow, upper, bottom } of spans.sort((a, b) => a.top - b.top)) {
      const look = lookOf(arrow, schedule);
      const lane = byLook.get(look) ?? { uppers: [], arrows: [], bottom: -1 };
      byLook.set(look, lane);
      if (bottom <= lane.bottom) continue;
      lane.uppers.push(upper);
      lane.arrows.push(arrow);
      lane.bottom = bottom;
    }
    return (column.sorted = { ...schedule, lanes: [...byLook.values()] }).lanes;
  }
}
