import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Plan } from '@team-gantt/core/formats/plan/plan';
import { partsOf } from '@team-gantt/core/model/day';
import type { Dates } from '@team-gantt/core/model/records';
import { lengthOf } from '@team-gantt/core/rules/rollup';
import { useMemo } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useToday } from '@/data/today';
import { formatDay } from '@/i18n/dates';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout } from '@/ui/theme';
import { firstRows, type PreviewRow } from './preview-rows';
import { Section } from './Section';

const percent = (part: number, whole: number): DimensionValue => `${(part / whole) * 100}%`;

function Bar({ row: { summary, isParent }, span }: { row: PreviewRow; span: Dates }) {
  const styles = useStyles();
  const place = {
    marginStart: percent(summary.startDate - span.startDate, lengthOf(span)),
    width: percent(lengthOf(summary), lengthOf(span)),
  };
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, isParent && styles.parentBar, place]}>
        <View style={[styles.done, { width: percent(summary.progress, 100) }]} />
      </View>
    </View>
  );
}

function formatDates({ startDate, endDate }: Dates): string {
  const sameYear = partsOf(startDate).year === partsOf(endDate).year;
  const end = formatDay(endDate, 'medium');
  return startDate === endDate ? end : `${formatDay(startDate, sameYear ? 'short' : 'medium')} – ${end}`;
}

function Row({ row, plan, span }: { row: PreviewRow; plan: Plan; span: Dates }) {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const { task, depth, isParent, summary } = row;
  const placed = !task.dates && !isParent;
  const dates = formatDates(summary);
  const titles = task.dependsOn
    .slice(0, 5)
    .map((index) => plan.tasks[index]!.title)
    .join(', ');
  const details = [
    placed ? t`No dates: placed on ${dates}` : dates,
    summary.progress > 0 && i18n.number(summary.progress / 100, { style: 'percent' }),
    titles && t`after ${titles}`,
  ];
  return (
    <View role="listitem" style={styles.row}>
      <View style={[styles.words, { paddingStart: Math.min(depth, 5) * 16 }]}>
        <Text variant="label" numberOfLines={1} style={isParent ? styles.parentTitle : styles.title}>
          {task.title}
        </Text>
        <Text variant="caption" tone={placed ? 'due' : 'muted'} numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Bar row={row} span={span} />
    </View>
  );
}

/** The first rows as the timeline will have them. */
export function TaskPreview({ plan }: { plan: Plan }) {
  const { t } = useLingui();
  const styles = useStyles();
  const today = useToday();
  const limit = useLayout() === 'phone' ? 6 : 11;
  const { rows, subtasks, links } = useMemo(
    () => ({
      rows: firstRows(plan, today, limit),
      subtasks: plan.tasks.filter(({ parent }) => parent !== null).length,
      links: plan.tasks.reduce((sum, { dependsOn }) => sum + dependsOn.length, 0),
    }),
    [plan, today, limit],
  );
  const span = {
    startDate: Math.min(...rows.map(({ summary }) => summary.startDate)),
    endDate: Math.max(...rows.map(({ summary }) => summary.endDate)),
  };
  const count = plan.tasks.length;
  const more = count - rows.length;
  const counts = [
    plural(count, { one: '# task', other: '# tasks' }),
    subtasks > 0 && plural(subtasks, { one: '# nested', other: '# nested' }),
    links > 0 && plural(links, { one: '# link', other: '# links' }),
  ];
  return (
    <Section title={t`Preview`} note={counts.filter(Boolean).join(' · ')}>
      <View role="list">
        {rows.map((row) => (
          <Row key={row.task.row} {...{ row, plan, span }} />
        ))}
      </View>
      {more > 0 && (
        <Text variant="caption" tone="muted" style={styles.more}>
          {plural(more, { one: 'and # more task', other: 'and # more tasks' })}
        </Text>
      )}
    </Section>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  words: { flex: 1 },
  title: { fontWeight: '400' },
  parentTitle: { fontWeight: '600' },
  track: { width: '28%', height: 12, justifyContent: 'center' },
  bar: { minWidth: 3, height: 12, overflow: 'hidden', borderRadius: 3, backgroundColor: `${color.accent}55` },
  parentBar: { height: 4 },
  done: { height: '100%', backgroundColor: color.accent },
  more: { paddingTop: 8 },
}));
