import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dayOf, FIRST_DAY, LAST_DAY } from '../model/day';
import { LINK_TYPES } from '../model/schemas';
import { finish } from '../model/steps';
import { WorkingCalendar } from '../rules/working-days';
import { flatten } from '../state/nodes';
import { ProjectTree } from '../state/project-tree';
import { planOf } from '../testing/plans';
import { nextId } from '../testing/projects';
import { ganttCsv } from './export/gantt-csv';
import { projectXml } from './mspdi/write-project';
import { assign } from './plan/assignees';
import { importRows } from './plan/import-args';
import { checkPlan } from './plan/check-plan';
import { WarningLog } from './plan/warnings';

const members = ['Mia <&>', '=Ng, Ann', '山田 太郎'].map((name, index) => ({
  userId: `user ${index}`,
  name,
  email: `${index}@example.com`,
  status: 'accepted',
}));

const textOf = (pieces) => fc.string({ unit: fc.constantFrom(...pieces), maxLength: 8 });
const PIECES = [...Array.from('a1 ,;"\'<>&=-@é設🏠\t\n\u00A0'), '&amp;', ']]>', 'Total'];

const anyTask = fc.record({
  title: textOf(PIECES).map((text) => text.trim() || 'A'),
  notes: textOf([...PIECES, '\r']),
  start: fc.oneof(
    fc.integer({ min: dayOf(2027, 6, 1), max: dayOf(2027, 6, 20) }),
    fc.constantFrom(FIRST_DAY, LAST_DAY),
  ),
  days: fc.oneof(fc.constant(0), fc.nat(40)),
  progress: fc.oneof(fc.nat(1), fc.nat(100)),
  milestone: fc.boolean(),
  parent: fc.option(fc.nat()),
  assigneeId: fc.constantFrom(null, ...members.map(({ userId }) => userId)),
  links: fc.array(
    fc.record({ from: fc.nat(), type: fc.constantFrom(...LINK_TYPES), lag: fc.integer({ min: -9999, max: 9999 }) }),
    { maxLength: 3 },
  ),
});

function treeOf(plan, assigneeIds) {
  const { tasks, links } = finish(importRows(plan, { after: null, today: 0, assigneeIds, newId: nextId }));
  const tree = new ProjectTree();
  tree.write(
    tasks.map((task) => ({ description: '', parentId: null, assigneeId: null, deletedAt: null, ...task })),
    links.map((link) => ({ ...link, deletedAt: null })),
  );
  return tree;
}

const anyTree = fc.array(anyTask, { minLength: 1, maxLength: 12 }).map((sketches) => {
  const tasks = sketches.map(({ start, days, parent, links, ...rest }) => ({
    ...rest,
    dates: { startDate: start, endDate: Math.min(LAST_DAY, start + days) },
    parent: parent === null ? null : parent % sketches.length,
    links: links.map((link) => ({ ...link, from: link.from % sketches.length })),
  }));
  const assigneeIds = sketches.map(({ assigneeId }) => assigneeId);
  return treeOf(finish(checkPlan(tasks, new WarningLog())), assigneeIds);
});

function importedTree(pieces) {
  const { plan, warnings } = planOf([...pieces].join(''));
  const assignment = finish(assign(plan, members));
  expect([warnings, assignment.warnings]).toEqual([{}, []]);
  return { plan, tree: treeOf(plan, assignment.assigneeIds) };
}

/** What the chart shows, with ids as places. */
function chartOf(tree) {
  const nodes = flatten(tree.roots);
  return nodes.map(({ task, summary: { startDate, endDate, progress }, parent, edges }, place) => ({
    basics: { title: task.title, startDate, endDate, progress, assigneeId: task.assigneeId },
    notes: task.description,
    milestone: task.milestone,
    parent: nodes.indexOf(parent),
    links: edges
      .filter(({ to }) => to === nodes[place])
      .map(({ from, link }) => [nodes.indexOf(from), link.type, link.lag]),
  }));
}

it('MS Project XML gives back the whole plan, with its working week', () => {
  const property = fc.property(anyTree, fc.integer({ min: 1, max: 127 }), (tree, workDays) => {
    const back = importedTree(projectXml({ name: 'R&D', members }, tree, new WorkingCalendar(workDays)));
    expect(chartOf(back.tree)).toEqual(chartOf(tree));
    expect(back.plan).toMatchObject({ name: 'R&D', workDays, extras: [] });
  });
  fc.assert(property, { seed: 6, numRuns: 100 });
});

it('the CSV export gives back its five columns', () => {
  const nameOf = (id) => members.find(({ userId }) => userId === id).name;
  const basicsOf = (tree) => chartOf(tree).map(({ basics }) => basics);
  const property = fc.property(anyTree, (tree) => {
    expect(basicsOf(importedTree(ganttCsv(flatten(tree.roots), nameOf)).tree)).toEqual(basicsOf(tree));
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});

/** From the schema of 2007, with the elements of manual scheduling where later versions of MS Project write them. */
const ORDER = {
  Project: `SaveVersion Name Title ScheduleFromStart StartDate FinishDate CalendarUID DefaultStartTime
    DefaultFinishTime MinutesPerDay MinutesPerWeek DurationFormat Calendars Tasks Resources Assignments`,
  Calendar: 'UID Name IsBaseCalendar BaseCalendarUID WeekDays Exceptions',
  Exception: 'EnteredByOccurrences TimePeriod Occurrences Type DayWorking',
  Task: `UID ID Name Manual OutlineLevel Start Finish Duration ManualStart ManualFinish ManualDuration DurationFormat
    Milestone Summary PercentComplete ActualStart ActualFinish ActualDuration RemainingDuration ConstraintType
    ConstraintDate Notes PredecessorLink`,
  PredecessorLink: 'PredecessorUID Type LinkLag LagFormat',
  Resource: 'UID ID Name Type EmailAddress',
  Assignment: 'UID TaskUID ResourceUID ActualFinish ActualStart ActualWork Finish RemainingWork Start Units Work',
};

it('MS Project XML has its elements in the schema’s order, and no character that XML forbids', () => {
  const { plan } = planOf([
    'title,start,end,progress,after,notes',
    'A,2027-06-03,2027-06-04,0,,',
    'B,2027-06-07,2027-06-09,100,A,x',
  ]);
  plan.tasks[1].notes = 'Bell\u0007';
  const calendar = new WorkingCalendar(undefined, [dayOf(2027, 6, 8)]);
  const xml = [...projectXml({ name: 'P', members }, treeOf(plan, [null, 'user 0']), calendar)].join('');

  const open = [[]];
  const childrenOfLast = {};
  for (const [, closing, name] of xml.matchAll(/<(\/?)(\w+)/g)) {
    if (closing) childrenOfLast[name] = open.pop();
    else open.push((open.at(-1).push(name), []));
  }
  for (const [name, order] of Object.entries(ORDER)) expect(childrenOfLast[name]).toEqual(order.split(/\s+/));
  expect(xml).toContain('<Notes>Bell</Notes>');
  expect(xml).toContain('<Finish>2027-06-09T17:00:00</Finish><Duration>PT16H0M0S</Duration>');
});
