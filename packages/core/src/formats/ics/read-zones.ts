import ICAL from 'ical.js';
import { MS_PER_DAY } from '../../model/day';
import type { Transitions, WallTime, ZoneRef } from './calendar';
import { propertiesOf, textOf, type Component } from './components';
import { END_OF_TIME, readRule } from './read-rule';
import { ruleStarts } from './recurrence';
import { readTime, type WrittenTime } from './times';
import WINDOWS from './windows-zones.json';
import { ianaZone, toInstant, toWall, zoneOf } from './zones';

/** Several times what the busiest real zone has until the end of time. A few lines could ask for millions. */
const MAX_CHANGES = 3000;

const windowsZones = new Map(Object.entries(WINDOWS.zones).map(([windows, iana]) => [windows.toLowerCase(), iana]));

function knownToIntl(name: string): string | undefined {
  try {
    ianaZone(name);
    return name;
  } catch {
    return undefined;
  }
}

/** Also finds the name behind a vendor's prefix, as in `/mozilla.org/20050126_1/Europe/Berlin`. */
function ianaName(tzid: string): string | undefined {
  const segments = tzid.split('/');
  if (segments.length === 1) return undefined;
  return knownToIntl(segments.slice(-3).join('/')) ?? knownToIntl(segments.slice(-2).join('/'));
}

interface Change {
  at: number;
  from: number;
  to: number;
}

function* observanceChanges(observance: Component): Generator<Change> {
  const offset = (name: string) =>
    ICAL.UtcOffset.fromString(String(propertiesOf(observance, name)[0]?.values[0])).toSeconds() * 1000;
  const [from, to] = [offset('TZOFFSETFROM'), offset('TZOFFSETTO')];
  const wallOf = ({ wall, isUtc }: WrittenTime) => (isUtc ? wall + from : wall);
  const origin = readTime(propertiesOf(observance, 'DTSTART')[0]?.values[0]).wall;
  const dates = propertiesOf(observance, 'RDATE').flatMap(({ values }) => values.map((date) => wallOf(readTime(date))));
  for (const time of [origin, ...dates]) yield { at: time - from, from, to };
  const [property, another] = propertiesOf(observance, 'RRULE');
  if (!property) return;
  const rule = readRule(property, origin, wallOf);
  if (another || rule.frequency !== 'YEARLY') throw new Error('Clocks change by one yearly rule');
  for (const time of ruleStarts(rule, origin, -366 * MS_PER_DAY, END_OF_TIME)) yield { at: time - from, from, to };
}

function readTransitions(definition: Component): Transitions | undefined {
  try {
    const changes: Change[] = [];
    for (const observance of definition.children)
      for (const change of observanceChanges(observance)) if (changes.push(change) > MAX_CHANGES) return undefined;
    const [first] = changes.sort((a, b) => a.at - b.at);
    return first && [[first.at - 1, first.from], ...changes.map(({ at, to }): Transitions[number] => [at, to])];
  } catch {
    return undefined;
  }
}

/** Finds the zones that a file's times name. Only the definitions that are needed are read. */
export class FileZones {
  readonly defined: Transitions[] = [];
  private readonly definitions: Map<string, Component>;
  private readonly found = new Map<string, NonNullable<ZoneRef> | undefined>();

  constructor(definitions: readonly Component[]) {
    this.definitions = new Map(definitions.map((definition) => [textOf(definition, 'TZID'), definition]));
  }

  /**
   * An IANA name wins over the file's definition, which often covers only the years around its export.
   * Abbreviations come last, since `Intl` takes BST for Bangladesh.
   */
  find(tzid: string): NonNullable<ZoneRef> | undefined {
    if (!this.found.has(tzid))
      this.found.set(
        tzid,
        ianaName(tzid) ?? this.define(tzid) ?? windowsZones.get(tzid.toLowerCase()) ?? knownToIntl(tzid),
      );
    return this.found.get(tzid);
  }

  instantOf(time: WallTime, zone: NonNullable<ZoneRef>): number {
    return toInstant(time, zoneOf(zone, this.defined));
  }

  /** The same moment on another zone's clock. A time with no zone reads the same everywhere. */
  convert(time: WallTime, from: ZoneRef, to: ZoneRef): WallTime {
    if (from === null || to === null || from === to) return time;
    return toWall(this.instantOf(time, from), zoneOf(to, this.defined));
  }

  private define(tzid: string): number | undefined {
    const definition = this.definitions.get(tzid);
    const transitions = definition && readTransitions(definition);
    return transitions && this.defined.push(transitions) - 1;
  }
}
