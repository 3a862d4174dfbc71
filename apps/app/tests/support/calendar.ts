// The phone's calendar, at the edge of expo-calendar and PermissionsAndroid. It follows their native sources:
// fields are getters, no calendars means all of them, and Android's combined permission needs WRITE_CALENDAR.

const fresh = () => ({
  /** 'undetermined', 'granted' or 'denied'. */
  permission: 'undetermined',
  /** What the user answers when asked. */
  answer: 'granted',
  timesAsked: 0,
  calendars: [{ id: '1', title: 'Personal', color: '#2563eb', source: { name: 'me@example.com' } }],
  /** `{ id, title, startDate, endDate, allDay?, status?, calendarId? }`, with ISO dates. */
  events: [],
  failing: false,
});

/** Set its fields before `launchApp`. It outlives a restart, and is new for each test. */
export const deviceCalendar = (globalThis.deviceCalendar ??= fresh());

export const resetDeviceCalendar = () => void Object.assign(deviceCalendar, fresh());

const isAndroid = () => require('react-native').Platform.OS === 'android';

function nativeObject(fields) {
  const getters = Object.entries(fields).map(([name, value]) => [name, { get: () => value }]);
  return Object.create(Object.defineProperties({}, Object.fromEntries(getters)));
}

function ask() {
  if (deviceCalendar.permission !== 'undetermined') return;
  deviceCalendar.timesAsked++;
  deviceCalendar.permission = deviceCalendar.answer;
}

function requireAccess() {
  if (deviceCalendar.permission !== 'granted') throw new Error('Calendar permission is required');
  if (deviceCalendar.failing) throw new Error('The calendar provider failed');
}

async function getCalendarPermissions() {
  const status = isAndroid() ? 'denied' : deviceCalendar.permission;
  return { status, granted: status === 'granted', canAskAgain: status === 'undetermined', expires: 'never' };
}

export const expoCalendar = {
  EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
  EventStatus: { NONE: 'none', CONFIRMED: 'confirmed', TENTATIVE: 'tentative', CANCELED: 'canceled' },
  getCalendarPermissions,
  requestCalendarPermissions() {
    ask();
    return getCalendarPermissions();
  },
  async getCalendars(entityType) {
    requireAccess();
    if (entityType !== 'event' && !isAndroid()) throw new Error('Reminders permission is required');
    return deviceCalendar.calendars.map(nativeObject);
  },
  /** The strictest kind of source: it returns only the events that lie wholly within the dates. */
  async listEvents(calendarIds, from, to) {
    requireAccess();
    return deviceCalendar.events
      .map((event) => ({ calendarId: '1', allDay: false, status: 'confirmed', ...event }))
      .filter(({ calendarId }) => calendarIds.length === 0 || calendarIds.includes(calendarId))
      .filter(({ startDate, endDate }) => new Date(startDate) >= from && new Date(endDate) <= to)
      .map(nativeObject);
  },
};

const isGranted = (permission) =>
  permission === 'android.permission.READ_CALENDAR' && deviceCalendar.permission === 'granted';

export const permissionsAndroid = {
  check: async (permission) => isGranted(permission),
  async request(permission) {
    ask();
    return isGranted(permission) ? 'granted' : 'never_ask_again';
  },
};
