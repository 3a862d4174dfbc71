import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contentsOf, opened, sealed, slicesOf } from '../../testing/backups';
import { addProject, nextId, openReplica } from '../../testing/projects';
import { CHUNK_BYTES, seal, SEALED_BYTES, unseal } from './cipher';
import { HEADER_BYTES, isLongEnough, keyFor, newHeader } from './header';

async function withFile(length) {
  const replica = await openReplica();
  const { Launch, Design } = addProject(replica, { name: 'Launch', tasks: [{ title: 'Design' }] });
  const [file, lost] = [1, 2].map(() => ({ id: nextId(), name: 'a.bin', mime: 'application/zip', bytes: length }));
  replica.mutate('addComment', {
    projectId: Launch,
    id: nextId(),
    taskId: Design,
    body: '',
    attachments: [file, lost],
  });
  const bytes = randomBytes(length);
  const contents = contentsOf(replica);
  return { Launch, file, lost, bytes, contents, backup: await sealed(contents, { files: { [file.id]: bytes } }) };
}

const problemOf = (bytes, passphrase = undefined) =>
  opened(bytes, passphrase).then(
    () => 'opened',
    (error) => error.problem,
  );

const changed = (bytes, at, value = bytes[at] ^ 1) => Buffer.from(bytes).fill(value, at, at + 1);

test('rows and files come back, and nothing can be read without the key', async () => {
  const { Launch, file, lost, bytes, contents, backup } = await withFile(2.5 * CHUNK_BYTES);
  const read = await opened(backup);
  expect(read).toMatchObject(contents);
  expect(bytes.equals(await read.readFile(Launch, file.id))).toBe(true);
  expect(read.hasFile(Launch, lost.id)).toBe(false);
  expect(backup.includes('Design') || backup.includes(bytes.subarray(0, 16))).toBe(false);
  expect(await problemOf(backup, 'correct horsf')).toBe('undecryptable');
});

test.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 2 * CHUNK_BYTES])(
  '%i bytes come back',
  async (length) => {
    const bytes = randomBytes(length);
    const header = newHeader(randomBytes(32), { logN: 1, r: 1, p: 1 });
    const pieces = [];
    for await (const piece of seal(await keyFor(header, 'x'), header, [bytes.subarray(0, 7), bytes.subarray(7)]))
      pieces.push(piece);
    const content = await unseal(slicesOf(Buffer.concat(pieces)), 'x');
    expect(bytes.equals(await content.read(0, content.size))).toBe(true);
  },
);

test('a change is noticed anywhere, also amid a file that the restore would not read', async () => {
  const { backup } = await withFile(3 * CHUNK_BYTES + 1000);
  const chunkAt = (n) => HEADER_BYTES + n * SEALED_BYTES;
  const chunk = (n) => backup.subarray(chunkAt(n), chunkAt(n + 1));
  const ordered = (...order) => Buffer.concat([backup.subarray(0, HEADER_BYTES), ...order.map(chunk)]);
  expect(await problemOf(ordered(0, 1, 2, 3))).toBe('opened');
  const damaged = [
    ...[0, 1, 2, 3].map((n) => changed(backup, chunkAt(n) + 100)),
    ...[HEADER_BYTES - 1, HEADER_BYTES, HEADER_BYTES + 5, chunkAt(1), chunkAt(3), -1].map((end) =>
      backup.subarray(0, end),
    ),
    Buffer.concat([backup, Buffer.of(0)]),
    ordered(0, 2, 1, 3),
    ordered(0, 1, 3),
    ordered(0, 1, 1, 2, 3),
  ];
  for (const bytes of damaged) expect(await problemOf(bytes)).toBe('undecryptable');
});

test('no changed byte or cut of a small backup opens', async () => {
  const { backup } = await withFile(10);
  for (let at = 0; at < HEADER_BYTES; at++)
    expect(await problemOf(changed(backup, at))).toMatch(/^(not_backup|undecryptable)$/);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 9, max: backup.length - 1 }), async (at) => {
      expect(await problemOf(changed(backup, at))).toBe('undecryptable');
      expect(await problemOf(backup.subarray(0, at))).toBe('undecryptable');
    }),
    { seed: 5 },
  );
});

test('another file, a later format and a header that asks for too much are told without any work', async () => {
  const { backup } = await withFile(10);
  expect(await problemOf(Buffer.alloc(0))).toBe('not_backup');
  expect(await problemOf(Buffer.from('title,start,end'))).toBe('not_backup');
  expect(await problemOf(changed(backup, 8, 2))).toBe('newer');
  for (const cost of [
    { logN: 22, r: 1, p: 1 },
    { logN: 255, r: 8, p: 1 },
    { logN: 15, r: 8, p: 33 },
  ])
    expect(() => keyFor(newHeader(randomBytes(32), cost), 'x')).toThrow('undecryptable');
});

test('a passphrase is the same however the keyboard composed it, and is counted in characters', async () => {
  const backup = await sealed(contentsOf(await openReplica()), { passphrase: 'caf\u00E9 １２３４ “it’s”—' });
  expect(await problemOf(backup, `cafe\u0301 1234 "it's"--`)).toBe('opened');
  expect(['1234567', '😀'.repeat(7), 'e\u0301'.repeat(7), '12345678'].map(isLongEnough)).toEqual([
    false,
    false,
    false,
    true,
  ]);
});
