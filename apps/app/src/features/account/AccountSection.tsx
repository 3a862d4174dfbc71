import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { accountKey, useSession } from '@/data/session';
import { requireSignIn } from '@/data/sign-in';
import { homeServer } from '@/platform/home-server';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ListSection } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useScreens } from './use-screens';

export function AccountSection() {
  const { t } = useLingui();
  const session = useSession();
  const { screens, failed, retry } = useScreens(session !== null || homeServer.changeable);
  return (
    <ListSection title={t`Account`}>
      <View style={styles.profile}>
        {session && <Avatar name={session.displayName} size={48} />}
        <View style={styles.words}>
          <Text variant="heading">{session?.displayName ?? t`Plan with your team`}</Text>
          <Text tone="muted">{session?.email ?? t`Sync your devices and share projects.`}</Text>
        </View>
        {!session && <Button variant="primary" label={t`Sign in`} onPress={() => requireSignIn()} />}
      </View>
      {screens && homeServer.changeable && <screens.ServerRow />}
      {screens && session && <screens.AccountSettings key={accountKey(session)} session={session} />}
      {failed && session && (
        <Banner
          inset
          tone="warning"
          message={t`Account settings need a connection.`}
          action={{ label: t`Try again`, onPress: retry }}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
});
