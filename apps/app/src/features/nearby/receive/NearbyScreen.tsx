import { useLingui } from '@lingui/react/macro';
import { openOfferFragment, type Opened } from '@team-gantt/core/nearby/envelope';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { localNetwork } from '@/platform/nearby';
import { Banner } from '@/ui/Banner';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/ui/EmptyState';
import { goBack } from '@/ui/go-back';
import { Screen } from '@/ui/Screen';
import { describeEnvelopeProblem } from '../wording';
import { CarriedOffer } from './CarriedOffer';
import { OnNetwork } from './OnNetwork';
import { OpenOffer } from './OpenOffer';

function Ways({ fragment }: { fragment: string | undefined }) {
  const { t } = useLingui();
  const focused = useIsFocused();
  const [opened, setOpened] = useState<Opened | null>(() => (fragment ? openOfferFragment(fragment) : null));

  // Someone who only followed a link has not asked to be discoverable.
  if (opened && 'offer' in opened)
    return <CarriedOffer envelope={opened} onClose={fragment ? () => router.dismissTo('/') : () => setOpened(null)} />;
  const others = focused && <OpenOffer onOpen={setOpened} />;
  return (
    <>
      {opened && <Banner inset tone="error" message={describeEnvelopeProblem(opened.problem)} />}
      {!localNetwork && (
        <EmptyState
          icon={Radar}
          title={t`Receive a task or an invite`}
          message={t`Only the phone app can find devices on the network. Here, open the link or the file that you were sent.`}
        />
      )}
      {localNetwork && focused && !fragment ? <OnNetwork network={localNetwork}>{others}</OnNetwork> : others}
    </>
  );
}

/** Where offers arrive. It needs neither an account nor a plan. */
export function NearbyScreen() {
  const { t } = useLingui();
  const fragment = useLocalSearchParams<{ '#'?: string }>()['#'];
  return (
    <Screen title={t`Nearby`} onBack={() => goBack('/')}>
      <View style={styles.ways}>
        <Ways key={fragment} fragment={fragment} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ ways: { gap: 28 } });
