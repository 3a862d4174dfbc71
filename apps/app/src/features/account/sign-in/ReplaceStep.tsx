import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useSession } from '@/data/session';
import { Banner } from '@/ui/Banner';
import { useAction } from '@/ui/use-action';
import { Step } from '../Step';
import { unsentCount } from '../unsent';
import { describeError, describeUnsent } from '../wording';

interface ReplaceStepProps {
  email: string;
  onConfirm: () => Promise<void>;
  onBack: () => void;
}

/** Warns before a second account takes the place of one that has unsent edits. */
export function ReplaceStep({ email, onConfirm, onBack }: ReplaceStepProps) {
  const { t } = useLingui();
  const { run, busy, error } = useAction(describeError);
  const [{ first, unsent }] = useState(() => ({ first: useSession.getState()?.email ?? '', unsent: unsentCount() }));
  return (
    <Step
      message={t`Signing in as ${email} removes the projects of ${first} from this device, and their unsent edits for good.`}
      error={error}
      actions={[
        { label: t`Sign in as ${first} instead`, onPress: onBack },
        {
          label: t`Discard edits and switch`,
          variant: 'danger',
          busy: busy !== null,
          onPress: () => run('switch', onConfirm),
        },
      ]}
    >
      <Banner inset tone="warning" message={describeUnsent(unsent)} />
    </Step>
  );
}
