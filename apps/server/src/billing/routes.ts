import type { EntitlementReply } from '@team-gantt/core/api/account';
import { z } from 'zod';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { refreshProjectsOf } from '../projects/change-project';
import type { Services } from '../services';
import { entitlementOf, unlock } from './entitlements';

const entitlement = z.object({
  starter: z.boolean(),
  proActive: z.boolean(),
  proExpiresAt: z.iso.datetime().nullable(),
});

export function billingRoutes(app: Api, services: Services): void {
  const { db, settings, now } = services;

  async function replyFor(userId: string): Promise<EntitlementReply> {
    const { starter, proActive, proExpiresAt: end } = await entitlementOf(db, userId);
    if (end === null) return { starter, proActive, proExpiresAt: null };
    return { starter, proActive: proActive && end > now(), proExpiresAt: new Date(end).toISOString() };
  }

  app.get('/entitlements', { schema: { summary: "The user's plan", response: { 200: entitlement } } }, ({ user }) =>
    replyFor(user.id),
  );

  app.post(
    '/entitlements/purchase',
    {
      schema: {
        summary: 'Unlock a product',
        body: z.object({ product: z.enum(['starter', 'pro']) }),
        response: { 200: entitlement },
      },
    },
    async ({ user, body }) => {
      if (settings.billing === 'store') {
        throw new HttpError(
          402,
          'purchase_refused',
          'This server cannot verify store purchases, so nothing was unlocked.',
        );
      }
      await unlock(db, user.id, body.product);
      await refreshProjectsOf(services, user.id);
      return replyFor(user.id);
    },
  );
}
