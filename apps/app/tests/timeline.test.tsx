import { DAY_WIDTH, openPlanner, ROW_HEIGHT } from './support/planner';

const tasks = ['A', 'B', 'C'].map((title) => ({ title, start: '2027-06-01', end: '2027-06-03' }));

test('a swipe up from a bar is left to the scroll view', async () => {
  const { finger, writes } = await openPlanner({ tasks });
  await finger.press('C');
  await finger.moveBy(50, -200);
  expect(finger.state).toBe('failed');
  await finger.release();
  expect(await writes()).toBe(1);
});

test('a long press lifts a row with a tick, and dropping it reorders', async () => {
  const { screen, finger, wait } = await openPlanner({ tasks });
  await finger.press('C');
  await wait(400);
  expect(screen.getByTestId('lifted-row')).toBeOnTheScreen();
  const { selectionAsync, performAndroidHapticsAsync } = require('expo-haptics');
  expect(
    require('react-native').Platform.OS === 'ios' ? selectionAsync : performAndroidHapticsAsync,
  ).toHaveBeenCalledTimes(1);
  await finger.moveBy(0, -2 * ROW_HEIGHT);
  await finger.release();
  expect((await openPlanner()).titles()).toEqual(['C', 'A', 'B']);
});

test('from the right, a drag to the left is later, and scroll offsets count from the far end', async () => {
  const { screen, finger, bar, styleOf } = await openPlanner({ tasks, direction: 'rtl' });
  const days = screen.getByTestId('timeline-days');
  const today = styleOf(screen.getByTestId('today-line')).start + 1;
  const { width } = styleOf(days.findAll((node) => node.type === 'View' && styleOf(node)?.overflow === 'hidden')[0]);
  const { scrollTo } = require('react-native').ScrollView.prototype;
  expect(scrollTo).toHaveBeenCalledWith({ x: width - 390 - (today - 3.5 * DAY_WIDTH), animated: false });

  await finger.press('A');
  await finger.moveBy(-2 * DAY_WIDTH, 0);
  await finger.release();
  expect(bar('A').props['aria-label']).toMatch(/Jun 3, 2027 to Jun 5, 2027/);
});

test('a pinch zooms', async () => {
  const { act, bar } = await openPlanner({ tasks });
  const { handlers } = require('react-native-gesture-handler/jest-utils').getByGestureTestId('timeline-pinch');
  await act(async () => handlers.onChange({ scaleChange: 0.5, focalX: 100 }));
  expect(bar('A')).toHaveStyle({ width: 1.5 * DAY_WIDTH });
});

test('tasks are typed in place, by a screen reader too', async () => {
  const { screen, fireEvent, wait, titles } = await openPlanner({ tasks });
  fireEvent(screen.getByRole('button', { name: 'Add a task to Plan' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  for (const title of ['D', 'E', '']) {
    const field = await screen.findByLabelText('New task title');
    fireEvent.changeText(field, title);
    fireEvent(field, 'submitEditing');
    await wait(10);
  }
  expect(titles()).toEqual(['A', 'B', 'C', 'D', 'E']);
  expect(screen.queryByLabelText('New task title')).toBeNull();
});

test('a task turns overdue at midnight, with no input', async () => {
  const { screen, wait } = await openPlanner({ tasks: [{ title: 'A', start: '2027-06-02', progress: 50 }] });
  expect(screen.getByText('Due today')).toBeOnTheScreen();
  await wait(12 * 3_600_000);
  expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
});
