import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { onEachDriver, outcomeOf } from '../testing/each-driver';
import { syncClient } from '../testing/sync-client';

const task = (fields = {}) => ({
  id: randomUUID(),
  title: 'Task',
  startDate: '2027-06-03',
  endDate: '2027-06-05',
  ...fields,
});

onEachDriver({}, (server) => {
  const client = syncClient(server);

  async function project(product = 'pro') {
    const [owner, id] = [await client.signUp(product), randomUUID()];
    expect((await owner.request('PUT', `/projects/${id}`, { name: 'Plan' })).statusCode).toBe(200);
    const path = `/projects/${id}/tasks`;
    return {
      id,
      owner,
      path,
      put: (tasks, user = owner) => user.request('PUT', path, { tasks }),
      list: async () => (await owner.request('GET', path)).json().tasks,
    };
  }

  test('a project is created, changed, listed, and gone once deleted', async () => {
    const { id, owner, path } = await project();
    await owner.request('PUT', `/projects/${id.toUpperCase()}`, { name: 'Plan', holidayRegion: 'JP' });
    await owner.request('PUT', `/projects/${id}`, { name: ' Renamed ' });
    expect((await owner.request('GET', '/projects')).json().projects).toMatchObject([
      { id, name: 'Renamed', color: 'blue', holidayRegion: 'JP', ownerId: owner.id },
    ]);
    expect((await owner.request('PUT', `/projects/${id}`, { name: 'x'.repeat(81) })).json()).toMatchObject({
      code: 'invalid',
      message: 'name is too long: it may have 80 characters.',
    });
    await client.project(id).push(owner, [client.operation('deleteProject', { id })]);
    expect((await owner.request('GET', '/projects')).json().projects).toEqual([]);
    expect((await owner.request('GET', path)).statusCode).toBe(404);
  });

  test('new tasks go last, fields left out stay, and one date joins the stored other', async () => {
    const { put, list } = await project();
    const [a, b, c, d] = [task(), task(), task(), task({ sortIndex: 'Zz' })];
    await put([a, { ...b, id: b.id.toUpperCase() }]);
    await put([c, d, { id: a.id.toUpperCase(), endDate: '2027-06-09' }]);
    expect(await list()).toMatchObject([d, { ...a, endDate: '2027-06-09', progress: 0 }, b, c]);
    expect((await put([{ id: a.id, startDate: '2027-06-10' }])).json().message).toBe('endDate is before startDate.');
  });

  test('a parent shows its roll-up, and sending the list back changes nothing', async () => {
    const { id, owner, put, list } = await project();
    const parent = task();
    const first = task({ parentId: parent.id, startDate: '2027-07-01', endDate: '2027-07-01', progress: 100 });
    await put([first, parent, task({ parentId: parent.id, startDate: '2027-07-02', endDate: '2027-07-04' })]);
    const listed = await list();
    expect(listed[0]).toMatchObject({ id: parent.id, startDate: '2027-07-01', endDate: '2027-07-04', progress: 25 });
    const stored = await client.project(id).task(owner, parent.id);
    expect((await put(listed)).json().tasks).toEqual(listed);
    expect(await client.project(id).task(owner, parent.id)).toEqual(stored);
  });

  test('updatedAt decides each field, never from the future, and a delete wins', async () => {
    const { put, list } = await project();
    const a = task({ updatedAt: '2020-01-01T00:00:00Z' });
    await put([a]);
    await put([{ id: a.id, title: 'March', updatedAt: '2020-03-01T00:00:00+09:00' }]);
    await put([{ id: a.id, title: 'February', progress: 80, updatedAt: '2020-02-01T00:00:00Z' }]);
    expect(await list()).toMatchObject([{ title: 'March', progress: 80, updatedAt: '2020-02-29T15:00:00.000Z' }]);
    await put([{ id: a.id, title: 'Future', updatedAt: '2999-01-01T00:00:00Z' }]);
    await put([{ id: a.id, title: 'Now' }]);
    expect(await list()).toMatchObject([{ title: 'Now' }]);
    await put([{ id: a.id, deletedAt: '2020-01-01T00:00:00Z' }]);
    expect((await put([a])).json().tasks).toEqual([]);
    expect(await list()).toEqual([]);
  });

  test('one bad task refuses them all with a 400', async () => {
    const { put, list } = await project();
    const [good, self] = [task(), randomUUID()];
    const faults = [
      { startDate: '20226-06-03' },
      { endDate: '2200-01-01' },
      { endDate: '2027-02-30' },
      { endDate: '2027-06-02' },
      { endDate: undefined },
      { title: ' ' },
      { title: 'a\0b' },
      { progress: 101 },
      { sortIndex: '!' },
      { id: 'seven' },
      { id: good.id },
      { id: self, parentId: self },
      { parentId: randomUUID() },
      { assigneeId: randomUUID() },
      { updatedAt: 'yesterday' },
    ];
    for (const fault of faults) expect([fault, (await put([good, task(fault)])).statusCode]).toEqual([fault, 400]);
    expect(await list()).toEqual([]);
  });

  test('the plan gives a 402', async () => {
    const { owner, put, list } = await project(null);
    expect((await owner.request('PUT', `/projects/${randomUUID()}`, { name: 'Second' })).statusCode).toBe(402);
    expect((await put([task({ description: 'Pro' })])).json()).toMatchObject({ code: 'plan', feature: 'descriptions' });
    const replies = await Promise.all(Array.from({ length: 5 }, () => put([task()])));
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 402, 402, 402]);
    expect(await list()).toHaveLength(2);
  });

  test('the role gives a 403', async () => {
    const { id, put, path } = await project();
    const [member, outsider] = [await client.signUp(null), await client.signUp(null)];
    await client.project(id).setMember(member);
    const [theirs, other] = [task({ assigneeId: member.id }), task()];
    await put([theirs, other]);
    const replies = [
      await put([{ id: theirs.id, progress: 50 }], member),
      await put([{ id: other.id, progress: 50 }], member),
      await member.request('PUT', `/projects/${id}`, { name: 'Mine' }),
      await outsider.request('PUT', `/projects/${id}`, { name: 'Mine' }),
      await outsider.request('GET', path),
      await outsider.request('GET', `/projects/${randomUUID()}/tasks`),
    ];
    expect(replies.map(outcomeOf)).toEqual([
      '200',
      ...Array(2).fill('403 forbidden'),
      ...Array(3).fill('403 not_member'),
    ]);
  });

  test('milestones, the working week and archiving come and go', async () => {
    const { id, owner, put, list } = await project();
    const change = async (fields) =>
      (await owner.request('PUT', `/projects/${id}`, { name: 'Plan', ...fields })).json();
    expect(await change({})).toMatchObject({ workDays: 31, archived: false });
    await change({ workDays: 79, archived: true });
    expect(await change({ archived: false })).toMatchObject({ workDays: 79, archived: false });
    expect((await change({ workDays: 0 })).message).toBe('workDays is out of range.');

    const [plain, gate] = [task(), task({ endDate: '2027-06-03', milestone: true })];
    await put([plain, gate]);
    expect(await list()).toMatchObject([{ milestone: false }, { milestone: true }]);
    expect((await put([{ id: plain.id, milestone: true }])).json().message).toContain('on one day');
    expect((await put([{ ...gate, endDate: '2027-06-04' }])).json().tasks).toMatchObject([{ milestone: false }]);
  });

  test('links are added, changed, paged and deleted under the rules', async () => {
    const { id, owner, put } = await project();
    const path = `/projects/${id}/links`;
    const send = async (...links) => (await owner.request('PUT', path, { links })).json();
    const tasks = Array.from({ length: 48 }, () => task());
    await put(tasks);
    const links = tasks.flatMap((to, i) =>
      tasks.slice(0, i).map((from) => ({ id: randomUUID(), fromTaskId: from.id, toTaskId: to.id })),
    );
    const [first, second] = links;
    expect((await send(...links)).links[0]).toEqual({ ...first, projectId: id, type: 'FS', lag: 0 });
    await send({ id: first.id, type: 'SS' }, { id: second.id, deletedAt: '2027-01-01T00:00:00Z' });
    expect((await send({ ...first, lag: -2 }, second)).links).toMatchObject([{ type: 'SS', lag: -2 }]);

    expect((await send({ id: randomUUID(), fromTaskId: first.toTaskId, toTaskId: first.fromTaskId })).code).toBe(
      'loop',
    );
    expect((await send({ id: first.id, toTaskId: tasks[5].id })).message).toContain('cannot change');
    expect((await send({ id: first.id, lag: 0.5 })).message).toBe('lag is out of range.');
    expect((await send({ id: randomUUID() })).message).toBe('fromTaskId is missing or malformed.');

    const page = (await owner.request('GET', path)).json();
    const rest = (await owner.request('GET', `${path}?cursor=${page.next}`)).json();
    const listed = [...page.links, ...rest.links].map((link) => link.id);
    expect(listed.sort()).toEqual(links.flatMap((link) => (link === second ? [] : link.id)).sort());
    expect(rest.next).toBeUndefined();
  });

  test('pages go on in order, also when the last task sent has gone', async () => {
    const { owner, path, put } = await project();
    const parent = task();
    const tasks = [parent, ...Array.from({ length: 1100 }, () => task({ parentId: parent.id })), task()];
    await put(tasks);
    const first = (await owner.request('GET', path)).json();
    await put([{ id: first.tasks.at(-1).id, deletedAt: '2027-01-01T00:00:00Z' }]);
    const second = (await owner.request('GET', `${path}?cursor=${first.next}`)).json();
    expect([...first.tasks, ...second.tasks].map(({ id }) => id)).toEqual(tasks.map(({ id }) => id));
    expect(second.next).toBeUndefined();
    expect((await owner.request('GET', `${path}?cursor=x`)).statusCode).toBe(400);
  });
});
