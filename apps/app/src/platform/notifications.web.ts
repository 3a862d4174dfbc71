import { threadOf, type Destination } from '@team-gantt/core/api/notifications';
import { setThreadOnScreen, threadsInView } from './notifications/threads-in-tabs';
import { remindWhileOpen } from './notifications/tab-reminders';
import type { LocalNotification, NotificationAccess, Notifications } from './notifications.types';

/** Phones' browsers show notifications only from a service worker, and pages over plain HTTP not at all. */
const IS_SUPPORTED = isSecureContext && 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

const ACCESS: Record<NotificationPermission, NotificationAccess> = {
  default: 'unasked',
  denied: 'denied',
  granted: 'granted',
};

const listeners = new Set<(destination: Destination) => void>();
const shown = new Map<Notification, LocalNotification>();

async function show(wanted: LocalNotification): Promise<void> {
  const { id, title, body, destination } = wanted;
  // A thread keeps one notification, its latest. `renotify` makes that one pop up too.
  const options = {
    body,
    tag: (destination && threadOf(destination)) ?? id,
    renotify: true,
    icon: '/icons/icon-192.png',
  };
  const notification = new Notification(title, options);
  shown.set(notification, wanted);
  notification.addEventListener('close', () => shown.delete(notification));
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    if (destination) for (const listener of listeners) listener(destination);
  });
}

const dismiss: Notifications['dismiss'] = async (matches) => {
  for (const [notification, wanted] of shown) if (matches(wanted)) notification.close();
};

// Once its tab has gone, a notification would open nothing.
addEventListener('pagehide', () => void dismiss(() => true));

export const notifications: Notifications = {
  access: async () => (IS_SUPPORTED ? ACCESS[Notification.permission] : 'unsupported'),
  async requestAccess() {
    await Notification.requestPermission();
  },
  openSettings: null,
  async nameChannels() {},
  pushToken: async () => null,
  async dropPushToken() {},
  show,
  dismiss,
  setReminders: (reminders) => remindWhileOpen(reminders, show),
  onOpen(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  setThreadOnScreen,
  threadsInView,
};
