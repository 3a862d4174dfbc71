import { i18n } from '@lingui/core';
import { goTo } from '@/data/destinations';
import { clearDue } from '@/data/due';
import { useSession } from '@/data/session';
import { useSync } from '@/data/sync';
import { onReturn } from '@/platform/foreground';
import { notifications } from '@/platform/notifications';
import { checkAccess, useAccess, useChoices } from './choices';
import { offerNotifications } from './offer';
import { keepRegistered } from './register';
import { keepReminders } from './reminders';
import { followThreadInView, showNotices } from './take';

export const erase = () =>
  Promise.all([notifications.dismiss(() => true), clearDue(() => notifications.setReminders([]))]);

/** All that notifications do while no screen of theirs is open. Returns how to stop. */
export function start(): () => void {
  // The user may have been to the system's settings.
  const look = () => void checkAccess().then(keepRegistered, console.warn);
  look();
  const stops = [
    onReturn(look),
    i18n.on('change', look),
    useSession.subscribe(keepRegistered),
    useAccess.subscribe(keepRegistered),
    useChoices.subscribe(keepRegistered),
    useSync.subscribe((now, before) => now.online && !before.online && keepRegistered()),
    notifications.onOpen((destination) => void goTo(destination)),
    showNotices(),
    followThreadInView(),
    keepReminders(),
    offerNotifications(),
  ];
  return () => stops.forEach((stop) => stop());
}
