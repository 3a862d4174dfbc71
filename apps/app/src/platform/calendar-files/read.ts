import type { Calendar } from '@team-gantt/core/formats/ics/calendar';
import { occurrencesByEntry } from '@team-gantt/core/formats/ics/occurrences';
import type { DayRange } from '@team-gantt/core/model/day';
import type { CalendarEvent } from '@team-gantt/core/model/events';
import { MAX_EVENTS_PER_QUARTER, TooManyEvents } from '../calendar.types';
import { pauseForFrames } from './pause';
import { partsPrefix, store } from './store';

/** The parts of the calendars last asked for, by their keys. */
let parsed = new Map<string, Calendar>();

export async function storedEvents(ids: readonly string[], range: DayRange, zone: string): Promise<CalendarEvent[]> {
  const keys = (await Promise.all(ids.map((id) => store.keys(partsPrefix(id))))).flat();
  const earlier = parsed;
  const stored = await store.read(keys.filter((key) => !earlier.has(key)));
  const parts = new Map<string, Calendar>();
  const events: CalendarEvent[] = [];
  const pause = pauseForFrames();
  for (const key of keys) {
    const json = stored.get(key);
    const part: Calendar | undefined = json ? JSON.parse(json) : earlier.get(key);
    // Another tab has just removed the calendar.
    if (!part) continue;
    parts.set(key, part);
    for (const occurrences of occurrencesByEntry(part, range, zone)) {
      for (const event of occurrences) events.push({ ...event, key: key + event.key });
      if (events.length > MAX_EVENTS_PER_QUARTER) throw new TooManyEvents();
      await pause();
    }
  }
  parsed = parts;
  return events;
}
