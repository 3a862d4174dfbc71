import type * as Native from './token-vault';

/** A browser has no safer place than the origin's own storage, so the receipt is the token itself. */
export const tokenVault: typeof Native.tokenVault = {
  keep: (token) => Promise.resolve(token),
  read: (receipt) => Promise.resolve(receipt),
  empty: () => Promise.resolve(),
};
