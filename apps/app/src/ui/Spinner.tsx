import { useLingui } from '@lingui/react/macro';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

/** Stands in for what is still to come. `label` is for screen readers. */
export function Spinner({ label, style }: { label?: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useLingui();
  return <ActivityIndicator aria-label={label ?? t`Loading`} color={useTheme().color.muted} style={style} />;
}
