import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '@/i18n/facts';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import type { Review } from './review';
import { Section } from './Section';
import { describeExtras, describeWarning } from './wording/describe';

const PLACES_SHOWN = 3;

interface WarningsProps {
  review: Review;
  /** The file's working week, in words, if the destination has another. */
  lostWeek: string | null;
}

/** Everything that is assumed, changed or left out. */
export function Warnings({ review: { plan, warnings }, lostWeek }: WarningsProps) {
  const { t, i18n } = useLingui();
  const { color } = useTheme();
  const notes = warnings.map((warning) => describeWarning(i18n, warning, PLACES_SHOWN));
  if (lostWeek)
    notes.push({ summary: t`The project keeps its own working week, and not the file’s.`, places: [lostWeek] });
  if (plan.extras?.length) notes.push(describeExtras(i18n, plan.extras));
  if (notes.length === 0) return null;
  return (
    <Section title={t`Check before importing`}>
      {notes.map(({ summary, places }) => (
        <View key={summary} style={styles.row}>
          <View style={styles.icon}>
            <TriangleAlert size={14} color={color.due} />
          </View>
          <View style={styles.words}>
            <Text variant="label" style={styles.summary}>
              {summary}
            </Text>
            <Text variant="caption" tone="muted">
              {joinFacts(places)}
            </Text>
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingTop: 8 },
  icon: { paddingTop: 2 },
  words: { flex: 1, gap: 2 },
  summary: { fontWeight: '400' },
});
