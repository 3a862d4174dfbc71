import { useLingui } from '@lingui/react/macro';
import type { BillingReply } from '@team-gantt/core/api/billing';
import { useEffect, useState } from 'react';
import { api } from '@/data/api';
import { notify } from '@/data/notices';
import { replica } from '@/data/replica';
import { useServerData } from '@/data/server-data';
import type { Session } from '@/data/session';
import { syncNow } from '@/data/sync';
import { Banner } from '@/ui/Banner';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { leaveAccount } from '../enter-and-leave';
import { ProjectNames } from '../ProjectNames';
import { Step } from '../Step';
import { describeError } from '../wording';

/** The server deletes every project of the account before it answers. */
const DELETE_MS = 60_000;

export function DeleteAccount({ session, onCancel }: { session: Session; onCancel: () => void }) {
  const { t } = useLingui();
  const { run, busy, error } = useAction(describeError);
  const { email, userId } = session;
  const subscription = useServerData<BillingReply>('/entitlements/billing').data?.subscription;

  // Only after a sync does the list include projects made on other devices.
  const [synced, setSynced] = useState<boolean | null>(null);
  useEffect(() => {
    if (synced === null) void syncNow().then(setSynced);
  }, [synced]);

  async function remove() {
    await api('DELETE', '/me', undefined, { session, timeoutMs: DELETE_MS });
    await leaveAccount();
    notify({ text: t`Your account has been deleted.` });
  }

  const projects = replica.state
    .projects()
    .filter(({ ownerId }) => ownerId === userId)
    .map(({ id, name }) => ({ id, name, taskCount: replica.state.taskCount(id) }));
  return (
    <Step
      message={t`This deletes ${email} from the server, with its plan and passkeys, and takes you out of every shared project. It cannot be undone.`}
      error={error}
      actions={[
        {
          label: t`Delete my account`,
          variant: 'destructive',
          disabled: !synced,
          busy: busy !== null,
          onPress: () => run('delete', remove),
        },
        { label: t`Cancel`, onPress: onCancel },
      ]}
    >
      {synced === null && <Spinner />}
      {synced === false && (
        <Banner
          inset
          tone="warning"
          message={t`Deleting an account needs a connection.`}
          action={{ label: t`Try again`, onPress: () => setSynced(null) }}
        />
      )}
      {subscription?.renews && (
        <Banner
          inset
          tone="warning"
          message={t`This does not cancel Pro. Cancel it in the store first, or it goes on being charged.`}
        />
      )}
      {synced && (
        <Text>
          {projects.length > 0 ? t`Your own projects are deleted too, for all their members:` : t`You own no projects.`}
        </Text>
      )}
      {synced && projects.length > 0 && <ProjectNames projects={projects} />}
    </Step>
  );
}
