import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useAction } from '@/ui/use-action';
import { addPasskey } from '../credentials';
import { Step } from '../Step';
import { describeError } from '../wording';

export function PasskeyStep({ onDone }: { onDone: () => void }) {
  const { t } = useLingui();
  const { run, busy, error } = useAction(describeError);
  return (
    <Step
      message={t`Next time, sign in with your fingerprint, face or screen lock. If you lose the passkey, an emailed code still gets you in.`}
      error={error}
      actions={[
        {
          label: t`Create a passkey`,
          icon: KeyRound,
          busy: busy !== null,
          onPress: () => run('create', () => addPasskey().then(onDone)),
        },
        { label: t`Not now`, onPress: onDone },
      ]}
    />
  );
}
