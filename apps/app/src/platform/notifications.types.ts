import type { Destination, NoticeKind } from '@team-gantt/core/api/notifications';

export type NotificationAccess = 'unasked' | 'denied' | 'granted' | 'unsupported';

/** On Android each is a channel, with its own switch in the system's settings. */
export type Channel = NoticeKind | 'share' | 'reminder';

export interface LocalNotification {
  /** Another with the same id replaces it. */
  id: string;
  kind: Channel;
  title: string;
  body: string;
  /** Without one, a tap just brings the app to the front. */
  destination?: Destination;
}

export interface Reminder extends LocalNotification {
  /** Milliseconds since 1970. */
  at: number;
}

export interface Notifications {
  access(): Promise<NotificationAccess>;
  /** Call it straight from a press: browsers ask only then. */
  requestAccess(): Promise<void>;
  /** Null in browsers, which let no page open their settings. */
  openSettings: (() => Promise<void>) | null;
  nameChannels(names: Record<Channel, string>): Promise<void>;
  /** Null in browsers, and in a build that has no Expo project. Rejects when offline. */
  pushToken(): Promise<string | null>;
  /** Stops pushes even if the server never hears of it. */
  dropPushToken(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Takes back those on show that match. */
  dismiss(matches: (shown: { id: string; destination?: Destination }) => boolean): Promise<void>;
  /** Replaces all pending reminders. Takes them soonest first, and passes over those whose time has gone by. */
  setReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Calls back for each tap, first for the one that started the app. Returns how to stop. */
  onOpen(listener: (destination: Destination) => void): () => void;
  /** Names the thread that this window has on screen, as `threadOf` does. */
  setThreadOnScreen(thread: string | null): void;
  /** The threads that the user is looking at, in any of the app's windows. */
  threadsInView(): Promise<string[]>;
}
