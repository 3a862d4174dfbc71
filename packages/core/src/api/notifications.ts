import * as z from 'zod/mini';
import { id } from '../model/schemas';

export const NOTICE_KINDS = ['invite', 'assignment', 'comment', 'message'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** What a notification or a widget opens. Its fields are flat text, so that they also fit a link. */
export const destination = z.union([
  z.object({ to: z.literal('task'), projectId: id, taskId: id, tab: z.optional(z.literal('comments')) }),
  z.object({ to: z.literal('project'), projectId: id }),
  z.object({ to: z.literal('chat'), conversationId: id }),
  z.object({ to: z.literal('invites') }),
  z.object({ to: z.literal('today') }),
]);

export type Destination = z.infer<typeof destination>;

/** `PUT /me/notifications`: how this session's device wants to be told. */
export interface NoticeSettings {
  language: string;
  kinds: NoticeKind[];
  /** Without one, the device takes its notices itself while it is open. Left out, it stays as it is. */
  pushToken?: string | null;
}

/** A notice in its reader's language. */
export interface WordedNotice {
  id: string;
  kind: NoticeKind;
  title: string;
  body: string;
  destination: Destination;
}

/** The id of the conversation, or of the task whose comments, it leads to. */
export function threadOf(place: Destination): string | null {
  if (place.to === 'chat') return place.conversationId;
  return place.to === 'task' && place.tab === 'comments' ? place.taskId : null;
}
