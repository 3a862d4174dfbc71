import { join } from 'node:path';
import '@testing-library/react-native';
import { driverOf } from './driver';

// The copy imported above has registered its hooks. A later copy may not, since it loads inside a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

let running;

function quit() {
  running?.cleanup();
  running = undefined;
}

afterEach(() => {
  quit();
  jest.useRealTimers();
});

/**
 * Starts the whole app, with its real routes, as after a force quit: memory is gone and the disk stays.
 * Calling it again within a test is a restart.
 *
 * Every module is loaded anew, so take `screen`, `fireEvent` and `act` from the result, and `require` app modules
 * after this call or in `prepare`, which runs before the first render. Timers are fake from here on, and the tour
 * has been seen unless `tour` is set.
 */
export async function launchApp({ url = '/', now = Date.now(), tour = false, prepare = async () => {} } = {}) {
  quit();
  jest.resetModules();
  // React and the testing library keep the timer functions that they find while loading, so those must be real.
  jest.useRealTimers();
  const { renderRouter } = require('expo-router/testing-library');
  running = require('@testing-library/react-native');
  jest.useFakeTimers({ now });
  if (!tour) require('@/data/tour').finishTour();
  await prepare();
  const router = renderRouter(join(__dirname, '../../src/app'), { initialUrl: url });
  await running.act(async () => {});
  return { ...running, ...driverOf(running), getPathname: () => router.getPathname() };
}
