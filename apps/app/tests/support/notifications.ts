// The native halves of expo-notifications, expo-widgets and react-native-android-widget. Their JavaScript is real.
globalThis.fakeSystem ??= {};

/**
 * What the operating system holds, which outlives a restart: the user's `answer` to its question, `permission`,
 * `pending` and `presented` notifications by id, Android's `channels`, the `lastTap`, iOS's `widgets` by name, and the
 * `androidWidget` as last drawn.
 */
export const system = globalThis.fakeSystem;

export function resetSystem() {
  Object.assign(system, {
    answer: 'granted',
    permission: 'undetermined',
    pending: new Map(),
    presented: new Map(),
    channels: new Map(),
    lastTap: null,
    listeners: new Map(),
    isRegistered: false,
    widgets: {},
    androidWidget: null,
  });
}

const isAndroid = () => require('react-native').Platform.OS === 'android';
const notificationOf = (identifier, content) => ({ date: Date.now(), request: { identifier, content } });

const emitter = {
  addListener(name, listener) {
    system.listeners.set(name, listener);
    return { remove: () => system.listeners.get(name) === listener && system.listeners.delete(name) };
  },
  removeListeners() {},
  emit() {},
  __expo_module_name__: 'fake',
};

function permissions() {
  const { permission } = system;
  const status = isAndroid() && permission === 'undetermined' ? 'denied' : permission;
  return { status, granted: permission === 'granted', canAskAgain: permission !== 'denied' };
}

const NOTIFICATION_MODULES = {
  NotificationPermissionsModule: {
    getPermissionsAsync: async () => permissions(),
    async requestPermissionsAsync() {
      if (system.permission === 'undetermined') system.permission = system.answer;
      return permissions();
    },
  },
  NotificationScheduler: {
    async scheduleNotificationAsync(id, content, trigger) {
      if (trigger?.type !== 'date') system.presented.set(id, notificationOf(id, content));
      else if (trigger.timestamp <= Date.now()) throw new Error('time interval must be greater than 0');
      else system.pending.set(id, { ...content, at: new Date(trigger.timestamp) });
      return id;
    },
    cancelScheduledNotificationAsync: async (id) => void system.pending.delete(id),
    cancelAllScheduledNotificationsAsync: async () => system.pending.clear(),
  },
  NotificationPresenterModule: {
    getPresentedNotificationsAsync: async () => [...system.presented.values()],
    dismissNotificationAsync: async (id) => void system.presented.delete(id),
  },
  NotificationChannelManager: {
    setNotificationChannelAsync: async (id, { name }) => void system.channels.set(id, name),
  },
  NotificationChannelGroupManager: {},
  NotificationsEmitterModule: {
    ...emitter,
    getLastNotificationResponse: () => system.lastTap,
    clearLastNotificationResponse: () => void (system.lastTap = null),
  },
  NotificationsHandlerModule: {
    ...emitter,
    async handleNotificationAsync(id, { shouldShowBanner }) {
      if (!shouldShowBanner) system.presented.delete(id);
    },
  },
  PushTokenManager: {
    ...emitter,
    async getDevicePushTokenAsync() {
      system.isRegistered = true;
      return 'device-token';
    },
    unregisterForNotificationsAsync: async () => void (system.isRegistered = false),
  },
  ServerRegistrationModule: {
    getInstallationIdAsync: async () => 'installation',
    getRegistrationInfoAsync: async () => null,
    async setRegistrationInfoAsync() {},
  },
};

/** A push arrives while the app is in front. */
export async function receivePush(id, content) {
  const notification = notificationOf(id, content);
  system.presented.set(id, notification);
  await system.listeners.get('onHandleNotification')({ id, notification });
}

/** Android hands over the data as JSON. With `isRunning` false, the tap is what starts the app. */
export function tapNotification(data, isRunning = true) {
  const content = isAndroid() ? { dataString: JSON.stringify(data) } : { data };
  system.lastTap = { actionIdentifier: 'default', notification: notificationOf('tapped', content) };
  if (isRunning) system.listeners.get('onDidReceiveNotificationResponse')(system.lastTap);
}

const ExpoWidgets = {
  Widget: class {
    constructor(name, layout) {
      this.stored = Object.assign((system.widgets[name] ??= {}), { layout });
    }
    updateTimeline(timeline) {
      JSON.stringify(timeline, (key, value) => {
        if (value == null) throw new Error(`A property list cannot hold the empty "${key}".`);
        return value;
      });
      this.stored.timeline = timeline;
    }
  },
};

export const ANDROID_WIDGET = { widgetName: 'NextDue', widgetId: 7, width: 220, height: 180 };

const AndroidWidget = {
  getWidgetInfo: async (name) => (name === ANDROID_WIDGET.widgetName ? [ANDROID_WIDGET] : []),
  drawWidgetById: (trees) => void (system.androidWidget = trees),
};

for (const [name, native] of Object.entries(NOTIFICATION_MODULES))
  jest.doMock(`expo-notifications/build/${name}`, () => ({ __esModule: true, default: native }));
jest.doMock('expo-widgets/build/ExpoWidgets', () => ({ __esModule: true, default: ExpoWidgets }));
jest.doMock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({ AndroidWidget }));
// jest-expo poses as Expo Go, in which the library refuses to push.
jest.doMock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
