import { between, mapInSteps, type Steps } from '../../model/steps';
import { refuse } from '../plan/refusal';
import { wholePercent } from '../plan/values';
import { decimal, fold, isBlank } from './cell-text';
import { isDate } from './date-text';
import type { Sheet } from './sheet';
import { meaningOf } from './words';

const isDone = (cell: string) => ['yes', 'done'].includes(meaningOf(cell) ?? '');

interface Amount {
  value: number;
  /** Without a percent sign, 0.5 may be a half. */
  bare: boolean;
}

function parseAmount(cell: string): Amount | null {
  if (isBlank(cell)) return { value: 0, bare: false };
  const plain = decimal(cell);
  if (plain !== null) return { value: plain, bare: true };
  const value = decimal(fold(cell).replace('%', ''));
  if (value !== null) return { value, bare: false };
  if (isDone(cell)) return { value: 100, bare: false };
  return meaningOf(cell) === 'no' ? { value: 0, bare: false } : null;
}

/** Each task's progress, from 0 to 100. A status such as "Done", or the day it was completed, stands in for a number. */
export function* readProgress(sheet: Sheet): Steps<number[]> {
  const [cells = []] = sheet.columns('progress');
  const [statuses = []] = sheet.columns('status');

  const parsing = mapInSteps(sheet.rows, (row, task) => {
    const text = cells[task] ?? '';
    const amount = parseAmount(text);
    return amount && amount.value <= 100 ? amount : refuse({ code: 'bad_progress', row, text });
  });
  const amounts = yield* between(0, 0.6, parsing);
  const noneAboveOne = amounts.every(({ value, bare }) => !bare || value <= 1);
  const plainlyFractions = noneAboveOne && amounts.some(({ value, bare }) => bare && value > 0 && value < 1);
  const oneIsAll = plainlyFractions || (noneAboveOne && !sheet.isOwnExport);

  const percents = mapInSteps(amounts, ({ value, bare }, task) => {
    const status = statuses[task];
    if (status && isBlank(cells[task] ?? '')) return isDone(status) || isDate(status) ? 100 : 0;
    const isFraction = bare && value > 0 && (oneIsAll || value < 1);
    if (isFraction && !plainlyFractions) sheet.warnings.add('progress_as_fraction', sheet.rows[task]!, cells[task]!);
    const percent = isFraction ? value * 100 : value;
    return wholePercent(percent);
  });
  return yield* between(0.6, 1, percents);
}
