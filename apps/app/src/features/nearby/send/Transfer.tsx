import { useLingui } from '@lingui/react/macro';
import type { Offer } from '@team-gantt/core/nearby/offer';
import type { Peer } from '@team-gantt/core/nearby/peers';
import type { Sending } from '@team-gantt/core/nearby/send';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { closeShare } from '@/data/sharing';
import { tick } from '@/platform/haptics';
import type { LocalNetwork } from '@/platform/nearby.types';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Spinner } from '@/ui/Spinner';
import { Code } from '../Code';
import { describeEnding, nameOfDevice } from '../wording';

interface TransferProps {
  network: LocalNetwork;
  peer: Peer;
  offer: Offer;
  onBack: () => void;
}

/** One offer to one device. Leaving withdraws it. */
export function Transfer({ network, peer, offer, onBack }: TransferProps) {
  const { t } = useLingui();
  const [state, setState] = useState<Sending>({ step: 'connecting' });
  useEffect(() => network.send(peer, offer, setState), [network, peer, offer]);
  useEffect(() => {
    if (state.step !== 'ended') return;
    tick();
    AccessibilityInfo.announceForAccessibility(describeEnding(state.ending).title);
  }, [state]);

  const device = nameOfDevice(peer);
  const cancel = <Button variant="quiet" label={t`Cancel`} onPress={onBack} />;
  switch (state.step) {
    case 'connecting':
      return (
        <EmptyState picture={<Spinner />} title={t`Connecting`} message={device}>
          {cancel}
        </EmptyState>
      );
    case 'comparing':
      return (
        <EmptyState
          picture={<Code code={state.code} />}
          title={t`Compare the codes`}
          message={t`Send only if ${device} shows the same code.`}
        >
          <Button variant="primary" label={t`Send`} onPress={state.confirm} />
          {cancel}
        </EmptyState>
      );
    case 'waiting':
      return (
        <EmptyState picture={<Code code={state.code} />} title={t`Waiting for an answer`} message={device}>
          {cancel}
        </EmptyState>
      );
    case 'ended': {
      const accepted = state.ending === 'accepted';
      return (
        <EmptyState icon={accepted ? Check : X} message={device} {...describeEnding(state.ending)}>
          {accepted && <Button variant="primary" label={t`Done`} onPress={closeShare} />}
          <Button variant={accepted ? 'plain' : 'outline'} label={t`Back to the devices`} onPress={onBack} />
        </EmptyState>
      );
    }
  }
}
