import { launchApp } from './support/launch';
import { breakDisk, freeDisk } from './support/sqlite';

// These stand in for the browser, the only place where the banner shows. e2e/pwa.spec.ts runs the real worker.
const mockUpdates = { watch: jest.fn(), apply: jest.fn() };
const mockRequestLastingStorage = jest.fn();
jest.mock('@/platform/updates', () => ({ updates: mockUpdates }));
jest.mock('@/platform/lasting-storage', () => ({ requestLastingStorage: mockRequestLastingStorage }));
beforeEach(() => jest.clearAllMocks());

const skipTour = async () => require('@/data/tour').finishTour();

async function addPlan(act) {
  const { replica, newId } = require('@/data/replica');
  const projectId = newId();
  await act(async () => {
    replica.mutate('createProject', {
      id: projectId,
      name: 'Roof',
      color: 'blue',
      holidayRegion: 'US',
      sortIndex: 'a0',
    });
    await replica.saved();
  });
  return replica;
}

test('lasting storage is asked for once there is a plan to keep', async () => {
  const { act } = await launchApp({ prepare: skipTour });
  expect(mockRequestLastingStorage).not.toHaveBeenCalled();
  await addPlan(act);
  expect(mockRequestLastingStorage).toHaveBeenCalledTimes(1);
});

test('Reload waits until every edit is saved', async () => {
  const { screen, fireEvent, act, waitFor } = await launchApp({ prepare: skipTour });
  breakDisk();
  const replica = await addPlan(act);
  const [onReady] = mockUpdates.watch.mock.lastCall;
  act(onReady);

  fireEvent.press(screen.getByRole('button', { name: 'Reload' }));
  await screen.findByText(/so the app did not reload/);
  expect(mockUpdates.apply).not.toHaveBeenCalled();

  freeDisk();
  fireEvent.press(screen.getByRole('button', { name: 'Reload' }));
  await waitFor(() => expect(mockUpdates.apply).toHaveBeenCalledTimes(1));
  expect(replica.unsaved).toBe(0);
});
