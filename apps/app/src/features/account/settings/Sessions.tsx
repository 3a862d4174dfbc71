import { useLingui } from '@lingui/react/macro';
import type { SessionInfo } from '@team-gantt/core/api/account';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { View } from 'react-native';
import { api } from '@/data/api';
import { useServerData } from '@/data/server-data';
import { formatDate } from '@/i18n/dates';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Tag } from '@/ui/Tag';
import { useAction } from '@/ui/use-action';
import { Step } from '../Step';
import { describeError } from '../wording';
import { ReadState } from './ReadState';

export function Sessions() {
  const { t } = useLingui();
  const read = useServerData<{ sessions: SessionInfo[] }>('/sessions');
  const { run, busy, error } = useAction(describeError);

  function row({ id, device, createdAt, lastUsedAt, current }: SessionInfo) {
    const name = device || t`Unknown device`;
    const started = formatDate(createdAt);
    const used = formatDate(lastUsedAt);
    const revoke = (
      <Button
        variant="danger"
        label={t`Revoke`}
        aria-label={t`Revoke ${name}`}
        busy={busy === id}
        onPress={() => run(id, () => api('DELETE', `/sessions/${id}`).finally(() => read.mutate()))}
      />
    );
    return (
      <ListRow
        key={id}
        icon={MonitorSmartphone}
        title={name}
        subtitle={current || used === started ? t`Signed in ${started}` : t`Signed in ${started}, last used ${used}`}
        trailing={current ? <Tag label={t`This device`} /> : revoke}
      />
    );
  }

  return (
    <Step
      message={t`These devices are signed in to your account. One that you revoke stops syncing until it signs in again.`}
      error={error}
      actions={[]}
    >
      <ReadState read={read} />
      {read.data && <View>{read.data.sessions.map(row)}</View>}
    </Step>
  );
}
