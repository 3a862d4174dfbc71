import fc from 'fast-check';
import { expect, test } from 'vitest';
import { History } from '../sync/history';
import { plainShift } from '../testing/plain-scheduling';
import { addProject, openReplica } from '../testing/projects';
import { visible } from '../testing/random-edits';
import { calendars, inJune, JUNE_7, plans, treeOf } from '../testing/schedules';
import { criticalPath } from './critical-path';
import { isBroken } from './link-rules';
import { canShift, isShiftOpenTo, shiftFollowing } from './shift';
import { WorkingCalendar } from './working-days';

const WEEKDAYS = new WorkingCalendar();

/** What shifts after A has moved, as days of June. */
function shiftAfterA(tasks, links, calendar = WEEKDAYS) {
  const tree = treeOf(tasks, links);
  const edits = shiftFollowing(tree, [tree.node('A')], calendar);
  return Object.fromEntries(
    edits.map(({ id, fields }) => [id, [fields.startDate, fields.endDate].map((date) => date - JUNE_7 + 7)]),
  );
}

const chain = (...ids) => ids.slice(1).map((to, i) => ({ from: ids[i], to }));

// A now runs from Wednesday the 16th to Friday the 18th, and B has three working days.
test.each([
  [{}, [21, 23]],
  [{ lag: 2 }, [23, 25]],
  [{ lag: -1 }, [18, 22]],
  [{ type: 'SS' }, [16, 18]],
  [{ type: 'FF', lag: 1 }, [17, 21]],
  [{ type: 'SF' }, [14, 16]],
])('%j puts the successor on %j', (link, dates) => {
  expect(shiftAfterA([inJune('A', 16, 18), inJune('B', 4, 8)], [{ from: 'A', to: 'B', ...link }])).toEqual({
    B: dates,
  });
});

test('a holiday is stepped over, and slack takes up the rest', () => {
  const tasks = [inJune('A', 7, 11), inJune('B', 10, 11), inJune('C', 17, 18)];
  expect(shiftAfterA(tasks, chain('A', 'B', 'C'), new WorkingCalendar(31, [JUNE_7 + 7]))).toEqual({ B: [15, 16] });
});

test('finished tasks stay, and so does what only follows them or was broken by something else', () => {
  const tasks = [
    inJune('A', 7, 18),
    inJune('B', 9, 10, { progress: 100 }),
    inJune('C', 11),
    inJune('X', 7, 9),
    inJune('Y', 8),
  ];
  expect(shiftAfterA(tasks, [...chain('A', 'B', 'C'), ...chain('X', 'Y')])).toEqual({});
});

test('a milestone takes no day of its own', () => {
  const tasks = [inJune('A', 7, 16), inJune('M', 11, 11, { milestone: true }), inJune('B', 14, 15)];
  expect(shiftAfterA(tasks, chain('A', 'M', 'B'))).toEqual({ M: [16, 16], B: [17, 18] });
});

test('under a parent, only the subtasks that start too early shift', () => {
  const inP = { parentId: 'P' };
  const tasks = [
    inJune('A', 7, 11),
    inJune('P', 1),
    inJune('early', 9, 15, inP),
    inJune('late', 15, 15, inP),
    inJune('Z', 16),
  ];
  expect(shiftAfterA(tasks, chain('A', 'P', 'Z'))).toEqual({ early: [14, 18], Z: [21, 21] });
});

test('a member gets the offer only if every task that would shift is theirs to edit', () => {
  function isOpen(assigneeOfC, membersCanEdit = false) {
    const tasks = [
      inJune('A', 7, 11),
      inJune('B', 9, 9, { assigneeId: 'ada' }),
      inJune('C', 10, 10, { assigneeId: assigneeOfC }),
    ];
    const tree = treeOf(tasks, chain('A', 'B', 'C'));
    const project = { ownerId: 'owner', membersCanEdit, members: [{ userId: 'ada', status: 'accepted' }] };
    return isShiftOpenTo('ada', { project, tree, moved: [tree.node('A')], calendar: WEEKDAYS });
  }
  expect([isOpen('ada'), isOpen('owner'), isOpen('owner', true)]).toEqual([true, false, true]);
});

test('the shift agrees with trying day after day, and breaks nothing that it may mend', () => {
  let shifts = 0;
  fc.assert(
    fc.property(
      plans,
      calendars,
      fc.array(fc.nat(99), { minLength: 1, maxLength: 3 }),
      (plan, { calendar, works }, picks) => {
        const movedIds = picks.map((pick) => plan.tasks[pick % plan.tasks.length].id);
        const tree = treeOf(plan.tasks, plan.links);
        const moved = movedIds.map((id) => tree.node(id));
        const edits = shiftFollowing(tree, moved, calendar);
        expect(Object.fromEntries(edits.map(({ id, fields }) => [id, fields]))).toEqual(
          plainShift(plan, movedIds, works),
        );
        expect(canShift(moved, calendar)).toBe(edits.length > 0);
        shifts += edits.length;

        const isRed = ({ link, from, to }) => isBroken(link, from.summary, to.summary, calendar);
        const hasFinished = ({ task, children }) => task.progress === 100 || children.some(hasFinished);
        const sound = [...tree.edges()].filter((edge) => !isRed(edge) && !hasFinished(edge.to));
        tree.write(
          edits.map(({ id, fields }) => ({ ...tree.task(id), ...fields })),
          [],
        );
        expect(sound.filter(isRed)).toEqual([]);
        expect(canShift(moved, calendar)).toBe(false);
      },
    ),
    { seed: 7, numRuns: 600 },
  );
  expect(shifts).toBeGreaterThan(200);
});

test('a long chain overflows nothing', () => {
  const tasks = Array.from({ length: 20_000 }, (_, i) => ({ id: `t${i}`, startDate: i, endDate: i }));
  const links = tasks.slice(1).map(({ id }, i) => ({ from: `t${i}`, to: id }));
  const tree = treeOf(tasks.with(0, { ...tasks[0], endDate: 2 }), links);
  const everyDay = new WorkingCalendar(127);
  expect(criticalPath(tree, everyDay).isCritical(tree.node('t0'))).toBe(true);
  expect(shiftFollowing(tree, [tree.node('t0')], everyDay).at(-1).fields.endDate).toBe(20_001);
});

test('one undo takes the whole shift back', async () => {
  const replica = await openReplica();
  const tasks = [
    { title: 'A', end: '2027-06-10' },
    { title: 'B', after: ['A'] },
    { title: 'C', after: ['B'] },
  ];
  const ids = addProject(replica, { name: 'Plan', tasks });
  const [before, history, tree] = [visible(replica.state), new History(replica), replica.state.tree(ids.Plan)];
  const update = shiftFollowing(tree, [tree.node(ids.A)], WEEKDAYS);
  history.record(replica.mutate('editTasks', { projectId: ids.Plan, update }));
  expect(tree.task(ids.C).startDate).toBe(JUNE_7 + 7);
  history.step('undo');
  expect(visible(replica.state)).toEqual(before);
});
