import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useSession } from '@/data/session';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

/** In place of a screen that cannot do without the server. */
export function Unreachable({ busy, onRetry }: { busy?: boolean; onRetry: () => void }) {
  const { t } = useLingui();
  const signedIn = useSession((session) => session?.expired === false);
  return (
    <EmptyState
      icon={CloudOff}
      title={signedIn ? t`You are offline` : t`Sign-in unavailable`}
      message={t`The server cannot be reached. You can keep planning on this device.`}
    >
      <Button label={t`Try again`} busy={busy} onPress={onRetry} />
    </EmptyState>
  );
}
