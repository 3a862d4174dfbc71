import { expect, test } from 'vitest';
import { toIso } from '../model/day';
import { flatten } from '../state/nodes';
import { addProject, day, nextId, openReplica } from '../testing/projects';
import { duplicateProject, duplicateTasks } from './duplicate';
import { WorkingCalendar } from './working-days';

async function launch() {
  const replica = await openReplica();
  const ids = addProject(replica, {
    name: 'Launch',
    tasks: [
      { title: 'Brief', start: '2027-06-07', progress: 100 },
      { title: 'Build' },
      { title: 'Draw', parent: 'Build', start: '2027-06-08', end: '2027-06-11', after: ['Brief'], progress: 50 },
      { title: 'Code', parent: 'Build', start: '2027-06-14', end: '2027-06-15', after: ['Draw'] },
      { title: 'Ship', start: '2027-06-15', after: ['Build'] },
    ],
  });
  const tree = replica.state.tree(ids.Launch);
  const inner = tree.node(ids.Code).edges[0].link.id;
  replica.mutate('editTasks', {
    projectId: ids.Launch,
    update: [
      { id: ids.Ship, fields: { milestone: true } },
      { id: ids.Code, fields: { assigneeId: replica.userId } },
    ],
    updateLinks: [{ id: inner, fields: { type: 'SS', lag: 2 } }],
  });
  return { replica, ids, tree };
}

const linksOf = (tree) =>
  [...tree.edges()].map(({ from, to, link }) => [from.task.title, to.task.title, link.type, link.lag].join(' ').trim());

test('a copy goes below its original, with its subtasks once, their assignees and only the links among them', async () => {
  const { replica, ids, tree } = await launch();
  const before = linksOf(tree);
  const chosen = [tree.node(ids.Draw), tree.node(ids.Build)];
  const { ids: copies, ...edit } = duplicateTasks(tree, chosen, (title) => `${title} 2`, nextId);
  expect(replica.mutate('editTasks', { projectId: ids.Launch, ...edit }).refusal).toBeNull();

  expect(tree.roots.map(({ task }) => task.title)).toEqual(['Brief', 'Build', 'Build 2', 'Ship']);
  expect(copies.flatMap((id) => tree.node(id).children.map(({ task }) => task))).toMatchObject([
    { title: 'Draw', progress: 50 },
    { title: 'Code', assigneeId: replica.userId },
  ]);
  expect(linksOf(tree)).toEqual([...before, 'Draw Code SS 2']);
});

test('a project from a new start keeps its working days, over a holiday, and begins again', async () => {
  const { replica, ids, tree } = await launch();
  const start = { name: 'Again', sortIndex: 'a5', startDate: day('2027-09-02') };
  const calendar = new WorkingCalendar(31, [day('2027-09-06')]);
  const args = duplicateProject(replica.state.project(ids.Launch), tree, start, calendar, nextId);
  expect(replica.mutate('importPlan', args).refusal).toBeNull();

  const copy = replica.state.tree(args.projectId);
  const nodes = flatten(copy.roots);
  expect(
    nodes.map(({ task, summary }) => `${task.title} ${toIso(summary.startDate)} ${toIso(summary.endDate)}`),
  ).toEqual([
    'Brief 2027-09-02 2027-09-02',
    'Build 2027-09-03 2027-09-13',
    'Draw 2027-09-03 2027-09-09',
    'Code 2027-09-10 2027-09-13',
    'Ship 2027-09-13 2027-09-13',
  ]);
  expect(nodes.at(-1).task.milestone).toBe(true);
  expect(nodes.filter(({ task }) => task.progress > 0 || task.assigneeId)).toEqual([]);
  expect(linksOf(copy).sort()).toEqual(linksOf(tree).sort());
});
