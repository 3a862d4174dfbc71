import { displayName } from '@team-gantt/core/api/account';
import { z } from 'zod';
import type { Api } from '../http/api';
import { noContent } from '../http/schemas';
import type { Services } from '../services';
import { account } from './schemas';
import { deleteAccount, renameAccount } from './users';

export function accountRoutes(app: Api, services: Services): void {
  app.get('/me', { schema: { summary: "The user's account", response: { 200: account } } }, ({ user }) => user);

  app.patch(
    '/me',
    { schema: { summary: 'Change the display name', body: z.object({ displayName }), response: { 200: account } } },
    async ({ user, body }) => {
      await renameAccount(services, user.id, body.displayName);
      return { ...user, ...body };
    },
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account and the projects that it owns', response: noContent } },
    async ({ user }, reply) => {
      await deleteAccount(services, user);
      return reply.code(204).send();
    },
  );
}
