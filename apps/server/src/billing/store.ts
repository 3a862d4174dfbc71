import type { PurchaseRefusal, Store } from '@team-gantt/core/api/billing';
import type { Product } from '@team-gantt/core/rules/plans';
import { HttpError } from '../http/errors';

/** Shorter than the app waits for a purchase's reply. */
export const STORE_TIMEOUT_MS = 10_000;

/** A subscription that has run out stays `paid`, with `paidUntil` in the past. `ended` is refunded or never paid. */
export type PurchaseState = 'paid' | 'pending' | 'ended';

export interface PurchaseKey {
  store: Store;
  id: string;
  product: Product;
  /** Made in a sandbox or by a licence tester, so no money was paid. */
  test: boolean;
  /** From a signed proof: when its payment was made. An answer about an earlier one is out of date. */
  paidAt?: number;
}

/** A purchase, as its store sees it now. */
export interface Standing extends PurchaseKey {
  state: PurchaseState;
  /** Null for a product with no end. */
  paidUntil: number | null;
  renews: boolean;
  /** The id of the account that the app named when it was bought. */
  buyer?: string;
  /** The id of the purchase that this one has taken over from. */
  replaces?: string;
  /** Present while the store still waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

/** Calls reject only when the store could not say. Null means that it knows no such purchase of this app. */
export interface StoreClient {
  identify(product: Product, proof: string): Promise<PurchaseKey | null>;
  lookUp(key: PurchaseKey): Promise<Standing | null>;
}

const STATUS: Record<PurchaseRefusal, number> = {
  purchase_refused: 402,
  purchase_pending: 402,
  purchase_ended: 402,
  purchase_taken: 409,
  store_unavailable: 503,
};

export const refusal = (code: PurchaseRefusal, reason: string): HttpError =>
  new HttpError(STATUS[code], code, `${reason}, so nothing was unlocked.`);
