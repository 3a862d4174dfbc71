import { openPlanner } from './support/planner';

test('a screen reader moves, resizes and reorders a bar, whose row grows with the text size', async () => {
  const { screen, fireEvent, act, wait, bar, titles } = await openPlanner({
    tasks: [{ title: 'A' }, { title: 'B', start: '2027-06-03' }],
  });
  for (const [label, heard] of [
    ['Move a day later', 'Moved 1 day later.'],
    ['End a day later', 'Now takes 2 days.'],
    ['Move up', 'Moved “B”.'],
    ['Move up', 'This row cannot be changed that way.'],
  ]) {
    const { name } = bar('B').props.accessibilityActions.find((action) => action.label === label);
    fireEvent(bar('B'), 'accessibilityAction', { nativeEvent: { actionName: name } });
    await wait(10);
    expect(screen.getByText(heard)).toBeOnTheScreen();
  }
  expect(bar('B')).toHaveAccessibleName(/^B, Jun 4, 2027 to Jun 5, 2027, 0% complete, 3 days left/);
  expect(titles()).toEqual(['B', 'A']);

  const { Dimensions } = require('react-native');
  await act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));
  expect(bar('B')).toHaveStyle({ height: 46 });
  expect(screen.getByText('B')).toHaveStyle({ fontSize: 28 });
});
