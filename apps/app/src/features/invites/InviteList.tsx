import { useLingui } from '@lingui/react/macro';
import type { PendingInvite } from '@team-gantt/core/api/invites';
import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Unreachable } from '@/components/Unreachable';
import { api } from '@/data/api';
import { describeInviteError } from '@/data/invite-errors';
import { notify } from '@/data/notices';
import { useServerData } from '@/data/server-data';
import { syncNow, useSync } from '@/data/sync';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useAction } from '@/ui/use-action';
import { InviteCard, type Answer } from './InviteCard';
import { openProject } from './open-project';
import { Waiting } from './Waiting';

const ANSWERS = ['accept', 'decline'] as const;

export function InviteList({ email }: { email: string }) {
  const { t } = useLingui();
  const { online, pendingInvites } = useSync();
  const {
    data,
    error: failure,
    isValidating,
    mutate: reload,
  } = useServerData<{ invites: PendingInvite[] }>('/me/invites');
  const { busy, error, clear, run } = useAction(describeInviteError);
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) void reload();
  }, [reload, focused, online, pendingInvites]);

  async function send({ projectId, projectName }: PendingInvite, answer: Answer) {
    try {
      await api('POST', `/projects/${projectId}/${answer}`, {});
      notify({ text: answer === 'accept' ? t`You joined “${projectName}”.` : t`Invite declined.` });
      await (answer === 'accept' ? openProject(projectId, 'inbox') : syncNow());
    } finally {
      void reload();
    }
  }

  const unreachable = failure?.status === 0;
  const invites = data?.invites ?? [];
  const retry = <Button label={t`Try again`} busy={isValidating} onPress={() => reload()} />;

  function renderEmpty() {
    if (unreachable) return <Unreachable busy={isValidating} onRetry={() => void reload()} />;
    if (failure)
      return (
        <EmptyState icon={CircleAlert} title={t`Your invites could not be loaded`}>
          {retry}
        </EmptyState>
      );
    if (!data) return <Waiting label={t`Loading your invites`} />;
    const message = t`When someone invites ${email} to a project, it shows here. To invite others, edit one of your projects and choose Members.`;
    return <EmptyState icon={Inbox} title={t`No invites`} message={message} />;
  }

  return (
    <>
      {error && <Banner inset tone="error" message={error} onDismiss={clear} />}
      {invites.length > 0 && unreachable && !error && (
        <Banner
          inset
          tone="warning"
          icon={CloudOff}
          message={t`You are offline. Answering an invite needs a connection.`}
        />
      )}
      {invites.length === 0 ? (
        renderEmpty()
      ) : (
        <View role="list" aria-label={t`Invites`}>
          {invites.map((invite) => (
            <InviteCard
              key={invite.projectId}
              invite={invite}
              busy={ANSWERS.find((answer) => busy === answer + invite.projectId)}
              onAnswer={(answer) => run(answer + invite.projectId, () => send(invite, answer))}
            />
          ))}
        </View>
      )}
    </>
  );
}
