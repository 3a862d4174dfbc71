import { useLingui } from '@lingui/react/macro';
import type { BillingReply, Store } from '@team-gantt/core/api/billing';
import { OutsideLink } from '@/components/OutsideLink';
import { useTier } from '@/data/plan';
import { useServerData } from '@/data/server-data';
import { formatLocale } from '@/i18n/dates';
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
  const date = new Date(paidUntil).toLocaleDateString(formatLocale(), { dateStyle: 'long', calendar: 'gregory' });
  return (
    <Text tone="muted">
      {renews ? t`Renews on ${date}.` : t`Ends on ${date}.`}{' '}
      <OutsideLink href={MANAGE_AT[store]}>{t`Manage subscription`}</OutsideLink>
    </Text>
  );
}
