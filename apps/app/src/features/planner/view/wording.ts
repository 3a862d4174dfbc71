import { plural, t } from '@lingui/core/macro';
import type { Day } from '@team-gantt/core/model/day';
import type { Dates } from '@team-gantt/core/model/records';
import { lengthOf, type Summary } from '@team-gantt/core/rules/rollup';
import { statusOf } from '@team-gantt/core/rules/status';
import { formatDay } from '@/i18n/dates';

export function badgeText(summary: Summary, today: Day): string {
  const days = Math.abs(summary.endDate - today);
  switch (statusOf(summary, today)) {
    case 'done':
      return t`Done`;
    case 'dueToday':
      return t`Due today`;
    case 'overdue':
      return plural(days, { one: '# day overdue', other: '# days overdue' });
    case 'upcoming':
      return plural(days, { one: '# day left', other: '# days left' });
  }
}

/** What a screen reader says of a bar. */
export function barLabel(title: string, summary: Summary, badge: string): string {
  const [start, end] = [formatDay(summary.startDate, 'medium'), formatDay(summary.endDate, 'medium')];
  const { progress } = summary;
  return t`${title}, ${start} to ${end}, ${progress}% complete, ${badge}`;
}

/** Shown beside a bar while it is dragged. */
export function spanText(dates: Dates): string {
  const [start, end] = [formatDay(dates.startDate, 'short'), formatDay(dates.endDate, 'short')];
  const days = lengthOf(dates);
  return plural(days, { one: `${start} · # day`, other: `${start} – ${end} · # days` });
}
