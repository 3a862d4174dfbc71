import type { Task } from '../model/records';
import type { TaskNode } from '../state/nodes';

/** The flag counts only while the task lasts one day. */
export const marksMilestone = (task: Pick<Task, 'milestone' | 'startDate' | 'endDate'>): boolean =>
  task.milestone === true && task.startDate === task.endDate;

/** A task with subtasks is never one. */
export const isMilestone = ({ task, children }: Pick<TaskNode, 'task' | 'children'>): boolean =>
  marksMilestone(task) && children.length === 0;
