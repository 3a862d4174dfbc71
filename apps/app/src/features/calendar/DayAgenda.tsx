import { useLingui } from '@lingui/react/macro';
import { FIRST_DAY, LAST_DAY, type Day } from '@team-gantt/core/model/day';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { showPanel } from '@/data/panel';
import { reveal } from '@/data/reveal';
import { useToday } from '@/data/today';
import { formatDay } from '@/i18n/dates';
import { ChevronBack, ChevronForward } from '@/ui/arrows';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { AgendaSection } from './AgendaSection';
import type { DueTask } from './due-tasks';
import { eventTimes } from './event-times';
import { useDays } from './use-days';

/** One day's holidays, events and due tasks, starting at `day`. */
export default function DayAgenda({ day: openedOn, onClose }: { day: Day; onClose: () => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  const theme = useTheme();
  const today = useToday();
  const [day, setDay] = useState(openedOn);
  const days = useDays({ firstDay: day, lastDay: day });
  const { holidays, events, due } = days.on(day);
  const weekday = formatDay(day, 'weekday');

  function open({ project, task }: DueTask) {
    const target = { projectId: project.id, taskId: task.id };
    onClose();
    reveal(target);
    void showPanel({ kind: 'task', ...target });
  }

  function renderTask(item: DueTask) {
    const { project, task, progress } = item;
    const projectName = project.name;
    return (
      <ListRow
        key={task.id}
        title={task.title}
        subtitle={day < today ? t`${projectName} · Overdue, ${progress}% done` : t`${projectName} · ${progress}% done`}
        leading={<View style={[styles.mark, { backgroundColor: theme.project[project.color] }]} />}
        onPress={() => open(item)}
      />
    );
  }

  const heading = (
    <View style={styles.heading}>
      <View aria-live="polite" style={styles.date}>
        <Text variant="caption" tone={day === today ? 'accent' : 'muted'}>
          {day === today ? t`Today, ${weekday}` : weekday}
        </Text>
        <Text role="heading" aria-level={2} variant="title">
          {formatDay(day, 'medium')}
        </Text>
      </View>
      <IconButton
        icon={ChevronBack}
        label={t`Previous day`}
        disabled={day <= FIRST_DAY}
        onPress={() => setDay(day - 1)}
      />
      <IconButton
        icon={ChevronForward}
        label={t`Next day`}
        disabled={day >= LAST_DAY}
        onPress={() => setDay(day + 1)}
      />
    </View>
  );

  return (
    <Sheet title={formatDay(day, 'full')} heading={heading} onClose={onClose} scroll={false}>
      <ScrollView key={day} focusable style={styles.list} contentContainerStyle={styles.sections}>
        {holidays.map((name) => (
          <View key={name} style={styles.holiday}>
            <Text variant="control" tone="due" style={styles.date}>
              {name}
            </Text>
            <Text variant="caption" tone="due">{t`Holiday`}</Text>
          </View>
        ))}
        <AgendaSection
          title={t`Events`}
          items={events}
          renderItem={(event) => (
            <ListRow
              key={event.key}
              title={event.title || t`No title`}
              subtitle={eventTimes(event, day)}
              leading={<View style={styles.mark} />}
            />
          )}
        />
        <AgendaSection title={t`Tasks due`} items={due} renderItem={renderTask} />
        {events.length + due.length === 0 &&
          (days.loading ? (
            <Spinner style={styles.loading} />
          ) : (
            <EmptyState icon={CalendarCheck} title={t`A clear day`} message={t`No events, and no tasks due.`} />
          ))}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = makeStyles(({ color }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', paddingTop: 8, paddingBottom: 4 },
  date: { flex: 1 },
  // The same height every day, so that the arrows stay under the finger.
  list: { height: 400, flexGrow: 0 },
  sections: { flexGrow: 1, gap: 16, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20 },
  holiday: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.control,
    backgroundColor: color.dueTint,
  },
  mark: { width: 4, height: 32, borderRadius: 2, backgroundColor: color.arrow },
  loading: { flexGrow: 1 },
}));
