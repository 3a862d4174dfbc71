/** The name column and the bars. */
import { isMilestone } from '../rules/milestone';
import { depthOf, type TaskNode } from '../state/nodes';
import type { PrintContent } from './content';
import { COLUMNS, MARGIN, ROW_HEIGHT, TIER_HEIGHT, xOf, yOf, type Page } from './layout';
import { label, markup, rect, type Box, type Markup } from './markup';

/** Half the height of a bar. */
export const BAR_RADIUS = 4.5;
const THINNEST_BAR = 1.5;
const INDENT = 8;

/** The two ends of the task's bar or diamond. */
export function endsOf(page: Page, node: TaskNode): { start: number; end: number } {
  const { startDate, endDate } = node.summary;
  const [start, end] = [xOf(page, startDate), xOf(page, endDate + 1)];
  if (isMilestone(node)) return { start: (start + end) / 2 - BAR_RADIUS, end: (start + end) / 2 + BAR_RADIUS };
  return { start, end: Math.max(end, start + THINNEST_BAR) };
}

/** Keeps coordinates near the page, without bringing anything into view. */
export const nearPage = ({ body }: Page, x: number): number =>
  Math.min(body.x + body.width + 20, Math.max(body.x - 20, x));

function drawBar(page: Page, node: TaskNode, y: number, critical: boolean): Markup {
  const { start, end } = endsOf(page, node);
  const { progress } = node.summary;
  const outline = critical ? 'edge critical' : 'edge';
  if (isMilestone(node)) {
    const r = BAR_RADIUS;
    return markup`<path class="done ${outline}" d="M${nearPage(page, start)} ${y}l${r} ${-r} ${r} ${r} ${-r} ${r}z"/>`;
  }
  const radius = node.children.length > 0 ? 2 : BAR_RADIUS;
  const x = nearPage(page, start);
  const upTo = (limit: number) => ({ x, y: y - radius, width: nearPage(page, limit) - x, height: 2 * radius });
  const corner = node.children.length > 0 ? 0 : 2;
  const done = progress > 0 && rect(upTo(start + ((end - start) * progress) / 100), 'done', corner);
  return markup`${[rect(upTo(end), 'blank', corner), done, rect(upTo(end), `bar ${outline}`, corner)]}`;
}

type Cells = [name: string, start: string, end: string, done: string];

function drawCells(
  { body }: Page,
  line: Pick<Box, 'y' | 'height'>,
  indent: number,
  cells: Cells,
  look: string,
): Markup {
  const [name, start, end, done] = cells;
  const x = body.x - COLUMNS.progress - 2 * COLUMNS.date;
  const width = x - MARGIN - indent - 4;
  // Only a guess at its width: one that may not fit gets two smaller lines.
  const long = name.replace(/[\u2e80-\uffff]/g, '00').length * 4 > width;
  return markup`${[
    label({ ...line, x: MARGIN + indent, width }, name, long ? `${look} long` : look),
    label({ ...line, x, width: COLUMNS.date }, start, 'small'),
    label({ ...line, x: x + COLUMNS.date, width: COLUMNS.date }, end, 'small'),
    label({ ...line, x: x + 2 * COLUMNS.date - 4, width: COLUMNS.progress }, done, 'small last'),
  ]}`;
}

export function drawRows(page: Page, { words, path, project }: PrintContent) {
  const { body } = page;
  const right = body.x + body.width;
  const { task, start, end, done } = words.columns;
  const rules = [markup`<path class="rule firm" d="M${MARGIN} ${body.y}H${right}"/>`];
  const bars: Markup[] = [];
  const labels = [
    drawCells(page, { y: body.y - TIER_HEIGHT, height: TIER_HEIGHT }, 0, [task, start, end, done], 'small'),
  ];

  page.rows.forEach((node, i) => {
    const y = yOf(page, page.firstRow + i);
    const line = { y: y - ROW_HEIGHT / 2, height: ROW_HEIGHT };
    const { startDate, endDate, progress } = node.summary;
    const cells: Cells = [
      node.task.title,
      words.day(startDate, 'numeric'),
      words.day(endDate, 'numeric'),
      words.percent(progress),
    ];
    labels.push(
      drawCells(page, line, Math.min(depthOf(node), 6) * INDENT, cells, node.children.length > 0 ? 'strong' : ''),
    );
    rules.push(markup`<path class="rule" d="M${MARGIN} ${line.y + ROW_HEIGHT}H${right}"/>`);
    if (startDate > page.lastDay || endDate < page.firstDay) return;
    bars.push(drawBar(page, node, y, node.children.length === 0 && Boolean(path?.isCritical(node))));

    const { assigneeId } = node.task;
    const assignee = assigneeId !== null && project.members.find(({ userId }) => userId === assigneeId)?.name;
    const x = endsOf(page, node).end + 9;
    if (assignee && right - x > 24) labels.push(label({ ...line, x, width: right - x }, assignee, 'small over'));
  });
  return { rules, bars, labels };
}
