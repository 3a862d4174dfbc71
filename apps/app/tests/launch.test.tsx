import { launchApp } from './support/launch';

test('the app starts at the Planner, and again after a restart', async () => {
  for (let launches = 0; launches < 2; launches++) {
    const { screen, getPathname } = await launchApp();
    expect(getPathname()).toBe('/');
    expect((await screen.findAllByText(/Planner|Skip/)).length).toBeGreaterThan(0);
  }
});
