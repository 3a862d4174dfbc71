import { readEntitlement, type EntitlementReply } from '@team-gantt/core/api/account';
import { NO_ENTITLEMENT, type Entitlement, type Product } from '@team-gantt/core/rules/plans';
import { StorageError } from '@team-gantt/core/sync/key-value';
import { create } from 'zustand';
import { api, ApiError } from './api';
import { persisted } from './persisted';
import { billing, checkServer, serverLoaded, watchServer } from './server';
import { accountKey, useSession, type Session } from './session';
import { buyInStore, followStorePurchases, restoreFromStore } from './store-purchases';

/** Each call resolves to what the user holds afterwards. A purchase that rejects has unlocked nothing. */
export interface EntitlementService {
  getEntitlements(): Promise<Entitlement>;
  purchase(product: Product): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

/** How long an unlock without an account waits to hear whether the server takes payments. */
const BILLING_CHECK_MS = 2000;

const onDevice = persisted('entitlement', NO_ENTITLEMENT);
const ofAccount = persisted<{ plan: { account: string | null; entitlement: Entitlement } | null }>('account-plan', {
  plan: null,
});
/** Changes at the moment that Pro runs out, which no server may be there to say. */
const useLapses = create(() => 0);
let lapseTimer: ReturnType<typeof setTimeout> | undefined;

function awaitLapse(): void {
  clearTimeout(lapseTimer);
  const left = (ofAccount.use.getState().plan?.entitlement.proExpiresAt ?? 0) - Date.now();
  // A timer cannot run for a month, and stands still while the device sleeps.
  if (left > 0) lapseTimer = setTimeout(awaitLapse, Math.min(left, 60_000));
  else useLapses.setState((count) => count + 1);
}
ofAccount.use.subscribe(awaitLapse);

const loaded = Promise.all([onDevice.loaded, ofAccount.loaded, serverLoaded]);

/** What the signed-in account holds, as last heard; without an account, what was unlocked on this device. */
export function heldEntitlement(): Entitlement {
  const session = useSession.getState();
  if (!session) return billing() === 'store' ? NO_ENTITLEMENT : onDevice.use.getState();
  const { plan } = ofAccount.use.getState();
  return plan?.account === accountKey(session) ? plan.entitlement : NO_ENTITLEMENT;
}

export function watchEntitlement(listener: () => void): () => void {
  const stops = [
    ...[onDevice.use, ofAccount.use, useLapses].map((each) => each.subscribe(listener)),
    watchServer(listener),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Keeps what the server says an account holds, for use offline. A late word about another account is dropped. */
export function setAccountEntitlement(entitlement: Entitlement, session = useSession.getState()): void {
  if (!session || accountKey(session) !== accountKey(useSession.getState())) return;
  const plan = { account: accountKey(session), entitlement };
  if (JSON.stringify(plan) !== JSON.stringify(ofAccount.use.getState().plan)) void ofAccount.set({ plan });
}

export const forgetAccountEntitlement = (): Promise<unknown> => ofAccount.set({ plan: null });

const readHeld = () => Promise.resolve(heldEntitlement());

/** Without an account there is no charge, and an unlock is kept on this device. */
const localService: EntitlementService = {
  getEntitlements: readHeld,
  restore: readHeld,
  async purchase(product) {
    if (!billing()) await checkServer(BILLING_CHECK_MS).catch(() => undefined);
    if (billing() === 'store') throw new ApiError(402, 'purchase_refused', 'This server takes only store purchases.');
    const before = onDevice.use.getState();
    const failure = await onDevice.set(product === 'pro' ? { proActive: true, proExpiresAt: null } : { starter: true });
    if (!failure) return heldEntitlement();
    await onDevice.set(before);
    throw new StorageError(failure);
  },
};

function backendService(session: Session): EntitlementService {
  function keep(reply: EntitlementReply) {
    setAccountEntitlement(readEntitlement(reply), session);
    return heldEntitlement();
  }
  const fetchHeld = () => api<EntitlementReply>('GET', '/entitlements', undefined, { session }).then(keep);
  const unlock = (product: Product) =>
    api<EntitlementReply>('POST', '/entitlements/purchase', { product }, { session });
  return {
    getEntitlements: () => fetchHeld().catch(readHeld),
    async restore() {
      // First, so that a grant arrives even if the store then fails.
      const held = await fetchHeld();
      if (billing() !== 'store') return held;
      await restoreFromStore(session, keep);
      return heldEntitlement();
    },
    purchase: (product) => (billing() === 'store' ? buyInStore(session, product) : unlock(product)).then(keep),
  };
}

void loaded.then(() =>
  followStorePurchases((reply, session) => setAccountEntitlement(readEntitlement(reply), session)),
);

async function service(): Promise<EntitlementService> {
  await loaded;
  const session = useSession.getState();
  return session ? backendService(session) : localService;
}

export const entitlements: EntitlementService = {
  getEntitlements: async () => (await service()).getEntitlements(),
  purchase: async (product) => (await service()).purchase(product),
  restore: async () => (await service()).restore(),
};

/** Moves an unlock made before sign-in to the account, so that the next account on this device does not get it too. */
export async function carryOverUnlock(): Promise<void> {
  await loaded;
  const session = useSession.getState();
  const { starter, proActive } = onDevice.use.getState();
  if (!session || billing() === 'store' || !(starter || proActive)) return;
  const backend = backendService(session);
  if (starter) await backend.purchase('starter');
  if (proActive) await backend.purchase('pro');
  await onDevice.set(NO_ENTITLEMENT);
}
