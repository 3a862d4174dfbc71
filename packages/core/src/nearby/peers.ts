/** How a receiver describes itself in DNS-SD, and how a sender reads that. */
import type { Address } from './tcp';

export const SERVICE_TYPE = 'teamgantt';

/** A TXT entry holds 255 bytes with its key. */
const NAME_BYTES = 240;

export interface Peer extends Address {
  /** The service's name, which is random and new each time. */
  id: string;
  /** As its user states it. */
  name: string | null;
}

/** A resolved service, as react-native-zeroconf gives it. */
export interface Service {
  name: string;
  port?: number;
  addresses?: readonly string[];
  txt?: Record<string, string | undefined>;
}

/** Shown beside a device's name on both screens, since many are only called "iPhone". */
export const tagOf = (id: string): string => id.slice(0, 4).toUpperCase();

/** The name is percent-encoded, because iOS reads TXT values as ASCII. */
export function receiverRecord(name: string | null): Record<string, string> {
  let encoded = '';
  for (const character of (name ?? '').replace(/\p{Surrogate}/gu, '')) {
    const next = encoded + encodeURIComponent(character);
    if (next.length > NAME_BYTES) break;
    encoded = next;
  }
  return { takes: 'offers', ...(encoded && { name: encoded }) };
}

function decoded(text = ''): string | null {
  try {
    return decodeURIComponent(text).trim() || null;
  } catch {
    return null;
  }
}

/** Null for a service that takes no offers, or has no address to use. */
export function peerOf({ name: id, port, addresses = [], txt }: Service): Peer | null {
  // iOS gives a link-local IPv6 address without the interface that it needs.
  const usable = addresses.filter((address) => !/^fe80:[^%]*$/i.test(address));
  const host = usable.find((address) => !address.includes(':')) ?? usable[0];
  return txt?.takes === 'offers' && host && port ? { id, name: decoded(txt.name), host, port } : null;
}
