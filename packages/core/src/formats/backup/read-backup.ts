import * as z from 'zod/mini';
import { LIMITS } from '../../model/limits';
import { id } from '../../model/schemas';
import { CHUNK_BYTES, unseal, type Slices } from './cipher';
import { HEADS, ROWS, type Contents, type SavedPlan } from './contents';
import { unreadable } from './failure';
import { frameAt, type Span } from './frames';
import type { OnProgress } from './write-backup';

export interface Backup extends Contents {
  hasFile: (projectId: string, fileId: string) => boolean;
  /** Decrypts it anew, so the backup must stay readable until the restore has ended. */
  readFile: (projectId: string, fileId: string) => Promise<Uint8Array<ArrayBuffer>>;
}

const anyFrame = z.object({ type: z.string(), rows: z.optional(z.array(z.unknown())) });
const fileFrame = z.object({ id });

/** The cipher has vouched for the value, so one that does not fit is from a release that knows more. */
const parsed = <Schema extends z.ZodMiniType>(schema: Schema, value: unknown): z.output<Schema> =>
  schema.safeParse(value).data ?? unreadable('newer');

/** Each frame belongs to the last project, and messages to its last chat. */
function addFrame(plans: SavedPlan[], files: Map<string, Span>, value: unknown, bytes: Span): void {
  const { type, rows = [] } = parsed(anyFrame, value);
  const all = <Schema extends z.ZodMiniType>(schema: Schema, into: z.output<Schema>[]) => {
    for (const row of rows) into.push(parsed(schema, row));
  };
  const plan = plans.at(-1);
  const chat = plan?.chats.at(-1);
  if (type === 'project')
    plans.push({ ...parsed(HEADS.project, value), tasks: [], links: [], comments: [], chats: [] });
  else if (plan && type === 'tasks') all(ROWS.tasks, plan.tasks);
  else if (plan && type === 'links') all(ROWS.links, plan.links);
  else if (plan && type === 'comments') all(ROWS.comments, plan.comments);
  else if (plan && type === 'chat') plan.chats.push({ ...parsed(HEADS.chat, value), messages: [] });
  else if (chat && type === 'messages') all(ROWS.messages, chat.messages);
  else if (plan && type === 'file' && bytes.end - bytes.start <= LIMITS.attachmentBytes)
    files.set(plan.id + parsed(fileFrame, value).id, bytes);
  else unreadable('newer');
}

/** Checks every byte of the file, and keeps its rows but not its attachments. Throws `UnreadableBackup`. */
export async function readBackup(file: Slices, passphrase: string, onProgress?: OnProgress): Promise<Backup> {
  const content = await unseal(file, passphrase, (done) => onProgress?.('key', done));
  const first = await frameAt(content, 0);
  const maker = parsed(HEADS.backup, first.value);
  const plans: SavedPlan[] = [];
  const files = new Map<string, Span>();
  for (let at = first.bytes.end; at < content.size;) {
    const { value, bytes } = await frameAt(content, at);
    addFrame(plans, files, value, bytes);
    while (at < bytes.end) {
      at = Math.min(at + CHUNK_BYTES, bytes.end);
      await content.verify(at);
      onProgress?.('content', at / content.size);
    }
  }
  return {
    maker,
    plans,
    hasFile: (projectId, fileId) => files.has(projectId + fileId),
    readFile(projectId, fileId) {
      const { start, end } = files.get(projectId + fileId) ?? unreadable('undecryptable');
      return content.read(start, end);
    },
  };
}
