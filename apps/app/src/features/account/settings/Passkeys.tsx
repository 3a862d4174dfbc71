import { useLingui } from '@lingui/react/macro';
import type { PasskeyInfo } from '@team-gantt/core/api/account';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { View } from 'react-native';
import { api } from '@/data/api';
import { useServerData } from '@/data/server-data';
import { formatDate } from '@/i18n/dates';
import { passkeys } from '@/platform/passkeys';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { addPasskey } from '../credentials';
import { Step } from '../Step';
import { describeError } from '../wording';
import { ReadState } from './ReadState';

export function Passkeys({ serverUrl }: { serverUrl: string }) {
  const { t } = useLingui();
  const read = useServerData<{ passkeys: PasskeyInfo[] }>('/passkeys');
  const { run, busy, error } = useAction(describeError);
  const [doomed, setDoomed] = useState<string | null>(null);
  const works = passkeys.worksWith(serverUrl);

  function remove(id: string) {
    setDoomed(null);
    run(id, () => api('DELETE', `/passkeys/${encodeURIComponent(id)}`).finally(() => read.mutate()));
  }

  function row({ id, device, createdAt, lastUsedAt }: PasskeyInfo) {
    const name = device || t`Passkey`;
    const added = formatDate(createdAt);
    const used = lastUsedAt && formatDate(lastUsedAt);
    return (
      <ListRow
        key={id}
        icon={KeyRound}
        title={name}
        subtitle={used ? t`Added ${added}, last used ${used}` : t`Added ${added}`}
        trailing={
          <Button
            variant="danger"
            label={t`Remove`}
            aria-label={t`Remove ${name}`}
            busy={busy === id}
            onPress={() => setDoomed(id)}
          />
        }
      />
    );
  }

  return (
    <Step
      message={t`A passkey signs you in with your fingerprint, face or screen lock. If you lose one, sign in with an emailed code.`}
      error={error}
      actions={[
        works && {
          label: t`Add a passkey`,
          busy: busy === 'add',
          onPress: () => run('add', () => addPasskey().then(() => read.mutate())),
        },
      ]}
    >
      <ReadState read={read} />
      {read.data && (
        <View>
          {read.data.passkeys.length > 0 ? read.data.passkeys.map(row) : <Text>{t`You have no passkeys.`}</Text>}
        </View>
      )}
      {!works && <Text variant="caption" tone="muted">{t`This device cannot use passkeys with this server.`}</Text>}
      {doomed && (
        <Dialog
          danger
          title={t`Remove this passkey?`}
          message={t`It will no longer sign you in. Devices that are signed in stay so.`}
          confirmLabel={t`Remove passkey`}
          onConfirm={() => remove(doomed)}
          onCancel={() => setDoomed(null)}
        />
      )}
    </Step>
  );
}
