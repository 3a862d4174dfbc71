/** The date header, and the days off and rules behind the rows. */
import { dayOf, partsOf, startOfMonth, startOfQuarter, startOfWeek, type Day } from '../model/day';
import type { PrintContent } from './content';
import { TIER_HEIGHT, xOf, type Page } from './layout';
import { label, markup, rect, type Markup } from './markup';

/** A row of the header. */
interface Tier {
  /** The first day of the period that holds the day, or of a later one. */
  startOf(day: Day, later: number): Day;
  /** Empty where the period is cut too short for words. */
  name(day: Day, width: number): string;
  centred?: boolean;
}

function tiersFor(dayWidth: number, { words, weekStart }: PrintContent): [upper: Tier | null, lower: Tier] {
  const dayNumber = (day: Day, width: number) => (width < 10 ? '' : words.number(partsOf(day).day));
  const monthName = (day: Day, width: number) => (width < 20 ? '' : words.day(day, 'month'));
  const months: Tier = {
    startOf: startOfMonth,
    name: (day, width) =>
      width < 50 ? monthName(day, width) : words.day(day, width < 90 ? 'shortMonthYear' : 'monthYear'),
  };
  const years = (step: number): Tier => ({
    startOf: (day, later) => dayOf((Math.floor(partsOf(day).year / step) + later) * step, 1, 1),
    name: (day, width) => (width < 24 ? '' : words.day(day, 'year')),
  });
  if (dayWidth >= 10) return [months, { startOf: (day, later) => day + later, name: dayNumber, centred: true }];
  if (dayWidth >= 2)
    return [months, { startOf: (day, later) => startOfWeek(day, weekStart) + 7 * later, name: dayNumber }];
  if (dayWidth >= 0.75) return [years(1), { startOf: startOfMonth, name: monthName }];
  if (dayWidth >= 0.25) return [years(1), { startOf: startOfQuarter, name: monthName }];
  return [null, years([1, 2, 5, 10, 25].find((step) => step * 365 * dayWidth >= 28) ?? 50)];
}

function drawTier(page: Page, tier: Tier, y: number, look: string, shapes: Markup[], labels: Markup[]): void {
  const { body, lastDay } = page;
  for (let day = page.firstDay; day <= lastDay; day = tier.startOf(day, 1)) {
    const x = xOf(page, day);
    const width = xOf(page, Math.min(tier.startOf(day, 1), lastDay + 1)) - x;
    if (!tier.centred) shapes.push(markup`<path class="rule" d="M${x} ${y}V${body.y + body.height}"/>`);
    const inset = tier.centred ? 0 : 2.5;
    const name = tier.name(day, width);
    if (name) labels.push(label({ x: x + inset, y, width: width - inset, height: TIER_HEIGHT }, name, look));
  }
}

/** Narrower days than these are not shaded. */
const SHADED = { dayOff: 2, holiday: 0.5 };

export function drawAxis(page: Page, content: PrintContent) {
  const { body, layout } = page;
  const { dayWidth } = layout;
  const shapes: Markup[] = [];
  const labels: Markup[] = [];
  const holidays: string[] = [];
  for (let day = page.firstDay; dayWidth >= SHADED.holiday && day <= page.lastDay; day++) {
    const column = { ...body, x: xOf(page, day), width: dayWidth };
    const holiday = content.holidays.get(day);
    if (holiday !== undefined) {
      shapes.push(rect(column, 'holiday'));
      holidays.push(`${content.words.day(day, 'short')} ${holiday}`);
    } else if (dayWidth >= SHADED.dayOff && !content.calendar.isWorking(day)) shapes.push(rect(column, 'off'));
  }
  const [upper, lower] = tiersFor(dayWidth, content);
  if (upper) drawTier(page, upper, body.y - 2 * TIER_HEIGHT, 'strong', shapes, labels);
  drawTier(page, lower, body.y - TIER_HEIGHT, lower.centred ? 'small centred' : 'small', shapes, labels);
  if (content.today >= page.firstDay && content.today <= page.lastDay)
    shapes.push(markup`<path class="today" d="M${xOf(page, content.today + 0.5)} ${body.y}v${body.height}"/>`);
  return { shapes, labels, holidays };
}
