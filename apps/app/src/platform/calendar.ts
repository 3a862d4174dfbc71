import { localDay, localMidnight, MS_PER_DAY } from '@team-gantt/core/model/day';
import { daysBetween, touches, type CalendarEvent } from '@team-gantt/core/model/events';
import {
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { CalendarSource } from './calendar.types';
import { onReturn } from './foreground';

/** Some sources return only the events that lie wholly within the dates asked for. */
const PADDING_DAYS = 31;

const IS_ANDROID = Platform.OS === 'android';
// expo-calendar's own calls also ask for WRITE_CALENDAR, which the app's manifest leaves out.
const READ_CALENDAR = 'android.permission.READ_CALENDAR';

const utcDay = (instant: number) => Math.floor(instant / MS_PER_DAY);
const deviceDay = (instant: number) => localDay(new Date(instant));

/** Events are native objects, whose fields are getters that neither spread nor serialize. */
function copyEvent({ id, calendarId, title, allDay, startDate, endDate }: ExpoCalendarEvent): CalendarEvent {
  const start = new Date(startDate).getTime();
  const end = Math.max(start, new Date(endDate ?? startDate).getTime());
  // Android keeps all-day events between UTC midnights, and iOS from local midnight to 23:59:59.
  const days = daysBetween(start, end, allDay && IS_ANDROID ? utcDay : deviceDay);
  return {
    // The occurrences of a repeating event share its id.
    key: `${calendarId}/${id}@${start}`,
    title: title?.replace(/\s+/g, ' ').trim() ?? '',
    allDay: Boolean(allDay),
    start: allDay ? days.firstDay * MS_PER_DAY : start,
    end: allDay ? (days.lastDay + 1) * MS_PER_DAY : end,
    ...days,
  };
}

export const calendarSource: CalendarSource = {
  async access(askedBefore) {
    if (IS_ANDROID)
      return (await PermissionsAndroid.check(READ_CALENDAR)) ? 'granted' : askedBefore ? 'denied' : 'unasked';
    const { granted, canAskAgain } = await getCalendarPermissions();
    return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
  },

  async requestAccess() {
    await (IS_ANDROID ? PermissionsAndroid.request(READ_CALENDAR) : requestCalendarPermissions());
  },

  openSettings: () => Linking.openSettings(),

  async calendars() {
    // Without the entity type, iOS demands access to Reminders too.
    const calendars = await getCalendars(EntityTypes.EVENT);
    // Android gives no events for a calendar that is switched off in the system.
    return calendars
      .filter(({ isVisible }) => isVisible !== false)
      .map(({ id, title, source, color }) => ({ id, name: title ?? '', origin: source?.name ?? '', color }));
  },

  async events(calendarIds, range) {
    // To both systems, no calendars means all of them.
    if (calendarIds.length === 0) return [];
    const from = localMidnight(range.firstDay - PADDING_DAYS);
    const to = localMidnight(range.lastDay + 1 + PADDING_DAYS);
    return (await listEvents([...calendarIds], from, to))
      .filter(({ status }) => status !== EventStatus.CANCELED)
      .map(copyEvent)
      .filter((event) => touches(event, range));
  },

  // Events, access and the time zone are all changed in other apps.
  onChange: onReturn,

  files: null,
};
