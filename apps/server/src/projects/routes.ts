import { PROJECT_COLORS } from '@team-gantt/core/model/colors';
import { DEFAULTS } from '@team-gantt/core/model/defaults';
import { type Project } from '@team-gantt/core/model/records';
import { keyBetween } from '@team-gantt/core/rules/order';
import { z } from 'zod';
import type { Api } from '../http/api';
import { isoTime, projectParams } from '../http/schemas';
import { openProject, type Planning } from '../sync/open-project';
import { projectJson } from '../sync/read-page';
import { applyOrThrow, liveProject } from '../sync/rest-edits';
import { linkEdits, linkJson, listLinks } from './links';
import { listTasks, taskJson } from './list-tasks';
import { linkBody, linkReply, pageQuery, projectBody, projectReply, taskBody, taskReply } from './schemas';
import { taskEdits } from './task-edits';

/** The reply's schema leaves out the rest. */
const replyOf = (project: Project) => ({
  workDays: DEFAULTS.workDays,
  archived: DEFAULTS.archived,
  ...project,
  createdAt: isoTime(project.createdAt),
  updatedAt: isoTime(project.updatedAt),
});

export function projectRoutes(app: Api, planning: Planning): void {
  const { db, now } = planning;

  app.get(
    '/projects',
    { schema: { summary: "The user's projects", response: { 200: z.object({ projects: z.array(projectReply) }) } } },
    async ({ user }) => {
      const rows = await db
        .selectFrom('projects as p')
        .innerJoin('memberships', 'project_id', 'p.id')
        .select(projectJson.as('project'))
        .where('user_id', '=', user.id)
        .where('status', '=', 'accepted')
        .where('deleted_at', 'is', null)
        .orderBy('p.created_at')
        .orderBy('p.id')
        .execute();
      return { projects: rows.map(({ project }) => replyOf(project)) };
    },
  );

  app.put(
    '/projects/:projectId',
    {
      schema: {
        summary: 'Create or change a project',
        params: projectParams,
        body: projectBody,
        response: { 200: projectReply },
      },
    },
    ({ user, params: { projectId: id }, body }) =>
      openProject(planning, { projectId: id, userId: user.id, adds: true }, ({ copy, tier }) => {
        const edit = { userId: user.id, tier, stamp: now() };
        const defaults = { color: PROJECT_COLORS[0], holidayRegion: null, sortIndex: keyBetween(null, null) };
        if (copy.project) applyOrThrow(copy, 'updateProject', { id: liveProject(copy).id, fields: body }, edit);
        else applyOrThrow(copy, 'createProject', { ...defaults, ...body, id }, edit);
        return replyOf(liveProject(copy));
      }),
  );

  app.get(
    '/projects/:projectId/tasks',
    {
      schema: {
        summary: "A project's tasks in display order. A parent has its subtasks' dates and progress",
        params: projectParams,
        querystring: pageQuery,
        response: { 200: z.object({ tasks: z.array(taskReply), next: z.string().optional() }) },
      },
    },
    ({ user, params: { projectId }, query }) =>
      openProject(planning, { projectId, userId: user.id, adds: false }, ({ copy }) => {
        liveProject(copy);
        return listTasks(copy, query.cursor);
      }),
  );

  app.put(
    '/projects/:projectId/tasks',
    {
      schema: {
        summary: 'Add and change tasks, all or nothing. Fields and tasks left out stay as they are',
        params: projectParams,
        body: z.object({ tasks: z.array(taskBody) }),
        response: { 200: z.object({ tasks: z.array(taskReply).describe('The live ones, as they now stand') }) },
      },
    },
    ({ user, params: { projectId }, body: { tasks } }) =>
      openProject(planning, { projectId, userId: user.id, adds: true }, ({ copy, tier }) => {
        liveProject(copy);
        const stamp = now();
        const rowStamps = new Map(tasks.map(({ id, updatedAt = stamp }) => [id, Math.min(updatedAt, stamp)]));
        applyOrThrow(copy, 'editTasks', taskEdits(projectId, copy.tree, tasks), {
          userId: user.id,
          tier,
          stamp,
          rowStamps,
        });
        return { tasks: tasks.flatMap(({ id }) => copy.tree.node(id) ?? []).map((node) => taskJson(copy, node)) };
      }),
  );

  app.get(
    '/projects/:projectId/links',
    {
      schema: {
        summary: "A project's dependencies",
        params: projectParams,
        querystring: pageQuery,
        response: { 200: z.object({ links: z.array(linkReply), next: z.string().optional() }) },
      },
    },
    ({ user, params: { projectId }, query }) =>
      openProject(planning, { projectId, userId: user.id, adds: false }, ({ copy }) => {
        liveProject(copy);
        return listLinks(copy.tree, query.cursor);
      }),
  );

  app.put(
    '/projects/:projectId/links',
    {
      schema: {
        summary: 'Add, change and delete dependencies, all or nothing. A second link between two tasks is left out',
        params: projectParams,
        body: z.object({ links: z.array(linkBody) }),
        response: { 200: z.object({ links: z.array(linkReply).describe('The live ones, as they now stand') }) },
      },
    },
    ({ user, params: { projectId }, body: { links } }) =>
      openProject(planning, { projectId, userId: user.id, adds: false }, ({ copy, tier }) => {
        liveProject(copy);
        applyOrThrow(copy, 'editTasks', linkEdits(projectId, copy.tree, links), {
          userId: user.id,
          tier,
          stamp: now(),
        });
        return { links: links.flatMap(({ id }) => copy.tree.edge(id) ?? []).map(({ link }) => linkJson(link)) };
      }),
  );
}
