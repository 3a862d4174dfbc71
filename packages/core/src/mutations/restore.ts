import * as z from 'zod/mini';
import { saysSomething } from '../model/posts';
import { isLive, type Project } from '../model/records';
import { id, instant, projectFields, taskFields } from '../model/schemas';
import { isOwner } from '../rules/access';
import { newComment, putComment } from './comments';
import { newLink } from './links';
import { defineMutation, editableProject, type Scope } from './mutation';
import { createProject } from './projects';
import { refuse } from './refusal';
import { restoreLinks } from './restore-links';
import { restoreTasks, savedTask } from './restore-tasks';

export const savedProject = z.extend(projectFields, { received: z.optional(z.boolean()) });

const restoreArgs = z.object({
  projectId: id,
  /** These two count only if the project does not exist. */
  project: savedProject,
  sortIndex: taskFields.shape.sortIndex,
  tasks: z.array(savedTask),
  links: z.array(newLink),
  comments: z.array(z.extend(newComment, { createdAt: instant }).check(saysSomething)),
});

function restoreProject(scope: Scope, { projectId, project, sortIndex }: z.infer<typeof restoreArgs>): Project {
  const { draft, userId, stamp } = scope;
  const held = draft.project(projectId);
  if (!held) createProject.run(scope, { ...project, id: projectId, sortIndex });
  else if (!isOwner(held, userId)) refuse({ code: 'forbidden' });
  else if (!isLive(held)) draft.putProject({ ...held, updatedAt: stamp, deletedAt: null });
  return editableProject(scope, projectId);
}

/**
 * Merges a backup's rows into one of the user's own projects, which it creates or undeletes if need be. It passes over
 * whatever is there, so it comes out right on a server that knows more than the device did, and when run twice.
 */
export const restorePlan = defineMutation(restoreArgs, (scope, args) => {
  const { draft } = scope;
  scope.needOwn('backup');
  const project = restoreProject(scope, args);
  restoreTasks(scope, project, args.tasks);
  restoreLinks(scope, project.id, args.links);
  for (const comment of args.comments) {
    if (!draft.comment(project.id, comment.id) && isLive(draft.task(project.id, comment.taskId)))
      putComment(scope, project.id, comment, comment.createdAt);
  }
});
