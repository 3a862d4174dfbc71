import { launchApp } from './support/launch';

test('the app starts at the Planner, and again after a restart', async () => {
  for (let launches = 0; launches < 2; launches++) {
    const { screen, getPathname } = await launchApp();
    expect(getPathname()).toBe('/');
    expect((await screen.findAllByText(/Planner|Skip/)).length).toBeGreaterThan(0);
  }
});

test('a launch starts the clock where the test says', async () => {
  await launchApp({ now: Date.UTC(2031, 5, 2, 12) });
  expect(new Date().toISOString()).toMatch(/^2031-06-02T12/);
});
