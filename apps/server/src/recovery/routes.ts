import { z } from 'zod';
import type { Api } from '../http/api';
import { byId, projectParams } from '../http/schemas';
import type { Services } from '../services';
import type { Planning } from '../sync/open-project';
import { chatOffer, recoverChat } from './chat';
import { projectOffer, recoverProject } from './project';

const response = { 200: z.object({}) };

export function recoveryRoutes(app: Api, services: Services & Planning): void {
  app.post(
    '/projects/:projectId/recovery',
    {
      schema: {
        summary: 'After a restore, hand back the sealed rows that a device holds',
        params: projectParams,
        body: projectOffer,
        response,
      },
    },
    ({ user, params, body }) => recoverProject(services, user.id, params.projectId, body).then(() => ({})),
  );
  app.post(
    '/conversations/:id/recovery',
    {
      schema: {
        summary: 'After a restore, hand back the sealed messages that a device holds',
        params: byId,
        body: chatOffer,
        response,
      },
    },
    ({ user, params, body }) => recoverChat(services, user.id, params.id, body).then(() => ({})),
  );
}
