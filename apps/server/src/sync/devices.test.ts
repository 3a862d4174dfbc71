import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { DRIVERS } from '../testing/databases';
import { httpTransport, liveDevice } from '../testing/live-device';
import { newTask, syncClient } from '../testing/sync-client';
import { startTestServer } from '../testing/test-server';
import { dropStale } from './upkeep';

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

describe.each(DRIVERS)('real devices on %s', (driver) => {
  let server, client, origin;
  const engines = [];
  beforeAll(async () => {
    server = await startTestServer({ driver });
    client = syncClient(server);
    origin = await server.listen();
  });
  afterEach(() => engines.splice(0).forEach((engine) => engine.stop()));
  afterAll(() => server.close());

  async function pair() {
    const [a, b] = [newTask(), newTask()];
    const { owner, member, plan } = await client.team([a, b]);
    async function deviceOf(user) {
      const direct = httpTransport(origin, user.token);
      const request = async (...args) => {
        const reply = await direct.request(...args);
        if (args[2]?.operations?.length > 0) await device.beforeReply?.();
        return reply;
      };
      const { replica, engine } = await liveDevice(user.id, { ...direct, request }, server.services.now);
      const device = {
        replica,
        engine,
        beforeReply: null,
        task: (id) => replica.state.task(plan.id, id),
        edit(edits) {
          expect(replica.mutate('editTasks', { projectId: plan.id, ...edits }).refusal).toBeNull();
          return replica.saved();
        },
        set: (id, fields) => device.edit({ update: [{ id, fields }] }),
        async connect() {
          engine.setConnected(true);
          await eventually(async () => expect(await engine.syncAll()).toBe(true));
        },
      };
      engines.push(engine);
      await device.connect();
      return device;
    }
    return { a, b, owner, member, plan, here: await deviceOf(owner), there: await deviceOf(member) };
  }

  test('an offline edit and a later edit of another field both stay', async () => {
    const { a, here, there } = await pair();
    here.engine.setConnected(false);
    await here.set(a.id, { progress: 80 });
    await there.set(a.id, { title: 'Renamed' });
    await there.connect();
    await here.connect();
    for (const device of [here, there]) {
      await eventually(() => expect(device.task(a.id)).toMatchObject({ title: 'Renamed', progress: 80 }));
    }
  });

  test('an edit made while a reply is held survives it', async () => {
    const { a, owner, plan, here } = await pair();
    let release;
    here.beforeReply = () => new Promise((resolve) => (release = resolve));
    await here.set(a.id, { title: 'v1' });
    await eventually(() => expect(release).toBeDefined());
    here.beforeReply = null;
    await here.set(a.id, { title: 'v2' });
    const shown = new Set();
    here.replica.subscribe(({ type }) => type === 'status' && shown.add(here.task(a.id).title));
    release();
    await eventually(() => expect(here.replica.unsent).toBe(0));
    expect([[...shown], (await plan.task(owner, a.id)).title]).toEqual([['v2'], 'v2']);
  });

  test('a device 40 days offline does not bring a deleted task back', async () => {
    const { a, here, there } = await pair();
    there.engine.setConnected(false);
    await here.edit({ remove: [a.id] });
    await here.connect();
    server.clock.offset += 40 * MS_PER_DAY;
    await dropStale(server.services);
    await there.set(a.id, { title: 'Stale' });
    await there.connect();
    await here.connect();
    for (const device of [here, there]) expect(device.task(a.id).deletedAt).not.toBeNull();
    expect(there.replica.notSent).toMatchObject([{ refusal: { code: 'missing' } }]);
  });

  test('a dropped reply makes one task, and no refusal', async () => {
    const { owner, plan, here } = await pair();
    here.beforeReply = vi.fn().mockRejectedValueOnce({ status: 0 });
    await here.edit({ add: [newTask()] });
    await eventually(() => expect(here.replica.unsent).toBe(0));
    expect(here.beforeReply).toHaveBeenCalledTimes(2);
    expect(here.replica.notSent).toEqual([]);
    expect([here.replica.state.taskCount(plan.id), (await plan.push(owner, [])).update.tasks.length]).toEqual([3, 3]);
  });

  test('of two offline links that make a loop, one stays and the author of the other is told', async () => {
    const { a, b, plan, here, there } = await pair();
    for (const device of [here, there]) device.engine.setConnected(false);
    await here.edit({ addLinks: [{ id: randomUUID(), fromTaskId: a.id, toTaskId: b.id }] });
    await there.edit({ addLinks: [{ id: randomUUID(), fromTaskId: b.id, toTaskId: a.id }] });
    await here.connect();
    await there.connect();
    for (const { replica } of [here, there]) {
      expect(replica.state.linksOf(plan.id, a.id)).toMatchObject([{ fromTaskId: a.id }]);
    }
    expect([here.replica.notSent, there.replica.notSent]).toMatchObject([[], [{ refusal: { code: 'loop' } }]]);
  });

  test('an edit too large for a request goes in parts, and reaches the other device whole', async () => {
    const { plan, here, there } = await pair();
    const counts = new Set();
    there.replica.subscribe(() => counts.add(there.replica.state.taskCount(plan.id)));
    await here.edit({ add: Array.from({ length: 130 }, () => newTask({ description: '語'.repeat(6000) })) });
    await eventually(() => expect(counts).toContain(132));
    expect([...counts].filter((count) => count !== 2)).toEqual([132]);
  });
});
