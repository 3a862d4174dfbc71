import { titleOf } from '@team-gantt/core/nearby/offer';
import type { Receiver, Receiving } from '@team-gantt/core/nearby/receive';
import { useCallback, useEffect, useRef, useState } from 'react';
import { notifyOfShare, withdrawShareNotice } from '@/data/notifications/share';
import { useSession } from '@/data/session';
import { tick } from '@/platform/haptics';
import type { LocalNetwork, OnStatus } from '@/platform/nearby.types';
import { useOnNetwork } from '../use-on-network';

function announce(state: Receiving): void {
  if (state.step === 'ended' && state.offer) void withdrawShareNotice(state.offer.id);
  if (state.step !== 'offered') return;
  const { offer } = state;
  tick();
  void notifyOfShare({ offerId: offer.id, senderName: offer.senderName, title: titleOf(offer) });
}

/** Discoverable while mounted and in front. A sender who is connected already may go on when the app is left. */
export function useReceiver(network: LocalNetwork) {
  const name = useSession((session) => session?.displayName) || network.deviceName;
  const [id, setId] = useState('');
  const [state, setState] = useState<Receiving | null>(null);
  const serving = useRef<Receiver | null>(null);

  const start = useCallback(
    (onStatus: OnStatus) => {
      const onState = (next: Receiving) => {
        // The screen has room for one sender, and an earlier receiver may still hold one.
        if (serving.current && serving.current !== receiver) {
          if (next.step !== 'ended') next.decline();
          return;
        }
        serving.current = next.step === 'ended' ? null : receiver;
        announce(next);
        setState(next);
      };
      const receiver = network.receive(name, onState, onStatus);
      setId(receiver.id);
      return () => (serving.current === receiver ? receiver.stopListening() : receiver.close());
    },
    [network, name],
  );
  const { status, retry } = useOnNetwork(start);
  useEffect(() => () => serving.current?.close(), []);

  return { device: { id, name }, state, status, retry };
}
