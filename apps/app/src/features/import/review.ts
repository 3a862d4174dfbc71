import type { Source } from '@team-gantt/core/formats/open-file';
import { assign, type Assignable, type Assignment } from '@team-gantt/core/formats/plan/assignees';
import type { Plan } from '@team-gantt/core/formats/plan/plan';
import type { Reading } from '@team-gantt/core/formats/plan/refusal';
import type { Mapping } from '@team-gantt/core/formats/table/columns';
import type { DateOptions } from '@team-gantt/core/formats/table/read-dates';
import { readPlan } from '@team-gantt/core/formats/table/read-plan';
import type { Day } from '@team-gantt/core/model/day';
import { between, type Steps } from '@team-gantt/core/model/steps';
import { previewOf, type Preview } from './preview-rows';

const PREVIEW_ROWS = 11;

/** How the user wants a table read. */
export interface Choices extends DateOptions {
  mapping: Mapping;
}

/** All that is shown of a plan before it is imported. `warnings` are the plan's and the assignment's. */
export interface Review extends Preview, Assignment {
  plan: Plan;
  members: readonly Assignable[];
}

export function* reviewOf(
  { table, plan: whole }: Source,
  choices: Choices,
  members: readonly Assignable[],
  today: Day,
): Steps<Reading<Review>> {
  const { value: plan, refusal } = table
    ? yield* between(0, 0.9, readPlan(table, choices.mapping, choices))
    : { value: whole, refusal: undefined };
  if (refusal) return { refusal };
  const { assigneeIds, warnings } = yield* between(0.9, 0.95, assign(plan, members));
  const preview = yield* between(0.95, 1, previewOf(plan, today, PREVIEW_ROWS));
  return { value: { ...preview, plan, members, assigneeIds, warnings: [...plan.warnings, ...warnings] } };
}
