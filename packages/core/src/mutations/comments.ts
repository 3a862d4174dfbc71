import * as z from 'zod/mini';
import { BLANK_POST, postFields, saysSomething, type PostFields } from '../model/posts';
import { isLive } from '../model/records';
import { id } from '../model/schemas';
import { defineMutation, deleted, editableProject, liveTask, type Scope } from './mutation';
import { refuse } from './refusal';

export const newComment = z.extend(postFields, { id, taskId: id });

/** Writes a comment in the user's name. The caller has checked the project. */
export function putComment(
  scope: Scope,
  projectId: string,
  { id: commentId, taskId, body, attachments, copiedFrom }: PostFields & { id: string; taskId: string },
  createdAt = scope.stamp,
): void {
  const { draft, userId, stamp } = scope;
  if (draft.comment(projectId, commentId)) refuse({ code: 'exists' });
  scope.needOwn(attachments.length > 0 ? 'attachments' : 'comments');
  draft.putComment({
    id: commentId,
    projectId,
    taskId: liveTask(scope, projectId, taskId).id,
    authorId: userId,
    body,
    attachments,
    ...(copiedFrom && { copiedFrom }),
    createdAt: Math.min(createdAt, stamp),
    updatedAt: stamp,
    deletedAt: null,
  });
}

export const addComment = defineMutation(z.extend(newComment, { projectId: id }).check(saysSomething), (scope, args) =>
  putComment(scope, editableProject(scope, args.projectId).id, args),
);

/** Its content goes too, so there is no undo. */
export const removeComment = defineMutation(z.object({ projectId: id, id }), (scope, args) => {
  const comment = scope.draft.comment(editableProject(scope, args.projectId).id, args.id);
  if (isLive(comment)) scope.draft.putComment(deleted({ ...comment, ...BLANK_POST }, scope.stamp));
});
