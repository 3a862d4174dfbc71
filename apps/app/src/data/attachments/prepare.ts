import {
  DOWNLOAD_TYPE,
  gifSize,
  HEAD_BYTES,
  imageTypeOf,
  isPlainImage,
  mayBeTransparent,
} from '@team-gantt/core/formats/image-type';
import { LIMITS } from '@team-gantt/core/model/limits';
import { attachment, type Attachment } from '@team-gantt/core/model/posts';
import type { Bytes } from '@/platform/blobs.types';
import type { Picked } from '@/platform/media.types';

const IMAGE_EDGE = 2048;
/** The largest image that is opened in order to scale it. */
export const SOURCE_IMAGE_BYTES = 100 * 1024 * 1024;

export type PickProblem = 'too_large' | 'image_too_large' | 'unreadable' | 'unreadable_image';

type Prepared = { facts: Omit<Attachment, 'id'>; bytes: Bytes };

const IMAGE_EXTENSION = /\.(jpe?g|jfif|png|gif|webp|avif|hei[cf])$/i;

/** Without control characters, nor those that would turn the text around and so disguise its extension. */
export function cleanName(name: string): string {
  const letters = Array.from(name.replace(/[\p{Cc}\p{Surrogate}\u202a-\u202e\u2066-\u2069]/gu, '').trim() || 'file');
  const excess = letters.length - LIMITS.fileName;
  // From before its last letters, which say what kind of file it is.
  if (excess > 0) letters.splice(LIMITS.fileName - 17, excess + 1, '…');
  return letters.join('');
}

function named(name: string, format: 'jpeg' | 'png'): string {
  const fits = (format === 'png' ? /\.png$/i : /\.jpe?g$/i).test(name);
  return fits ? name : `${name.replace(IMAGE_EXTENSION, '')}.${format === 'png' ? 'png' : 'jpg'}`;
}

async function asItIs(picked: Picked, extra: Partial<Attachment>): Promise<Prepared> {
  const bytes = await picked.read(0, picked.size);
  const known = attachment.shape.mime.safeParse(picked.mime).success && !isPlainImage(picked.mime);
  const mime = known ? picked.mime : DOWNLOAD_TYPE;
  return { bytes, facts: { name: cleanName(picked.name), mime, bytes: bytes.length, ...extra } };
}

async function read(picked: Picked): Promise<Prepared | PickProblem> {
  const head = await picked.read(0, HEAD_BYTES);
  const type = imageTypeOf(head);
  const withinLimit = picked.size <= LIMITS.attachmentBytes;
  if (!type) return withinLimit ? asItIs(picked, {}) : 'too_large';
  if (type === 'image/gif' && withinLimit) {
    // Drawing it anew would stop it moving, and the format has no place for EXIF.
    const size = gifSize(head);
    const sides = [size.width, size.height];
    if (sides.every((side) => side > 0 && side <= IMAGE_EDGE)) return asItIs(picked, { mime: type, ...size });
  }

  if (picked.size > SOURCE_IMAGE_BYTES) return 'image_too_large';
  const format = mayBeTransparent(head) ? 'png' : 'jpeg';
  // One that cannot be drawn is refused, since as a plain file it would give away where it was taken.
  const fitted = await picked.redraw(format, IMAGE_EDGE).catch(() => null);
  if (!fitted) return 'unreadable_image';
  const { bytes, width, height } = fitted;
  const name = cleanName(named(picked.name, format));
  return { bytes, facts: { name, mime: `image/${format}`, bytes: bytes.length, width, height } };
}

/** What will be sent of a picked file. An image is known by its bytes, wherever it was picked. */
export async function prepare(picked: Picked): Promise<Prepared | PickProblem> {
  const prepared = await read(picked).catch(() => 'unreadable' as const);
  return typeof prepared !== 'string' && prepared.bytes.length > LIMITS.attachmentBytes ? 'too_large' : prepared;
}
