import { expect, it } from 'vitest';
import { finish } from '../../model/steps';
import { planOf } from '../../testing/plans';
import { assign } from './assignees';

const MEMBERS = [
  { userId: 'mia', name: 'Mia Müller', email: 'mia@example.com' },
  { userId: 'ivan', name: 'Иван Петров', email: 'ivan@example.com' },
  { userId: 'taro', name: '山田 太郎', email: 'taro@example.com' },
  { userId: 'jo1', name: 'Jo', email: 'jo1@example.com' },
  { userId: 'jo2', name: 'Jo', email: 'jo2@example.com' },
];

function assigned(...cells) {
  const { plan } = planOf(['title|Assignee|Assignee Email', ...cells.map((cell) => `A|${cell}`)]);
  const { assigneeIds, warnings } = finish(assign(plan, MEMBERS));
  return [assigneeIds, warnings.map(({ code, examples }) => `${code}: ${examples.map(({ text }) => text).join()}`)];
}

it.each([
  ['MIA MULLER', 'mia'],
  ['Müller, Mia', 'mia'],
  ['Mia Müller[50%]', 'mia'],
  ['Mia@Example.com', 'mia'],
  ['M. <mia@example.com>', 'mia'],
  ['山田太郎', 'taro'],
  ['Петров, Иван', 'ivan'],
  ['Jo|jo2@example.com', 'jo2'],
  ['|jo1@example.com', 'jo1'],
  ['-', null],
])('%s is %s', (cell, userId) => expect(assigned(cell)).toEqual([[userId], []]));

it('takes the first member of several people, never a name that two share, and lists each stranger once', () => {
  expect(
    assigned('Sam;Mia Müller,山田太郎', 'Jo', 'Sam', 'Mia', 'Sam <sam@example.com>, Mia <mia@example.com>'),
  ).toEqual([
    ['mia', null, null, null, 'mia'],
    ['unknown_assignee: Sam,Jo,Mia,Sam <sam@example.com>', 'several_assignees: A'],
  ]);
});
