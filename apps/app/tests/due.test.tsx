import { Platform } from 'react-native';
import { launchApp } from './support/launch';
import { system } from './support/notifications';
import { openPlanner } from './support/planner';
import { androidWidget, iosWidget } from './support/widgets';

const isIos = Platform.OS === 'ios';
const june = (day, hour = 0, minute = 0) => new Date(2027, 5, day, hour, minute).getTime();
const home = async (at, scheme) =>
  isIos ? iosWidget('NextDue', 'systemSmall', at, scheme) : androidWidget(at, scheme);
const lock = (at, family = 'accessoryCircular') => iosWidget('DueToday', family, at);

const TASKS = [
  { title: 'Paint', start: '2027-06-03' },
  { title: 'Order', start: '2027-06-01', progress: 50 },
  { title: 'Done', start: '2027-05-30', progress: 100 },
  { title: 'Tile', start: '2027-06-02' },
  { title: 'Wire', start: '2027-06-02' },
];

test('widgets and reminders follow the plan, turn at midnight without the app, open tasks, and clear', async () => {
  const app = await openPlanner({ tasks: TASKS });
  await app.wait(1500);
  const before = await home(june(2, 23, 59));
  expect(before.texts).toEqual(['Up next', 'Order', '1 day overdue', 'Tile', 'Due today', 'Wire', 'Due today']);
  const after = await home(june(3), 'dark');
  expect(after.texts).toEqual(['Up next', 'Order', '2 days overdue', 'Tile', '1 day overdue', 'Wire', '1 day overdue']);
  expect([before.ground, after.ground]).toEqual(['#ffffff', '#14161b']);
  expect((await home(june(40))).texts).toEqual(['Up next', 'Open Team Gantt to update.']);
  if (isIos) {
    expect(iosWidget('NextDue', 'systemMedium', june(2, 12))).toEqual(before);
    expect(lock(june(2, 23, 59))).toMatchObject({ texts: ['2', 'Today'], url: 'teamgantt://open?to=today' });
    expect(lock(june(3), 'accessoryRectangular')).toMatchObject({
      texts: ['1 task due today', 'Paint'],
      url: expect.stringContaining('to=task'),
    });
    expect(lock(june(4), 'accessoryInline').texts).toEqual(['Nothing due today']);
    // Before any entry, iOS draws a placeholder from no props.
    expect([lock(0).texts, (await home(0)).texts]).toEqual([[], []]);
  }

  // Nothing has asked yet. Today's nine o'clock has passed.
  expect(system.permission).toBe('undetermined');
  await app.press('My Page');
  await app.press('Notifications');
  await app.press('Turn on notifications');
  await app.wait(1500);
  expect([...system.pending.values()]).toMatchObject([{ title: 'Due today', body: 'Paint', at: new Date(june(3, 9)) }]);
  await app.press(/^Remind me at/);
  await app.press(/^6:00.PM/, 'option');
  await app.wait(1500);
  expect([...system.pending.values()]).toMatchObject([
    { title: 'Due today', at: new Date(june(3, 18)) },
    { title: '2 tasks due today', body: 'Tile\nWire', data: { to: 'today' } },
  ]);

  // A tap on the widget starts the app.
  const { screen, act, fireEvent, wait, getPathname } = await launchApp({
    url: before.links[1].replace('teamgantt:/', ''),
    now: june(2, 13),
  });
  await screen.findByDisplayValue('Tile');
  expect(getPathname()).toBe('/');
  const { projectId, taskId } = require('@/data/panel').usePanel.getState();
  await act(async () => {
    require('@/data/panel').closePanel();
    await require('@/data/mutate').mutate('editTasks', {
      projectId,
      update: [{ id: taskId, fields: { progress: 100 } }],
    });
  });
  await wait(1500);
  expect((await home(june(2, 13))).texts).not.toContain('Tile');
  expect(system.pending.get('due-2027-06-02').body).toBe('Wire');

  await act(async () => require('expo-router').router.navigate('/open?to=today'));
  await screen.findByText('1 task due today');
  await act(async () => fireEvent.press(screen.getByText('Wire')));
  await screen.findByDisplayValue('Wire');

  await act(() => require('@/data/device-data').runResetJobs());
  expect((await home(june(2, 13))).texts).toEqual(['Up next', 'Nothing is due.']);
  expect(system.pending.size).toBe(0);
});
