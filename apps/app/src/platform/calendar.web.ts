import { store, storedCalendars } from './calendar-files/store';
import type { CalendarSource } from './calendar.types';

const viewerZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Changes whenever the events may have. */
let lastSeen = '';

async function calendars() {
  const stored = await storedCalendars();
  lastSeen = JSON.stringify([stored, stored.length > 0 && viewerZone()]);
  return stored;
}

// The first screen needs only the list. Expanding events loads when there are some, and ical.js only to add a file.
export const calendarSource: CalendarSource = {
  access: async () => 'granted',
  requestAccess: async () => {},
  openSettings: async () => {},
  calendars,
  events: async (ids, range) => (await import('./calendar-files/read')).storedEvents(ids, range, viewerZone()),

  onChange(listener) {
    // The store also calls each time the tab comes into view.
    store.onOutsideWrite(() => {
      const before = lastSeen;
      calendars().then(() => lastSeen !== before && listener(), listener);
    });
  },

  files: {
    add: async (file) => (await import('./calendar-files/write')).files.add(file),
    remove: async (id) => (await import('./calendar-files/write')).files.remove(id),
  },
};
