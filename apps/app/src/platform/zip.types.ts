import type { ZipEntry } from '@team-gantt/core/formats/export/zip';

/** As `saveFile`, for a zip of the entries. */
export type SaveZip = (name: string, entries: AsyncIterable<ZipEntry>, signal: AbortSignal) => Promise<void>;

export const ZIP_MIME = 'application/zip';

/** What a zip without the Zip64 extension holds, less room for its index. */
export const ZIP_LIMITS = { bytes: 4e9, entries: 65_000 } as const;
