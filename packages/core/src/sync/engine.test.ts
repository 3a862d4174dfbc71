// The engine's timing and its handling of failures. What it and the real server agree on is tested with that server.
import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { NO_ENTITLEMENT } from '../rules/plans';
import { memoryDevice } from '../testing/memory-store';
import { addProject, nextId } from '../testing/projects';
import { splitText } from './batch';
import { SyncEngine } from './engine';
import { Replica } from './replica';

const UNREACHABLE = { status: 0, code: 'unreachable' };
const ACCOUNT = {
  cursor: { epoch: 'e', seq: 0, at: 0 },
  views: [],
  projects: [],
  entitlement: NO_ENTITLEMENT,
  pendingInvites: 0,
};
const accept = ({ operations }) => operations.map(({ id }) => ({ id, refusal: null, stamp: 1 }));

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

const USER = nextId();

async function openAccount(device) {
  const replica = new Replica({ tierOf: () => 'pro', now: Date.now, newId: nextId });
  await replica.open(device.open(), USER);
  return replica;
}

async function setUp() {
  const device = memoryDevice();
  const replica = await openAccount(device);
  const line = {
    requests: [],
    sockets: [],
    status: null,
    answer: async (path, body) =>
      path === '/sync' ? { ...ACCOUNT, results: accept(body) } : { results: accept(body), update: null },
  };
  const engine = new SyncEngine({
    replica,
    onStatus: (status) => (line.status = status),
    clock: {
      now: Date.now,
      random: () => 1,
      after(ms, run) {
        const timer = setTimeout(run, ms);
        return () => clearTimeout(timer);
      },
    },
    transport: {
      request(_method, path, body, timeoutMs) {
        line.requests.push({ path, body, timeoutMs, at: Date.now() });
        return line.answer(path, body);
      },
      connect(onFrame, onClose) {
        line.sockets.push({ onFrame, onClose });
        return () => undefined;
      },
    },
  });
  const accountTimes = () => line.requests.filter(({ path }) => path === '/sync').map(({ at }) => at);
  return { device, replica, line, engine, accountTimes };
}

it('keeps the queue through a restart, and sends nothing without a network', async () => {
  const { device, replica, line } = await setUp();
  addProject(replica, { name: 'Plan', tasks: [{ title: 'A' }] });
  await vi.advanceTimersByTimeAsync(120_000);
  await replica.compact();
  expect(line.requests).toEqual([]);
  const restarted = await openAccount(device);
  expect(restarted.unsent).toBe(1);
  expect(restarted.state.taskCount(restarted.state.projects()[0].id)).toBe(1);
});

it('gives a request 8 seconds, backs off while it fails, and tries at once when the network returns', async () => {
  const { line, engine, accountTimes } = await setUp();
  const { answer } = line;
  line.answer = () => Promise.reject(UNREACHABLE);
  engine.setConnected(true);
  await vi.advanceTimersByTimeAsync(50_000);
  expect(line.requests[0].timeoutMs).toBe(8000);
  expect(accountTimes()).toEqual([0, 1000, 3000, 7000, 15_000, 31_000, 47_000]);
  expect(line.status.online).toBe(false);

  line.answer = answer;
  engine.setConnected(true);
  await vi.advanceTimersByTimeAsync(0);
  expect(line.status).toEqual({ online: true, busy: false, outdated: false });
  expect(accountTimes().at(-1)).toBe(50_000);
});

it('polls every 60 seconds only while the socket is down', async () => {
  const { line, engine, accountTimes } = await setUp();
  engine.setConnected(true);
  await vi.advanceTimersByTimeAsync(130_000);
  expect(accountTimes()).toEqual([0, 60_000, 120_000]);

  engine.setConnected(true);
  line.sockets.at(-1).onFrame({ type: 'ready' });
  await vi.advanceTimersByTimeAsync(0);
  line.requests.length = 0;
  for (let beats = 0; beats < 10; beats++) {
    await vi.advanceTimersByTimeAsync(25_000);
    line.sockets.at(-1).onFrame({ type: 'heartbeat' });
  }
  expect(line.requests).toEqual([]);

  const opened = line.sockets.length;
  await vi.advanceTimersByTimeAsync(52_000);
  expect(line.sockets).toHaveLength(opened + 1);
  expect(accountTimes()).toHaveLength(1);
});

it('parks the one operation that the server cannot take, and sends those behind it', async () => {
  const { replica, line, engine } = await setUp();
  const ids = addProject(replica, { name: 'Plan', tasks: [{ title: 'A' }] });
  for (const title of ['Poison', 'Fine'])
    replica.mutate('editTasks', { projectId: ids.Plan, update: [{ id: ids.A, fields: { title } }] });
  await replica.saved();
  const { answer } = line;
  line.answer = (path, body) =>
    JSON.stringify(body).includes('Poison') ? Promise.reject({ status: 400 }) : answer(path, body);
  engine.setConnected(true);
  await vi.advanceTimersByTimeAsync(0);
  expect(replica.unsent).toBe(0);
  expect(replica.notSent.map(({ operation }) => operation.about.task)).toEqual(['Poison']);
});

it.each([
  [{ status: 401, code: 'unauthorized' }, 1, 0],
  [{ status: 403, code: 'forbidden_host' }, 1, 0],
  [{ status: 403, code: 'not_member' }, 0, 1],
])('after %o has %i projects and %i edits not sent', async (failure, projects, notSent) => {
  const { device, replica, line, engine } = await setUp();
  const { Plan } = addProject(replica, { name: 'Plan', tasks: [{ title: 'A' }] });
  const { answer } = line;
  line.answer = (path, body) => (path.includes(Plan) ? Promise.reject(failure) : answer(path, body));
  engine.setConnected(true);
  await vi.advanceTimersByTimeAsync(10_000);
  for (const each of [replica, await openAccount(device)]) {
    expect([each.state.projects().length, each.unsent, each.notSent.length]).toEqual([projects, projects, notSent]);
  }
});

it('sends an edit that was made while a retry was under way', async () => {
  const { replica, line, engine } = await setUp();
  const { answer } = line;
  line.answer = () => Promise.reject(UNREACHABLE);
  engine.setConnected(true);
  await vi.advanceTimersByTimeAsync(0);
  line.answer = (path, body) => new Promise((resolve) => setTimeout(() => resolve(answer(path, body)), 1000));
  line.sockets[0].onFrame({ type: 'ready' });
  await vi.advanceTimersByTimeAsync(500);
  addProject(replica, { name: 'Plan' });
  await vi.advanceTimersByTimeAsync(10_000);
  expect(replica.outbox).toEqual([]);
});

it('writes nothing of a reply that arrives after it was stopped', async () => {
  const { device, replica, line, engine } = await setUp();
  addProject(replica, { name: 'Plan' });
  const { answer } = line;
  line.answer = (path, body) => new Promise((resolve) => setTimeout(() => resolve(answer(path, body)), 1000));
  engine.setConnected(true);
  await vi.advanceTimersByTimeAsync(500);
  engine.stop();
  const before = new Map(device.entries);
  await vi.advanceTimersByTimeAsync(120_000);
  expect(line.requests.length).toBeGreaterThan(0);
  expect(device.entries).toEqual(before);
});

it('splits text into parts that are each well formed', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), fc.integer({ min: 2, max: 9 }), (text, size) => {
    const parts = splitText(text, size);
    expect(parts.join('')).toBe(text);
    expect(parts.every((part) => part.length <= size && part.isWellFormed())).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
