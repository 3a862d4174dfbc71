import type { Store } from '@team-gantt/core/api/billing';
import type { Product } from '@team-gantt/core/rules/plans';

/** A purchase as the phone's store reports it. It unlocks nothing until the server has verified it. */
export interface Receipt {
  product: Product;
  proof: string;
  /** Tells the store that the purchase was delivered. Until then, the store reports it at every start. */
  finish(): Promise<void>;
}

export type StoreFailure = 'cancelled' | 'pending' | 'owned' | 'offline' | 'unavailable' | 'declined';

export class StoreError extends Error {
  constructor(
    readonly failure: StoreFailure,
    cause?: unknown,
  ) {
    super(`Store error: ${failure}`, { cause });
  }
}

/** Calls reject with a `StoreError`. */
export interface PhoneStore {
  name: Store;
  /** As the store words them, in the user's currency. A product that is not on sale is left out. */
  prices(): Promise<Partial<Record<Product, string>>>;
  /** Shows the store's payment sheet. The store keeps `buyer`, an account's id, with the purchase. */
  buy(product: Product, buyer: string): Promise<Receipt>;
  /** All that the store's user owns. On iOS it may ask for their password. */
  restore(): Promise<Receipt[]>;
  unfinished(): Promise<Receipt[]>;
  /** Also hears of renewals, and of purchases that were approved later. */
  onReceipt(listener: (receipt: Receipt) => void): void;
}
