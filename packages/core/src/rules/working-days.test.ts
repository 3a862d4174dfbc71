import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toIso } from '../model/day';
import { plainDays } from '../testing/plain-scheduling';
import { day } from '../testing/projects';
import { calendars, JUNE_7 } from '../testing/schedules';
import { weekdayBit, WorkingCalendar } from './working-days';

test('a holiday on a working day is skipped, and one on a day off counts once', () => {
  const calendar = new WorkingCalendar(undefined, [day('2027-12-25'), day('2027-12-27'), day('2027-12-28')]);
  expect(toIso(calendar.add(day('2027-12-24'), 1))).toBe('2027-12-29');
  expect(calendar.count(day('2027-12-20'), day('2027-12-31'))).toBe(8);
});

test('a week from Sunday to Thursday', () => {
  const calendar = new WorkingCalendar([0, 1, 2, 3, 4].reduce((bits, weekday) => bits | weekdayBit(weekday), 0));
  expect(toIso(calendar.onOrAfter(day('2027-06-11')))).toBe('2027-06-13');
});

test('the arithmetic agrees with walking day by day, before 1970 too', () => {
  const days = fc.oneof(fc.integer({ min: JUNE_7 - 20, max: JUNE_7 + 60 }), fc.nat(10));
  fc.assert(
    fc.property(calendars, days, fc.integer({ min: -30, max: 30 }), ({ calendar, works }, date, steps) => {
      const plain = plainDays(works);
      expect([
        calendar.isWorking(date),
        calendar.onOrAfter(date),
        calendar.add(date, steps),
        calendar.count(date, date + steps),
      ]).toEqual([works(date), plain.next(date), plain.add(date, steps), plain.count(date, date + steps)]);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
