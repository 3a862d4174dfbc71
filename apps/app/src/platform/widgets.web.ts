import type { Widgets } from './widgets.types';

/** A browser has no widgets, but the installed app's icon can carry today's count. 0 takes the badge off. */
export const widgets: Widgets = {
  isAvailable: 'setAppBadge' in navigator,
  daysAhead: 1,
  // Some browsers refuse until the app is installed, or may notify.
  show: ([today]) => navigator.setAppBadge(today?.today.count ?? 0).catch(() => undefined),
};
