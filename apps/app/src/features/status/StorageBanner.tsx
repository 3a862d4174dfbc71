import { plural, t } from '@lingui/core/macro';
import type { StorageFailure } from '@team-gantt/core/sync/key-value';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { replica, useReplica } from '@/data/replica';
import { AppBanner } from '@/ui/Banner';

function describe(failure: StorageFailure, unsaved: number): string {
  if (failure === 'newer')
    return t`Your plans were saved by a newer version of Team Gantt. Update the app to open them.`;
  if (unsaved === 0 && failure === 'full')
    return t`This device’s storage is full, so your team’s changes cannot be kept. Free some space.`;
  if (unsaved === 0) return t`Your plans could not be read from this device’s storage. Nothing has been changed.`;
  const count = plural(unsaved, { one: '# edit is not saved.', other: '# edits are not saved.' });
  const advice =
    failure === 'full'
      ? t`This device’s storage is full. Free some space, keep the app open, and try again.`
      : t`This device’s storage is not working. Keep the app open and try again.`;
  return `${count} ${advice}`;
}

async function retry() {
  if (await replica.saved()) await replica.load([]);
}

/** Stays for as long as the store cannot be read, or edits on screen are not in it. */
export function StorageBanner() {
  const failure = useReplica(() => replica.failure);
  const unsaved = useReplica(() => (replica.failure ? replica.unsaved : 0));
  if (!failure) return null;
  return (
    <AppBanner
      tone="error"
      icon={TriangleAlert}
      message={describe(failure, unsaved)}
      action={{ label: t`Try again`, onPress: () => void retry() }}
    />
  );
}
