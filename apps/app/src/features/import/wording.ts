// `inspect` prints these sentences too, so this file uses no macros and imports only types.
import type { I18n, MessageDescriptor } from '@lingui/core';
import type { PlanRefusal } from '@team-gantt/core/formats/plan/refusal';
import type { PlanWarning, Spot, WarningCode } from '@team-gantt/core/formats/plan/warnings';

const REFUSALS: Record<PlanRefusal['code'], MessageDescriptor> = {
  empty: /* i18n */ { id: 'import.empty', message: 'The file is empty.' },
  binary: /* i18n */ {
    id: 'import.binary',
    message:
      'This is not UTF-8 text: it has NUL bytes, as workbooks, other binary files and UTF-16 do. Save it as “CSV UTF-8” and try again.',
  },
  not_a_table: /* i18n */ {
    id: 'import.not_a_table',
    message: 'This looks like XML, JSON or a calendar, not a table. Export the plan as CSV and try again.',
  },
  not_utf8: /* i18n */ {
    id: 'import.not_utf8',
    message: 'Row {row} has characters that are not UTF-8. Save the file as “CSV UTF-8” and try again.',
  },
  unclosed_quote: /* i18n */ {
    id: 'import.unclosed_quote',
    message:
      'Row {row} has a quotation mark that is not closed properly. Close it at the end of its cell, and double any inside the cell.',
  },
  no_title_column: /* i18n */ {
    id: 'import.no_title_column',
    message: 'No column was recognised as the tasks’ titles. Give that column the header “Title”.',
  },
  no_tasks: /* i18n */ { id: 'import.no_tasks', message: 'There are no tasks under the header: no row has a title.' },
  too_many_tasks: /* i18n */ {
    id: 'import.too_many_tasks',
    message: 'Row {row} is past the limit of {limit, number} tasks in one project. Split the file.',
  },
  too_many_columns: /* i18n */ {
    id: 'import.too_many_columns',
    message: 'Row {row} has more than {limit, number} columns.',
  },
  too_deep: /* i18n */ {
    id: 'import.too_deep',
    message: 'The task in row {row} is nested more than {limit, number} levels deep.',
  },
  title_too_long: /* i18n */ {
    id: 'import.title_too_long',
    message: 'The title in row {row} is longer than {limit, number} characters.',
  },
  notes_too_long: /* i18n */ {
    id: 'import.notes_too_long',
    message: 'The notes in row {row} are longer than {limit, number} characters.',
  },
  bad_date: /* i18n */ {
    id: 'import.bad_date',
    message: 'Row {row}: “{text}” is not a valid date. Write it like 2027-06-03.',
  },
  bad_year: /* i18n */ {
    id: 'import.bad_year',
    message: 'Row {row}: “{text}” falls outside the years {firstYear} to {lastYear}.',
  },
  end_before_start: /* i18n */ {
    id: 'import.end_before_start',
    message: 'Row {row}: the task ends before it starts ({text}).',
  },
  bad_duration: /* i18n */ {
    id: 'import.bad_duration',
    message: 'Row {row}: “{text}” is not a duration. Write it like 5 or “5 days”.',
  },
  bad_progress: /* i18n */ {
    id: 'import.bad_progress',
    message: 'Row {row}: “{text}” is not a progress from 0 to 100%.',
  },
  bad_level: /* i18n */ { id: 'import.bad_level', message: 'Row {row}: the outline level “{text}” is not a number.' },
  mixed_date_order: /* i18n */ {
    id: 'import.mixed_date_order',
    message:
      'Row {row}: “{text}” has day and month in another order than “{otherText}” in row {otherRow}. Write all dates the same way.',
  },
  ambiguous_dates: /* i18n */ {
    id: 'import.ambiguous_dates',
    message:
      'Row {row}: the date “{text}” is ambiguous, and no other date in the file shows the order of day and month.',
  },
};

