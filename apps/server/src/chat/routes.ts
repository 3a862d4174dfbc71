import { z } from 'zod';
import type { Api } from '../http/api';
import { byId } from '../http/schemas';
import type { Services } from '../services';
import { chatRequest, exchangeChats } from './exchange';
import { readMessages } from './read';

export function chatRoutes(app: Api, services: Services): void {
  app.post(
    '/conversations/sync',
    { schema: { summary: "Push and pull the user's conversations", body: chatRequest } },
    ({ user, body }) => exchangeChats(services, user.id, body),
  );

  app.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: 'Up to 100 messages, oldest first: the newest, or those before the one numbered "before"',
        params: byId,
        querystring: z.object({ before: z.coerce.number().int().min(1).optional() }),
      },
    },
    ({ user, params, query }) => readMessages(services, user.id, params.id, query.before),
  );
}
