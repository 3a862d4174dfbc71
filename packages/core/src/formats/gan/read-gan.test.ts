import { expect, it } from 'vitest';
import { planOf, refusalOf } from '../../testing/plans';

const file = (tasks, calendars = '', rest = '') =>
  `<?xml version="1.0"?><project name="House"><calendars>${calendars}</calendars><tasks>${tasks}</tasks>${rest}</project>`;

/** From a Thursday. */
const FOUR_DAYS = '<task id="1" name="A" start="2027-06-03" duration="4"/>';

it.each([
  ['', '2027-06-08'],
  ['<day-types><default-week fri="1" sat="1" sun="0"/></day-types>', '2027-06-08'],
  ['<day-types><default-week sun="1"/></day-types>', '2027-06-07'],
  ['<day-types><default-week sun="1" sat="1"/><only-show-weekends value="true"/></day-types>', '2027-06-06'],
  ['<date year="2027" month="6" date="7" type="HOLIDAY"/>', '2027-06-09'],
  ['<date year="" month="6" date="4"/><date year="2026" month="6" date="7"/>', '2027-06-09'],
  ['<date year="2027" month="6" date="5" type="WORKING_DAY"/>', '2027-06-07'],
  ['<date year="2027" month="6" date="7" type="NEUTRAL"/>', '2027-06-08'],
])('counts durations in the calendar %s', (calendars, end) => {
  expect(planOf(file(FOUR_DAYS, calendars)).tasks).toMatchObject([{ start: '2027-06-03', end }]);
});

it('carries nesting, links, milestones, notes, people and the week, and lists the rest', () => {
  const tasks = `<task id="0" name="R&amp;D" start="2027-06-03" duration="2" color="#ff0000">
      <notes><![CDATA[Mind <this>]]></notes>
      <task id="1" name="A" start="2027-06-03" duration="2" complete="40">
        <depend id="2" type="1" difference="-1"/><depend id="3" type="3" difference="2"/><depend id="9"/>
      </task>
    </task>
    <task id="2" name="B" start="2027-06-05" duration="1" meeting="true"><depend id="3" type="4"/></task>
    <task id="3" name=""/>`;
  const people = `<resources><resource id="0" name="Jo"/><resource id="1" name="Mia" contacts="mia@example.com"/></resources>
    <allocations><allocation task-id="1" resource-id="0"/><allocation task-id="1" resource-id="1" responsible="true"/></allocations>`;
  const plan = planOf(file(tasks, '<default-week sun="1"/><date month="1" date="1"/>', people));
  expect(plan.tasks).toMatchObject([
    { title: 'R&D', notes: 'Mind <this>', parent: null },
    { title: 'A', notes: '', parent: 0, progress: 40 },
    { title: 'B', start: '2027-06-05', end: '2027-06-05' },
    { title: '#4', start: null },
  ]);
  expect(plan.links).toEqual(['1→2 SS -1', '1→3 FF 2', '2→3 SF 0']);
  expect(plan.each('milestone')).toEqual([false, false, true, false]);
  expect(plan.each('people')[1].map(({ name }) => name)).toEqual(['Mia', 'Jo']);
  expect(plan.plan).toMatchObject({ name: 'House', workDays: 0b0111111, extras: ['days_off', 'colors'] });
  expect(plan.warnings).toEqual({ untitled: ['4: #4'], no_dates: ['4: #4'], unknown_link: ['2: A'] });
});

it.each([
  ['bad_date', 'start="2027-02-31"'],
  ['bad_year', 'start="20226-06-03"'],
  ['bad_year', 'start="2027-06-03" duration="1e9"'],
  ['bad_duration', 'start="2027-06-03" duration="long"'],
  ['bad_progress', 'complete="101"'],
])('refuses with %s: %s', (code, attributes) => {
  expect(refusalOf(file(`${FOUR_DAYS}<task name="B" ${attributes}/>`))).toMatchObject({ code, row: 2 });
});
