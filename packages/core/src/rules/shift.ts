/**
 * "Shift following". A task shifts only when a link from a task that has moved or shifted is broken, and then goes to
 * the earliest dates that those links give it. Finished tasks stay, and nothing goes earlier.
 *
 * A link to a parent's start holds back each of its subtasks, and a link to its end those that end with it.
 */
import type { Day } from '../model/day';
import type { Dates, Project } from '../model/records';
import { LINK_TYPES, type LinkType } from '../model/schemas';
import type { TaskEdit } from '../mutations/tasks';
import { flatten, type Edge, type TaskNode } from '../state/nodes';
import type { ProjectTree } from '../state/project-tree';
import { canEditAll, canEditTask } from './access';
import { earliestDates, heldDate, isBroken, leavesStart, limitOf, reachesEnd, typeOf } from './link-rules';
import { isMilestone } from './milestone';
import { isExit, nodeAt, visitLastFirst, type Point } from './points';
import type { WorkingCalendar } from './working-days';

/** The latest limit of each type among the links that hold a task back. */
type Limits = Partial<Record<LinkType, Day>>;

const leavesOf = (nodes: readonly TaskNode[]) => flatten(nodes).filter((node) => node.children.length === 0);

const later = (known: Day | undefined, day: Day) => (known === undefined ? day : Math.max(known, day));

/** A link from a parent's end is no concern of a move inside it that stops short of that end. */
const pressesOn = ({ link }: Edge, predecessor: Dates, movedEnd: Day) =>
  leavesStart(link) || movedEnd === predecessor.endDate;

/** Whether the link would shift the node, or a task below it. */
function wouldShift(edge: Edge, limit: Day, node: TaskNode): boolean {
  const { summary, children } = node;
  if (summary.progress === 100 || heldDate(edge.link, summary) >= limit) return false;
  if (reachesEnd(edge.link) && summary.endDate !== edge.to.summary.endDate) return false;
  return children.length === 0 || children.some((child) => wouldShift(edge, limit, child));
}

/** Whether `shiftFollowing` has anything to do. It reads only the links of the moved tasks and of their ancestors. */
export function canShift(moved: readonly TaskNode[], calendar: WorkingCalendar): boolean {
  const movedEnds = new Map<TaskNode, Day>();
  for (const leaf of leavesOf(moved)) {
    for (let node: TaskNode | null = leaf; node; node = node.parent)
      movedEnds.set(node, later(movedEnds.get(node), leaf.task.endDate));
  }
  return [...movedEnds].some(([node, movedEnd]) =>
    node.edges.some(
      (edge) =>
        edge.from === node &&
        pressesOn(edge, node.summary, movedEnd) &&
        wouldShift(edge, limitOf(edge.link, node.summary, calendar), edge.to),
    ),
  );
}

/** Null when the task stays. */
function shiftedDates(node: TaskNode, limits: Limits, calendar: WorkingCalendar): Dates | null {
  const { task } = node;
  if (task.progress === 100) return null;
  const length = isMilestone(node) ? 0 : calendar.lengthOf(task);
  let start: Day | undefined;
  for (const type of LINK_TYPES) {
    const limit = limits[type];
    if (limit !== undefined && heldDate({ type }, task) < limit)
      start = later(start, earliestDates(type, limit, length, calendar).startDate);
  }
  if (start === undefined) return null;
  // A task that starts or ends on a day off could otherwise lose it, and so break a link from elsewhere.
  const { startDate, endDate } = calendar.span(Math.max(start, task.startDate), length || 1);
  return { startDate, endDate: Math.max(endDate, task.endDate) };
}

/** The edits that mend the links from tasks that have moved. Its cost follows what depends on them, not the plan. */
export function shiftFollowing(tree: ProjectTree, moved: readonly TaskNode[], calendar: WorkingCalendar): TaskEdit[] {
  const origins = leavesOf(moved);
  const limits = new Map<TaskNode, Limits>();
  const dates = new Map<TaskNode, Dates>();
  /** For each task with a move in it, the latest end among what has moved. */
  const movedEnds = new Map(origins.map((node) => [node, node.task.endDate]));
  const edits: TaskEdit[] = [];

  function holdBack(node: TaskNode, type: LinkType, limit: Day): void {
    const own = limits.get(node) ?? {};
    own[type] = later(own[type], limit);
    limits.set(node, own);
  }

  function enter(node: TaskNode, own: Limits): void {
    for (const child of node.children) {
      for (const type of LINK_TYPES) {
        const isHeld = !reachesEnd({ type }) || child.summary.endDate === node.summary.endDate;
        if (isHeld && own[type] !== undefined) holdBack(child, type, own[type]);
      }
    }
    const fields = node.children.length === 0 && shiftedDates(node, own, calendar);
    if (!fields) return;
    dates.set(node, fields);
    movedEnds.set(node, fields.endDate);
    edits.push({ id: node.task.id, fields });
  }

  function leave(node: TaskNode, movedEnd: Day): void {
    if (node.children.length > 0) {
      const span = { startDate: Infinity, endDate: Math.max(movedEnd, node.summary.endDate) };
      for (const child of node.children)
        span.startDate = Math.min(span.startDate, (dates.get(child) ?? child.summary).startDate);
      dates.set(node, span);
    }
    if (node.parent) movedEnds.set(node.parent, later(movedEnds.get(node.parent), movedEnd));
    const now = dates.get(node) ?? node.summary;
    for (const edge of node.edges) {
      const { from, to, link } = edge;
      if (from === node && pressesOn(edge, now, movedEnd) && isBroken(link, now, to.summary, calendar))
        holdBack(to, typeOf(link), limitOf(link, now, calendar));
    }
  }

  const points: Point[] = [];
  visitLastFirst(tree, origins, (point) => points.push(point));
  for (const point of points.reverse()) {
    const node = nodeAt(tree, point);
    if (isExit(point)) {
      const movedEnd = movedEnds.get(node);
      if (movedEnd !== undefined) leave(node, movedEnd);
    } else {
      const own = limits.get(node);
      if (own) enter(node, own);
    }
  }
  return edits;
}

interface Move {
  project: Project;
  tree: ProjectTree;
  moved: readonly TaskNode[];
  calendar: WorkingCalendar;
}

/** Whether there is something to shift, and the user may edit all of it. Half a shift would only break other links. */
export const isShiftOpenTo = (userId: string, { project, tree, moved, calendar }: Move): boolean =>
  canShift(moved, calendar) &&
  (canEditAll(project, userId) ||
    shiftFollowing(tree, moved, calendar).every(({ id }) => canEditTask(project, userId, tree.task(id)!)));
