import { lazy, Suspense } from 'react';

function lazyScreen(name: 'InviteInbox' | 'InviteLinkPage') {
  const Screen = lazy(async () => ({ default: (await import('./screens'))[name] }));
  return () => (
    <Suspense>
      <Screen />
    </Suspense>
  );
}

export const LazyInviteInbox = lazyScreen('InviteInbox');
export const LazyInviteLinkPage = lazyScreen('InviteLinkPage');
