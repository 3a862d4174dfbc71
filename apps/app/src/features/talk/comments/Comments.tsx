import { useLingui } from '@lingui/react/macro';
import type { PostFields } from '@team-gantt/core/model/posts';
import type { Comment } from '@team-gantt/core/model/records';
import { isOwner } from '@team-gantt/core/rules/access';
import { allows } from '@team-gantt/core/rules/plans';
import { usePathname } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useMemo, useState } from 'react';
import { mutate, reportRefusal } from '@/data/mutate';
import { useTier } from '@/data/plan';
import { describeRefusal } from '@/data/refusals';
import { newId, replica, useReplica, useUserId } from '@/data/replica';
import { EmptyState } from '@/ui/EmptyState';
import { Composer, type SendOutcome } from '../posts/Composer';
import type { Post } from '../posts/post';
import { PostList } from '../posts/PostList';
import { UpgradeBanner } from '../posts/UpgradeBanner';
import { useInView } from '../posts/use-in-view';

const PAGE = 50;
const NONE: readonly Comment[] = [];

/** As one string, which stays the same from edit to edit. */
const unsentCommentIds = () =>
  replica.pending.flatMap(({ name, args }) => (name === 'addComment' ? (args as Comment).id : [])).join(' ');

export function Comments({ projectId, taskId }: { projectId: string; taskId: string }) {
  const { t } = useLingui();
  const userId = useUserId();
  const mayWrite = allows(useTier(), 'comments');
  const project = useReplica((state) => state.project(projectId));
  const comments = useReplica((state) => state.tree(projectId)?.comments.of(taskId) ?? NONE);
  const unsent = useReplica(unsentCommentIds);
  const [from, setFrom] = useState(Math.max(0, comments.length - PAGE));
  useInView(
    useMemo(() => ({ projectId, taskId }), [projectId, taskId]),
    usePathname() === '/',
  );

  const posts = useMemo(
    () =>
      comments.slice(from).map((comment): Post => ({
        ...comment,
        deleted: false,
        state: unsent.includes(comment.id) ? 'sending' : 'sent',
      })),
    [comments, from, unsent],
  );

  async function send(post: PostFields): Promise<SendOutcome> {
    const refusal = await mutate('addComment', { ...post, projectId, taskId, id: newId() });
    return refusal
      ? { sent: false, problem: refusal.code === 'plan' ? undefined : describeRefusal(refusal) }
      : { sent: true };
  }

  const thread =
    comments.length === 0 ? (
      <EmptyState
        icon={MessageSquare}
        title={t`No comments yet`}
        message={t`Questions and decisions written here stay with the task.`}
      />
    ) : (
      <PostList
        named
        label={t`Comments`}
        {...{ projectId, posts }}
        showOlder={from > 0 ? async () => setFrom(Math.max(0, from - PAGE)) : undefined}
        mayDelete={({ authorId }) => authorId === userId || (!!project && isOwner(project, userId))}
        onDelete={({ id }) => void mutate('removeComment', { projectId, id }).then(reportRefusal)}
      />
    );
  return mayWrite ? (
    <Composer threadId={taskId} projectId={projectId} label={t`Write a comment`} onSend={send}>
      {thread}
    </Composer>
  ) : (
    <>
      {thread}
      <UpgradeBanner feature="comments" message={t`Writing comments needs the Starter Pack.`} />
    </>
  );
}
