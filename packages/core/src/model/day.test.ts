import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { statusOf } from '../rules/status';
import { fromIso, isWeekend, LAST_DAY, localDay, localMidnight, startOfWeek, toIso, weekdayOf } from './day';

afterEach(() => vi.unstubAllEnvs());

it.each(['America/Los_Angeles', 'Asia/Shanghai', 'Europe/Berlin', 'America/Santiago', 'Australia/Sydney'])(
  'keeps every day itself in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    for (let day = fromIso('2026-01-01'); day <= fromIso('2026-12-31'); day++)
      expect(localDay(localMidnight(day))).toBe(day);
    expect(toIso(fromIso('2026-07-16') + 1)).toBe('2026-07-17');
    expect(fromIso('2026-03-31') - fromIso('2026-03-27') + 1).toBe(5);
  },
);

it('writes and reads every supported day', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: LAST_DAY }), (day) => fromIso(toIso(day)) === day),
    { seed: 1 },
  );
});

it.each(['2027-02-31', '20226-01-01', '1969-12-31', '2200-01-01', '0027-01-01', '2027-13-01', '2027-6-3'])(
  'refuses %s',
  (text) => {
    expect(fromIso(text)).toBeNull();
  },
);

it('knows the week', () => {
  const wednesday = fromIso('2027-06-02');
  expect(weekdayOf(wednesday)).toBe(3);
  expect([2, 3, 4, 5].map((later) => isWeekend(wednesday + later))).toEqual([false, true, true, false]);
  expect([1, 0, 6].map((start) => toIso(startOfWeek(wednesday, start)))).toEqual([
    '2027-05-31',
    '2027-05-30',
    '2027-05-29',
  ]);
});

it('calls a task overdue only after its last day', () => {
  const task = { startDate: 5, endDate: 10, progress: 50 };
  expect([9, 10, 11].map((today) => statusOf(task, today))).toEqual(['upcoming', 'dueToday', 'overdue']);
  expect(statusOf({ ...task, progress: 100 }, 11)).toBe('done');
});
