import fc from 'fast-check';
import { expect, test } from 'vitest';
import { place } from './placement';

const window = { width: 1000, height: 600 };
const size = { width: 240, height: 200 };
const button = (x, y) => ({ x, y, width: 40, height: 40 });

test('a popover opens below its anchor, and turns at the edges', () => {
  expect(place(button(100, 100), size, window)).toMatchObject({ below: true, x: 100, edge: 144 });
  expect(place(button(900, 500), size, window)).toMatchObject({ below: false, x: 700, edge: 104 });
});

test('it never leaves the window', () => {
  const inside = (left, top) => {
    const { x, edge, maxHeight } = place(button(left, top), size, window);
    return x >= 0 && x + size.width <= window.width && maxHeight > 0 && edge + maxHeight <= window.height;
  };
  fc.assert(fc.property(fc.nat(960), fc.nat(560), inside), { seed: 1 });
});
