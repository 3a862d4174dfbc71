import { typeOf } from '@team-gantt/core/rules/link-rules';
import { fieldsAt, shifted } from '@team-gantt/core/rules/placement';
import { WorkingCalendar } from '@team-gantt/core/rules/working-days';
import { History } from '@team-gantt/core/sync/history';
import { addProject, day, nextId, openReplica } from '@team-gantt/core/testing/projects';
import { editSteps, runStep } from '@team-gantt/core/testing/random-edits';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawArrows } from './arrows';
import { dropAt } from './drop';
import { kindOf } from './link-kind';
import { drawnDates } from './preview';
import { route } from './route';
import { Scene } from './scene';
import { stretchOfBar } from './stretch';

function follow(replica) {
  const scene = new Scene(replica.state);
  replica.subscribe((event) => event.type === 'written' && scene.apply(event));
  return scene;
}

const unfold = (state, nodes) =>
  nodes.flatMap((node) => [node, ...(state.isCollapsed(node.task.id) ? [] : unfold(state, node.children))]);

const schedule = { calendar: new WorkingCalendar() };

function linksTouching(section, top, bottom, preview = null) {
  const found = [];
  const { startDate, endDate } = section.tree.summary ?? {};
  const days = { firstDay: startDate, lastDay: endDate };
  section.links.forEachTouching(top, bottom, { days, schedule, preview }, (arrow) => found.push(arrow));
  return found;
}

function expectLinksAt(state, section, top, preview = null) {
  const shown = unfold(state, section.tree.roots);
  const shownFor = (node) => (shown.includes(node) ? node : shownFor(node.parent));
  const endsOf = ({ from, to }) => [from, to].map((node) => shown.indexOf(node)).sort((a, b) => a - b);
  const crossing = [...section.tree.edges()]
    .map((edge) => ({ edge, from: shownFor(edge.from), to: shownFor(edge.to) }))
    .filter((arrow) => arrow.from !== arrow.to && endsOf(arrow)[1] >= top && endsOf(arrow)[0] < top + 6);

  /** Of an arrow that only passes, all that shows is where its trunk runs and its colour. */
  function looksOf(arrow) {
    const { edge, from, to } = arrow;
    const [upper, lower] = endsOf(arrow);
    if (upper >= top || lower < top + 6) return `${edge.link.id} ${upper} ${lower}`;
    const [first, second] = [from, to].map((node) => stretchOfBar(4, node, drawnDates(node, preview)));
    const trunks = {
      FS: first.right,
      SF: first.left,
      FF: Math.max(first.right, second.right),
      SS: Math.min(first.left, second.left),
    };
    return `${typeOf(edge.link)} ${trunks[typeOf(edge.link)]} ${kindOf(edge, schedule, preview)}`;
  }
  const found = linksTouching(section, top, top + 6, preview);
  expect(new Set(found.map(({ edge }) => edge)).size).toBe(found.length);
  expect(new Set(found.map(looksOf))).toEqual(new Set(crossing.map(looksOf)));
}

