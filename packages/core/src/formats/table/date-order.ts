import { FIRST_YEAR, LAST_YEAR, validDay, weekdayOf, type Day } from '../../model/day';
import { mapInSteps, type Steps } from '../../model/steps';
import { badYear, DATE_ORDERS, refuse, type DateOrder, type DateQuestion } from '../plan/refusal';
import type { Spot } from '../plan/warnings';
import { parseDate, type WrittenDate } from './date-text';

/** A cell with the day that each order makes of it: null where that day does not exist. */
interface DateCell extends Spot {
  written: WrittenDate;
  days: Record<DateOrder, Day | null>;
}

function readCell(spot: Spot, from1904: boolean): DateCell {
  const written = parseDate(spot.text, from1904) ?? refuse({ code: 'bad_date', ...spot });
  const [dmy, mdy, ymd] = DATE_ORDERS.map((order) => ('parts' in written ? written.parts : written.byOrder[order]));
  const days = { dmy: dmy ? validDay(dmy) : null, mdy: mdy ? validDay(mdy) : null, ymd: ymd ? validDay(ymd) : null };
  if (DATE_ORDERS.every((order) => days[order] === null)) {
    const outOfRange = dmy && (dmy.year < FIRST_YEAR || dmy.year > LAST_YEAR);
    refuse(outOfRange ? badYear(spot) : { code: 'bad_date', ...spot });
  }
  return { ...spot, written, days };
}

/** The orders in which every date exists. */
function possibleOrders(cells: DateCell[]): DateOrder[] {
  let orders: DateOrder[] = [...DATE_ORDERS];
  let witness: Spot | undefined;
  for (const cell of cells) {
    const left = orders.filter((order) => cell.days[order] !== null);
    if (witness && left.length === 0) {
      refuse({
        code: 'mixed_date_order',
        row: cell.row,
        text: cell.text,
        otherRow: witness.row,
        otherText: witness.text,
      });
    }
    if (left.length < orders.length) witness = cell;
    orders = left;
  }
  return orders;
}

function span(cells: DateCell[], order: DateOrder): number {
  const days = cells.map((cell) => cell.days[order]!);
  return days.reduce((a, b) => Math.max(a, b), -Infinity) - days.reduce((a, b) => Math.min(a, b), Infinity);
}

/** Narrows the possible orders by what else the dates show. */
function likelyOrders(cells: DateCell[], possible: DateOrder[]): DateOrder[] {
  const clues: ((order: DateOrder) => boolean)[] = [
    // "Mon 6/7/27" is a Monday in one order only.
    (order) =>
      cells.every(
        ({ written, days }) => 'parts' in written || [null, weekdayOf(days[order]!)].includes(written.weekday),
      ),
    // Nobody writes the month first with dots.
    (order) => order !== 'mdy' || !cells.some(({ written }) => 'dotted' in written && written.dotted),
    // Most dates with a short year can also be read year first, but then they scatter over decades.
    (order) => order !== 'ymd' || possible.every((other) => span(cells, order) <= span(cells, other)),
  ];
  return clues.reduce((orders, fits) => (orders.some(fits) ? orders.filter(fits) : orders), possible);
}

/**
 * Reads all of a file's dates in one order of day, month and year, and gives the day for each text.
 * When the file leaves the order open and none is `chosen`, the refusal holds the question to ask.
 */
export function* readDays(spots: Spot[], from1904: boolean, chosen?: DateOrder): Steps<Map<string, Day>> {
  const cells = yield* mapInSteps(spots, (spot) => readCell(spot, from1904));

  const possible = possibleOrders(cells);
  const orders = chosen && possible.includes(chosen) ? [chosen] : likelyOrders(cells, possible);
  const question = questionAbout(cells, orders);
  if (question) refuse({ code: 'ambiguous_dates', ...question });
  return new Map(cells.map(({ text, days }) => [text, days[orders[0]!]!]));
}

/** Asks about the first date that tells the most orders apart. */
function questionAbout(cells: DateCell[], orders: DateOrder[]): DateQuestion | null {
  if (orders.length === 1) return null;
  const meanings = ({ days }: DateCell) => new Set(orders.map((order) => days[order])).size;
  const cell = cells.find((each) => meanings(each) === orders.length) ?? cells.find((each) => meanings(each) > 1);
  if (!cell) return null;
  return { row: cell.row, text: cell.text, readings: orders.map((order) => ({ order, day: cell.days[order]! })) };
}
