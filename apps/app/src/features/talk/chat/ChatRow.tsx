import { plural, t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { MAX_UNREAD } from '@team-gantt/core/chat/protocol';
import type { ShownConversation } from '@team-gantt/core/chat/shown';
import type { PostFields } from '@team-gantt/core/model/posts';
import type { Project } from '@team-gantt/core/model/records';
import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';
import { ProjectDot } from '@/components/ProjectDot';
import { chatTitle } from '@/data/chat-title';
import { nameIn } from '@/data/people';
import { replica, useReplica } from '@/data/replica';
import { useToday } from '@/data/today';
import { webProps } from '@/ui/keys';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { isBlank, useDraft } from '../posts/drafts';
import { describeWhen } from '../posts/wording';
import { ChatAvatar } from './ChatAvatar';

const gistOf = ({ body, attachments }: PostFields) =>
  body.slice(0, 200).replace(/\s+/g, ' ') || attachments.map(({ name }) => name).join(', ');

function previewOf(
  { last, kind, failed }: ShownConversation,
  project: Project | undefined,
  draft: PostFields | null,
): string {
  if (failed > 0) return plural(failed, { one: '# message not sent', other: '# messages not sent' });
  const text = gistOf(draft ?? last ?? { body: '', attachments: [] });
  if (draft) return t`Draft: ${text}`;
  if (!last) return t`No messages yet`;
  if (last.deletedAt !== null) return t`Message deleted`;
  if (last.senderId === replica.userId) return t`You: ${text}`;
  const name = nameIn(project, last.senderId);
  return kind === 'group' ? t`${name}: ${text}` : text;
}

interface ChatRowProps {
  conversation: ShownConversation;
  selected: boolean;
  onPress: () => void;
}

export function ChatRow({ conversation, selected, onPress }: ChatRowProps) {
  const { i18n } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const { id, projectId, kind, last, unread, muted, failed } = conversation;
  const project = useReplica((state) => state.project(projectId));
  const [draft, today] = [useDraft(id), useToday()];
  // The other person sees a direct chat only once something is said in it.
  if (kind === 'direct' && !last && !selected && isBlank(draft)) return null;

  const title = chatTitle(conversation, project);
  const preview = previewOf(conversation, project, selected || isBlank(draft) ? null : draft);
  const when = last && describeWhen(last.createdAt, today);
  const count = unread < MAX_UNREAD ? i18n.number(unread) : `${i18n.number(MAX_UNREAD - 1)}+`;
  const label = [
    title,
    project?.name,
    unread > 0 && plural(unread, { one: '# unread', other: '# unread' }),
    muted && t`Muted`,
    preview,
    when,
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      {...webProps({ 'aria-current': selected })}
      accessibilityState={{ selected }}
      filled={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <ChatAvatar title={title} isGroup={kind === 'group'} size={40} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {muted && <BellOff size={13} color={color.muted} />}
          <Text variant="caption" tone={unread > 0 && !muted ? 'accent' : 'muted'} style={styles.end}>
            {when}
          </Text>
        </View>
        {project?.name ? (
          <View style={styles.line}>
            <ProjectDot color={project.color} />
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.title}>
              {project.name}
            </Text>
          </View>
        ) : null}
        <View style={styles.line}>
          <Text
            variant="label"
            tone={failed > 0 ? 'late' : unread > 0 ? 'text' : 'muted'}
            numberOfLines={1}
            style={[styles.title, styles.preview]}
          >
            {preview}
          </Text>
          {unread > 0 && (
            <View style={[styles.end, styles.count, muted && styles.mutedCount]}>
              <Text variant="tiny" tone={muted ? 'text' : 'onAccent'}>
                {count}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  selected: { backgroundColor: color.accentTint },
  words: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  preview: { fontWeight: '400' },
  end: { marginStart: 'auto', flexShrink: 0 },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: color.accent,
  },
  mutedCount: { backgroundColor: color.chip },
}));
