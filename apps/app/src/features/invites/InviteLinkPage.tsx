import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, useSyncExternalStore } from 'react';
import { Linking, Platform } from 'react-native';
import { appLink } from '@/data/app-links';
import { useHeldInvite } from '@/data/held-invite';
import { describeInviteError } from '@/data/invite-errors';
import { useOpenAccount } from '@/data/replica';
import { chooseServer, serverUrl, watchServer } from '@/data/server';
import { useSession } from '@/data/session';
import { useSignInRequest } from '@/data/sign-in';
import { IN_PHONE_BROWSER } from '@/platform/share';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { FieldError } from '@/ui/Labelled';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/use-action';
import { ClaimLink } from './ClaimLink';
import { SignInFirst } from '@/components/SignInFirst';
import { Waiting } from './Waiting';

/** A link's secret goes to the server that made it and no other, and only the user moves the app to that server. */
function OtherServer({ server, signedIn }: { server: string; signedIn: boolean }) {
  const { t } = useLingui();
  const { busy, error, run } = useAction(describeInviteError);
  const message = signedIn
    ? t`It is on ${server}. Sign out in My Page, then open the link again.`
    : t`It is on ${server}. Go on only if that is your team’s server.`;
  return (
    <EmptyState icon={Server} title={t`This invite is on another server`} message={message}>
      {!signedIn && (
        <Button
          variant="primary"
          label={t`Use this server`}
          busy={busy !== null}
          onPress={() => run('choose', () => chooseServer(server))}
        />
      )}
      {error && <FieldError>{error}</FieldError>}
    </EmptyState>
  );
}

/** Where an invite link leads. The secret stays in the address until it is used, so it outlives a reload. */
export function InviteLinkPage() {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ '#'?: string; server?: string }>();
  const secret = params['#'];
  const session = useSession();
  const starting = useOpenAccount((account) => account === undefined);
  const signingIn = useSignInRequest((request) => request !== null);
  const present = useSyncExternalStore(watchServer, serverUrl);
  const server = Platform.OS === 'web' ? undefined : /^https?:\/\/[^/?#@\s\\]+$/.exec(params.server ?? '')?.[0];

  const serverOfLink = server ?? present;
  useEffect(() => {
    if (secret && serverOfLink) useHeldInvite.setState({ serverUrl: serverOfLink, secret }, true);
    return () => useHeldInvite.setState(null, true);
  }, [secret, serverOfLink]);

  function renderStep() {
    if (!secret) {
      const message = t`Part of it is missing. Copy the whole link, or ask for a new one.`;
      return <EmptyState icon={Unlink} title={t`This link is incomplete`} message={message} />;
    }
    if (starting && !signingIn) return <Waiting label={t`Opening the invite`} />;
    if (server && server !== present) return <OtherServer server={server} signedIn={session !== null} />;
    if (session && !session.expired && !signingIn) return <ClaimLink key={secret} secret={secret} />;
    return (
      <SignInFirst
        title={t`You are invited to a project`}
        message={t`Sign in with your email address to see the invite. Joining is free.`}
      >
        {IN_PHONE_BROWSER && present && (
          <Button
            variant="plain"
            label={t`Open in the app`}
            onPress={() => Linking.openURL(appLink(present, secret))}
          />
        )}
      </SignInFirst>
    );
  }

  return (
    <Screen title={t`Invite link`} onBack={() => router.dismissTo('/')}>
      {renderStep()}
    </Screen>
  );
}
