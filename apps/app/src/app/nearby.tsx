export { NearbyRoute as default } from '@/features/nearby/entries';
