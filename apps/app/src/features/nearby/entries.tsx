import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import { Suspense } from 'react';
import { useShared } from '@/data/sharing';
import { deferred } from '@/ui/deferred';
import { ListRow } from '@/ui/ListRow';

const NearbyScreen = deferred(async () => ({ default: (await import('./screens')).NearbyScreen }));
const ShareSheet = deferred(async () => ({ default: (await import('./screens')).ShareSheet }));

export function NearbyRoute() {
  return (
    <Suspense>
      <NearbyScreen />
    </Suspense>
  );
}

export function ShareHost() {
  const shared = useShared();
  return <Suspense>{shared && <ShareSheet shared={shared} />}</Suspense>;
}

export function NearbyRow() {
  const { t } = useLingui();
  return (
    <ListRow
      icon={Radar}
      title={t`Nearby`}
      subtitle={t`Receive a task or an invite`}
      onPress={() => router.push('/nearby')}
    />
  );
}
