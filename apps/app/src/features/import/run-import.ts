import { plural, t } from '@lingui/core/macro';
import { importRows } from '@team-gantt/core/formats/plan/import-args';
import { between } from '@team-gantt/core/model/steps';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { projectKeyAt } from '@team-gantt/core/rules/placement';
import type { Job } from '@/components/job/job';
import { blankProject } from '@/data/blank-project';
import { mutateImport } from '@/data/mutate';
import { newId, replica } from '@/data/replica';
import { reveal } from '@/data/reveal';
import { today } from '@/data/today';
import { idSeries } from '@/platform/id-series';
import type { Destination } from './destination';
import type { Review } from './review';
import { runSteps } from './run-steps';

/** Adds the plan as one edit and brings it into view. Until that edit is made, the job can be cancelled. */
export async function runImport({ plan, assigneeIds }: Review, to: Destination, job: Job): Promise<Refusal | null> {
  const label = t`Importing…`;
  const existing = to.projectId;
  job.report(label, 0);
  if (existing && !(await replica.load([existing]))) return { code: 'missing' };
  const after = (existing && replica.state.tree(existing)?.roots.at(-1)?.task.sortIndex) ?? null;
  const landing = { after, today: today(), assigneeIds, newId: idSeries() };
  const rows = await runSteps(job, label, between(0, 0.35, importRows(plan, landing)));

  const projectId = existing ?? newId();
  const newProject = existing
    ? undefined
    : { ...blankProject(), name: to.name, workDays: plan.workDays, sortIndex: projectKeyAt(replica.state) };
  const notice = plural(plan.tasks.length, { one: 'Imported # task.', other: 'Imported # tasks.' });
  const adding = mutateImport({ projectId, newProject, ...rows }, notice);
  const refusal = await runSteps(job, label, between(0.35, 1, adding));
  if (!refusal) reveal({ projectId, taskId: existing ? rows.tasks[0]?.id : undefined });
  return refusal;
}
