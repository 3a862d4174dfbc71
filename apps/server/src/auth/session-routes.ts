import type { SessionInfo } from '@team-gantt/core/api/account';
import { z } from 'zod';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { byId, isoTime, noContent } from '../http/schemas';
import type { Services } from '../services';
import { endSession, IDLE_MS } from './sessions';

const session = z.object({
  id: z.uuid(),
  device: z.string(),
  createdAt: z.iso.datetime(),
  lastUsedAt: z.iso.datetime().describe('To within an hour'),
  current: z.boolean(),
});

export function sessionRoutes(app: Api, services: Services): void {
  app.get(
    '/sessions',
    { schema: { summary: 'Where the user is signed in', response: { 200: z.object({ sessions: z.array(session) }) } } },
    async ({ user }) => {
      const rows = await services.db
        .selectFrom('sessions')
        .selectAll()
        .where('user_id', '=', user.id)
        .where('last_used_at', '>', services.now() - IDLE_MS)
        .orderBy('last_used_at', 'desc')
        .execute();
      const sessions = rows.map(({ id, device, created_at, last_used_at }): SessionInfo => ({
        id,
        device,
        createdAt: isoTime(created_at),
        lastUsedAt: isoTime(last_used_at),
        current: id === user.sessionId,
      }));
      return { sessions };
    },
  );

  app.delete(
    '/sessions/:id',
    { schema: { summary: 'Revoke a session', params: byId, response: noContent } },
    async ({ user, params }, reply) => {
      if (!(await endSession(services, user.id, params.id))) {
        throw new HttpError(404, 'not_found', 'You have no such session.');
      }
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: noContent } },
    async ({ user }, reply) => {
      await endSession(services, user.id, user.sessionId);
      return reply.code(204).send();
    },
  );
}
