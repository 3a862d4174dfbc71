import { i18n } from '@lingui/core';
import { dayOf, LAST_DAY } from '@team-gantt/core/model/day';
import { expect, test } from 'vitest';
import { pickStart, readLag, review } from './task-form';

i18n.loadAndActivate({ locale: 'en', locales: ['en-US'], messages: {} });

const june = (day) => dayOf(2027, 6, day);
const saved = {
  title: 'Plaster',
  description: '',
  parentId: null,
  startDate: june(3),
  endDate: june(5),
  progress: 25,
  isNew: false,
  isParent: false,
};

test('an untouched form writes nothing', () => {
  expect(review(saved, {})).toMatchObject({ dirty: false, values: { startDate: '06/03/2027', progress: '25' } });
  expect(review(saved, { title: 'Plaster', startDate: '6/3/2027' }).changed).toEqual({});
});

test('only the changed field is written, and the others follow the plan', () => {
  const dragged = { ...saved, startDate: june(10), endDate: june(12) };
  const { changed, values } = review(dragged, { title: ' Paint ' });
  expect(changed).toEqual({ title: 'Paint' });
  expect(values).toMatchObject({ title: ' Paint ', startDate: '06/10/2027', endDate: '06/12/2027' });
});

test.each([
  ['inside the task resizes it', saved, '6/4/2027', june(4), june(5)],
  ['past the end keeps the length', saved, '6/20/2027', june(20), june(22)],
  ['of a new task always keeps the length', { ...saved, isNew: true }, '6/1/2027', june(1), june(3)],
  ['on the last day stays within the years', saved, '12/31/2199', LAST_DAY, LAST_DAY],
])('a start %s', (_, task, text, startDate, endDate) => {
  expect(review(task, { startDate: text }).changed).toEqual({ startDate, endDate });
});

test('a picked start takes a chosen end along, and a typed one leaves it', () => {
  const edits = { endDate: '6/9/2027' };
  const picked = pickStart(review(saved, edits), edits, june(20));
  expect(review(saved, picked).changed).toEqual({ startDate: june(20), endDate: june(26) });
  expect(review(saved, { ...edits, startDate: '6/20/2027' }).problems).toEqual({ endDate: 'end_before_start' });
});

test.each([
  [{ title: '  ' }, { title: 'required' }],
  [{ title: 'x'.repeat(501) }, { title: 'too_long' }],
  [{ description: 'a\0b' }, { description: 'malformed' }],
  [{ endDate: '6/5/20' }, { endDate: 'unreadable' }],
  [{ startDate: '6/5/20226' }, { startDate: 'year_out_of_range' }],
  [{ progress: '101' }, { progress: 'out_of_range' }],
  [{ progress: '' }, { progress: 'out_of_range' }],
  [{ progress: '1e1' }, { progress: 'out_of_range' }],
])('bad entry %# is named, kept and not written', (edits, problems) => {
  const result = review(saved, edits);
  expect(result.problems).toEqual(problems);
  expect(result.changed).toEqual({});
  expect(result).toMatchObject({ dirty: true, values: edits });
});

test("a parent's dates and progress are never written", () => {
  const edits = { title: 'Walls', startDate: '6/1/2027', progress: '90' };
  expect(review({ ...saved, isParent: true }, edits).changed).toEqual({ title: 'Walls' });
});

test('a milestone ends on the day that it starts, and a flag that no longer counts is cleared with the dates', () => {
  const onOneDay = (day) => ({ startDate: june(day), endDate: june(day) });
  expect(review(saved, { milestone: true, endDate: 'x' })).toMatchObject({
    changed: { ...onOneDay(3), milestone: true },
    problems: {},
  });
  const milestone = { ...saved, ...onOneDay(3), milestone: true };
  expect(review(milestone, { startDate: '6/1/2027' }).changed).toMatchObject(onOneDay(1));
  expect(review(milestone, { milestone: false }).changed).toEqual({ milestone: false });
  const stretched = { ...saved, milestone: true };
  expect(review(stretched, {}).changed).toEqual({});
  expect(review(stretched, { endDate: '6/3/2027' }).changed).toEqual({ ...onOneDay(3), milestone: false });
});

test('a lag is a whole number within its limit, however its sign and digits are typed', () => {
  expect(['', '-0', '+2', ' −3', '１２', '-9999'].map(readLag)).toEqual([0, 0, 2, -3, 12, -9999]);
  expect(['-', '1.5', '1e2', '2d', '10000'].map(readLag)).toEqual(Array(5).fill(null));
});
