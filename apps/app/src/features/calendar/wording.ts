import { plural, t } from '@lingui/core/macro';
import type { CalendarRefusal, CalendarWarning } from '@team-gantt/core/formats/ics/read-calendar';
import { LIMITS } from '@team-gantt/core/model/limits';
import { StorageError } from '@team-gantt/core/sync/key-value';

const TITLES_NAMED = 3;

export function refusalText(file: string, refusal: CalendarRefusal): string {
  const limit = LIMITS.importBytes / 1024 / 1024;
  switch (refusal) {
    case 'too_large':
      return t`${file} is over the limit of ${limit} MB. Export fewer years, or one calendar at a time.`;
    case 'empty':
      return t`${file} is empty. Export the calendar again.`;
    case 'zip':
      return t`${file} is a zip archive. Unpack it, then add the .ics files inside.`;
    case 'not_calendar':
      return t`${file} is not a calendar file. Choose an .ics file, saved as UTF-8.`;
    case 'cut_short':
      return t`${file} ends before its calendar does. Download or export it again.`;
    case 'no_events':
      return t`${file} has no events.`;
    case 'no_readable_events':
      return t`${file} has no event with dates that can be read.`;
  }
}

export function failureText(file: string, error: unknown): string {
  if (!(error instanceof StorageError)) return t`${file} could not be read. Try again.`;
  return error.failure === 'full'
    ? t`${file} was not added, because this browser’s storage is full. Free some space and try again.`
    : t`${file} could not be saved in this browser. Reload the page and try again.`;
}

/** A sentence for each kind of problem, naming the first few events that have it. */
export function warningTexts(warnings: readonly CalendarWarning[]): string[] {
  return [...new Set(warnings.map(({ problem }) => problem))].map((problem) => {
    const affected = warnings.filter((warning) => warning.problem === problem);
    const count = affected.length;
    const named = affected.slice(0, TITLES_NAMED).map(({ title }) => title || t`No title`);
    const titles = (count > TITLES_NAMED ? [...named, '…'] : named).join(', ');
    switch (problem) {
      case 'dates':
        return plural(count, {
          one: `# event is left out, because its dates cannot be read (${titles}).`,
          other: `# events are left out, because their dates cannot be read (${titles}).`,
        });
      case 'repeat':
        return plural(count, {
          one: `# event shows only once, because its repeat rule is broken or not supported (${titles}).`,
          other: `# events show only once, because their repeat rules are broken or not supported (${titles}).`,
        });
      case 'zone':
        return plural(count, {
          one: `# event names an unknown time zone, so its time may be off (${titles}).`,
          other: `# events name an unknown time zone, so their times may be off (${titles}).`,
        });
    }
  });
}
