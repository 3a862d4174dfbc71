import { deviceCalendar } from './support/calendar';
import { launchApp } from './support/launch';
import { DAY_WIDTH, openPlanner } from './support/planner';

const ROOF = { title: 'Roof', start: '2027-06-03', end: '2027-06-05' };

test('1: a fresh install shows the tour, and then the empty state', async () => {
  const { screen, press } = await launchApp({ tour: true });
  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
  await press('Skip');
  expect(screen.queryByText('Step 1 of 6')).toBeNull();
  expect(screen.getByRole('button', { name: 'Create your first project' })).toBeOnTheScreen();
});

test('2: a third task on the free plan opens the Paywall and is not created', async () => {
  const { screen, press, titles, writes } = await openPlanner({ tasks: [ROOF, { title: 'Walls' }], tier: 'free' });
  await press('Add');
  await press('New task', 'menuitem');
  expect(await screen.findByRole('button', { name: 'Unlock Starter Pack' })).toBeOnTheScreen();
  await press('Close');
  expect(titles()).toEqual(['Roof', 'Walls']);
  expect(await writes()).toBe(1);
});

test('3: dragging a bar two days moves its task, for good', async () => {
  const { finger, bar } = await openPlanner({ tasks: [ROOF] });
  await finger.press('Roof');
  await finger.moveBy(2 * DAY_WIDTH, 0);
  expect(finger.state).toBe('active');
  await finger.release();
  expect(bar('Roof')).toHaveAccessibleName(/Jun 5, 2027 to Jun 7, 2027/);
  const restarted = await openPlanner();
  expect(restarted.bar('Roof')).toHaveAccessibleName(/Jun 5, 2027 to Jun 7, 2027/);
});

test('4: a dependency loop is rejected', async () => {
  const { screen, finger, press, writes } = await openPlanner({
    tasks: [{ title: 'A', after: ['B'] }, { title: 'B' }],
  });
  await finger.press('B');
  await finger.release();
  await press('Add a dependency');
  await press(/^A\b/, 'option');
  expect(screen.getByText('This would create a loop')).toBeOnTheScreen();
  await press('Save');
  expect(await writes()).toBe(1);
});

test('5: a task that ended yesterday is red and says that it is overdue', async () => {
  const { screen, bar } = await openPlanner({
    tasks: [{ title: 'Late', start: '2027-05-31', end: '2027-06-01', progress: 50 }],
  });
  expect(bar('Late')).toHaveStyle({ borderColor: '#c4261b' });
  expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
});

test('6: with calendar access denied, a banner shows in place of the events, and the tasks still show', async () => {
  const [startDate, endDate] = [10, 11].map((hour) => new Date(2027, 5, 3, hour).toISOString());
  Object.assign(deviceCalendar, { answer: 'denied', events: [{ id: '1', title: 'Dentist', startDate, endDate }] });
  const first = await openPlanner({ tasks: [ROOF] });
  await first.act(() => require('@/data/calendar').requestCalendarAccess());

  const { screen, bar, press, moveTo, see } = await openPlanner();
  expect(screen.getByText(/Calendar access is denied/)).toBeOnTheScreen();
  expect(screen.queryByText('Dentist')).toBeNull();
  expect(bar('Roof')).toBeOnTheScreen();

  // The refusal is taken back in Settings.
  await press('Open Settings');
  expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
  deviceCalendar.permission = 'granted';
  await moveTo('active');
  await see('Dentist');
  expect(screen.queryByText(/Calendar access is denied/)).toBeNull();
});
