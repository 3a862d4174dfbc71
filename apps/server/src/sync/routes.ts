import { BATCH_TEXT } from '@team-gantt/core/sync/protocol';
import { z } from 'zod';
import { commentRoutes } from '../comments/routes';
import type { Api } from '../http/api';
import { itemParams, projectParams } from '../http/schemas';
import { logAs } from '../log';
import { requireMember } from '../projects/membership';
import { projectRoutes } from '../projects/routes';
import { recoveryRoutes } from '../recovery/routes';
import { repeat } from '../repeat';
import type { Services } from '../services';
import { exchangeAccount } from './account-exchange';
import { isDone, listParts, putPart, type Upload } from './parts';
import { ProjectCache } from './project-cache';
import { exchangeProject } from './project-exchange';
import { exchangeRequest, MAX_PARTS } from './schemas';
import { socketRoute } from './socket';
import { dropOldResults, dropStale, UPKEEP_MS } from './upkeep';

function partRoutes(app: Api, { db, now }: Services): void {
  /** A first upload is for a project that does not exist yet. */
  async function uploadOf(userId: string, { projectId, id }: z.infer<typeof itemParams>): Promise<Upload> {
    const project = await db.selectFrom('projects').select('id').where('id', '=', projectId).executeTakeFirst();
    if (project) await requireMember(db, projectId, userId);
    return { userId, projectId, operationId: id };
  }

  app.put(
    '/projects/:projectId/operations/:id/parts/:n',
    {
      schema: {
        summary: "Upload a part of a large operation's arguments",
        params: itemParams.extend({ n: z.coerce.number().int().min(0).lt(MAX_PARTS) }),
        body: z.object({ text: z.string().max(BATCH_TEXT) }),
        response: { 200: z.object({}) },
      },
    },
    async ({ user, params, body }) => {
      await putPart(db, await uploadOf(user.id, params), params.n, body.text, now());
      return {};
    },
  );

  app.get(
    '/projects/:projectId/operations/:id/parts',
    {
      schema: {
        summary: 'Which parts have arrived, and whether the operation has a result already',
        params: itemParams,
        response: { 200: z.object({ parts: z.array(z.int()), done: z.boolean() }) },
      },
    },
    async ({ user, params }) => {
      const upload = await uploadOf(user.id, params);
      return { parts: await listParts(db, upload), done: await isDone(db, upload) };
    },
  );
}

/** Sync, and the REST routes that share its copies of projects. */
export async function planRoutes(app: Api, services: Services): Promise<void> {
  const planning = { ...services, cache: new ProjectCache() };
  app.post(
    '/projects/:projectId/sync',
    { schema: { summary: "Push and pull a project's changes", params: projectParams, body: exchangeRequest } },
    ({ user, params, body }) => exchangeProject(planning, user.id, params.projectId, body),
  );
  app.post(
    '/sync',
    { schema: { summary: "Push and pull the user's views, and list their projects", body: exchangeRequest } },
    ({ user, body }) => exchangeAccount(services, user.id, body),
  );
  partRoutes(app, services);
  projectRoutes(app, planning);
  commentRoutes(app, planning);
  recoveryRoutes(app, planning);
  await socketRoute(app, services);

  await dropStale(services);
  const drop = () =>
    dropStale(services)
      .then(() => dropOldResults(services))
      .catch(logAs('Old operations could not be dropped.'));
  app.addHook('onClose', repeat(UPKEEP_MS, drop));
}
