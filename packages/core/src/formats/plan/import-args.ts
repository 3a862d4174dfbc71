import type { Day } from '../../model/day';
import { withoutDefaults } from '../../model/defaults';
import type { Dates } from '../../model/records';
import { between, eachInSteps, mapInSteps, type Steps } from '../../model/steps';
import type { NewLink } from '../../mutations/links';
import type { NewTask } from '../../mutations/tasks';
import { keyBetween } from '../../rules/order';
import type { Plan } from './plan';

export interface Landing {
  /** The `sortIndex` of the last top-level task that the project has already. */
  after: string | null;
  today: Day;
  /** For each task. */
  assigneeIds?: readonly (string | null)[];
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
export function* importRows(plan: Plan, landing: Landing): Steps<{ tasks: NewTask[]; links: NewLink[] }> {
  const ids = yield* between(
    0,
    0.3,
    mapInSteps(plan.tasks, () => landing.newId()),
  );
  const dates = placedDates(plan, landing.today);
  const tasks: NewTask[] = [];
  const links: NewLink[] = [];
  let key = landing.after;
  // Fields that hold their defaults are left out, since the edit is stored and sent as it is.
  const rows = eachInSteps(plan.tasks, ({ title, notes, parent, progress, milestone, links: toHere }, index) => {
    const id = ids[index]!;
    const { startDate, endDate } = dates[index]!;
    // One rising series keeps every group of siblings in file order.
    key = keyBetween(key, null);
    const task: NewTask = { id, title, startDate, endDate, progress, sortIndex: key };
    if (notes) task.description = notes;
    if (parent !== null) task.parentId = ids[parent];
    if (milestone) task.milestone = true;
    if (landing.assigneeIds?.[index]) task.assigneeId = landing.assigneeIds[index];
    tasks.push(task);
    for (const { from, type, lag } of toHere) {
      links.push(withoutDefaults({ id: landing.newId(), fromTaskId: ids[from]!, toTaskId: id, type, lag }));
    }
  });
  yield* between(0.3, 1, rows);
  return { tasks, links };
}
