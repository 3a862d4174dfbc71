import { fieldsAt } from '@team-gantt/core/rules/placement';
import { WorkingCalendar } from '@team-gantt/core/rules/working-days';
import { History } from '@team-gantt/core/sync/history';
import { addProject, day, nextId, openReplica } from '@team-gantt/core/testing/projects';
import { editSteps, runStep } from '@team-gantt/core/testing/random-edits';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawArrows } from './arrows';
import { dropAt } from './drop';
import { route } from './route';
import { Scene } from './scene';

function follow(replica) {
  const scene = new Scene(replica.state);
  replica.subscribe((event) => event.type === 'written' && scene.apply(event));
  return scene;
}

const unfold = (state, nodes) =>
  nodes.flatMap((node) => [node, ...(state.isCollapsed(node.task.id) ? [] : unfold(state, node.children))]);

function linksTouching(section, top, bottom) {
  const found = [];
  section.links.forEachTouching(top, bottom, (edge, from, to) => found.push({ edge, from, to }));
  return found;
}

function expectLinksAt(state, section, top) {
  const shown = unfold(state, section.tree.roots);
  const positionOf = (node) => (shown.includes(node) ? shown.indexOf(node) : positionOf(node.parent));
  const crossing = [...section.tree.edges()].filter(({ from, to }) => {
    const ends = [positionOf(from), positionOf(to)];
    return ends[0] !== ends[1] && Math.max(...ends) >= top && Math.min(...ends) < top + 6;
  });
  const found = linksTouching(section, top, top + 6).map(({ edge }) => edge.link.id);
  expect(found.sort()).toEqual(crossing.map(({ link }) => link.id).sort());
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
      () => ({ calendar: new WorkingCalendar() }),
    );
  return { replica, ids, scene, section: scene.sections[0], arrowsAt };
}

it('keeps its place in a long plan with long links, through edits that shift the rows', async () => {
  const size = 400;
  const tasks = Array.from({ length: size }, (_, i) => ({
    title: `T${i}`,
    parent: i % 8 > 0 && i % 8 < 4 ? `T${i - (i % 8)}` : undefined,
    after: i % 3 === 0 && i > 60 ? [`T${i - 10 - ((i * 7) % 50)}`] : [],
  }));
  const { replica, ids, section } = await setUp(tasks);
  const { tree } = section;
  const below = fc.nat(size - 1);
  for (const [kind, at, other] of fc.sample(fc.tuple(fc.nat(4), below, below), { seed: 2, numRuns: 500 })) {
    const [node, target] = [at, other].map((index) => tree.node(ids[`T${index}`]));
    const edit = (edits) => replica.mutate('editTasks', { projectId: ids.Plan, ...edits });
    if (!node || !target) continue;
    const { id, parentId, startDate, endDate } = node.task;
    const place = fieldsAt(tree, { parent: target.parent, after: target });
    if (kind === 0) replica.mutate('arrange', { id: parentId ?? id, fields: { collapsed: other % 2 === 0 } });
    else if (kind === 1) edit({ update: [{ id, fields: place }] });
    else if (kind === 2) edit({ add: [{ id: nextId(), title: 'New', startDate, endDate, ...place }] });
    else if (kind === 3) edit({ remove: [id] });
    else edit({ addLinks: [{ id: nextId(), fromTaskId: id, toTaskId: target.task.id }] });
    expectLinksAt(replica.state, section, 56 + (at % 3) * 64 + (other % 16));
  }
  const shown = unfold(replica.state, tree.roots);
  expect(shown.map((node) => section.rows.positionOf(node))).toEqual([...shown.keys()]);
});

describe('arrows', () => {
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
