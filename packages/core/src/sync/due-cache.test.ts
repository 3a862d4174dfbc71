import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareDue, dayDestination, digestDue, DUE_DAYS, isMineToDo } from '../rules/due';
import { memoryDevice } from '../testing/memory-store';
import { addProject, day, openReplica } from '../testing/projects';
import { DueCache } from './due-cache';

const TODAY = day('2027-06-02');

test('a digest made in parts is what sorting and counting all tasks gives', () => {
  const ends = fc.array(fc.array(fc.constantFrom(-9, -1, 0, 1, DUE_DAYS - 1, DUE_DAYS)));
  fc.assert(
    fc.property(ends, (groups) => {
      const parts = groups.map((group, g) => group.map((end, i) => ({ id: `${i} ${g}`, endDate: TODAY + end })));
      const digest = parts.reduce((sum, tasks) => digestDue(TODAY, tasks, [sum]), digestDue(TODAY, []));
      const all = parts.flat().sort(compareDue);
      expect(digest.next).toEqual(all.slice(0, 3));
      const expected = [0, 1, DUE_DAYS - 1]
        .map((ahead) => [TODAY + ahead, all.filter((task) => task.endDate === TODAY + ahead)])
        .filter(([, due]) => due.length > 0)
        .map(([end, due]) => [end, { count: due.length, tasks: due.slice(0, 3) }]);
      expect(digest.days).toEqual(new Map(expected));
    }),
    { seed: 1 },
  );
});

test.each([
  ['assigned to me, in the project of another', 'me', 'other', 99, true],
  ['unassigned, in my project', null, 'me', 0, true],
  ['unassigned, in the project of another', null, 'other', 0, false],
  ['assigned to another, in my project', 'other', 'me', 0, false],
  ['finished', 'me', 'me', 100, false],
])('%s', (_, assigneeId, ownerId, progress, isMine) =>
  expect(isMineToDo({ assigneeId, progress }, { ownerId }, 'me')).toBe(isMine),
);

test('parents, deleted tasks and archived projects do not count, and no project is loaded to tell', async () => {
  const store = memoryDevice().open();
  const first = await openReplica(store);
  const ids = addProject(first, {
    name: 'House',
    tasks: [
      { title: 'Parent', start: '2027-05-01' },
      { title: 'Child', start: '2027-06-02', parent: 'Parent' },
      { title: 'Late', start: '2027-05-30' },
      { title: 'Deleted', start: '2027-05-02' },
      { title: 'Emptied', start: '2027-06-09' },
      { title: 'Deleted child', parent: 'Emptied' },
    ],
  });
  const { Old } = addProject(first, { name: 'Old', tasks: [{ title: 'Archived', start: '2027-06-02' }] });
  first.mutate('updateProject', { id: Old, fields: { archived: true } });
  first.mutate('editTasks', { projectId: ids.House, remove: [ids.Deleted, ids['Deleted child']] });
  await first.saved();
  await first.compact();

  const replica = await openReplica(store);
  let slices = 0;
  const cache = new DueCache(() => void slices++);
  replica.subscribe((event) => cache.hear(event, replica.state));
  const digest = (today = TODAY) => cache.digest({ state: replica.state, userId: replica.userId, store }, today);
  const titles = async () => (await digest()).next.map(({ title }) => title);

  expect(await titles()).toEqual(['Late', 'Child', 'Emptied']);
  expect(dayDestination((await digest()).days.get(TODAY))).toMatchObject({ to: 'task', taskId: ids.Child });
  expect([replica.state.loadedProjectIds(), slices]).toEqual([[], 1]);

  await replica.loadAll();
  replica.mutate('editTasks', { projectId: ids.House, update: [{ id: ids.Late, fields: { progress: 100 } }] });
  expect(await titles()).toEqual(['Child', 'Emptied']);
  replica.mutate('updateProject', { id: Old, fields: { archived: false } });
  expect(dayDestination((await digest()).days.get(TODAY))).toEqual({ to: 'today' });
  expect(slices).toBe(3);
  expect((await digest(TODAY + 1)).days.has(TODAY)).toBe(false);
});
