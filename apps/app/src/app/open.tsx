export { OpenLink as default } from '@/features/widgets/OpenLink';
