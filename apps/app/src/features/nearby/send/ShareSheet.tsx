import { useLingui } from '@lingui/react/macro';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { closeShare, type Shared } from '@/data/sharing';
import { localNetwork } from '@/platform/nearby';
import { ListRow } from '@/ui/ListRow';
import { Segmented } from '@/ui/Segmented';
import { Sheet } from '@/ui/Sheet';
import { makeStyles } from '@/ui/theme';
import { OfferSummary } from '../OfferSummary';
import { ByCode } from './ByCode';
import { ByNetwork } from './ByNetwork';
import { offerOf } from './offer-of';

export function ShareSheet({ shared }: { shared: Shared }) {
  const { t } = useLingui();
  const styles = useStyles();
  const offer = useMemo(() => offerOf(shared), [shared]);
  const [way, setWay] = useState<'network' | 'code'>('network');
  useEffect(() => {
    if (!offer) closeShare();
  }, [offer]);
  if (!offer) return null;

  const onInvite = 'invite' in shared ? undefined : shared.onInvite;
  const ways = [
    { value: 'network', label: t`Nearby devices` },
    { value: 'code', label: t`Code, link or file` },
  ] as const;
  return (
    <Sheet title={'task' in offer ? t`Share a copy` : t`Invite someone nearby`} onClose={closeShare}>
      <OfferSummary offer={offer} descriptionLines={1} />
      {localNetwork && <Segmented label={t`Way to share`} options={ways} value={way} onChange={setWay} />}
      {localNetwork && way === 'network' ? (
        <ByNetwork network={localNetwork} offer={offer} />
      ) : (
        <ByCode offer={offer} />
      )}
      {onInvite && (
        <View style={styles.invite}>
          <ListRow
            icon={UserPlus}
            title={t`Invite to the project`}
            subtitle={t`To work on the same tasks together`}
            onPress={() => {
              closeShare();
              onInvite();
            }}
          />
        </View>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ color }) => ({
  invite: { marginBottom: -8, paddingTop: 8, borderTopWidth: 1, borderColor: color.line },
}));