const WARNINGS: Record<WarningCode, MessageDescriptor> = {
  columns_guessed: /* i18n */ {
    id: 'import.columns_guessed',
    message:
      '{count, plural, one {# column has no known header, so its meaning is guessed from what it holds.} other {# columns have no known header, so their meaning is guessed from what they hold.}}',
  },
  second_table: /* i18n */ { id: 'import.second_table', message: 'Another table follows the tasks and is left out.' },
  total_row: /* i18n */ { id: 'import.total_row', message: 'The last row holds totals and is left out.' },
  no_title: /* i18n */ {
    id: 'import.no_title',
    message:
      '{count, plural, one {# row has no title and is left out.} other {# rows have no title and are left out.}}',
  },
  extra_cells: /* i18n */ {
    id: 'import.extra_cells',
    message:
      '{count, plural, one {# row has more cells than the header. The extra ones are left out.} other {# rows have more cells than the header. The extra ones are left out.}}',
  },
  no_dates: /* i18n */ {
    id: 'import.no_dates',
    message:
      '{count, plural, one {# task has no dates. It gets one day, at the start of its parent or of the plan, or else today.} other {# tasks have no dates. Each gets one day, at the start of its parent or of the plan, or else today.}}',
  },
  only_start: /* i18n */ {
    id: 'import.only_start',
    message:
      '{count, plural, one {# task has no end date, so it ends on the day it starts.} other {# tasks have no end date, so they end on the day they start.}}',
  },
  only_end: /* i18n */ {
    id: 'import.only_end',
    message:
      '{count, plural, one {# task has no start date, so it starts on the day it ends.} other {# tasks have no start date, so they start on the day they end.}}',
  },
  from_working_days: /* i18n */ {
    id: 'import.from_working_days',
    message:
      '{count, plural, one {# task’s missing date is worked out from its duration, counting Monday to Friday.} other {# tasks’ missing dates are worked out from their durations, counting Monday to Friday.}}',
  },
  from_calendar_days: /* i18n */ {
    id: 'import.from_calendar_days',
    message:
      '{count, plural, one {# task’s missing date is worked out from its duration, counting every day.} other {# tasks’ missing dates are worked out from their durations, counting every day.}}',
  },
  progress_as_fraction: /* i18n */ {
    id: 'import.progress_as_fraction',
    message:
      '{count, plural, one {# progress value is read as a fraction, where 1 is 100%.} other {# progress values are read as fractions, where 1 is 100%.}}',
  },
  unknown_parent: /* i18n */ {
    id: 'import.unknown_parent',
    message:
      '{count, plural, one {# task has a parent that is not in the file, so it stays at the top level.} other {# tasks have a parent that is not in the file, so they stay at the top level.}}',
  },
  parent_loop: /* i18n */ {
    id: 'import.parent_loop',
    message:
      '{count, plural, one {# task would be inside itself, so it stays at the top level.} other {# tasks would be inside themselves, so they stay at the top level.}}',
  },
  unknown_link: /* i18n */ {
    id: 'import.unknown_link',
    message:
      '{count, plural, one {# link names a task that is not in the file, and is left out.} other {# links name a task that is not in the file, and are left out.}}',
  },
  link_loop: /* i18n */ {
    id: 'import.link_loop',
    message:
      '{count, plural, one {# link would create a loop and is left out.} other {# links would create a loop and are left out.}}',
  },
  link_type: /* i18n */ {
    id: 'import.link_type',
    message:
      '{count, plural, one {# link of another type comes in as finish-to-start.} other {# links of other types come in as finish-to-start.}}',
  },
  link_lag: /* i18n */ {
    id: 'import.link_lag',
    message: '{count, plural, one {# link comes in without its lag.} other {# links come in without their lag.}}',
  },
  link_by_position: /* i18n */ {
    id: 'import.link_by_position',
    message:
      '{count, plural, one {With no ID column, # number is read as a task’s place in the list, not counting empty rows.} other {With no ID column, # numbers are read as tasks’ places in the list, not counting empty rows.}}',
  },
  repeated_name: /* i18n */ {
    id: 'import.repeated_name',
    message:
      '{count, plural, one {# reference fits several tasks. The nearest one above is taken.} other {# references fit several tasks. The nearest one above is taken.}}',
  },
};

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
  const places = examples.slice(0, shown).map((spot) => say(i18n, EXAMPLE, { row: spot.row, text: quote(spot) }));
  if (count > places.length) places.push(say(i18n, MORE, { count: count - places.length }));
  return { summary: say(i18n, WARNINGS[code], { count }), places };
}
