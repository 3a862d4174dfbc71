import { MS_PER_DAY } from '../../model/day';
import type { Entry, Length, Rule, WallTime, ZoneRef } from './calendar';
import { propertiesOf, textOf, type Component, type Property } from './components';
import { readRule } from './read-rule';
import type { FileZones } from './read-zones';
import { readDuration, readTime, type WrittenTime } from './times';
import { dayOfWall } from './zones';

/**
 * `dates`: the event is left out. `repeat`: only its first time is shown.
 * `zone`: its times are read as if they named no zone.
 */
export type EventProblem = 'dates' | 'repeat' | 'zone';

export interface ZonedTime extends WrittenTime {
  zone: ZoneRef;
}

/** One VEVENT, before it meets the others of its UID. */
export interface FileEvent extends Omit<Entry, 'when'> {
  uid: string;
  sequence: number;
  cancelled: boolean;
  start: WallTime;
  rules: Rule[];
  /** RDATEs. Those given as a period have a length of their own. */
  extra: { start: ZonedTime; length?: Length }[];
  except: ZonedTime[];
  /** The occurrence that this one stands in for, and whether for all that follow too. */
  replaces?: ZonedTime & { andFollowing: boolean };
}

export interface EventContext {
  zones: FileZones;
  /** From X-WR-TIMEZONE. */
  calendarZone: ZoneRef;
  report(problem: EventProblem): void;
}

const MAX_TITLE = 500;

export const titleOf = (event: Component): string => textOf(event, 'SUMMARY').slice(0, MAX_TITLE).replace(/\s+/g, ' ');

function zonedTime(value: unknown, { parameters: { tzid } }: Property, context: EventContext): ZonedTime {
  const time = readTime(value);
  if (time.isDate) return { ...time, zone: null };
  if (time.isUtc) return { ...time, zone: 'UTC' };
  const named = typeof tzid === 'string' && tzid ? context.zones.find(tzid) : null;
  if (named === undefined) context.report('zone');
  return { ...time, zone: named ?? context.calendarZone };
}

function lengthBetween(start: ZonedTime, end: ZonedTime, zones: FileZones): Length {
  if (start.zone === null || end.zone === null || (start.zone === end.zone && !start.isUtc))
    return { wall: Math.max(0, end.wall - start.wall), exact: 0 };
  return { wall: 0, exact: Math.max(0, zones.instantOf(end.wall, end.zone) - zones.instantOf(start.wall, start.zone)) };
}

const wholeDays = ({ wall, exact }: Length): Length => ({
  wall: Math.max(1, Math.ceil((wall + exact) / MS_PER_DAY)) * MS_PER_DAY,
  exact: 0,
});

/** A series written in UTC follows the clock changes of its calendar's zone, unless that would alter its weekday. */
function seriesStart(start: ZonedTime, { zones, calendarZone }: EventContext): ZonedTime {
  if (!start.isUtc || calendarZone === null) return start;
  const wall = zones.convert(start.wall, start.zone, calendarZone);
  return dayOfWall(wall) === dayOfWall(start.wall) ? { ...start, wall, zone: calendarZone } : start;
}

/** Throws if the event's own dates cannot be read. */
export function readEvent(event: Component, context: EventContext): FileEvent {
  const { zones } = context;
  const timesOf = (name: string) =>
    propertiesOf(event, name).flatMap((property) =>
      property.values.map((value) => zonedTime(value, property, context)),
    );

  const [replaced] = timesOf('RECURRENCE-ID');
  // A cancelled occurrence may say no more than which one it was.
  const [written = replaced] = timesOf('DTSTART');
  if (!written) throw new Error('The event has no start');
  const [end] = timesOf('DTEND');
  const duration = end ? undefined : propertiesOf(event, 'DURATION')[0]?.values[0];
  const length = duration ? readDuration(duration) : lengthBetween(written, end ?? written, zones);

  // Outlook writes some all-day events from midnight to midnight in the author's zone.
  const allDay =
    written.isDate || (textOf(event, 'X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE' && written.wall % MS_PER_DAY === 0);
  const start = event.lines.has('RRULE') && !allDay ? seriesStart(written, context) : written;

  const readExtra = (value: unknown, property: Property): FileEvent['extra'][number] => {
    const [first, last] = [value].flat().map(String);
    const from = zonedTime(first, property, context);
    if (!last) return { start: from };
    const own = last.includes('P')
      ? readDuration(last)
      : lengthBetween(from, zonedTime(last, property, context), zones);
    return { start: from, length: allDay ? wholeDays(own) : own };
  };
  const readRepeats = (): Pick<FileEvent, 'rules' | 'extra' | 'except'> => {
    try {
      if (event.lines.has('EXRULE')) throw new Error('EXRULE is not followed');
      const wallOf = ({ wall, isUtc }: WrittenTime) => (isUtc ? zones.convert(wall, 'UTC', start.zone) : wall);
      const rules = propertiesOf(event, 'RRULE').map((property) => readRule(property, start.wall, wallOf));
      return {
        rules: allDay ? rules.map((rule) => ({ ...rule, hours: [0], minutes: [0], seconds: [0] })) : rules,
        extra: propertiesOf(event, 'RDATE').flatMap((property) => property.values.map((v) => readExtra(v, property))),
        except: timesOf('EXDATE'),
      };
    } catch {
      context.report('repeat');
      return { rules: [], extra: [], except: [] };
    }
  };

  return {
    title: titleOf(event),
    allDay,
    zone: allDay ? null : start.zone,
    length: allDay ? wholeDays(length) : length,
    start: start.wall,
    uid: textOf(event, 'UID'),
    sequence: Number(textOf(event, 'SEQUENCE')) || 0,
    cancelled: textOf(event, 'STATUS').toUpperCase() === 'CANCELLED',
    replaces: replaced && {
      ...replaced,
      andFollowing: /^thisandfuture$/i.test(String(propertiesOf(event, 'RECURRENCE-ID')[0]?.parameters.range)),
    },
    ...readRepeats(),
  };
}
