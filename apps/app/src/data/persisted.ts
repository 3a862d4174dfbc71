import { t } from '@lingui/core/macro';
import { failureOf, type StorageFailure } from '@team-gantt/core/sync/key-value';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { openStore } from '@/platform/storage';
import { notify } from './notices';

const store = openStore('device');

export interface Persisted<T> {
  /** Holds the defaults until `loaded` resolves. */
  use: UseBoundStore<StoreApi<T>>;
  loaded: Promise<void>;
  /** Shows the values at once. Resolves to null once they are stored, or to why they were not. */
  set(values: Partial<T>): Promise<StorageFailure | null>;
}

/**
 * Small values kept on the device, in step across tabs. Each field has a key of its own, `NAME/1/FIELD`, so two tabs
 * never overwrite each other's fields. The 1 is the format version.
 */
export function persisted<T extends object>(name: string, defaults: T): Persisted<T> {
  const prefix = `${name}/1/`;
  const use = create<T>(() => defaults);
  const unstored = new Map<string, string>();

  async function load() {
    const entries = new Map([...(await store.read([prefix])), ...unstored]);
    const current = use.getState() as Record<string, unknown>;
    const changed = [...entries]
      .map(([key, json]) => [key.slice(prefix.length), json] as const)
      .filter(([field, json]) => JSON.stringify(current[field]) !== json)
      .map(([field, json]) => [field, JSON.parse(json) as unknown]);
    if (changed.length > 0) use.setState(Object.fromEntries(changed) as Partial<T>);
  }
  // With an unreadable store the defaults hold; the plan's store reports the failure.
  const reload = () => load().catch(() => undefined);
  store.onOutsideWrite(() => void reload());

  return {
    use,
    loaded: reload(),
    async set(values) {
      use.setState(values);
      for (const [field, value] of Object.entries(values)) unstored.set(prefix + field, JSON.stringify(value));
      const batch = new Map(unstored);
      try {
        await store.write(batch);
      } catch (error) {
        return failureOf(error);
      }
      for (const [key, json] of batch) if (unstored.get(key) === json) unstored.delete(key);
      return null;
    },
  };
}

/** The setter of what the user chooses, which tells them if it could not be stored. */
export const setterOf =
  <T>(settings: Persisted<T>) =>
  async (values: Partial<T>): Promise<void> => {
    if (await settings.set(values)) notify({ text: t`This setting could not be saved on this device.` });
  };
