import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { NO_ENTITLEMENT, type Entitlement, type Product } from '@team-gantt/core/rules/plans';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { refreshProjectsOf } from '../projects/change-project';
import type { Services } from '../services';

/** A subscription that is set to renew counts this much longer, so that Pro has no gap while the renewal is learnt. */
export const RENEWAL_LEEWAY_MS = MS_PER_DAY;

type Settling = Pick<Services, 'db' | 'events'>;

export async function entitlementOf(db: Db, userId: string): Promise<Entitlement> {
  const row = await db
    .selectFrom('entitlements')
    .select(['starter', 'pro_active as proActive', 'pro_expires_at as proExpiresAt'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row ?? NO_ENTITLEMENT;
}

/** Rewrites the entitlements of the users `u` that match, from all that unlocks. Returns those whose plan changed. */
async function derive(trx: Db, matching: RawBuilder<unknown>): Promise<string[]> {
  const { rows } = await sql<{ user_id: string }>`
    insert into entitlements as old (user_id, starter, pro_active, pro_expires_at)
    select u.id,
      count(*) filter (where product = 'starter') > 0,
      count(*) filter (where product = 'pro') > 0,
      case when bool_and(until is not null) filter (where product = 'pro') then max(until) end
    from users u left join lateral (
      select product, null::int8 as until from grants where email = u.email
      union all select product, null from free_unlocks, billing_mode where user_id = u.id and mode = 'free'
      union all select product, paid_until + renews::int * ${sql.lit(RENEWAL_LEEWAY_MS)}
        from purchases where user_id = u.id and state = 'paid' and not voided
    ) held on true
    where ${matching}
    group by u.id
    having count(product) > 0 or exists (select from entitlements where user_id = u.id)
    on conflict (user_id) do update
      set starter = excluded.starter, pro_active = excluded.pro_active, pro_expires_at = excluded.pro_expires_at
      where old is distinct from excluded
    returning user_id`.execute(trx);
  return rows.map((row) => row.user_id);
}

/** The user's lock comes first, so that of two nodes the later one sees all that the earlier one did. */
const deriveFor = (db: Db, userId: string) =>
  db.transaction().execute(async (trx) => {
    await trx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    return derive(trx, sql`u.id = ${userId}`);
  });

/** Call it once a user's grants or purchases have changed. Their apps and their projects' members hear of the result. */
export async function settle(services: Settling, userId: string): Promise<void> {
  if ((await deriveFor(services.db, userId)).length > 0) await refreshProjectsOf(services, userId);
}

/** Unlocks a product at no charge, for as long as the server takes no payments. It tells nobody. */
export async function unlock(db: Db, userId: string, product: Product): Promise<void> {
  await db
    .insertInto('free_unlocks')
    .values({ user_id: userId, product })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await deriveFor(db, userId);
}

/** After BILLING has changed, free unlocks stop counting, or count again. */
export async function followBillingMode({ db, settings: { billing: mode } }: Services): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const switched = await trx.updateTable('billing_mode').set({ mode }).where('mode', '!=', mode).executeTakeFirst();
    if (switched.numUpdatedRows === 0n) return;
    const owners = await derive(trx, sql`u.id in (select user_id from free_unlocks)`);
    // Projects carry their owner's plan to the members.
    await sql`update projects set seq = seq + 1 where owner_id = any(${owners}::uuid[])`.execute(trx);
  });
}
