import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { View } from 'react-native';
import { discardAttachments } from '@/data/attachments/send';
import { nameIn } from '@/data/people';
import { useReplica, useUserId } from '@/data/replica';
import { useToday } from '@/data/today';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS, SHADOW } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { postRows, type Post, type PostRow } from './post';
import { PostActions } from './PostActions';
import { PostBubble } from './PostBubble';
import type { UpwardListHandle } from './upward-list.types';
import { UpwardList } from './UpwardList';
import { describeDay } from './wording';

interface PostListProps {
  label: string;
  projectId: string;
  /** Oldest first. */
  posts: readonly Post[];
  named: boolean;
  /** The first post that the user had not read on arriving. */
  firstNewId?: string;
  /** Absent once the first post is on show. It rejects if the older ones cannot be fetched. */
  showOlder?: () => Promise<void>;
  mayDelete: (post: Post) => boolean;
  onDelete: (post: Post) => void;
  /** It must keep its identity, or every post is drawn again. */
  onRetry?: (post: Post) => void;
}

export function PostList(props: PostListProps) {
  const { label, projectId, posts, named, firstNewId, showOlder, mayDelete, onDelete, onRetry } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const [userId, today] = [useUserId(), useToday()];
  const project = useReplica((state) => state.project(projectId));
  const rows = useMemo(() => postRows(posts), [posts]);
  const older = useAction(() => t`Earlier messages need a connection.`);
  const loadOlder = () => showOlder && older.run('older', showOlder);
  const list = useRef<UpwardListHandle>(null);
  const [atEnd, setAtEnd] = useState(true);
  const [menu, setMenu] = useState<{ key: number; post: Post; anchor: RefObject<View | null> }>();
  const openMenu = useCallback(
    (post: Post, anchor: RefObject<View | null>) => setMenu((last) => ({ key: (last?.key ?? 0) + 1, post, anchor })),
    [],
  );

  const last = posts.at(-1);
  const ownLastId = last?.authorId === userId ? last.id : undefined;
  useEffect(() => {
    if (ownLastId) list.current?.toEnd();
  }, [ownLastId]);

  function remove(post: Post) {
    onDelete(post);
    void discardAttachments(projectId, post.attachments);
  }

  const draw = ({ post, day, leads }: PostRow) => (
    <View>
      {day !== null && (
        <Text role="heading" aria-level={3} variant="caption" tone="muted" style={styles.day}>
          {describeDay(day, today)}
        </Text>
      )}
      {post.id === firstNewId && (
        <View style={styles.news}>
          <View style={styles.rule} />
          <Text variant="tiny" tone="accent">{t`New messages`}</Text>
          <View style={styles.rule} />
        </View>
      )}
      <PostBubble
        {...{ post, projectId, leads, named, onRetry }}
        author={nameIn(project, post.authorId)}
        own={post.authorId === userId}
        onMenu={openMenu}
      />
    </View>
  );
  const header = showOlder ? (
    <View style={styles.older}>
      {older.error && (
        <Text variant="caption" tone="muted">
          {older.error}
        </Text>
      )}
      <Button variant="plain" label={t`Show earlier`} busy={older.busy !== null} onPress={loadOlder} />
    </View>
  ) : null;

  return (
    <View style={styles.list}>
      <UpwardList
        ref={list}
        {...{ label, rows, draw, header }}
        keyOf={({ post }) => post.id}
        onNearTop={() => !older.failed && loadOlder()}
        onAtEnd={setAtEnd}
      />
      {!atEnd && (
        <IconButton
          filled
          icon={ArrowDown}
          label={t`Go to the latest`}
          onPress={() => list.current?.toEnd()}
          style={styles.latest}
        />
      )}
      {menu && (
        <PostActions
          key={menu.key}
          post={menu.post}
          anchor={menu.anchor}
          onDelete={mayDelete(menu.post) ? () => remove(menu.post) : undefined}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  list: { flex: 1 },
  day: { paddingTop: 16, textAlign: 'center', fontWeight: '600' },
  news: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12, paddingTop: 12 },
  rule: { flex: 1, height: 1, backgroundColor: color.accentTint },
  older: { alignItems: 'center', paddingTop: 8 },
  latest: {
    position: 'absolute',
    end: 16,
    bottom: 12,
    borderRadius: RADIUS.round,
    backgroundColor: color.raised,
    boxShadow: SHADOW.floating,
  },
}));
