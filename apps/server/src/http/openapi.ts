import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from './api';

const failure = z.object({ code: z.string(), message: z.string() }).describe('An error');

/** Describes the routes that are added to `app` after this. */
export async function serveOpenApi(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Team Gantt', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, ...rest }) {
      const security = rest.route.config?.public ? [] : [{ session: [] }];
      const response = { ...(schema?.response ?? { 200: z.unknown() }), default: failure };
      return jsonSchemaTransform({ ...rest, schema: { ...schema, security, response } });
    },
  });
  app.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () => app.swagger());
}
