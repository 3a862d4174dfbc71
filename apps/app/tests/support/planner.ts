import { launchApp } from './launch';

export const DAY_WIDTH = 40;
export const ROW_HEIGHT = 44;
const SCREEN = { width: 390, height: 700 };
const HEADER_HEIGHT = 98;
export const JUNE_2 = new Date(2027, 5, 2, 12).getTime();

/** Gives a device a project, as a returning user's. */
async function setUpDevice({ tasks, tier }) {
  if (tier !== 'free') await require('@/data/plan').entitlements.purchase(tier);
  const { followSession, replica } = require('@/data/replica');
  await followSession();
  require('@team-gantt/core/testing/projects').addProject(replica, { name: 'Plan', tasks });
  await replica.saved();
}

/** Opens the Planner on a phone on June 2, 2027. Without `tasks` it is a restart. */
export async function openPlanner({ tasks = undefined, tier = 'pro', direction = 'ltr' } = {}) {
  const app = await launchApp({
    now: JUNE_2,
    async prepare() {
      const { Dimensions } = require('react-native');
      Dimensions.set({ window: { ...Dimensions.get('window'), ...SCREEN, fontScale: 1 } });
      require('@/ui/direction').useDirection.setState(direction);
      if (tasks) await setUpDevice({ tasks, tier });
    },
  });
  const { screen, act, fireEvent, wait } = app;
  fireEvent(await screen.findByTestId('timeline'), 'layout', { nativeEvent: { layout: SCREEN } });
  await wait(500);

  const { StyleSheet } = require('react-native');
  const styleOf = (element) => StyleSheet.flatten(element.props.style);
  const bar = (title) => screen.getByRole('button', { name: new RegExp(`^${title}, `) });
  const titles = () => screen.getAllByTestId(/^bar-/).flatMap(({ props }) => props['aria-label']?.split(', ')[0] ?? []);

  // The native side of the gesture: it delivers touches until the handler fails or ends.
  let at;
  let state = 'ended';
  const manager = {
    begin: () => (state = 'began'),
    activate: () => (state = 'active'),
    fail: () => (state = 'failed'),
    end: () => (state = 'ended'),
  };
  async function deliver(name) {
    const { handlers } = require('react-native-gesture-handler/jest-utils').getByGestureTestId('timeline-touch');
    const isOver = () => state === 'failed' || state === 'ended';
    if (name !== 'onTouchesDown' && isOver()) return;
    await act(async () => {
      handlers[name]({ allTouches: [at], numberOfTouches: 1 }, manager);
      if (isOver()) handlers.onFinalize({}, state === 'ended');
    });
    await wait(1);
  }
  const finger = {
    get state() {
      return state;
    },
    /** On the middle of a bar. */
    async press(title) {
      const today = styleOf(screen.getByTestId('today-line')).start + 1;
      const { start, width } = styleOf(bar(title));
      // The chart opens with today as its fourth day.
      const x = start + width / 2 - today + 3.5 * DAY_WIDTH;
      at = {
        x: direction === 'rtl' ? SCREEN.width - x : x,
        y: HEADER_HEIGHT + (titles().indexOf(title) + 1.5) * ROW_HEIGHT,
      };
      await deliver('onTouchesDown');
    },
    async moveBy(dx, dy) {
      for (let step = 0; step < 4; step++) {
        at = { x: at.x + dx / 4, y: at.y + dy / 4 };
        await deliver('onTouchesMove');
      }
    },
    async release() {
      await deliver('onTouchesUp');
      await wait(100);
    },
  };

  return {
    ...app,
    bar,
    titles,
    styleOf,
    finger,

    writes: async () =>
      JSON.parse((await require('@/platform/storage').openStore('plans-local').read(['head'])).get('head')).version,
  };
}
