import { useLingui } from '@lingui/react/macro';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { ApiError } from '@/data/api';
import { serverUrl, watchServer } from '@/data/server';
import { useSession } from '@/data/session';
import { homeServer } from '@/platform/home-server';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { NameForm } from '../NameForm';
import { ServerForm } from '../ServerForm';
import { Unavailable } from '../Unavailable';
import { UploadForm } from '../UploadForm';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { PasskeyStep } from './PasskeyStep';
import { ReplaceStep } from './ReplaceStep';
import { useServerCheck } from './use-server-check';
import { useSignIn } from './use-sign-in';

export function SignInSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const url = useSyncExternalStore(watchServer, serverUrl);
  const lastEmail = useSession((session) => session?.email);
  const [email, setEmail] = useState(lastEmail ?? '');
  const server = useServerCheck(url);
  const flow = useSignIn(onClose);
  const { stage } = flow;
  const changeServer = homeServer.changeable && !lastEmail ? () => flow.go('server') : undefined;

  // The steps replace each other in one sheet, so its heading announces them.
  const sheet = (title: string, body: ReactNode) => (
    <Sheet
      title={title}
      heading={
        <Text role="heading" aria-level={2} aria-live="polite" variant="heading">
          {title}
        </Text>
      }
      onClose={() => flow.close()}
    >
      {body}
    </Sheet>
  );

  if (!url || stage.at === 'server') {
    const connected = () => {
      server.retry();
      flow.go('email');
    };
    return sheet(t`Sign in`, <ServerForm onDone={connected} />);
  }

  switch (stage.at) {
    case 'email':
      return sheet(
        t`Sign in`,
        server.error ? (
          <Unavailable
            reason={server.error instanceof ApiError && server.error.status > 0 ? server.error.message : undefined}
            busy={server.checking}
            onRetry={server.retry}
          >
            {changeServer && <Button variant="quiet" label={t`Change server`} onPress={changeServer} />}
          </Unavailable>
        ) : (
          <EmailStep
            serverUrl={url}
            email={email}
            onCodeSent={(address) => {
              setEmail(address);
              flow.go('code');
            }}
            onPasskey={(signedIn) => flow.accept({ ...signedIn, serverUrl: url, byCode: false })}
            onChangeServer={changeServer}
          />
        ),
      );
    case 'code':
      return sheet(
        t`Enter your code`,
        <CodeStep
          serverUrl={url}
          email={email}
          onConsole={server.info?.codesToConsole === true}
          onVerified={(signedIn) => flow.accept({ ...signedIn, serverUrl: url, byCode: true })}
          onBack={() => flow.go('email')}
        />,
      );
    case 'replace':
      return sheet(
        t`Switch accounts?`,
        <ReplaceStep
          email={stage.grant.user.email}
          onConfirm={() => flow.enter(stage.grant)}
          onBack={() => {
            setEmail(lastEmail ?? '');
            flow.go('email');
          }}
        />,
      );
    case 'name':
      return sheet(t`What should your team call you?`, <NameForm saveLabel={t`Continue`} onDone={flow.next} />);
    case 'upload':
      return sheet(t`Upload your projects?`, <UploadForm projects={flow.local} onDone={flow.next} />);
    case 'passkey':
      return sheet(t`Sign in faster with a passkey`, <PasskeyStep onDone={flow.next} />);
  }
}
