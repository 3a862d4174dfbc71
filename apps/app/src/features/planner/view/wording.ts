import { plural, t } from '@lingui/core/macro';
import type { Day } from '@team-gantt/core/model/day';
import type { Dates, Task } from '@team-gantt/core/model/records';
import type { LinkType } from '@team-gantt/core/model/schemas';
import { lengthOf, type Summary } from '@team-gantt/core/rules/rollup';
import { statusOf } from '@team-gantt/core/rules/status';
import { formatDay, formatLocale } from '@/i18n/dates';
import { dueLabel } from '@/i18n/due';
import { joinFacts } from '@/i18n/facts';

/** Rows share few enough badges, and laying out a row asks for its own on every frame. */
const badges = new Map<string, string>();

/** `note` comes first in it. */
export function badgeText(summary: Summary, today: Day, note: string): string {
  const [status, days] = [statusOf(summary, today), summary.endDate - today];
  const key = `${formatLocale()} ${status} ${days}`;
  let text = badges.get(key);
  if (text === undefined)
    badges.set(key, (text = status === 'done' ? t({ message: 'Done', context: 'state of a task' }) : dueLabel(days)));
  return note ? joinFacts([note, text]) : text;
}

interface BarFacts {
  milestone: boolean;
  comments: number;
  picked: boolean;
}

/** What a screen reader says of a bar. */
export function barLabel(
  task: Task,
  summary: Summary,
  badge: string,
  { milestone, comments, picked }: BarFacts,
): string {
  const { title } = task;
  const [start, end] = [formatDay(summary.startDate, 'medium'), formatDay(summary.endDate, 'medium')];
  const { progress } = summary;
  const parts = [t`${title}, ${start} to ${end}, ${progress}% complete, ${badge}`];
  if (milestone) parts.push(t`milestone`);
  if (comments > 0) parts.push(plural(comments, { one: '# comment', other: '# comments' }));
  if (picked) parts.push(t`selected`);
  return parts.join(', ');
}

export const linkTypeName = (type: LinkType): string =>
  ({ FS: t`Finish to start`, SS: t`Start to start`, FF: t`Finish to finish`, SF: t`Start to finish` })[type];

/** Shown beside a bar while it is dragged. */
export function spanText(dates: Dates): string {
  const [start, end] = [formatDay(dates.startDate, 'short'), formatDay(dates.endDate, 'short')];
  const days = lengthOf(dates);
  return plural(days, { one: `${start} · # day`, other: `${start} – ${end} · # days` });
}
