/** A frame is its length in four bytes, most significant first, and then that many bytes. */
import { MAX_OFFER_BYTES } from './offer';

const HEADER_BYTES = 4;

export const MAX_FRAME_BYTES = MAX_OFFER_BYTES;

export function framed(body: Uint8Array): Uint8Array {
  const frame = new Uint8Array(HEADER_BYTES + body.length);
  new DataView(frame.buffer).setUint32(0, body.length);
  frame.set(body, HEADER_BYTES);
  return frame;
}

/** Cuts a stream into frames, however it was split on the way. It holds one frame at most. */
export class FrameReader {
  private part = new Uint8Array(HEADER_BYTES);
  private filled = 0;
  private inBody = false;

  /** Throws at a length of 0 or over the cap, before any of that frame is kept. */
  *read(chunk: Uint8Array): Generator<Uint8Array> {
    for (let at = 0; at < chunk.length;) {
      const piece = chunk.subarray(at, at + this.part.length - this.filled);
      this.part.set(piece, this.filled);
      this.filled += piece.length;
      at += piece.length;
      if (this.filled < this.part.length) return;

      const { part, inBody } = this;
      const next = inBody ? HEADER_BYTES : new DataView(part.buffer).getUint32(0);
      if (next === 0 || next > MAX_FRAME_BYTES) throw new RangeError(`A frame of ${next} bytes`);
      this.part = new Uint8Array(next);
      this.filled = 0;
      this.inBody = !inBody;
      if (inBody) yield part;
    }
  }
}
