import { useLingui } from '@lingui/react/macro';
import { featureFor } from '@team-gantt/core/chat/operations';
import type { ShownConversation } from '@team-gantt/core/chat/shown';
import type { PostFields } from '@team-gantt/core/model/posts';
import { allows } from '@team-gantt/core/rules/plans';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api } from '@/data/api';
import { useChats } from '@/data/chat';
import { requirePlan, useTier } from '@/data/plan';
import { newId, useUserId } from '@/data/replica';
import { useSync } from '@/data/sync';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { KeyboardSpace } from '@/ui/layers/KeyboardSpace';
import { IS_TOUCH } from '@/ui/metrics';
import { Composer, type SendOutcome } from '../posts/Composer';
import type { Post } from '../posts/post';
import { PostList } from '../posts/PostList';
import { UpgradeBanner } from '../posts/UpgradeBanner';
import { act, tryAction } from './act';
import { ThreadHeader } from './ThreadHeader';
import { useThread } from './use-thread';

const mayPost = (post: PostFields & { id: string }) => requirePlan(featureFor({ name: 'send', args: post }) ?? 'chat');

function Footer({ conversation: { id, projectId, kind, memberIds, closed } }: { conversation: ShownConversation }) {
  const { t } = useLingui();
  const mayWrite = allows(useTier(), 'chat');
  async function send(post: PostFields): Promise<SendOutcome> {
    const args = { ...post, id: newId() };
    if (!(await mayPost(args))) return { sent: false };
    const problem = await tryAction(id, { name: 'send', args });
    return problem ? { sent: false, problem } : { sent: true };
  }
  if (closed || (kind === 'direct' && memberIds.length < 2))
    return (
      <Banner
        inset
        message={closed ? t`You are no longer in this chat.` : t`This person has left the project.`}
        style={styles.banner}
      />
    );
  if (!mayWrite) return <UpgradeBanner feature="chat" message={t`Writing in chats needs Pro.`} />;
  return (
    <Composer threadId={id} projectId={projectId} label={t`Write a message`} autoFocus={!IS_TOUCH} onSend={send} />
  );
}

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
  const retry = useCallback(
    (post: Post) => void mayPost(post).then((may) => (may ? chats?.retry(id, post.id) : null)),
    [chats, id],
  );

  if (!conversation) {
    if (!posts || mayArrive) return <ActivityIndicator aria-label={t`Loading`} style={styles.fill} />;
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
            projectId={conversation.projectId}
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
        <Footer conversation={conversation} />
      </KeyboardSpace>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, banner: { margin: 12 } });
