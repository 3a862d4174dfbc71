import { WorkingCalendar } from '@team-gantt/core/rules/working-days';
import { addProject, day, openReplica } from '@team-gantt/core/testing/projects';
import { editSteps, runStep } from '@team-gantt/core/testing/random-edits';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { drawArrows } from './arrows';
import { reachOfWrite } from './reach';
import { Scene } from './scene';

const schedule = { calendar: new WorkingCalendar() };

/** All that each row is drawn from. */
const looksOf = (scene) =>
  Array.from({ length: scene.rowCount }, (_, firstRow) => {
    const { kind, section, node } = scene.rowAt(firstRow);
    const window = { firstRow, rowCount: 1, rowHeight: 36, dayWidth: 10, left: 0, right: 1e6 };
    const summary = kind === 'project' ? section.tree.summary : node?.summary;
    return JSON.stringify([node?.task, summary, drawArrows(scene, window, null, () => schedule)]);
  });

it('leaves every row outside an edit’s reach looking as it did', async () => {
  let spared = 0;
  const property = fc.asyncProperty(editSteps(70), async (steps) => {
    const replica = await openReplica();
    const scene = new Scene(replica.state);
    let before = [];
    replica.subscribe((event) => {
      if (event.type !== 'written') return;
      scene.apply(event);
      const [top, bottom] = reachOfWrite(scene, event);
      const outside = (looks) => looks.filter((_, row) => row < top || row > bottom);
      const after = looksOf(scene);
      expect(outside(after)).toEqual(outside(before));
      spared += outside(after).length;
      before = after;
    });
    for (const step of steps) runStep(replica, step);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
  expect(spared).toBeGreaterThan(0);
});

it('reaches the arrows that a collapsed parent holds for its other tasks', async () => {
  const replica = await openReplica();
  const others = Array.from({ length: 12 }, (_, i) => ({ title: `T${i}`, after: i === 11 ? ['A'] : [] }));
  const tasks = [{ title: 'P' }, { title: 'A', parent: 'P' }, { title: 'B', parent: 'P' }, ...others];
  const ids = addProject(replica, { name: 'Plan', tasks });
  replica.mutate('arrange', { id: ids.P, fields: { collapsed: true } });
  const scene = new Scene(replica.state);
  const reaches = [];
  replica.subscribe((event) => event.type === 'written' && reaches.push(reachOfWrite(scene, event)));
  const fields = { startDate: day('2027-07-01'), endDate: day('2027-07-02') };
  replica.mutate('editTasks', { projectId: ids.Plan, update: [{ id: ids.B, fields }] });
  expect(reaches[0][1]).toBeGreaterThanOrEqual(scene.rowCount - 1);
});
