import { expect, it } from 'vitest';
import { planOf } from '../../testing/plans';
import { ROLES } from './header-words';
import { indexOf } from './words';

it.each([
  ['headers', ROLES, []],
  ['units', ['minutes', 'hours', 'days', 'weeks', 'months'], ['t', 'j']],
  ['values', ['yes', 'no', 'done', 'total'], []],
])('%s have known meanings, and no other word has two', (kind, known, ambiguous) => {
  const meanings = [...indexOf(kind)].map(([key, words]) => [key, [...new Set(words.map(({ meaning }) => meaning))]]);
  expect(new Set(meanings.flatMap(([, each]) => each))).toEqual(new Set(known));
  expect(meanings.filter(([key, each]) => key === '' || each.length > 1).map(([key]) => key)).toEqual(ambiguous);
});

it.each([
  ['Dauer', '2 t', '2027-06-04', 2],
  ['Duration', '2 t', '2027-06-04', 2],
  ['Varighed', '8 t', '2027-06-03', 1],
  ['Czas trwania', '2 t', '2027-06-16', 10],
  ['Длительность', '3 дн.', '2027-06-07', 3],
  ['अवधि', '3 दिन', '2027-06-07', 3],
])('under %s, a duration or a lag of %s is in that language', (header, length, end, lag) => {
  const plan = planOf([`title;start;${header};after`, `A;2027-06-03;${length};`, `B;2027-07-01;1;1FS+${length}`]);
  expect([plan.tasks[0].end, plan.links]).toEqual([end, [`0→1 FS ${lag}`]]);
});

it('reads yes, no, done and a totals row in the language of the headers', () => {
  const plan = planOf([
    'Zadanie;Początek;Koniec;Stan;Kamień milowy',
    'A;2027-06-03;2027-06-03;Gotowe;Tak',
    'B;2027-06-03;2027-06-03;W toku;Nie',
    'Razem:;;;;',
  ]);
  expect([plan.each('progress'), plan.each('milestone'), Object.keys(plan.warnings)]).toEqual([
    [100, 0],
    [true, false],
    ['total_row'],
  ]);
});
