import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { launchApp } from './launch';

export const SERVER_URL = 'https://plan.example.com';

/**
 * Runs the real server for the tests of a file, and makes it the only thing on the phone's network. No socket opens,
 * so the app falls back on polling.
 */
export function withRealServer() {
  const waiting = new Map();
  let child;
  let calls = 0;
  const call = (message) =>
    new Promise((resolve) => {
      waiting.set(++calls, resolve);
      child.send({ id: calls, ...message });
    });

  const inject = (method, url, headers, body) =>
    call({ inject: { method, url, headers: { ...headers, host: new URL(SERVER_URL).host }, body } });

  /** Signs someone in beside the app. `send` calls the server as them, and `session` is for `startSession`. */
  async function signIn(email, product = null) {
    const headers = { 'content-type': 'application/json' };
    async function send(method, path, body) {
      const reply = await inject(method, path, headers, JSON.stringify(body));
      expect(reply.status).toBeLessThan(300);
      return JSON.parse(reply.body);
    }
    await send('POST', '/auth/code', { email });
    const { token, user } = await send('POST', '/auth/verify', { email, code: await server.codeFor(email) });
    headers.authorization = `Bearer ${token}`;
    if (product) await send('POST', '/entitlements/purchase', { product });
    const session = { serverUrl: SERVER_URL, token, userId: user.id, email, displayName: user.displayName };
    return { send, token, user, session };
  }

  const server = {
    /** Every request of the app: `{ url, method, headers, body }`. */
    requests: [],
    reachable: true,
    /** As `launchApp`, with this server on the network. Each launch would put Expo's own `fetch` back. */
    launchApp: ({ prepare = () => {}, ...options } = {}) =>
      launchApp({
        ...options,
        prepare: async () => {
          plugIn();
          await prepare();
        },
      }),
    signIn,
    codeFor: (email) => call({ codeFor: email }),
    /** Answers for `device.passkeys`, from one passkey in software. */
    passkey: {
      create: ({ challenge }) => call({ passkey: 'create', challenge }),
      get: ({ challenge }) => call({ passkey: 'get', challenge }),
    },
    restart: (settings = {}) => call({ restart: settings }),
  };

  beforeAll(async () => {
    const settings = { PUBLIC_URL: SERVER_URL, BILLING: 'free', SIGNUP: 'open' };
    child = fork(join(__dirname, '../../../server/src/testing/server-process.ts'), [JSON.stringify(settings)], {
      execArgv: ['--import', 'tsx'],
    });
    await once(child, 'message');
    child.on('message', ({ id, result }) => {
      waiting.get(id)(result);
      waiting.delete(id);
    });
  });
  afterAll(() => child.disconnect());

  beforeEach(() => void Object.assign(server, { requests: [], reachable: true }));

  function plugIn() {
    globalThis.WebSocket = class {
      send() {}
      close() {}
    };
    globalThis.fetch = async (url, { method = 'GET', headers = {}, body } = {}) => {
      server.requests.push({ url, method, headers, body });
      if (!server.reachable || !url.startsWith(`${SERVER_URL}/`)) throw new TypeError('Network request failed');
      const reply = await inject(method, url.slice(SERVER_URL.length), headers, body);
      return { status: reply.status, ok: reply.status < 300, text: async () => reply.body };
    };
  }
  return server;
}
