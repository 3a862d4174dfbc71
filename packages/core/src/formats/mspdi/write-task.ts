import type { Day } from '../../model/day';
import { DEFAULTS } from '../../model/defaults';
import type { LinkFields } from '../../model/schemas';
import { typeOf } from '../../rules/link-rules';
import { isMilestone } from '../../rules/milestone';
import type { WorkingCalendar } from '../../rules/working-days';
import { depthOf, flatten, type TaskNode } from '../../state/nodes';
import type { ProjectTree } from '../../state/project-tree';
import { IN_DAYS, LAG_UNITS_PER_MINUTE, LINK_TYPE_CODES, MINUTES_PER_DAY, START_NO_EARLIER_THAN } from './codes';
import { dateTime, duration, element, elements, escaped, EVENING, MORNING } from './elements';

/** A task as it stood when writing began. Edits change nodes in place, and may come between two pieces of the file. */
export interface TaskSnapshot extends Pick<TaskNode, 'task' | 'summary'> {
  uid: number;
  level: number;
  isLeaf: boolean;
  milestone: boolean;
  predecessors: { uid: number; endDate: Day; link: LinkFields }[];
}

export function snapshotOf(tree: ProjectTree): TaskSnapshot[] {
  const nodes = flatten(tree.roots);
  const uids = new Int32Array(tree.nodes.length);
  nodes.forEach(({ index }, position) => (uids[index] = position + 1));
  return nodes.map((node) => ({
    task: node.task,
    summary: node.summary,
    uid: uids[node.index]!,
    level: depthOf(node) + 1,
    isLeaf: node.children.length === 0,
    milestone: isMilestone(node),
    predecessors: node.edges
      .filter(({ to }) => to === node)
      .map(({ from, link }) => ({ uid: uids[from.index]!, endDate: from.summary.endDate, link })),
  }));
}

/** When a task runs and how much of it is done, in the file's terms. */
function timesOf({ summary, milestone, predecessors }: TaskSnapshot, calendar: WorkingCalendar) {
  const { startDate, endDate, progress } = summary;
  // A milestone is an instant, which must not come before the end of what it waits for.
  const late = milestone && predecessors.some((each) => each.endDate === startDate);
  const start = dateTime(startDate, late ? EVENING : MORNING);
  const finish = milestone ? start : dateTime(endDate, EVENING);
  const days = milestone ? 0 : calendar.lengthOf(summary);
  return {
    start,
    finish,
    whole: duration(days),
    actualStart: progress > 0 ? start : undefined,
    actualFinish: progress === 100 ? finish : undefined,
    done: progress > 0 ? duration((days * progress) / 100) : undefined,
    left: duration((days * (100 - progress)) / 100),
  };
}

function linkXml({ uid, link }: TaskSnapshot['predecessors'][number]): string {
  const fields = elements({
    PredecessorUID: uid,
    Type: LINK_TYPE_CODES.indexOf(typeOf(link)),
    LinkLag: (link.lag ?? DEFAULTS.lag) * MINUTES_PER_DAY * LAG_UNITS_PER_MINUTE,
    LagFormat: IN_DAYS,
  });
  return element('PredecessorLink', fields);
}

/**
 * Nothing moves by itself here, so a task is scheduled manually there. A tool that knows only automatic scheduling is
 * held to its start by the constraint.
 */
export function taskXml(snapshot: TaskSnapshot, calendar: WorkingCalendar): string {
  const { start, finish, whole, actualStart, actualFinish, done, left } = timesOf(snapshot, calendar);
  const { task, summary, uid, level, isLeaf, milestone, predecessors } = snapshot;
  const ifLeaf = <T>(value: T) => (isLeaf ? value : undefined);
  const fields = elements({
    UID: uid,
    ID: uid,
    Name: escaped(task.title),
    Manual: Number(isLeaf),
    OutlineLevel: level,
    Start: start,
    Finish: finish,
    Duration: whole,
    ManualStart: ifLeaf(start),
    ManualFinish: ifLeaf(finish),
    ManualDuration: ifLeaf(whole),
    DurationFormat: IN_DAYS,
    Milestone: Number(milestone),
    Summary: Number(!isLeaf),
    PercentComplete: summary.progress,
    ActualStart: actualStart,
    ActualFinish: actualFinish,
    ActualDuration: done,
    RemainingDuration: left,
    ConstraintType: ifLeaf(START_NO_EARLIER_THAN),
    ConstraintDate: ifLeaf(start),
    Notes: escaped(task.description) || undefined,
  });
  return element('Task', fields + predecessors.map(linkXml).join(''));
}

/** One person, full time. Without the work, MS Project would shrink the task to nothing. */
export function assignmentXml(snapshot: TaskSnapshot, resourceUid: number, calendar: WorkingCalendar): string {
  const { start, finish, whole, actualStart, actualFinish, done, left } = timesOf(snapshot, calendar);
  const fields = elements({
    UID: snapshot.uid,
    TaskUID: snapshot.uid,
    ResourceUID: resourceUid,
    ActualFinish: actualFinish,
    ActualStart: actualStart,
    ActualWork: done,
    Finish: finish,
    RemainingWork: left,
    Start: start,
    Units: 1,
    Work: whole,
  });
  return element('Assignment', fields);
}
