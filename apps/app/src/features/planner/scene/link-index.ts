import type { DayRange } from '@team-gantt/core/model/day';
import type { Dates } from '@team-gantt/core/model/records';
import { flatten, type Edge, type TaskNode } from '@team-gantt/core/state/nodes';
import type { Schedule } from './link-kind';
import { isDragged, type Preview } from './preview';
import type { Rows } from './row-index';
import { Trunks, type Arrow } from './trunks';

/** Links that span at most this many rows are found by looking at the rows nearby. */
const NEAR = 24;

/** What a write has done to one project. */
export interface Changes {
  /** As `RowIndex.update` takes them. */
  moved: readonly TaskNode[];
  tasks: readonly { id: string }[];
  links: readonly { id: string }[];
}

/** How the rows are being looked at. */
export interface Sight {
  days: DayRange;
  schedule: Schedule;
  preview: Preview | null;
}

/** Finds the arrows that touch a window of rows, also when both their ends are outside it. */
export class LinkIndex {
  /** By id, every link that is longer than `NEAR` or has a hidden end, and perhaps some that once were. */
  private readonly far = new Map<string, Arrow>();
  /** Those with a hidden end, by the collapsed parent that stands for it. */
  private readonly borrowed = new Map<TaskNode, Set<Arrow>>();
  /** The parents among their ends, with the dates that they had. */
  private readonly parents = new Map<TaskNode, Dates>();
  private readonly trunks: Trunks;
  /** Those of the last drag. They are out of `trunks`, where they would be under the wrong day. */
  private dragged: { by: Preview; arrows: Arrow[] } | null = null;

  constructor(private readonly rows: Rows) {
    this.trunks = new Trunks(rows);
    for (const edge of rows.edges()) this.file(edge);
  }

  /** Call it after `RowIndex.update`. */
  update({ moved, tasks, links }: Changes): void {
    const { rows } = this;
    this.putDraggedBack();
    const ids = new Set(links.map(({ id }) => id));
    const take = ({ link }: Edge) => ids.add(link.id);
    for (const node of moved) {
      for (const { edges } of flatten([node])) edges.forEach(take);
      // New rows stretch the links that pass over them.
      const position = rows.positionOf(node);
      for (let above = Math.max(0, position - NEAR); above < position; above++)
        for (const edge of rows.nodeAt(above)?.edges ?? []) if (!this.far.has(edge.link.id)) take(edge);
    }
    for (const node of this.far.size > 0 ? this.redated(moved, tasks) : []) {
      node.edges.forEach(take);
      this.borrowed.get(node)?.forEach(({ edge }) => take(edge));
    }
    for (const id of ids) {
      this.forget(id);
      const edge = rows.tree.edge(id);
      if (edge) this.file(edge);
    }
  }

  /**
   * Visits each arrow with an end at the positions from `top` up to `bottom`. Of those that only pass, it may leave out
   * any that is outside the days, or looks there like one that it visits.
   */
  forEachTouching(
    top: number,
    bottom: number,
    { days, schedule, preview }: Sight,
    visit: (arrow: Arrow) => void,
  ): void {
    const { rows } = this;
    for (let position = Math.max(0, top - NEAR); position < Math.min(bottom, rows.count); position++) {
      const node = rows.nodeAt(position) as TaskNode;
      for (const edge of node.edges) {
        const end = edge.from === node ? edge.to : edge.from;
        const other = rows.positionOf(position < top || !rows.has(end) ? end : rows.shownFor(end));
        const wanted =
          position < top
            ? other >= bottom && !this.far.has(edge.link.id)
            : other > position || (other >= 0 && other < top);
        if (wanted) visit({ edge, from: rows.shownFor(edge.from), to: rows.shownFor(edge.to) });
      }
      if (position < top || this.borrowed.size === 0) continue;
      for (const arrow of this.borrowed.get(node) ?? []) {
        const other = rows.positionOf(arrow.from === node ? arrow.to : arrow.from);
        if (other > position || other < top) visit(arrow);
      }
    }
    if (preview) this.takeOutDragged(preview);
    for (const arrow of this.dragged?.arrows ?? []) {
      const [from, to] = [rows.positionOf(arrow.from), rows.positionOf(arrow.to)];
      if (Math.min(from, to) < top && Math.max(from, to) >= bottom) visit(arrow);
    }
    this.trunks.forEachPassing(top, bottom, days, schedule, visit);
  }

  /** The nodes whose dates the write may have changed. */
  private redated(moved: Changes['moved'], tasks: Changes['tasks']): Set<TaskNode> {
    const nodes = new Set(tasks.flatMap(({ id }) => this.rows.tree.node(id) ?? []));
    for (const { parent } of nodes) if (parent) nodes.add(parent);
    // No write names the parent that a task has left.
    for (const [parent, { startDate, endDate }] of moved.length > 0 ? this.parents : []) {
      if (parent.summary.startDate === startDate && parent.summary.endDate === endDate) continue;
      this.parents.delete(parent);
      nodes.add(parent);
    }
    return nodes;
  }

  private file(edge: Edge): void {
    const { rows } = this;
    if (!rows.has(edge.from) || !rows.has(edge.to)) return;
    const [from, to] = [rows.shownFor(edge.from), rows.shownFor(edge.to)];
    const isNear = Math.abs(rows.positionOf(from) - rows.positionOf(to)) <= NEAR;
    if (from === to || (isNear && from === edge.from && to === edge.to)) return;
    const arrow = { edge, from, to };
    this.far.set(edge.link.id, arrow);
    this.trunks.add(arrow);
    this.noteEnd(arrow, edge.from, from);
    this.noteEnd(arrow, edge.to, to);
  }

  private noteEnd(arrow: Arrow, end: TaskNode, shown: TaskNode): void {
    if (end.children.length > 0) this.parents.set(end, end.summary);
    if (end === shown) return;
    this.parents.set(shown, shown.summary);
    this.borrowed.set(shown, (this.borrowed.get(shown) ?? new Set<Arrow>()).add(arrow));
  }

  private forget(linkId: string): void {
    const arrow = this.far.get(linkId);
    if (!arrow) return;
    this.far.delete(linkId);
    this.trunks.delete(arrow);
    for (const end of [arrow.from, arrow.to]) this.borrowed.get(end)?.delete(arrow);
  }

  private takeOutDragged(preview: Preview): void {
    const { node, along } = preview;
    if (this.dragged?.by.node === node && this.dragged.by.along === along) return;
    this.putDraggedBack();
    const arrows = along
      ? [...this.far.values()].filter(({ edge }) => isDragged(edge.from, preview) || isDragged(edge.to, preview))
      : [...new Set(flatten([node]).flatMap(({ edges }) => edges.flatMap(({ link }) => this.far.get(link.id) ?? [])))];
    for (const arrow of arrows) this.trunks.delete(arrow);
    this.dragged = { by: preview, arrows };
  }

  private putDraggedBack(): void {
    for (const arrow of this.dragged?.arrows ?? []) this.trunks.add(arrow);
    this.dragged = null;
  }
}
