import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { FREE_LIMITS } from '@team-gantt/core/rules/plans';
import { View } from 'react-native';
import { showPaywall, useTier } from '@/data/plan';
import { TIER_NAMES } from '@/i18n/tiers';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { SubscriptionStatus } from './SubscriptionStatus';

export function PlanCard() {
  const { t } = useLingui();
  const styles = useStyles();
  const tier = useTier();
  const projects = plural(FREE_LIMITS.projects, { one: '# project', other: '# projects' });
  const tasks = plural(FREE_LIMITS.tasks, { one: '# task', other: '# tasks' });
  const includes = {
    free: t`${projects} and ${tasks}`,
    starter: t`Unlimited projects and tasks, sharing and comments`,
    pro: t`Everything that Team Gantt can do`,
  };
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Text variant="label" tone="accent">
          {t({ message: 'Your plan', comment: 'Price plan' })}
        </Text>
        <Text variant="title">{t(TIER_NAMES[tier])}</Text>
        <Text tone="muted">{includes[tier]}</Text>
        <SubscriptionStatus />
      </View>
      {tier !== 'pro' && <Button variant="primary" label={t`Upgrade`} onPress={() => showPaywall(null)} />}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: 20,
    borderRadius: RADIUS.card,
    backgroundColor: color.accentTint,
  },
  words: { flex: 1, gap: 2 },
}));
