import { useLingui } from '@lingui/react/macro';
import type { Feature } from '@team-gantt/core/rules/plans';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { showPaywall } from '@/data/plan';
import { Banner } from '@/ui/Banner';

/** Stands where the composer would. */
export function UpgradeBanner({ feature, message }: { feature: Feature; message: string }) {
  const { t } = useLingui();
  return (
    <Banner
      inset
      icon={Lock}
      message={message}
      action={{ label: t`Upgrade`, onPress: () => void showPaywall(feature) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { margin: 12 } });
