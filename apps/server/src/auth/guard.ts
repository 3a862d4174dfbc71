import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { authenticate, type User } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Not set on a public route. */
    user: User;
  }
  interface FastifyContextConfig {
    /** The route needs no token. */
    public?: boolean;
  }
}

/** Every route of `app` needs a session, unless it says `config: { public: true }`. */
export function requireSessions(app: Api, services: Services): void {
  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.public) return;
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const user = token && (await authenticate(services, token));
    if (!user) {
      reply.header('www-authenticate', 'Bearer');
      throw new HttpError(401, 'unauthorized', 'Sign in, and send the token as "Authorization: Bearer TOKEN".');
    }
    request.user = user;
  });
}
