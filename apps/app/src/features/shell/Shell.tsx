import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Tabs } from 'expo-router/js-tabs';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ColorValue } from 'react-native';
import { useChat } from '@/data/chat';
import { useSync } from '@/data/sync';
import type { Icon } from '@/ui/icon';
import { mirrored } from '@/ui/Mirror';
import { useLayout, useTheme } from '@/ui/theme';
import { TabBar } from './TabBar';

const Gantt = mirrored(ChartNoAxesGantt);

const tab = (title: string, Glyph: Icon) => ({
  title,
  tabBarIcon: ({ color, size }: { color: ColorValue; size: number }) => <Glyph color={color as string} size={size} />,
});

export function Shell() {
  const { t } = useLingui();
  const { color } = useTheme();
  const tabBarPosition = useLayout() === 'phone' ? 'bottom' : 'left';
  const invites = useSync((sync) => sync.pendingInvites);
  const waiting = invites > 0 && {
    tabBarBadge: invites,
    tabBarAccessibilityLabel: plural(invites, { one: 'Invites, # waiting', other: 'Invites, # waiting' }),
  };
  const chats = useChat(({ list }) => list.filter(({ unread, muted }) => unread > 0 && !muted).length) ?? 0;
  const unread = chats > 0 && {
    tabBarBadge: chats,
    tabBarAccessibilityLabel: plural(chats, { one: 'Chats, # unread', other: 'Chats, # unread' }),
  };
  return (
    <Tabs
      // The navigator draws three times for each change of tab, with new insets each time.
      tabBar={({ insets: _, ...props }) => <TabBar {...props} />}
      detachInactiveScreens
      screenOptions={{ headerShown: false, tabBarPosition, sceneStyle: { backgroundColor: color.surface } }}
    >
      <Tabs.Screen name="index" options={tab(t`Planner`, Gantt)} />
      <Tabs.Screen name="chats" options={{ ...tab(t`Chats`, MessageCircle), ...unread }} />
      <Tabs.Screen name="invites" options={{ ...tab(t`Invites`, Inbox), ...waiting }} />
      <Tabs.Screen name="my-page" options={tab(t`My Page`, CircleUser)} />
    </Tabs>
  );
}
