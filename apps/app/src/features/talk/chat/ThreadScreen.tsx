import { Redirect, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenAccount } from '@/data/replica';
import { goBack } from '@/ui/go-back';
import { makeStyles } from '@/ui/theme';
import { Thread } from './Thread';

const back = () => goBack('/chats');

export function ThreadScreen() {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const isSignedOut = useOpenAccount((account) => account === null);
  if (!id || isSignedOut) return <Redirect href="/chats" />;
  return (
    <View role="main" style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Thread key={id} id={id} onBack={back} onLeft={back} />
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({ screen: { flex: 1, backgroundColor: color.surface } }));
