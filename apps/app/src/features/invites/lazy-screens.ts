import { deferredPart } from '@/ui/deferred';

const load = () => import('./screens');

export const LazyInviteInbox = deferredPart(load, 'InviteInbox');
export const LazyInviteLinkPage = deferredPart(load, 'InviteLinkPage');
