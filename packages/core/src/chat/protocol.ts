/**
 * What a device and the server say about chats. Each conversation is a stream of its own, which only its members can
 * read. A device holds its newest messages, and pages backwards for the rest.
 */
import type { PostFields } from '../model/posts';
import type { OperationResult } from '../sync/protocol';
import type { ChatOperation } from './operations';

export interface Message extends PostFields {
  id: string;
  /** Its place in the conversation, from 1, with no gaps. */
  n: number;
  senderId: string;
  /** When the server took it. */
  createdAt: number;
  /** A deleted message keeps its place, and nothing of its content. */
  deletedAt: number | null;
  /** The server's proof that it sent the rest, for handing it back after a restore. */
  seal?: string;
}

/** How far a device has followed a conversation. */
export interface ChatCursor {
  /** Empty once the device has handed the conversation back to a restored server. */
  epoch: string;
  /** Rises by one with each change. */
  seq: number;
  /** The `n` up to which the user has read. The higher of two always wins. */
  readTo: number;
}

/** As one user sees it. */
export interface Conversation extends ChatCursor {
  id: string;
  projectId: string;
  kind: 'direct' | 'group';
  /** Empty for a direct chat, and for a group that goes by its members' names. */
  name: string;
  memberIds: string[];
  /** Who has left it. */
  formerIds: string[];
  createdAt: number;
  last: Message | null;
  /** Up to `MAX_UNREAD`. */
  unread: number;
  muted: boolean;
  /** Of its `sharedPartOf`. */
  seal?: string;
}

/** What is the same for all its members. */
export const sharedPartOf = ({ id, projectId, kind, name, memberIds, formerIds, createdAt }: Conversation) => ({
  id,
  projectId,
  kind,
  name,
  memberIds,
  formerIds,
  createdAt,
});

export const MAX_UNREAD = 100;

/** `POST /conversations/sync` pushes operations, and pulls each conversation that differs from `known`. */
export interface ChatRequest {
  known: Record<string, ChatCursor>;
  operations: ChatOperation[];
}

export interface ChatUpdate {
  conversation: Conversation;
  /** The messages are the newest few, and replace all that the device holds. Otherwise they are those that changed. */
  fresh: boolean;
  messages: Message[];
}

export interface ChatExchange {
  results: Pick<OperationResult, 'id' | 'refusal'>[];
  updates: ChatUpdate[];
  /** The known conversations that the user can no longer read. */
  gone: string[];
  /** More conversations have changed than one reply holds. */
  more: boolean;
  /** The server has been restored since the device read these, and has done nothing else. Offer them to it. */
  restored?: string[];
}

export const PAGE_MESSAGES = 100;

/** `GET /conversations/{id}/messages?before=N`: up to `PAGE_MESSAGES`, oldest first, as of `(epoch, seq)`. */
export interface MessagePage {
  epoch: string;
  seq: number;
  messages: Message[];
}
