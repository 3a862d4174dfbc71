import { useLingui } from '@lingui/react/macro';
import { displayName, type Account } from '@team-gantt/core/api/account';
import { LIMITS } from '@team-gantt/core/model/limits';
import { useState } from 'react';
import { api } from '@/data/api';
import { useServerData } from '@/data/server-data';
import { renameAccount, useSession } from '@/data/session';
import { Field } from '@/ui/Field';
import { Explained, useAction } from '@/ui/use-action';
import { Step } from './Step';
import { describeError } from './wording';

export function NameForm({ saveLabel, onDone }: { saveLabel: string; onDone: () => void }) {
  const { t } = useLingui();
  const { run, busy, error, clear } = useAction(describeError);
  const present = useSession((session) => session?.displayName ?? '');
  const me = useServerData<Account>('/me');
  const [typed, setTyped] = useState(present);

  async function save() {
    const name = displayName.safeParse(typed);
    const limit = LIMITS.displayName;
    if (!name.success) throw new Explained(t`Enter a name of 1 to ${limit} characters.`);
    if (name.data !== present) {
      const account = await api<Account>('PATCH', '/me', { displayName: name.data });
      // Or a read that is still under way would bring the old name back.
      await me.mutate(account, { revalidate: false });
      await renameAccount(account.id, account.displayName);
    }
    onDone();
  }
  const submit = () => run('save', save);

  return (
    <Step actions={[{ label: saveLabel, busy: busy !== null, onPress: submit }]}>
      <Field
        autoFocus
        selectTextOnFocus
        label={t`Display name`}
        hint={t`Members of your projects see this name.`}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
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
