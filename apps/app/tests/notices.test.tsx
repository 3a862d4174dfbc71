import { openPlanner } from './support/planner';

test('the Paywall names the limit on received tasks, and a notice shows over it only if it came later', async () => {
  const { screen, act, within, wait, press } = await openPlanner({ tasks: [{ title: 'A' }], tier: 'free' });
  const { notify } = require('@/data/notices');
  const { acceptTask } = require('@/features/nearby/receive/accept-task');
  const { nextId } = require('@team-gantt/core/testing/projects');
  const task = { title: 'Roof', description: '', startDate: 20_972, endDate: 20_974, progress: 0 };
  await act(async () => {
    for (let count = 0; count < 50; count++) await acceptTask(nextId(), task, null);
    void acceptTask(nextId(), task, null);
  });
  await wait(100);
  const paywall = within(screen.getByLabelText('Upgrade'));
  expect(paywall.getByText(/^The free plan keeps 50 received tasks/)).toBeOnTheScreen();
  expect(paywall.queryByText('Added to “Received”.')).toBeNull();

  await act(async () => notify({ text: 'Not sent' }));
  expect(paywall.getByText('Not sent')).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});
