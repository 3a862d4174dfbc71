export type Chunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

export interface FileKind {
  /** With its extension. Any text will do: it is made safe for every system. */
  name: string;
  mime: string;
}

/**
 * Hands a file to the user: as a download in browsers, through the share sheet on phones. Chunks are written out as
 * they come and must not be changed afterwards. If they throw, nothing is handed over.
 */
export type SaveFile = (file: FileKind, chunks: Chunks) => Promise<void>;

/** Removes the copies that saving has left on the device. */
export type ForgetSavedFiles = () => Promise<void>;

/** How long a copy is kept, since neither a download nor the receiving app says when it has read it. */
export const COPY_LIFE_MS = 10 * 60_000;
