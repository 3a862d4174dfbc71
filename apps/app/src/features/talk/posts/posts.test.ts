import fc from 'fast-check';
import { expect, it } from 'vitest';
import { postRows } from './post';
import { textParts } from './text-parts';

const links = (text) => textParts(text).flatMap(({ href }) => href ?? []);

it('links web and mail addresses, without the punctuation around them', () => {
  expect(links('See (https://example.com/a?b=1), example.org. Or ada@example.com!')).toEqual([
    'https://example.com/a?b=1',
    'https://example.org',
    'mailto:ada@example.com',
  ]);
});

it('links nothing that could run or read files', () => {
  expect(links('javascript:alert(1) data:text/html,x file:///etc/hosts ftp://example.com')).toEqual([]);
});

it('keeps every character of the text', () => {
  const pieces = fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl(), fc.constant(' ')));
  fc.assert(
    fc.property(pieces, (each) => {
      expect(
        textParts(each.join(''))
          .map(({ text }) => text)
          .join(''),
      ).toBe(each.join(''));
    }),
    { seed: 4 },
  );
});

it('starts a run at a new author, a pause or a new day', () => {
  const at = (day, hour, minute) => new Date(2027, 5, day, hour, minute).getTime();
  const posts = [
    ['ann', at(3, 9, 0)],
    ['ann', at(3, 9, 4)],
    ['bob', at(3, 9, 5)],
    ['bob', at(3, 23, 59)],
    ['bob', at(4, 0, 0)],
  ].map(([authorId, createdAt]) => ({ authorId, createdAt }));
  expect(postRows(posts).map(({ day, leads }) => [day !== null, leads])).toEqual([
    [true, true],
    [false, false],
    [false, true],
    [false, true],
    [true, true],
  ]);
});
