import { isLive, type Comment } from '@team-gantt/core/model/records';
import { z } from 'zod';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { anyCaseId, isoTime, itemParams } from '../http/schemas';
import { applyOrThrow, liveProject } from '../sync/rest-edits';
import { openProject, type OpenProject, type Planning } from '../sync/open-project';

const attachment = z.object({ id: anyCaseId, name: z.string(), mime: z.string(), bytes: z.int() });

const commentReply = z.object({
  id: z.string(),
  taskId: z.string(),
  authorId: z.string(),
  body: z.string(),
  attachments: z.array(attachment),
  createdAt: z.iso.datetime(),
});

const commentJson = (comment: Comment) => ({ ...comment, createdAt: isoTime(comment.createdAt) });

const notFound = (what: string) => new HttpError(404, 'not_found', `The project has no such ${what}.`);

export function commentRoutes(app: Api, planning: Planning): void {
  const inProject = <T>(projectId: string, userId: string, job: (open: OpenProject) => T) =>
    openProject(planning, { projectId, userId, adds: false }, (open) => {
      liveProject(open.copy);
      return job(open);
    });

  app.get(
    '/projects/:projectId/tasks/:id/comments',
    {
      schema: {
        summary: "A task's comments, oldest first",
        params: itemParams,
        response: { 200: z.object({ comments: z.array(commentReply) }) },
      },
    },
    ({ user, params: { projectId, id } }) =>
      inProject(projectId, user.id, ({ copy: { tree } }) => {
        if (!tree.node(id)) throw notFound('task');
        return { comments: tree.comments.of(id).map(commentJson) };
      }),
  );

  app.put(
    '/projects/:projectId/comments/:id',
    {
      schema: {
        summary: 'Write a comment. Repeating the request changes nothing',
        params: itemParams,
        body: z.object({ taskId: anyCaseId, body: z.string(), attachments: z.array(attachment).default([]) }),
        response: { 200: commentReply },
      },
    },
    ({ user, params: { projectId, id }, body }) =>
      inProject(projectId, user.id, ({ copy, tier, ownTier }) => {
        if (!copy.tree.node(body.taskId)) throw notFound('task');
        const held = copy.tree.comments.get(id);
        if (!held)
          applyOrThrow(
            copy,
            'addComment',
            { ...body, projectId, id },
            { userId: user.id, tier, ownTier, stamp: planning.now() },
          );
        else if (held.authorId !== user.id || held.taskId !== body.taskId || held.body !== body.body)
          throw new HttpError(409, 'exists', 'Another comment has this id. A comment cannot be changed.');
        return commentJson(copy.tree.comments.get(id) as Comment);
      }),
  );

  app.delete(
    '/projects/:projectId/comments/:id',
    {
      schema: {
        summary: "Delete one's own comment, or as the owner anyone's",
        params: itemParams,
        response: { 200: z.object({}) },
      },
    },
    ({ user, params: { projectId, id } }) =>
      inProject(projectId, user.id, ({ copy, tier }) => {
        if (!isLive(copy.tree.comments.get(id))) throw notFound('comment');
        applyOrThrow(copy, 'removeComment', { projectId, id }, { userId: user.id, tier, stamp: planning.now() });
        return {};
      }),
  );
}
