import { useLingui } from '@lingui/react/macro';
import { allows, FEATURE_TIERS, TIERS, type Product } from '@team-gantt/core/rules/plans';
import { failureOf } from '@team-gantt/core/sync/key-value';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { notify } from '@/data/notices';
import { currentTier, entitlements, useTier, type PaywallRequest } from '@/data/plan';
import { TIER_NAMES } from '@/i18n/tiers';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { PlanTable } from './PlanTable';
import { describeFeatures } from './wording';

type Action = Product | 'restore';

export default function Paywall({ request }: { request: PaywallRequest }) {
  const { feature } = request;
  const { t } = useLingui();
  const tier = useTier();
  const [busy, setBusy] = useState<Action | null>(null);
  const [note, setNote] = useState<{ message: string; tone: 'info' | 'error' } | null>(null);
  const suggested = feature ? FEATURE_TIERS[feature] : 'pro';
  const offers = TIERS.slice(TIERS.indexOf(tier) + 1) as Product[];

  function conclude() {
    const held = currentTier();
    const plan = t(TIER_NAMES[held]);
    const unlocked = t`${plan} is unlocked.`;
    if (feature ? allows(held, feature) : held !== tier) {
      if (!feature) notify({ text: unlocked });
      request.close();
    } else setNote({ tone: 'info', message: held === tier ? t`There are no other purchases to restore.` : unlocked });
  }

  async function run(action: Action) {
    if (busy) return;
    setBusy(action);
    setNote(null);
    try {
      await (action === 'restore' ? entitlements.restore() : entitlements.purchase(action));
      conclude();
    } catch (error) {
      const message =
        failureOf(error) === 'full'
          ? t`Nothing was unlocked, because this device’s storage is full. Free some space and try again.`
          : t`That did not go through, and nothing was unlocked. Try again.`;
      setNote({ tone: 'error', message });
    }
    setBusy(null);
  }

  const labels = { starter: t`Unlock Starter Pack`, pro: t`Unlock Pro monthly` };
  const footer = (
    <View style={styles.actions}>
      {note && <Banner inset {...note} />}
      <View style={styles.offers}>
        {offers.map((product) => (
          <Button
            key={product}
            label={labels[product]}
            variant={product === suggested ? 'primary' : 'outline'}
            busy={busy === product}
            onPress={() => run(product)}
            style={styles.offer}
          />
        ))}
      </View>
      <Button variant="quiet" label={t`Restore purchases`} busy={busy === 'restore'} onPress={() => run('restore')} />
    </View>
  );

  const invitation = tier === 'pro' ? t`You have everything.` : t`Make room for every plan.`;
  return (
    <Sheet title={t`Upgrade`} onClose={() => request.close()} footer={footer}>
      <View style={styles.intro}>
        <Text variant="title">{feature ? describeFeatures()[feature].reason : invitation}</Text>
        <Text tone="muted">{t`There is no charge. An upgrade unlocks at once, on this device.`}</Text>
      </View>
      <PlanTable current={tier} suggested={suggested} wanted={feature} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 4 },
  actions: { flex: 1, gap: 8, paddingTop: 4 },
  offers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  offer: { flexGrow: 1, flexBasis: 200, minHeight: 44 },
});
