import { useLingui } from '@lingui/react/macro';
import type { BillingReply, Store } from '@team-gantt/core/api/billing';
import { OutsideLink } from '@/components/OutsideLink';
import { useTier } from '@/data/plan';
import { useServerData } from '@/data/server-data';
import { formatDate } from '@/i18n/dates';
import { Text } from '@/ui/Text';

const MANAGE_AT: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** When a bought Pro renews or ends, and where to change that. */
export function SubscriptionStatus() {
  const { t } = useLingui();
  const { data } = useServerData<BillingReply>(useTier() === 'pro' ? '/entitlements/billing' : null);
  if (!data?.subscription) return null;
  const { store, paidUntil, renews } = data.subscription;
  const date = formatDate(paidUntil);
  return (
    <Text tone="muted">
      {renews ? t`Renews on ${date}.` : t`Ends on ${date}.`}{' '}
      <OutsideLink href={MANAGE_AT[store]}>{t`Manage subscription`}</OutsideLink>
    </Text>
  );
}
