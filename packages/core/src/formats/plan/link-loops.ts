import { eachInSteps, type Steps } from '../../model/steps';
import { linksClosingLoops } from '../../rules/loops';
import type { PlanTask } from './plan';
import type { WarningLog } from './warnings';

function isAncestor(tasks: PlanTask[], ancestor: number, task: number): boolean {
  const { parent } = tasks[task]!;
  return parent !== null && (parent === ancestor || isAncestor(tasks, ancestor, parent));
}

/** Whether each link leads from a task and its subtasks to others wholly further down. Then no path can come back. */
function* linksRunDown(tasks: PlanTask[]): Steps<boolean> {
  const first = new Int32Array(tasks.length).fill(tasks.length);
  const last = new Int32Array(tasks.length);
  yield* eachInSteps(tasks, (_, index) => {
    for (let task: number | null = index; task !== null; task = tasks[task]!.parent) {
      first[task] = Math.min(first[task]!, index);
      last[task] = index;
    }
  });
  return tasks.every(({ links }, to) => links.every(({ from }) => last[from]! < first[to]!));
}

/** Takes out the links that close a loop, and lists them. The parents must have no loop of their own. */
export function* cutLinkLoops(tasks: PlanTask[], warnings: WarningLog): Steps<void> {
  if (yield* linksRunDown(tasks)) return;
  const cut = new Map<number, Set<number>>();
  const cutLink = (from: number, to: number) => cut.set(to, (cut.get(to) ?? new Set<number>()).add(from));
  const children = tasks.map((): number[] => []);
  const successors = tasks.map((): number[] => []);
  yield* eachInSteps(tasks, ({ parent, links }, to) => {
    if (parent !== null) children[parent]!.push(to);
    for (const { from } of links) {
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

  yield* eachInSteps(tasks, (task, to) => {
    const froms = cut.get(to);
    if (!froms) return;
    task.links = task.links.filter(({ from }) => !froms.has(from));
    for (const from of froms) warnings.add('link_loop', task.row, `${tasks[from]!.title} → ${task.title}`);
  });
}
