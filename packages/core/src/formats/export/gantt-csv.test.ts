import { expect, test } from 'vitest';
import { flatten } from '../../state/nodes';
import { planOf } from '../../testing/plans';
import { addProject, openReplica } from '../../testing/projects';
import { ganttCsv } from './gantt-csv';

async function csvOf(tasks, assignee = null) {
  const replica = await openReplica();
  const ids = addProject(replica, { name: 'The project', tasks });
  const projectId = ids['The project'];
  if (assignee) {
    const update = [{ id: ids[tasks[0].title], fields: { assigneeId: replica.userId } }];
    replica.mutate('editTasks', { projectId, update });
  }
  return [...ganttCsv(flatten(replica.state.tree(projectId).roots), () => assignee)].join('');
}

const rowsOf = (csv) => csv.split('\r\n').slice(1, -1);

test('there is a header and a row for each task, and a parent shows its subtasks’ dates and progress', async () => {
  const tasks = [
    { title: 'Build' },
    { title: 'Walls', parent: 'Build', start: '2027-06-07', end: '2027-06-08', progress: 100 },
    { title: 'Roof', parent: 'Build', start: '2027-06-10', end: '2027-06-11' },
  ];
  expect(await csvOf(tasks, '=Ng, Ann')).toBe(
    '\uFEFFtitle,start,end,progress,assignee\r\n' +
      'Build,2027-06-07,2027-06-11,50,"\'=Ng, Ann"\r\n' +
      'Walls,2027-06-07,2027-06-08,100,\r\n' +
      'Roof,2027-06-10,2027-06-11,0,\r\n',
  );
});

test.each([
  ['設計, "第1版"', '"設計, ""第1版"""'],
  ['=1+1', "'=1+1"],
  ['+x', "'+x"],
  ['-x', "'-x"],
  ['@x', "'@x"],
  ["'=1", "''=1"],
  ['a;=1+1', '"a;=1+1"'],
])('the title %s is text to a spreadsheet, and imports back', async (title, cell) => {
  const csv = await csvOf([{ title }]);
  expect(rowsOf(csv)).toEqual([`${cell},2027-06-03,2027-06-03,0,`]);
  expect(planOf(csv).each('title')).toEqual([title]);
});
