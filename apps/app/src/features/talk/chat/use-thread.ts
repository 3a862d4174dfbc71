import type { ShownMessage } from '@team-gantt/core/chat/shown';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useChat, useChats } from '@/data/chat';
import { replica } from '@/data/replica';
import type { Post } from '../posts/post';
import { useInView } from '../posts/use-in-view';
import { describeChatFailure } from '../posts/wording';

const posts = new WeakMap<ShownMessage, Post>();

function postOf(message: ShownMessage): Post {
  const { senderId: authorId, deletedAt, refusal } = message;
  const post = posts.get(message) ?? {
    ...message,
    authorId,
    deleted: deletedAt !== null,
    problem: refusal && describeChatFailure(refusal),
  };
  posts.set(message, post);
  return post;
}

/** Keeps a conversation's messages loaded, and marks them as read while the user can see them. */
export function useThread(id: string) {
  const chats = useChats();
  const conversation = useChat(({ list }) => list.find((each) => each.id === id));
  const thread = useChat((all) => all.thread(id));
  useEffect(() => {
    void chats?.open(id);
    return () => chats?.shut(id);
  }, [chats, id]);

  const inView = useInView(
    useMemo(() => ({ conversationId: id }), [id]),
    useIsFocused(),
  );
  const hasUnread = !!conversation?.unread;
  useEffect(() => {
    if (inView && hasUnread) void chats?.markRead(id);
  }, [chats, id, inView, hasUnread, conversation]);

  const [readBefore] = useState(hasUnread ? conversation.readTo : Infinity);
  return {
    conversation,
    posts: useMemo(() => thread?.messages.map(postOf), [thread]),
    hasOlder: !!thread?.hasOlder,
    firstNewId: thread?.messages.find(({ n, senderId }) => n !== null && n > readBefore && senderId !== replica.userId)
      ?.id,
  };
}
