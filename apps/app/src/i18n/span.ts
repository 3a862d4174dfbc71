import { t } from '@lingui/core/macro';
import type { Dates } from '@team-gantt/core/model/records';
import { formatDay } from './dates';

/** A single day is named once. */
export function spanLabel({ startDate, endDate }: Dates): string {
  const [start, end] = [formatDay(startDate, 'medium'), formatDay(endDate, 'medium')];
  return startDate === endDate ? start : t`${start} to ${end}`;
}
