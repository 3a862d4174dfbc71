export { LazyChats as default } from '@/features/talk/lazy-screens';
