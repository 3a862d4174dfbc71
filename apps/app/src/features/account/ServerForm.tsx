import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { ApiError } from '@/data/api';
import { chooseServer, serverUrl } from '@/data/server';
import { Field } from '@/ui/Field';
import { Explained, useAction } from '@/ui/use-action';
import { readServerAddress, shortAddress } from './server-address';
import { Step } from './Step';
import { describeError } from './wording';

export function ServerForm({ onDone }: { onDone: () => void }) {
  const { t } = useLingui();
  const { run, busy, error, clear } = useAction(describeError);
  const [typed, setTyped] = useState(() => shortAddress(serverUrl() ?? ''));

  async function connect() {
    const address = readServerAddress(typed);
    if (address.problem === 'insecure')
      throw new Explained(t`Use an https:// address. Plain http:// works only on a local network.`);
    if (address.problem) throw new Explained(t`Enter an address such as plan.example.com.`);
    const { url } = address;
    await chooseServer(url).catch((failure: unknown) => {
      const isAbsent = failure instanceof ApiError && [0, 404].includes(failure.status);
      throw isAbsent ? new Explained(t`No Team Gantt server answered at ${url}.`) : failure;
    });
    onDone();
  }
  const submit = () => run('connect', connect);

  return (
    <Step
      message={t`Your team’s server keeps your account and shared projects. Its address is the one that opens Team Gantt in a browser.`}
      actions={[{ label: t`Connect`, busy: busy !== null, onPress: submit }]}
    >
      <Field
        autoFocus
        label={t`Server address`}
        placeholder="plan.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          clear();
        }}
        onSubmitEditing={submit}
      />
    </Step>
  );
}
