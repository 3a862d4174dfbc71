/**
 * Slack is how many working days a task can slip, pushing its successors along, before the project ends later. A task
 * is critical when it has none.
 *
 * A link from a parent's end counts for all its subtasks, and so does a link to its start. A link from its start or to
 * its end counts for the subtasks that start or end with it. A parent has the least slack of its subtasks.
 */
import type { TaskNode } from '../state/nodes';
import type { ProjectTree } from '../state/project-tree';
import { leavesStart, linkSlack, reachesEnd } from './link-rules';
import { isExit, nodeAt, visitLastFirst } from './points';
import type { WorkingCalendar } from './working-days';

/** It describes the tree as it was when asked for. */
export interface CriticalPath {
  slackOf(node: TaskNode): number;
  isCritical(node: TaskNode): boolean;
}

const UNBOUNDED = 2 ** 30;

/** Takes one pass over the tasks and links. */
export function criticalPath(tree: ProjectTree, calendar: WorkingCalendar): CriticalPath {
  const projectEnd = tree.summary?.endDate ?? 0;
  const slack = new Int32Array(tree.nodes.length);
  // How far each task's start and end can slip, as far as what follows the task itself is concerned.
  const startCanSlip = new Int32Array(slack.length);
  const endCanSlip = new Int32Array(slack.length);
  // How far a link can push each task's start and end, given everything inside the task too.
  const startYields = new Int32Array(slack.length);
  const endYields = new Int32Array(slack.length);

  function leave(node: TaskNode): void {
    const { parent, summary } = node;
    let start = parent?.summary.startDate === summary.startDate ? startCanSlip[parent.index]! : UNBOUNDED;
    let end = calendar.count(summary.endDate + 1, parent ? parent.summary.endDate : projectEnd);
    if (parent) end += endCanSlip[parent.index]!;
    for (const { from, to, link } of node.edges) {
      if (from !== node) continue;
      const yields = (reachesEnd(link) ? endYields : startYields)[to.index]!;
      if (yields >= (leavesStart(link) ? start : end)) continue;
      const room = linkSlack(link, summary, to.summary, calendar) + yields;
      if (leavesStart(link)) start = Math.min(start, room);
      else end = Math.min(end, room);
    }
    startCanSlip[node.index] = start;
    endCanSlip[node.index] = end;
  }

  function enter({ index, children, summary }: TaskNode): void {
    let least = children.length > 0 ? UNBOUNDED : Math.min(startCanSlip[index]!, endCanSlip[index]!);
    let start = least;
    let end = least;
    for (const child of children) {
      const lead = calendar.count(summary.startDate, child.summary.startDate - 1);
      least = Math.min(least, slack[child.index]!);
      start = Math.min(start, lead + startYields[child.index]!);
      if (child.summary.endDate === summary.endDate) end = Math.min(end, endYields[child.index]!);
    }
    slack[index] = least;
    startYields[index] = start;
    endYields[index] = end;
  }

  visitLastFirst(tree, tree.roots, (point) => (isExit(point) ? leave : enter)(nodeAt(tree, point)));
  return { slackOf: (node) => slack[node.index] ?? 0, isCritical: (node) => slack[node.index] === 0 };
}
