import { Suspense } from 'react';
import { usePaywall } from '@/data/plan';
import { deferred } from '@/ui/deferred';

const Paywall = deferred(() => import('./Paywall'));

export function PaywallHost() {
  const request = usePaywall();
  return <Suspense>{request && <Paywall key={request.feature} request={request} />}</Suspense>;
}
