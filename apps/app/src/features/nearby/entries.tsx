import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import { useShared } from '@/data/sharing';
import { deferredPart } from '@/ui/deferred';
import { ListRow } from '@/ui/ListRow';

const load = () => import('./screens');
const ShareSheet = deferredPart(load, 'ShareSheet');

export const NearbyRoute = deferredPart(load, 'NearbyScreen');

export function ShareHost() {
  const shared = useShared();
  return shared && <ShareSheet shared={shared} />;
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
