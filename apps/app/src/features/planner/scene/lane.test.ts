import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LANE_LINES, packLane } from './lane';

it('shows or counts every item on each of its days, and never draws two in one place', () => {
  const spans = fc.array(fc.tuple(fc.integer({ min: -5, max: 35 }), fc.nat(6)), { maxLength: 30 });
  const property = fc.property(spans, (pairs) => {
    const items = pairs.map(([firstDay, more], i) => ({
      key: `${i}`,
      title: '',
      kind: 'event',
      firstDay,
      lastDay: firstDay + more,
    }));
    const { chips, overflow } = packLane(items, { firstDay: 0, lastDay: 30 });
    for (let day = 0; day <= 30; day++) {
      const on = (each) => each.firstDay <= day && day <= each.lastDay;
      const lines = [...chips.filter(on).map((chip) => chip.line), ...(overflow.has(day) ? [LANE_LINES - 1] : [])];
      expect(new Set(lines).size).toBe(lines.length);
      expect(chips.filter(on).length + (overflow.get(day) ?? 0)).toBe(items.filter(on).length);
    }
  });
  fc.assert(property, { seed: 1 });
});
