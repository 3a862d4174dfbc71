import { useLingui } from '@lingui/react/macro';
import type { PlanWarning } from '@team-gantt/core/formats/plan/warnings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Section } from './Section';
import { describeWarning } from './wording';

const PLACES_SHOWN = 3;

export function Warnings({ warnings }: { warnings: PlanWarning[] }) {
  const { t, i18n } = useLingui();
  const { color } = useTheme();
  if (warnings.length === 0) return null;
  return (
    <Section title={t`Check before importing`}>
      {warnings.map((warning) => {
        const { summary, places } = describeWarning(i18n, warning, PLACES_SHOWN);
        return (
          <View key={warning.code} style={styles.row}>
            <View style={styles.icon}>
              <TriangleAlert size={14} color={color.due} />
            </View>
            <View style={styles.words}>
              <Text variant="label" style={styles.summary}>
                {summary}
              </Text>
              <Text variant="caption" tone="muted">
                {places.join(' · ')}
              </Text>
            </View>
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingTop: 8 },
  icon: { paddingTop: 2 },
  words: { flex: 1, gap: 2 },
  summary: { fontWeight: '400' },
});
