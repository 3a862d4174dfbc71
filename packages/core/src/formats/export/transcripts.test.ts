import { randomBytes } from 'node:crypto';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { transcriptEntries } from './transcripts';
import { zipOf } from './zip';

const WORDS = {
  transcript: 'Transcript',
  files: 'Files',
  about: 'From House',
  byline: ({ authorId }) => authorId,
  attached: (path) => `Attached: ${path}`,
  missing: (name) => `Missing: ${name}`,
};

test('each conversation is a folder with its transcript and files, whatever they are called', async () => {
  const stored = { big: randomBytes(600_000), empty: Buffer.alloc(0) };
  const attachments = [
    { id: 'big', name: '../設計.png' },
    { id: 'empty', name: '../設計.PNG' },
    { id: 'gone', name: 'old.pdf' },
  ];
  const transcripts = [
    { title: 'A/B', threads: [{ posts: [{ authorId: 'Ann', body: 'Look\n\nBob', attachments }] }] },
    { title: 'a/b', threads: [{ heading: 'Roof', posts: [{ authorId: 'Bob', body: 'Done', attachments: [] }] }] },
  ];
  const pieces = [];
  for await (const piece of zipOf(transcriptEntries(transcripts, WORDS, async ({ id }) => stored[id] ?? null)))
    pieces.push(piece);
  const files = unzipSync(Buffer.concat(pieces));

  expect(Object.keys(files)).toEqual([
    'A_B/Files/_設計.png',
    'A_B/Files/_設計 (2).PNG',
    'A_B/Transcript.txt',
    'a_b (2)/Transcript.txt',
  ]);
  expect(stored.big.equals(files['A_B/Files/_設計.png'])).toBe(true);
  const linesOf = (name) => new TextDecoder().decode(files[name]).split('\r\n');
  expect(linesOf('A_B/Transcript.txt').slice(2)).toEqual([
    'From House',
    '',
    'Ann',
    '    Look',
    '    ',
    '    Bob',
    '    Attached: Files/_設計.png',
    '    Attached: Files/_設計 (2).PNG',
    '    Missing: old.pdf',
    '',
  ]);
  expect(linesOf('a_b (2)/Transcript.txt')).toEqual(expect.arrayContaining(['a/b', 'Roof', 'Bob', '    Done']));
});
