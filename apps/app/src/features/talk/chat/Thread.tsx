import { useLingui } from '@lingui/react/macro';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api } from '@/data/api';
import { sendAttachments } from '@/data/attachments/send';
import { useChats } from '@/data/chat';
import { requirePlan } from '@/data/plan';
import { useUserId } from '@/data/replica';
import { useSync } from '@/data/sync';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { KeyboardSpace } from '@/ui/layers/KeyboardSpace';
import { Spinner } from '@/ui/Spinner';
import type { Post } from '../posts/post';
import { PostList } from '../posts/PostList';
import { act } from './act';
import { ChatComposer } from './ChatComposer';
import { ThreadHeader } from './ThreadHeader';
import { useThread } from './use-thread';

interface ThreadProps {
  id: string;
  onBack?: () => void;
  /** The user has left the chat, or has been told that it is not there. */
  onLeft: () => void;
}

export function Thread({ id, onBack, onLeft }: ThreadProps) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const [chats, userId] = [useChats(), useUserId()];
  const { conversation, posts, hasOlder, firstNewId } = useThread(id);
  const mayArrive = useSync(({ busy }) => busy);
  const projectId = conversation?.projectId ?? '';
  const retry = useCallback(
    async (post: Post) => {
      if (!(await requirePlan('chat'))) return;
      await sendAttachments(projectId, post.attachments).catch(() => undefined);
      await chats?.retry(id, post.id);
    },
    [chats, id, projectId],
  );

  if (!conversation) {
    if (!posts || mayArrive) return <Spinner style={styles.fill} />;
    return (
      <EmptyState
        icon={MessagesSquare}
        title={t`This chat is not available`}
        message={t`You have left it, or it has not reached this device yet.`}
      >
        <Button label={t`Back to chats`} onPress={onLeft} />
      </EmptyState>
    );
  }
  const isGroup = conversation.kind === 'group';
  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
      <KeyboardSpace>
        <ThreadHeader {...{ conversation, onBack, onLeft }} />
        <ChatComposer conversation={conversation}>
          {posts?.length === 0 ? (
            <EmptyState
              title={t`No messages yet`}
              message={
                isGroup ? t`Only the members of this group can read it.` : t`Only the two of you can read this chat.`
              }
            />
          ) : (
            <PostList
              label={t`Messages`}
              projectId={projectId}
              posts={posts ?? []}
              named={isGroup}
              firstNewId={firstNewId}
              showOlder={hasOlder && chats ? () => chats.showOlder(id, (path) => api('GET', path)) : undefined}
              mayDelete={({ authorId }) => authorId === userId}
              onDelete={(post) =>
                void (post.state === 'failed'
                  ? chats?.discard(id, post.id)
                  : act(id, { name: 'remove', args: { id: post.id } }))
              }
              onRetry={conversation.closed ? undefined : retry}
            />
          )}
        </ChatComposer>
      </KeyboardSpace>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
