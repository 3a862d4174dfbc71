import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { toIso } from '../../model/day';
import { daysOf, eventsIn, read, startsOf, vcalendar, vevent } from '../../testing/calendars';

const in2026 = (text, zone) => eventsIn(text, '2026-01-01', '2026-12-31', zone);
const one = (...lines) => vcalendar(vevent('UID:a', 'SUMMARY:A', ...lines));

describe('days', () => {
  test.each(['Europe/Berlin', 'America/New_York', 'Pacific/Kiritimati'])(
    'all-day events keep their days in %s',
    async (zone) => {
      const days = async (...lines) => daysOf(await in2026(one(...lines), zone));
      expect(await days('DTSTART;VALUE=DATE:20260901', 'DTEND;VALUE=DATE:20260902')).toEqual(['2026-09-01']);
      expect(await days('DTSTART:20260901', 'DTEND:20260901')).toEqual(['2026-09-01']);
      expect(await days('DTSTART;VALUE=DATE:20260901')).toEqual(['2026-09-01']);
      expect(await days('DTSTART;VALUE=DATE:20260901', 'DURATION:P1W')).toEqual(['2026-09-01/2026-09-07']);
      const outlook = [
        'DTSTART;TZID=Tokyo Standard Time:20260901T000000',
        'DTEND;TZID=Tokyo Standard Time:20260902T000000',
      ];
      expect(await days(...outlook, 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE')).toEqual(['2026-09-01']);
    },
  );

  test("a timed event falls on the viewer's days", async () => {
    const text = one('DTSTART:20260901T030000Z', 'DURATION:PT2H');
    expect(daysOf(await in2026(text, 'America/Los_Angeles'))).toEqual(['2026-08-31']);
    expect(daysOf(await in2026(text, 'America/New_York'))).toEqual(['2026-08-31/2026-09-01']);
    expect(daysOf(await in2026(text, 'Asia/Kolkata'))).toEqual(['2026-09-01']);
  });

  test('an event that ends at midnight stays on its day, also when the clocks change', async () => {
    const times = ['DTSTART;TZID=Europe/Berlin:20260322T000000', 'DTEND;TZID=Europe/Berlin:20260323T000000'];
    const events = await in2026(one(...times, 'RRULE:FREQ=WEEKLY;COUNT=2'), 'Europe/Berlin');
    expect(daysOf(events)).toEqual(['2026-03-22', '2026-03-29']);
  });

  test("events across the window's edge are shown, however long ago they began", async () => {
    const text = vcalendar(
      vevent('DTSTART;VALUE=DATE:20260830', 'DTEND;VALUE=DATE:20260903'),
      vevent('DTSTART;VALUE=DATE:20000601', 'DURATION:P100D', 'RRULE:FREQ=YEARLY'),
    );
    const events = await eventsIn(text, '2026-09-01', '2026-09-30');
    expect(daysOf(events)).toEqual(['2026-06-01/2026-09-08', '2026-08-30/2026-09-02']);
  });

  test('a flight ends in another zone', async () => {
    const text = one('DTSTART;TZID=Asia/Tokyo:20260901T170000', 'DTEND;TZID=America/Los_Angeles:20260901T110000');
    const [{ start, end }] = await in2026(text);
    expect((end - start) / 3_600_000).toBe(10);
  });
});

describe('zones', () => {
  const winterAndSummer = (start, ...header) =>
    in2026(vcalendar(...header, vevent(start, 'RRULE:FREQ=MONTHLY;INTERVAL=6')), 'Asia/Tokyo').then(startsOf);
  const BERLIN_NINE = ['2026-01-15T08:00', '2026-07-15T07:00'];
  const observance = (name, from, to, month) =>
    `BEGIN:${name}\nDTSTART:16010101T020000\nTZOFFSETFROM:${from}\nTZOFFSETTO:${to}\n` +
    `RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}\nEND:${name}`;

  test.each(['Europe/Berlin', 'W. Europe Standard Time', '/mozilla.org/20050126_1/Europe/Berlin'])(
    '%s needs no definition',
    async (tzid) => expect(await winterAndSummer(`DTSTART;TZID=${tzid}:20260115T090000`)).toEqual(BERLIN_NINE),
  );

  test.each(['(UTC+01:00) Amsterdam, Berlin', 'BST'])("%s follows the file's definition", async (tzid) => {
    const rules = [observance('STANDARD', '+0200', '+0100', 10), observance('DAYLIGHT', '+0100', '+0200', 3)];
    const zone = ['BEGIN:VTIMEZONE', `TZID:${tzid}`, ...rules, 'END:VTIMEZONE'];
    expect(await winterAndSummer(`DTSTART;TZID="${tzid}":20260115T090000`, ...zone)).toEqual(BERLIN_NINE);
  });

  test("a floating time is the viewer's, unless the calendar names a zone", async () => {
    expect(await winterAndSummer('DTSTART:20260115T090000')).toEqual(['2026-01-15T00:00', '2026-07-15T00:00']);
    expect(await winterAndSummer('DTSTART:20260115T090000', 'X-WR-TIMEZONE:Europe/Berlin')).toEqual(BERLIN_NINE);
    expect(await winterAndSummer('DTSTART:20260115T080000Z', 'X-WR-TIMEZONE:Europe/Berlin')).toEqual(BERLIN_NINE);
  });

  test('a skipped time moves on, and a doubled one is the first', async () => {
    const at = (time) => in2026(one(`DTSTART;TZID=America/New_York:${time}`)).then(startsOf);
    expect(await at('20260308T023000')).toEqual(['2026-03-08T07:30']);
    expect(await at('20261101T013000')).toEqual(['2026-11-01T05:30']);
  });
});

describe('series', () => {
  const daily = (...lines) =>
    vevent(
      'UID:a',
      'SUMMARY:Daily',
      'DTSTART;TZID=Europe/Berlin:20260706T090000',
      'RRULE:FREQ=DAILY;COUNT=5',
      ...lines,
    );
  const edit = (...lines) => vevent('UID:a', 'SUMMARY:Edited', ...lines);
  const july = async (...events) => daysOf(await in2026(vcalendar(...events))).map((day) => Number(day.slice(8)));

  test('a moved occurrence shows once, wherever it stands in the file', async () => {
    const moved = edit('RECURRENCE-ID:20260708T070000Z', 'DTSTART:20260709T120000Z');
    expect(await july(daily(), moved)).toEqual([6, 7, 9, 9, 10]);
    expect(await july(moved, daily())).toEqual([6, 7, 9, 9, 10]);
    expect(await july(moved)).toEqual([9]);
  });

  test('cancelled events and occurrences are not shown', async () => {
    expect(await july(daily(), edit('RECURRENCE-ID:20260708T070000Z', 'STATUS:CANCELLED'))).toEqual([6, 7, 9, 10]);
    const moved = edit('RECURRENCE-ID:20260708T070000Z', 'DTSTART:20260709T120000Z');
    expect(await read(vcalendar(daily('STATUS:CANCELLED'), moved))).toBe('no_events');
  });

  test('EXDATE works in any zone, as a date, and on the first occurrence', async () => {
    const except = ['EXDATE:20260706T070000Z,20260707T070000Z', 'EXDATE;TZID=America/New_York:20260708T030000'];
    expect(await july(daily(...except, 'EXDATE;VALUE=DATE:20260710'))).toEqual([9]);
  });

  test('RDATE adds times and periods, without doubling one', async () => {
    const events = await in2026(
      vcalendar(daily('RDATE:20260710T070000Z,20260720T070000Z', 'RDATE;VALUE=PERIOD:20260725T070000Z/P2D')),
    );
    expect(daysOf(events).slice(4)).toEqual(['2026-07-10', '2026-07-20', '2026-07-25/2026-07-27']);
  });

  test('"this and following" moves and renames the rest', async () => {
    const rest = edit('RECURRENCE-ID;RANGE=THISANDFUTURE:20260709T070000Z', 'DTSTART:20260719T070000Z');
    expect(await july(daily(), rest)).toEqual([6, 7, 8, 19, 20]);
    expect((await in2026(vcalendar(daily(), rest))).at(-1).title).toBe('Edited');
  });

  test('the latest revision wins, and a copy counts once', async () => {
    expect(await july(daily(), daily('SEQUENCE:1', 'EXDATE;VALUE=DATE:20260707'))).toEqual([6, 8, 9, 10]);
    expect(await july(daily(), daily())).toEqual([6, 7, 8, 9, 10]);
  });

  test('occurrences that share an id are separate chips', async () => {
    const weekly = one('DTSTART:20260706T090000Z', 'RRULE:FREQ=WEEKLY;COUNT=4');
    const spelledOut = vcalendar(...['06', '13', '20', '27'].map((day) => edit(`DTSTART:202607${day}T090000Z`)));
    for (const text of [weekly, spelledOut]) expect(new Set((await in2026(text)).map(({ key }) => key)).size).toBe(4);
  });
});

const SAMPLES = new URL('../../../../../../shared/samples/calendars/', import.meta.url);

test.skipIf(!existsSync(SAMPLES))('exports of Google, Outlook and Thunderbird give the reference days', async () => {
  const cases = JSON.parse(readFileSync(new URL('expected.json', SAMPLES), 'utf8'));
  expect(cases.length).toBeGreaterThan(0);
  for (const { file, zone, from, to, occurrences } of cases) {
    const text = readFileSync(new URL(file, SAMPLES), 'utf8');
    const found = (await eventsIn(text, from, to, zone)).map(
      (event) => `${toIso(event.firstDay)}/${toIso(event.lastDay)}`,
    );
    expect(found.sort(), file).toEqual(occurrences);
    expect((await read(text)).warnings, file).toEqual([]);
  }
});
