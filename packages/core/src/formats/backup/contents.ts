/** What a backup holds. Its rows extend the records' own schemas, so a field that those gain is kept here too. */
import * as z from 'zod/mini';
import { CHAT_ARGS } from '../../chat/operations';
import { LIMITS } from '../../model/limits';
import { postFields, saysSomething } from '../../model/posts';
import { id, instant, text } from '../../model/schemas';
import { newLink } from '../../mutations/links';
import { savedProject } from '../../mutations/restore';
import { savedTask } from '../../mutations/restore-tasks';

const savedPost = z.extend(postFields, { id, authorId: id, createdAt: instant });

export const ROWS = {
  tasks: savedTask,
  links: newLink,
  comments: z.extend(savedPost, { taskId: id }).check(saysSomething),
  messages: savedPost.check(saysSomething),
};

export const HEADS = {
  /** The address is empty for a backup made without an account. */
  backup: z.object({ createdAt: instant, userId: id, email: z.string() }),
  project: z.object({
    id,
    ownerId: id,
    fields: savedProject,
    /** By user id. They mark copies, and grant nothing. */
    names: z.record(id, text(LIMITS.displayName)),
  }),
  chat: z.extend(z.omit(CHAT_ARGS.create, { projectId: true, memberIds: true }), { id, memberIds: z.array(id) }),
};

export type SavedPost = z.infer<typeof savedPost>;
export type SavedComment = z.infer<typeof ROWS.comments>;
export type Maker = z.infer<typeof HEADS.backup>;

export interface SavedChat extends z.infer<typeof HEADS.chat> {
  messages: SavedPost[];
}

export interface SavedPlan extends z.infer<typeof HEADS.project> {
  /** In display order. */
  tasks: z.infer<typeof ROWS.tasks>[];
  links: z.infer<typeof ROWS.links>[];
  comments: SavedComment[];
  chats: SavedChat[];
}

export interface Contents {
  maker: Maker;
  plans: SavedPlan[];
}

export const postsOf = ({ comments, chats }: Pick<SavedPlan, 'comments' | 'chats'>): SavedPost[] => [
  ...comments,
  ...chats.flatMap((chat) => chat.messages),
];
