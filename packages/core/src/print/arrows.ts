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
  if ((x2 - leaving) * inward >= STUB) return { turns: [x1, y1, leaving, y2, x2], ...head };
  if (out !== inward) return { turns: [x1, y1, arriving, y2, x2], ...head };
  return { turns: [x1, y1, leaving, y2 - (down * ROW_HEIGHT) / 2, arriving, y2, x2], ...head };
}

export function drawArrows(page: Page, arrows: readonly Arrow[]): Markup {
  const { x: left, y: top, width, height } = page.body;
  const isBeyond = (x: number) => (x < left - HEAD ? -1 : Number(x > left + width + HEAD));
  // Many that only pass through lie on one another.
  const drawn = {
    sound: { lines: new Set<string>(), heads: new Set<string>() },
    broken: { lines: new Set<string>(), heads: new Set<string>() },
  };

  for (const arrow of arrows) {
    const { turns, tip, dx, dy } = route(page, arrow);
    const side = isBeyond(tip[0]);
    if (side !== 0 && turns.every((x, i) => i % 2 === 1 || isBeyond(x) === side)) continue;
    const { lines, heads } = arrow.broken ? drawn.broken : drawn.sound;
    const steps = turns.map((value, i) =>
      rounded(i % 2 === 0 ? nearPage(page, value) : Math.min(top + height + 5, Math.max(top - 5, value))),
    );
    const passes = Math.min(turns[1]!, tip[1]) < top && Math.max(turns[1]!, tip[1]) > top + height;
    if (passes) lines.add(`M${steps[2]} ${top}v${height}`);
    else lines.add(steps.map((value, i) => (['M', ' '][i] ?? (i % 2 === 0 ? 'H' : 'V')) + value).join(''));
    if (side === 0 && tip[1] > top && tip[1] < top + height)
      heads.add(markup`M${tip[0]} ${tip[1]}l${-HEAD * dx + 2 * dy} ${-HEAD * dy + 2 * dx} ${-4 * dy} ${-4 * dx}z`.text);
  }
  return markup`${Object.entries(drawn).map(
    ([look, { lines, heads }]) =>
      lines.size > 0 &&
      markup`<path class="arrow ${look}" d="${[...lines].join('')}"/><path class="head ${look}" d="${[...heads].join('')}"/>`,
  )}`;
}
