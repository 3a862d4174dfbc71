import * as z from 'zod/mini';
import { id } from '../model/schemas';
import { defineMutation } from './mutation';
import { createProject } from './projects';
import { editTasks } from './tasks';

/** Adds a whole plan as one edit. With `newProject`, that project is created first, under `projectId`. */
export const importPlan = defineMutation(
  z.object({
    projectId: id,
    newProject: z.optional(z.omit(createProject.args, { id: true })),
    tasks: editTasks.args.shape.add,
    links: editTasks.args.shape.addLinks,
  }),
  (scope, { projectId, newProject, tasks, links }) => {
    if (newProject) createProject.run(scope, { ...newProject, id: projectId });
    editTasks.run(scope, { projectId, add: tasks, addLinks: links });
  },
);
