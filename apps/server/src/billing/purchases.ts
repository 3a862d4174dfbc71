// The store is the one source of truth. A proof or a notification only says which purchase to ask it about.
import type { Store, StoreProof } from '@team-gantt/core/api/billing';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import type { Product } from '@team-gantt/core/rules/plans';
import { sql } from 'kysely';
import { z } from 'zod';
import { logError, scrubbed } from '../log';
import { settle } from './entitlements';
import { refusal, type PurchaseKey, type Standing } from './store';
import type { Billing } from './stores';

const SOON_MS = 10 * 60_000;
/** Both stores have given up on a failed renewal by then. */
export const RECOVERY_MS = 60 * MS_PER_DAY;

function nextCheck({ state, paidUntil }: Standing, now: number): number | null {
  if (state === 'pending') return now + SOON_MS;
  if (paidUntil === null) return state === 'paid' ? now + 7 * MS_PER_DAY : null;
  if (paidUntil > now) return Math.min(paidUntil, now + MS_PER_DAY);
  const overdue = now - paidUntil;
  return overdue > RECOVERY_MS ? null : now + Math.min(MS_PER_DAY, Math.max(SOON_MS, overdue));
}

const isRunning = ({ state, paidUntil }: Standing, now: number) => state === 'paid' && (paidUntil ?? Infinity) > now;

/** Ends purchases for good. One that is not known yet is noted too, so that nobody can claim it later. */
export async function voidPurchases(billing: Billing, store: Store, product: Product, ids: string[]): Promise<void> {
  const { rows } = await sql<{ user_id: string | null }>`
    insert into purchases (store, id, product, state, voided, checked_at)
    select ${store}, id, ${product}, 'ended', true, 0 from unnest(${[...new Set(ids)].sort()}::text[]) as id
    on conflict (store, id) do update set voided = true where not purchases.voided
    returning user_id`.execute(billing.db);
  for (const { user_id: userId } of rows) if (userId) await settle(billing, userId);
}

/** A purchase belongs to the account that the app named to the store, or else to the first that claimed it. */
async function record({ db, now }: Billing, standing: Standing, askedAt: number, claimant?: string) {
  const { store, id, product, state, paidUntil, renews, test } = standing;
  const thePurchase = db.selectFrom('purchases').where('store', '=', store).where('id', '=', id);
  const holder = () => thePurchase.select(['user_id', 'voided']).executeTakeFirst();
  const buyer = sql<
    string | null
  >`(select id from users where id = ${z.guid().safeParse(standing.buyer).data ?? null})`;
  const check_at = nextCheck(standing, now());
  const news = { state, paid_until: paidUntil, renews, test, checked_at: askedAt, check_at };

  const before = await holder();
  await db
    .insertInto('purchases')
    .values({ store, id, product, ...news, user_id: sql`coalesce(${buyer}, ${claimant ?? null})` })
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'id'])
        .doUpdateSet({ ...news, user_id: sql`coalesce(${buyer}, purchases.user_id, excluded.user_id)` })
        // Another node may have asked later and been answered sooner.
        .where('purchases.checked_at', '<=', askedAt),
    )
    .execute();
  const after = await holder();
  return { former: before?.user_id, owner: after?.user_id, voided: after?.voided };
}

/** Asks the store about a purchase, and makes its owner's plan agree. Null if the store does not know it. */
export async function follow(billing: Billing, key: PurchaseKey, claimant?: string) {
  const askedAt = billing.now();
  const found = await billing.stores[key.store]?.lookUp(key);
  if (!found) return null;
  const counts = !found.test || billing.settings.stores.acceptTests;
  const standing: Standing = counts ? found : { ...found, state: 'ended' };
  const { former, owner, voided } = await record(billing, standing, askedAt, claimant);
  for (const userId of new Set([former, owner])) if (userId) await settle(billing, userId);

  const running = !voided && isRunning(standing, billing.now());
  if (running && standing.replaces) await voidPurchases(billing, key.store, key.product, [standing.replaces]);
  // Google refunds what is not acknowledged within three days. The app does it too, and the next check tries again.
  if (running && owner) await standing.acknowledge?.().catch(reportStoreFailure);
  return { owner, running, counts, pending: standing.state === 'pending' };
}

export const reportStoreFailure = (error: unknown): void =>
  logError('A purchase could not be checked with its store.', error, { said: scrubbed(String(error)) });

export function storeUnavailable(error: unknown): never {
  reportStoreFailure(error);
  throw refusal('store_unavailable', 'The store could not be asked');
}

/** Gives the user what they bought, or throws why not. Repeating it changes nothing. */
export async function redeem(billing: Billing, userId: string, product: Product, { store, proof }: StoreProof) {
  const client = billing.stores[store];
  if (!client) throw refusal('purchase_refused', 'This server has no keys for that store');
  const outcome = await client
    .identify(product, proof)
    .then((key) => key && follow(billing, key, userId))
    .catch(storeUnavailable);
  if (!outcome) throw refusal('purchase_refused', 'The store does not know that purchase');
  if (!outcome.counts) throw refusal('purchase_refused', 'That is a test purchase');
  if (outcome.pending) throw refusal('purchase_pending', 'The payment is still pending');
  if (!outcome.running) throw refusal('purchase_ended', 'That purchase has expired or was refunded');
  if (outcome.owner !== userId) throw refusal('purchase_taken', 'That purchase belongs to another account');
}
