import { LIMITS } from '../../model/limits';
import { taskFields } from '../../model/schemas';
import { linksClosingLoops } from '../../rules/loops';
import type { Plan, PlanTask } from './plan';
import { refuse } from './refusal';
import type { WarningLog } from './warnings';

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

function isAncestor(tasks: PlanTask[], ancestor: number, task: number): boolean {
  const { parent } = tasks[task]!;
  return parent !== null && (parent === ancestor || isAncestor(tasks, ancestor, parent));
}

/** Whether each link leads from a task and its subtasks to others wholly further down. Then no path can come back. */
function linksRunDown(tasks: PlanTask[]): boolean {
  const first = new Int32Array(tasks.length).fill(tasks.length);
  const last = new Int32Array(tasks.length);
  tasks.forEach((_, index) => {
    for (let task: number | null = index; task !== null; task = tasks[task]!.parent) {
      first[task] = Math.min(first[task]!, index);
      last[task] = index;
    }
  });
  return tasks.every(({ dependsOn }, to) => dependsOn.every((from) => last[from]! < first[to]!));
}

function cutLinkLoops(tasks: PlanTask[], warnings: WarningLog): void {
  const cut = new Map<number, Set<number>>();
  const cutLink = (from: number, to: number) => cut.set(to, (cut.get(to) ?? new Set<number>()).add(from));
  const children = tasks.map((): number[] => []);
  const successors = tasks.map((): number[] => []);
  tasks.forEach(({ parent, dependsOn }, to) => {
    if (parent !== null) children[parent]!.push(to);
    for (const from of dependsOn) {
      // These are loops by themselves. Left in, they could have a sound link cut for them.
      if (isAncestor(tasks, from, to) || isAncestor(tasks, to, from)) cutLink(from, to);
      else successors[from]!.push(to);
    }
  });
  const graph = {
    parent: (task: number) => tasks[task]!.parent,
    children: (task: number) => children[task]!,
    successors: (task: number) => successors[task]!,
  };
  for (const { from, to } of linksClosingLoops(graph, tasks.keys())) cutLink(from, to);

  tasks.forEach((task, to) => {
    const froms = cut.get(to);
    if (!froms) return;
    task.dependsOn = task.dependsOn.filter((from) => !froms.has(from));
    for (const from of froms) warnings.add('link_loop', task.row, `${tasks[from]!.title} → ${task.title}`);
  });
}

/** The last step of every format's reader: refuses what is past a limit, and takes out loops. Changes `tasks`. */
export function checkPlan(tasks: PlanTask[], warnings: WarningLog): Plan {
  tasks.forEach(checkLengths);
  cutParentLoops(tasks, warnings);
  for (const task of tasks) checkDepth(tasks, task);
  if (!linksRunDown(tasks)) cutLinkLoops(tasks, warnings);

  // A parent needs no dates: its bar spans its children.
  const parents = new Set(tasks.map(({ parent }) => parent));
  tasks.forEach(({ row, title, dates }, index) => {
    if (!dates && !parents.has(index)) warnings.add('no_dates', row, title);
  });
  return { tasks, warnings: warnings.list() };
}
