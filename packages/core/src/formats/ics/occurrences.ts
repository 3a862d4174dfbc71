import { MS_PER_DAY, type DayRange } from '../../model/day';
import { daysBetween, touches, type CalendarEvent } from '../../model/events';
import type { Calendar, Entry, WallTime } from './calendar';
import { ruleStarts } from './recurrence';
import { dayOfWall, ianaZone, toInstant, toWall, zoneOf } from './zones';

/** No two zones' clocks are further apart. */
const ZONE_SLACK = 2 * MS_PER_DAY;

function startsBetween({ when }: Entry, from: WallTime, to: WallTime): WallTime[] {
  if (typeof when === 'number') return when >= from && when <= to ? [when] : [];

  const first = Math.max(from - when.shift, when.first);
  const last = Math.min(to - when.shift, when.last);
  const starts = new Set(when.dates.filter((time) => time >= first && time <= last));
  for (const rule of when.rules) for (const time of ruleStarts(rule, when.origin, first, last)) starts.add(time);
  if (starts.size === 0) return [];

  for (const time of when.except) starts.delete(time);
  const exceptDays = new Set(when.exceptDays);
  return [...starts].filter((time) => !exceptDays.has(dayOfWall(time))).map((time) => time + when.shift);
}

/**
 * The occurrences that touch the range as seen from `viewerZone` (an IANA name), unsorted. They come as a list
 * for each entry, so that the caller can pause in between. Keys are unique within the calendar.
 */
export function* occurrencesByEntry(
  calendar: Calendar,
  range: DayRange,
  viewerZone: string,
): Generator<CalendarEvent[]> {
  for (const [index, entry] of calendar.entries.entries()) {
    const { title, allDay, length } = entry;
    const from = range.firstDay * MS_PER_DAY - length.wall - length.exact - ZONE_SLACK;
    const to = (range.lastDay + 1) * MS_PER_DAY + ZONE_SLACK;
    const viewer = ianaZone(allDay ? 'UTC' : viewerZone);
    const zone = entry.zone === null ? viewer : zoneOf(entry.zone, calendar.zones);

    yield startsBetween(entry, from, to)
      .map((time) => {
        const start = toInstant(time, zone);
        const end = Math.max(start, toInstant(time + length.wall, zone) + length.exact);
        const days = daysBetween(start, end, (instant) => dayOfWall(toWall(instant, viewer)));
        return { key: `${index}@${time}`, title, allDay, start, end, ...days };
      })
      .filter((event) => touches(event, range));
  }
}
