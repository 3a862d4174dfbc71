import { t } from '@lingui/core/macro';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import { calendarOf, criticalPathOf } from '@/data/schedule';
import type { Schedule } from '../../scene/arrows';
import type { Section } from '../../scene/section';
import type { Canvas } from '../canvas';

export function scheduleOf({ showsCritical }: Canvas, { project, tree }: Section): Schedule {
  const calendar = calendarOf(project);
  return { calendar, path: showsCritical && tree ? criticalPathOf(tree, calendar) : undefined };
}

export const isCritical = (canvas: Canvas, section: Section, node: TaskNode): boolean =>
  canvas.showsCritical && !!scheduleOf(canvas, section).path?.isCritical(node);

/** What the task's badge says before the days left, so that neither mark rests on colour. It is mostly empty. */
export function noteOf(canvas: Canvas, section: Section, node: TaskNode): string {
  const critical = isCritical(canvas, section, node) ? t`Critical` : '';
  if (!section.overlaps(node)) return critical;
  return critical ? `${critical} · ${t`Overlaps`}` : t`Overlaps`;
}
