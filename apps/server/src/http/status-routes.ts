import type { ServerInfo } from '@team-gantt/core/api/account';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Services } from '../services';
import type { Api } from './api';
import { HttpError } from './errors';

export function statusRoutes(app: Api, { db, settings }: Services): void {
  app.get(
    '/health',
    {
      config: { public: true },
      schema: { summary: 'Whether the database answers', response: { 200: z.object({ status: z.string() }) } },
    },
    async () => {
      await sql`select 1`.execute(db).catch(() => {
        throw new HttpError(503, 'database_unavailable', 'The database does not answer.');
      });
      return { status: 'ok' };
    },
  );

  app.get(
    '/server',
    {
      config: { public: true },
      schema: {
        summary: 'What an app must know before signing in',
        response: { 200: z.object({ billing: z.enum(['free', 'store']), codesToConsole: z.boolean() }) },
      },
    },
    (): ServerInfo => ({ billing: settings.billing, codesToConsole: !settings.smtpUrl }),
  );
}
