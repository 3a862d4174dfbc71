import { useLingui } from '@lingui/react/macro';
import { allows, FEATURE_TIERS, TIERS, type Feature, type Tier } from '@team-gantt/core/rules/plans';
import Check from 'lucide-react-native/icons/check';
import Endless from 'lucide-react-native/icons/infinity';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { TIER_NAMES } from '@/i18n/tiers';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { describeFeatures } from './wording';

const FEATURES = Object.keys(FEATURE_TIERS) as Feature[];

interface PlanTableProps {
  current: Tier;
  suggested: Tier;
  /** The row to stress. */
  wanted: Feature | null;
}

export function PlanTable({ current, suggested, wanted }: PlanTableProps) {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const words = describeFeatures();
  const terms = { free: t`Always`, starter: t`One time`, pro: t`Monthly` };

  function renderValue(feature: Feature, tier: Tier) {
    const { limit } = words[feature];
    const included = allows(tier, feature);
    if (limit !== undefined) {
      // The word is too long for the column in many languages.
      return included ? (
        <View accessible role="img" aria-label={t`Unlimited`}>
          <Endless size={20} color={color.accent} />
        </View>
      ) : (
        <Text variant="caption" tone="muted">
          {i18n.number(limit)}
        </Text>
      );
    }
    return (
      <View accessible role="img" aria-label={included ? t`Included` : t`Not included`}>
        {included ? (
          <Check size={18} strokeWidth={2.5} color={color.accent} />
        ) : (
          <Minus size={14} color={color.arrow} />
        )}
      </View>
    );
  }

  return (
    // A tab stop, so that the keyboard can scroll to all of it on a short screen.
    <View role="table" aria-label={t({ message: 'Plans', comment: 'Price plans' })} tabIndex={0}>
      <View role="row" style={styles.row}>
        <View role="cell" style={styles.name} />
        {TIERS.map((tier) => (
          <View
            key={tier}
            role="columnheader"
            style={[styles.cell, tier === 'starter' && styles.wide, styles.head, tier === suggested && styles.lit]}
          >
            <Text variant="label" tone={tier === suggested ? 'accent' : 'text'} style={[styles.centred, styles.bold]}>
              {t(TIER_NAMES[tier])}
            </Text>
            <Text variant="caption" tone="muted" style={styles.centred}>
              {tier === current ? t`Your plan` : terms[tier]}
            </Text>
          </View>
        ))}
      </View>
      {FEATURES.map((feature) => (
        <View key={feature} role="row" style={[styles.row, styles.ruled]}>
          <View role="rowheader" style={styles.name}>
            <Text
              variant="label"
              tone={feature === wanted ? 'accent' : 'text'}
              style={feature === wanted ? styles.bold : styles.regular}
            >
              {words[feature].name}
            </Text>
          </View>
          {TIERS.map((tier) => (
            <View
              key={tier}
              role="cell"
              style={[
                styles.cell,
                tier === 'starter' && styles.wide,
                tier === suggested && styles.lit,
                feature === FEATURES.at(-1) && styles.foot,
              ]}
            >
              {renderValue(feature, tier)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: color.line },
  name: { flex: 1.7, justifyContent: 'center', paddingVertical: 4 },
  wide: { flex: 1.25 },
  cell: { flex: 0.9, minHeight: 32, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  head: {
    paddingVertical: 8,
    justifyContent: 'flex-end',
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  foot: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
  lit: { backgroundColor: color.accentTint },
  // A long word breaks rather than run into the next column.
  centred: { maxWidth: '100%', textAlign: 'center' },
  bold: { fontWeight: '600' },
  regular: { fontWeight: '400' },
}));
