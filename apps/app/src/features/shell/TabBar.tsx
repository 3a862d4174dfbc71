import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useChat } from '@/data/chat';
import { useSync } from '@/data/sync';
import { localDigits } from '@/i18n/digits';
import { sidesOf } from '@/ui/direction';
import type { Icon } from '@/ui/icon';
import { webProps } from '@/ui/keys';
import { mirrored } from '@/ui/Mirror';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const Gantt = mirrored(ChartNoAxesGantt);

interface TabProps {
  /** Its route. */
  name: string;
  title: string;
  icon: Icon;
  badge?: number;
  /** Says what the badge counts. */
  badgeLabel?: string;
}

interface TabBarProps {
  current: string | undefined;
  onSelect: (name: string) => void;
}

const Tab = memo(function Tab(props: TabProps & Pick<TabBarProps, 'onSelect'> & { focused: boolean }) {
  const { name, title, icon: Glyph, badge = 0, focused } = props;
  const styles = useStyles();
  const { color } = useTheme();
  const rail = useLayout() !== 'phone';
  const tone = focused ? 'accent' : 'muted';
  return (
    <Touchable
      aria-label={badge > 0 ? props.badgeLabel : title}
      accessibilityState={{ selected: focused }}
      {...webProps({ 'aria-current': focused ? 'page' : undefined })}
      filled={focused}
      onPress={() => props.onSelect(name)}
      style={[styles.tab, rail ? styles.railTab : styles.bottomTab, rail && focused && styles.current]}
    >
      <View>
        <Glyph color={color[tone]} size={rail ? 20 : 22} />
        {badge > 0 && (
          <View style={styles.badge}>
            <Text variant="tiny" tone="onAccent" allowFontScaling={false}>
              {localDigits(badge)}
            </Text>
          </View>
        )}
      </View>
      <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Touchable>
  );
});

/** Tabs along the bottom on phones, and a rail down the side on wider screens. */
export const TabBar = memo(function TabBar({ current, onSelect }: TabBarProps) {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const invites = useSync((sync) => sync.pendingInvites);
  const chats = useChat(({ list }) => list.filter(({ unread, muted }) => unread > 0 && !muted).length) ?? 0;
  const tabs: TabProps[] = [
    { name: 'index', title: t`Planner`, icon: Gantt },
    {
      name: 'chats',
      title: t`Chats`,
      icon: MessageCircle,
      badge: chats,
      badgeLabel: chats > 0 ? plural(chats, { one: 'Chats, # unread', other: 'Chats, # unread' }) : undefined,
    },
    {
      name: 'invites',
      title: t`Invites`,
      icon: Inbox,
      badge: invites,
      badgeLabel: invites > 0 ? plural(invites, { one: 'Invites, # waiting', other: 'Invites, # waiting' }) : undefined,
    },
    { name: 'my-page', title: t`My Page`, icon: CircleUser },
  ];
  const frame =
    useLayout() === 'phone'
      ? [styles.bottom, { paddingBottom: insets.bottom }]
      : [styles.rail, { paddingTop: insets.top + 10, paddingStart: sidesOf(insets).start + 4 }];
  return (
    <View role="navigation" style={frame}>
      {tabs.map((tab) => (
        <Tab key={tab.name} {...tab} focused={tab.name === current} onSelect={onSelect} />
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ color }) => ({
  rail: { gap: 4, paddingEnd: 4, borderEndWidth: 1, borderColor: color.line, backgroundColor: color.sunken },
  bottom: { flexDirection: 'row', borderTopWidth: 1, borderColor: color.line, backgroundColor: color.surface },
  tab: { minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
  railTab: { width: 56, borderRadius: RADIUS.card },
  bottomTab: { flex: 1, paddingTop: 2 },
  badge: {
    position: 'absolute',
    top: -4,
    start: 14,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.round,
    backgroundColor: color.accent,
  },
  current: { backgroundColor: color.accentTint },
}));
