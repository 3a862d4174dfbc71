import fc from 'fast-check';
import { weekdayOf } from '../model/day';
import { LINK_TYPES } from '../model/schemas';
import { linksClosingLoops } from '../rules/loops';
import { keysBetween } from '../rules/order';
import { WorkingCalendar } from '../rules/working-days';
import { ProjectTree } from '../state/project-tree';
import { day } from './projects';

/** A Monday. */
export const JUNE_7 = day('2027-06-07');

const ROW = { projectId: 'p', updatedAt: 1, deletedAt: null };

/** Tasks are `{ id, startDate, endDate, … }` and links `{ from, to, type?, lag? }`. No rule is checked. */
export function treeOf(tasks, links = []) {
  const keys = keysBetween(null, null, tasks.length);
  const tree = new ProjectTree();
  const blank = { ...ROW, description: '', parentId: null, assigneeId: null, progress: 0 };
  tree.write(
    tasks.map((task, i) => ({ ...blank, title: task.id, sortIndex: keys[i], ...task })),
    links.map(({ from, to, ...fields }) => ({
      ...ROW,
      id: [from, to].join('-'),
      fromTaskId: from,
      toTaskId: to,
      ...fields,
    })),
  );
  return tree;
}

/** A task by its days of June 2027, in which the 7th is a Monday. */
export const inJune = (id, first, last = first, fields = {}) => ({
  id,
  startDate: JUNE_7 - 7 + first,
  endDate: JUNE_7 - 7 + last,
  ...fields,
});

/** A calendar, and beside it the same one as a question about single days. */
export const calendars = fc
  .record({
    workDays: fc.oneof(fc.constant(31), fc.integer({ min: 1, max: 127 })),
    holidays: fc.array(fc.integer({ min: JUNE_7 - 10, max: JUNE_7 + 50 }), { maxLength: 8 }),
  })
  .map(({ workDays, holidays }) => ({
    calendar: new WorkingCalendar(workDays, holidays),
    works: (date) => Boolean(workDays & [64, 1, 2, 4, 8, 16, 32][weekdayOf(date)]) && !holidays.includes(date),
  }));

const taskSketch = fc.record({
  start: fc.nat(30),
  length: fc.nat(6),
  parent: fc.nat(20),
  done: fc.nat(6),
  milestone: fc.boolean(),
});
const linkSketch = fc.record({
  from: fc.nat(99),
  to: fc.nat(99),
  type: fc.constantFrom('FS', ...LINK_TYPES),
  lag: fc.oneof(fc.constant(0), fc.integer({ min: -4, max: 4 })),
});

/** Small plans with parents, milestones, finished tasks, and links of every kind, many of them broken. */
export const plans = fc
  .tuple(
    fc.array(taskSketch, { minLength: 1, maxLength: 12, size: 'max' }),
    fc.array(linkSketch, { maxLength: 24, size: 'max' }),
  )
  .map(([taskSketches, linkSketches]) => {
    const idAt = (i) => `t${i % taskSketches.length}`;
    const tasks = taskSketches.map(({ start, length, parent, done, milestone }, i) => ({
      id: idAt(i),
      startDate: JUNE_7 + start,
      endDate: JUNE_7 + start + length,
      parentId: parent < i ? idAt(parent) : null,
      progress: done === 6 ? 100 : 0,
      milestone,
    }));
    const named = linkSketches.map((link) => ({ ...link, from: idAt(link.from), to: idAt(link.to) }));
    const links = [...new Map(named.map((link) => [`${link.from} ${link.to}`, link])).values()];
    const closing = linksClosingLoops(
      {
        parent: (id) => tasks.find((task) => task.id === id).parentId,
        children: (id) => tasks.filter((task) => task.parentId === id).map((task) => task.id),
        successors: (id) => links.filter((link) => link.from === id).map((link) => link.to),
      },
      tasks.map((task) => task.id),
    );
    return {
      tasks,
      links: links.filter((link) => !closing.some(({ from, to }) => from === link.from && to === link.to)),
    };
  });
