import type { Attachment } from '../../model/posts';
import { seal } from './cipher';
import { postsOf, type Contents, type SavedPlan } from './contents';
import { frame } from './frames';
import { keyFor, newHeader, type Cost } from './header';

const ROWS_PER_FRAME = 500;
/** Roughly, to weigh rows against files in the progress. */
const ROW_BYTES = 250;

/** Each stage goes from 0 to 1. The listener may throw to stop the work. */
export type OnProgress = (stage: 'key' | 'content', done: number) => void;

export interface Writing {
  passphrase: string;
  /** `RANDOM_BYTES` from a secure source. */
  random: Uint8Array;
  /** Null leaves the file out. */
  readFile: (projectId: string, file: Attachment) => Promise<Uint8Array | null>;
  onProgress?: OnProgress;
  cost?: Cost;
}

const filesOf = (plan: SavedPlan) => postsOf(plan).flatMap((post) => post.attachments);

const weightOf = (plan: SavedPlan) =>
  (plan.tasks.length + plan.links.length + postsOf(plan).length) * ROW_BYTES +
  filesOf(plan).reduce((sum, file) => sum + file.bytes, 0);

async function* framesOf({ maker, plans }: Contents, { readFile, onProgress }: Writing) {
  const total = plans.reduce((sum, plan) => sum + weightOf(plan), 1);
  let done = 0;
  const advance = (bytes: number) => onProgress?.('content', (done += bytes) / total);
  function* inFrames(type: string, all: readonly object[]) {
    for (let at = 0; at < all.length; at += ROWS_PER_FRAME) {
      const rows = all.slice(at, at + ROWS_PER_FRAME);
      yield* frame({ type, rows });
      advance(rows.length * ROW_BYTES);
    }
  }

  advance(0);
  yield* frame({ type: 'backup', ...maker });
  for (const plan of plans) {
    const { tasks, links, comments, chats, ...head } = plan;
    yield* frame({ type: 'project', ...head });
    yield* inFrames('tasks', tasks);
    yield* inFrames('links', links);
    yield* inFrames('comments', comments);
    for (const { messages, ...chat } of chats) {
      yield* frame({ type: 'chat', ...chat });
      yield* inFrames('messages', messages);
    }
    for (const file of filesOf(plan)) {
      const bytes = await readFile(plan.id, file);
      if (bytes) yield* frame({ type: 'file', id: file.id }, bytes);
      advance(file.bytes);
    }
  }
}

/** The encrypted file, in pieces. It holds one attachment in memory at a time. */
export async function* writeBackup(contents: Contents, writing: Writing): AsyncGenerator<Uint8Array> {
  const { passphrase, random, cost, onProgress } = writing;
  const header = newHeader(random, cost);
  const key = await keyFor(header, passphrase, (done) => onProgress?.('key', done));
  yield* seal(key, header, framesOf(contents, writing));
}
