import { lazy, Suspense } from 'react';
import { usePaywall } from '@/data/plan';

const Paywall = lazy(() => import('./Paywall'));

export function PaywallHost() {
  const request = usePaywall();
  return <Suspense>{request && <Paywall request={request} />}</Suspense>;
}
