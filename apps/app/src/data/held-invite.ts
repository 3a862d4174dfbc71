import { create } from 'zustand';

/** The invite link on screen, which can admit a newcomer to the server that made it. */
export const useHeldInvite = create<{ serverUrl: string; secret: string } | null>(() => null);

export function heldInviteFor(serverUrl: string): string | undefined {
  const held = useHeldInvite.getState();
  return held?.serverUrl === serverUrl ? held.secret : undefined;
}
