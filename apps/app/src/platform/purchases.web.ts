import type * as Native from './purchases';

export const phoneStore: typeof Native.phoneStore = null;
