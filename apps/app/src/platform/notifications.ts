import { destination, threadOf } from '@team-gantt/core/api/notifications';
import * as Expo from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import type { LocalNotification, Notifications } from './notifications.types';

/** iOS refuses a date that is not ahead when the call reaches it, counted in whole seconds. */
const TOO_SOON_MS = 5000;

const destinationOf = ({ request }: Expo.Notification) => destination.safeParse(request.content.data).data;

let threadOnScreen: string | null = null;
const threadsInView = () => (threadOnScreen && AppState.currentState === 'active' ? [threadOnScreen] : []);

// Without a handler, nothing shows while the app is in front.
Expo.setNotificationHandler({
  async handleNotification(notification) {
    const place = destinationOf(notification);
    const shows = !threadsInView().some((thread) => place && threadOf(place) === thread);
    return { shouldShowBanner: shows, shouldShowList: shows, shouldPlaySound: shows, shouldSetBadge: false };
  },
});

async function schedule(notification: LocalNotification, trigger: Expo.NotificationTriggerInput) {
  const { id, title, body } = notification;
  const content = { title, body, sound: true, data: notification.destination ?? {} };
  await Expo.scheduleNotificationAsync({ identifier: id, content, trigger });
}

/** What each pending reminder says. Undefined until this run of the app has cancelled those of the last. */
let pending: Map<string, string> | undefined;

export const notifications: Notifications = {
  async access() {
    // Android 13 says "denied" before it has ever asked, and `granted` even when its settings block the app.
    const { status, granted, canAskAgain } = await Expo.getPermissionsAsync();
    if (status === Expo.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain && !granted ? 'unasked' : 'denied';
  },

  async requestAccess() {
    await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  openSettings: () => Linking.openSettings(),

  async nameChannels(names) {
    if (Platform.OS !== 'android') return;
    for (const [id, name] of Object.entries(names))
      await Expo.setNotificationChannelAsync(id, { name, importance: Expo.AndroidImportance.HIGH });
  },

  async pushToken() {
    try {
      return (await Expo.getExpoPushTokenAsync()).data;
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_NOTIFICATIONS_NO_EXPERIENCE_ID') return null;
      throw error;
    }
  },

  async dropPushToken() {
    // Else the library would register the phone again at the next start.
    await Expo.setAutoServerRegistrationEnabledAsync(false);
    await Expo.unregisterForNotificationsAsync();
  },

  show: (notification) => schedule(notification, { channelId: notification.kind }),

  async dismiss(matches) {
    for (const shown of await Expo.getPresentedNotificationsAsync()) {
      const id = shown.request.identifier;
      if (matches({ id, destination: destinationOf(shown) })) await Expo.dismissNotificationAsync(id);
    }
  },

  async setReminders(reminders) {
    if (!pending) await Expo.cancelAllScheduledNotificationsAsync();
    const known = (pending ??= new Map<string, string>());
    for (const id of known.keys()) {
      if (reminders.some((reminder) => reminder.id === id)) continue;
      await Expo.cancelScheduledNotificationAsync(id);
      known.delete(id);
    }
    for (const reminder of reminders) {
      const { id, at, kind } = reminder;
      const said = JSON.stringify(reminder);
      if (known.get(id) === said || at < Date.now() + TOO_SOON_MS) continue;
      await schedule(reminder, { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: kind });
      known.set(id, said);
    }
  },

  onOpen(listener) {
    function open(response: Expo.NotificationResponse | null) {
      if (!response) return;
      // It would be opened again when the script restarts.
      Expo.clearLastNotificationResponse();
      const place = destinationOf(response.notification);
      if (place) listener(place);
    }
    const subscription = Expo.addNotificationResponseReceivedListener(open);
    open(Expo.getLastNotificationResponse());
    return () => subscription.remove();
  },

  setThreadOnScreen: (thread) => void (threadOnScreen = thread),
  threadsInView: async () => threadsInView(),
};
