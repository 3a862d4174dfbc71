import { MS_PER_DAY } from '@team-gantt/core/model/day';
import { memoryDevice } from '@team-gantt/core/testing/memory-store';
import pLimit from 'p-limit';
import { expect, test, vi } from 'vitest';
import { downloadFailureOf, uploadFailureOf } from './replies';
import { CACHE_BYTES, Shelf } from './shelf';
import { tidy } from './tidy';
import { Uploader } from './uploader';

const BYTES = new Uint8Array(3);
const settle = () => new Promise((resolve) => setTimeout(resolve));
const states = (shelf) => Object.fromEntries([...shelf.held].map(([key, held]) => [key, held.reason ?? held.state]));

/** Each `open` is a tab, or the app after a restart. */
function newDevice() {
  const [index, files, lock] = [memoryDevice(), new Map(), pLimit(1)];
  const blobs = {
    write: async (key, bytes) => void files.set(key, bytes),
    remove: async (keys) => keys.forEach((key) => files.delete(key)),
  };
  const device = {
    index,
    files,
    now: 0,
    online: true,
    send: vi.fn(async () => null),
    async open() {
      const shelf = new Shelf(
        index.open(),
        blobs,
        () => device.now++,
        () => uploader.wake(),
      );
      const uploader = new Uploader({
        shelf,
        isReady: () => device.online,
        send: device.send,
        aloneAmongTabs: (_name, job) => lock(job),
        pause: async () => {},
        onProgress() {},
      });
      await shelf.reload();
      const add = (key, state = 'queued') => shelf.add(key, BYTES).then(() => shelf.move(key, { state }));
      return { shelf, uploader, add };
    },
  };
  return device;
}

test('a file queued offline goes up after a restart, once however many tabs are open, and a draft stays', async () => {
  const device = newDevice();
  device.online = false;
  const { add } = await device.open();
  await Promise.all([add('p_a'), add('p_draft', 'draft')]);
  const tabs = [await device.open(), await device.open()];
  device.online = true;
  for (const { uploader } of tabs) uploader.wake();
  await settle();
  expect(device.send.mock.calls.map(([key]) => key)).toEqual(['p_a']);
  for (const { shelf } of tabs) expect(states(shelf)).toEqual({ p_draft: 'draft' });
  expect(device.files.size).toBe(2);
});

test('passing trouble is tried again before it is a failure, and a refusal waits for the user', async () => {
  const device = newDevice();
  device.send.mockImplementation(async (key) => (key === 'p_a' ? 'server' : 'quota'));
  const { add } = await device.open();
  await Promise.all([add('p_a'), add('p_b')]);
  await settle();
  expect(device.send).toHaveBeenCalledTimes(4);

  const { shelf, uploader } = await device.open();
  expect(states(shelf)).toEqual({ p_a: 'server', p_b: 'quota' });
  device.send.mockResolvedValue(null);
  await uploader.requeuePassingFailures();
  await settle();
  expect(states(shelf)).toEqual({ p_b: 'quota' });
});

test('going offline leaves an upload queued, and discarding one ends it for good', async () => {
  const device = newDevice();
  device.send.mockImplementation((_key, signal) => new Promise((end) => (signal.onabort = () => end('unreachable'))));
  const { shelf, uploader, add } = await device.open();
  await add('p_a');
  for (const online of [false, true]) {
    await settle();
    expect(states(shelf)).toEqual({ p_a: 'queued' });
    device.online = online;
    uploader.wake();
  }
  await settle();
  await shelf.remove(['p_a']);
  await shelf.move('p_a', { state: 'queued' });
  await settle();
  expect([device.send.mock.calls.length, device.files.size, device.index.entries.size]).toEqual([2, 0, 0]);
});

test('the cache drops its oldest files, and never an unsent one', async () => {
  const device = newDevice();
  const { shelf, add } = await device.open();
  await add('p_draft', 'draft');
  for (let n = 0; n < 300; n++) {
    await shelf.cache(`p_${n}`, { length: (n % 7) * 1024 * 1024 });
    expect([...device.files.values()].reduce((sum, { length }) => sum + length, 0)).toBeLessThan(CACHE_BYTES);
  }
  expect(['p_draft', 'p_1', 'p_250'].map((key) => device.files.has(key))).toEqual([true, false, true]);
  expect(device.index.entries.size).toBe(device.files.size);
});

test('tidying lets go of what nothing refers to', async () => {
  const device = newDevice();
  device.online = false;
  const { shelf, add } = await device.open();
  await Promise.all([
    add('p_used', 'local'),
    add('p_orphan', 'local'),
    add('p_old', 'draft'),
    add('p_unsent'),
    add('gone_a'),
  ]);
  await Promise.all([shelf.cache('p_seen', BYTES), shelf.cache('gone_seen', BYTES)]);
  const state = {
    project: (id) => (id === 'p' ? { deletedAt: null } : undefined),
    tree: () => ({ roots: [{ task: { id: 't' }, children: [] }] }),
    comments: () => [{ attachments: [{ id: 'used' }] }],
  };
  const tidyOn = (day) => tidy(shelf, { state, load: async () => true }, day * MS_PER_DAY, () => true);
  await tidyOn(2);
  expect(Object.keys(states(shelf))).toEqual(['gone_a', 'p_old', 'p_unsent', 'p_used']);
  await tidyOn(31);
  await tidyOn(31);
  expect(states(shelf)).toEqual({ p_used: 'local', p_unsent: 'queued' });
  expect(await shelf.cachedKeys()).toEqual(['p_old', 'p_orphan', 'p_seen']);
});

test("only the server's own answer settles a transfer", () => {
  expect(uploadFailureOf(200, '{"bytes":0}')).toBeNull();
  expect(uploadFailureOf(200, '<h1>Hotel Wi-Fi</h1>')).toBe('unreachable');
  expect(uploadFailureOf(413, '<h1>nginx</h1>')).toBe('too_large');
  expect(uploadFailureOf(413, '{"code":"quota_full"}')).toBe('quota');
  expect(downloadFailureOf(404, '<h1>nginx</h1>')).toBe('unreachable');
  expect(downloadFailureOf(404, '{"code":"not_uploaded"}')).toBe('waiting');
});
