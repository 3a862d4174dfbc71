import type { Store } from '@team-gantt/core/api/billing';
import type { Product } from '@team-gantt/core/rules/plans';
import type { Generated } from 'kysely';
import type { Settings } from '../settings';
import type { PurchaseState } from './store';

export interface BillingTables {
  /** What each user holds, derived from the other tables by `entitlements.ts`. Most who hold nothing have no row. */
  entitlements: {
    user_id: string;
    starter: Generated<boolean>;
    pro_active: Generated<boolean>;
    pro_expires_at: number | null;
  };
  /** One row: BILLING as of the last server start, which a command run without that setting must not change. */
  billing_mode: { mode: Settings['billing'] };
  /** They count only while the mode is `free`. */
  free_unlocks: { user_id: string; product: Product };
  /** The operator's gifts. They go by address, since the account may not exist yet. */
  grants: { email: string; product: Product };
  purchases: {
    store: Store;
    /** Apple's original transaction id, or Google's purchase token. */
    id: string;
    /** Null once the account has been deleted: another may then restore the purchase. */
    user_id: string | null;
    product: Product;
    state: PurchaseState;
    paid_until: number | null;
    renews: Generated<boolean>;
    /** Refunded or replaced for good, whatever a later look at the purchase itself says. */
    voided: Generated<boolean>;
    test: Generated<boolean>;
    /** When the store was asked for what this row says. */
    checked_at: number;
    /** When to ask again. */
    check_at: number | null;
  };
}
