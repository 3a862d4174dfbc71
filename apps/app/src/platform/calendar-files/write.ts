import type { Calendar } from '@team-gantt/core/formats/ics/calendar';
import { readCalendar } from '@team-gantt/core/formats/ics/read-calendar';
import type { CalendarFiles } from '../calendar.types';
import { newId } from '../ids';
import { pauseForFrames } from './pause';
import { infoKey, partsPrefix, store, storedCalendars, type StoredCalendar } from './store';

/** Small enough to parse within a frame. */
const ENTRIES_PER_PART = 2000;
const SAMPLE_UIDS = 16;

const removalOf = async (id: string) =>
  [infoKey(id), ...(await store.keys(partsPrefix(id)))].map((key) => [key, null] as const);

export const files: CalendarFiles = {
  async add(file) {
    const pause = pauseForFrames();
    const reading = await readCalendar(file, pause);
    if (typeof reading === 'string') return reading;

    const { zones, entries, uids, warnings } = reading;
    const name = reading.name || file.name.replace(/\.ics$/i, '');
    const known = new Set(uids);
    const earlier = (await storedCalendars()).find(
      (other) => other.name === name && other.sampleUids.some((uid) => known.has(uid)),
    );
    const stride = Math.ceil(uids.length / SAMPLE_UIDS);
    const sampleUids = uids.filter((_, index) => index % stride === 0);
    const info: StoredCalendar = { id: newId(), name, origin: file.name, addedAt: Date.now(), sampleUids };

    const writes = new Map<string, string | null>(earlier && (await removalOf(earlier.id)));
    writes.set(infoKey(info.id), JSON.stringify(info));
    for (let first = 0; first < entries.length; first += ENTRIES_PER_PART) {
      const part: Calendar = { zones, entries: entries.slice(first, first + ENTRIES_PER_PART) };
      writes.set(`${partsPrefix(info.id)}${first}/`, JSON.stringify(part));
      await pause();
    }
    await store.write(writes);
    return { name, replaced: earlier !== undefined, warnings };
  },

  async remove(id) {
    await store.write(new Map(await removalOf(id)));
  },
};
