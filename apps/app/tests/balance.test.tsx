import { deviceCalendar } from './support/calendar';
import { DAY_WIDTH, openPlanner } from './support/planner';

const tasks = ['Tile', 'Paint', 'Clean'].map((title) => ({ title, start: '2027-06-01', end: '2027-06-03' }));

test('a drag names my all-day event; a long press selects; the selection is assigned and found', async () => {
  const midnight = (day) =>
    new Date(require('react-native').Platform.OS === 'android' ? Date.UTC(2027, 5, day) : new Date(2027, 5, day));
  deviceCalendar.permission = 'granted';
  deviceCalendar.events = [
    { id: 'a', title: 'Leave', allDay: true, startDate: midnight(5).toISOString(), endDate: midnight(6).toISOString() },
  ];
  const { screen, act, fireEvent, finger, wait, press, titles, bar } = await openPlanner({ tasks });
  const { replica } = require('@/data/replica');
  const [project] = replica.state.projects();
  const ana = require('@team-gantt/core/testing/projects').nextId();

  await finger.press('Tile');
  await finger.moveBy(2 * DAY_WIDTH, 0);
  expect(await screen.findByText('Falls on Leave')).toBeOnTheScreen();
  await finger.release();

  const members = [
    { userId: replica.userId, name: 'Zoe', role: 'owner', status: 'accepted' },
    { userId: ana, name: 'Ana', role: 'member', status: 'accepted' },
  ];
  const rows = { ...require('@team-gantt/core/state/rows').noRows(), projects: [{ ...project, members }] };
  await act(() => replica.record(() => ({ rows })));

  await finger.press('Paint');
  await wait(400);
  await finger.release();
  await press('Select', 'menuitem');
  await finger.press('Clean');
  await finger.release();
  expect(bar('Clean').props['aria-label']).toMatch(/, selected$/);
  await press('Assign');
  fireEvent.press(await screen.findByText('Ana'));
  expect(await screen.findByText('Assigned 2 tasks to Ana.')).toBeOnTheScreen();
  await press('Stop selecting');

  await press('Find a task');
  await press('Filter');
  await press('Group by person', 'menuitem');
  expect(bar('Ana').props['aria-label']).toBe('Ana, 2 tasks, 2 overlapping');
  fireEvent.changeText(screen.getByRole('searchbox'), 'PAÏ');
  expect(titles()).toEqual(['Paint']);
});
