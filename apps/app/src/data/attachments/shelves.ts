import { v5 } from 'uuid';
import { eraseAllBlobs, openBlobs } from '@/platform/blobs';
import { openStore } from '@/platform/storage';
import { followSession, useOpenAccount } from '../replica';
import { Shelf } from './shelf';

const opened = new Map<string | null, Shelf>();
const listeners = new Set<() => void>();

export const announce = (): void => listeners.forEach((listener) => listener());

/** Calls back when a held file or an upload may have changed. Returns how to stop. */
export function watchShelves(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Null names the one for projects without an account. */
export function shelfOf(account: string | null): Shelf {
  const known = opened.get(account);
  if (known) return known;
  // Hashed, because it becomes a folder's name.
  const name = account === null ? 'local' : v5(account, v5.URL);
  const index = openStore(`files-${name}`);
  const shelf = new Shelf(index, openBlobs(name), () => Date.now(), announce);
  let due = false;
  const reload = () => {
    due = false;
    // The plan's store reports a device that cannot be read.
    shelf.reload().catch(() => undefined);
  };
  index.onOutsideWrite(() => {
    if (!due) setTimeout(reload, 100);
    due = true;
  });
  reload();
  opened.set(account, shelf);
  return shelf;
}

export interface OpenShelf {
  account: string | null;
  shelf: Shelf;
  /** Check it after slow work and before a write, so that nothing comes back after a sign-out or a reset. */
  isOpen(this: void): boolean;
}

let changeovers = 0;
useOpenAccount.subscribe(() => {
  changeovers++;
  announce();
});

/** The shelf of whoever's plans are on show. */
export async function openShelf(): Promise<OpenShelf> {
  await followSession();
  const account = useOpenAccount.getState();
  if (account === undefined) return openShelf();
  const at = changeovers;
  return { account, shelf: shelfOf(account), isOpen: () => at === changeovers };
}

export async function eraseAllShelves(): Promise<void> {
  changeovers++;
  await Promise.all([...opened.values()].map((shelf) => shelf.clear()));
  await eraseAllBlobs();
}
