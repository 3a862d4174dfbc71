import type { MessageDescriptor } from '@lingui/core';
import type { WarningCode } from '@team-gantt/core/formats/plan/warnings';

export const WARNINGS: Record<WarningCode, MessageDescriptor> = {
  encoding_guessed: /* i18n */ {
    id: 'import.encoding_guessed',
    message: 'The file is not Unicode, so its text encoding is guessed. Check that the titles read well.',
  },
  other_sheets: /* i18n */ {
    id: 'import.other_sheets',
    message: '{count, plural, one {# other sheet is left out.} other {# other sheets are left out.}}',
  },
  no_result: /* i18n */ {
    id: 'import.no_result',
    message:
      '{count, plural, one {# formula has no saved result and counts as empty.} other {# formulas have no saved result and count as empty.}} Open the workbook in a spreadsheet and save it again.',
  },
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
  untitled: /* i18n */ {
    id: 'import.untitled',
    message:
      '{count, plural, one {# task has no name and is called by its number.} other {# tasks have no name and are called by their numbers.}}',
  },
  inactive: /* i18n */ {
    id: 'import.inactive',
    message:
      '{count, plural, one {# inactive task comes in as an ordinary one.} other {# inactive tasks come in as ordinary ones.}}',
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
  from_file_calendar: /* i18n */ {
    id: 'import.from_file_calendar',
    message:
      '{count, plural, one {# task’s missing date is worked out from its duration, in the file’s working week.} other {# tasks’ missing dates are worked out from their durations, in the file’s working week.}}',
  },
  long_milestone: /* i18n */ {
    id: 'import.long_milestone',
    message:
      '{count, plural, one {# milestone lasts more than a day and comes in as a task.} other {# milestones last more than a day and come in as tasks.}}',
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
  repeated_link: /* i18n */ {
    id: 'import.repeated_link',
    message:
      '{count, plural, one {# link joins tasks that are linked already, and is left out.} other {# links join tasks that are linked already, and are left out.}}',
  },
  link_lag: /* i18n */ {
    id: 'import.link_lag',
    message:
      '{count, plural, one {# lag is turned into whole working days.} other {# lags are turned into whole working days.}}',
  },
  unread_lag: /* i18n */ {
    id: 'import.unread_lag',
    message:
      '{count, plural, one {# link has a lag in an unknown unit, and comes in without it.} other {# links have a lag in an unknown unit, and come in without it.}}',
  },
  link_by_position: /* i18n */ {
    id: 'import.link_by_position',
    message:
      '{count, plural, one {With no ID column, # number is read as a task’s place in the list, not counting empty rows.} other {With no ID column, # numbers are read as tasks’ places in the list, not counting empty rows.}}',
  },
  unknown_assignee: /* i18n */ {
    id: 'import.unknown_assignee',
    message:
      '{count, plural, one {# person matches no member of the project, and is not assigned.} other {# people match no member of the project, and are not assigned.}}',
  },
  several_assignees: /* i18n */ {
    id: 'import.several_assignees',
    message:
      '{count, plural, one {# task has several assignees and goes to the first.} other {# tasks have several assignees and go to the first of each.}}',
  },
  repeated_name: /* i18n */ {
    id: 'import.repeated_name',
    message:
      '{count, plural, one {# reference fits several tasks. The nearest one above is taken.} other {# references fit several tasks. The nearest one above is taken.}}',
  },
};
