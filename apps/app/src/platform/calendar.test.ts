// Jest cannot change its time zone, so the cases that depend on one are here.
import { fromIso, toIso } from '@team-gantt/core/model/day';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

async function allDayEventOn(OS, zone, startDate, endDate) {
  vi.stubEnv('TZ', zone);
  vi.resetModules();
  vi.doMock('react-native', () => ({ Platform: { OS } }));
  vi.doMock('expo-calendar', () => ({
    EventStatus: { CANCELED: 'canceled' },
    listEvents: async () => [{ id: 'a', title: 'Leave', allDay: true, startDate, endDate }],
  }));
  const { calendarSource } = await import('./calendar');
  const [event] = await calendarSource.events(['1'], {
    firstDay: fromIso('2019-01-01'),
    lastDay: fromIso('2026-12-31'),
  });
  return [toIso(event.firstDay), toIso(event.lastDay)];
}

test.each(['Europe/Berlin', 'America/New_York'])("Android's UTC midnights are one day in %s", async (zone) => {
  const days = await allDayEventOn('android', zone, '2026-09-01T00:00:00.000Z', '2026-09-02T00:00:00.000Z');
  expect(days).toEqual(['2026-09-01', '2026-09-01']);
});

test("iOS's local midnight to 23:59:59 is one day at UTC+2", async () => {
  const days = await allDayEventOn('ios', 'Europe/Athens', '2019-01-11T22:00:00.000Z', '2019-01-12T21:59:59.000Z');
  expect(days).toEqual(['2019-01-12', '2019-01-12']);
});
