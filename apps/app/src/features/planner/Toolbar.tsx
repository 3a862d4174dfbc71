import { useLingui } from '@lingui/react/macro';
import { startOfMonth } from '@team-gantt/core/model/day';
import type { Direction } from '@team-gantt/core/sync/history';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode, Ref } from 'react';
import { Platform, View } from 'react-native';
import { useHistory } from '@/data/mutate';
import { formatDay } from '@/i18n/dates';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { MenuTrigger, type MenuItem } from '@/ui/Menu';
import { CONTROL } from '@/ui/metrics';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { AddButton } from './AddButton';
import { useChart, useViewport, type Chart } from './chart';
import { COMMANDS, runCommand, type CommandName } from './input/commands';
import { keyHint } from './input/keys';
import { zoomOf } from './viewport/metrics';

const ZOOMS = ['days', 'weeks', 'months'] as const;

/** The most characters that fit beside a phone's buttons. */
const PHONE_TITLE_LENGTH = 10;

interface ToolbarProps {
  chart: Chart;
  /** For the month calendar to open under. */
  monthRef: Ref<View>;
  /** Without a project there is no timeline to steer. */
  empty: boolean;
  status: ReactNode;
}

function MonthButton({ chart, monthRef }: Omit<ToolbarProps, 'empty' | 'status'>) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  useChart(chart, (state) => state.markedDay);
  const day = useViewport(chart, () => startOfMonth(chart.focusDay));
  const month = formatDay(day, 'monthYear');
  const cramped = useLayout() === 'phone' && month.length > PHONE_TITLE_LENGTH;
  return (
    <Touchable
      ref={monthRef}
      aria-label={t`${month}, month calendar`}
      onPress={() => runCommand(chart, 'month')}
      style={styles.month}
    >
      <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.shrink}>
        {cramped ? formatDay(day, 'shortMonthYear') : month}
      </Text>
      <ChevronDown size={16} color={color.text} />
    </Touchable>
  );
}

function HistoryButton({ chart, direction }: { chart: Chart; direction: Direction }) {
  const { t } = useLingui();
  const possible = useHistory((history) => history[direction]);
  return (
    <IconButton
      icon={direction === 'undo' ? Undo : Redo}
      label={t(COMMANDS[direction].label)}
      hint={keyHint(direction)}
      disabled={!possible}
      onPress={() => runCommand(chart, direction)}
    />
  );
}

export function Toolbar({ chart, monthRef, empty, status }: ToolbarProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const layout = useLayout();
  const phone = layout === 'phone';
  const zoom = useViewport(chart, (state) => zoomOf(state.frame.dayWidth));
  const nameWidth = useViewport(chart, (state) => state.frame.metrics.nameWidth);
  const canRedo = useHistory((history) => phone && history.redo);
  const labelOf = (name: CommandName) => t(COMMANDS[name].label);
  const item = (name: CommandName): MenuItem => ({
    label: labelOf(name),
    hint: keyHint(name),
    onSelect: () => runCommand(chart, name),
  });

  const roomy = layout === 'desktop';
  const more: MenuItem[] = [
    ...(roomy || empty ? [] : ZOOMS.map((level) => ({ ...item(level), checked: level === zoom }))),
    ...(phone ? [{ ...item('redo'), icon: Redo, disabled: !canRedo, startsGroup: !empty }] : []),
    ...(Platform.OS === 'web' && !phone && !empty ? [{ ...item('keys'), startsGroup: !roomy }] : []),
  ];

  return (
    <View style={[styles.bar, !phone && styles.ruled]}>
      <View style={[styles.heading, roomy ? { width: nameWidth - 8 } : styles.grow]}>
        {empty ? (
          <Text role="heading" aria-level={1} variant="title" style={styles.title}>
            {t`Planner`}
          </Text>
        ) : (
          <MonthButton chart={chart} monthRef={monthRef} />
        )}
      </View>
      {!empty && <Button label={t`Today`} onPress={() => runCommand(chart, 'today')} style={styles.spaced} />}
      {roomy && !empty && (
        <Segmented
          label={t`Zoom`}
          options={ZOOMS.map((value) => ({ value, label: labelOf(value) }))}
          value={zoom}
          onChange={(level) => runCommand(chart, level)}
        />
      )}
      {roomy && <View style={styles.grow} />}
      {status}
      <HistoryButton chart={chart} direction="undo" />
      {!phone && <HistoryButton chart={chart} direction="redo" />}
      {more.length > 0 && (
        <MenuTrigger label={t`More`} items={more}>
          {(props) => <IconButton {...props} icon={Ellipsis} label={t`More`} />}
        </MenuTrigger>
      )}
      {!phone && <AddButton chart={chart} />}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  ruled: { borderBottomWidth: 1, borderColor: color.line, paddingEnd: 16 },
  heading: { flexDirection: 'row', flexShrink: 1 },
  title: { paddingHorizontal: 8 },
  month: {
    minHeight: CONTROL,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  spaced: { marginEnd: 8 },
}));
