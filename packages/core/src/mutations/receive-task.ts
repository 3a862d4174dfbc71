import * as z from 'zod/mini';
import { id } from '../model/schemas';
import { defineMutation, editableProject, type Scope } from './mutation';
import { createProject } from './projects';
import { addTasks, newTask, type NewTask } from './tasks';

/** Adds tasks that someone else wrote. Their descriptions are kept on any plan, and read-only below Pro. */
export function addReceivedTasks(scope: Scope, projectId: string, tasks: readonly NewTask[]): void {
  const need: Scope['need'] = (project, feature) => feature !== 'descriptions' && scope.need(project, feature);
  addTasks({ ...scope, need }, editableProject(scope, projectId), tasks);
}

/** Accepts a shared task. With `newProject`, the "Received" project is created first, under `projectId`. */
export const receiveTask = defineMutation(
  z.object({
    projectId: id,
    newProject: z.optional(z.omit(createProject.args, { id: true, received: true })),
    task: newTask,
  }),
  (scope, { projectId, newProject, task }) => {
    if (newProject) createProject.run(scope, { ...newProject, id: projectId, received: true });
    addReceivedTasks(scope, projectId, [task]);
  },
);
