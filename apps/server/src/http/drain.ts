import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { logInfo } from '../log';

/** Docker kills a container 10 seconds after asking it to stop. */
const GRACE_MS = 8000;

/** Returns how to close `app` gently: it takes no new connection, and requests under way get time to finish. */
export function closeGently(app: FastifyInstance): () => Promise<void> {
  let underWay = 0;
  let isClosing = false;
  app.addHook('onRequest', (request, reply, done) => {
    // A socket never finishes. Its device reconnects, and pulls what it has missed.
    if (request.headers.upgrade) return done();
    underWay += 1;
    reply.raw.once('close', () => (underWay -= 1));
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) void reply.header('connection', 'close');
    done();
  });

  return async () => {
    isClosing = true;
    app.server.close();
    const isBusy = () => underWay > 0;
    for (const giveUp = Date.now() + GRACE_MS; isBusy() && Date.now() < giveUp;) await pause(20);
    if (isBusy()) logInfo('Requests were cut off to stop.', { requests: underWay });
    await app.close();
  };
}
