import type { KeyValueStore } from '../sync/key-value';

/** A device's storage in memory. Each `open` is a tab; `tell` delivers the news of writes to all of them. */
export function memoryDevice(entries = new Map<string, string>()) {
  const listeners = new Set<() => void>();
  const keys = (prefix: string) => [...entries.keys()].filter((key) => key.startsWith(prefix)).sort();
  const device = {
    entries,
    /** While set, every write fails with it. */
    failure: null as Error | null,
    tell: () => listeners.forEach((listener) => listener()),
    open: (): KeyValueStore => ({
      read: async (prefixes) => new Map(prefixes.flatMap(keys).map((key) => [key, entries.get(key) as string])),
      keys: async (prefix) => keys(prefix),
      async write(changes, expected) {
        if (device.failure) throw device.failure;
        if (expected && entries.get(expected.key) !== expected.value) return false;
        for (const [key, value] of changes) {
          if (value === null) entries.delete(key);
          else entries.set(key, value);
        }
        return true;
      },
      onOutsideWrite(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    }),
  };
  return device;
}
