import { LIMITS } from '../../model/limits';
import { taskFields } from '../../model/schemas';
import { between, eachInSteps, type Steps } from '../../model/steps';
import { cutLinkLoops } from './link-loops';
import type { Plan, PlanDetails, PlanLink, PlanTask } from './plan';
import { refuse } from './refusal';
import type { WarningLog } from './warnings';

/** Called for each task that a file with its own structure opens, so that a huge one is refused early. */
export function checkRoom(tasksSoFar: number): void {
  const limit = LIMITS.tasksPerProject;
  if (tasksSoFar >= limit) refuse({ code: 'too_many_tasks', row: limit + 1, limit });
}

function checkLengths({ row, title, notes }: PlanTask): void {
  // The schemas count characters, of which there are never more than `length` says.
  if (title.length > LIMITS.taskTitle && !taskFields.shape.title.safeParse(title).success) {
    refuse({ code: 'title_too_long', row, limit: LIMITS.taskTitle });
  }
  if (notes.length > LIMITS.description && !taskFields.shape.description.safeParse(notes).success) {
    refuse({ code: 'notes_too_long', row, limit: LIMITS.description });
  }
}

/** Follows each chain of parents once. Where one comes back to itself, the first task met on the ring is freed. */
function cutParentLoops(tasks: PlanTask[], warnings: WarningLog): void {
  const reachedFrom = new Int32Array(tasks.length).fill(-1);
  tasks.forEach((_, origin) => {
    let index: number | null = origin;
    for (; index !== null && reachedFrom[index] === -1; index = tasks[index]!.parent) reachedFrom[index] = origin;
    if (index === null || reachedFrom[index] !== origin) return;
    const task = tasks[index]!;
    task.parent = null;
    warnings.add('parent_loop', task.row, task.title);
  });
}

function checkDepth(tasks: PlanTask[], { parent, row }: PlanTask): void {
  for (let above = parent, depth = 1; above !== null; above = tasks[above]!.parent, depth++) {
    if (depth > LIMITS.parentDepth) refuse({ code: 'too_deep', row, limit: LIMITS.parentDepth });
  }
}

/** Two tasks have one link at most, so the first one stays. */
function dropRepeatedLinks(tasks: PlanTask[], task: PlanTask, warnings: WarningLog): void {
  if (task.links.length < 2) return;
  const firsts = new Map<number, PlanLink>();
  for (const link of task.links) {
    const first = firsts.get(link.from);
    if (!first) firsts.set(link.from, link);
    else if (first.type !== link.type || first.lag !== link.lag) {
      warnings.add('repeated_link', task.row, `${tasks[link.from]!.title} → ${task.title}`);
    }
  }
  task.links = [...firsts.values()];
}

/** The last step of every format's reader: refuses what is past a limit, and takes out loops. Changes `tasks`. */
export function* checkPlan(tasks: PlanTask[], warnings: WarningLog, details: PlanDetails = {}): Steps<Plan> {
  if (tasks.length === 0) refuse({ code: 'no_tasks' });
  cutParentLoops(tasks, warnings);
  const parents = new Set(tasks.map(({ parent }) => parent));
  const checks = eachInSteps(tasks, (task, index) => {
    checkLengths(task);
    checkDepth(tasks, task);
    dropRepeatedLinks(tasks, task, warnings);
    const { row, title, dates } = task;
    // A parent needs no dates: its bar spans its children.
    if (!dates && !parents.has(index)) warnings.add('no_dates', row, title);
    if (task.milestone && (parents.has(index) || dates?.startDate !== dates?.endDate)) {
      task.milestone = false;
      if (!parents.has(index)) warnings.add('long_milestone', row, title);
    }
  });
  yield* between(0, 0.5, checks);
  yield* between(0.5, 1, cutLinkLoops(tasks, warnings));
  return { ...details, tasks, warnings: warnings.list() };
}
