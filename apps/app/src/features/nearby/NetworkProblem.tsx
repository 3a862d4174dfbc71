import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Linking } from 'react-native';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function NetworkProblem({ status, onRetry }: { status: 'denied' | 'failed'; onRetry: () => void }) {
  const { t } = useLingui();
  if (status === 'failed') {
    return (
      <EmptyState
        icon={WifiOff}
        title={t`The local network cannot be used`}
        message={t`Check that Wi-Fi is on. A QR code, a link or a file works without it.`}
      >
        <Button label={t`Try again`} onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={WifiOff}
      title={t`Allow access to the local network`}
      message={t`Team Gantt needs it to find devices on your Wi-Fi. Turn on Local Network in Settings, or use a QR code, a link or a file.`}
    >
      <Button variant="primary" label={t`Open Settings`} onPress={() => Linking.openSettings()} />
      <Button variant="plain" label={t`Try again`} onPress={onRetry} />
    </EmptyState>
  );
}
