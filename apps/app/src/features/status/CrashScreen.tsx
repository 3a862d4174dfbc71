import { t } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Platform } from 'react-native';
import { closePanel } from '@/data/panel';
import { replica } from '@/data/replica';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

/** In place of a screen that failed, most likely because the network went before its code had been fetched. */
export function CrashScreen({ retry }: { retry: () => Promise<void> }) {
  async function restart() {
    closePanel();
    // React remembers a failed download until the page is loaded again, and the router has lost its place.
    if (Platform.OS === 'web' && navigator.onLine && (await replica.saved())) location.replace('/');
    else await retry();
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t`This screen could not be shown`}
      message={t`Your plans are still on this device. Check your connection and try again.`}
    >
      <Button variant="primary" label={t`Try again`} onPress={restart} />
    </EmptyState>
  );
}
