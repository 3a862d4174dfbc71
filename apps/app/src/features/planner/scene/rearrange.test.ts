import { History } from '@team-gantt/core/sync/history';
import { addProject, openReplica } from '@team-gantt/core/testing/projects';
import { expect, it } from 'vitest';
import { placed, stepped } from './rearrange';
import { RowIndex } from './row-index';

const outline = (nodes) =>
  nodes.map(({ task, children }) => task.title + (children.length > 0 ? `(${outline(children)})` : '')).join('');

/** The plan ABP(xyz)CD. Tasks are named by letters, and a filter hides the `hidden` ones. */
async function setUp(hidden = '') {
  const replica = await openReplica();
  const tasks = Array.from('ABPxyzCD', (title) => ({ title, parent: title >= 'x' ? 'P' : undefined }));
  const ids = addProject(replica, { name: 'Plan', tasks });
  const tree = replica.state.tree(ids.Plan);
  return {
    replica,
    ids,
    rows: new RowIndex(
      tree,
      () => false,
      (node) => !hidden.includes(node.task.title),
    ),
    nodes: (titles) => Array.from(titles, (title) => tree.node(ids[title])),
    apply(update) {
      expect(replica.mutate('editTasks', { projectId: ids.Plan, update }).refusal).toBeNull();
      return outline(tree.roots);
    },
  };
}

it.each([
  ['DC', 'in', '', 'ABP(xyzCD)'],
  ['BD', 'in', '', 'A(B)P(xyz)C(D)'],
  ['AB', 'in', '', 'ABP(xyz)CD'],
  ['Py', 'in', '', 'AB(P(xyz))CD'],
  ['zx', 'out', '', 'ABP(y)xzCD'],
  ['BPD', 'up', '', 'BP(xyz)ADC'],
  ['APxy', 'down', '', 'BACP(xyz)D'],
  ['C', 'up', 'BPxyz', 'CABP(xyz)D'],
  ['CD', 'in', 'BPxyz', 'A(CD)BP(xyz)'],
])('steps %s %s, with "%s" hidden', async (titles, step, hidden, expected) => {
  const { rows, nodes, apply } = await setUp(hidden);
  expect(apply(stepped(rows, nodes(titles), step))).toBe(expected);
});

it('places several tasks after a neighbour that shares its key with the next', async () => {
  const { rows, nodes, apply } = await setUp();
  const [a, b] = nodes('AB');
  apply([{ id: b.task.id, fields: { sortIndex: a.task.sortIndex } }]);
  expect(apply(placed(rows, nodes('DC'), { parent: null, after: a }))).toBe('ABDCP(xyz)');
});

it('undoes and redoes edits to two projects as one step', async () => {
  const { replica, ids } = await setUp();
  const other = addProject(replica, { name: 'Other', tasks: [{ title: 'Q' }] });
  const history = new History(replica);
  history.record(
    replica.mutate('editTasks', { projectId: ids.Plan, remove: [ids.A] }),
    replica.mutate('editTasks', { projectId: other.Other, remove: [other.Q] }),
  );
  const countsAfter = (direction) =>
    history.step(direction) && [ids.Plan, other.Other].map((id) => replica.state.taskCount(id));
  expect(['undo', 'undo', 'redo'].map(countsAfter)).toEqual([[8, 1], null, [7, 0]]);
});
