import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ShownConversation } from '@team-gantt/core/chat/shown';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';
import { chatTitle } from '@/data/chat-title';
import { useReplica } from '@/data/replica';
import { useSync } from '@/data/sync';
import { joinFacts } from '@/i18n/facts';
import { ArrowBack } from '@/ui/arrows';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { act } from './act';
import { ChatAvatar } from './ChatAvatar';
import { GroupSheet } from './GroupSheet';

interface ThreadHeaderProps {
  conversation: ShownConversation;
  onBack?: () => void;
  onLeft: () => void;
}

export function ThreadHeader({ conversation, onBack, onLeft }: ThreadHeaderProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { id, projectId, kind, memberIds, muted, closed } = conversation;
  const project = useReplica((state) => state.project(projectId));
  const online = useSync((sync) => sync.online);
  const [showsGroup, setShowsGroup] = useState(false);
  const title = chatTitle(conversation, project);
  const isGroup = kind === 'group';
  const details = [
    project?.name,
    isGroup && !closed && plural(memberIds.length, { one: '# member', other: '# members' }),
  ];
  // A phone's header has no room for the sentence.
  const offline = onBack ? t`Offline` : t`Offline. Messages will be sent later.`;
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon={ArrowBack} label={t`Back`} tone="text" onPress={onBack} />}
      <ChatAvatar title={title} isGroup={isGroup} size={32} />
      <View style={styles.words}>
        <Text role="heading" aria-level={onBack ? 1 : 2} variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone={online ? 'muted' : 'due'} numberOfLines={1}>
          {online ? joinFacts(details) : offline}
        </Text>
      </View>
      {!closed && (
        <IconButton
          icon={muted ? BellOff : Bell}
          label={muted ? t`Unmute` : t`Mute`}
          onPress={() => act(id, { name: 'mute', args: { muted: !muted } })}
        />
      )}
      {!closed && isGroup && <IconButton icon={Info} label={t`Group details`} onPress={() => setShowsGroup(true)} />}
      {showsGroup && project && (
        <GroupSheet {...{ conversation, project, onLeft }} onClose={() => setShowsGroup(false)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 16,
    paddingEnd: 8,
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  withBack: { paddingStart: 4 },
  words: { flex: 1, paddingHorizontal: 10 },
}));
