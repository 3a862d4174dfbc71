import type { PasskeyInfo } from '@team-gantt/core/api/account';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { HttpError } from '../../http/errors';
import { perNetwork } from '../../http/rate-limit';
import { byId, isoTime, noContent } from '../../http/schemas';
import type { Services } from '../../services';
import { deviceOf } from '../device';
import { device, signedIn } from '../schemas';
import { startSession } from '../sessions';
import type { AuthTables } from '../tables';
import { assertion, registration } from './answers';
import { registerPasskey, registrationOptions } from './register';
import { relyingParty } from './relying-party';
import { ownerOf, signInOptions } from './sign-in';

const passkey = z.object({
  id: z.uuid(),
  device: z.string(),
  createdAt: z.iso.datetime(),
  lastUsedAt: z.iso.datetime().nullable(),
});

const infoOf = ({ id, device, created_at, last_used_at }: AuthTables['passkeys']): PasskeyInfo => ({
  id,
  device,
  createdAt: isoTime(created_at),
  lastUsedAt: last_used_at === null ? null : isoTime(last_used_at),
});

export function passkeyRoutes(app: Api, services: Services): void {
  const { db, settings } = services;
  const rateLimit = perNetwork(600);

  app.post(
    '/auth/passkey/options',
    { config: { public: true, rateLimit }, schema: { summary: "WebAuthn's options for signing in" } },
    (request) => signInOptions(services, relyingParty(settings, request)),
  );

  app.post(
    '/auth/passkey/verify',
    {
      config: { public: true, rateLimit },
      schema: {
        summary: 'Sign in with a passkey',
        body: z.object({ response: assertion, device }),
        response: { 200: signedIn },
      },
    },
    async (request) => {
      const account = await ownerOf(services, relyingParty(settings, request), request.body.response);
      return startSession(services, account, deviceOf(request));
    },
  );

  app.post(
    '/passkeys/options',
    { config: { rateLimit }, schema: { summary: "WebAuthn's options for making a passkey" } },
    (request) => registrationOptions(services, relyingParty(settings, request), request.user),
  );

  app.post(
    '/passkeys',
    {
      schema: {
        summary: 'Add a passkey',
        body: z.object({ response: registration, device }),
        response: { 200: passkey },
      },
    },
    async (request) => {
      const made = { userId: request.user.id, device: deviceOf(request), answer: request.body.response };
      return infoOf(await registerPasskey(services, relyingParty(settings, request), made));
    },
  );

  app.get(
    '/passkeys',
    { schema: { summary: "The user's passkeys", response: { 200: z.object({ passkeys: z.array(passkey) }) } } },
    async ({ user }) => {
      const rows = await db
        .selectFrom('passkeys')
        .selectAll()
        .where('user_id', '=', user.id)
        .orderBy('created_at')
        .execute();
      return { passkeys: rows.map(infoOf) };
    },
  );

  app.delete(
    '/passkeys/:id',
    { schema: { summary: 'Remove a passkey', params: byId, response: noContent } },
    async ({ user, params }, reply) => {
      const { numDeletedRows } = await db
        .deleteFrom('passkeys')
        .where('id', '=', params.id)
        .where('user_id', '=', user.id)
        .executeTakeFirstOrThrow();
      if (numDeletedRows === 0n) throw new HttpError(404, 'not_found', 'You have no such passkey.');
      return reply.code(204).send();
    },
  );
}
