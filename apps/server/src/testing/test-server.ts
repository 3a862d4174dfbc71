import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SignedIn } from '@team-gantt/core/api/account';
import type { InjectOptions, LightMyRequestResponse, RouteOptions } from 'fastify';
import { createServer } from '../http/server';
import type { Mail } from '../mail/mailer';
import { closeServices, openServices } from '../services';
import { readSettings } from '../settings';
import { createPostgresDatabase, memoryDatabase, type Driver } from './databases';

export type Send = (method: InjectOptions['method'], url: string, body?: object) => Promise<LightMyRequestResponse>;

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** Sends a request with this user's token. */
  request: Send;
}

export interface TestOptions {
  driver?: Driver;
  /** Settings, by their public names. With DATABASE_URL the server is one more node on that database. */
  env?: Record<string, string>;
  now?: () => number;
  webRoot?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on an empty database. It listens on no port until `listen`. Start one per file and driver. */
export async function startTestServer({ driver = 'embedded', env = {}, now, webRoot }: TestOptions = {}) {
  const database = driver === 'postgres' && !env.DATABASE_URL ? await createPostgresDatabase() : undefined;
  // Made by the first attachment.
  const DATA_DIR = join(tmpdir(), `team-gantt-test-${randomUUID()}`);
  const settings = readSettings({ DATABASE_URL: database?.url, DATA_DIR, ...env });
  /** Everything mailed, unless SMTP_URL is set. */
  const mails: Mail[] = [];
  /** The API's route table. */
  const routes: RouteOptions[] = [];
  /** The server's time runs `offset` milliseconds ahead. */
  const clock = { offset: 0 };

  const services = await openServices(settings, {
    db: settings.databaseUrl ? undefined : await memoryDatabase(),
    mailer: settings.smtpUrl ? undefined : { send: async (mail) => void mails.push(mail) },
    now: () => (now ?? Date.now)() + clock.offset,
  });
  let app = await createServer(services, { webRoot, onRoute: (route) => routes.push(route) });

  const requestWith =
    (token?: string): Send =>
    (method, url, body) =>
      app.inject({ method, url, body, headers: token ? { authorization: `Bearer ${token}` } : {} });
  const request = requestWith();
  const codeFor = (email: string) => mails.findLast(({ to }) => to === email)?.consoleLine.match(/: (\d{8})$/)?.[1];

  return {
    get app() {
      return app;
    },
    services,
    db: services.db,
    mails,
    routes,
    clock,
    /** Sends a request with no token. */
    request,
    requestWith,
    codeFor,

    /** Each call is a new session, as on another device. */
    async signIn(email: string): Promise<TestUser> {
      await request('POST', '/auth/code', { email });
      const reply = await request('POST', '/auth/verify', { email, code: codeFor(email) });
      if (reply.statusCode !== 200) throw new Error(`${email} could not sign in: ${reply.body}`);
      const { token, user } = reply.json<SignedIn>();
      return { id: user.id, email, token, request: requestWith(token) };
    },

    /** Returns the address, on a free loopback port. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),

    /** A new server on the same database, with these settings changed. */
    async restart(changed: Record<string, string> = {}) {
      await app.close();
      app = await createServer({ ...services, settings: readSettings({ DATA_DIR, ...env, ...changed }) }, { webRoot });
    },

    async close() {
      await app.close();
      await closeServices(services);
      await database?.drop();
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}
