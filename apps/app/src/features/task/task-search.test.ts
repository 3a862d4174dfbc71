import { i18n } from '@lingui/core';
import { expect, test } from 'vitest';
import { take } from '@/ui/options';
import { searchTasks } from './task-search';

i18n.loadAndActivate({ locale: 'en', messages: {} });

const node = (title, ...children) => ({ task: { id: title, title }, summary: { startDate: 0 }, children });
const roots = [node('Walls', node('Plaster walls', node('Mix')), node('Paint')), node('Café floor')];
const titles = (query, filters = {}) => [...searchTasks(roots, query, filters)].map((option) => option.label);

test('tasks come in the order of the chart', () => {
  expect(titles('')).toEqual(['Walls', 'Plaster walls', 'Mix', 'Paint', 'Café floor']);
});

test('words match in any order, case and accent', () => {
  expect(titles('FLOOR cafe')).toEqual(['Café floor']);
  expect(titles('.*')).toEqual([]);
});

test('one task or a whole branch can be left out', () => {
  const other = (id) => id !== 'Plaster walls';
  expect(titles('', { offer: other })).toEqual(['Walls', 'Mix', 'Paint', 'Café floor']);
  expect(titles('', { enter: other })).toEqual(['Walls', 'Paint', 'Café floor']);
});

test('a long project is read no further than the list shows', () => {
  const many = Array.from({ length: 100_000 }, (_, index) => node(`Task ${index}`));
  let visited = 0;
  const { items, more } = take(searchTasks(many, 'task', { enter: () => ++visited > 0 }), 60);
  expect([items.length, more, visited]).toEqual([60, true, 61]);
});
