import { useLingui } from '@lingui/react/macro';
import Server from 'lucide-react-native/icons/server';
import { useState, useSyncExternalStore } from 'react';
import { serverUrl, watchServer } from '@/data/server';
import { useSession } from '@/data/session';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { shortAddress } from '../server-address';
import { ServerForm } from '../ServerForm';

export function ServerRow() {
  const { t } = useLingui();
  const url = useSyncExternalStore(watchServer, serverUrl);
  const locked = useSession((session) => session !== null);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <ListRow
        icon={Server}
        title={t`Server`}
        subtitle={locked ? t`Sign out to change it.` : undefined}
        value={url ? shortAddress(url) : t`Not set`}
        onPress={locked ? undefined : () => setOpen(true)}
      />
      {open && (
        <Sheet title={t`Server`} onClose={close}>
          <ServerForm onDone={close} />
        </Sheet>
      )}
    </>
  );
}
