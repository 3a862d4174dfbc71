// `inspect` prints these sentences too, so this folder uses no macros and takes only types from elsewhere.
import type { I18n, MessageDescriptor } from '@lingui/core';
import type { Extra } from '@team-gantt/core/formats/plan/plan';
import type { PlanRefusal } from '@team-gantt/core/formats/plan/refusal';
import type { PlanWarning, Spot } from '@team-gantt/core/formats/plan/warnings';
import { REFUSALS } from './refusals';
import { WARNINGS } from './warnings';

const EXTRAS: Record<Extra, MessageDescriptor> = {
  days_off: /* i18n */ { id: 'import.extra.days_off', message: 'Holidays and other days off' },
  task_calendars: /* i18n */ { id: 'import.extra.task_calendars', message: 'Calendars of single tasks' },
  constraints: /* i18n */ { id: 'import.extra.constraints', message: 'Date constraints' },
  deadlines: /* i18n */ { id: 'import.extra.deadlines', message: 'Deadlines' },
  baselines: /* i18n */ { id: 'import.extra.baselines', message: 'Baselines' },
  costs: /* i18n */ { id: 'import.extra.costs', message: 'Costs' },
  priorities: /* i18n */ { id: 'import.extra.priorities', message: 'Priorities' },
  custom_fields: /* i18n */ { id: 'import.extra.custom_fields', message: 'Custom fields' },
  web_links: /* i18n */ { id: 'import.extra.web_links', message: 'Web links' },
  colors: /* i18n */ { id: 'import.extra.colors', message: 'Task colors' },
};

const NOT_CARRIED = /* i18n */ { id: 'import.extras', message: 'The file holds more than can be carried over.' };
const EXAMPLE = /* i18n */ { id: 'import.example', message: 'Row {row}: {text}' };
const MORE = /* i18n */ { id: 'import.more', message: 'and {count, plural, one {# more} other {# more}}' };

const QUOTE_LENGTH = 80;

/** A cell can hold a whole page. */
function quote({ text }: Spot): string {
  const characters = Array.from(text.slice(0, QUOTE_LENGTH * 2).replace(/\s+/g, ' '));
  return characters.slice(0, QUOTE_LENGTH).join('') + (characters.length > QUOTE_LENGTH ? '…' : '');
}

const say = (i18n: I18n, { id, message }: MessageDescriptor, values: object) => i18n.t(id, { ...values }, { message });

export const describeRefusal = (i18n: I18n, refusal: PlanRefusal): string =>
  say(i18n, REFUSALS[refusal.code], 'text' in refusal ? { ...refusal, text: quote(refusal) } : refusal);

/** What happened, and up to `shown` of the places where. */
export function describeWarning(i18n: I18n, { code, count, examples }: PlanWarning, shown = examples.length) {
  const places = examples
    .slice(0, shown)
    .map((spot) => (spot.row > 0 ? say(i18n, EXAMPLE, { row: spot.row, text: quote(spot) }) : quote(spot)));
  if (count > places.length) places.push(say(i18n, MORE, { count: count - places.length }));
  return { summary: say(i18n, WARNINGS[code], { count }), places };
}

export const describeExtras = (i18n: I18n, extras: Extra[]) => ({
  summary: say(i18n, NOT_CARRIED, {}),
  places: extras.map((extra) => say(i18n, EXTRAS[extra], {})),
});
