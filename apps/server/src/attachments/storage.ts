import type { Readable } from 'node:stream';

export interface FileKey {
  projectId: string;
  id: string;
}

/** Bytes that have been received whole, but cannot be read yet. */
export interface StagedFile {
  /** Makes them the key's content, durably and all at once. */
  commit(): Promise<void>;
  /** Does nothing after a commit. */
  discard(): Promise<void>;
}

/** Where the bytes of attachments are kept. All nodes of a server must see the same one. */
export interface FileStorage {
  /** Leaves nothing behind if `content` throws. */
  stage(key: FileKey, content: AsyncIterable<Uint8Array>): Promise<StagedFile>;
  read(key: FileKey): Promise<Readable | null>;
  /** Passes over those that are not there. */
  remove(keys: readonly FileKey[]): Promise<void>;
  /** Drops what a crash left staged, if it was last written before that time. */
  dropStaged(before: number): Promise<void>;
}
