import { useLingui } from '@lingui/react/macro';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalNetwork } from '@/platform/nearby.types';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { Code } from '../Code';
import { NetworkProblem } from '../NetworkProblem';
import { describeInterruption, nameOfDevice } from '../wording';
import { OfferCard } from './OfferCard';
import { useReceiver } from './use-receiver';

/** `children` show while no sender is connected. */
export function OnNetwork({ network, children }: { network: LocalNetwork; children: ReactNode }) {
  const { t } = useLingui();
  const { device, state, status, retry } = useReceiver(network);

  if (state?.step === 'offered') {
    return (
      <OfferCard offer={state.offer} onAccepted={state.accept} onDecline={state.decline}>
        <View style={styles.code}>
          <Code code={state.code} />
          <Text variant="caption" tone="muted">{t`Accept only if the sender’s screen has the same code.`}</Text>
        </View>
      </OfferCard>
    );
  }
  if (state?.step === 'comparing') {
    return (
      <EmptyState
        picture={<Code code={state.code} />}
        title={t`Compare the codes`}
        message={t`Show this to the sender. Their screen must have the same code.`}
      >
        <Button label={t`Decline`} onPress={state.decline} />
      </EmptyState>
    );
  }

  const interruption = state && describeInterruption(state.ending);
  const name = nameOfDevice(device);
  return (
    <>
      <View style={styles.waiting}>
        {interruption && <Banner inset tone="warning" message={interruption} />}
        {status === 'starting' && <Spinner label={t`Connecting`} style={styles.spinner} />}
        {status === 'on' && (
          <EmptyState
            icon={Radar}
            title={t`Visible as ${name}`}
            message={t`Devices on this Wi-Fi can offer you a task or an invite while this screen is open.`}
          />
        )}
        {(status === 'denied' || status === 'failed') && <NetworkProblem status={status} onRetry={retry} />}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', paddingVertical: 8 },
  waiting: { minHeight: 224 },
  spinner: { flexGrow: 1 },
});
