import { NO_ENTITLEMENT, type Entitlement } from '@team-gantt/core/rules/plans';
import { sql } from 'kysely';

/** `entitlementOf` as an expression, for statements that must read it in the same snapshot as the rest. */
export const entitlementJson = (userIdColumn: string) => sql<Entitlement>`coalesce(
  (select json_build_object('starter', starter, 'proActive', pro_active, 'proExpiresAt', pro_expires_at)
    from entitlements where user_id = ${sql.ref(userIdColumn)}),
  ${sql.lit(JSON.stringify(NO_ENTITLEMENT))}
)`;
