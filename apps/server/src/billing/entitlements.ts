import { NO_ENTITLEMENT, type Entitlement, type Product } from '@team-gantt/core/rules/plans';
import type { Db } from '../db/database';

export async function entitlementOf(db: Db, userId: string): Promise<Entitlement> {
  const row = await db
    .selectFrom('entitlements')
    .select(['starter', 'pro_active as proActive', 'pro_expires_at as proExpiresAt'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row ?? NO_ENTITLEMENT;
}

/** Unlocks a product with no end. */
export async function unlock(db: Db, userId: string, product: Product): Promise<void> {
  const unlocked = product === 'pro' ? { pro_active: true, pro_expires_at: null } : { starter: true };
  await db
    .insertInto('entitlements')
    .values({ user_id: userId, ...unlocked })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(unlocked))
    .execute();
}
