import type { Day } from '../../model/day';
import type { Dates } from '../../model/records';
import type { ArgsOf } from '../../mutations/run';
import { keysBetween } from '../../rules/order';
import type { Plan } from './plan';

export interface Landing {
  /** The `sortIndex` of the last top-level task that the project has already. */
  after: string | null;
  today: Day;
  newId(): string;
}

/** Each task's dates. One that has none gets a day: the start of its parent or of the plan, or else today. */
export function placedDates({ tasks }: Plan, today: Day): Dates[] {
  const earliest = tasks.reduce((day, { dates }) => Math.min(day, dates?.startDate ?? day), Infinity);
  function startOf(index: number | null): Day {
    if (index === null) return earliest === Infinity ? today : earliest;
    const { dates, parent } = tasks[index]!;
    return dates?.startDate ?? startOf(parent);
  }
  return tasks.map(({ dates, parent }) => dates ?? { startDate: startOf(parent), endDate: startOf(parent) });
}

/** The last stage of an import: a plan as the `importPlan` mutation takes it. */
export function importRows(plan: Plan, landing: Landing): Pick<ArgsOf<'importPlan'>, 'tasks' | 'links'> {
  const ids = plan.tasks.map(() => landing.newId());
  const dates = placedDates(plan, landing.today);
  // One rising series keeps every group of siblings in file order.
  const keys = keysBetween(landing.after, null, ids.length);
  return {
    tasks: plan.tasks.map(({ title, notes, parent, progress }, index) => ({
      id: ids[index]!,
      title,
      description: notes,
      parentId: parent === null ? null : ids[parent]!,
      startDate: dates[index]!.startDate,
      endDate: dates[index]!.endDate,
      progress,
      sortIndex: keys[index]!,
    })),
    links: plan.tasks.flatMap(({ dependsOn }, index) =>
      dependsOn.map((from) => ({ id: landing.newId(), fromTaskId: ids[from]!, toTaskId: ids[index]! })),
    ),
  };
}
