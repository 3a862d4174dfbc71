/** Phones only: finding devices and being found, by Bonjour on iOS and NSD on Android. */
import { peerOf, SERVICE_TYPE, type Peer, type Service } from '@team-gantt/core/nearby/peers';
import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';
import Zeroconf from 'react-native-zeroconf';
import type { OnStatus } from './nearby.types';

const IS_IOS = Platform.OS === 'ios';
const PUBLISH_MS = 6000;
const DISCARD_PORT = 9;

/** Bonjour's codes for a missing configuration and for a denial by policy. */
const DENIED = /-72008|-65570/;
/** The library's other errors concern a single device that could not be resolved. */
const FAILED = /Starting service discovery failed|Exception During (Scan|Register)/;

const zeroconf = new Zeroconf();
const published = new Set<string>();

// Android cannot withdraw a service until it is registered, so one that is no longer wanted by then goes now.
zeroconf.on('published', ({ name }) => published.has(name) || zeroconf.unpublishService(name));

function watchErrors(onStatus: OnStatus): () => void {
  const onError = ({ message }: Error) => {
    if (DENIED.test(message)) onStatus('denied');
    else if (FAILED.test(message)) onStatus('failed');
  };
  zeroconf.on('error', onError);
  return () => zeroconf.off('error', onError);
}

/**
 * Returns how to withdraw the service. iOS has no call that tells whether local network access is denied, and the
 * library reports no failed registration on Android, so both show as a service that is not published in time.
 */
export function publish(id: string, port: number, record: Record<string, string>, onStatus: OnStatus): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    // The app is inactive while iOS asks for the permission.
    const giveUp = () => (AppState.currentState === 'inactive' ? wait() : onStatus(IS_IOS ? 'denied' : 'failed'));
    timer = setTimeout(giveUp, PUBLISH_MS);
  };
  const onPublished = ({ name }: Service) => {
    if (name !== id) return;
    clearTimeout(timer);
    onStatus('on');
  };
  const stopWatching = watchErrors(onStatus);
  zeroconf.on('published', onPublished);
  published.add(id);
  wait();
  zeroconf.publishService(SERVICE_TYPE, 'tcp', 'local.', id, port, record);
  return () => {
    if (!published.delete(id)) return;
    clearTimeout(timer);
    stopWatching();
    zeroconf.off('published', onPublished);
    zeroconf.unpublishService(id);
  };
}

export function find(onPeers: (peers: Peer[]) => void, onStatus: OnStatus): () => void {
  const onUpdate = () => onPeers(Object.values(zeroconf.getServices()).flatMap((service) => peerOf(service) ?? []));
  zeroconf.on('update', onUpdate);
  // A denied search is merely silent, so iOS also publishes a nameless service that no sender lists.
  const stopChecking = IS_IOS ? publish(randomUUID(), DISCARD_PORT, {}, onStatus) : watchErrors(onStatus);
  if (!IS_IOS) onStatus('on');
  zeroconf.scan(SERVICE_TYPE, 'tcp', 'local.');
  return () => {
    stopChecking();
    zeroconf.off('update', onUpdate);
    zeroconf.stop();
  };
}
