import { useLingui } from '@lingui/react/macro';
import type { ClaimedLink } from '@team-gantt/core/api/invites';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, useState } from 'react';
import { api, ApiError } from '@/data/api';
import { describeInviteError } from '@/data/invite-errors';
import { notify } from '@/data/notices';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { openProject } from './open-project';
import { Waiting } from './Waiting';

const openInbox = () => router.dismissTo('/invites');

/** Puts the link's invite in the signed-in user's inbox, and goes there. */
export function ClaimLink({ secret }: { secret: string }) {
  const { t } = useLingui();
  const [failure, setFailure] = useState<unknown>(null);
  const waiting = failure === null;

  useEffect(() => {
    if (!waiting) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    async function claim() {
      const { projectId, status } = await api<ClaimedLink>('POST', '/me/invites', { secret }, { signal });
      if (status === 'invited') return openInbox();
      notify({ text: t`You are in this project already.` });
      return openProject(projectId, 'link');
    }
    claim().catch((error: unknown) => signal.aborted || setFailure(error));
    return () => controller.abort();
  }, [secret, waiting, t]);

  if (waiting) return <Waiting label={t`Opening the invite`} />;
  const message = describeInviteError(failure);
  return failure instanceof ApiError && failure.code === 'link_invalid' ? (
    <EmptyState icon={Unlink} title={t`This link no longer works`} message={message}>
      <Button label={t`See your invites`} onPress={openInbox} />
    </EmptyState>
  ) : (
    <EmptyState icon={CloudOff} title={t`The invite could not be opened`} message={message}>
      <Button label={t`Try again`} onPress={() => setFailure(null)} />
    </EmptyState>
  );
}
