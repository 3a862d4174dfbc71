// One chunk for both: what two lazy chunks share would be loaded with the first screen.
export { NearbyScreen } from './receive/NearbyScreen';
export { ShareSheet } from './send/ShareSheet';
