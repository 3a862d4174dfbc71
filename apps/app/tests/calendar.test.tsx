import { dayOf, localMidnight, toIso } from '@team-gantt/core/model/day';
import { deviceCalendar } from './support/calendar';
import { launchApp } from './support/launch';

const FROM_SEPTEMBER = { firstDay: dayOf(2026, 9, 1), lastDay: dayOf(2026, 12, 31) };
const HOUR = 3_600_000;

/** In the zone that the tests run in, which is the phone's. */
const at = (month, day, hours) =>
  new Date(localMidnight(dayOf(2026, month, day)).getTime() + hours * HOUR).toISOString();
const meeting = (title, month, day, more = {}) => ({
  id: title,
  title,
  startDate: at(month, day, 9),
  endDate: at(month, day, 10),
  ...more,
});

/** Opens Calendar access, and watches the events as the timeline does. */
async function launch() {
  const app = await launchApp({ url: '/calendar-access' });
  const { createElement } = require('react');
  const { useEvents } = require('@/data/calendar');
  const seen = { events: [] };
  function Watcher({ range }) {
    seen.events = useEvents(range);
    return null;
  }
  const watcher = await app.act(async () =>
    require('react-test-renderer').create(createElement(Watcher, { range: FROM_SEPTEMBER })),
  );
  await app.wait(10);

  return {
    ...app,
    seen,
    chips: () => seen.events.map(({ title, firstDay, lastDay }) => `${title} ${toIso(firstDay)} ${toIso(lastDay)}`),
    titles: () => seen.events.map(({ title }) => title),
    async scrollTo(range) {
      await app.act(async () => watcher.update(createElement(Watcher, { range })));
      await app.wait(10);
    },
  };
}

test('access is asked for only when the layer is turned on', async () => {
  deviceCalendar.events = [meeting('Dentist', 9, 3)];
  const app = await launch();
  expect(deviceCalendar.timesAsked).toBe(0);
  expect(app.titles()).toEqual([]);
  expect(app.screen.queryByText(/denied/)).toBeNull();

  await app.turn('Show my events', true);
  expect(deviceCalendar.timesAsked).toBe(1);
  expect(app.titles()).toEqual(['Dentist']);

  await app.turn('Show my events', false);
  expect(app.titles()).toEqual([]);
});

describe('events', () => {
  beforeEach(() => {
    deviceCalendar.permission = 'granted';
  });

  test('each occurrence shows once, on its own days, and cancelled ones not at all', async () => {
    // Each system has its own convention for an all-day event.
    const allDay =
      require('react-native').Platform.OS === 'android'
        ? { startDate: '2026-09-01T00:00:00.000Z', endDate: '2026-09-02T00:00:00.000Z' }
        : { startDate: at(9, 1, 0), endDate: at(9, 2, -1 / 3600) };
    deviceCalendar.events = [
      { id: 'a', title: 'Leave', allDay: true, ...allDay },
      // These two cross the edge of a page and of the view.
      meeting('Trip', 9, 29, { endDate: at(10, 2, 12) }),
      meeting('Fair', 8, 30, { endDate: at(9, 2, 12) }),
      meeting('Party', 9, 5, { endDate: at(9, 6, 0) }),
      meeting('Called off', 9, 7, { status: 'canceled' }),
      meeting('Earlier', 8, 31),
      // They share an id.
      meeting('Weekly', 9, 14),
      meeting('Weekly', 9, 21),
    ];

    expect((await launch()).chips()).toEqual([
      'Fair 2026-08-30 2026-09-02',
      'Leave 2026-09-01 2026-09-01',
      'Party 2026-09-05 2026-09-05',
      'Weekly 2026-09-14 2026-09-14',
      'Weekly 2026-09-21 2026-09-21',
      'Trip 2026-09-29 2026-10-02',
    ]);
  });

  test('the list keeps its identity until its events differ', async () => {
    deviceCalendar.events = [meeting('Dentist', 9, 3), meeting('Spring', 4, 1)];
    const app = await launch();
    const first = app.seen.events;
    await app.moveTo('active');
    expect(app.seen.events).toBe(first);

    deviceCalendar.events.push(meeting('Gym', 9, 4));
    await app.moveTo('active');
    expect(app.titles()).toEqual(['Dentist', 'Gym']);
    await app.scrollTo({ firstDay: dayOf(2026, 4, 1), lastDay: dayOf(2026, 6, 30) });
    expect(app.titles()).toEqual(['Spring']);
  });

  test('hidden calendars stay hidden after a restart, even all of them', async () => {
    deviceCalendar.calendars.push({ id: '2', title: 'Work' });
    deviceCalendar.events = [meeting('Dentist', 9, 3), meeting('Review', 9, 4, { calendarId: '2' })];
    await (await launch()).turn('Show Work', false);

    const app = await launch();
    expect(app.titles()).toEqual(['Dentist']);
    await app.turn('Show Personal', false);
    expect(app.titles()).toEqual([]);
  });

  test('a calendar that cannot be read says so, and can be tried again', async () => {
    Object.assign(deviceCalendar, { failing: true, events: [meeting('Dentist', 9, 3)] });
    const app = await launch();
    expect(app.screen.getByText('Your calendar could not be read.')).toBeTruthy();

    deviceCalendar.failing = false;
    await app.press('Try again');
    expect(app.titles()).toEqual(['Dentist']);
  });
});
