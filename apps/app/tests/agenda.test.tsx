import { dayOf, localMidnight } from '@team-gantt/core/model/day';
import { deviceCalendar } from './support/calendar';
import { driverOf } from './support/driver';
import { launchApp } from './support/launch';

const MEMORIAL_DAY = dayOf(2027, 5, 31);
const at = (day, hours) => new Date(localMidnight(day).getTime() + hours * 3_600_000).toISOString();

/** Starts the app, then takes its screens away so that one part can be rendered alone. */
async function launch() {
  const app = await launchApp({ url: '/calendar-access', now: localMidnight(MEMORIAL_DAY - 1).getTime() });
  await app.cleanupAsync();
  return app;
}

/** Shows one of the calendar's sheets over a plan with an open and a finished task, both ending on Memorial Day. */
async function show(name, props) {
  deviceCalendar.permission = 'granted';
  deviceCalendar.events = [
    { id: 'a', title: 'Night train', startDate: at(MEMORIAL_DAY, 22), endDate: at(MEMORIAL_DAY, 31) },
  ];
  const app = await launch();
  const dates = { start: '2027-05-28', end: '2027-05-31' };
  const tasks = [
    { title: 'Plaster', progress: 25, ...dates },
    { title: 'Strip out', progress: 100, ...dates },
  ];
  const { replica } = require('@/data/replica');
  const { Kitchen: projectId, Plaster: taskId } = require('@team-gantt/core/testing/projects').addProject(replica, {
    name: 'Kitchen',
    holidayRegion: 'US',
    tasks,
  });

  const { createElement } = require('react');
  const sheet = createElement(require(`../src/features/calendar/${name}`).default, { day: MEMORIAL_DAY, ...props });
  const host = createElement(require('@/ui/layers/Layer').LayerHost, null, sheet);
  const screen = app.render(createElement(require('@lingui/react').I18nProvider, require('@/i18n/setup'), host));
  await app.wait(500);
  return { screen, ...driverOf({ ...app, screen }), projectId, taskId };
}

test("the agenda lists a day's holiday, events and unfinished tasks, and opens a task", async () => {
  const onClose = jest.fn();
  const { screen, press, projectId, taskId } = await show('DayAgenda', { onClose });
  expect(screen.getByText('Memorial Day')).toBeTruthy();
  expect(screen.getByText(/From 10:00\sPM, until Jun 1/)).toBeTruthy();
  expect(screen.queryByText('Strip out')).toBeNull();

  await press('Next day');
  expect(screen.getByText(/Until 7:00\sAM, from May 31/)).toBeTruthy();
  await press('Next day');
  expect(screen.getByText('A clear day')).toBeTruthy();

  await press('Previous day');
  await press('Previous day');
  await press(/Plaster/);
  expect(onClose).toHaveBeenCalled();
  expect(require('@/data/panel').usePanel.getState()).toEqual({ kind: 'task', projectId, taskId });
  expect(require('@/data/reveal').useRevealRequest.getState()).toEqual({ projectId, taskId });
});

test('the month calendar says what its marks mean, and gives the day that is picked', async () => {
  const onPick = jest.fn();
  const { screen, press } = await show('MonthCalendar', { onPick, onClose: () => {} });
  expect(screen.getByLabelText('Monday, May 31, 2027, 1 event, 1 task due, Memorial Day')).toBeTruthy();
  await press('Tuesday, June 1, 2027, 1 event');
  expect(onPick).toHaveBeenCalledWith(MEMORIAL_DAY + 1);
});

test('holidays that fail to load show none, and arrive on a later try', async () => {
  const { renderHook, wait } = await launch();
  jest.spyOn(require('@/platform/holiday-files').holidayFiles, 'country').mockRejectedValueOnce(new Error('Offline'));
  const { useHolidays } = require('@/data/holidays');
  const { result, rerender } = renderHook(() => useHolidays(['GB-SCT', 'XX']));
  await wait(0);
  expect(result.current.size).toBe(0);

  await wait(20_000);
  const loaded = result.current;
  expect([...loaded.keys()]).toEqual(['GB-SCT']);
  expect(loaded.get('GB-SCT').get(dayOf(2027, 11, 30))).toBe('St Andrew’s Day');
  rerender();
  expect(result.current).toBe(loaded);
});
