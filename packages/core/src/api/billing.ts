/** Buying a plan in an app store. */
import { PRODUCTS, type Product } from '../rules/plans';

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

/** The products' ids, the same in both stores. */
export const PRODUCT_IDS: Record<Product, string> = { starter: 'starter_pack', pro: 'pro_monthly' };

export const productWithId = (id: string | undefined): Product | undefined =>
  PRODUCTS.find((product) => PRODUCT_IDS[product] === id);

/** What `POST /entitlements/purchase` needs beside `product` under `BILLING=store`. */
export interface StoreProof {
  store: Store;
  /** Apple's signed transaction, or Google's purchase token. */
  proof: string;
}

/** Why a proof unlocked nothing. Each is the `code` of an error reply. */
export type PurchaseRefusal =
  /** The server has no keys for that store, or the store does not know the purchase. */
  | 'purchase_refused'
  /** Not paid yet. The server keeps asking the store, and unlocks once it is. */
  | 'purchase_pending'
  /** Expired, refunded or cancelled. */
  | 'purchase_ended'
  /** It belongs to another account. */
  | 'purchase_taken'
  | 'store_unavailable';

/** `GET /entitlements/billing`. */
export interface BillingReply {
  /** The stores whose purchases this server can verify. */
  stores: Store[];
  /** The user's running Pro subscription. `paidUntil` is an ISO date-time. */
  subscription: { store: Store; paidUntil: string; renews: boolean } | null;
}
