import type { CriticalPath } from '@team-gantt/core/rules/critical-path';
import { isBroken, linkSlack } from '@team-gantt/core/rules/link-rules';
import type { WorkingCalendar } from '@team-gantt/core/rules/working-days';
import type { Edge } from '@team-gantt/core/state/nodes';
import { drawnDates, snapped, type Preview } from './preview';

/** Of two arrows that look the same inside a window, the later kind is drawn. */
export const KINDS = ['kept', 'critical', 'violated'] as const;

/** An index into `KINDS`. */
export type Kind = 0 | 1 | 2;

/** What a project's links are judged by. `path` is there while the critical path is shown. */
export interface Schedule {
  calendar: WorkingCalendar;
  path?: CriticalPath;
}

export function kindOf({ link, from, to }: Edge, { calendar, path }: Schedule, preview: Preview | null): Kind {
  const before = preview ? snapped(drawnDates(from, preview)) : from.summary;
  const after = preview ? snapped(drawnDates(to, preview)) : to.summary;
  if (isBroken(link, before, after, calendar)) return 2;
  return path?.isCritical(from) && path.isCritical(to) && linkSlack(link, before, after, calendar) === 0 ? 1 : 0;
}
