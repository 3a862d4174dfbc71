import type { EntitlementReply } from '@team-gantt/core/api/account';
import { STORES, type BillingReply } from '@team-gantt/core/api/billing';
import { PRODUCTS } from '@team-gantt/core/rules/plans';
import { z } from 'zod';
import type { Api } from '../http/api';
import { perNetwork } from '../http/rate-limit';
import { isoTime } from '../http/schemas';
import { refreshProjectsOf } from '../projects/change-project';
import type { Services } from '../services';
import { entitlementOf, followBillingMode, unlock } from './entitlements';
import { storeNotificationRoutes } from './notification-routes';
import { redeem } from './purchases';
import { keepRechecking } from './rechecks';
import { refusal } from './store';
import { withStores, type Billing } from './stores';

const entitlement = z.object({
  starter: z.boolean(),
  proActive: z.boolean(),
  proExpiresAt: z.iso.datetime().nullable(),
});
const purchase = z.object({
  product: z.enum(PRODUCTS),
  store: z.enum(STORES).optional(),
  proof: z.string().max(20_000).optional().describe("Apple's signed transaction, or Google's purchase token"),
});
const billingReply = z.object({
  stores: z.array(z.enum(STORES)),
  subscription: z.object({ store: z.enum(STORES), paidUntil: z.iso.datetime(), renews: z.boolean() }).nullable(),
});

async function planOf({ db, now }: Services, userId: string): Promise<EntitlementReply> {
  const { starter, proActive, proExpiresAt: end } = await entitlementOf(db, userId);
  if (end === null) return { starter, proActive, proExpiresAt: null };
  return { starter, proActive: proActive && end > now(), proExpiresAt: isoTime(end) };
}

async function billingOf({ db, now, stores }: Billing, userId: string): Promise<BillingReply> {
  const running = await db
    .selectFrom('purchases')
    .select(['store', 'paid_until', 'renews'])
    .where((eb) => eb.and({ user_id: userId, state: 'paid', voided: false }))
    .where('paid_until', '>', now())
    .orderBy('paid_until', 'desc')
    .$narrowType<{ paid_until: number }>()
    .executeTakeFirst();
  return {
    stores: STORES.filter((store) => stores[store]),
    subscription: running
      ? { store: running.store, paidUntil: isoTime(running.paid_until), renews: running.renews }
      : null,
  };
}

export async function billingRoutes(app: Api, services: Services): Promise<void> {
  const billing = await withStores(services);
  await followBillingMode(services);
  if (STORES.some((store) => billing.stores[store])) keepRechecking(app, billing);
  storeNotificationRoutes(app, billing);

  app.get('/entitlements', { schema: { summary: "The user's plan", response: { 200: entitlement } } }, ({ user }) =>
    planOf(services, user.id),
  );

  app.get(
    '/entitlements/billing',
    {
      schema: {
        summary: "The stores that sell plans here, and the user's subscription",
        response: { 200: billingReply },
      },
    },
    ({ user }) => billingOf(billing, user.id),
  );

  app.post(
    '/entitlements/purchase',
    {
      // Each proof costs a call to its store, which has a daily quota.
      config: services.settings.billing === 'store' ? { rateLimit: perNetwork(300) } : {},
      schema: { summary: 'Unlock a product', body: purchase, response: { 200: entitlement } },
    },
    async ({ user, body: { product, store, proof } }) => {
      if (services.settings.billing === 'free') {
        await unlock(services.db, user.id, product);
        await refreshProjectsOf(services, user.id);
      } else if (store && proof) await redeem(billing, user.id, product, { store, proof });
      else throw refusal('purchase_refused', "This server needs a store's proof of purchase");
      return planOf(services, user.id);
    },
  );
}
