import type { TaskNode } from '../state/nodes';

/** The flag counts only while the task lasts one day and has no subtasks. */
export const isMilestone = ({ task, children }: Pick<TaskNode, 'task' | 'children'>): boolean =>
  task.milestone === true && task.startDate === task.endDate && children.length === 0;
