/** A backup's content is a series of frames. Each holds some JSON, and a file's holds its bytes too. */
import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import type { Slices } from './cipher';
import { unreadable } from './failure';

const LENGTHS_BYTES = 8;
const NO_BYTES = new Uint8Array(0);

export interface Span {
  start: number;
  end: number;
}

/** The lengths of the JSON and of the bytes, then those two. */
export function frame(value: object, bytes: Uint8Array = NO_BYTES): Uint8Array[] {
  const json = utf8ToBytes(JSON.stringify(value));
  const lengths = new DataView(new ArrayBuffer(LENGTHS_BYTES));
  lengths.setUint32(0, json.length);
  lengths.setUint32(4, bytes.length);
  return [new Uint8Array(lengths.buffer), json, bytes];
}

/** The frame that starts at the offset. Its bytes are left where they are, and the next frame starts at their end. */
export async function frameAt(content: Slices, at: number): Promise<{ value: unknown; bytes: Span }> {
  const lengths = new DataView((await content.read(at, at + LENGTHS_BYTES)).buffer);
  const start = at + LENGTHS_BYTES + lengths.getUint32(0);
  const end = start + lengths.getUint32(4);
  if (end > content.size) unreadable('undecryptable');
  const json = await content.read(at + LENGTHS_BYTES, start);
  try {
    return { value: JSON.parse(bytesToUtf8(json)), bytes: { start, end } };
  } catch {
    return unreadable('undecryptable');
  }
}
