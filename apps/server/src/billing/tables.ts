import type { Generated } from 'kysely';

export interface BillingTables {
  /** A user who has bought nothing has no row. */
  entitlements: {
    user_id: string;
    starter: Generated<boolean>;
    pro_active: Generated<boolean>;
    pro_expires_at: number | null;
  };
}
