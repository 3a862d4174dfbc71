import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import type { Encoding } from './encodings';

export interface TextPiece {
  text: string;
  /** How much of the whole has come with it. */
  share: number;
}

const PIECE_BYTES = 64 * 1024;

function* piecesOf(bytes: Uint8Array): Generator<Uint8Array> {
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) yield bytes.subarray(at, at + PIECE_BYTES);
}

/** `size` bytes as text, less the byte-order mark. Those that the encoding does not have come out as U+FFFD. */
export function* decode(chunks: Iterable<Uint8Array>, size: number, encoding: Encoding): Generator<TextPiece> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  let done = 0;
  for (const chunk of chunks) {
    for (const piece of piecesOf(chunk)) {
      decoder ??= new TextDecoder(getBOMEncoding(piece) ?? encoding);
      done += piece.length;
      yield { text: decoder.decode(piece, { stream: true }), share: done / size };
    }
  }
  yield { text: decoder?.decode() ?? '', share: 1 };
}

/** A copy to keep. V8 cuts a substring as a view, which would hold all of its piece of the file in memory. */
export const detached = (text: string): string => text && ` ${text}`.slice(1);
