/** What comments and chat messages have in common. */
import * as z from 'zod/mini';
import { LIMITS } from './limits';
import { id, instant, name, problem, text } from './schemas';

const pixels = z.optional(z.int().check(z.gte(1), z.lte(100_000)));

/** What a post says about one of its files. The bytes travel apart, and may arrive later. */
export const attachment = z.object({
  id,
  name: name(LIMITS.fileName),
  mime: z.string().check(z.regex(/^[\w.+-]{1,100}\/[\w.+-]{1,100}$/)),
  bytes: z.int().check(z.gte(0), z.lte(LIMITS.attachmentBytes)),
  /** Of an image, so that its room is known before it loads. */
  width: pixels,
  height: pixels,
});

/** Marks a post that a restore brought back in the restorer's name: who first wrote it, and when. */
const copiedFrom = z.object({ name: text(LIMITS.displayName), at: instant });

export const postFields = z.object({
  body: text(LIMITS.post),
  attachments: z.array(attachment).check(z.maxLength(LIMITS.attachmentsPerPost, problem('too_long'))),
  copiedFrom: z.optional(copiedFrom),
});

export const saysSomething = z.refine<PostFields>(
  ({ body, attachments }) => body.trim() !== '' || attachments.length > 0,
  { ...problem('required'), path: ['body'] },
);

export type Attachment = z.infer<typeof attachment>;
export type CopiedFrom = z.infer<typeof copiedFrom>;
export type PostFields = z.infer<typeof postFields>;

/** What is left of a deleted post. */
export const BLANK_POST: PostFields = { body: '', attachments: [] };
