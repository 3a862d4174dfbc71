import { MS_PER_DAY } from '../../model/day';
import type { Entry, Repeat, WallTime } from './calendar';
import type { EventContext, FileEvent, ZonedTime } from './read-event';
import { END_OF_TIME } from './read-rule';
import { dayOfWall } from './zones';

type Context = Pick<EventContext, 'zones' | 'calendarZone'>;

const entryOf = ({ title, allDay, zone, length }: FileEvent, when: Entry['when']): Entry => ({
  title,
  allDay,
  zone,
  length,
  when,
});

/** Drops outdated revisions and exact copies. Events that merely share a UID, as sloppy programs write, all stay. */
function latestRevisions(events: readonly FileEvent[]): FileEvent[] {
  const occurrence = ({ replaces }: FileEvent) => replaces?.wall;
  const latest = new Map<WallTime | undefined, number>();
  for (const event of events)
    latest.set(occurrence(event), Math.max(event.sequence, latest.get(occurrence(event)) ?? -Infinity));
  const current = events.filter((event) => event.sequence === latest.get(occurrence(event)));
  return [...new Map(current.map((event) => [`${occurrence(event)} ${event.start} ${event.title}`, event])).values()];
}

/** A time that another line gives for one of the series' starts, on the series' own clock. */
function onClockOf(series: FileEvent, time: ZonedTime, { zones, calendarZone }: Context): WallTime {
  if (series.allDay)
    return dayOfWall(time.isUtc ? zones.convert(time.wall, 'UTC', calendarZone) : time.wall) * MS_PER_DAY;
  if (time.isDate) return time.wall + series.start - dayOfWall(series.start) * MS_PER_DAY;
  return zones.convert(time.wall, time.zone, series.zone);
}

function seriesEntries(series: FileEvent, edits: readonly FileEvent[], context: Context): Entry[] {
  const { start, rules, extra } = series;
  if (edits.length + rules.length + extra.length + series.except.length === 0) return [entryOf(series, start)];

  const wallOf = (time: ZonedTime) => onClockOf(series, time, context);
  const removed = [...series.except, ...edits.flatMap(({ replaces }) => replaces ?? [])];
  const except = new Set(removed.map(wallOf));
  const periods = extra.flatMap(({ start: time, length }) =>
    length && !except.has(wallOf(time)) ? [{ ...entryOf(series, wallOf(time)), length }] : [],
  );
  // Calendars end a series before its start to delete all of it.
  const startsAtAll = rules.length === 0 || rules.some(({ until }) => until >= start);
  const repeat: Omit<Repeat, 'first' | 'last' | 'shift'> = {
    origin: start,
    rules,
    dates: [...(startsAtAll ? [start] : []), ...extra.map((date) => wallOf(date.start))],
    except: [...except, ...extra.filter(({ length }) => length).map((date) => wallOf(date.start))],
    exceptDays: removed.filter(({ isDate }) => isDate).map(({ wall }) => dayOfWall(wall)),
  };

  const laterParts = edits.flatMap((edit) => {
    if (!edit.replaces?.andFollowing) return [];
    const first = wallOf(edit.replaces);
    const shift = context.zones.convert(edit.start, edit.zone, series.zone) - first;
    return { event: { ...edit, zone: edit.allDay ? null : series.zone }, first, shift };
  });
  const parts = [{ event: series, first: Number.MIN_SAFE_INTEGER, shift: 0 }, ...laterParts]
    .sort((a, b) => a.first - b.first)
    .flatMap(({ event, first, shift }, index, all) => {
      const last = (all[index + 1]?.first ?? END_OF_TIME) - 1;
      return event.cancelled ? [] : entryOf(event, { ...repeat, first, last, shift });
    });
  return [...parts, ...periods];
}

/** Joins the events of one UID: a series loses the occurrences that were moved or cancelled. */
export function entriesOf(sameUid: readonly FileEvent[], context: Context): Entry[] {
  const events = sameUid.length > 1 ? latestRevisions(sameUid) : sameUid;
  const edits = events.filter(({ replaces }) => replaces);
  const originals = events.filter(({ replaces }) => !replaces);
  const live = originals.filter(({ cancelled }) => !cancelled);
  if (live.length === 0 && originals.length > 0) return [];

  return [
    ...live.flatMap((series) => seriesEntries(series, edits, context)),
    // An edit shows even without its series: a guest may be invited to one occurrence alone.
    ...edits.filter(({ cancelled }) => !cancelled).map((edit) => entryOf(edit, edit.start)),
  ];
}
