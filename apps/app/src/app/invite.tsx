export { LazyInviteLinkPage as default } from '@/features/invites/lazy-screens';
