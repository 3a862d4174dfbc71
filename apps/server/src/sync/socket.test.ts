import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { connect as connectTcp } from 'node:net';
import { SOCKET_UNAUTHORIZED } from '@team-gantt/core/sync/protocol';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { authenticate, endSession } from '../auth/sessions';
import { DRIVERS } from '../testing/databases';
import { openSocket } from '../testing/live-device';
import { newTask, syncClient } from '../testing/sync-client';
import { startTestServer } from '../testing/test-server';
import { Hub } from './hub';
import { serveSocket } from './socket';

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

describe.each(DRIVERS)('the socket on %s', (driver) => {
  // On Postgres the sockets are on a second node, so every frame has crossed the bus.
  let server, node, client, origin;
  beforeAll(async () => {
    server = await startTestServer({ driver });
    const DATABASE_URL = server.services.settings.databaseUrl;
    node = DATABASE_URL ? await startTestServer({ driver, env: { DATABASE_URL } }) : server;
    client = syncClient(server);
    origin = await node.listen();
  });
  afterAll(async () => {
    if (node !== server) await node.close();
    await server.close();
  });

  async function listen({ token }) {
    const [socket, frames] = [openSocket(origin), []];
    socket.on('message', (text) => frames.push(JSON.parse(text)));
    await once(socket, 'open');
    socket.send(JSON.stringify({ token }));
    const heard = (frame) => eventually(() => expect(frames).toContainEqual(expect.objectContaining(frame)));
    await heard({ type: 'ready' });
    return { socket, frames, heard, updates: () => frames.flatMap(({ update }) => update ?? []) };
  }

  test.each(['{"token":"wrong"}', 'null', 'not JSON'])('closes on the greeting %s', async (greeting) => {
    const socket = openSocket(origin);
    await once(socket, 'open');
    socket.send(greeting);
    expect((await once(socket, 'close'))[0]).toBe(SOCKET_UNAUTHORIZED);
  });

  test('closes when its session ends', async () => {
    const user = await client.signUp();
    const closed = once((await listen(user)).socket, 'close');
    await endSession(server.services, user.id, (await authenticate(server.services, user.token)).sessionId);
    expect((await closed)[0]).toBe(SOCKET_UNAUTHORIZED);
  });

  test('carries small changes without a gap, and points to large ones', async () => {
    const task = newTask();
    const { owner, member, plan } = await client.team([task]);
    const { heard, updates } = await listen(member);
    for (const progress of [1, 2, 3]) await plan.push(owner, [plan.set(task.id, { progress })]);
    await eventually(() => expect(updates().at(-1).tasks).toMatchObject([{ progress: 3 }]));
    expect(updates().map(({ from }) => from)).toEqual([2, ...updates().map(({ cursor }) => cursor.seq)].slice(0, -1));
    expect(JSON.stringify(updates())).not.toContain('stamps');

    await plan.push(owner, [plan.edit({ add: Array.from({ length: 300 }, () => newTask()) })]);
    await heard({ type: 'project', projectId: plan.id });
  });

  test('follows a member in and out of a project', async () => {
    const task = newTask();
    const { owner, plan } = await client.team([task]);
    const guest = await client.signUp(null);
    const [own, { frames, heard, updates }] = [await listen(owner), await listen(guest)];
    await plan.setMember(guest);
    await heard({ type: 'account' });
    await eventually(async () => {
      await plan.push(owner, [plan.set(task.id, { title: 'Shared' })]);
      expect(updates()).not.toEqual([]);
    });

    await plan.setMember(guest, 'left');
    await plan.push(owner, [plan.set(task.id, { title: 'Secret' })]);
    await heard({ type: 'project', projectId: plan.id });
    await eventually(() => expect(JSON.stringify(own.frames)).toContain('Secret'));
    expect(JSON.stringify(frames)).not.toContain('Secret');
  });

  test("tells a user's other devices of a new project", async () => {
    const [user, plan] = [await client.signUp(), client.project()];
    const { heard } = await listen(user);
    await plan.push(user, [plan.create()]);
    await heard({ type: 'account' });
  });

  test('each node catches up with what the other wrote', async () => {
    const task = newTask();
    const { owner, plan } = await client.team([task]);
    const there = { request: node.requestWith(owner.token) };
    const old = plan.set(task.id, { title: 'Old' }, { stamp: 1 });
    await plan.push(there, [plan.set(task.id, { title: 'There' })]);
    await plan.push(owner, [old, plan.set(task.id, { progress: 7 })]);
    await plan.push(there, [plan.set(task.id, { description: 'Too' })]);
    expect(await plan.task(owner, task.id)).toMatchObject({ title: 'There', progress: 7, description: 'Too' });
  });

  test('members on two nodes cannot make a loop together', async () => {
    const pairs = Array.from({ length: 10 }, () => [newTask(), newTask()]);
    const { owner, member, plan } = await client.team(pairs.flat());
    const there = { request: node.requestWith(member.token) };
    const link = (user, from, to) =>
      plan.codes(user, [plan.edit({ addLinks: [{ id: randomUUID(), fromTaskId: from.id, toTaskId: to.id }] })]);
    for (const [a, b] of pairs) {
      const codes = await Promise.all([link(owner, a, b), link(there, b, a)]);
      expect(new Set(codes.flat())).toEqual(new Set([null, 'loop']));
    }
    expect((await plan.push(owner, [])).update).toMatchObject({ cursor: { seq: 12 }, links: { length: 10 } });
  });

  test('a sweep finds what lost notifications would have told', async () => {
    const task = newTask();
    const { owner, member, plan } = await client.team([task]);
    const [deaf, types] = [new Hub(server.services), []];
    const user = await authenticate(server.services, member.token);
    deaf.join({ user, send: (text) => types.push(JSON.parse(text).type), close: (code) => types.push(code) });
    await deaf.idle();
    const changes = [
      () => {},
      () => plan.push(owner, [plan.set(task.id, { progress: 1 })]),
      () => plan.setMember(member, 'left'),
      () => endSession(server.services, user.id, user.sessionId),
    ];
    for (const change of changes) {
      await change();
      await deaf.sweep();
      await deaf.idle();
    }
    expect(types).toEqual(['ready', 'update', 'project', 'account', SOCKET_UNAUTHORIZED]);
  });

  test('drops a device that says nothing, answers no ping, or reads too slowly', async () => {
    const { token } = await client.signUp();
    function connect(greets, fields = {}) {
      const calls = { send: vi.fn(), ping: vi.fn(), close: vi.fn(), terminate: vi.fn() };
      const socket = Object.assign(new EventEmitter(), { OPEN: 1, readyState: 1, bufferedAmount: 0 }, calls, fields);
      serveSocket(socket, new Hub(server.services), server.services);
      if (greets) socket.emit('message', Buffer.from(JSON.stringify({ token })));
      return socket;
    }
    vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval'] });
    try {
      const [silent, dead, slow] = [connect(false), connect(true), connect(true, { bufferedAmount: 1e7 })];
      while (dead.send.mock.calls.length === 0 || slow.terminate.mock.calls.length === 0) {
        await new Promise(setImmediate);
      }
      vi.advanceTimersByTime(30_000);
      expect(silent.close).toHaveBeenCalledWith(SOCKET_UNAUTHORIZED);
      expect(dead.send).toHaveBeenLastCalledWith('{"type":"heartbeat"}');
      expect(dead.terminate).not.toHaveBeenCalled();
      vi.advanceTimersByTime(30_000);
      expect(dead.terminate).toHaveBeenCalled();
      expect(slow.send).not.toHaveBeenCalled();
    } finally {
      vi.useRealTimers();
    }
  });

  test('neither an open socket nor a refused upgrade stalls a shutdown', async () => {
    const { socket } = await listen(await client.signUp());
    const refused = connectTcp(Number(new URL(origin).port), '127.0.0.1');
    refused.write('GET /projects HTTP/1.1\r\nHost: localhost\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n');
    expect(String(await once(refused, 'data'))).toContain('401');
    await Promise.all([once(socket, 'close'), node.restart()]);
  });
});
