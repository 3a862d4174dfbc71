import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DOWNLOAD_TYPE, gifSize, imageTypeOf, mayBeTransparent, safeTypeOf } from './image-type';

const bytes = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

test.each([
  ['\xff\xd8\xff\xe1', 'image/jpeg', 'image/jpeg', false],
  ['\x89PNG\r\n\x1a\n', 'image/png', 'image/png', true],
  ['GIF89a', 'image/gif', 'image/gif', true],
  ['RIFF\n\0\0\0WEBPVP8 ', 'image/webp', 'image/webp', false],
  ['RIFF\0\0\0\0WEBPVP8L', 'image/webp', 'image/webp', true],
  ['RIFF\0\0\0\0WEBPVP8X\n\0\0\0\x08', 'image/webp', 'image/webp', false],
  ['RIFF\0\0\0\0WEBPVP8X\n\0\0\0\x18', 'image/webp', 'image/webp', true],
  ['\0\0\0\x18ftypheic\0\0\0\0mif1', 'image/heic', DOWNLOAD_TYPE, false],
  ['\0\0\0\x1cftypmif1\0\0\0\0mif1avif', 'image/avif', DOWNLOAD_TYPE, true],
])('%j is %s', (head, type, served, transparent) => {
  expect([imageTypeOf, safeTypeOf, mayBeTransparent].map((ask) => ask(bytes(head)))).toEqual([
    type,
    served,
    transparent,
  ]);
});

test('markup, sound and film are no images', () => {
  for (const head of ['', 'RIFF\0\0\0\0WAVEfmt ', '\0\0\0\x18ftypmp42', ' GIF89a', '\nGIF89a'])
    expect(imageTypeOf(bytes(head))).toBeNull();
  const markup = fc.string().map((rest) => bytes(`<${rest}`));
  fc.assert(
    fc.property(markup, (head) => safeTypeOf(head) === DOWNLOAD_TYPE),
    { seed: 1 },
  );
});

test("a GIF's size is in its header", () => {
  expect(gifSize(bytes('GIF89a\x40\x01\xf0\0'))).toEqual({ width: 320, height: 240 });
});
