import { useLingui } from '@lingui/react/macro';
import { useSession } from '@/data/session';
import { Screen } from '@/ui/Screen';
import { InviteList } from './InviteList';
import { SignInFirst } from '@/components/SignInFirst';

export function InviteInbox() {
  const { t } = useLingui();
  const session = useSession();
  return (
    <Screen title={t`Invites`}>
      {session && !session.expired ? (
        <InviteList email={session.email} />
      ) : (
        <SignInFirst
          title={t`Plan with your team`}
          message={t`Sign in to see the projects that you have been invited to.`}
        />
      )}
    </Screen>
  );
}
