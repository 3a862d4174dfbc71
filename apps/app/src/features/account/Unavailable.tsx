import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

interface UnavailableProps {
  /** What the server said, if it answered. */
  reason?: string;
  busy?: boolean;
  onRetry: () => void;
  children?: ReactNode;
}

export function Unavailable({ reason, busy, onRetry, children }: UnavailableProps) {
  const { t } = useLingui();
  const cause = reason ?? t`The server cannot be reached.`;
  return (
    <EmptyState
      icon={CloudOff}
      title={t`Sign-in unavailable`}
      message={t`${cause} You can keep planning on this device, and sign in later to sync and share.`}
    >
      <Button label={t`Try again`} busy={busy} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
