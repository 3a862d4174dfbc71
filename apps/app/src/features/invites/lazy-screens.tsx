import { Suspense } from 'react';
import { deferred } from '@/ui/deferred';

function lazyScreen(name: 'InviteInbox' | 'InviteLinkPage') {
  const Screen = deferred(async () => ({ default: (await import('./screens'))[name] }));
  return () => (
    <Suspense>
      <Screen />
    </Suspense>
  );
}

export const LazyInviteInbox = lazyScreen('InviteInbox');
export const LazyInviteLinkPage = lazyScreen('InviteLinkPage');