it('shows the same rows and links after any edits as a walk over everything does', async () => {
  const property = fc.asyncProperty(editSteps(70), async (steps) => {
    const replica = await openReplica();
    const history = new History(replica);
    const scene = follow(replica);
    const { state } = replica;
    for (const step of steps) {
      const outcome = runStep(replica, step);
      if (!outcome.refusal) history.record(outcome);
      if (step[1] % 7 === 0) history.step('undo');

      const expected = state
        .projects()
        .filter(({ archived }) => !archived)
        .flatMap(({ id }) => {
          const ids = unfold(state, state.tree(id).roots).map((node) => node.task.id);
          return state.isCollapsed(id) ? ['project'] : ['project', ...(ids.length > 0 ? ids : ['empty'])];
        });
      const rows = Array.from({ length: scene.rowCount }, (_, index) => scene.rowAt(index));
      expect(rows.map((row) => row.node?.task.id ?? row.kind).join()).toBe(expected.join());

      for (const section of scene.sections) expectLinksAt(state, section, step[2] % (section.rows.count + 1));
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 120 });
});

async function setUp(tasks) {
  const replica = await openReplica();
  const ids = addProject(replica, { name: 'Plan', tasks });
  const scene = follow(replica);
  const left = day('2027-05-20') * 34;
  const arrowsAt = (firstRow, preview = null) =>
    drawArrows(
      scene,
      { firstRow, rowCount: 4, rowHeight: 36, dayWidth: 34, left, right: left + 2000 },
      preview,
      () => schedule,
    );
  return { replica, ids, scene, section: scene.sections[0], arrowsAt };
}

it('keeps its place in a long plan with long links, through edits and drags that shift rows and dates', async () => {
  const size = 400;
  const tasks = Array.from({ length: size }, (_, i) => ({
    title: `T${i}`,
    parent: i % 8 > 0 && i % 8 < 4 ? `T${i - (i % 8)}` : undefined,
    after: i % 3 === 0 && i > 60 ? [`T${i - 10 - ((i * 7) % 50)}`] : [],
  }));
  const { replica, ids, section } = await setUp(tasks);
  const { tree } = section;
  const below = fc.nat(size - 1);
  for (const [kind, at, other] of fc.sample(fc.tuple(fc.nat(8), below, below), { seed: 2, numRuns: 1200 })) {
    const [node, target] = [at, other].map((index) => tree.node(ids[`T${index}`]));
    const edit = (edits) => replica.mutate('editTasks', { projectId: ids.Plan, ...edits });
    if (!node || !target) continue;
    const { id, parentId, startDate, endDate } = node.task;
    const place = fieldsAt(tree, { parent: target.parent, after: target });
    if (kind === 0) replica.mutate('arrange', { id: parentId ?? id, fields: { collapsed: other % 2 === 0 } });
    else if (kind === 1) edit({ update: [{ id, fields: place }] });
    else if (kind === 2) edit({ add: [{ id: nextId(), title: 'New', startDate, endDate, ...place }] });
    else if (kind === 3) edit({ remove: [id] });
    else if (kind === 4) edit({ update: shifted(node, (other % 7) - 3) });
    else if (kind === 5) edit({ update: [{ id, fields: { milestone: true, startDate, endDate: startDate } }] });
    else
      edit({
        addLinks: [{ id: nextId(), fromTaskId: id, toTaskId: target.task.id, type: ['FS', 'SS', 'FF', 'SF'][at % 4] }],
      });
    const top = 56 + (at % 3) * 64 + (other % 16);
    expectLinksAt(replica.state, section, top);

    const dragged = section.rows.nodeAt(other % section.rows.count);
    const along = at % 2 === 0 ? new Set([id]) : undefined;
    if (at % 3 > 0) continue;
    expectLinksAt(replica.state, section, top, { node: dragged, along, startShift: 9, endShift: 9 });
    expectLinksAt(replica.state, section, top);
  }
  const shown = unfold(replica.state, tree.roots);
  expect(shown.map((node) => section.rows.positionOf(node))).toEqual([...shown.keys()]);
});

describe('arrows', () => {
  it('that pass in their thousands are looked at once for each trunk', async () => {
    const size = 2000;
    const { section } = await setUp(
      Array.from({ length: size }, (_, i) => ({
        title: `T${i}`,
        after: i < size / 2 + 10 ? [] : [`T${i - size / 2 - 10}`],
      })),
    );
    expect(linksTouching(section, size / 2, size / 2 + 6)).toHaveLength(1);
  });

  it('lead from a collapsed parent in place of its hidden tasks', async () => {
    const tasks = [
      { title: 'P' },
      { title: 'A', parent: 'P' },
      { title: 'B', parent: 'P', after: ['A'] },
      { title: 'C', after: ['B'] },
    ];
    const { replica, ids, section } = await setUp(tasks);
    const shown = () => linksTouching(section, 0, 4).map(({ from, to }) => from.task.title + to.task.title);
    expect(shown()).toEqual(['AB', 'BC']);
    replica.mutate('arrange', { id: ids.P, fields: { collapsed: true } });
    expect(shown()).toEqual(['PC']);
  });

  it('are drawn where both their ends are far off screen', async () => {
    const { arrowsAt } = await setUp(
      Array.from({ length: 600 }, (_, i) => ({ title: `T${i}`, after: i === 499 ? ['T0'] : [] })),
    );
    const { x, kept } = arrowsAt(248);
    const [, trunk, top, bottom] = /Q(\S+) \S+ \1 (\S+?)L\1 (\S+?)Q/.exec(kept).map(Number);
    expect(x + trunk + 0.5).toBe(day('2027-06-04') * 34 + 8);
    expect(top).toBeLessThan(0);
    expect(bottom).toBeGreaterThan(4 * 36);
    expect(arrowsAt(520)).toBeNull();
  });

  it('leave and reach each bar by the end that their type names, upwards and backwards too', () => {
    const point = fc.tuple(
      fc.integer({ min: 0, max: 500 }),
      fc.integer({ min: 0, max: 20 }).map((row) => row * 36),
    );
    const heading = fc.constantFrom(1, -1);
    const property = fc.property(point, point, heading, heading, (from, to, out, into) => {
      fc.pre(from[1] !== to[1]);
      const points = route(from, to, 36, out, into);
      expect([points[0], points.at(-1)]).toEqual([from, to]);
      expect((points[1][0] - from[0]) * out).toBeGreaterThanOrEqual(8);
      expect((to[0] - points.at(-2)[0]) * into).toBeGreaterThanOrEqual(11);
      expect(points.every(([x, y], i) => i === 0 || x === points[i - 1][0] || y === points[i - 1][1])).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });

  it('turn red by their own two dates and their lag', async () => {
    const { replica, arrowsAt, ids, section } = await setUp([
      { title: 'A', start: '2027-06-04', end: '2027-06-10' },
      { title: 'B', start: '2027-06-07', end: '2027-06-08', after: ['A'] },
    ]);
    const [{ link }] = section.tree.edges();
    const isRed = (type, lag) => {
      replica.mutate('editTasks', { projectId: ids.Plan, updateLinks: [{ id: link.id, fields: { type, lag } }] });
      return arrowsAt(0).violated !== '';
    };
    expect([isRed('FS', 0), isRed('SS', 1), isRed('SS', 2), isRed('FF', -2), isRed('SF', 0)]).toEqual([
      true,
      false,
      true,
      false,
      false,
    ]);
  });

  it('turn red as soon as a drag would break them', async () => {
    const { arrowsAt, ids, section } = await setUp([{ title: 'A' }, { title: 'B', after: ['A'] }]);
    const node = section.tree.node(ids.B);
    expect(arrowsAt(0, { node, startShift: -0.4, endShift: -0.4 })).toMatchObject({ violated: '' });
    expect(arrowsAt(0, { node, startShift: -0.6, endShift: -0.6 })).toMatchObject({ kept: '' });
  });
});

it('drops a task at the depth nearest its own', async () => {
  const { section, ids } = await setUp([
    { title: 'X' },
    { title: 'P' },
    { title: 'A', parent: 'P' },
    { title: 'B', parent: 'P' },
    { title: 'Y' },
  ]);
  const landing = (title, position) => {
    const place = dropAt(section.rows, section.tree.node(ids[title]), position)?.place;
    return place && [place.parent?.task.title, place.after?.task.title];
  };
  expect([1, 2, 3, 4, 9].map((position) => landing('X', position))).toEqual([
    undefined,
    ['P', undefined],
    ['P', 'A'],
    [undefined, 'P'],
    [undefined, 'Y'],
  ]);
  expect([0, 4].map((position) => landing('A', position))).toEqual([
    [undefined, undefined],
    ['P', 'B'],
  ]);
  expect(landing('P', 3)).toBeUndefined();
});

it('leaves archived projects out', async () => {
  const { replica, scene, ids } = await setUp([{ title: 'A' }]);
  replica.mutate('updateProject', { id: ids.Plan, fields: { archived: true } });
  expect([scene.rowCount, scene.find({ projectId: ids.Plan })]).toEqual([0, undefined]);
  replica.mutate('updateProject', { id: ids.Plan, fields: { archived: false } });
  expect(scene.rowAt(1).node.task.title).toBe('A');
});

it('holds a row open for a task being typed', async () => {
  const { scene, ids } = await setUp([{ title: 'A' }, { title: 'B' }]);
  scene.holdOpen({ projectId: ids.Plan, afterId: ids.A });
  expect([0, 1, 2, 3].map((index) => scene.rowAt(index).node?.task.title ?? scene.rowAt(index).kind)).toEqual([
    'project',
    'A',
    'draft',
    'B',
  ]);
});
