/** Conversations as the entries of a zip: a folder for each, with a transcript in plain text and its files. */
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { Attachment } from '../../model/posts';
import type { SavedPost } from '../backup/contents';
import { uniqueNames } from './file-names';
import type { ZipEntry } from './zip';

export interface Transcript {
  title: string;
  /** A chat has one, without a heading. Comments have one for each task. */
  threads: { heading?: string; posts: readonly SavedPost[] }[];
}

export interface TranscriptWords {
  /** The names of the transcript, without an extension, and of the folder of files. */
  transcript: string;
  files: string;
  /** The lines under a transcript's title. */
  about: string;
  /** Who wrote it and when. */
  byline: (post: SavedPost) => string;
  attached: (path: string) => string;
  missing: (name: string) => string;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const oneLine = (text: string) => text.split(LINE_BREAK).join(' ');

const underlined = (text: string, rule: string) => [oneLine(text), rule.repeat(40)];

/** `readFile` gives null for a file that cannot be had. One file is in memory at a time. */
export async function* transcriptEntries(
  transcripts: readonly Transcript[],
  words: TranscriptWords,
  readFile: (file: Attachment) => Promise<Uint8Array | null>,
): AsyncGenerator<ZipEntry> {
  const folderName = uniqueNames();
  for (const { title, threads } of transcripts) {
    const [folder, ownName, fileName] = [folderName(title), uniqueNames(), uniqueNames()];
    const [transcript, files] = [ownName(`${words.transcript}.txt`), ownName(words.files)];
    const lines = [...underlined(title, '='), words.about];
    for (const { heading, posts } of threads) {
      if (heading !== undefined) lines.push('', '', ...underlined(heading, '-'));
      for (const post of posts) {
        const said = post.body === '' ? [] : post.body.split(LINE_BREAK);
        for (const file of post.attachments) {
          const bytes = await readFile(file);
          const name = fileName(file.name);
          if (bytes) yield { path: [folder, files, name], bytes, isText: false };
          said.push(bytes ? words.attached(`${files}/${name}`) : words.missing(name));
        }
        // Indented, so that no text can pass for another person's byline.
        lines.push('', oneLine(words.byline(post)), said.map((line) => `    ${line}`).join('\r\n'));
      }
    }
    yield { path: [folder, transcript], bytes: utf8ToBytes(`\uFEFF${lines.join('\r\n')}\r\n`), isText: true };
  }
}
