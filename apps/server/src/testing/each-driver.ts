import type { LightMyRequestResponse } from 'fastify';
import { afterAll, describe } from 'vitest';
import { DRIVERS } from './databases';
import { startTestServer, type TestOptions, type TestServer } from './test-server';

/** Declares `tests` once per driver, on a server that they share. */
export function onEachDriver(options: TestOptions, tests: (server: TestServer) => void): void {
  describe.each(DRIVERS)('%s', async (driver) => {
    const server = await startTestServer({ ...options, driver });
    afterAll(() => server.close());
    tests(server);
  });
}

/** Such as "202" or "400 invalid". */
export const outcomeOf = (reply: LightMyRequestResponse): string =>
  reply.statusCode < 400 ? String(reply.statusCode) : `${reply.statusCode} ${reply.json<{ code: string }>().code}`;

export const PUBLIC = { PUBLIC_URL: 'https://plan.example.com', BILLING: 'free', SIGNUP: 'open' };
