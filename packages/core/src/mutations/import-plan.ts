import * as z from 'zod/mini';
import { id, instant } from '../model/schemas';
import { saysSomething } from '../model/posts';
import { newComment, putComment } from './comments';
import { defineMutation } from './mutation';
import { createProject } from './projects';
import { addReceivedTasks } from './receive-task';
import { editTasks } from './tasks';

/** Adds a whole plan as one edit. With `newProject`, that project is created first, under `projectId`. */
export const importPlan = defineMutation(
  z.object({
    projectId: id,
    newProject: z.optional(z.omit(createProject.args, { id: true })),
    tasks: editTasks.args.shape.add,
    links: editTasks.args.shape.addLinks,
    comments: z.optional(z.array(z.extend(newComment, { createdAt: instant }).check(saysSomething))),
  }),
  (scope, { projectId, newProject, tasks, links, comments = [] }) => {
    if (newProject) createProject.run(scope, { ...newProject, id: projectId });
    if (newProject?.received) addReceivedTasks(scope, projectId, tasks ?? []);
    editTasks.run(scope, { projectId, add: newProject?.received ? [] : tasks, addLinks: links });
    for (const comment of comments) putComment(scope, projectId, comment, comment.createdAt);
  },
);
