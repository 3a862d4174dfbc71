import type { MessageDescriptor } from '@lingui/core';
import type { PlanRefusal } from '@team-gantt/core/formats/plan/refusal';

export const REFUSALS: Record<PlanRefusal['code'], MessageDescriptor> = {
  empty: /* i18n */ { id: 'import.empty', message: 'The file is empty.' },
  binary: /* i18n */ {
    id: 'import.binary',
    message:
      'This is neither a workbook nor plain text: it has NUL bytes. Save the plan as CSV, .xlsx or MS Project XML and try again.',
  },
  not_a_table: /* i18n */ {
    id: 'import.not_a_table',
    message: 'This looks like JSON, not a table. Export the plan as CSV and try again.',
  },
  calendar: /* i18n */ {
    id: 'import.calendar',
    message: 'This is a calendar, not a plan. Calendars are added under My Page, in Calendar access.',
  },
  xls: /* i18n */ {
    id: 'import.xls',
    message: 'This is an Excel 97–2003 workbook (.xls). Save it as .xlsx or CSV, or copy its rows and paste them here.',
  },
  xlsb: /* i18n */ {
    id: 'import.xlsb',
    message: 'This is a binary Excel workbook (.xlsb). Save it as .xlsx or CSV, or copy its rows and paste them here.',
  },
  ods: /* i18n */ {
    id: 'import.ods',
    message: 'This is an OpenDocument file (.ods). Save it as .xlsx or CSV, or copy its rows and paste them here.',
  },
  mpp: /* i18n */ {
    id: 'import.mpp',
    message: 'This is MS Project’s own format (.mpp). In MS Project, choose Save As and then XML.',
  },
  protected: /* i18n */ {
    id: 'import.protected',
    message: 'This file is protected by a password. Save a copy without one, or copy its rows and paste them here.',
  },
  other_zip: /* i18n */ {
    id: 'import.other_zip',
    message:
      'This is a zip archive or a document, not an Excel workbook. Unpack it, or export the plan as .xlsx or CSV.',
  },
  other_xml: /* i18n */ {
    id: 'import.other_xml',
    message:
      'This is HTML, or XML from neither MS Project nor GanttProject. If it opens in a spreadsheet, save it there as .xlsx or CSV.',
  },
  damaged_zip: /* i18n */ {
    id: 'import.damaged_zip',
    message: 'The workbook is damaged or incomplete. Save or download it again.',
  },
  zip_bomb: /* i18n */ {
    id: 'import.zip_bomb',
    message: 'The file unpacks to far more than any real workbook of its size, so it is not opened.',
  },
  unpacks_too_large: /* i18n */ {
    id: 'import.unpacks_too_large',
    message:
      'Unpacked, the workbook is past the limit of {megabytes, number} MB. Delete the columns that you do not need, or split it.',
  },
  broken_xml: /* i18n */ {
    id: 'import.broken_xml',
    message: 'The file’s XML is damaged or incomplete. Save or download it again.',
  },
  xml_entities: /* i18n */ {
    id: 'import.xml_entities',
    message: 'The file’s XML defines entities of its own, as no planner does, so it is not opened.',
  },
  bad_encoding: /* i18n */ {
    id: 'import.bad_encoding',
    message:
      'Row {row} has characters that cannot be read. Choose another text encoding, or save the file again as UTF-8.',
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
  no_tasks: /* i18n */ { id: 'import.no_tasks', message: 'There are no tasks in it, or none with a title.' },
  too_many_tasks: /* i18n */ {
    id: 'import.too_many_tasks',
    message: 'Row {row} is past the limit of {limit, number} tasks in one project. Split the file.',
  },
  too_many_columns: /* i18n */ {
    id: 'import.too_many_columns',
    message: 'Row {row} has more than {limit, number} columns.',
  },
  row_too_long: /* i18n */ {
    id: 'import.row_too_long',
    message: 'Row {row} runs on for more than {limit, number} characters. A quotation mark in it may not be closed.',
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
  bad_link: /* i18n */ { id: 'import.bad_link', message: 'Row {row}: “{text}” is not the type or the lag of a link.' },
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
