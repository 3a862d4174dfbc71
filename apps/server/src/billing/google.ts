import { PRODUCT_IDS } from '@team-gantt/core/api/billing';
import { z } from 'zod';
import { playApi } from './play-api';
import type { PurchaseKey, PurchaseState, Standing, StoreClient } from './store';
import type { GoogleSettings } from './store-settings';

export interface GoogleClient extends StoreClient {
  /** The tokens of the one-time purchases that were refunded or charged back in the last 30 days. */
  voidedTokens(): Promise<string[]>;
}

const productPurchase = z.object({
  purchaseState: z.number(),
  acknowledgementState: z.number().nullish(),
  /** 0 is a licence tester's. */
  purchaseType: z.number().nullish(),
  productId: z.string().nullish(),
  obfuscatedExternalAccountId: z.string().nullish(),
});
const PRODUCT_STATES: PurchaseState[] = ['paid', 'ended', 'pending'];

const subscriptionPurchase = z.object({
  subscriptionState: z.string().transform((name) => name.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().nullish(),
  linkedPurchaseToken: z.string().nullish(),
  testPurchase: z.object({}).nullish(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().nullish() }).nullish(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).nullish(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().nullish() }).nullish(),
    }),
  ),
});
/** A cancelled subscription runs until the end of what was paid. The other states have none of that left. */
const RUNNING = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const LAPSED = ['EXPIRED', 'ON_HOLD', 'PAUSED'];

const voidedPage = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().nullish() }).nullish(),
});

const named = z.object({ purchaseToken: z.string() }).optional();
const notification = z.object({
  subscriptionNotification: named,
  oneTimeProductNotification: named,
  voidedPurchaseNotification: named,
});

/** The purchase token in the `data` of a real-time developer notification, if it has one. */
export function tokenInNotification(base64: string): string | undefined {
  try {
    const parts = notification.parse(JSON.parse(Buffer.from(base64, 'base64').toString()));
    return Object.values(parts).find(Boolean)?.purchaseToken;
  } catch {
    return undefined;
  }
}

export function googleClient(settings: GoogleSettings, now: () => number): GoogleClient {
  const call = playApi(settings);

  const acknowledging = (path: string) => async () => {
    await call('POST', `${path}:acknowledge`);
  };

  async function lookUpStarter(key: PurchaseKey): Promise<Standing | null> {
    const path = `products/${PRODUCT_IDS.starter}/tokens/${key.id}`;
    const found = productPurchase.nullable().parse(await call('GET', path));
    if (!found || (found.productId ?? PRODUCT_IDS.starter) !== PRODUCT_IDS.starter) return null;
    return {
      ...key,
      test: found.purchaseType === 0,
      state: PRODUCT_STATES[found.purchaseState] ?? 'ended',
      paidUntil: null,
      renews: false,
      buyer: found.obfuscatedExternalAccountId ?? undefined,
      acknowledge: found.acknowledgementState === 1 ? undefined : acknowledging(path),
    };
  }

  async function lookUpPro(key: PurchaseKey): Promise<Standing | null> {
    const found = subscriptionPurchase.nullable().parse(await call('GET', `subscriptionsv2/tokens/${key.id}`));
    const line = found?.lineItems.find(({ productId }) => productId === PRODUCT_IDS.pro);
    if (!found || !line) return null;
    const { subscriptionState: state } = found;
    const acknowledged = found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return {
      ...key,
      test: Boolean(found.testPurchase),
      state: [...RUNNING, ...LAPSED].includes(state) ? 'paid' : state === 'PENDING' ? 'pending' : 'ended',
      paidUntil: Math.min(line.expiryTime ?? 0, RUNNING.includes(state) ? Infinity : now()),
      renews: state === 'ACTIVE' && line.autoRenewingPlan?.autoRenewEnabled === true,
      buyer: found.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
      replaces: found.linkedPurchaseToken ?? undefined,
      acknowledge: acknowledged ? undefined : acknowledging(`subscriptions/${PRODUCT_IDS.pro}/tokens/${key.id}`),
    };
  }

  return {
    // The token becomes part of a path, so it may hold nothing that has a meaning there.
    identify: async (product, id) =>
      /^[\w-][\w.-]{0,999}$/.test(id) ? { store: 'google', id, product, test: false } : null,
    lookUp: (key) => (key.product === 'pro' ? lookUpPro(key) : lookUpStarter(key)),
    async voidedTokens() {
      const tokens: string[] = [];
      for (let query: string | undefined = ''; query !== undefined;) {
        const page = voidedPage.parse(await call('GET', `voidedpurchases${query}`));
        tokens.push(...page.voidedPurchases.map((each) => each.purchaseToken));
        const next: string | null | undefined = page.tokenPagination?.nextPageToken;
        query = next ? `?token=${encodeURIComponent(next)}` : undefined;
      }
      return tokens;
    },
  };
}
