// Cuts a file into components and leaves each line for ical.js to parse when it is asked for. `ICAL.parse` takes
// the file whole, so one bad line in one event's description would lose the calendar.
import ICAL from 'ical.js';

export interface Component {
  name: string;
  /** Unfolded lines, by the property's name in upper case. */
  lines: Map<string, string[]>;
  children: Component[];
}

export interface Property {
  parameters: Record<string, unknown>;
  /** In jCal form (RFC 7265). */
  values: unknown[];
}

const WANTED = [
  'BEGIN|END|X-WR-CALNAME|X-WR-TIMEZONE|TZID|TZOFFSETFROM|TZOFFSETTO|UID|SEQUENCE|STATUS|SUMMARY',
  'DTSTART|DTEND|DURATION|RRULE|EXRULE|RDATE|EXDATE|RECURRENCE-ID|X-MICROSOFT-CDO-ALLDAYEVENT',
].join('|');
const LINE = new RegExp(`(?:^|[\\r\\n])((${WANTED})[:;][^\\r\\n]*)`, 'gi');
const TOP_LEVEL = new Set(['VEVENT', 'VTODO', 'VJOURNAL', 'VFREEBUSY', 'VTIMEZONE']);

/** Yields each component of each VCALENDAR, then that VCALENDAR's own lines. Returns whether the last one ended. */
export function* components(text: string): Generator<Component, boolean> {
  const unfolded = text.trimStart().replace(/(?:\r*\n|\r)[ \t]/g, '');
  const open: Component[] = [];
  for (const [, rawLine = '', rawName = ''] of unfolded.matchAll(LINE)) {
    const line = rawLine.trimEnd();
    const property = rawName.toUpperCase();
    if (property !== 'BEGIN' && property !== 'END') {
      const lines = open.at(-1)?.lines;
      if (!lines?.get(property)?.push(line)) lines?.set(property, [line]);
      continue;
    }
    const name = line.slice(property.length + 1).toUpperCase();
    // A component that lacks its END is closed by the next one of its rank, or by its parent's END.
    const level = name === 'VCALENDAR' ? 0 : TOP_LEVEL.has(name) ? 1 : 2;
    if (open.length < level) continue;
    const [calendar, component] = open;
    if (level <= 1 && component) yield component;
    if (level === 0 && calendar) yield calendar;
    open.length = level;
    if (property === 'END') continue;
    const begun: Component = { name, lines: new Map(), children: [] };
    open[1]?.children.push(begun);
    open.push(begun);
  }
  return open.length === 0;
}

function parseLine(line: string): Property {
  const [, parameters, , ...values] = ICAL.parse.property(line);
  return { parameters, values };
}

/** For dates, durations and rules, in whose values neither case nor spaces mean anything. Throws if malformed. */
export const propertiesOf = (component: Component, name: string): Property[] =>
  (component.lines.get(name) ?? []).flatMap((line) => {
    const valueAt = line.lastIndexOf(':') + 1;
    const value = line.slice(valueAt).replace(/\s/g, '').toUpperCase();
    return value ? parseLine(line.slice(0, valueAt) + value) : [];
  });

/** The first such property as text. Empty if there is none, or if it is malformed. */
export function textOf(component: Component, name: string): string {
  const line = component.lines.get(name)?.[0];
  try {
    // ical.js undoes escapes only in properties that it knows to be text.
    return line ? String(parseLine(`SUMMARY${line.slice(name.length)}`).values[0]).trim() : '';
  } catch {
    return '';
  }
}
