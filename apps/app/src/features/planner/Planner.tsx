import type { Day } from '@team-gantt/core/model/day';
import { Suspense, useEffect, useRef, useState, type ComponentType, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { calendarStatusLoaded } from '@/data/calendar';
import { showPanel } from '@/data/panel';
import { prefsLoaded } from '@/data/prefs';
import { replica, useReplica } from '@/data/replica';
import { deferred } from '@/ui/deferred';
import { useLayout } from '@/ui/theme';
import { AddButton } from './AddButton';
import { useChart, type Chart } from './chart';
import { newProject } from './new-items';
import { RowMenu } from './RowMenu';
import { Toolbar } from './Toolbar';
import { usePlannerChart } from './use-planner-chart';
import { Timeline } from './view/Timeline';
import { lastPositionLoaded } from './viewport/last-position';

const KeysSheet = deferred(() => import('./KeysSheet'));

/** What other features bring to this screen. */
interface PlannerProps {
  banner: ReactNode;
  /** In the toolbar. */
  status: ReactNode;
  /** Beside the timeline, or over it as a sheet. */
  panel: ReactNode;
  Empty: ComponentType<{ onCreate: () => void; onImport: () => void }>;
  DayAgenda: ComponentType<{ day: Day; onClose: () => void }>;
  MonthCalendar: ComponentType<{
    day: Day;
    anchor: RefObject<View | null>;
    onPick: (day: Day) => void;
    onClose: () => void;
  }>;
}

function Popup({
  chart,
  monthRef,
  DayAgenda,
  MonthCalendar,
}: PlannerProps & { chart: Chart; monthRef: RefObject<View | null> }) {
  const popup = useChart(chart, (state) => state.popup);
  const onClose = () => chart.set({ popup: null });
  switch (popup?.kind) {
    case 'agenda':
      return <DayAgenda day={popup.day} onClose={onClose} />;
    case 'month':
      return (
        <MonthCalendar day={chart.focusDay} anchor={monthRef} onPick={(day) => chart.goToDay(day)} onClose={onClose} />
      );
    case 'keys':
      return <KeysSheet onClose={onClose} />;
    case 'menu':
      return <RowMenu chart={chart} at={popup} onClose={onClose} />;
    default:
      return null;
  }
}

function FloatingAdd({ chart }: { chart: Chart }) {
  return useChart(chart, (state) => state.typing === null) && <AddButton chart={chart} floating />;
}

function LoadedPlanner(props: PlannerProps) {
  const { chart, metrics } = usePlannerChart();
  const phone = useLayout() === 'phone';
  const insets = useSafeAreaInsets();
  const empty = useReplica((state) => state.projects().length === 0);
  const monthRef = useRef<View>(null);
  return (
    <View role="main" style={[styles.fill, { paddingTop: insets.top, paddingRight: insets.right }]}>
      <Toolbar chart={chart} monthRef={monthRef} empty={empty} status={props.status} />
      {props.banner}
      <View style={styles.row}>
        <View style={styles.fill}>
          {empty ? (
            <Suspense>
              <props.Empty onCreate={() => void newProject()} onImport={() => void showPanel({ kind: 'import' })} />
            </Suspense>
          ) : (
            <Timeline chart={chart} metrics={metrics} />
          )}
          {phone && !empty && <FloatingAdd chart={chart} />}
        </View>
        {props.panel}
      </View>
      <Suspense>
        <Popup {...props} chart={chart} monthRef={monthRef} />
      </Suspense>
    </View>
  );
}

let settingsRead = false;
const settingsLoaded = Promise.all([prefsLoaded, lastPositionLoaded, calendarStatusLoaded]).then(
  () => (settingsRead = true),
);

/** Waits the few milliseconds that the device's stores take, so that nothing jumps after the first paint. */
export function Planner(props: PlannerProps) {
  const [hasSettings, setHasSettings] = useState(settingsRead);
  useEffect(() => void settingsLoaded.then(setHasSettings), []);
  return useReplica(() => replica.ready) && hasSettings && <LoadedPlanner {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
