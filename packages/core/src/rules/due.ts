import type { Destination } from '../api/notifications';
import type { Day } from '../model/day';
import type { Project, Task } from '../model/records';
import { isOwner } from './access';

/** How many days a digest looks ahead, today included. With a reminder a day, that fits the 64 that iOS keeps. */
export const DUE_DAYS = 60;
const NEXT_TASKS = 3;

export interface DueDay {
  count: number;
  /** The first few. */
  tasks: readonly Task[];
}

/** All that widgets, the icon's badge and reminders show, now and on the days to come. */
export interface DueDigest {
  today: Day;
  /** The unfinished tasks that are due soonest, so overdue ones come first. No passing day changes them. */
  next: readonly Task[];
  /** Only the days on which something is due. */
  days: ReadonlyMap<Day, DueDay>;
}

/** Unfinished, and assigned to the user or to nobody in a project of their own. The caller leaves out parents. */
export const isMineToDo = (task: Task, project: Project, userId: string): boolean =>
  task.progress < 100 && (task.assigneeId === null ? isOwner(project, userId) : task.assigneeId === userId);

/** Ids grow with time, so among tasks of one day the older comes first. */
export const compareDue = (a: Task, b: Task): number =>
  a.endDate - b.endDate || (a.id < b.id ? -1 : Number(a.id > b.id));

function withTask(first: readonly Task[], task: Task): readonly Task[] {
  const last = first[NEXT_TASKS - 1];
  return last && compareDue(last, task) <= 0 ? first : [...first, task].sort(compareDue).slice(0, NEXT_TASKS);
}

/** Digests the tasks together with digests of other tasks, so that a large plan can be taken in parts. */
export function digestDue(today: Day, tasks: readonly Task[], others: readonly DueDigest[] = []): DueDigest {
  const days = new Map<Day, DueDay>();
  function add(task: Task, count: number) {
    if (task.endDate < today || task.endDate >= today + DUE_DAYS) return;
    const day = days.get(task.endDate) ?? { count: 0, tasks: [] };
    day.count += count;
    day.tasks = withTask(day.tasks, task);
    days.set(task.endDate, day);
  }

  for (const task of tasks) add(task, 1);
  for (const other of others)
    for (const day of other.days.values()) day.tasks.forEach((task, index) => add(task, index === 0 ? day.count : 0));
  const next = others.flatMap((other) => other.next).reduce(withTask, tasks.reduce(withTask, []));
  return { today, next, days };
}

export const taskDestination = ({ projectId, id }: Task): Destination => ({ to: 'task', projectId, taskId: id });

/** A day's only task, or else the day's list. */
export function dayDestination(day: DueDay | undefined): Destination {
  const only = day?.count === 1 ? day.tasks[0] : undefined;
  return only ? taskDestination(only) : { to: 'today' };
}
