import { useLingui } from '@lingui/react/macro';
import { titleOf, type Offer } from '@team-gantt/core/nearby/offer';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { projectOption } from '@/components/project-option';
import { ProjectDot } from '@/components/ProjectDot';
import { shareHeadline } from '@/data/notifications/share';
import { describeReceivedLimit, describeRefusal } from '@/data/refusals';
import { useReplica } from '@/data/replica';
import { reveal } from '@/data/reveal';
import { showTab } from '@/data/show-task';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Select } from '@/ui/Select';
import { Text } from '@/ui/Text';
import { OfferSummary } from '../OfferSummary';
import { acceptTask, hasRoom, receivedProject, takesTasks } from './accept-task';
import { openInvite } from './open-invite';

interface OfferCardProps {
  offer: Offer;
  /** Called once a task has been added, or as an invite opens. */
  onAccepted?: () => void;
  onDecline: () => void;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function OfferCard({ offer, onAccepted, onDecline, children }: OfferCardProps) {
  const { t } = useLingui();
  const projects = useReplica((state) => state.projects()).filter(takesTasks);
  const received = useReplica(receivedProject);
  const [chosenId, setChosenId] = useState('');
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function accept() {
    if ('invite' in offer) {
      onAccepted?.();
      return openInvite(offer.invite);
    }
    setBusy(true);
    const outcome = await acceptTask(offer.id, offer.task, chosenId || null).finally(() => setBusy(false));
    // A closed Paywall has said why already.
    if ('code' in outcome) return setError(outcome.code === 'plan' ? undefined : describeRefusal(outcome));
    onAccepted?.();
    showTab('/');
    reveal(outcome);
  }

  const options = [
    {
      value: '',
      label: received?.name ?? t({ message: 'Received', comment: 'The name of the project that holds received tasks' }),
      mark: received && <ProjectDot color={received.color} />,
    },
    ...projects.map(projectOption),
  ];
  const full = 'task' in offer && !chosenId && received && !hasRoom(received);
  return (
    <View style={styles.card}>
      <Text role="heading" aria-level={2} variant="heading" numberOfLines={4}>
        {shareHeadline(offer.senderName, titleOf(offer))}
      </Text>
      <OfferSummary offer={offer} descriptionLines={6} />
      {'task' in offer && (
        <Select
          label={t`Add to`}
          options={options}
          value={chosenId}
          onChange={setChosenId}
          readOnly={projects.length === 0}
        />
      )}
      {full && <Banner inset tone="warning" message={describeReceivedLimit()} />}
      {error && <Banner inset tone="error" message={error} />}
      {children}
      <View style={styles.answers}>
        <Button label={t`Decline`} onPress={onDecline} style={styles.answer} />
        <Button variant="primary" label={t`Accept`} busy={busy} onPress={accept} style={styles.answer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  answers: { flexDirection: 'row', gap: 8 },
  answer: { flex: 1 },
});
