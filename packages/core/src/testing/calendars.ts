import { occurrencesByEntry } from '../formats/ics/occurrences';
import { readCalendar } from '../formats/ics/read-calendar';
import { fromIso, toIso } from '../model/day';
import { compareEvents } from '../model/events';

const block = (name, lines) => [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');

export const vevent = (...lines) => block('VEVENT', lines);
export const vcalendar = (...lines) => `${block('VCALENDAR', ['VERSION:2.0', ...lines])}\r\n`;

export const read = (text) => readCalendar({ size: text.length, text: async () => text });

/** Goes through JSON, as a stored calendar does. */
export async function eventsIn(text, from, to, zone = 'UTC') {
  const calendar = JSON.parse(JSON.stringify(await read(text)));
  const range = { firstDay: fromIso(from), lastDay: fromIso(to) };
  return [...occurrencesByEntry(calendar, range, zone)].flat().sort(compareEvents);
}

/** `2027-06-03`, or `2027-06-03/2027-06-05` for several days. */
export const daysOf = (events) =>
  events.map(({ firstDay, lastDay }) => [...new Set([firstDay, lastDay])].map(toIso).join('/'));

/** `2027-06-03T09:00`, in UTC. */
export const startsOf = (events) => events.map(({ start }) => new Date(start).toISOString().slice(0, 16));
