import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { calendarSource } from '@/platform/calendar';
import { goBack } from '@/ui/go-back';
import { ICON } from '@/ui/metrics';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { DeviceCalendars } from './DeviceCalendars';
import { FileCalendars } from './FileCalendars';

export function CalendarAccess() {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <Screen title={t`Calendar access`} onBack={() => goBack('/')}>
      {calendarSource.files ? <FileCalendars files={calendarSource.files} /> : <DeviceCalendars />}
      <View style={styles.privacy}>
        <Lock size={ICON} color={color.muted} />
        <Text variant="caption" tone="muted" style={styles.words}>
          {t`Only you see your events. They never leave this device.`}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ color }) => ({
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.control,
    backgroundColor: color.sunken,
  },
  words: { flex: 1 },
}));
