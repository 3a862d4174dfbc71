/** What the free plan's limits count. "Received" has a limit of its own, and counts against no other. */
import type { Project } from '../model/records';
import { ownedTaskCount, type PlanReader } from '../state/reader';
import { FREE_LIMITS } from './plans';

export const countedProjects = (reader: PlanReader, userId: string): readonly Project[] =>
  reader.projectsOwnedBy(userId).filter((project) => !project.received);

/** Usually one. Two devices that were apart may each have made theirs, and then they share the limit. */
export const receivedProjects = (reader: PlanReader, userId: string): readonly Project[] =>
  reader.projectsOwnedBy(userId).filter((project) => project.received);

/** How many more tasks the project takes while its owner is on the free plan. Below 0 it is over the limit. */
export function freeRoom(reader: PlanReader, { ownerId, received }: Pick<Project, 'ownerId' | 'received'>): number {
  if (!received) return FREE_LIMITS.tasks - ownedTaskCount(reader, ownerId);
  const held = receivedProjects(reader, ownerId).reduce((sum, { id }) => sum + reader.taskCount(id), 0);
  return FREE_LIMITS.receivedTasks - held;
}
