import type { KeyValueStore } from '@team-gantt/core/sync/key-value';
import { v5 } from 'uuid';
import { openStore } from '@/platform/storage';

const opened = new Map<string, KeyValueStore>();

/** Each account of each server has a store of its own; null names the one for plans made without an account. */
export function planStoreOf(account: string | null): KeyValueStore {
  // Hashed, because it becomes a file's name.
  const name = `plans-${account === null ? 'local' : v5(account, v5.URL)}`;
  let store = opened.get(name);
  if (!store) opened.set(name, (store = openStore(name)));
  return store;
}
