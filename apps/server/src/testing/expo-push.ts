import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import type { ExpoPushMessage } from 'expo-server-sdk';

type Push = ExpoPushMessage & { to: string };

async function bodyOf(request: IncomingMessage): Promise<unknown> {
  const bytes = await buffer(request);
  return JSON.parse((request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes).toString());
}

const failure = (error: string, token: string) => ({
  status: 'error',
  message: `${token}: ${error}`,
  details: { error },
});

/**
 * A stand-in for Expo's push service on loopback, after its documented replies. Start it before the SDK is loaded,
 * which reads its address once. A token that holds "other" belongs to another build of the app.
 */
export async function startExpoPush() {
  const receipts = new Map<string, string>();
  const expo = {
    /** What it has taken. */
    pushes: [] as Push[],
    authorization: undefined as string | undefined,
    /** While set, every request fails with it. */
    status: null as number | null,
    /** Error codes by token. */
    ticketErrors: new Map<string, string>(),
    receiptErrors: new Map<string, string>(),
    close: () => server.close().closeAllConnections(),
  };

  function send(pushes: Push[]): [number, object] {
    const tokens = pushes.map(({ to }) => to);
    const [other, own] = [true, false].map((is) => tokens.filter((token) => token.includes('other') === is));
    if (pushes.length > 100) return [400, { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS', message: 'Too many' }] }];
    if (other?.length && own?.length)
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Mixed', details: { own, other } }] }];
    const data = pushes.map((push) => {
      const error = expo.ticketErrors.get(push.to);
      if (error) return failure(error, push.to);
      const id = randomUUID();
      receipts.set(id, push.to);
      expo.pushes.push(push);
      return { status: 'ok', id };
    });
    return [200, { data }];
  }

  function receiptOf(id: string) {
    const token = receipts.get(id) ?? '';
    const error = expo.receiptErrors.get(token);
    return error ? failure(error, token) : { status: 'ok' };
  }

  async function answer(request: IncomingMessage): Promise<[number, object]> {
    const body = await bodyOf(request);
    expo.authorization = request.headers.authorization;
    if (expo.status) return [expo.status, { errors: [{ code: 'FAILED', message: `Status ${expo.status}` }] }];
    if (request.url === '/--/api/v2/push/send') return send(body as Push[]);
    return [200, { data: Object.fromEntries((body as { ids: string[] }).ids.map((id) => [id, receiptOf(id)])) }];
  }

  const server = createServer((request, response) => {
    void answer(request).then(([status, reply]) => response.writeHead(status).end(JSON.stringify(reply)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_BASE_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return expo;
}
