import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { dayOf, toIso } from '../../model/day';
import { daysOf, eventsIn, read, startsOf, vcalendar, vevent } from '../../testing/calendars';

const series = (start, rule, ...lines) => vcalendar(vevent(`DTSTART:${start}`, `RRULE:${rule}`, ...lines));

test.each([
  ['20240229', 'FREQ=YEARLY;COUNT=3', '2024-02-29 2028-02-29 2032-02-29'],
  ['20260131', 'FREQ=MONTHLY;COUNT=3', '2026-01-31 2026-03-31 2026-05-31'],
  ['20260131', 'FREQ=MONTHLY;BYMONTHDAY=-1;UNTIL=20260331', '2026-01-31 2026-02-28 2026-03-31'],
  ['20260130', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1;COUNT=3', '2026-01-30 2026-02-28 2026-03-30'],
  ['20260430', 'FREQ=MONTHLY;BYDAY=MO, TU, WE, TH, FR;BYSETPOS=-1;COUNT=3', '2026-04-30 2026-05-29 2026-06-30'],
  ['20261126', 'freq=yearly;bymonth=11;byday=4th;count=2;', '2026-11-26 2027-11-25'],
  ['20260607', 'FREQ=WEEKLY;BYDAY=WE;COUNT=3', '2026-06-07 2026-06-10 2026-06-17'],
  ['20260607', 'FREQ=WEEKLY;UNTIL=20260606', ''],
  // From RFC 5545.
  ['19970512', 'FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO;COUNT=3', '1997-05-12 1998-05-11 1999-05-17'],
  ['19970519', 'FREQ=YEARLY;BYDAY=20MO;COUNT=3', '1997-05-19 1998-05-18 1999-05-17'],
  ['19970101', 'FREQ=YEARLY;INTERVAL=3;COUNT=4;BYYEARDAY=1,100,200', '1997-01-01 1997-04-10 1997-07-19 2000-01-01'],
  ['19970805', 'FREQ=WEEKLY;INTERVAL=2;COUNT=4;BYDAY=TU,SU;WKST=MO', '1997-08-05 1997-08-10 1997-08-19 1997-08-24'],
  ['19970805', 'FREQ=WEEKLY;INTERVAL=2;COUNT=4;BYDAY=TU,SU;WKST=SU', '1997-08-05 1997-08-17 1997-08-19 1997-08-31'],
])('from %s, %s', async (start, rule, days) => {
  expect(daysOf(await eventsIn(series(start, rule), '1970-01-01', '2199-12-31')).join(' ')).toBe(days);
});

test('rules within a day', async () => {
  const starts = async (rule) => startsOf(await eventsIn(series('20260601T093000Z', rule), '2026-06-01', '2026-06-02'));
  expect(await starts('FREQ=HOURLY;INTERVAL=17')).toEqual(['2026-06-01T09:30', '2026-06-02T02:30', '2026-06-02T19:30']);
  expect(await starts('FREQ=MINUTELY;INTERVAL=20;COUNT=2')).toEqual(['2026-06-01T09:30', '2026-06-01T09:50']);
  expect(await starts('FREQ=DAILY;BYHOUR=17,9;COUNT=3')).toEqual([
    '2026-06-01T09:30',
    '2026-06-01T17:30',
    '2026-06-02T09:30',
  ]);
});

test.each([
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=999999999',
  'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=9;COUNT=2',
  'FREQ=HOURLY;INTERVAL=24;BYHOUR=3',
  'FREQ=YEARLY;INTERVAL=999999999999',
])('%s never matches again, and ends', async (rule) => {
  expect(await eventsIn(series('20260601T090000Z', rule), '1970-01-01', '2199-12-31')).toHaveLength(1);
});

test.each([
  'FREQ=SECONDLY',
  'FREQ=MINUTELY;COUNT=999999999',
  'FREQ=SOMETIMES',
  'COUNT=3',
  'RSCALE=CHINESE;FREQ=YEARLY',
])('%s shows once, with a warning', async (rule) => {
  const text = series('20260601T090000Z', rule, 'SUMMARY:Odd');
  expect(await eventsIn(text, '1970-01-01', '2199-12-31')).toHaveLength(1);
  expect((await read(text)).warnings).toEqual([{ problem: 'repeat', title: 'Odd', position: 1 }]);
});

test('5,000 series from 1970 expand for one week of 2199', async () => {
  const events = Array.from({ length: 5000 }, () =>
    vevent('DTSTART;TZID=Asia/Tokyo:19700101T090000', 'RRULE:FREQ=DAILY'),
  );
  expect(await eventsIn(vcalendar(...events), '2199-06-01', '2199-06-07')).toHaveLength(35_000);
});

const weekday = fc.constantFrom('SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA');
const weekdays = fc.uniqueArray(weekday, { minLength: 1 });
/** The kinds that calendar apps write, which the iterator of ical.js also gets right. */
const commonRule = fc
  .tuple(
    fc.oneof(
      fc.constantFrom('FREQ=DAILY', 'FREQ=WEEKLY', 'FREQ=MONTHLY', 'FREQ=YEARLY'),
      fc.tuple(weekdays, weekday).map(([days, start]) => `FREQ=WEEKLY;BYDAY=${days.join()};WKST=${start}`),
      fc.tuple(fc.constantFrom(1, 2, 4, -1), weekday).map(([nth, day]) => `FREQ=MONTHLY;BYDAY=${nth}${day}`),
    ),
    fc.integer({ min: 1, max: 4 }),
  )
  .map(([rule, interval]) => `${rule};INTERVAL=${interval}`);
const startDay = fc
  .tuple(fc.integer({ min: 2020, max: 2026 }), fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 28 }))
  .map((parts) => dayOf(...parts));
const compact = (day) => toIso(day).replaceAll('-', '');

test('a window has the days that ical.js reaches by walking from the start', async () => {
  await fc.assert(
    fc.asyncProperty(commonRule, startDay, fc.integer({ min: 1, max: 800 }), async (rule, start, later) => {
      const [from, to] = [toIso(start + later), toIso(start + later + 400)];
      const walk = ICAL.Recur.fromString(rule).iterator(ICAL.Time.fromDateString(toIso(start)));
      const expected = [];
      for (let day = String(walk.next()); day <= to; day = String(walk.next())) if (day >= from) expected.push(day);
      expect(daysOf(await eventsIn(series(compact(start), rule), from, to))).toEqual(expected);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('two windows hold what their union does, under the same keys, in any zones', async () => {
  const zone = fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago', 'Australia/Lord_Howe');
  const hours = fc.nat(23).map((hour) => String(hour).padStart(2, '0'));
  await fc.assert(
    fc.asyncProperty(commonRule, startDay, hours, fc.nat(200), zone, zone, fc.nat(99), async (...args) => {
      const [rule, start, hour, length, home, viewer, cut] = args;
      const lines = [`DTSTART;TZID=${home}:${compact(start)}T${hour}0000`, `DURATION:PT${length}H`, `RRULE:${rule}`];
      const between = (from, to) =>
        eventsIn(vcalendar(vevent(...lines)), toIso(start + from), toIso(start + to), viewer);
      const halves = [...(await between(0, cut)), ...(await between(cut + 1, 100))];
      expect([...new Map(halves.map((event) => [event.key, event])).values()]).toEqual(await between(0, 100));
    }),
    { seed: 1, numRuns: 150 },
  );
});
