import { t } from '@lingui/core/macro';
import type { TaskNode } from '@team-gantt/core/state/nodes';
import { calendarOf, criticalPathOf } from '@/data/schedule';
import { joinFacts } from '@/i18n/facts';
import type { Schedule } from '../../scene/link-kind';
import type { TaskRow } from '../../scene/scene';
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
  return joinFacts([critical, t`Overlaps`]);
}

export function assigneeOf({ section, node }: TaskRow): string | undefined {
  const { assigneeId } = node.task;
  return assigneeId === null ? undefined : section.project.members.find(({ userId }) => userId === assigneeId)?.name;
}

/** Without a name column the badge says whose task it is, unless that goes without saying. */
export const assigneeOnBadge = ({ frame }: Canvas, row: TaskRow): string | undefined =>
  frame.metrics.nameWidth > 0 || row.section.person || row.section.project.members.length < 2
    ? undefined
    : assigneeOf(row);
