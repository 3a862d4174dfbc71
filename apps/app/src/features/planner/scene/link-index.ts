import { flatten, type Edge, type TaskNode } from '@team-gantt/core/state/nodes';
import type { Rows } from './row-index';

/** Links that span at most this many rows are found by looking at the rows nearby. */
const NEAR = 24;
/** The other links are sorted into bands of this many rows, as each band comes into view. */
const BAND = 64;
/** A band also holds the links this many rows around it, so that it outlasts edits that shift rows. */
const SLACK = 32;

/** By their links' ids. */
type Edges = Map<string, Edge>;

/** Finds the links whose arrows touch a window of rows, also when both their ends are outside it. */
export class LinkIndex {
  /** Holds every link that is longer than `NEAR` or has a hidden end, and perhaps some that once were. */
  private readonly far: Edges = new Map();
  private readonly bands = new Map<number, Edges>();
  private turnoverOfBands = 0;

  constructor(private readonly rows: Rows) {
    for (const edge of rows.edges()) this.classify(edge);
  }

  /** Follows `RowIndex.update`, and the writing of links. */
  update(nodes: readonly TaskNode[], linkIds: readonly string[]): void {
    const { rows } = this;
    const classifyAt = (node: TaskNode | undefined) => node?.edges.forEach((edge) => this.classify(edge));
    for (const node of nodes) {
      flatten([node]).forEach(classifyAt);
      // New rows stretch the links that pass over them.
      const position = rows.positionOf(node);
      for (let above = Math.max(0, position - NEAR); above < position; above++) classifyAt(rows.nodeAt(above));
    }
    for (const id of linkIds) {
      this.forget(id);
      const edge = rows.tree.edge(id);
      if (edge) this.classify(edge);
    }
    if (rows.turnover - this.turnoverOfBands <= SLACK) return;
    this.bands.clear();
    this.turnoverOfBands = rows.turnover;
  }

  /** Visits each link that touches the positions from `top` up to `bottom`, with the nodes that show its two ends. */
  forEachTouching(top: number, bottom: number, visit: (edge: Edge, from: TaskNode, to: TaskNode) => void): void {
    const { rows } = this;
    for (let position = Math.max(0, top - NEAR); position < Math.min(bottom, rows.count); position++) {
      const node = rows.nodeAt(position) as TaskNode;
      for (const edge of node.edges) {
        const other = rows.positionOf(edge.from === node ? edge.to : edge.from);
        if (other > position && other >= top && !this.far.has(edge.link.id)) visit(edge, edge.from, edge.to);
      }
    }
    const firstBand = Math.floor(Math.max(0, top) / BAND);
    for (let band = firstBand; band * BAND < bottom; band++) {
      for (const edge of this.band(band).values()) {
        const [upper, lower] = this.spanOf(edge);
        const firstSeenIn = Math.max(firstBand, Math.floor(upper / BAND));
        if (upper < lower && lower >= top && upper < bottom && firstSeenIn === band)
          visit(edge, rows.shownFor(edge.from), rows.shownFor(edge.to));
      }
    }
  }

  private spanOf({ from, to }: Edge): [upper: number, lower: number] {
    const a = this.rows.positionOf(this.rows.shownFor(from));
    const b = this.rows.positionOf(this.rows.shownFor(to));
    return a < b ? [a, b] : [b, a];
  }

  private classify(edge: Edge): void {
    if (!this.rows.has(edge.from) || !this.rows.has(edge.to)) return;
    const from = this.rows.positionOf(edge.from);
    const to = this.rows.positionOf(edge.to);
    if (from >= 0 && to >= 0 && Math.abs(from - to) <= NEAR) return this.forget(edge.link.id);
    this.far.set(edge.link.id, edge);
    for (const edges of this.bands.values()) edges.set(edge.link.id, edge);
  }

  private forget(linkId: string): void {
    if (this.far.delete(linkId)) for (const edges of this.bands.values()) edges.delete(linkId);
  }

  private band(band: number): Edges {
    let edges = this.bands.get(band);
    if (edges) return edges;
    edges = new Map();
    for (const [id, edge] of this.far) {
      const [upper, lower] = this.spanOf(edge);
      if (upper < lower && lower >= band * BAND - SLACK && upper < (band + 1) * BAND + SLACK) edges.set(id, edge);
    }
    // Only the bands in view are worth keeping.
    if (this.bands.size > 8) this.bands.clear();
    this.bands.set(band, edges);
    return edges;
  }
}
