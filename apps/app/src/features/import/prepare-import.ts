import { plural } from '@lingui/core/macro';
import { importRows } from '@team-gantt/core/formats/plan/import-args';
import { between, type Steps } from '@team-gantt/core/model/steps';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import { projectKeyAt } from '@team-gantt/core/rules/placement';
import { blankProject } from '@/data/blank-project';
import { mutatePrepared } from '@/data/mutate';
import { newId, replica } from '@/data/replica';
import { reveal } from '@/data/reveal';
import { today } from '@/data/today';
import { idSeries } from '@/platform/id-series';
import type { Destination } from './destination';
import type { Review } from './review';

/** Adds the plan as one edit, and brings it into view. */
export type MakeImport = () => Refusal | null;

/** Changes nothing, so it can be dropped at any step. A project that exists must be loaded. */
export function* prepareImport({ plan, assigneeIds }: Review, to: Destination): Steps<MakeImport> {
  const existing = to.projectId;
  const after = (existing && replica.state.tree(existing)?.roots.at(-1)?.task.sortIndex) ?? null;
  const rows = yield* between(0, 0.35, importRows(plan, { after, today: today(), assigneeIds, newId: idSeries() }));

  const projectId = existing ?? newId();
  const newProject = existing
    ? undefined
    : { ...blankProject(), name: to.name, workDays: plan.workDays, sortIndex: projectKeyAt(replica.state) };
  const make = yield* between(0.35, 1, replica.prepareImport({ projectId, newProject, ...rows }));
  return () => {
    const refusal = mutatePrepared(
      make,
      plural(plan.tasks.length, { one: 'Imported # task.', other: 'Imported # tasks.' }),
    );
    if (!refusal) reveal({ projectId, taskId: existing ? rows.tasks[0]?.id : undefined });
    return refusal;
  };
}
