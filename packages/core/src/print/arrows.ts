import { isBroken, leavesStart, reachesEnd } from '../rules/link-rules';
import { isMilestone } from '../rules/milestone';
import type { WorkingCalendar } from '../rules/working-days';
import type { Edge } from '../state/nodes';
import { ROW_HEIGHT, yOf, type Layout, type Page } from './layout';
import { markup, rounded, type Markup } from './markup';
import { BAR_RADIUS, endsOf, nearPage } from './rows';

export interface Arrow {
  edge: Edge;
  fromRow: number;
  toRow: number;
  broken: boolean;
}

const STUB = 5;
const HEAD = 3;

/** For each band of rows, the links that begin, end or pass there. Links to tasks outside the dates are left out. */
export function arrowsByBand({ rows, rowsPerPage, down }: Layout, calendar: WorkingCalendar): Arrow[][] {
  const rowOf = new Map(rows.map((node, row) => [node, row]));
  const bands = Array.from({ length: down }, (): Arrow[] => []);
  rows.forEach((node, fromRow) => {
    for (const edge of node.edges) {
      const toRow = rowOf.get(edge.to);
      if (edge.from !== node || toRow === undefined) continue;
      const arrow = { edge, fromRow, toRow, broken: isBroken(edge.link, node.summary, edge.to.summary, calendar) };
      const last = Math.floor(Math.max(fromRow, toRow) / rowsPerPage);
      for (let band = Math.floor(Math.min(fromRow, toRow) / rowsPerPage); band <= last; band++)
        bands[band]!.push(arrow);
    }
  });
  return bands;
}

/** An arrow's corners, as x and y by turns after the first two, and the way that its head points. */
function route(page: Page, { edge: { link, from, to }, fromRow, toRow }: Arrow) {
  const [y1, y2] = [yOf(page, fromRow), yOf(page, toRow)];
  const down = Math.sign(y2 - y1);
  const target = endsOf(page, to);
  const [x1, out] = leavesStart(link) ? [endsOf(page, from).start, -1] : [endsOf(page, from).end, 1];
  const [x2, inward] = reachesEnd(link) ? [target.end, -1] : [target.start, 1];

  // Where a task follows its predecessor, the arrow drops straight onto its bar.
  const drop = isMilestone(to) ? x2 + BAR_RADIUS : Math.min(x2 + HEAD, (x2 + target.end) / 2);
  if (out === 1 && inward === 1 && drop >= x1) {
    const y = y2 - down * (to.children.length > 0 ? 2 : BAR_RADIUS);
    return { turns: [x1, y1, drop, y], tip: [drop, y], dx: 0, dy: down } as const;
  }
  const [leaving, arriving] = [x1 + out * STUB, x2 - inward * STUB];
  const head = { tip: [x2, y2], dx: inward, dy: 0 } as const;
  if ((x2 - leaving) * inward >= STUB) return { turns: [x1, y1, leaving, y2, x2], ...head } as const;
  if (out !== inward) return { turns: [x1, y1, arriving, y2, x2], ...head } as const;
  return { turns: [x1, y1, leaving, y2 - (down * ROW_HEIGHT) / 2, arriving, y2, x2], ...head } as const;
}

function drawAlike(page: Page, arrows: readonly Arrow[], look: string): Markup | null {
  const { x: left, y: top, width, height } = page.body;
  const sideOf = (x: number) => (x < left - HEAD ? -1 : Number(x > left + width + HEAD));
  const nearRows = (y: number) => Math.min(top + height + 5, Math.max(top - 5, y));
  // Where many only pass through, they lie on one another.
  const passing = new Set<number>();
  let [lines, heads] = ['', ''];

  for (const arrow of arrows) {
    const {
      turns,
      tip: [x, y],
      dx,
      dy,
    } = route(page, arrow);
    if (Math.min(turns[1], y) < top && Math.max(turns[1], y) > top + height) {
      if (sideOf(turns[2]) === 0) passing.add(Math.round(turns[2] * 2) / 2);
      continue;
    }
    const side = sideOf(x);
    if (side !== 0 && turns.every((value, i) => i % 2 === 1 || sideOf(value) === side)) continue;
    const steps = turns.map((value, i) => rounded(i % 2 === 0 ? nearPage(page, value) : nearRows(value)));
    lines += steps.map((value, i) => (['M', ' '][i] ?? (i % 2 === 0 ? 'H' : 'V')) + value).join('');
    if (side === 0 && y === nearRows(y))
      heads += markup`M${x} ${y}l${-HEAD * dx + 2 * dy} ${-HEAD * dy + 2 * dx} ${-4 * dy} ${-4 * dx}z`.text;
  }
  for (const x of passing) lines += `M${x} ${top}v${height}`;
  return lines ? markup`<path class="arrow ${look}" d="${lines}"/><path class="head ${look}" d="${heads}"/>` : null;
}

export function drawArrows(page: Page, arrows: readonly Arrow[]): (Markup | null)[] {
  const [sound, broken] = [arrows.filter((arrow) => !arrow.broken), arrows.filter((arrow) => arrow.broken)];
  return [drawAlike(page, sound, 'sound'), drawAlike(page, broken, 'broken')];
}
