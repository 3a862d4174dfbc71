import type * as Native from './home-server';

export const homeServer: typeof Native.homeServer = { url: location.origin, changeable: false };
