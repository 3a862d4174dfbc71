export type Bytes = Uint8Array<ArrayBuffer>;

/** An address that an `Image` can draw, until it is released. */
export interface Shown {
  uri: string;
  release(this: void): void;
}

export interface PutRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}

/** Files on the device. A key is made of letters, digits, `-` and `_`. */
export interface BlobStore {
  /** Whole or not at all. Rejects with a `StorageError`. */
  write(key: string, bytes: Bytes): Promise<void>;
  read(key: string): Promise<Bytes | null>;
  show(key: string): Promise<Shown | null>;
  /** Sends it as the body of a PUT. Resolves to null if it is not here, and rejects if no answer comes. */
  put(key: string, request: PutRequest): Promise<{ status: number; body: string } | null>;
  remove(keys: readonly string[]): Promise<void>;
  clear(): Promise<void>;
}
