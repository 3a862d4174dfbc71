export { LazyThread as default } from '@/features/talk/lazy-screens';
