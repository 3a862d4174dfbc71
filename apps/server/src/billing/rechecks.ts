import { STORES } from '@team-gantt/core/api/billing';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { sql } from 'kysely';
import type { Api } from '../http/api';
import { repeat } from '../repeat';
import { follow, RECOVERY_MS, reportStoreFailure, voidPurchases } from './purchases';
import type { PurchaseKey } from './store';
import type { Billing } from './stores';

const BATCH = 10;
/** How long a purchase is left to the node that took it, and so the wait after a failed check. */
const LEASE_MS = 15 * 60_000;

async function takeDue({ db, now, stores }: Billing): Promise<PurchaseKey[]> {
  const { rows } = await sql<PurchaseKey>`
    with due as (
      select store, id from purchases
      where check_at <= ${now()} and store = any(${STORES.filter((store) => stores[store])}::text[])
      order by check_at limit ${BATCH} for update skip locked
    )
    update purchases p set check_at = ${now() + LEASE_MS} from due where p.store = due.store and p.id = due.id
    returning p.store, p.id, p.product, p.test`.execute(db);
  return rows;
}

/** What a store has forgotten stays as last heard: a wrong setting must not take away what people paid for. */
async function recheck(billing: Billing, key: PurchaseKey): Promise<void> {
  if (await follow(billing, key)) return;
  const now = billing.now();
  await billing.db
    .updateTable('purchases')
    .set({ check_at: sql`case when paid_until < ${now - RECOVERY_MS} then null else ${now + MS_PER_DAY}::int8 end` })
    .where('store', '=', key.store)
    .where('id', '=', key.id)
    .execute();
}

/** Asks the stores about every purchase whose turn has come. Nodes that do so at once share the work. */
export async function recheckDue(billing: Billing, stop?: AbortSignal): Promise<void> {
  while (!stop?.aborted) {
    const due = await takeDue(billing);
    if (due.length === 0) return;
    await Promise.all(due.map((key) => recheck(billing, key).catch(reportStoreFailure)));
  }
}

export async function followPlayRefunds(billing: Billing): Promise<void> {
  const tokens = await billing.stores.google?.voidedTokens();
  if (tokens) await voidPurchases(billing, 'google', 'starter', tokens);
}

export function keepRechecking(app: Api, billing: Billing): void {
  const askStores = (stop: AbortSignal) => recheckDue(billing, stop).catch(reportStoreFailure);
  const askForRefunds = () => followPlayRefunds(billing).catch(reportStoreFailure);
  app.addHook('onClose', repeat(3600_000, askForRefunds));
  app.addHook('onClose', repeat(60_000, askStores));
}
