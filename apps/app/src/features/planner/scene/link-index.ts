import { flatten, type Edge, type TaskNode } from '@team-gantt/core/state/nodes';
import type { Rows } from './row-index';

/** Links that span at most this many rows are found by looking at the rows nearby. */
const NEAR = 24;
/** The other links are sorted into bands of this many rows, as each band comes into view. */
const BAND = 64;

/** Finds the links whose arrows touch a window of rows, also when both their ends are outside it. */
export class LinkIndex {
  /** Holds every link that is longer than `NEAR` or has a hidden end, and perhaps some that once were. */
  private readonly far = new Set<Edge>();
  private readonly bands = new Map<number, Edge[]>();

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
      const edge = rows.tree.edge(id);
      if (edge) this.classify(edge);
    }
    if (nodes.length > 0 || linkIds.length > 0) this.bands.clear();
  }

  /** Visits each link that touches the positions from `top` up to `bottom`, with the nodes that show its two ends. */
  forEachTouching(top: number, bottom: number, visit: (edge: Edge, from: TaskNode, to: TaskNode) => void): void {
    const { rows } = this;
    for (let position = Math.max(0, top - NEAR); position < Math.min(bottom, rows.count); position++) {
      const node = rows.nodeAt(position) as TaskNode;
      for (const edge of node.edges) {
        const other = rows.positionOf(edge.from === node ? edge.to : edge.from);
        if (other > position && other >= top && !this.far.has(edge)) visit(edge, edge.from, edge.to);
      }
    }
    const firstBand = Math.floor(Math.max(0, top) / BAND);
    for (let band = firstBand; band * BAND < bottom; band++) {
      for (const edge of this.band(band)) {
        const [upper, lower] = this.spanOf(edge);
        const seenInEarlierBand = band > firstBand && upper < band * BAND;
        if (lower >= top && upper < bottom && !seenInEarlierBand)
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
    if (from < 0 || to < 0 || Math.abs(from - to) > NEAR) this.far.add(edge);
    else this.far.delete(edge);
  }

  private band(band: number): Edge[] {
    let edges = this.bands.get(band);
    if (edges) return edges;
    edges = [];
    for (const edge of this.far) {
      const [upper, lower] = this.spanOf(edge);
      if (upper === lower || lower < band * BAND || upper >= (band + 1) * BAND) continue;
      if (this.rows.tree.edge(edge.link.id) === edge) edges.push(edge);
      else this.far.delete(edge);
    }
    // Only the bands in view are worth keeping.
    if (this.bands.size > 8) this.bands.clear();
    this.bands.set(band, edges);
    return edges;
  }
}
