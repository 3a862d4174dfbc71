import { launchApp } from './support/launch';
import { breakDisk, freeDisk } from './support/sqlite';

// These stand in for the browser, the only place where the banner shows. e2e/pwa.spec.ts runs the real worker.
const mockUpdates = { watch: jest.fn(), apply: jest.fn() };
const mockRequestLastingStorage = jest.fn();
jest.mock('@/platform/updates', () => ({ updates: mockUpdates }));
jest.mock('@/platform/lasting-storage', () => ({ requestLastingStorage: mockRequestLastingStorage }));

async function addPlan(act) {
  const { replica } = require('@/data/replica');
  await act(async () => {
    require('@team-gantt/core/testing/projects').addProject(replica, { name: 'Roof' });
    await replica.saved();
  });
  return replica;
}

test('lasting storage is asked for once there is a plan to keep, and Reload waits until it is saved', async () => {
  const { act, press, see, until } = await launchApp();
  expect(mockRequestLastingStorage).not.toHaveBeenCalled();
  breakDisk();
  const replica = await addPlan(act);
  expect(mockRequestLastingStorage).toHaveBeenCalledTimes(1);
  const [onReady] = mockUpdates.watch.mock.lastCall;
  act(onReady);

  await press('Reload');
  await see(/so the app did not reload/);
  expect(mockUpdates.apply).not.toHaveBeenCalled();

  freeDisk();
  await press('Reload');
  await until(() => expect(mockUpdates.apply).toHaveBeenCalledTimes(1));
  expect(replica.unsaved).toBe(0);
});
