import { occurrencesByEntry } from '@team-gantt/core/formats/ics/occurrences';
import { readCalendar, type CalendarRefusal } from '@team-gantt/core/formats/ics/read-calendar';
import type { EventProblem } from '@team-gantt/core/formats/ics/read-event';
import { FIRST_YEAR, fromIso, LAST_YEAR, toIso, type Day } from '@team-gantt/core/model/day';
import { compareEvents } from '@team-gantt/core/model/events';
import { Failure } from '../lib/run.js';
import { readInput, type Command } from './command';

const REFUSALS: Record<CalendarRefusal, string> = {
  too_large: 'is over the size limit',
  empty: 'is empty',
  zip: 'is a zip archive. Unpack it and give one of the .ics files inside',
  not_calendar: 'is not an iCalendar file in UTF-8: it has no BEGIN:VCALENDAR line',
  cut_short: 'is cut short: it has no END:VCALENDAR line',
  no_events: 'has no events',
  no_readable_events: 'has no event with dates that can be read',
};

const PROBLEMS: Record<EventProblem, string> = {
  dates: 'is left out, as its dates cannot be read',
  repeat: 'is listed once, as its way of repeating cannot be followed',
  zone: 'names an unknown time zone, which is ignored',
};

function dayArgument(name: string, text: string): Day {
  const day = fromIso(text);
  if (day === null)
    throw new Failure(`${name} must be a date from ${FIRST_YEAR} to ${LAST_YEAR} such as 2027-06-03, not "${text}".`);
  return day;
}

export const calendar: Command = {
  args: ['FILE', 'FROM', 'TO'],
  summary: 'The events of an .ics file on those days, in the zone TZ',
  async run(file, from, to) {
    const range = { firstDay: dayArgument('FROM', from), lastDay: dayArgument('TO', to) };
    if (range.lastDay < range.firstDay) throw new Failure(`TO (${to}) is before FROM (${from}).`);
    const zone: string | undefined = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    if (!zone || zone === 'Etc/Unknown') throw new Failure('TZ must name a time zone, such as Europe/Berlin.');

    const text = await readInput(file);
    const reading = await readCalendar({ size: text.length, text: async () => text });
    if (typeof reading === 'string') throw new Failure(`${file} ${REFUSALS[reading]}.`);
    for (const { problem, title, position } of reading.warnings)
      console.error(`Warning: event ${position}, "${title}", ${PROBLEMS[problem]}.`);

    return [...occurrencesByEntry(reading, range, zone)]
      .flat()
      .sort(compareEvents)
      .map(({ title, firstDay, lastDay }) => ({ title, firstDay: toIso(firstDay), lastDay: toIso(lastDay) }));
  },
};
