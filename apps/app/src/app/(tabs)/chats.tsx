export { LazyChats as default } from '@/features/talk/lazy-screens';
export { CrashScreen as ErrorBoundary } from '@/features/status/CrashScreen';
