import type { Comment, Link, Project, Task, View } from '../model/records';

/** Thrown in place of an answer that would be incomplete. The caller loads the project and tries again. */
export class NotLoaded extends Error {
  constructor(readonly projectId: string) {
    super(`Project ${projectId} is not loaded`);
  }
}

/** What mutations may read. Look-ups by id also find deleted rows; lists and counts hold live ones only. */
export interface PlanReader {
  project(id: string): Project | undefined;
  projectsOwnedBy(userId: string): readonly Project[];
  view(id: string): View | undefined;
  taskCount(projectId: string): number;
  task(projectId: string, id: string): Task | undefined;
  link(projectId: string, id: string): Link | undefined;
  comment(projectId: string, id: string): Comment | undefined;
  subtasks(projectId: string, taskId: string): readonly Task[];
  /** The links that start or end at the task. */
  linksOf(projectId: string, taskId: string): readonly Link[];
  /** The smallest key above the task's among its siblings. */
  nextSortIndex(task: Task): string | null;
}

/** The live tasks in a user's own projects but for "Received", which is what the free limit counts. */
export const ownedTaskCount = (reader: PlanReader, userId: string): number =>
  reader.projectsOwnedBy(userId).reduce((sum, { id, received }) => sum + (received ? 0 : reader.taskCount(id)), 0);
