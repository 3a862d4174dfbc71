import { useLingui } from '@lingui/react/macro';
import type { ShownConversation } from '@team-gantt/core/chat/shown';
import type { PostFields } from '@team-gantt/core/model/posts';
import { allows } from '@team-gantt/core/rules/plans';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTier } from '@/data/plan';
import { newId } from '@/data/replica';
import { Banner } from '@/ui/Banner';
import { IS_TOUCH } from '@/ui/metrics';
import { Composer, type SendOutcome } from '../posts/Composer';
import { UpgradeBanner } from '../posts/UpgradeBanner';
import { tryAction } from './act';

interface ChatComposerProps {
  conversation: ShownConversation;
  /** The messages. */
  children: ReactNode;
}

/** The composer, or why the user cannot write here. */
export function ChatComposer({
  conversation: { id, projectId, kind, memberIds, closed },
  children,
}: ChatComposerProps) {
  const { t } = useLingui();
  const mayWrite = allows(useTier(), 'chat');
  const isOver = closed || (kind === 'direct' && memberIds.length < 2);
  async function send(post: PostFields): Promise<SendOutcome> {
    const problem = await tryAction(id, { name: 'send', args: { ...post, id: newId() } });
    return problem ? { sent: false, problem } : { sent: true };
  }
  if (mayWrite && !isOver)
    return (
      <Composer threadId={id} projectId={projectId} label={t`Write a message`} autoFocus={!IS_TOUCH} onSend={send}>
        {children}
      </Composer>
    );
  return (
    <>
      {children}
      {isOver ? (
        <Banner
          inset
          message={closed ? t`You are no longer in this chat.` : t`This person has left the project.`}
          style={styles.banner}
        />
      ) : (
        <UpgradeBanner feature="chat" message={t`Writing in chats needs Pro.`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { margin: 12 } });
