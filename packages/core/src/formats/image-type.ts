/** Tells images by their first bytes, since a file's name and declared type are anyone's to choose. */

export const HEAD_BYTES = 32;

const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  // oxlint-disable-next-line no-control-regex
  'image/png': /^\x89PNG\r\n\x1a\n/,
  'image/gif': /^GIF8[79]a/,
  'image/webp': /^RIFF.{4}WEBPVP8/s,
  'image/avif': /^.{4}ftyp(?:avi[fs]|mif1(?:.{4})+avif)/s,
  'image/heic': /^.{4}ftyp(?:hei[cmsx]|hev[cx]|m[is]f1)/s,
};

export type ImageType = keyof typeof SIGNATURES;

/** What every device can draw, and what can hold no script. Anything else is only ever offered as a download. */
const PLAIN: readonly string[] = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'] satisfies ImageType[];

export const DOWNLOAD_TYPE = 'application/octet-stream';

export const isPlainImage = (type: string | null): boolean => type !== null && PLAIN.includes(type);

export function imageTypeOf(bytes: Uint8Array): ImageType | null {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
  return (Object.keys(SIGNATURES) as ImageType[]).find((type) => SIGNATURES[type].test(head)) ?? null;
}

/** The type under which these bytes are safe to hand to a browser. */
export function safeTypeOf(bytes: Uint8Array): string {
  const type = imageTypeOf(bytes);
  return type && isPlainImage(type) ? type : DOWNLOAD_TYPE;
}

/** False only where the format or the header rules transparency out. */
export function mayBeTransparent(head: Uint8Array): boolean {
  const type = imageTypeOf(head);
  if (type !== 'image/webp') return type !== 'image/jpeg' && type !== 'image/heic';
  const kind = String.fromCharCode(head[15] ?? 0);
  return kind === 'X' ? ((head[20] ?? 0) & 0x10) !== 0 : kind === 'L';
}

export function gifSize([, , , , , , w0 = 0, w1 = 0, h0 = 0, h1 = 0]: Uint8Array): { width: number; height: number } {
  return { width: w0 + w1 * 256, height: h0 + h1 * 256 };
}
