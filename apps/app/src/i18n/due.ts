import { plural, t } from '@lingui/core/macro';

/** An unfinished task's badge, from its end minus today. */
export function dueLabel(daysLeft: number): string {
  const days = Math.abs(daysLeft);
  if (daysLeft === 0) return t`Due today`;
  return daysLeft < 0
    ? plural(days, { one: '# day overdue', other: '# days overdue' })
    : plural(days, { one: '# day left', other: '# days left' });
}

export const dueTodayLabel = (count: number): string =>
  plural(count, { 0: 'Nothing due today', one: '# task due today', other: '# tasks due today' });
