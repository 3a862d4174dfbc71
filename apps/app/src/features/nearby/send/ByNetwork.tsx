import { useLingui } from '@lingui/react/macro';
import type { Offer } from '@team-gantt/core/nearby/offer';
import type { Peer } from '@team-gantt/core/nearby/peers';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalNetwork, OnStatus } from '@/platform/nearby.types';
import { ListRow } from '@/ui/ListRow';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { NetworkProblem } from '../NetworkProblem';
import { useOnNetwork } from '../use-on-network';
import { nameOfDevice } from '../wording';
import { Transfer } from './Transfer';

/** Anyone on the network can announce any number of devices. */
const MAX_LISTED = 50;

function Devices({ network, onPick }: { network: LocalNetwork; onPick: (peer: Peer) => void }) {
  const { t } = useLingui();
  const [peers, setPeers] = useState<Peer[]>([]);
  const { status, retry } = useOnNetwork(
    useCallback((onStatus: OnStatus) => network.find(setPeers, onStatus), [network]),
  );
  if (peers.length === 0 && (status === 'denied' || status === 'failed'))
    return <NetworkProblem status={status} onRetry={retry} />;
  return (
    <View style={styles.devices}>
      {peers.slice(0, MAX_LISTED).map((peer) => (
        <ListRow key={peer.id} icon={Smartphone} title={nameOfDevice(peer)} onPress={() => onPick(peer)} />
      ))}
      <View style={styles.looking}>
        <Spinner label={t`Looking for devices`} />
        <Text variant="caption" tone="muted" style={styles.hint}>
          {t`On the other device, join this Wi-Fi and open Nearby in My Page.`}
        </Text>
      </View>
    </View>
  );
}

export function ByNetwork({ network, offer }: { network: LocalNetwork; offer: Offer }) {
  const [peer, setPeer] = useState<Peer | null>(null);
  if (!peer) return <Devices network={network} onPick={setPeer} />;
  return <Transfer {...{ network, peer, offer }} onBack={() => setPeer(null)} />;
}

const styles = StyleSheet.create({
  devices: { minHeight: 208 },
  looking: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 16 },
  hint: { maxWidth: 280, textAlign: 'center' },
});
