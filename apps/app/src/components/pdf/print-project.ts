import { t } from '@lingui/core/macro';
import type { Weekday } from '@team-gantt/core/model/day';
import type { Project } from '@team-gantt/core/model/records';
import type { PrintWords } from '@team-gantt/core/print/content';
import type { Layout } from '@team-gantt/core/print/layout';
import { printChart } from '@team-gantt/core/print/pages';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import { loadedHolidays, loadRegion } from '@/data/holidays';
import { calendarOf, criticalPathOf } from '@/data/schedule';
import { today } from '@/data/today';
import { formatDay, formatLocale } from '@/i18n/dates';
import { i18n } from '@/i18n/setup';
import { printer } from '@/platform/print';
import { useDirection } from '@/ui/direction';
import { THEMES } from '@/ui/tokens';

function wordsFor({ firstDay, lastDay }: Layout): PrintWords {
  const numbers = new Intl.NumberFormat(formatLocale());
  const percents = new Intl.NumberFormat(formatLocale(), { style: 'percent' });
  const [first, last] = [formatDay(firstDay, 'medium'), formatDay(lastDay, 'medium')];
  return {
    direction: useDirection.getState(),
    columns: {
      task: t`Task`,
      start: t`Start`,
      end: t`End`,
      done: t({ message: 'Done', context: 'column of percent done' }),
    },
    subtitle: t`${first} to ${last}`,
    critical: t`Critical path`,
    day: formatDay,
    number: (value) => numbers.format(value),
    percent: (value) => percents.format(value / 100),
    page: (page, pages) => t`Page ${page} of ${pages}`,
  };
}

interface PrintJob {
  project: Project;
  tree: ProjectTree;
  layout: Layout;
  critical: boolean;
  weekStart: Weekday;
}

/** Paper is light, whatever the app's theme. */
export async function printProject({ project, tree, layout, critical, weekStart }: PrintJob): Promise<void> {
  const region = project.holidayRegion;
  // As on the timeline, holidays that cannot be loaded are left out.
  if (region !== null) await loadRegion(region).catch(() => undefined);
  const calendar = calendarOf(project);
  const content = {
    project,
    calendar,
    holidays: (region !== null && loadedHolidays(region)) || new Map<number, string>(),
    path: critical ? criticalPathOf(tree, calendar) : null,
    today: today(),
    weekStart,
    words: wordsFor(layout),
  };
  const printout = printChart(layout, content, { ...THEMES.light.color, bar: THEMES.light.project[project.color] });
  if (printout) await printer.print(printout, i18n.locale);
}
