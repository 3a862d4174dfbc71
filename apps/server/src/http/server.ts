import helmet from '@fastify/helmet';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import type { Settings } from '../settings';
import { refuseOutsiders } from './local-only';
import { serveWebApp } from './web-app';

function sendError(error: FastifyError, _request: unknown, reply: FastifyReply): void {
  const status = error.statusCode ?? 500;
  if (status < 500) return void reply.code(status).send({ code: 'bad_request', message: error.message });
  console.error(error);
  void reply.code(500).send({ code: 'internal', message: 'The server failed. Its log has the cause.' });
}

export async function createServer({ publicUrl }: Settings, webRoot: string): Promise<FastifyInstance> {
  // Browsers hold connections open ahead of need, which would otherwise stall a shutdown.
  const app = Fastify({ forceCloseConnections: true, frameworkErrors: sendError });
  app.setErrorHandler(sendError);

  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults upgrade requests to HTTPS, which breaks plain HTTP on a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    frameguard: { action: 'deny' },
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
  if (!publicUrl) app.addHook('onRequest', refuseOutsiders);

  app.get('/health', (_request, reply) => reply.header('cache-control', 'no-store').send({ status: 'ok' }));
  await serveWebApp(app, webRoot);
  return app;
}
