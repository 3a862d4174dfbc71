import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import { Suspense, useState } from 'react';
import { backgroundPart } from '@/data/background-part';
import { deferred } from '@/ui/deferred';
import { ListRow } from '@/ui/ListRow';

const load = () => import('./parts');
const NotificationSettings = deferred(load);
const useNotifications = backgroundPart(load);

export function NotificationsHost() {
  useNotifications();
  return null;
}

/** For My Page. */
export function NotificationsRow() {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow icon={Bell} title={t`Notifications`} onPress={() => setOpen(true)} />
      <Suspense>{open && <NotificationSettings onClose={() => setOpen(false)} />}</Suspense>
    </>
  );
}
