export { LazyInviteInbox as default } from '@/features/invites/lazy-screens';
