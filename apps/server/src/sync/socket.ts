import type { Duplex } from 'node:stream';
import websocket, { type WebSocket } from '@fastify/websocket';
import { HEARTBEAT_MS, SOCKET_UNAUTHORIZED } from '@team-gantt/core/sync/protocol';
import { z } from 'zod';
import { authenticate } from '../auth/sessions';
import { SOCKETS_PER_ACCOUNT } from '../http/account-limits';
import type { Api } from '../http/api';
import { logAs, logError } from '../log';
import type { Services } from '../services';
import { encode, Hub, type Peer } from './hub';
import { parseJson } from './parse-json';

const TOKEN_WAIT_MS = 10_000;
const SWEEP_MS = 5000;
/** A device this far behind is better off reconnecting and pulling. */
const MAX_BUFFERED_BYTES = 4_000_000;
const INTERNAL_ERROR = 1011;
const TRY_LATER = 1013;

const greeting = z.object({ token: z.string() });

/** A browser cannot put a header on a socket, and a URL ends up in logs, so the token is the first message. */
export function serveSocket(socket: WebSocket, hub: Hub, services: Services): void {
  const send = (text: string) => (socket.bufferedAmount > MAX_BUFFERED_BYTES ? socket.terminate() : socket.send(text));
  // Each ping is answered, whether or not the answers are read.
  socket.on('ping', () => socket.bufferedAmount > MAX_BUFFERED_BYTES && socket.terminate());
  const late = setTimeout(() => socket.close(SOCKET_UNAUTHORIZED), TOKEN_WAIT_MS);
  socket.on('close', () => clearTimeout(late));

  async function admit(message: string): Promise<void> {
    const token = greeting.safeParse(parseJson(message)).data?.token;
    const user = token && (await authenticate(services, token));
    if (!user) return socket.close(SOCKET_UNAUTHORIZED);
    if (socket.readyState !== socket.OPEN) return;
    if (services.settings.publicUrl && hub.peerCount(user.id) >= SOCKETS_PER_ACCOUNT)
      return socket.close(TRY_LATER, `An account may have ${SOCKETS_PER_ACCOUNT} sockets.`);

    const peer: Peer = { user, send, close: (code) => socket.close(code) };
    let hasAnswered = true;
    const heartbeat = setInterval(() => {
      if (!hasAnswered) return socket.terminate();
      hasAnswered = false;
      socket.ping();
      send(encode({ type: 'heartbeat' }));
    }, HEARTBEAT_MS);
    socket.on('pong', () => (hasAnswered = true));
    socket.on('close', () => {
      clearInterval(heartbeat);
      hub.leave(peer);
    });
    hub.join(peer);
  }

  socket.once('message', (message: Buffer) => {
    clearTimeout(late);
    admit(message.toString()).catch((error: unknown) => {
      logError('A socket could not be admitted.', error);
      socket.close(INTERNAL_ERROR);
    });
  });
}

export async function socketRoute(app: Api, services: Services): Promise<void> {
  // An upgrade is no longer the HTTP server's to close, even a refused one, and any that is open stalls a shutdown.
  const upgraded = new Set<Duplex>();
  app.server.on('upgrade', (_request, connection: Duplex) => {
    upgraded.add(connection.once('close', () => upgraded.delete(connection)));
  });
  await app.register(websocket, {
    options: { maxPayload: 4096 },
    preClose: async () => upgraded.forEach((connection) => connection.destroy()),
  });
  const hub = new Hub(services);
  const unsubscribe = services.events.subscribe((event) => hub.hear(event));
  let sweeping: Promise<void> | undefined;
  const sweeper = setInterval(() => {
    sweeping ??= hub
      .sweep()
      .catch(logAs('The sweep of sockets failed.'))
      .finally(() => (sweeping = undefined));
  }, SWEEP_MS).unref();
  app.addHook('onClose', async () => {
    unsubscribe();
    clearInterval(sweeper);
    await sweeping;
    await hub.idle();
  });

  app.get(
    '/sync/socket',
    {
      websocket: true,
      config: { public: true },
      schema: { summary: 'A WebSocket of changes. Its first message must be { token }' },
    },
    (socket) => serveSocket(socket, hub, services),
  );
}
