import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useRef, useState, type RefObject } from 'react';
import { Pressable, View } from 'react-native';
import { PostAttachments } from '@/components/attachments/PostAttachments';
import { Avatar } from '@/components/Avatar';
import { formatTime } from '@/i18n/dates';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { CONTROL } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { timeOf, type Post } from './post';
import { PostText } from './PostText';

const AVATAR = 28;

interface PostBubbleProps {
  post: Post;
  projectId: string;
  author: string;
  own: boolean;
  leads: boolean;
  /** Whether other people's posts show who wrote them. */
  named: boolean;
  onMenu: (post: Post, anchor: RefObject<View | null>) => void;
  onRetry?: (post: Post) => void;
}

function Delivery({ state }: Pick<Post, 'state'>) {
  const { t } = useLingui();
  const { color } = useTheme();
  const [Glyph, label] = (
    { sending: [Clock, t`Sending`], sent: [Check, t`Sent`], failed: [CircleAlert, t`Not sent`] } as const
  )[state];
  return (
    <View accessible role="img" aria-label={label}>
      <Glyph size={12} color={state === 'failed' ? color.late : color.muted} />
    </View>
  );
}

export const PostBubble = memo(function PostBubble(props: PostBubbleProps) {
  const { post, projectId, author, own, leads, named, onMenu, onRetry } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const anchor = useRef<View>(null);
  const [pointedAt, setPointedAt] = useState(false);
  const [point, unpoint] = [() => setPointedAt(true), () => setPointedAt(false)];
  const openMenu = post.deleted ? undefined : () => onMenu(post, anchor);
  const original = post.copiedFrom && (post.copiedFrom.name || t`Deleted user`);
  const showsAuthor = named && !own;

  return (
    <View
      role="article"
      aria-label={author}
      onPointerEnter={point}
      onPointerLeave={unpoint}
      style={[styles.post, leads && styles.leading]}
    >
      <View style={[styles.row, own && styles.ownRow]}>
        {showsAuthor && <View style={styles.avatar}>{leads && <Avatar name={author} size={AVATAR} />}</View>}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={openMenu}
          style={[
            styles.bubble,
            own && styles.own,
            post.deleted && styles.deleted,
            post.attachments.length > 0 && styles.withFiles,
          ]}
        >
          {showsAuthor && leads && (
            <Text variant="label" tone="accent" numberOfLines={1}>
              {author}
            </Text>
          )}
          {original !== undefined && (
            <Text variant="caption" tone="muted">
              {t`Restored copy, first written by ${original}`}
            </Text>
          )}
          <PostAttachments
            projectId={projectId}
            attachments={post.attachments}
            onLongPress={openMenu}
            style={styles.files}
          />
          <View style={styles.words}>
            <View style={styles.text}>
              {post.deleted ? (
                <Text tone="muted" style={styles.italic}>{t`Message deleted`}</Text>
              ) : (
                post.body !== '' && <PostText text={post.body} />
              )}
            </View>
            <View style={styles.stamp}>
              <Text variant="tiny" tone="muted">
                {formatTime(timeOf(post))}
              </Text>
              {own && !post.deleted && <Delivery state={post.state} />}
            </View>
          </View>
        </Pressable>
        <View style={[styles.more, !pointedAt && styles.faded]}>
          {openMenu && (
            <IconButton
              ref={anchor}
              small
              icon={Ellipsis}
              label={t`More actions`}
              onPress={openMenu}
              onFocus={point}
              onBlur={unpoint}
            />
          )}
        </View>
      </View>
      {post.state === 'failed' && (
        <View style={styles.failure}>
          <Text role="alert" variant="caption" tone="late" style={styles.text}>
            {post.problem}
          </Text>
          {onRetry && <Button variant="plain" label={t`Retry`} onPress={() => onRetry(post)} />}
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ color }) => ({
  post: { paddingHorizontal: 12, paddingTop: 2 },
  leading: { paddingTop: 10 },
  row: { flexDirection: 'row' },
  ownRow: { flexDirection: 'row-reverse' },
  avatar: { width: AVATAR + 8 },
  bubble: {
    flexShrink: 1,
    maxWidth: 560,
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.sheet,
    backgroundColor: color.chip,
    cursor: 'auto',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  own: { backgroundColor: color.accentTint },
  deleted: { backgroundColor: 'transparent', borderWidth: 1, borderColor: color.line },
  withFiles: { width: 288 },
  files: { width: 'auto', maxWidth: 280, marginHorizontal: -8, marginTop: -3 },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 8 },
  text: { flexShrink: 1, maxWidth: '100%' },
  italic: { fontStyle: 'italic' },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: 3, marginStart: 'auto' },
  // It takes no height, so that short bubbles stay short.
  more: { width: CONTROL, height: 0, alignSelf: 'center', justifyContent: 'center' },
  // VoiceOver passes over what is wholly clear.
  faded: { opacity: 0.02 },
  failure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
}));
