import { MS_PER_DAY, type Day } from '../../model/day';
import { firstIndexWhere } from '../../rules/order';
import type { Transitions, WallTime, ZoneRef } from './calendar';

/** Gives the offset from UTC at an instant, in milliseconds. */
export type Zone = (instant: number) => number;

const UTC: Zone = () => 0;
const ianaZones = new Map([['UTC', UTC]]);

export const dayOfWall = (time: WallTime): Day => Math.floor(time / MS_PER_DAY);

/** Throws a RangeError for a name that `Intl` does not know. */
export function ianaZone(timeZone: string): Zone {
  const known = ianaZones.get(timeZone);
  if (known) return known;

  const format = new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', timeZoneName: 'longOffset' });
  const lookUp: Zone = (instant) => {
    const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(instant)) ?? [];
    return (sign === '-' ? -60_000 : 60_000) * (Number(hours) * 60 + Number(minutes));
  };
  // Intl is slow, and nearly every day ends with the offset that it began with.
  const offsets = new Map<Day, number>();
  const atStartOf = (day: Day) => {
    const offset = offsets.get(day) ?? lookUp(day * MS_PER_DAY);
    offsets.set(day, offset);
    return offset;
  };
  const zone: Zone = (instant) => {
    const offset = atStartOf(dayOfWall(instant));
    return offset === atStartOf(dayOfWall(instant) + 1) ? offset : lookUp(instant);
  };
  ianaZones.set(timeZone, zone);
  return zone;
}

const definedZone =
  (transitions: Transitions): Zone =>
  (instant) => {
    const next = firstIndexWhere(transitions, ([from]) => from > instant);
    return transitions[Math.max(0, next - 1)]?.[1] ?? 0;
  };

export const zoneOf = (ref: NonNullable<ZoneRef>, defined: readonly Transitions[]): Zone =>
  typeof ref === 'string' ? ianaZone(ref) : definedZone(defined[ref] ?? []);

export const toWall = (instant: number, zone: Zone): WallTime => instant + zone(instant);

/** As RFC 5545 asks, a time that happens twice is the first, and one that is skipped takes the offset from before. */
export function toInstant(time: WallTime, zone: Zone): number {
  const before = zone(time - MS_PER_DAY);
  const after = zone(time + MS_PER_DAY);
  if (before === after || zone(time - before) === before) return time - before;
  return zone(time - after) === after ? time - after : time - before;
}
