import type { Day } from '../../model/day';
import type { ArgsOf } from '../../mutations/run';
import { keysBetween } from '../../rules/order';
import type { Plan } from './plan';

export interface Landing {
  /** The `sortIndex` of the last top-level task that the project has already. */
  after: string | null;
  today: Day;
  newId(): string;
}

/** The days that the plan's dated tasks cover, or null when none has dates. */
export function spanOf({ tasks }: Plan): { firstDay: Day; lastDay: Day } | null {
  let firstDay = Infinity;
  let lastDay = -Infinity;
  for (const { dates } of tasks) {
    firstDay = Math.min(firstDay, dates?.startDate ?? Infinity);
    lastDay = Math.max(lastDay, dates?.endDate ?? -Infinity);
  }
  return firstDay <= lastDay ? { firstDay, lastDay } : null;
}

/** The last stage of an import: a plan as the `importPlan` mutation takes it. */
export function importRows(plan: Plan, landing: Landing): Pick<ArgsOf<'importPlan'>, 'tasks' | 'links'> {
  const ids = plan.tasks.map(() => landing.newId());
  // One rising series keeps every group of siblings in file order.
  const keys = keysBetween(landing.after, null, ids.length);
  const planStart = spanOf(plan)?.firstDay ?? landing.today;

  function startOf(index: number | null): Day {
    const task = index === null ? undefined : plan.tasks[index];
    return task ? (task.dates?.startDate ?? startOf(task.parent)) : planStart;
  }

  return {
    tasks: plan.tasks.map(({ title, notes, parent, dates, progress }, index) => ({
      id: ids[index]!,
      title,
      description: notes,
      parentId: parent === null ? null : ids[parent]!,
      startDate: startOf(index),
      endDate: dates?.endDate ?? startOf(index),
      progress,
      sortIndex: keys[index]!,
    })),
    links: plan.tasks.flatMap(({ dependsOn }, index) =>
      dependsOn.map((from) => ({ id: landing.newId(), fromTaskId: ids[from]!, toTaskId: ids[index]! })),
    ),
  };
}
