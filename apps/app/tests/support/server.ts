import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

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

  const server = {
    /** Every request of the app: `{ url, method, headers, body }`. */
    requests: [],
    reachable: true,
    /** Call it in `launchApp`'s `prepare`, since each launch puts Expo's own `fetch` back. */
    plugIn,
    codeFor: (email) => call({ codeFor: email }),
    /** Answers for `device.passkeys`, from one passkey in software. */
    passkey: {
      create: ({ challenge }) => call({ passkey: 'create', challenge }),
      get: ({ challenge }) => call({ passkey: 'get', challenge }),
    },
    restart: (settings = {}) => call({ restart: settings }),
    /** Lets real time pass, with the app's clock standing still, until `check` stops throwing. */
    async until({ act }, check) {
      const deadline = jest.getRealSystemTime() + 20_000;
      for (;;) {
        await act(() => pause(25).then(() => jest.advanceTimersByTimeAsync(0)));
        try {
          return await check();
        } catch (error) {
          if (jest.getRealSystemTime() > deadline) throw error;
        }
      }
    },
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
      const host = new URL(SERVER_URL).host;
      const reply = await call({
        inject: { method, url: url.slice(SERVER_URL.length), headers: { ...headers, host }, body },
      });
      return { status: reply.status, ok: reply.status < 300, text: async () => reply.body };
    };
  }
  return server;
}
