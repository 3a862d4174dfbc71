import fc from 'fast-check';
import { expect, test } from 'vitest';
import { safeFileName, uniqueNames } from './file-names';

test.each([
  ['設計 1.pdf', '設計 1.pdf'],
  ['../../etc/passwd', '_.._etc_passwd'],
  ['C:\\a\\b.txt', 'C__a_b.txt'],
  ['..', '_'],
  ['.profile', '_.profile'],
  ['NUL.tar.gz', '_NUL.tar.gz'],
  ['notes. ', 'notes'],
  ['photo\u202Egnp.exe', 'photo_gnp.exe'],
  [`${'é'.repeat(300)}.png`, `${'é'.repeat(48)}.png`],
])('%s is saved as %s', (name, safe) => expect(safeFileName(name)).toBe(safe));

test('names in a folder are single steps of a path, short enough, and differ by more than case', () => {
  const name = fc.oneof(
    fc.constantFrom('a.png', 'A.PNG', 'a (2).png', ''),
    fc.string({ unit: 'binary', size: 'large' }),
  );
  fc.assert(
    fc.property(fc.array(name), (wanted) => {
      const names = wanted.map(uniqueNames());
      expect(new Set(names.map((each) => each.toLowerCase())).size).toBe(wanted.length);
      for (const each of names) {
        expect(each).toMatch(/^[^./\\][^/\\]*$/);
        expect(Buffer.byteLength(each)).toBeLessThanOrEqual(255);
      }
    }),
    { seed: 5 },
  );
});
