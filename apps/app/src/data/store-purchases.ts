/** Between the phone's store and the server. A purchase is finished only once the server has dealt with it. */
import type { EntitlementReply } from '@team-gantt/core/api/account';
import type { BillingReply, PurchaseRefusal } from '@team-gantt/core/api/billing';
import type { Product } from '@team-gantt/core/rules/plans';
import { onReturn } from '@/platform/foreground';
import { phoneStore } from '@/platform/purchases';
import { StoreError, type PhoneStore, type Receipt } from '@/platform/purchases.types';
import { api, ApiError } from './api';
import { billing, watchServer } from './server';
import { useSession, type Session } from './session';

/** The server asks the store before it answers. */
const VERIFY_MS = 30_000;
/** After these, nothing is left to deliver. */
const FINAL: string[] = ['purchase_ended', 'purchase_taken'] satisfies PurchaseRefusal[];

/** The store has taken the payment, and the server could not confirm it yet. It is sent again by itself. */
export class Unconfirmed extends Error {}

async function send(store: PhoneStore, session: Session, receipt: Receipt): Promise<EntitlementReply> {
  // If finishing fails, the store reports the purchase again.
  const finish = () => receipt.finish().catch(() => undefined);
  const body = { product: receipt.product, store: store.name, proof: receipt.proof };
  try {
    const reply = await api<EntitlementReply>('POST', '/entitlements/purchase', body, {
      session,
      timeoutMs: VERIFY_MS,
    });
    await finish();
    return reply;
  } catch (error) {
    if (error instanceof ApiError && FINAL.includes(error.code)) await finish();
    throw error;
  }
}

const underWay = new Map<string, Promise<EntitlementReply>>();

/** The store reports a new purchase both to whoever bought it and to its listener. */
function redeem(store: PhoneStore, session: Session, receipt: Receipt): Promise<EntitlementReply> {
  const key = `${session.userId} ${receipt.proof}`;
  const sending = underWay.get(key) ?? send(store, session, receipt).finally(() => underWay.delete(key));
  underWay.set(key, sending);
  return sending;
}

/** Null unless this server can verify the phone's store, so that nobody pays for what cannot be delivered. */
async function storeFor(session: Session): Promise<PhoneStore | null> {
  const store = phoneStore;
  const offered = store && (await api<BillingReply>('GET', '/entitlements/billing', undefined, { session })).stores;
  return store && offered?.includes(store.name) ? store : null;
}

async function buyOrFind(store: PhoneStore, product: Product, buyer: string): Promise<Receipt> {
  try {
    return await store.buy(product, buyer);
  } catch (error) {
    const owned = error instanceof StoreError && error.failure === 'owned' ? await store.restore() : [];
    const receipt = owned.find((each) => each.product === product);
    if (!receipt) throw error;
    return receipt;
  }
}

export async function buyInStore(session: Session, product: Product): Promise<EntitlementReply> {
  const store = await storeFor(session);
  if (!store) throw new ApiError(402, 'not_on_sale', 'This server cannot verify purchases from here.');
  const receipt = await buyOrFind(store, product, session.userId);
  return redeem(store, session, receipt).catch((error: unknown) => {
    const answered = error instanceof ApiError && error.code.startsWith('purchase_');
    throw answered ? error : new Unconfirmed(String(error));
  });
}

/** Sends all that the store's user owns. One refusal does not hold up the others, and is thrown at the end. */
export async function restoreFromStore(session: Session, keep: (reply: EntitlementReply) => void): Promise<void> {
  const store = await storeFor(session);
  if (!store) return;
  const failures: unknown[] = [];
  for (const receipt of await store.restore())
    await redeem(store, session, receipt).then(keep, (error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

/** Finishes interrupted purchases: at the start, on signing in, and whenever the app comes back into view. */
export function followStorePurchases(keep: (reply: EntitlementReply, session: Session) => void): void {
  const store = phoneStore;
  if (!store) return;

  function buyer(): Session | null {
    const session = useSession.getState();
    return billing() === 'store' && session?.expired === false ? session : null;
  }
  const deliver = async (receipt: Receipt) => {
    const session = buyer();
    // A failure leaves the purchase unfinished, for the next time.
    const reply = session && (await redeem(store, session, receipt).catch(() => null));
    if (session && reply) keep(reply, session);
  };

  let listening = false;
  const catchUp = async () => {
    if (!buyer()) return;
    if (!listening) store.onReceipt((receipt) => void deliver(receipt));
    listening = true;
    for (const receipt of await store.unfinished().catch(() => [])) await deliver(receipt);
  };

  watchServer(() => void catchUp());
  onReturn(() => void catchUp());
  void catchUp();
}
