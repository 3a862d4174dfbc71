import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArrowBack } from './arrows';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles, useLayout } from './theme';

interface ScreenProps {
  title: string;
  onBack?: () => void;
  children: ReactNode;
}

/** A scrolling page of readable width under its title. */
export function Screen({ title, onBack, children }: ScreenProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const top = insets.top + (useLayout() === 'phone' ? 4 : 32);
  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.column, styles.header]}>
        {onBack && <IconButton icon={ArrowBack} label={t`Back`} tone="text" onPress={onBack} style={styles.back} />}
        <Text role="heading" aria-level={1} variant={onBack ? 'title' : 'display'} style={styles.title}>
          {title}
        </Text>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.fill}
      >
        <View style={[styles.column, styles.body, { paddingBottom: insets.bottom + 32 }]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  screen: { flex: 1, backgroundColor: color.surface },
  column: { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: 20 },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 4 },
  back: { marginStart: -10 },
  title: { flex: 1 },
  // So that an empty state stands in the middle.
  fill: { flexGrow: 1 },
  body: { flexGrow: 1, paddingTop: 12, gap: 28 },
}));
