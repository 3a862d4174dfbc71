import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';

/** A small heading over a hairline, with a note at its end. */
export function Section({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title}>
      <View style={styles.head}>
        <Text role="heading" aria-level={3} variant="label" style={styles.title}>
          {title}
        </Text>
        {note && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingBottom: 8,
    marginBottom: 4,
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  title: { fontWeight: '600' },
}));
