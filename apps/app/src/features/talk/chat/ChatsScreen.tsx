import { useLingui } from '@lingui/react/macro';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useEffect, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInFirst } from '@/components/SignInFirst';
import { useChat } from '@/data/chat';
import { requirePlan } from '@/data/plan';
import { useSession } from '@/data/session';
import { Button } from '@/ui/Button';
import { sidesOf } from '@/ui/direction';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout } from '@/ui/theme';
import { ChatRow } from './ChatRow';
import { NewChatSheet } from './NewChatSheet';
import { Thread } from './Thread';

/** On phones a thread is a page above the tabs, so that going back works as it does everywhere. */
const pushThread = (id: string) => router.push({ pathname: '/chat', params: { id } });
const select = (id: string | undefined) => router.setParams({ id });

function Chats() {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const phone = useLayout() === 'phone';
  const isFocused = useIsFocused();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const list = useChat((chats) => (chats.ready ? chats.list : undefined));
  const [starting, setStarting] = useState(false);
  const open = phone ? pushThread : select;
  const start = async () => setStarting(await requirePlan('chat'));

  useEffect(() => {
    if (!phone || !id || !isFocused) return;
    select(undefined);
    pushThread(id);
  }, [phone, id, isFocused]);

  const isEmpty = !id && list?.every(({ kind, last }) => kind === 'direct' && !last);
  const invitation = (
    <EmptyState
      icon={MessagesSquare}
      title={isEmpty ? t`No chats yet` : t`Choose a chat`}
      message={t`Talk with one member of a project, or with a group of them.`}
    >
      <Button variant="primary" label={t`Start a chat`} onPress={start} />
    </EmptyState>
  );
  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top, paddingEnd: sidesOf(insets).end }]}>
      <View style={phone ? [styles.fill, { paddingStart: sidesOf(insets).start }] : styles.side}>
        <View style={styles.header}>
          <Text role="heading" aria-level={1} variant={phone ? 'display' : 'title'}>{t`Chats`}</Text>
          <IconButton icon={SquarePen} tone="accent" label={t`New chat`} onPress={start} />
        </View>
        <FlatList
          data={list}
          extraData={id}
          renderItem={({ item }) => (
            <ChatRow conversation={item} selected={item.id === id} onPress={() => open(item.id)} />
          )}
          ListFooterComponent={phone && isEmpty ? invitation : null}
          ListFooterComponentStyle={styles.grow}
          contentContainerStyle={[styles.grow, styles.list]}
        />
      </View>
      {!phone && (
        <View style={styles.fill}>
          {id ? <Thread key={id} id={id} onLeft={() => select(undefined)} /> : list && invitation}
        </View>
      )}
      {starting && <NewChatSheet onStarted={open} onClose={() => setStarting(false)} />}
    </View>
  );
}

export function ChatsScreen() {
  const { t } = useLingui();
  if (useSession((session) => session !== null)) return <Chats />;
  return (
    <Screen title={t`Chats`}>
      <SignInFirst title={t`Talk with your team`} message={t`Sign in to chat with the members of your projects.`} />
    </Screen>
  );
}

const useStyles = makeStyles(({ color }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: color.surface },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  side: { width: '36%', maxWidth: 340, borderEndWidth: 1, borderColor: color.line },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: 20,
    paddingEnd: 12,
  },
  list: { gap: 2, paddingHorizontal: 8, paddingBottom: 8 },
}));
