import {
  allows,
  NO_ENTITLEMENT,
  tierOf,
  type Entitlement,
  type Feature,
  type Product,
  type Tier,
} from '@team-gantt/core/rules/plans';
import { StorageError } from '@team-gantt/core/sync/key-value';
import { create } from 'zustand';
import { persisted } from './persisted';
import { accountKey, useSession } from './session';

/** Each call resolves to what the user holds afterwards. A purchase that rejects has unlocked nothing. */
export interface EntitlementService {
  getEntitlements(): Promise<Entitlement>;
  purchase(product: Product): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

const held = persisted('entitlement', NO_ENTITLEMENT);

async function getEntitlements() {
  await held.loaded;
  return held.use.getState();
}

/** The local service: there is no charge, and an unlock is kept on this device. */
export const entitlements: EntitlementService = {
  getEntitlements,
  restore: getEntitlements,
  async purchase(product) {
    const before = await getEntitlements();
    const failure = await held.set(product === 'pro' ? { proActive: true, proExpiresAt: null } : { starter: true });
    if (!failure) return held.use.getState();
    await held.set(before);
    throw new StorageError(failure);
  },
};

const cached = persisted<{ plan: { account: string; entitlement: Entitlement } | null }>('account-plan', {
  plan: null,
});

/** Keeps what the server says the signed-in account holds, for use offline. */
export function setAccountEntitlement(entitlement: Entitlement): void {
  const account = accountKey(useSession.getState());
  if (account) void cached.set({ plan: { account, entitlement } });
}

const tierNow = (entitlement: Entitlement) => tierOf(entitlement, Date.now());

export const currentTier = (): Tier => tierNow(held.use.getState());

export const useTier = (): Tier => held.use(tierNow);

export interface PaywallRequest {
  /** What led here; null when the user just asked to see the plans. */
  feature: Feature | null;
  /** Closes the Paywall. Whoever opened it goes on if the plan now allows the feature. */
  close(): void;
}

export const usePaywall = create<PaywallRequest | null>(() => null);

/** Resolves when the Paywall closes. */
export function showPaywall(feature: Feature | null): Promise<void> {
  usePaywall.getState()?.close();
  return new Promise((resolve) => {
    const close = () => {
      usePaywall.setState(null, true);
      resolve();
    };
    usePaywall.setState({ feature, close }, true);
  });
}

/** Opens the Paywall if the plan lacks the feature. Resolves to whether the action may go on. */
export async function requirePlan(feature: Feature): Promise<boolean> {
  if (!allows(currentTier(), feature)) await showPaywall(feature);
  return allows(currentTier(), feature);
}
