import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';
import { refuse } from '../plan/refusal';
import { decode, type TextPiece } from '../text';

const MEGABYTE = 1024 * 1024;
/** A sheet's XML is some three times as long as the same rows in CSV. */
const MAX_UNPACKED_MB = 300;
/** Real sheets pack to a tenth or a thirtieth. Small parts do no harm at any ratio. */
const BOMB = { ratio: 200, bytes: 10 * MEGABYTE };
/** Deflate expands at most a thousandfold, so this bounds what one step unpacks. */
const PACKED_PIECE = 8 * 1024;

export const isZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2]! < 8;

function orDamaged(unpack: () => unknown): void {
  try {
    unpack();
  } catch {
    refuse({ code: 'damaged_zip' });
  }
}

/** Excel takes a part's name in any case. */
const keyOf = (name: string) => name.toLowerCase().replaceAll('\\', '/').replace(/^\//, '');

/** A zip file, whose parts are unpacked piece by piece as they are read, and never past their declared size. */
export class Archive {
  private readonly parts = new Map<string, UnzipFileInfo>();
  private unpacked = 0;

  constructor(private readonly bytes: Uint8Array) {
    const filter = (part: UnzipFileInfo) => {
      // A directory that lists more parts than it has room for would be read on for minutes.
      if (part.name === '') throw new RangeError('No name');
      this.parts.set(keyOf(part.name), part);
      return false;
    };
    orDamaged(() => unzipSync(bytes, { filter }));
  }

  has(name: string): boolean {
    return this.parts.has(keyOf(name));
  }

  /** A part that is XML. */
  text(name: string): Iterable<TextPiece> {
    const part = this.parts.get(keyOf(name)) ?? refuse({ code: 'damaged_zip' });
    const { size, originalSize } = part;
    if (originalSize > BOMB.bytes && originalSize > size * BOMB.ratio) refuse({ code: 'zip_bomb' });
    if (originalSize > MAX_UNPACKED_MB * MEGABYTE) refuse({ code: 'unpacks_too_large', megabytes: MAX_UNPACKED_MB });
    return decode(this.unpack(part), originalSize, 'utf-8');
  }

  private *unpack({ name, originalSize }: UnzipFileInfo): Generator<Uint8Array> {
    const { bytes } = this;
    const ready: Uint8Array[] = [];
    let ended = false;
    const unzip = new Unzip((file) => {
      if (file.name !== name) return;
      file.ondata = (error, chunk, final) => {
        if (error) throw error;
        ready.push(chunk);
        ended ||= final;
      };
      file.start();
    });
    unzip.register(UnzipInflate);

    let length = 0;
    for (let at = 0; !ended; at += PACKED_PIECE) {
      if (at >= bytes.length) refuse({ code: 'damaged_zip' });
      orDamaged(() => unzip.push(bytes.subarray(at, at + PACKED_PIECE), at + PACKED_PIECE >= bytes.length));
      for (const chunk of ready.splice(0)) {
        length += chunk.length;
        this.unpacked += chunk.length;
        if (length > originalSize) refuse({ code: 'zip_bomb' });
        if (this.unpacked > 2 * MAX_UNPACKED_MB * MEGABYTE) refuse({ code: 'zip_bomb' });
        yield chunk;
      }
    }
  }
}
