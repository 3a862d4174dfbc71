import { useLingui } from '@lingui/react/macro';
import { allows, FEATURE_TIERS, TIERS, type Product } from '@team-gantt/core/rules/plans';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { notify } from '@/data/notices';
import { currentTier, entitlements, useTier, type PaywallRequest } from '@/data/plan';
import { billing, checkServer, watchServer } from '@/data/server';
import { useSession } from '@/data/session';
import { requireSignIn } from '@/data/sign-in';
import { TIER_NAMES } from '@/i18n/tiers';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { PlanTable } from './PlanTable';
import { describeFailure, describeFeatures } from './wording';

type Action = Product | 'restore';

export default function Paywall({ request }: { request: PaywallRequest }) {
  const { feature } = request;
  const { t } = useLingui();
  const tier = useTier();
  const [busy, setBusy] = useState<Action | null>(null);
  const [note, setNote] = useState<{ message: string; tone: 'info' | 'error' } | null>(null);
  const suggested = feature ? FEATURE_TIERS[feature] : 'pro';
  const hasAccount = useSession((session) => session !== null);
  const paid = useSyncExternalStore(watchServer, billing) === 'store';
  const offers = paid ? [] : (TIERS.slice(TIERS.indexOf(tier) + 1) as Product[]);

  useEffect(() => void checkServer().catch(() => undefined), []);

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
    if (busy || ((paid || hasAccount) && !(await requireSignIn()))) return;
    setBusy(action);
    setNote(null);
    try {
      await (action === 'restore' ? entitlements.restore() : entitlements.purchase(action));
      conclude();
    } catch (error) {
      setNote({ tone: 'error', message: describeFailure(error) });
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
  const freeTerms = hasAccount
    ? t`There is no charge. An upgrade unlocks at once, for your account.`
    : t`There is no charge. An upgrade unlocks at once, on this device.`;
  const paidTerms = t`Upgrades on this server are paid, and cannot be bought in this version of the app. Whoever runs the server can add one to your account, and Restore purchases then brings it here.`;
  return (
    <Sheet title={t`Upgrade`} onClose={() => request.close()} footer={footer}>
      <View style={styles.intro}>
        <Text variant="title">{feature ? describeFeatures()[feature].reason : invitation}</Text>
        <Text tone="muted">{paid ? paidTerms : freeTerms}</Text>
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
