import type { DayRange } from '@team-gantt/core/model/day';
import type { CalendarEvent } from '@team-gantt/core/model/events';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { calendarSource } from '@/platform/calendar';
import { TooManyEvents, type CalendarAccess, type CalendarInfo } from '@/platform/calendar.types';
import { EventPages } from './event-pages';
import { persisted, setterOf } from './persisted';

export type { CalendarEvent, CalendarInfo };

/** `notConnected`: a phone has not been asked or has the layer off, or a browser has no file. */
export type CalendarStatus = 'loading' | 'notConnected' | 'denied' | 'connected';

interface CalendarPrefs {
  layerOn: boolean;
  /** Hidden rather than shown, so that a new calendar appears by itself. */
  hiddenIds: string[];
  askedForAccess: boolean;
  bannerDismissed: boolean;
}

interface CalendarState {
  status: CalendarStatus;
  calendars: readonly CalendarInfo[];
  /** Why some events are missing. */
  trouble: 'unreadable' | 'tooMany' | null;
  /** Null while no calendar is shown. */
  pages: EventPages | null;
}

const prefs = persisted<CalendarPrefs>('calendar', {
  layerOn: true,
  hiddenIds: [],
  askedForAccess: false,
  bannerDismissed: false,
});

export const useCalendarPrefs = prefs.use;
export const useCalendars = create<CalendarState>(() => ({
  status: 'loading',
  calendars: [],
  trouble: null,
  pages: null,
}));

export const setCalendarPrefs = setterOf(prefs);

function statusOf(access: CalendarAccess, calendars: readonly CalendarInfo[]): CalendarStatus {
  if (access === 'denied') return 'denied';
  return access === 'unasked' || (calendarSource.files && calendars.length === 0) ? 'notConnected' : 'connected';
}

async function readState(): Promise<CalendarState> {
  await prefs.loaded;
  const { layerOn, hiddenIds, askedForAccess } = prefs.use.getState();
  const access = layerOn ? await calendarSource.access(askedForAccess) : 'unasked';
  const calendars = access === 'granted' ? await calendarSource.calendars() : [];
  const shown = calendars.map(({ id }) => id).filter((id) => !hiddenIds.includes(id));
  const pages = shown.length > 0 ? new EventPages((quarter) => calendarSource.events(shown, quarter)) : null;
  return { status: statusOf(access, calendars), calendars, trouble: null, pages };
}

let refreshing: Promise<void> = Promise.resolve();

/** Reads access, the calendars and their events anew. One runs at a time, so the last answer is the newest. */
export function refreshCalendars(): Promise<void> {
  refreshing = refreshing.then(readState).then(
    (state) => useCalendars.setState(state),
    () => useCalendars.setState({ status: 'notConnected', calendars: [], trouble: 'unreadable', pages: null }),
  );
  return refreshing;
}

/** Resolves once the status is known. It reads no events, so a first paint can wait for it and not jump later. */
export const calendarStatusLoaded = refreshCalendars();

calendarSource.onChange(() => void refreshCalendars());
prefs.use.subscribe((now, before) => {
  if (now.layerOn !== before.layerOn || now.hiddenIds !== before.hiddenIds) void refreshCalendars();
});

export const useCalendarStatus = (): CalendarStatus => useCalendars((state) => state.status);

/** Asks the phone for access, unless the user has turned the layer off. Does nothing in a browser. */
export async function requestCalendarAccess(): Promise<void> {
  if (calendarSource.files || !prefs.use.getState().layerOn) return;
  // Whatever came of the question, the refresh finds out.
  await calendarSource.requestAccess().catch(() => undefined);
  await setCalendarPrefs({ askedForAccess: true });
  await refreshCalendars();
}

const NO_EVENTS: readonly CalendarEvent[] = [];

const NOTHING_LOADED = { events: NO_EVENTS, firstDay: NaN, lastDay: NaN };

const sameEvents = (a: readonly CalendarEvent[], b: readonly CalendarEvent[]) =>
  a.length === b.length && a.every((event, index) => shallow(event, b[index]));

/** As `useEvents`, and says whether the events are still those of an earlier range. */
export function useLoadingEvents({ firstDay, lastDay }: DayRange): {
  events: readonly CalendarEvent[];
  loading: boolean;
} {
  const pages = useCalendars((state) => state.pages);
  const [loaded, setLoaded] = useState(() => {
    const events = pages?.known({ firstDay, lastDay });
    return events ? { events, firstDay, lastDay } : NOTHING_LOADED;
  });
  useEffect(() => {
    let wanted = true;
    const show = (events: readonly CalendarEvent[] | null) => {
      if (!events || !wanted) return;
      setLoaded((old) => {
        const next = { events: sameEvents(old.events, events) ? old.events : events, firstDay, lastDay };
        return shallow(old, next) ? old : next;
      });
    };
    if (!pages) setLoaded((old) => (old.events === NO_EVENTS ? old : { ...old, events: NO_EVENTS }));
    pages
      ?.events({ firstDay, lastDay }, () => wanted)
      .then(show, (error: unknown) => {
        if (wanted) useCalendars.setState({ trouble: error instanceof TooManyEvents ? 'tooMany' : 'unreadable' });
        show(NO_EVENTS);
      });
    return () => {
      wanted = false;
    };
  }, [pages, firstDay, lastDay]);

  if (!pages) return { events: NO_EVENTS, loading: false };
  return { events: loaded.events, loading: loaded.firstDay !== firstDay || loaded.lastDay !== lastDay };
}

/**
 * The events of the shown calendars that touch the range, sorted by `compareEvents`. The list keeps its identity
 * until its content differs, and is the previous range's while a new one loads.
 */
export const useEvents = (range: DayRange): readonly CalendarEvent[] => useLoadingEvents(range).events;
