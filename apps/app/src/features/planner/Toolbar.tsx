import { useLingui } from '@lingui/react/macro';
import type { Direction } from '@team-gantt/core/sync/history';
import Calendar1 from 'lucide-react-native/icons/calendar-1';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode, Ref } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useHasArchived } from '@/data/archived-projects';
import { useHistory } from '@/data/mutate';
import { showPanel } from '@/data/panel';
import { useReplica } from '@/data/replica';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { MenuTrigger } from '@/ui/Menu';
import { mirrored } from '@/ui/Mirror';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout } from '@/ui/theme';
import { AddButton } from './AddButton';
import { useChart, useViewport, type Chart } from './chart';
import { hasCriteria } from './find/criteria';
import { FilterButton } from './find/FilterButton';
import { COMMANDS, runCommand, type CommandName } from './input/commands';
import { keyHint } from './input/keys';
import { applies, commandItem, grouped } from './menu-items';
import { MonthButton } from './MonthButton';
import { onRequest } from './on-request';
import { startPicking } from './select/picking';
import { zoomOf } from './viewport/metrics';

const Undo = mirrored(Undo2);
const Redo = mirrored(Redo2);

const FindStatus = onRequest('FindStatus');

const ZOOMS = ['days', 'weeks', 'months'] as const;

/** On a narrower screen Today is an icon, to leave the month room. */
const NARROW = 360;

interface ToolbarProps {
  chart: Chart;
  /** For the month calendar to open under. */
  monthRef: Ref<View>;
  filterRef: Ref<View>;
  /** Without a project there is no timeline to steer. */
  empty: boolean;
  status: ReactNode;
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

function MoreMenu({ chart, empty }: Pick<ToolbarProps, 'chart' | 'empty'>) {
  const { t } = useLingui();
  const layout = useLayout();
  const phone = layout === 'phone';
  const hasArchived = useHasArchived();
  const several = useReplica((state) => state.projects().length > 1);
  if (empty && !phone && !hasArchived) return null;

  function items() {
    const { criteria, showsCritical } = chart.state;
    const history = useHistory.getState();
    const zoom = zoomOf(chart.viewport.dayWidth);
    const item = (name: CommandName) => commandItem(chart, name);
    return grouped(
      phone
        ? [
            { ...item('undo'), icon: Undo, disabled: !history.undo },
            { ...item('redo'), icon: Redo, disabled: !history.redo },
          ]
        : [],
      layout === 'desktop' || empty ? [] : ZOOMS.map((level) => ({ ...item(level), checked: level === zoom })),
      several && !criteria.byPerson ? [item('collapseAll'), item('expandAll')] : [],
      [
        applies(chart, 'menu') && item('menu'),
        !empty && { label: t`Select tasks`, onSelect: () => startPicking(chart) },
        !empty && { ...item('critical'), checked: showsCritical },
        hasArchived && { label: t`Archived projects`, onSelect: () => void showPanel({ kind: 'archived' }) },
        Platform.OS === 'web' && !phone && !empty && item('keys'),
      ],
    );
  }

  return (
    <MenuTrigger label={t`More`} items={items}>
      {(props) => <IconButton {...props} icon={Ellipsis} label={t`More`} />}
    </MenuTrigger>
  );
}

export function Toolbar({ chart, monthRef, filterRef, empty, status }: ToolbarProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const layout = useLayout();
  const phone = layout === 'phone';
  const zoom = useViewport(chart, (state) => zoomOf(state.frame.dayWidth));
  const nameWidth = useViewport(chart, (state) => state.frame.metrics.nameWidth);
  const finding = useChart(chart, (state) => hasCriteria(state.criteria));
  const roomy = layout === 'desktop';
  const narrow = useWindowDimensions().width < NARROW;
  const today = { label: t`Today`, onPress: () => runCommand(chart, 'today') };

  return (
    <View style={[styles.bar, !phone && styles.ruled]}>
      <View style={roomy ? { width: nameWidth - 8 } : styles.grow}>
        {empty ? (
          <Text role="heading" aria-level={1} variant="title" style={styles.title}>
            {t`Planner`}
          </Text>
        ) : (
          <MonthButton key={layout} chart={chart} ref={monthRef} width={roomy ? nameWidth - 8 : undefined} />
        )}
      </View>
      {!empty && (narrow ? <IconButton {...today} icon={Calendar1} /> : <Button {...today} style={styles.spaced} />)}
      {roomy && !empty && (
        <Segmented
          label={t`Zoom`}
          options={ZOOMS.map((value) => ({ value, label: t(COMMANDS[value].label) }))}
          value={zoom}
          onChange={(level) => runCommand(chart, level)}
        />
      )}
      {!phone && !empty && <FilterButton chart={chart} ref={filterRef} />}
      {roomy && finding && !empty && <FindStatus chart={chart} />}
      {roomy && <View style={styles.grow} />}
      {status}
      {phone && !empty && (
        <IconButton icon={Search} label={t`Find a task`} onPress={() => runCommand(chart, 'search')} />
      )}
      {!phone && <HistoryButton chart={chart} direction="undo" />}
      {!phone && <HistoryButton chart={chart} direction="redo" />}
      <MoreMenu chart={chart} empty={empty} />
      {!phone && <AddButton chart={chart} />}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  ruled: { borderBottomWidth: 1, borderColor: color.line, paddingEnd: 16 },
  title: { paddingHorizontal: 8 },
  grow: { flex: 1 },
  spaced: { marginEnd: 8 },
}));
