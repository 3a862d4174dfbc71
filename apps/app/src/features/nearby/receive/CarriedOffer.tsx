import { useLingui } from '@lingui/react/macro';
import { offerLink, type Envelope } from '@team-gantt/core/nearby/envelope';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { Linking } from 'react-native';
import { IN_PHONE_BROWSER } from '@/platform/share';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { useSecondsLeft } from '../use-seconds-left';
import { describeExpiry } from '../wording';
import { OfferCard } from './OfferCard';

/** An offer that came as a link, a code or a file. Its sender hears no answer. */
export function CarriedOffer({ envelope, onClose }: { envelope: Envelope; onClose: () => void }) {
  const { t } = useLingui();
  if (useSecondsLeft(envelope.expiresAt) === 0) {
    const advice = t`Ask for it again. If it is new, check the clocks of both devices.`;
    return (
      <EmptyState icon={TimerOff} title={t`The offer has expired`} message={`${describeExpiry()} ${advice}`}>
        <Button label={t`Close`} onPress={onClose} />
      </EmptyState>
    );
  }
  return (
    <>
      <OfferCard offer={envelope.offer} onDecline={onClose}>
        <Text
          variant="caption"
          tone="muted"
        >{t`Anyone can put any name on an offer. Accept only what you expect.`}</Text>
      </OfferCard>
      {IN_PHONE_BROWSER && (
        <Button variant="plain" label={t`Open in the app`} onPress={() => Linking.openURL(offerLink(envelope, null))} />
      )}
    </>
  );
}
