import type * as Native from './nearby';

/** A browser can neither discover devices nor open a socket. */
export const localNetwork: typeof Native.localNetwork = null;
