import { useLingui } from '@lingui/react/macro';
import type { Day } from '@team-gantt/core/model/day';
import type { Task } from '@team-gantt/core/model/records';
import { compareDue, taskDestination } from '@team-gantt/core/rules/due';
import { readMyTasks } from '@team-gantt/core/sync/my-tasks';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ProjectDot } from '@/components/ProjectDot';
import { goTo, useTodayList } from '@/data/destinations';
import { breathe, openPlans, watchDue } from '@/data/due';
import { replica } from '@/data/replica';
import { useToday } from '@/data/today';
import { dueTodayLabel } from '@/i18n/due';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Spinner } from '@/ui/Spinner';

/** Null while no plans are open. */
async function myTasksOn(day: Day): Promise<Task[] | null> {
  const plans = openPlans();
  if (!plans) return null;
  const due: Task[] = [];
  for (const project of plans.state.projects()) {
    await readMyTasks(plans, project, (tasks) => {
      due.push(...tasks.filter((task) => task.endDate === day));
      return breathe();
    });
  }
  return due.sort(compareDue);
}

function useMyTasksOn(day: Day): Task[] | null {
  const [tasks, setTasks] = useState<Task[] | null>(null);
  useEffect(() => {
    // The plan's store reports its own failures.
    const read = () => myTasksOn(day).then(setTasks, () => setTasks([]));
    void read();
    return watchDue(read);
  }, [day]);
  return tasks;
}

function TaskRow({ task }: { task: Task }) {
  const { t } = useLingui();
  const project = replica.state.project(task.projectId);
  if (!project) return null;
  const [projectName, progress] = [project.name, task.progress];
  return (
    <ListRow
      title={task.title}
      subtitle={t`${projectName} · ${progress}% done`}
      leading={<ProjectDot color={project.color} />}
      onPress={() => void goTo(taskDestination(task))}
    />
  );
}

/** The tasks behind the lock screen's count and a day's reminder. */
export function TodayList() {
  const { t } = useLingui();
  const tasks = useMyTasksOn(useToday());
  return (
    <Sheet
      title={tasks?.length ? dueTodayLabel(tasks.length) : t`Due today`}
      scroll={false}
      onClose={() => useTodayList.setState(false, true)}
    >
      <FlatList
        data={tasks}
        keyExtractor={(task) => `${task.projectId} ${task.id}`}
        renderItem={({ item }) => <TaskRow task={item} />}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={
          tasks ? (
            <EmptyState icon={CalendarCheck} title={t`A clear day`} message={t`None of your tasks is due today.`} />
          ) : (
            <Spinner style={styles.loading} />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: 20, paddingBottom: 20 }, loading: { padding: 40 } });
