import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useLayoutEffect } from 'react';
import { ScrollView } from 'react-native';
import { replica, useReplica, useUserId } from '@/data/replica';
import { useToday } from '@/data/today';
import { useWeekStart } from '@/data/week-start';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { makeStyles } from '@/ui/theme';
import { useChart, type Chart } from '../chart';
import { isInPlanner } from '../scene/listing';
import { HEADER_HEIGHT } from '../viewport/metrics';
import { hasCriteria, NO_CRITERIA } from './criteria';
import { foundScene, prepareSearch } from './found-scene';

const unreadProjects = () =>
  replica.state.projects().filter((each) => isInPlanner(each) && !replica.state.tree(each.id));

/** Whether every project is in memory, without which a count would be too low. */
export const useAllRead = (): boolean => useReplica(() => unreadProjects().length === 0);

/** Reads the projects one by one, so that matches show as they come, and then readies their titles. */
async function prepare(isWanted: () => boolean): Promise<void> {
  for (const { id } of unreadProjects()) if (!isWanted() || !(await replica.load([id]))) return;
  const trees = replica.state.projects().flatMap((each) => (isInPlanner(each) && replica.state.tree(each.id)) || []);
  const steps = prepareSearch(trees);
  while (isWanted() && !steps.next().done) await new Promise((resolve) => setTimeout(resolve, 0));
}

/** Keeps the chart's rows in step with its criteria, and says so when they leave none. */
export function Finder({ chart }: { chart: Chart }) {
  const { t } = useLingui();
  const styles = useStyles();
  const criteria = useChart(chart, (state) => state.criteria);
  const none = useChart(chart, () => !!chart.scene.listing.finding && chart.scene.rowCount === 0);
  const [userId, today, weekStart, allRead] = [useUserId(), useToday(), useWeekStart(), useAllRead()];

  useLayoutEffect(() => {
    if (!hasCriteria(criteria)) chart.showScene();
    else chart.showScene((state) => foundScene(state, criteria, { userId, today, weekStart }));
  }, [chart, criteria, userId, today, weekStart]);
  useLayoutEffect(() => () => chart.showScene(), [chart]);
  useEffect(() => {
    let wanted = true;
    void prepare(() => wanted);
    return () => {
      wanted = false;
    };
  }, [userId, allRead]);

  if (!none || !allRead) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.cover} contentContainerStyle={styles.content}>
      <EmptyState icon={SearchX} title={t`No tasks match`} message={t`Try fewer words or fewer filters.`}>
        <Button label={t`Show all tasks`} onPress={() => chart.find(NO_CRITERIA)} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ color }) => ({
  cover: { position: 'absolute', top: HEADER_HEIGHT, start: 0, end: 0, bottom: 0, backgroundColor: color.surface },
  content: { paddingTop: 32 },
}));
