export { LazyInviteInbox as default } from '@/features/invites/lazy-screens';
export { CrashScreen as ErrorBoundary } from '@/features/status/CrashScreen';
