/**
 * A stream of bytes as chunks of XChaCha20-Poly1305. A chunk's nonce holds its number and whether it is the last, and
 * its tag covers the header, so no chunk can be changed, moved, dropped or added unnoticed.
 */
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { unreadable } from './failure';
import { HEADER_BYTES, keyFor, nonceStartOf } from './header';

export const CHUNK_BYTES = 256 * 1024;
const TAG_BYTES = 16;
export const SEALED_BYTES = CHUNK_BYTES + TAG_BYTES;

/** A file that is read by slices. */
export interface Slices {
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

function cipherOf(key: Uint8Array, header: Uint8Array, index: number, isLast: boolean) {
  const nonce = new Uint8Array(24);
  nonce.set(nonceStartOf(header));
  new DataView(nonce.buffer).setUint32(16, index);
  nonce[23] = Number(isLast);
  return xchacha20poly1305(key, nonce, header);
}

/** The whole file, in pieces. Each of `parts` is used up before the next is asked for. */
export async function* seal(key: Uint8Array, header: Uint8Array, parts: AsyncIterable<Uint8Array>) {
  const chunk = new Uint8Array(CHUNK_BYTES);
  let [index, filled] = [0, 0];
  yield header;
  for await (const part of parts) {
    for (let at = 0; at < part.length;) {
      if (filled === CHUNK_BYTES) {
        yield cipherOf(key, header, index++, false).encrypt(chunk);
        filled = 0;
      }
      const piece = part.subarray(at, at + CHUNK_BYTES - filled);
      chunk.set(piece, filled);
      filled += piece.length;
      at += piece.length;
    }
  }
  yield cipherOf(key, header, index, true).encrypt(chunk.subarray(0, filled));
}

export interface Opened extends Slices {
  read(start: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Checks the chunks before the offset that no read has checked yet. */
  verify(end: number): Promise<void>;
}

/** The content of a sealed file. Each read checks the chunks that it touches. Throws `UnreadableBackup`. */
export async function unseal(file: Slices, passphrase: string, onProgress?: (done: number) => void): Promise<Opened> {
  const header = await file.read(0, Math.min(HEADER_BYTES, file.size));
  const key = await keyFor(header, passphrase, onProgress);
  const count = Math.max(1, Math.ceil((file.size - HEADER_BYTES) / SEALED_BYTES));
  let held: { index: number; bytes: Uint8Array } | undefined;
  let verified = 0;

  async function chunkAt(index: number): Promise<Uint8Array> {
    if (held?.index === index) return held.bytes;
    const start = HEADER_BYTES + index * SEALED_BYTES;
    const sealed = await file.read(start, Math.min(start + SEALED_BYTES, file.size));
    try {
      held = { index, bytes: cipherOf(key, header, index, index === count - 1).decrypt(sealed) };
    } catch {
      return unreadable('undecryptable');
    }
    if (index === verified) verified++;
    return held.bytes;
  }

  // The last chunk shows a wrong passphrase or a cut at once, and vouches for the size.
  await chunkAt(count - 1);
  const size = file.size - HEADER_BYTES - count * TAG_BYTES;
  return {
    size,
    async read(start, end) {
      if (end > size) unreadable('undecryptable');
      const bytes = new Uint8Array(end - start);
      for (let at = start; at < end;) {
        const from = at % CHUNK_BYTES;
        const piece = (await chunkAt((at - from) / CHUNK_BYTES)).subarray(from, from + end - at);
        bytes.set(piece, at - start);
        at += piece.length;
      }
      return bytes;
    },
    async verify(end) {
      for (let index = verified; index * CHUNK_BYTES < end; index++) await chunkAt(index);
    },
  };
}
