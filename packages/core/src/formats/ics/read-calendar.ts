import { LIMITS } from '../../model/limits';
import type { Calendar, Entry } from './calendar';
import { components, textOf, type Component } from './components';
import { readEvent, titleOf, type EventProblem, type FileEvent } from './read-event';
import { FileZones } from './read-zones';
import { entriesOf } from './series';

export type CalendarRefusal =
  | 'too_large'
  | 'empty'
  /** Google Calendar exports a zip of calendar files. */
  | 'zip'
  | 'not_calendar'
  | 'cut_short'
  | 'no_events'
  | 'no_readable_events';

export interface CalendarWarning {
  problem: EventProblem;
  title: string;
  /** The event's place in the file, from 1. */
  position: number;
}

export interface CalendarReading extends Calendar {
  /** Empty when the file gives none. */
  name: string;
  uids: string[];
  warnings: CalendarWarning[];
}

export interface CalendarFile {
  size: number;
  text(): Promise<string>;
}

/** Called between small steps of the work. Returning a promise lets the screen update. */
export type Pause = () => Promise<void> | void;

interface Parts {
  header: Component;
  events: Component[];
  zones: Component[];
}

async function readParts(text: string, pause: Pause): Promise<Parts | CalendarRefusal> {
  if (!/\S/.test(text)) return 'empty';
  if (text.startsWith('PK\x03\x04')) return 'zip';
  if (!/^[ \t\uFEFF]*BEGIN:VCALENDAR/im.test(text)) return 'not_calendar';

  const found: Record<string, Component[] | undefined> = { VCALENDAR: [], VEVENT: [], VTIMEZONE: [] };
  const reader = components(text);
  let step = reader.next();
  for (; !step.done; step = reader.next()) {
    found[step.value.name]?.push(step.value);
    await pause();
  }
  const { VCALENDAR: [header] = [], VEVENT: events = [], VTIMEZONE: zones = [] } = found;
  return step.value && header ? { header, events, zones } : 'cut_short';
}

/** Reads an iCalendar file. An event that cannot be read in full becomes a warning, and the rest are kept. */
export async function readCalendar(
  file: CalendarFile,
  pause: Pause = () => {},
): Promise<CalendarReading | CalendarRefusal> {
  if (file.size > LIMITS.importBytes) return 'too_large';
  const parts = await readParts(await file.text(), pause);
  if (typeof parts === 'string') return parts;

  const zones = new FileZones(parts.zones);
  const calendarZone = zones.find(textOf(parts.header, 'X-WR-TIMEZONE')) ?? null;
  const warnings: CalendarWarning[] = [];
  const byUid = new Map<string | number, FileEvent[]>();
  for (const [index, component] of parts.events.entries()) {
    let problems = new Set<EventProblem>();
    try {
      const event = readEvent(component, { zones, calendarZone, report: (problem) => problems.add(problem) });
      const key = event.uid || index;
      if (!byUid.get(key)?.push(event)) byUid.set(key, [event]);
    } catch {
      problems = new Set(['dates']);
    }
    for (const problem of problems) warnings.push({ problem, title: titleOf(component), position: index + 1 });
    await pause();
  }

  const entries: Entry[] = [];
  for (const events of byUid.values()) {
    for (const entry of entriesOf(events, { zones, calendarZone })) entries.push(entry);
    await pause();
  }
  if (entries.length === 0)
    return warnings.some(({ problem }) => problem === 'dates') ? 'no_readable_events' : 'no_events';

  const uids = [...byUid.keys()].filter((key) => typeof key === 'string');
  return { name: textOf(parts.header, 'X-WR-CALNAME'), zones: zones.defined, entries, uids, warnings };
}
