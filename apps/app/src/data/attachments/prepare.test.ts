import { LIMITS } from '@team-gantt/core/model/limits';
import { attachment } from '@team-gantt/core/model/posts';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { cleanName, prepare } from './prepare';

const MB = 1024 * 1024;
const [JPEG, PNG, HEIC] = ['\xff\xd8\xff\xe1', '\x89PNG\r\n\x1a\n', '\0\0\0\x18ftypheic'];

function picked(name, head, { size = 100, mime = '', drawn = 50 } = {}) {
  const content = Buffer.alloc(size);
  content.write(head, 'latin1');
  return {
    name,
    mime,
    size,
    read: vi.fn(async (start, end) => content.subarray(start, end)),
    redraw: async (_format, edge) => ({ bytes: new Uint8Array(drawn), width: edge, height: 1 }),
  };
}
const factsOf = async (file) => (await prepare(file)).facts;

test('an image is known by its bytes, and scaled before its size is checked', async () => {
  expect(await factsOf(picked('scan.pdf', JPEG, { size: 21 * MB, mime: 'application/pdf' }))).toEqual({
    name: 'scan.pdf.jpg',
    mime: 'image/jpeg',
    bytes: 50,
    width: 2048,
    height: 1,
  });
  expect(await factsOf(picked('IMG_1.HEIC', HEIC))).toMatchObject({ name: 'IMG_1.jpg', mime: 'image/jpeg' });
  expect(await factsOf(picked('Logo.PNG', PNG))).toMatchObject({ name: 'Logo.PNG', mime: 'image/png' });
  expect(await prepare(picked('noise.png', PNG, { drawn: 21 * MB }))).toBe('too_large');
});

test('a GIF keeps moving unless it must be scaled', async () => {
  expect(await factsOf(picked('a.gif', 'GIF89a\0\x08\x10\0'))).toMatchObject({
    mime: 'image/gif',
    bytes: 100,
    height: 16,
  });
  expect(await factsOf(picked('a.gif', 'GIF89a\x01\x08\x10\0'))).toMatchObject({ name: 'a.png', bytes: 50 });
});

test('an image that cannot be drawn is never sent with its metadata', async () => {
  expect(await prepare({ ...picked('a.heic', HEIC), redraw: () => Promise.reject(new Error()) })).toBe(
    'unreadable_image',
  );
});

test('other files go as they are, and one past the limit is refused unread', async () => {
  const svg = picked('a.svg', '<svg', { mime: 'image/svg+xml', size: LIMITS.attachmentBytes });
  expect(await factsOf(svg)).toEqual({ name: 'a.svg', mime: 'image/svg+xml', bytes: LIMITS.attachmentBytes });
  for (const mime of ['image/png', '', 'text/plain; x'])
    expect((await factsOf(picked('a.png', '<html>', { mime }))).mime).toBe('application/octet-stream');
  const film = picked('a.mov', '', { size: LIMITS.attachmentBytes + 1 });
  expect([await prepare(film), film.read.mock.calls]).toEqual(['too_large', [[0, 32]]]);
});

test('any name becomes one that a post takes, and keeps its true ending', () => {
  expect(cleanName('<b>a</b>\u202egnp.exe')).toBe('<b>a</b>gnp.exe');
  expect(cleanName(`${'😀'.repeat(300)}.pdf`)).toMatch(/^😀{238}…😀{12}\.pdf$/u);
  const unit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const names = fc.string({ unit: fc.oneof(unit, fc.constantFrom(' ', '\0', '\ud83d')), maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(names, (name) => attachment.shape.name.safeParse(cleanName(name)).success),
    { seed: 1 },
  );
});
