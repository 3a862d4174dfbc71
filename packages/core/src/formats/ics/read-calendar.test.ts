import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../../model/limits';
import { daysOf, eventsIn, read, vcalendar, vevent } from '../../testing/calendars';
import { readCalendar } from './read-calendar';

const GOOD = vevent('UID:good', 'SUMMARY:Good', 'DTSTART:20260601T090000Z');
const titles = async (text) => (await eventsIn(text, '2026-01-01', '2026-12-31')).map(({ title }) => title);

test.each([
  ['empty', ''],
  ['empty', ' \r\n'],
  ['zip', 'PK\x03\x04rest'],
  ['not_calendar', 'title,start,end\nA,2026-06-01,2026-06-02'],
  ['not_calendar', 'BEGIN:VCARD\nFN:A\nEND:VCARD'],
  ['cut_short', vcalendar(GOOD, GOOD).slice(0, -40)],
  ['no_events', vcalendar('BEGIN:VTODO', 'SUMMARY:A', 'DTSTART:20260601', 'END:VTODO')],
  ['no_readable_events', vcalendar(vevent('DTSTART:tomorrow'))],
])('refuses as %s', async (refusal, text) => {
  expect(await read(text)).toBe(refusal);
});

test('refuses a file over the limit without reading it', async () => {
  const file = { size: LIMITS.importBytes + 1, text: () => Promise.reject(new Error('It was read')) };
  expect(await readCalendar(file)).toBe('too_large');
});

test.each([
  ['no start', []],
  ['February 31', ['DTSTART:20260231']],
  ['hour 25', ['DTSTART:20260601T250000']],
  ['an unclosed quote', ['DTSTART;TZID="Europe/Berlin:20260601T090000']],
  ['a bad duration', ['DTSTART:20260601', 'DURATION:soon']],
])('an event with %s is reported, and the rest are kept', async (_, lines) => {
  const text = vcalendar(GOOD, vevent('SUMMARY:Bad', ...lines));
  expect(await titles(text)).toEqual(['Good']);
  expect((await read(text)).warnings).toEqual([{ problem: 'dates', title: 'Bad', position: 2 }]);
});

test("an unknown zone is reported, and its time taken as the viewer's", async () => {
  const text = vcalendar(vevent('SUMMARY:A', 'DTSTART;TZID=Mars/Olympus:20260601T233000'));
  expect((await read(text)).warnings).toEqual([{ problem: 'zone', title: 'A', position: 1 }]);
  expect(daysOf(await eventsIn(text, '2026-06-01', '2026-06-02', 'Asia/Tokyo'))).toEqual(['2026-06-01']);
});

test("stray lines, an alarm's fields and a missing END lose nothing", async () => {
  const alarm = ['BEGIN:VALARM', 'SUMMARY:Alarm', 'DURATION:P9D', 'END:VALARM'];
  const first = ['BEGIN:VEVENT', 'DESCRIPTION:One', 'two, not folded', ...alarm, 'SUMMARY:First', 'DTSTART:20260501'];
  const events = await eventsIn(vcalendar(...first, GOOD), '2026-01-01', '2026-12-31');
  expect(events.map(({ title }) => title)).toEqual(['First', 'Good']);
  expect(daysOf(events)).toEqual(['2026-05-01', '2026-06-01']);
});

test('spaces around and within dates are ignored', async () => {
  const text = vcalendar(vevent('DTSTART: 2026 \r\n 0601 ', 'RDATE:20260603, 20260605'));
  expect(daysOf(await eventsIn(text, '2026-06-01', '2026-06-30'))).toEqual(['2026-06-01', '2026-06-03', '2026-06-05']);
});

test('calendars joined end to end are one, named after the first', async () => {
  const text = vcalendar('X-WR-CALNAME:Home\\, work', GOOD) + vcalendar(vevent('SUMMARY:Later', 'DTSTART:20260701'));
  expect((await read(text)).name).toBe('Home, work');
  expect(await titles(text)).toEqual(['Good', 'Later']);
});

test('a title survives escaping, folding and any line ending', async () => {
  const title = fc.string({ unit: fc.constantFrom(...Array.from('aZ,;:\\"<設😀')), minLength: 1 });
  await fc.assert(
    fc.asyncProperty(title, fc.nat(), fc.constantFrom('\r\n', '\n', '\r'), async (text, at, newline) => {
      const line = `SUMMARY:${text.replace(/[\\,;]/g, '\\$&')}`;
      const cut = 1 + (at % line.length);
      const file = vcalendar(vevent(`${line.slice(0, cut)}\r\n ${line.slice(cut)}`, 'DTSTART:20260601'));
      expect(await titles(file.replaceAll('\r\n', newline))).toEqual([text]);
    }),
    { seed: 1 },
  );
});
