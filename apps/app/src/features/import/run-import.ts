import { plural } from '@lingui/core/macro';
import { importRows } from '@team-gantt/core/formats/plan/import-args';
import type { Plan } from '@team-gantt/core/formats/plan/plan';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { projectKeyAt } from '@team-gantt/core/rules/placement';
import { blankProject } from '@/data/blank-project';
import { mutate } from '@/data/mutate';
import { newId, replica } from '@/data/replica';
import { reveal } from '@/data/reveal';
import { today } from '@/data/today';
import { idSeries } from '@/platform/id-series';
import { afterPaint } from '@/ui/after-paint';
import type { Destination } from './destination';

const newProjectNamed = (name: string) => ({ ...blankProject(), name, sortIndex: projectKeyAt(replica.state) });

/** Adds the plan as one edit and brings it into view. Until that edit is made, `signal` can call it off. */
export async function runImport(plan: Plan, destination: Destination, signal: AbortSignal): Promise<Refusal | null> {
  const existing = destination.projectId;
  await Promise.all([replica.load(existing ? [existing] : []), afterPaint()]);
  const after = (existing && replica.state.tree(existing)?.roots.at(-1)?.task.sortIndex) ?? null;
  const rows = importRows(plan, { after, today: today(), newId: idSeries() });
  await afterPaint();
  if (signal.aborted) return null;

  const projectId = existing ?? newId();
  const newProject = existing ? undefined : newProjectNamed(destination.name);
  const notice = plural(plan.tasks.length, { one: 'Imported # task.', other: 'Imported # tasks.' });
  const refusal = await mutate('importPlan', { projectId, newProject, ...rows }, notice);
  if (!refusal) reveal({ projectId, taskId: existing ? rows.tasks?.[0]?.id : undefined });
  return refusal;
}
