import type { Product } from '@team-gantt/core/rules/plans';

/** A purchase in a stand-in store. Tests change it in place. */
export interface Sale {
  id: string;
  product: Product;
  buyer?: string;
  state: 'paid' | 'pending' | 'refunded' | 'grace' | 'retrying';
  expiresAt: number;
  renews: boolean;
  test: boolean;
  acknowledged: boolean;
  replaces?: string;
  /** Listed among Google's voided purchases, while the purchase itself still reads as paid. */
  chargedBack?: boolean;
}
