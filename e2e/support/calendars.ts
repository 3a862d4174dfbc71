import type { Page } from '@playwright/test';
import { button, chooseFiles } from './forms';

export const event = (uid: string, title: string, ...lines: string[]) => [
  'BEGIN:VEVENT',
  `UID:${uid}`,
  `SUMMARY:${title}`,
  ...lines,
  'END:VEVENT',
];

/** Named "Home". */
export const calendar = (...events: string[][]) =>
  ['BEGIN:VCALENDAR', 'X-WR-CALNAME:Home', ...events.flat(), 'END:VCALENDAR'].join('\r\n');

export const icsFile = (name: string, text: string) => ({ name, mimeType: 'text/calendar', buffer: Buffer.from(text) });

/** On Calendar access. */
export const addCalendars = (page: Page, files) => chooseFiles(button(page, 'Add .ics file'), files);
