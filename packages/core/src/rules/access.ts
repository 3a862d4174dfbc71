import type { Change, Project, Task } from '../model/records';
import type { Feature } from './plans';

export const isOwner = (project: Project, userId: string): boolean => project.ownerId === userId;

/** The owner, or someone who has accepted an invite and not left. */
export const isMember = (project: Project, userId: string): boolean =>
  isOwner(project, userId) ||
  project.members.some((member) => member.userId === userId && member.status === 'accepted');

/** Whether the user may add, link, reorder, assign and delete the project's tasks, and edit any of them. */
export const canEditAll = (project: Project, userId: string): boolean =>
  isOwner(project, userId) || (project.membersCanEdit && isMember(project, userId));

/** Whether the user may change the task's title, description, dates and progress. */
export const canEditTask = (project: Project, userId: string, task: Task): boolean =>
  canEditAll(project, userId) || (task.assigneeId === userId && isMember(project, userId));

const ARRANGING = ['parentId', 'sortIndex', 'assigneeId', 'deletedAt'] as const;

/** `project` is as it was before the edit, or as the edit created it. */
export function mayMake({ table, before, after }: Change, project: Project, userId: string): boolean {
  if (table === 'projects') return isOwner(project, userId);
  if (table === 'comments') return after.authorId === userId ? isMember(project, userId) : isOwner(project, userId);
  if (table === 'views' || canEditAll(project, userId)) return true;
  if (table === 'links' || !before) return false;
  return canEditTask(project, userId, before) && ARRANGING.every((field) => before[field] === after[field]);
}

const OWNERS_FEATURES: readonly Feature[] = ['moreProjects', 'moreTasks', 'descriptions', 'parents'];

/** Whether the project's owner must have the feature. For the others, it is the acting user who must. */
export const followsOwnersPlan = (feature: Feature): boolean => OWNERS_FEATURES.includes(feature);
