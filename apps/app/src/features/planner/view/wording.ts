import { plural, t } from '@lingui/core/macro';
import type { Day } from '@team-gantt/core/model/day';
import type { Dates } from '@team-gantt/core/model/records';
import { lengthOf, type Summary } from '@team-gantt/core/rules/rollup';
import { statusOf, type Status } from '@team-gantt/core/rules/status';
import { formatDay, formatLocale } from '@/i18n/dates';

function wordBadge(status: Status, days: number): string {
  switch (status) {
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

/** Rows share few enough badges, and laying out a row asks for its own on every frame. */
const badges = new Map<string, string>();

export function badgeText(summary: Summary, today: Day): string {
  const [status, days] = [statusOf(summary, today), Math.abs(summary.endDate - today)];
  const key = `${formatLocale()} ${status} ${days}`;
  let text = badges.get(key);
  if (text === undefined) badges.set(key, (text = wordBadge(status, days)));
  return text;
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
