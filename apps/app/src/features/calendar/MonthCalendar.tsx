import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { startOfMonth, startOfWeek, type Day } from '@team-gantt/core/model/day';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { DayMarks } from '@/components/MonthDays';
import { MonthGrid } from '@/components/MonthGrid';
import { useToday } from '@/data/today';
import { useWeekStart } from '@/data/week-start';
import { Button } from '@/ui/Button';
import { IS_TOUCH } from '@/ui/metrics';
import { Popover, type Anchor } from '@/ui/Popover';
import { Text } from '@/ui/Text';
import { makeStyles, useTheme } from '@/ui/theme';
import { useDays } from './use-days';

interface MonthCalendarProps {
  day: Day;
  /** The month's name that opened it. */
  anchor?: Anchor;
  onPick: (day: Day) => void;
  onClose: () => void;
}

const UNDER_THE_TOOLBAR = { x: 88, y: 52 };
const DAYS_SHOWN = 6 * 7;

/** A month to jump by, marked with events, holidays and due tasks. Picking a day also closes it. */
export default function MonthCalendar({ day, anchor = UNDER_THE_TOOLBAR, onPick, onClose }: MonthCalendarProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const today = useToday();
  const weekStart = useWeekStart();
  const [month, setMonth] = useState(startOfMonth(day));
  const firstDay = startOfWeek(month, weekStart);
  const days = useDays({ firstDay, lastDay: firstDay + DAYS_SHOWN - 1 });

  const kinds = {
    event: { name: t`Event`, dot: color.arrow },
    due: { name: t`Task due`, dot: color.accent },
    holiday: { name: t`Holiday`, dot: color.due },
  };

  function marksOf(marked: Day): DayMarks {
    const { holidays, events, due } = days.on(marked);
    const [eventCount, dueCount] = [events.length, due.length];
    const present = [
      eventCount > 0 && { ...kinds.event, words: plural(eventCount, { one: '# event', other: '# events' }) },
      dueCount > 0 && { ...kinds.due, words: plural(dueCount, { one: '# task due', other: '# tasks due' }) },
      holidays.length > 0 && { ...kinds.holiday, words: holidays.join(', ') },
    ].filter((mark) => mark !== false);
    return {
      holiday: holidays.length > 0,
      dots: present.map(({ dot }) => dot),
      label: present.map(({ words }) => words).join(', '),
    };
  }

  function pick(picked: Day) {
    onPick(picked);
    onClose();
  }

  return (
    <Popover
      label={t`Go to date`}
      anchor={anchor}
      width={IS_TOUCH ? 360 : 304}
      height={IS_TOUCH ? 420 : 352}
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.body}>
        <MonthGrid
          month={month}
          onMonthChange={setMonth}
          weekStart={weekStart}
          today={today}
          selected={day}
          onSelect={pick}
          marksOf={marksOf}
          autoFocus
        />
        <View style={styles.footer}>
          <View aria-hidden style={styles.legend}>
            {Object.values(kinds).map(({ name, dot }) => (
              <View key={name} style={styles.kind}>
                <View style={[styles.dot, { backgroundColor: dot }]} />
                <Text variant="caption" tone="muted">
                  {name}
                </Text>
              </View>
            ))}
          </View>
          <Button variant="plain" label={t`Today`} onPress={() => pick(today)} />
        </View>
      </ScrollView>
    </Popover>
  );
}

const useStyles = makeStyles(({ color }) => ({
  body: { padding: 8 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 4,
    paddingTop: 8,
    paddingStart: 10,
    borderTopWidth: 1,
    borderColor: color.line,
  },
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  kind: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dot: { width: 6, height: 6, borderRadius: 3 },
}));
