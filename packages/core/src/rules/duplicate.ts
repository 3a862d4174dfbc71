import type { Day } from '../model/day';
import type { Dates, Project } from '../model/records';
import type { NewLink } from '../mutations/links';
import type { ArgsOf } from '../mutations/run';
import type { NewTask } from '../mutations/tasks';
import { flatten, type TaskNode } from '../state/nodes';
import type { ProjectTree } from '../state/project-tree';
import { fieldsAt } from './placement';
import type { WorkingCalendar } from './working-days';

/** The tasks, all that is below them and the links among those, under new ids. `copies` is in display order. */
function copyTasks(roots: readonly TaskNode[], newId: () => string) {
  const copies = new Map<TaskNode | null, NewTask>();
  const nodes = flatten(roots);
  for (const node of nodes) {
    const { title, description, startDate, endDate, progress, milestone, sortIndex } = node.task;
    const parentId = copies.get(node.parent)?.id ?? null;
    copies.set(node, { id: newId(), title, description, startDate, endDate, progress, milestone, sortIndex, parentId });
  }
  const links: NewLink[] = [];
  for (const node of nodes) {
    for (const { from, to, link } of node.edges) {
      const [fromTaskId, toTaskId] = [copies.get(from)?.id, copies.get(to)?.id];
      if (from === node && fromTaskId && toTaskId)
        links.push({ id: newId(), fromTaskId, toTaskId, type: link.type, lag: link.lag });
    }
  }
  return { copies: copies as ReadonlyMap<TaskNode, NewTask>, links };
}

function hasAncestorIn(nodes: ReadonlySet<TaskNode>, { parent }: TaskNode): boolean {
  return parent !== null && (nodes.has(parent) || hasAncestorIn(nodes, parent));
}

/** Each copy goes right below its original, with its subtasks and assignees. `ids` are those of the topmost copies. */
export function duplicateTasks(
  tree: ProjectTree,
  chosen: readonly TaskNode[],
  retitle: (title: string) => string,
  newId: () => string,
): { add: NewTask[]; addLinks: NewLink[]; ids: string[] } {
  const all = new Set(chosen);
  const tops = [...all].filter((node) => !hasAncestorIn(all, node));
  const { copies, links } = copyTasks(tops, newId);
  for (const [{ task }, copy] of copies) copy.assigneeId = task.assigneeId;
  const ids = tops.map((node) => {
    const place = fieldsAt(tree, { parent: node.parent, after: node });
    return Object.assign(copies.get(node)!, place, { title: retitle(node.task.title) }).id;
  });
  return { add: [...copies.values()], addLinks: links, ids };
}

/** Where dates go when their project starts on another day: as many working days into it, and as many long. */
export function restarted(oldStart: Day, newStart: Day, calendar: WorkingCalendar): (dates: Dates) => Dates {
  const first = calendar.onOrAfter(newStart);
  return ({ startDate, endDate }) =>
    calendar.span(
      calendar.add(first, calendar.count(oldStart, startDate - 1)),
      Math.max(1, calendar.count(startDate, endDate)),
    );
}

interface NewStart {
  name: string;
  sortIndex: string;
  startDate: Day;
}

/** The same plan, not yet begun. Members, assignees and comments stay behind. */
export function duplicateProject(
  { color, holidayRegion, workDays }: Project,
  tree: ProjectTree,
  { name, sortIndex, startDate }: NewStart,
  calendar: WorkingCalendar,
  newId: () => string,
): ArgsOf<'importPlan'> {
  const move = restarted(tree.summary?.startDate ?? startDate, startDate, calendar);
  const { copies, links } = copyTasks(tree.roots, newId);
  for (const [{ summary }, copy] of copies) Object.assign(copy, move(summary), { progress: 0 });
  return {
    projectId: newId(),
    newProject: { name, color, holidayRegion, workDays, sortIndex },
    tasks: [...copies.values()],
    links,
  };
}
