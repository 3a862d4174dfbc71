import fc from 'fast-check';
import { expect, it } from 'vitest';
import { flatten } from '../state/nodes';
import { addProject, openReplica } from '../testing/projects';
import { editSteps, runStep, visible } from '../testing/random-edits';
import { History } from './history';

it('undoes any edits one by one, and redoes them', async () => {
  const property = fc.asyncProperty(editSteps(30), async (steps) => {
    const replica = await openReplica();
    const history = new History(replica);
    const states = [visible(replica.state)];
    for (const step of steps) {
      const outcome = runStep(replica, step);
      if (!outcome.refusal && history.record(outcome)) states.push(visible(replica.state));
    }
    for (const [direction, expected] of [
      ['undo', states.toReversed()],
      ['redo', states],
    ]) {
      for (const state of expected.slice(1)) {
        expect(history.step(direction)).toMatchObject({ refusal: null, skipped: 0 });
        expect(visible(replica.state)).toEqual(state);
      }
      expect(history.step(direction)).toBeNull();
    }
  });
  await fc.assert(property, { seed: 2, numRuns: 80 });
});

async function setUp(plan = { tier: 'pro' }) {
  const replica = await openReplica(undefined, plan);
  const history = new History(replica);
  const tasks = [{ title: 'P' }, { title: 'A', parent: 'P' }, { title: 'B', after: ['A'] }];
  const ids = addProject(replica, { name: 'Plan', tasks });
  const edit = (edits) => replica.mutate('editTasks', { projectId: ids.Plan, ...edits });
  return { history, ids, edit, tree: replica.state.tree(ids.Plan) };
}

it('leaves a field that has changed since, and says so', async () => {
  const { history, ids, edit, tree } = await setUp();
  history.record(edit({ update: [{ id: ids.B, fields: { title: 'Mine', progress: 50 } }] }));
  edit({ update: [{ id: ids.B, fields: { title: 'Newer' } }] });
  expect(history.step('undo').skipped).toBe(1);
  expect(tree.task(ids.B)).toMatchObject({ title: 'Newer', progress: 0 });
});

it('is never stopped by a plan', async () => {
  const plan = { tier: 'pro' };
  const { history, ids, edit, tree } = await setUp(plan);
  history.record(edit({ remove: [ids.A] }));
  plan.tier = 'free';
  expect(history.step('undo').refusal).toBeNull();
  expect(tree.node(ids.A).parent.task.title).toBe('P');
  expect([...tree.edges()]).toHaveLength(1);
});

it('brings a task back at the top when its parent has gone since', async () => {
  const { history, ids, edit, tree } = await setUp();
  history.record(edit({ remove: [ids.A] }));
  edit({ remove: [ids.P, ids.B] });
  expect(history.step('undo').skipped).toBe(1);
  expect(flatten(tree.roots).map(({ task }) => [task.title, task.parentId])).toEqual([['A', null]]);
});
