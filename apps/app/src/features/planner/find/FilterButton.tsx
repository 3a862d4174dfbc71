import { useLingui } from '@lingui/react/macro';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { Ref } from 'react';
import type { View } from 'react-native';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { webProps } from '@/ui/keys';
import { makeStyles, useLayout } from '@/ui/theme';
import { useChart, type Chart } from '../chart';
import { runCommand } from '../input/commands';
import { hasCriteria } from './criteria';

export function FilterButton({ chart, ref }: { chart: Chart; ref: Ref<View> }) {
  const { t } = useLingui();
  const styles = useStyles();
  const open = useChart(chart, (state) => state.popup?.kind === 'filter');
  const active = useChart(chart, ({ criteria }) => hasCriteria({ ...criteria, query: '' }));
  const props = {
    ref,
    icon: ListFilter,
    label: t`Filter`,
    'aria-expanded': open,
    ...webProps({ 'aria-haspopup': 'menu' }),
    style: [styles.button, active && styles.active],
    onPress: () => void runCommand(chart, 'filter'),
  };
  return useLayout() === 'desktop' ? (
    <Button {...props} />
  ) : (
    <IconButton {...props} tone={active ? 'accent' : 'muted'} />
  );
}

const useStyles = makeStyles(({ color }) => ({
  button: { marginStart: 8 },
  active: { borderColor: color.accent, backgroundColor: color.accentTint },
}));
