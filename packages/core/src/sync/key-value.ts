/** A key and the value that it must still hold for a write to go through; undefined means absent. */
export interface Expectation {
  key: string;
  value: string | undefined;
}

/** The device's durable storage. Every call is one transaction, and rejects with a `StorageError`. */
export interface KeyValueStore {
  /** All entries whose key starts with one of the prefixes, from one snapshot, in key order within each prefix. */
  read(prefixes: readonly string[]): Promise<Map<string, string>>;
  keys(prefix: string): Promise<string[]>;
  /** Writes all entries (null deletes) or none. Resolves to false if the expectation did not hold. */
  write(entries: ReadonlyMap<string, string | null>, expected?: Expectation): Promise<boolean>;
  /** Calls back after another tab has written. Returns how to stop. */
  onOutsideWrite(listener: () => void): () => void;
}

/** `newer`: a later release wrote the store, and this one must not touch it. */
export type StorageFailure = 'full' | 'failed' | 'newer';

export class StorageError extends Error {
  constructor(
    readonly failure: StorageFailure,
    cause?: unknown,
  ) {
    super(`Storage error: ${failure}`, { cause });
  }
}

export const failureOf = (error: unknown): StorageFailure => (error instanceof StorageError ? error.failure : 'failed');

/** Sorts after every key that starts with the prefix. Keys are ASCII. */
export const prefixEnd = (prefix: string): string => `${prefix}\x7f`;
