import { expect, it } from 'vitest';
import { planOf, refusalOf } from '../../testing/plans';
import { element, elements } from './elements';

const DATES = { Start: '2027-06-03T08:00:00', Finish: '2027-06-08T17:00:00' };
const task = (UID, fields = {}) => element('Task', elements({ UID, ID: UID, Name: `T${UID}`, ...DATES, ...fields }));
const file = (tasks, fields = {}) => element('Project', elements({ ...fields, Tasks: tasks.join('') }));
const after = (PredecessorUID, fields) => ({ PredecessorLink: elements({ PredecessorUID, ...fields }) });

it('passes over the project’s own row and empty rows, and says what it changes', () => {
  const plan = planOf(
    file([
      task(0, { OutlineLevel: 0 }),
      task(1, { OutlineLevel: 1, Name: undefined }),
      task(2, { IsNull: 1 }),
      task(3, { OutlineLevel: 2, Active: 0, Milestone: 1, ...after(99) }),
      task(4, { OutlineLevel: 1, Finish: undefined, Duration: 'PT24H0M0S' }),
      task(5, { Start: undefined, Cost: 5, Baseline: elements({ Number: 0 }) }),
    ]),
  );
  expect(plan.each('parent')).toEqual([null, 0, null, null]);
  expect(plan.each('end')).toEqual(['2027-06-08', '2027-06-08', '2027-06-07', '2027-06-08']);
  expect(plan.plan.extras).toEqual(['baselines', 'costs']);
  expect(plan.warnings).toEqual({
    untitled: ['1: #1'],
    inactive: ['3: T3'],
    long_milestone: ['3: T3'],
    unknown_link: ['3: T3'],
    from_file_calendar: ['4: T4'],
    only_end: ['5: T5'],
  });
});

it.each([
  [{ LinkLag: 8400, LagFormat: 7 }, 2, false],
  [{ LinkLag: -2400, LagFormat: 5 }, -1, true],
  [{ LinkLag: 100_800, LagFormat: 8 }, 5, true],
  [{ LinkLag: 50, LagFormat: 51 }, 2, true],
])('turns %j into working days of the file’s length', (link, lag, warns) => {
  const plan = planOf(file([task(1), task(2, after(1, link))], { MinutesPerDay: 420 }));
  expect([plan.links, 'link_lag' in plan.warnings]).toEqual([[`0→1 FS ${lag}`], warns]);
});

it('takes the week of the project’s calendar, over that of its base', () => {
  const calendar = (UID, BaseCalendarUID, DayType, DayWorking) => {
    const WeekDays = element('WeekDay', elements({ DayType, DayWorking }));
    return element('Calendar', elements({ UID, BaseCalendarUID, WeekDays }));
  };
  const Calendars = calendar(1, 2, 1, 1) + calendar(2, 1, 6, 0) + calendar(3, -1, 2, 0);
  expect(planOf(file([task(1)], { CalendarUID: 2, Calendars })).plan.workDays).toBe(0b1001111);
});

it('cuts a loop, and reads prefixed elements', () => {
  const xml = file([task(1, after(3)), task(2, after(1)), task(3, after(2))]).replace(/<\/?/g, '$&p:');
  const plan = planOf(xml);
  expect([plan.links, plan.warnings]).toEqual([['0→1 FS 0', '1→2 FS 0'], { link_loop: ['1: T3 → T1'] }]);
});

it.each([
  ['end_before_start', { Finish: '2027-06-01T17:00:00' }],
  ['bad_date', { Start: 'soon' }],
  ['bad_level', { OutlineLevel: 'top' }],
  ['bad_link', after(1, { Type: 4 })],
])('refuses with %s', (code, fields) => {
  expect(refusalOf(file([task(1), task(2, fields)]))).toMatchObject({ code, row: 2 });
});
