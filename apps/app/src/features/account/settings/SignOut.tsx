import { useLingui } from '@lingui/react/macro';
import { notify } from '@/data/notices';
import { useSession } from '@/data/session';
import { Banner } from '@/ui/Banner';
import { useAction } from '@/ui/use-action';
import { leaveAccount, revoke } from '../enter-and-leave';
import { Step } from '../Step';
import { syncFirst, useUnsent } from '../unsent';
import { describeError, describeUnsent } from '../wording';

export function SignOut({ onCancel }: { onCancel: () => void }) {
  const { t } = useLingui();
  const { run, busy, error } = useAction<'sync' | 'leave'>(describeError);
  const { unsent, canSync } = useUnsent();

  async function leave() {
    const session = useSession.getState();
    if (!session) return;
    await leaveAccount();
    if (!(await revoke(session)))
      notify({ text: t`Signed out here. The server was not reached, so revoke this session when you next sign in.` });
  }

  const advice = canSync ? t`Signing out now loses that work.` : t`Signing out clears the “Not sent” list.`;
  return (
    <Step
      message={t`Your account’s projects are removed from this device. They stay on the server, for when you sign in again.`}
      error={error}
      actions={[
        canSync && { label: t`Sync first`, busy: busy === 'sync', onPress: () => run('sync', syncFirst) },
        {
          label: unsent > 0 ? t`Discard edits and sign out` : t`Sign out`,
          variant: canSync ? 'danger' : unsent > 0 ? 'destructive' : 'primary',
          busy: busy === 'leave',
          onPress: () => run('leave', leave),
        },
        { label: t`Cancel`, onPress: onCancel },
      ]}
    >
      {unsent > 0 && <Banner inset tone="warning" message={`${describeUnsent(unsent)} ${advice}`} />}
    </Step>
  );
}
