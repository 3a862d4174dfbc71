import { expect, it } from 'vitest';
import { memoryDevice } from '../testing/memory-store';
import { addProject, day, nextId, openReplica } from '../testing/projects';
import { visible } from '../testing/random-edits';
import formatOne from '../testing/store-format-1.json';
import { Replica } from './replica';

// The file has chunks, a log, an outbox and a refused edit, as written by format 1. Never write it anew.
it('opens a store of format 1 whole, with its unsent edits', async () => {
  const replica = new Replica({ tierOf: () => 'free', now: () => 1, newId: nextId });
  await replica.open(memoryDevice(new Map(Object.entries(formatOne))).open(), '00000000-0000-7000-8000-00000000aaaa');
  const [house] = visible(replica.state);
  expect(house.tasks.map(({ title, shown }) => [title, ...shown])).toEqual([
    ['Shell', day('2027-06-01'), day('2027-06-07'), 42],
    ['Walls', day('2027-06-01'), day('2027-06-04'), 50],
    ['Slate roof', day('2027-06-07'), day('2027-06-07'), 10],
  ]);
  expect(house.links).toHaveLength(1);
  expect(replica.unsent).toBe(2);
  expect(replica.notSent.map(({ operation }) => operation.about.task)).toEqual(['Refused']);
  // That release ignored comments, so they are pulled from the start.
  expect(replica.streams[house.id].cursor).toMatchObject({ epoch: 'first', seq: 0 });
});

it('keeps the log short while commits stream in with no idle moment', async () => {
  const device = memoryDevice();
  const replica = await openReplica(device.open());
  const tasks = Array.from({ length: 1900 }, (_, i) => ({ title: `T${i}` }));
  for (let count = 0; count < 7; count++) {
    addProject(replica, { name: `P${count}`, tasks });
    await replica.saved();
    expect((await device.open().keys('log/')).length).toBeLessThan(6);
  }
  const restarted = await openReplica(device.open());
  await restarted.loadAll();
  expect(restarted.state.projects().map(({ id }) => restarted.state.tree(id).taskCount)).toEqual(Array(7).fill(1900));
});
