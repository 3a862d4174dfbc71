import { Zip, ZipDeflate } from 'fflate';

export interface ZipEntry {
  /** Safe names, from the top folder to the file. */
  path: readonly string[];
  bytes: Uint8Array;
  /** Only text is worth compressing. */
  isText: boolean;
}

const PIECE_BYTES = 256 * 1024;

/** The zip, in pieces. fflate does not write Zip64, so it must stay under 4 GB and 65,535 entries. */
export async function* zipOf(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    written.push(piece);
  });
  for await (const { path, bytes, isText } of entries) {
    // Some readers cannot find the end of a streamed entry that is merely stored.
    const file = new ZipDeflate(path.join('/'), { level: isText ? 6 : 0 });
    zip.add(file);
    for (let at = 0; at === 0 || at < bytes.length; at += PIECE_BYTES) {
      file.push(bytes.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= bytes.length);
      yield* written.splice(0);
    }
  }
  zip.end();
  yield* written;
}
