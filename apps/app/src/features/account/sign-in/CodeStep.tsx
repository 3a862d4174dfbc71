import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { CODE_DIGITS, CODE_MINUTES, type SignedIn } from '@team-gantt/core/api/account';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useState } from 'react';
import { Banner } from '@/ui/Banner';
import { Field } from '@/ui/Field';
import { Explained, useAction } from '@/ui/use-action';
import { sendCode, verifyCode } from '../credentials';
import { Step } from '../Step';
import { describeError } from '../wording';
import { readCode } from './read-code';

interface CodeStepProps {
  serverUrl: string;
  email: string;
  /** The server prints codes instead of mailing them. */
  onConsole: boolean;
  onVerified: (signedIn: SignedIn) => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ serverUrl, email, onConsole, onVerified, onBack }: CodeStepProps) {
  const { t } = useLingui();
  const { run, busy, error, clear } = useAction<'verify' | 'resend'>(describeError);
  const [code, setCode] = useState('');
  const [resent, setResent] = useState(false);

  const verify = (digits: string) =>
    run('verify', async () => {
      if (digits.length < CODE_DIGITS)
        throw new Explained(plural(CODE_DIGITS, { one: 'The code has # digit.', other: 'The code has # digits.' }));
      await onVerified(await verifyCode(serverUrl, email, digits));
    });

  function type(text: string) {
    const digits = readCode(text);
    setCode(digits);
    if (digits === code) return;
    clear();
    if (digits.length === CODE_DIGITS) verify(digits);
  }

  async function resend() {
    setResent(false);
    await sendCode(serverUrl, email);
    setCode('');
    setResent(true);
  }

  return (
    <Step
      message={t`Enter the ${CODE_DIGITS}-digit code for ${email}. It works for ${CODE_MINUTES} minutes.`}
      actions={[
        { label: t`Sign in`, busy: busy === 'verify', onPress: () => verify(code) },
        { label: t`Send a new code`, busy: busy === 'resend', onPress: () => run('resend', resend) },
        { label: t`Use another address`, onPress: onBack },
      ]}
    >
      {onConsole && (
        <Banner
          inset
          icon={SquareTerminal}
          message={t`This server sends no email. Look for the code on the server’s console.`}
        />
      )}
      <Field
        autoFocus
        label={t`Code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        hint={resent ? t`A new code is on its way.` : onConsole ? undefined : t`No email? Look in your spam folder.`}
        value={code}
        error={error}
        onChangeText={type}
        onSubmitEditing={() => verify(code)}
      />
    </Step>
  );
}
