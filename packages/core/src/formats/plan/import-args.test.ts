import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { dayOf, FIRST_DAY, LAST_DAY, toIso } from '../../model/day';
import { finish } from '../../model/steps';
import { runMutation } from '../../mutations/run';
import { PlanState } from '../../state/plan-state';
import { planOf, readLines } from '../../testing/plans';
import { importRows } from './import-args';

const TODAY = dayOf(2027, 1, 6);
const rowsOf = (plan) => finish(importRows(plan, { after: null, today: TODAY, newId: randomUUID }));

function runImport(plan) {
  const newProject = { name: 'Plan', color: 'blue', holidayRegion: null, sortIndex: 'a0' };
  const context = { userId: randomUUID(), stamp: 1, tierOf: () => 'pro' };
  return runMutation(new PlanState(), 'importPlan', { projectId: randomUUID(), newProject, ...rowsOf(plan) }, context);
}

it('puts a task with no dates at the start of its parent, else of the plan, else today', () => {
  const { value } = readLines([
    'title,start,end',
    'A,2027-06-01,2027-06-02',
    'P,2027-06-10,2027-06-20',
    '  B,,',
    'C,,',
  ]);
  const days = rowsOf(value).tasks.map(({ startDate, endDate }) => `${toIso(startDate)} ${endDate - startDate}`);
  expect(days).toEqual(['2027-06-01 1', '2027-06-10 10', '2027-06-10 0', '2027-06-01 0']);
  expect(rowsOf(readLines('title\nA').value).tasks).toMatchObject([{ startDate: TODAY, endDate: TODAY }]);
});

it('reads back any tasks that were written with any delimiter and line end', () => {
  const title = fc
    .string({ unit: fc.constantFrom(...Array.from('ab ,;|"\\=é設🏠')), minLength: 1 })
    .filter((text) => text === text.trim());
  const task = fc.record({
    title,
    start: fc.integer({ min: FIRST_DAY, max: LAST_DAY - 99 }),
    days: fc.nat(99),
    progress: fc.nat(100),
  });
  const style = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
    escapeFormulae: fc.boolean(),
  });
  const property = fc.property(fc.array(task, { minLength: 1 }), style, (tasks, config) => {
    const written = tasks.map(({ start, days, ...rest }) => ({
      ...rest,
      start: toIso(start),
      end: toIso(start + days),
    }));
    const text = Papa.unparse(
      written.map((row) => ({ ...row, progress: `${row.progress}%` })),
      config,
    );
    expect(planOf(text).tasks).toMatchObject(written);
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});

it('makes any tangle of parents and links acceptable, and cuts nothing from a sound one', () => {
  const row = fc.record({
    parent: fc.option(fc.nat(7), { freq: 2 }),
    dependsOn: fc.uniqueArray(fc.nat(7), { maxLength: 2 }),
  });
  const property = fc.property(fc.array(row, { minLength: 8, maxLength: 8 }), fc.nat(8), (tangle, linked) => {
    const rows = tangle.map((each, index) => (index < linked ? each : { ...each, dependsOn: [] }));
    const lines = rows.map(({ parent, dependsOn }, id) => `${id};T;${parent ?? ''};${dependsOn.join(',')}`);
    const plan = readLines(['id;title;parent;depends on', ...lines]).value;
    expect(runImport(plan).refusal).toBeNull();

    const uncut = {
      ...plan,
      tasks: plan.tasks.map((task, index) => ({ ...task, links: rows[index].dependsOn.map((from) => ({ from })) })),
    };
    const cut = plan.warnings.find(({ code }) => code === 'link_loop')?.count ?? 0;
    const links = ({ tasks }) => tasks.flatMap((task) => task.links).length;
    expect(links(plan) + cut).toBe(links(uncut));
    expect(cut > 0).toBe(runImport(uncut).refusal?.code === 'loop');
  });
  fc.assert(property, { seed: 3, numRuns: 1000 });
});

it('answers any text with a refusal, or with a plan that the mutation accepts', () => {
  const header = fc.constantFrom(
    'title',
    'start',
    'end',
    'duration',
    'progress',
    'id',
    'parent',
    'wbs',
    'level',
    'after',
    'notes',
  );
  const cell = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom('', '', '', '1', '2', '1.1', '2FS+1d', '  A', '2027-06-03', '3/4/27', '"', '\n'),
    },
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  let accepted = 0;
  const property = fc.property(
    fc.array(header, { maxLength: 3 }),
    fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 4 }),
    (headers, rows) => {
      const { value } = readLines([['title', ...headers], ...rows].map((cells) => cells.join(',')));
      if (value) accepted++;
      expect(value ? runImport(value).refusal : null).toBeNull();
    },
  );
  fc.assert(property, { seed: 4, numRuns: 2000 });
  expect(accepted).toBeGreaterThan(200);
});

it('answers any planner’s file with a refusal, or with a plan that the mutation accepts', () => {
  const odd = ['', ' ', '-1', '1.5', '1e9', '&#0;', '&#xD800;', '&#x110000;', '2199-12-31', '1970-01-01', 'PT1e9H'];
  const value = (...usual) => fc.oneof({ weight: 8, arbitrary: fc.constantFrom(...usual) }, fc.constantFrom(...odd));
  const task = fc.tuple(value(1, 2, 3), value('A'), value('2027-06-03'), value(0, 3), value(1, 2, 3), value(0, 4800));
  const gan = ([id, name, start, days, other, lag]) =>
    `<task id="${id}" name="${name}" start="${start}" duration="${days}" complete="${days}"><depend id="${other}" difference="${lag}"/></task>`;
  const xml = ([id, name, start, days, other, lag]) =>
    `<Task><UID>${id}</UID><Name>${name}</Name><Start>${start}</Start><Duration>PT${days}H</Duration><OutlineLevel>${other}</OutlineLevel><PredecessorLink><PredecessorUID>${other}</PredecessorUID><LinkLag>${lag}</LinkLag></PredecessorLink></Task>`;
  let accepted = 0;
  const property = fc.property(fc.array(task, { maxLength: 4 }), (tasks) => {
    for (const file of [
      `<project><tasks>${tasks.map(gan).join('')}</tasks></project>`,
      `<Project><Tasks>${tasks.map(xml).join('')}</Tasks></Project>`,
    ]) {
      const { value: plan } = readLines(file, { encoding: 'utf-8' });
      if (plan) accepted++;
      expect(plan ? runImport(plan).refusal : null).toBeNull();
    }
  });
  fc.assert(property, { seed: 8, numRuns: 400 });
  expect(accepted).toBeGreaterThan(200);
});
