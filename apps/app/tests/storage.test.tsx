import 'fake-indexeddb/auto';
import { openStore as openNative } from '@/platform/storage';
import { openStore as openWeb } from '@/platform/storage.web';
import { fillDisk, freeDisk } from './support/sqlite';

// An open channel would keep the test process alive.
globalThis.BroadcastChannel = class extends BroadcastChannel {
  constructor(name) {
    super(name);
    this.unref();
  }
};

let stores = 0;
const newName = () => `contract-${stores++}`;
const batch = (entries) => new Map(Object.entries(entries));
const everything = async (store) => Object.fromEntries(await store.read(['']));

describe.each([
  ['SQLite', openNative],
  ['IndexedDB', openWeb],
])('the store on %s', (_engine, openStore) => {
  test('reads by prefix, in key order within each prefix', async () => {
    const store = openStore(newName());
    await store.write(
      batch({ 'b/2': '1', 'b/10': '2', 'b/Z': '3', 'b/a': '4', 'b/~': '5', b0: '6', b: '7', 'a/1': '8' }),
    );
    expect([...(await store.read(['b/', 'a/', 'c/'])).values()]).toEqual(['2', '1', '3', '4', '5', '8']);
    expect(await store.keys('b/')).toEqual(['b/10', 'b/2', 'b/Z', 'b/a', 'b/~']);
  });

  test('takes a prefix literally', async () => {
    const store = openStore(newName());
    await store.write(batch({ 'a%1': '', a_1: '', ab1: '', 'A%1': '' }));
    expect([await store.keys('a%'), await store.keys('a_')]).toEqual([['a%1'], ['a_1']]);
  });

  test('gives back any text unchanged', async () => {
    const store = openStore(newName());
    const values = { empty: '', number: '007', quotes: `'"; --`, world: '設計 🗓️ مرحبا', long: 'x'.repeat(1_000_000) };
    await store.write(batch(values));
    expect(await everything(store)).toEqual(values);
  });

  test('replaces and deletes in one write, which outlasts the connection', async () => {
    const name = newName();
    const store = openStore(name);
    await store.write(batch({ a: '1', b: '1' }));
    await store.write(batch({ a: '2', b: null, never: null }));
    expect(await everything(openStore(name))).toEqual({ a: '2' });
    expect(await everything(openStore(newName()))).toEqual({});
  });

  test('writes only while the expectation holds', async () => {
    const store = openStore(newName());
    expect(await store.write(batch({ head: '1', a: 'no' }), { key: 'head', value: '' })).toBe(false);
    expect(await store.write(batch({ head: '1' }), { key: 'head', value: undefined })).toBe(true);
    expect(await store.write(batch({ head: '2', b: 'no' }), { key: 'head', value: undefined })).toBe(false);
    expect(await store.write(batch({ head: '2', c: 'yes' }), { key: 'head', value: '1' })).toBe(true);
    expect(await everything(store)).toEqual({ head: '2', c: 'yes' });
  });

  test('lets one of several racing writes win, and a read sees it whole', async () => {
    const store = openStore(newName());
    const race = (value) => store.write(batch({ head: value, body: value }), { key: 'head', value: undefined });
    const [first, seen, second] = await Promise.all([race('1'), store.read(['head', 'body']), race('2')]);
    expect([first, second]).toEqual([true, false]);
    expect(Object.fromEntries(seen)).toEqual({ head: '1', body: '1' });
  });

  test('keeps nothing of a write that fails midway, and goes on working', async () => {
    const store = openStore(newName());
    await store.write(batch({ a: 'before' }));
    const broken = new Map([
      ['a', 'after'],
      [null, 'has no key'],
    ]);
    await expect(store.write(broken)).rejects.toMatchObject({ failure: 'failed' });
    await store.write(batch({ b: 'later' }));
    expect(await everything(store)).toEqual({ a: 'before', b: 'later' });
  });
});

test('SQLite reports a full disk, and writes again once there is room', async () => {
  const store = openNative(newName());
  const large = batch({ a: 'after', b: 'x'.repeat(100_000) });
  await store.write(batch({ a: 'before' }));
  fillDisk();
  await expect(store.write(large)).rejects.toMatchObject({ failure: 'full' });
  expect(await everything(store)).toEqual({ a: 'before' });
  freeDisk();
  expect(await store.write(large)).toBe(true);
});

test('IndexedDB leaves alone a store that a later release has upgraded', async () => {
  const name = newName();
  const store = openWeb(name);
  await store.write(batch({ a: '1' }));
  await new Promise((resolve) => (indexedDB.open(`team-gantt-${name}`, 2).onsuccess = resolve));
  await expect(store.write(batch({ a: '2' }))).rejects.toMatchObject({ failure: 'newer' });
});
