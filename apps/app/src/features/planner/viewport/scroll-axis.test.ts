import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ScrollAxis } from './scroll-axis';

it('reaches any place of any extent with a scroller of bounded size', () => {
  const move = fc.tuple(fc.integer({ min: -1000, max: 50_000_000 }), fc.constantFrom(900, 70_000, 40_000_000));
  const property = fc.property(fc.array(move, { minLength: 1 }), (moves) => {
    const axis = new ScrollAxis(60_000);
    axis.screen = 900;
    for (const [position, extent] of moves) {
      axis.moveTo(position, extent);
      expect(axis.position).toBe(Math.max(0, Math.min(extent - 900, position)));
      expect(axis.size).toBeLessThanOrEqual(60_000);
      // There is room to scroll on, except at the true ends.
      expect(axis.offset).toBeGreaterThanOrEqual(Math.min(axis.position, 5000));
      expect(axis.size - axis.offset).toBeGreaterThanOrEqual(Math.min(extent - axis.position, 5000));
    }
  });
  fc.assert(property, { seed: 1 });
});
