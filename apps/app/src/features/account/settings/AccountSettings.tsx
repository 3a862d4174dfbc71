import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Account } from '@team-gantt/core/api/account';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useEffect, useState, type ReactNode } from 'react';
import { useServerData } from '@/data/server-data';
import { renameAccount, type Session } from '@/data/session';
import { requireSignIn } from '@/data/sign-in';
import { Exit } from '@/ui/arrows';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { NameForm } from '../NameForm';
import { UploadForm } from '../UploadForm';
import { DeleteAccount } from './DeleteAccount';
import { Passkeys } from './Passkeys';
import { Sessions } from './Sessions';
import { SignOut } from './SignOut';
import { useLocalProjects } from './use-local-projects';

type Topic = 'upload' | 'name' | 'passkeys' | 'sessions' | 'signOut' | 'delete';

/** Picks up a name that was changed on another device. */
function useFreshName() {
  const { data } = useServerData<Account>('/me');
  useEffect(() => {
    if (data) void renameAccount(data.id, data.displayName);
  }, [data]);
}

export function AccountSettings({ session }: { session: Session }) {
  const { t } = useLingui();
  const [open, setOpen] = useState<Topic | null>(null);
  const [local, reloadLocal] = useLocalProjects();
  // Work that ends after its sheet was closed must not close the next one.
  const close = () => setOpen((now) => (now === open ? null : now));
  const show = (topic: Topic) => async () => (await requireSignIn()) && setOpen(topic);
  useFreshName();

  const sheets: Record<Topic, { title: string; body: ReactNode }> = {
    upload: {
      title: t`Upload your projects?`,
      body: <UploadForm projects={local} onDone={() => void reloadLocal().then(close)} />,
    },
    name: { title: t`Display name`, body: <NameForm saveLabel={t`Save`} onDone={close} /> },
    passkeys: { title: t`Passkeys`, body: <Passkeys serverUrl={session.serverUrl} /> },
    sessions: { title: t`Sessions`, body: <Sessions /> },
    signOut: { title: t`Sign out?`, body: <SignOut onCancel={close} /> },
    delete: { title: t`Delete your account?`, body: <DeleteAccount session={session} onCancel={close} /> },
  };

  return (
    <>
      {local.length > 0 && (
        <ListRow
          icon={CloudUpload}
          title={t`Upload local projects`}
          subtitle={plural(local.length, {
            one: '# project is only on this device.',
            other: '# projects are only on this device.',
          })}
          onPress={show('upload')}
        />
      )}
      <ListRow icon={UserPen} title={t`Display name`} value={session.displayName} onPress={show('name')} />
      <ListRow icon={KeyRound} title={t`Passkeys`} onPress={show('passkeys')} />
      <ListRow icon={MonitorSmartphone} title={t`Sessions`} onPress={show('sessions')} />
      <ListRow icon={Exit} title={t`Sign out`} onPress={() => setOpen('signOut')} />
      <ListRow icon={Trash} title={t`Delete account`} onPress={show('delete')} />
      {open && (
        <Sheet title={sheets[open].title} onClose={close}>
          {sheets[open].body}
        </Sheet>
      )}
    </>
  );
}
