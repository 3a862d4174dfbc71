import type { Day } from '@team-gantt/core/model/day';
import { Suspense, useEffect, useRef, useState, type ComponentType, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHolidays, useShownRegions } from '@/data/holidays';
import { showPanel } from '@/data/panel';
import { replica, useReplica } from '@/data/replica';
import { sidesOf } from '@/ui/direction';
import { useLayout } from '@/ui/theme';
import { AddButton } from './AddButton';
import { useChart, type Chart } from './chart';
import type { ChartState } from './chart-state';
import { hasCriteria } from './find/criteria';
import { headStart } from './head-start';
import { newProject } from './new-items';
import { onRequest } from './on-request';
import { isInPlanner } from './scene/listing';
import { Toolbar } from './Toolbar';
import { useMetrics, usePlannerChart } from './use-planner-chart';
import { useLook } from './view/look';
import { Timeline } from './view/Timeline';

const AssignPicker = onRequest('AssignPicker');
const FilterMenu = onRequest('FilterMenu');
const FindBar = onRequest('FindBar');
const Finder = onRequest('Finder');
const KeysSheet = onRequest('KeysSheet');
const PersonFilter = onRequest('PersonFilter');
const RowMenu = onRequest('RowMenu');
const SelectionBar = onRequest('SelectionBar');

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

/** The controls that popups open under. Only one of the bars that hold them is on show. */
type Anchors = Record<'monthRef' | 'filterRef' | 'assignRef', RefObject<View | null>>;

/** For a popup whose control is not on show. */
const UNDER_TOOLBAR = { x: 120, y: 56 };

function Popup({
  chart,
  monthRef,
  filterRef,
  assignRef,
  DayAgenda,
  MonthCalendar,
}: PlannerProps & Anchors & { chart: Chart }) {
  const popup = useChart(chart, (state) => state.popup);
  const onClose = () => chart.set({ popup: null });
  const under = (ref: RefObject<View | null>) => ({ chart, onClose, anchor: ref.current ? ref : UNDER_TOOLBAR });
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
      return <RowMenu chart={chart} anchor={popup} onClose={onClose} />;
    case 'filter':
      return <FilterMenu {...under(filterRef)} />;
    case 'filterPerson':
      return <PersonFilter {...under(filterRef)} />;
    case 'assign':
      return <AssignPicker {...under(assignRef)} />;
    default:
      return null;
  }
}

function FloatingAdd({ chart }: { chart: Chart }) {
  return useChart(chart, (state) => !state.typing && !state.picked) && <AddButton chart={chart} floating />;
}

const isFinding = ({ searching, criteria }: ChartState) => searching || hasCriteria(criteria);

function TopBar({
  chart,
  empty,
  status,
  assignRef,
  ...refs
}: Anchors & { chart: Chart; empty: boolean; status: ReactNode }) {
  const phone = useLayout() === 'phone';
  const picking = useChart(chart, (state) => state.picked !== null);
  const finding = useChart(chart, (state) => phone && isFinding(state));
  if (picking && !empty) return <SelectionBar chart={chart} assignRef={assignRef} />;
  if (finding && !empty) return <FindBar chart={chart} filterRef={refs.filterRef} />;
  return <Toolbar {...{ chart, empty, status, ...refs }} />;
}

function FinderOnRequest({ chart }: { chart: Chart }) {
  return useChart(chart, isFinding) && <Finder chart={chart} />;
}

function LoadedPlanner(props: PlannerProps) {
  const { chart, metrics } = usePlannerChart();
  const phone = useLayout() === 'phone';
  const insets = useSafeAreaInsets();
  const empty = useReplica((state) => !state.projects().some(isInPlanner));
  const anchors = { monthRef: useRef<View>(null), filterRef: useRef<View>(null), assignRef: useRef<View>(null) };
  return (
    <View role="main" style={[styles.fill, { paddingTop: insets.top, paddingEnd: sidesOf(insets).end }]}>
      <View style={styles.top}>
        <TopBar {...{ chart, empty, ...anchors }} status={props.status} />
      </View>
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
          {!empty && <FinderOnRequest chart={chart} />}
          {phone && !empty && <FloatingAdd chart={chart} />}
        </View>
        {props.panel}
      </View>
      <Suspense>
        <Popup {...props} {...anchors} chart={chart} />
      </Suspense>
    </View>
  );
}

/** Makes the timeline's styles and fetches its holidays while the stores are being read, whichever tab is first. */
export function PlannerHeadStart() {
  const look = useLook(useMetrics());
  for (const { color } of useReplica((state) => state.projects())) look.tone(color);
  useHolidays(useShownRegions());
  return null;
}

let storesRead = false;
const storesLoaded = headStart.then(() => (storesRead = true));

/** Waits the few milliseconds that the device's stores take, so that nothing jumps after the first paint. */
export function Planner(props: PlannerProps) {
  const [hasStores, setHasStores] = useState(storesRead);
  useEffect(() => void storesLoaded.then(setHasStores), []);
  return useReplica(() => replica.ready) && hasStores && <LoadedPlanner {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Nothing jumps while a bar is being fetched.
  top: { minHeight: 56 },
  row: { flex: 1, flexDirection: 'row' },
});
