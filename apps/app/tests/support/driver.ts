import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 20_000;

/** What a user does to the running app, and how a test waits for it. */
export function driverOf({ screen, act, fireEvent }) {
  /** Moves the app's clock. */
  const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

  /** Lets real time pass, as servers and sockets need, with the app's clock standing still until `check` stops throwing. */
  async function until(check) {
    const deadline = jest.getRealSystemTime() + PATIENCE_MS;
    for (let ms = 1; ; ms = 25) {
      await act(() => pause(ms).then(() => jest.advanceTimersByTimeAsync(0)));
      try {
        return await check();
      } catch (error) {
        if (jest.getRealSystemTime() > deadline) throw error;
      }
    }
  }

  async function fire(find, ...event) {
    const element = await until(find);
    await act(async () => void fireEvent(element, ...event));
    await wait(100);
  }

  return {
    wait,
    until,
    see: (text) => until(() => screen.getByText(text)),
    // The last is the topmost: a sheet comes after the page that it covers.
    press: (name, role = 'button') => fire(() => screen.getAllByRole(role, { name }).at(-1), 'press'),
    type: (label, text) => fire(() => screen.getByLabelText(label), 'changeText', text),
    turn: (label, on) => fire(() => screen.getByLabelText(label), 'valueChange', on),
    /** Sends the app to the `background`, or makes it `active`. */
    async moveTo(state) {
      const { AppState } = require('react-native');
      AppState.currentState = state;
      await act(async () => {
        for (const [type, listener] of AppState.addEventListener.mock.calls) if (type === 'change') listener(state);
      });
      await wait(100);
    },
  };
}
