import Fastify, { type FastifyInstance, type RouteOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { requireSessions } from '../auth/guard';
import type { Services } from '../services';
import { limitAccounts } from './account-limits';
import type { Api } from './api';
import { BODY_LIMIT_MB, sendError } from './errors';
import { refuseOutsiders } from './local-only';
import { serveOpenApi } from './openapi';
import { limitRates } from './rate-limit';
import { logRequests } from './request-log';
import { ROUTES } from './routes';
import { addSecurityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

interface ServerOptions {
  /** The web build. Without it, only the API is served. */
  webRoot?: string;
  /** Hears of each route of the API. */
  onRoute?: (route: RouteOptions) => void;
}

/** Scripts often send one set of headers with every request, also with those that have no body. */
function allowEmptyJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parse(request, body, done) : done(null),
  );
}

async function serveApi(api: Api, services: Services): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  allowEmptyJson(api);
  api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  await limitRates(api, services);
  requireSessions(api, services);
  limitAccounts(api, services);
  await serveOpenApi(api);
  for (const addRoutes of ROUTES) await addRoutes(api, services);
}

/** Closing the server leaves its services open. */
export async function createServer(
  services: Services,
  { webRoot, onRoute }: ServerOptions = {},
): Promise<FastifyInstance> {
  const { settings } = services;
  const app = Fastify({
    // Browsers hold connections open ahead of need, which would otherwise stall a shutdown.
    forceCloseConnections: true,
    // A request that stalls half way would otherwise hold its body for ever. No app waits this long for a reply.
    connectionTimeout: 300_000,
    frameworkErrors: sendError,
    bodyLimit: BODY_LIMIT_MB * 1024 * 1024,
    trustProxy: settings.trustProxy.length > 0 && settings.trustProxy,
  });
  app.setErrorHandler(sendError);
  if (settings.logRequests) logRequests(app);
  if (settings.metrics) (await import('./metrics')).serveMetrics(app, services.db, settings.metrics);
  await addSecurityHeaders(app, settings, webRoot);
  if (!settings.publicUrl) app.addHook('onRequest', refuseOutsiders);

  await app.register(async (api: Api) => {
    if (onRoute) api.addHook('onRoute', onRoute);
    await serveApi(api, services);
  });
  await serveWebApp(app, webRoot);
  return app;
}
