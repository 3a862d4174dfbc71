import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { INVITE_LINK_DAYS, type InviteLink, type NewInviteLink } from '@team-gantt/core/api/invites';
import type { Project } from '@team-gantt/core/model/records';
import LinkIcon from 'lucide-react-native/icons/link';
import QrCode from 'lucide-react-native/icons/qr-code';
import Radar from 'lucide-react-native/icons/radar';
import { useEffect, useState } from 'react';
import { api } from '@/data/api';
import { describeInviteError } from '@/data/invite-errors';
import { useServerData } from '@/data/server-data';
import { share } from '@/data/sharing';
import { useSync } from '@/data/sync';
import { formatDate, formatDateTime } from '@/i18n/dates';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ListRow, ListSection } from '@/ui/ListRow';
import { useAction } from '@/ui/use-action';
import { invite } from './invite';
import { NewLink } from './NewLink';

export function InviteLinks({ project: { id: projectId, name, members } }: { project: Project }) {
  const { t } = useLingui();
  const path = `/projects/${projectId}/invites`;
  const online = useSync((sync) => sync.online);
  const listed = useServerData<{ links: InviteLink[] }>(members.length > 0 ? path : null);
  const { busy, error, run } = useAction(describeInviteError);
  const [made, setMade] = useState<NewInviteLink | null>(null);

  // Using a link adds a member, which is how this list learns of it.
  const reload = listed.mutate;
  const roll = members.map(({ id, status }) => id + status).join();
  useEffect(() => void reload(), [reload, roll, online]);

  async function create() {
    setMade(await invite<NewInviteLink>(projectId, {}));
    await reload();
  }

  async function offer() {
    const link = await invite<NewInviteLink>(projectId, {});
    if (link) await share({ invite: { projectName: name, url: link.url } });
    await reload();
  }

  async function revoke(id: string) {
    await api('DELETE', `${path}/${id}`);
    await reload();
  }

  return (
    <ListSection title={t`Invite links`}>
      {error && <Banner inset tone="error" message={error} />}
      {listed.error && online && !error && (
        <Banner
          inset
          tone="error"
          message={t`The links could not be loaded.`}
          action={{ label: t`Try again`, onPress: () => void reload() }}
        />
      )}
      <ListRow
        icon={QrCode}
        title={t`Link or QR code`}
        subtitle={plural(INVITE_LINK_DAYS, {
          one: 'For one person, within # day.',
          other: 'For one person, within # days.',
        })}
        trailing={<Button label={t`Create link`} busy={busy === 'create'} onPress={() => run('create', create)} />}
      />
      <ListRow
        icon={Radar}
        title={t`Someone nearby`}
        subtitle={t`Hands a new link to their device.`}
        trailing={
          <Button
            label={t`Send`}
            aria-label={t`Send nearby`}
            busy={busy === 'offer'}
            onPress={() => run('offer', offer)}
          />
        }
      />
      {listed.data?.links.map(({ id, createdAt, expiresAt }) => {
        const created = formatDateTime(createdAt);
        const lastDay = formatDate(expiresAt);
        return (
          <ListRow
            key={id}
            icon={LinkIcon}
            title={t`Created ${created}`}
            subtitle={t`Not used yet. Expires ${lastDay}.`}
            trailing={
              <Button
                variant="danger"
                label={t`Revoke`}
                aria-label={t`Revoke the link created ${created}`}
                busy={busy === id}
                onPress={() => run(id, () => revoke(id))}
              />
            }
          />
        );
      })}
      {made && <NewLink url={made.url} lastDay={formatDate(made.expiresAt)} onClose={() => setMade(null)} />}
    </ListSection>
  );
}
