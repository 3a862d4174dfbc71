import { expect, it } from 'vitest';
import { importRows } from '../formats/plan/import-args';
import { finish } from '../model/steps';
import { flatten } from '../state/nodes';
import { History } from '../sync/history';
import { memoryDevice } from '../testing/memory-store';
import { planOf } from '../testing/plans';
import { addProject, nextId, openReplica } from '../testing/projects';

/** Long enough for several parts, with each parent below its subtasks. */
const lines = Array.from({ length: 2500 }, (_, id) => {
  const [parent, after] =
    id % 10 === 9 ? [id < 99 ? 99 : '', ''] : [id + 9 - (id % 10), id % 10 ? `${id - 1}SS+1d` : ''];
  return `${id},T${id},2027-06-${10 + (id % 17)},${id % 101},${parent},${after}`;
});
const { plan } = planOf(['id,title,end,progress,parent,after', ...lines]);
const rows = finish(importRows(plan, { after: 'a9', today: 0, newId: nextId }));
const newProject = { name: 'Plan', color: 'blue', holidayRegion: null, sortIndex: 'a0' };

const chartOf = (replica, projectId) =>
  flatten(replica.state.tree(projectId).roots).map(({ task, summary, edges }) =>
    JSON.stringify([task, summary, edges.map(({ link }) => link)]),
  );

it('leaves what the edit made at once leaves, stores it, and undoes as one step', async () => {
  const args = { projectId: nextId(), newProject, ...rows };
  const device = memoryDevice();
  const [atOnce, inSteps] = [await openReplica(), await openReplica(device.open())];
  const made = finish(inSteps.prepareImport(args))();
  expect(JSON.stringify(made.changes)).toBe(JSON.stringify(atOnce.mutate('importPlan', args).changes));
  expect(chartOf(inSteps, args.projectId)).toEqual(chartOf(atOnce, args.projectId));

  await inSteps.saved();
  const restarted = await openReplica(device.open());
  await restarted.loadAll();
  expect(restarted.state.taskCount(args.projectId)).toBe(2500);
  const history = new History(inSteps);
  history.record(made);
  history.step('undo');
  expect(inSteps.state.projects()).toEqual([]);
});

it('shows nothing until it is made, and heeds what has happened until then', async () => {
  const replica = await openReplica();
  const { House: projectId } = addProject(replica, { name: 'House', tasks: [{ title: 'Walls' }] });
  const make = finish(replica.prepareImport({ projectId, ...rows }));
  expect(replica.state.taskCount(projectId)).toBe(1);
  replica.mutate('deleteProject', { id: projectId });
  expect(make().refusal).toEqual({ code: 'missing' });
});

it('is refused as the edit is', async () => {
  const replica = await openReplica(undefined, { tier: 'starter' });
  const refusalOf = (tasks) => finish(replica.prepareImport({ projectId: nextId(), newProject, tasks }))().refusal;
  expect(refusalOf(rows.tasks)).toEqual({ code: 'plan', feature: 'parents' });
  expect(refusalOf([{ ...rows.tasks[99], assigneeId: nextId() }])).toEqual({ code: 'not_assignable' });
  expect(refusalOf(Array.from({ length: 100_001 }))).toEqual({ code: 'limit', limit: 'tasksPerProject' });
});
