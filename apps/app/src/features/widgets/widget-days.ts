import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { Day } from '@team-gantt/core/model/day';
import { dayDestination, taskDestination, type DueDigest } from '@team-gantt/core/rules/due';
import { linkTo } from '@/data/destinations';
import { replica } from '@/data/replica';
import { dueLabel, dueTodayLabel } from '@/i18n/due';
import type { WidgetDay } from '@/platform/widgets.types';

const HOME = 'teamgantt://';

function widgetDay({ next, days }: DueDigest, day: Day): WidgetDay {
  const due = days.get(day);
  const count = due?.count ?? 0;
  return {
    day,
    heading: t`Up next`,
    tasks: next.map((task) => ({
      title: task.title,
      due: dueLabel(task.endDate - day),
      tone: task.endDate < day ? 'late' : task.endDate === day ? 'due' : 'muted',
      color: replica.state.project(task.projectId)?.color ?? 'slate',
      url: linkTo(taskDestination(task)),
    })),
    empty: t`Nothing is due.`,
    url: next[0] ? linkTo(taskDestination(next[0])) : HOME,
    today: {
      count,
      figure: i18n.number(count),
      caption: t`Today`,
      sentence: dueTodayLabel(count),
      firstTitle: due?.tasks[0]?.title ?? '',
      url: linkTo(dayDestination(due)),
    },
  };
}

/** What the widgets show on each day from today. The last one stays, so it admits that it is out of date. */
export function widgetDays(digest: DueDigest, daysAhead: number): WidgetDay[] {
  const empty = t`Open Team Gantt to update.`;
  const outdated: WidgetDay = {
    day: digest.today + daysAhead,
    heading: t`Up next`,
    tasks: [],
    empty,
    url: HOME,
    today: { count: 0, figure: '–', caption: t`Today`, sentence: empty, firstTitle: '', url: HOME },
  };
  return [...Array.from({ length: daysAhead }, (_, ahead) => widgetDay(digest, digest.today + ahead)), outdated];
}
