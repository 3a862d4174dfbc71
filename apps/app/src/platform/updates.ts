import type { Updates } from './updates.types';

/** The app stores update the phone apps. */
export const updates: Updates = { watch: () => () => undefined, apply: () => Promise.resolve() };
