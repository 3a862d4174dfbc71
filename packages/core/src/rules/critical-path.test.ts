import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plainSlack } from '../testing/plain-scheduling';
import { calendars, inJune, plans, treeOf } from '../testing/schedules';
import { criticalPath } from './critical-path';
import { isBroken } from './link-rules';
import { WorkingCalendar } from './working-days';

const WEEKDAYS = new WorkingCalendar();

function slacks(tasks, links, calendar = WEEKDAYS) {
  const tree = treeOf(tasks, links);
  const path = criticalPath(tree, calendar);
  return Object.fromEntries(tree.nodes.map((node) => [node.task.id, path.slackOf(node)]));
}

// The predecessor runs from Tuesday the 8th to Friday the 11th.
test.each([
  [{}, 11, 'start'],
  [{ lag: 1 }, 14, 'start'],
  [{ lag: -2 }, 9, 'start'],
  [{ type: 'SS' }, 8, 'start'],
  [{ type: 'SS', lag: -2 }, 4, 'start'],
  [{ type: 'FF', lag: 2 }, 15, 'end'],
  [{ type: 'SF' }, 8, 'end'],
])('%j is red before June %i, by the %s', (link, first, side) => {
  const on = (date) => (side === 'start' ? inJune('B', date, 30) : inJune('B', 1, date));
  expect([first - 1, first].map((date) => isBroken(link, inJune('A', 8, 11), on(date), WEEKDAYS))).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['Friday to Monday has no slack', 14, 0],
  ['nor has a handover on the same day', 11, 0],
  ['nor a broken link', 9, 0],
  ['Friday to Wednesday has two days', 16, 2],
])('%s', (_, start, slack) => {
  expect(slacks([inJune('A', 7, 11), inJune('B', start, 18)], [{ from: 'A', to: 'B' }])).toEqual({ A: slack, B: 0 });
});

test.each([11, 14])('a milestone on June %i, at either side of the weekend, keeps a chain critical', (date) => {
  const tasks = [inJune('A', 7, 11), inJune('M', date, date, { milestone: true }), inJune('B', 14, 18)];
  const links = [
    { from: 'A', to: 'M' },
    { from: 'M', to: 'B' },
  ];
  expect(slacks(tasks, links)).toEqual({ A: 0, M: 0, B: 0 });
});

test('the path runs through parents', () => {
  const inP = { parentId: 'P' };
  const tasks = [
    inJune('A', 7, 8),
    inJune('P', 1),
    inJune('short', 9, 9, inP),
    inJune('long', 9, 11, inP),
    inJune('Z', 14, 15),
    inJune('free', 7, 8),
  ];
  const links = [
    { from: 'A', to: 'P' },
    { from: 'P', to: 'Z' },
  ];
  expect(slacks(tasks, links)).toEqual({ A: 0, P: 0, short: 2, long: 0, Z: 0, free: 5 });
});

test('slack agrees with trying every path', () => {
  fc.assert(
    fc.property(plans, calendars, (plan, { calendar, works }) => {
      expect(slacks(plan.tasks, plan.links, calendar)).toEqual(plainSlack(plan, works));
    }),
    { seed: 7, numRuns: 400 },
  );
});
