// Calendars have a store of their own, apart from the plans, so that no sync, backup or export can reach them.
import { CALENDAR_VERSION } from '@team-gantt/core/formats/ics/calendar';
import type { CalendarInfo } from '../calendar.types';
import { openStore } from '../storage';

export interface StoredCalendar extends CalendarInfo {
  /** A few of its events' UIDs, by which a later export of the same calendar is known. */
  sampleUids: string[];
}

export const store = openStore('calendars');

const INFO = `${CALENDAR_VERSION}/info/`;
export const infoKey = (id: string): string => INFO + id;
/** Each key under this holds a `Calendar` with some of the entries. They never change: an update gets a new id. */
export const partsPrefix = (id: string): string => `${CALENDAR_VERSION}/parts/${id}/`;

export const storedCalendars = async (): Promise<StoredCalendar[]> =>
  [...(await store.read([INFO])).values()].map((json) => JSON.parse(json));
