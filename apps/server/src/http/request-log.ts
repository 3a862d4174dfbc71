import type { FastifyInstance, FastifyRequest } from 'fastify';
import { logInfo } from '../log';

/** The route's pattern. The address itself may hold ids, an invite's secret or anything that was typed. */
export const routeOf = ({ routeOptions }: FastifyRequest): string => routeOptions.url ?? 'other';

export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    logInfo('A request was answered.', {
      method: request.method,
      route: routeOf(request),
      status,
      ms: Math.round(elapsedTime),
    });
    done();
  });
}
