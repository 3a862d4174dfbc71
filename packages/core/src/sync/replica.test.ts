import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fieldsAt, lastPlace } from '../rules/placement';
import { NotLoaded } from '../state/reader';
import { memoryDevice } from '../testing/memory-store';
import { addProject, nextId, openReplica } from '../testing/projects';
import { editSteps, runStep, visible } from '../testing/random-edits';
import { StorageError } from './key-value';

async function restart(device) {
  const replica = await openReplica(device.open());
  await replica.loadAll();
  return replica;
}

async function setUp(titles = ['A', 'B', 'C']) {
  const device = memoryDevice();
  const replica = await openReplica(device.open());
  const ids = addProject(replica, { name: 'Plan', tasks: titles.map((title) => ({ title })) });
  await replica.saved();
  const edit = (tab, edits) => tab.mutate('editTasks', { projectId: ids.Plan, ...edits });
  return { device, replica, ids, edit };
}

const titlesIn = (replica) => visible(replica.state)[0].tasks.map((task) => task.title);

it('keeps a reorder that is followed at once by an add', async () => {
  const { device, replica, ids, edit } = await setUp();
  const tree = replica.state.tree(ids.Plan);
  edit(replica, { update: [{ id: ids.C, fields: fieldsAt(tree, { parent: null, after: null }) }] });
  edit(replica, { add: [{ id: nextId(), title: 'D', startDate: 1, endDate: 1, ...fieldsAt(tree, lastPlace(tree)) }] });
  await replica.saved();
  expect(titlesIn(await restart(device))).toEqual(['C', 'A', 'B', 'D']);
});

it('reads a project only when asked, and never edits it before', async () => {
  const { device, ids, edit } = await setUp(Array.from({ length: 3000 }, (_, i) => `T${i}`));
  const later = await openReplica(device.open());
  expect(later.state.tree(ids.Plan)).toBeUndefined();
  expect(later.state.taskCount(ids.Plan)).toBe(3000);
  expect(() => edit(later, { remove: [ids.T0] })).toThrow(NotLoaded);
  await later.load([ids.Plan]);
  expect(edit(later, { remove: [ids.T0] }).refusal).toBeNull();
});

it('rewrites one chunk for one edit', async () => {
  const { device, replica, ids, edit } = await setUp(Array.from({ length: 3000 }, (_, i) => `T${i}`));
  const before = new Map(device.entries);
  edit(replica, { update: [{ id: ids.T1500, fields: { progress: 1 } }] });
  await replica.compact();
  const chunks = [...device.entries].filter(([key]) => key.startsWith('project/'));
  expect(chunks).toHaveLength(12);
  expect(chunks.filter(([key, value]) => before.get(key) !== value)).toHaveLength(1);
  expect([...device.entries.keys()].filter((key) => key.startsWith('log/'))).toEqual([]);
});

it('reports a full store, keeps the edits, and saves them once there is room', async () => {
  const { device, replica, ids, edit } = await setUp();
  device.failure = new StorageError('full');
  edit(replica, { remove: [ids.A] });
  expect(await replica.saved()).toBe(false);
  await replica.load([]);
  expect(replica).toMatchObject({ failure: 'full', unsaved: 1 });
  expect(titlesIn(await restart(device))).toEqual(['A', 'B', 'C']);

  device.failure = null;
  expect(await replica.saved()).toBe(true);
  expect(replica).toMatchObject({ failure: null, unsaved: 0 });
  expect(titlesIn(await restart(device))).toEqual(['B', 'C']);
});

it('keeps one of two links that would make a loop from two tabs, and tells the other', async () => {
  const { device, replica, ids, edit } = await setUp();
  const other = await restart(device);
  const refusals = [];
  other.subscribe((event) => event.type === 'refused' && refusals.push(event.refusal));
  edit(replica, { addLinks: [{ id: nextId(), fromTaskId: ids.A, toTaskId: ids.B }] });
  await replica.saved();
  edit(other, { addLinks: [{ id: nextId(), fromTaskId: ids.B, toTaskId: ids.A }] });
  await other.saved();
  expect(refusals).toEqual([{ code: 'loop' }]);
  expect(visible(other.state)).toEqual(visible(replica.state));
});

it('starts over when the store was cleared under it', async () => {
  const { device, replica } = await setUp();
  device.entries.clear();
  await replica.load([]);
  expect(replica.state.projects()).toEqual([]);
});

it('does not touch a store of a newer format', async () => {
  const device = memoryDevice(new Map([['head', JSON.stringify({ format: 3 })]]));
  expect(await openReplica(device.open())).toMatchObject({ ready: false, failure: 'newer' });
  expect(device.entries.size).toBe(1);
});

it('brings tabs and a restart to the same plans, whatever the timing', async () => {
  const turns = fc.array(fc.tuple(fc.nat(2), fc.nat(9)), { minLength: 60, maxLength: 60 });
  const property = fc.asyncProperty(editSteps(60), turns, async (steps, timing) => {
    const device = memoryDevice();
    const tabs = [await restart(device), await restart(device), await restart(device)];
    for (const [i, step] of steps.entries()) {
      const [who, then] = timing[i];
      runStep(tabs[who], step);
      if (then === 0) device.tell();
      if (then === 1) void tabs[who].compact();
      if (then === 2) await tabs[who].loadAll();
      if (then === 3) await tabs[who].saved().then(async () => (tabs[who] = await openReplica(device.open())));
      for (let tick = 0; tick < then * 3; tick++) await Promise.resolve();
    }
    expect(await Promise.all(tabs.map((tab) => tab.saved()))).toEqual([true, true, true]);
    const expected = await restart(device);
    for (const tab of tabs) {
      await tab.load([]);
      for (const { id } of tab.state.projects()) expect(tab.state.taskCount(id)).toBe(expected.state.taskCount(id));
      await tab.loadAll();
      expect(visible(tab.state)).toEqual(visible(expected.state));
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 150 });
});
