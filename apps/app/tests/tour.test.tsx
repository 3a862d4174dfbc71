import { deviceCalendar } from './support/calendar';
import { launchApp } from './support/launch';

const start = (options) => launchApp({ ...options, tour: true });

test('the tour asks for the calendar at its calendar step, once', async () => {
  const { screen, act, press } = await start();
  await screen.findByText('Step 1 of 6');
  expect(deviceCalendar.timesAsked).toBe(0);

  await press('Next');
  expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen();
  expect(deviceCalendar.timesAsked).toBe(1);

  const { setCalendarPrefs, useCalendarPrefs } = require('@/data/calendar');
  await act(() => setCalendarPrefs({ layerOn: false }));
  await press('Back');
  await press('Next');
  expect(useCalendarPrefs.getState().layerOn).toBe(false);
});

test('a finished tour stays away until it is asked for or its version rises', async () => {
  const first = await start();
  await first.screen.findByText('Step 1 of 6');
  for (let step = 1; step < 6; step++) await first.press('Next');
  await first.press('Done');

  const second = await start({ url: '/my-page' });
  await second.screen.findByText('How to use');
  expect(second.screen.queryByText('Step 1 of 6')).toBeNull();
  await second.press('How to use');
  await second.screen.findByText('Step 1 of 6');
  await second.press('Skip');

  const { TOUR_VERSION } = require('@/data/tour');
  await second.act(() => require('@/data/prefs').setPrefs({ tourSeenVersion: TOUR_VERSION - 1 }));
  expect(await (await start()).screen.findByText('Step 1 of 6')).toBeOnTheScreen();
});
