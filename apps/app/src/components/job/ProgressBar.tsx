import { View } from 'react-native';
import { formatPercent } from '@/i18n/digits';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import type { Progress } from './job';

export function ProgressBar({ label, percent }: Progress) {
  const styles = useStyles();
  return (
    <View style={styles.status}>
      <View style={styles.words}>
        <Text role="status" aria-live="polite" variant="label" numberOfLines={1} style={styles.grow}>
          {label}
        </Text>
        {percent !== null && (
          <Text variant="label" tone="muted">
            {formatPercent(percent)}
          </Text>
        )}
      </View>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent ?? undefined}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent ?? 0}%` }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  status: { width: '100%', marginBottom: 4 },
  words: { flexDirection: 'row', gap: 12, paddingBottom: 8 },
  grow: { flexGrow: 1, flexShrink: 1 },
  track: { height: 4, overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: color.line },
  fill: { height: 4, backgroundColor: color.accent },
}));
