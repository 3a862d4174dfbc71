import { useLingui } from '@lingui/react/macro';
import { emailAddress, type SignedIn } from '@team-gantt/core/api/account';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { ApiError } from '@/data/api';
import { passkeys } from '@/platform/passkeys';
import { Field } from '@/ui/Field';
import { Explained, useAction } from '@/ui/use-action';
import { sendCode, verifyPasskey } from '../credentials';
import { shortAddress } from '../server-address';
import { Step } from '../Step';
import { describeError } from '../wording';

interface EmailStepProps {
  serverUrl: string;
  email: string;
  onCodeSent: (email: string) => void;
  onPasskey: (signedIn: SignedIn) => Promise<void>;
  onChangeServer?: () => void;
}

export function EmailStep({ serverUrl, email, onCodeSent, onPasskey, onChangeServer }: EmailStepProps) {
  const { t } = useLingui();
  const { run, busy, failed, error, clear } = useAction<'code' | 'passkey'>(describeError);
  const [typed, setTyped] = useState(email);
  const server = shortAddress(serverUrl);

  function explain(failure: unknown): never {
    const isDown = failure instanceof ApiError && failure.status === 0;
    throw isDown ? new Explained(t`Sign-in unavailable: the server cannot be reached.`) : failure;
  }
  async function send() {
    const address = emailAddress.safeParse(typed);
    if (!address.success) throw new Explained(t`Enter an email address like name@example.com.`);
    await sendCode(serverUrl, address.data).catch(explain);
    onCodeSent(address.data);
  }
  const submit = () => run('code', send);

  return (
    <Step
      message={t`Sync your plans and share them with your team. A new address gets a new account, with no password.`}
      error={failed === 'passkey' ? error : undefined}
      actions={[
        { label: t`Send code`, busy: busy === 'code', onPress: submit },
        passkeys.worksWith(serverUrl) && {
          label: t`Sign in with a passkey`,
          variant: 'outline',
          icon: KeyRound,
          busy: busy === 'passkey',
          onPress: () => run('passkey', () => verifyPasskey(serverUrl).then(onPasskey, explain)),
        },
        onChangeServer !== undefined && { label: t`Change server (${server})`, onPress: onChangeServer },
      ]}
    >
      <Field
        autoFocus
        label={t`Email`}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={typed}
        error={failed === 'code' ? error : undefined}
        onChangeText={(text) => {
          setTyped(text);
          clear();
        }}
        onSubmitEditing={submit}
      />
    </Step>
  );
}
