import { useLingui } from '@lingui/react/macro';
import type { Store } from '@team-gantt/core/api/billing';
import { StyleSheet } from 'react-native';
import { OutsideLink } from '@/components/OutsideLink';
import { Text } from '@/ui/Text';

const STORE_TERMS: Record<Store, string> = {
  apple: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  google: 'https://play.google.com/about/play-terms/',
};

/** What both stores require beside a subscription's button. The addresses are the publisher's, set at build time. */
export function StoreTerms({ store, price }: { store: Store; price: string }) {
  const { t } = useLingui();
  const terms = (process.env.EXPO_PUBLIC_TERMS_URL as string | undefined) || STORE_TERMS[store];
  const privacy = process.env.EXPO_PUBLIC_PRIVACY_URL as string | undefined;
  return (
    <Text variant="caption" tone="muted" style={styles.terms}>
      {store === 'apple'
        ? t`Pro renews every month at ${price}, charged to your Apple Account, unless you cancel in its settings at least 24 hours before the month ends.`
        : t`Pro renews every month at ${price}, charged to your Google Play account, until you cancel under Subscriptions there.`}{' '}
      <OutsideLink href={terms}>{t`Terms of Use`}</OutsideLink>
      {privacy && ' · '}
      {privacy && <OutsideLink href={privacy}>{t`Privacy Policy`}</OutsideLink>}
    </Text>
  );
}

const styles = StyleSheet.create({ terms: { textAlign: 'center' } });
