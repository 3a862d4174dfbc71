import { z } from 'zod';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { noContent } from '../http/schemas';
import { tokenInNotification } from './google';
import { follow, storeUnavailable } from './purchases';
import type { Billing } from './stores';

const FROM_A_STORE = { config: { public: true }, bodyLimit: 100_000 };

/** Both stores send a notification again until it is answered with success. */
export function storeNotificationRoutes(app: Api, billing: Billing): void {
  app.post(
    '/entitlements/apple',
    {
      ...FROM_A_STORE,
      schema: {
        summary: 'App Store Server Notifications, version 2',
        body: z.object({ signedPayload: z.string() }),
        response: noContent,
      },
    },
    async ({ body }, reply) => {
      const { apple } = billing.stores;
      const key = apple ? await apple.readNotification(body.signedPayload).catch(storeUnavailable) : null;
      if (key === null) throw new HttpError(400, 'invalid', 'The App Store did not sign this for this app.');
      if (key) await follow(billing, key).catch(storeUnavailable);
      return reply.code(204).send();
    },
  );

  app.post(
    '/entitlements/google',
    {
      ...FROM_A_STORE,
      schema: {
        summary: "Google Play's real-time developer notifications, as Pub/Sub pushes them",
        body: z.object({ message: z.object({ data: z.string().default('') }) }),
        response: noContent,
      },
    },
    // Nothing vouches for the sender, so this only moves a known purchase to the front of the next recheck.
    async ({ body }, reply) => {
      await billing.db
        .updateTable('purchases')
        .set({ check_at: billing.now() })
        .where('store', '=', 'google')
        .where('id', '=', tokenInNotification(body.message.data) ?? '')
        .execute();
      return reply.code(204).send();
    },
  );
}
