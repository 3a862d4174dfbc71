import { dayOf, toIso } from '@team-gantt/core/model/day';
import { touches } from '@team-gantt/core/model/events';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EventPages } from './event-pages';

const always = () => true;
const year = (number) => ({ firstDay: dayOf(number, 1, 1), lastDay: dayOf(number, 12, 31) });

function recordingPages() {
  const asked = [];
  const pages = new EventPages(async ({ firstDay }) => {
    asked.push(toIso(firstDay));
    return [];
  });
  return { asked, pages };
}

test('a range has each event that touches it once, in order of first day', async () => {
  const span = fc
    .tuple(fc.nat(900), fc.nat(300))
    .map(([firstDay, length]) => ({ firstDay, lastDay: firstDay + length }));
  await fc.assert(
    fc.asyncProperty(fc.array(span), span, async (spans, range) => {
      const all = spans.map((days, index) => ({ ...days, key: String(index), allDay: true, start: 0, end: 0 }));
      const within = (days) => all.filter((event) => touches(event, days));
      const pages = new EventPages(async (quarter) => within(quarter));
      expect(pages.known(range)).toBeNull();
      const found = await pages.events(range, always);
      expect(pages.known(range)).toEqual(found);
      expect(found.map(({ key }) => key).sort()).toEqual(
        within(range)
          .map(({ key }) => key)
          .sort(),
      );
      expect(found.every((event, index) => index === 0 || found[index - 1].firstDay <= event.firstDay)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('a quarter is read once, until years of others have pushed it out', async () => {
  const { asked, pages } = recordingPages();
  await pages.events(year(2026), always);
  await pages.events({ firstDay: dayOf(2026, 11, 5), lastDay: dayOf(2027, 1, 5) }, always);
  expect(asked).toEqual(['2026-01-01', '2026-04-01', '2026-07-01', '2026-10-01', '2027-01-01']);

  for (const number of [2030, 2031, 2032, 2033, 2034, 2035, 2026]) await pages.events(year(number), always);
  expect(asked.filter((day) => day === '2026-01-01')).toHaveLength(2);
});

test('reading stops once the view has moved on', async () => {
  const { asked, pages } = recordingPages();
  expect(await pages.events(year(2026), () => false)).toBeNull();
  expect(asked).toEqual(['2026-01-01']);
});
