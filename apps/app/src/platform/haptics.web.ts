import type * as Native from './haptics';

export const tick: typeof Native.tick = () => {
  // Safari and desktops have no vibration, and Chrome allows it only after a first tap.
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(8);
};
