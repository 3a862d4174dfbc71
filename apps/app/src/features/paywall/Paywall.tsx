import { useLingui } from '@lingui/react/macro';
import { FEATURE_TIERS, includes, PRODUCTS, type Product } from '@team-gantt/core/rules/plans';
import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTier, type PaywallRequest } from '@/data/plan';
import { billing, checkServer, watchServer } from '@/data/server';
import { useSession } from '@/data/session';
import { phoneStore } from '@/platform/purchases';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { PlanTable } from './PlanTable';
import { StoreTerms } from './StoreTerms';
import { usePrices } from './use-prices';
import { useUnlock } from './use-unlock';
import { describeFeatures } from './wording';

export default function Paywall({ request }: { request: PaywallRequest }) {
  const { feature } = request;
  const { t } = useLingui();
  const tier = useTier();
  const hasAccount = useSession((session) => session !== null);
  const paid = useSyncExternalStore(watchServer, billing) === 'store';
  const store = paid ? phoneStore?.name : undefined;
  const { prices, loading, retry } = usePrices(store !== undefined);
  const { run, busy, note } = useUnlock(request);
  const suggested = feature ? FEATURE_TIERS[feature] : 'pro';
  const lacking = PRODUCTS.filter((product) => !includes(tier, product));
  const offers = lacking.filter((product) => !paid || prices[product]);

  useEffect(() => void checkServer().catch(() => undefined), []);

  function labelOf(product: Product) {
    const price = prices[product];
    if (!price) return product === 'pro' ? t`Unlock Pro monthly` : t`Unlock Starter Pack`;
    return product === 'pro' ? t`Subscribe to Pro for ${price} a month` : t`Buy Starter Pack for ${price}`;
  }

  const footer = (
    <View style={styles.actions}>
      {note && <Banner inset {...note} />}
      {loading && <Spinner />}
      {store && !loading && offers.length < lacking.length && (
        <Banner
          inset
          tone="warning"
          message={t`The store’s prices could not be loaded.`}
          action={{ label: t`Try again`, onPress: retry }}
        />
      )}
      <View style={styles.offers}>
        {offers.map((product) => (
          <Button
            key={product}
            label={labelOf(product)}
            variant={product === suggested ? 'primary' : 'outline'}
            busy={busy === product}
            onPress={() => run(product)}
            style={styles.offer}
          />
        ))}
      </View>
      {store && prices.pro && offers.includes('pro') && <StoreTerms store={store} price={prices.pro} />}
      <Button
        variant={paid && !store ? 'outline' : 'quiet'}
        label={t`Restore purchases`}
        busy={busy === 'restore'}
        onPress={() => run('restore')}
      />
    </View>
  );

  const invitation = tier === 'pro' ? t`You have everything.` : t`Make room for every plan.`;
  const freeTerms = hasAccount
    ? t`There is no charge. An upgrade unlocks at once, for your account.`
    : t`There is no charge. An upgrade unlocks at once, on this device.`;
  const paidTerms = store
    ? t`A plan belongs to your account, and works on all your devices.`
    : t`Buy a plan in the Team Gantt phone app, signed in to the same account. It then works here too.`;
  return (
    <Sheet title={t({ message: 'Upgrade', context: 'title' })} onClose={() => request.close()} footer={footer}>
      <View style={styles.intro}>
        <Text variant="title">{request.reason ?? (feature ? describeFeatures()[feature].reason : invitation)}</Text>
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
