import type { Project } from '@team-gantt/core/model/records';
import { canEditAll, canEditTask } from '@team-gantt/core/rules/access';
import { useUserId } from '@/data/replica';
import type { Target } from './task-edit';

interface TaskRights {
  /** The title, description, dates and progress. */
  edit: boolean;
  /** The assignee, parent and links, and deleting. */
  arrange: boolean;
}

export function useTaskRights(project: Project | undefined, { tree, taskId }: Target): TaskRights {
  const userId = useUserId();
  if (!project) return { edit: false, arrange: false };
  const task = tree.task(taskId);
  const arrange = canEditAll(project, userId);
  return { edit: task ? canEditTask(project, userId, task) : arrange, arrange };
}
