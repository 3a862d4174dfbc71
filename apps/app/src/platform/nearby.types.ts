import type { Offer } from '@team-gantt/core/nearby/offer';
import type { Peer } from '@team-gantt/core/nearby/peers';
import type { Receiver, Receiving } from '@team-gantt/core/nearby/receive';
import type { Sending } from '@team-gantt/core/nearby/send';

export type NetworkStatus = 'starting' | 'on' | 'denied' | 'failed';

export type OnStatus = (status: NetworkStatus) => void;

export interface LocalNetwork {
  /** What the system calls this device, for a user without an account. */
  deviceName: string | null;
  /** Reports the devices that have Nearby open. Returns how to stop. */
  find(onPeers: (peers: Peer[]) => void, onStatus: OnStatus): () => void;
  /** Returns how to withdraw the offer. */
  send(peer: Peer, offer: Offer, report: (state: Sending) => void): () => void;
  /** Makes this device discoverable under `id` until it stops listening. */
  receive(name: string | null, onState: (state: Receiving) => void, onStatus: OnStatus): Receiver & { id: string };
}
