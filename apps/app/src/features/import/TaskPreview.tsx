import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Plan, PlanLink } from '@team-gantt/core/formats/plan/plan';
import { partsOf } from '@team-gantt/core/model/day';
import type { Dates } from '@team-gantt/core/model/records';
import { lengthOf } from '@team-gantt/core/rules/rollup';
import { View, type DimensionValue } from 'react-native';
import { formatDay } from '@/i18n/dates';
import { formatPercent } from '@/i18n/digits';
import { joinFacts } from '@/i18n/facts';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout } from '@/ui/theme';
import type { PreviewRow } from './preview-rows';
import type { Review } from './review';
import { Section } from './Section';

const ROWS_ON_PHONES = 6;

const percent = (part: number, whole: number): DimensionValue => `${(part / whole) * 100}%`;

function Bar({ row: { task, summary, isParent }, span }: { row: PreviewRow; span: Dates }) {
  const styles = useStyles();
  const place = {
    marginStart: percent(summary.startDate - span.startDate, lengthOf(span)),
    width: percent(lengthOf(summary), lengthOf(span)),
  };
  return (
    <View aria-hidden style={styles.track}>
      {task.milestone ? (
        <View style={{ marginStart: place.marginStart }}>
          <View style={styles.diamond} />
        </View>
      ) : (
        <View style={[styles.bar, isParent && styles.parentBar, place]}>
          <View style={[styles.done, { width: percent(summary.progress, 100) }]} />
        </View>
      )}
    </View>
  );
}

function formatDates({ startDate, endDate }: Dates): string {
  const sameYear = partsOf(startDate).year === partsOf(endDate).year;
  const end = formatDay(endDate, 'medium');
  return startDate === endDate ? end : `${formatDay(startDate, sameYear ? 'short' : 'medium')} – ${end}`;
}

/** As planners write it: `Walls`, or `Walls (SS+2)`. */
function formatLink({ tasks }: Plan, { from, type, lag }: PlanLink): string {
  const { title } = tasks[from]!;
  return type === 'FS' && lag === 0 ? title : `${title} (${type}${lag > 0 ? '+' : ''}${lag || ''})`;
}

function Row({ row, review, span }: { row: PreviewRow; review: Review; span: Dates }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { task, depth, isParent, summary } = row;
  const placed = !task.dates && !isParent;
  const dates = formatDates(summary);
  const titles = task.links
    .slice(0, 5)
    .map((link) => formatLink(review.plan, link))
    .join(', ');
  const assignee = review.members.find(({ userId }) => userId === review.assigneeIds[row.index]);
  const details = [
    placed ? t`No dates: placed on ${dates}` : dates,
    task.milestone && t`Milestone`,
    summary.progress > 0 && formatPercent(summary.progress),
    assignee && (assignee.name || assignee.email),
    titles && t`after ${titles}`,
  ];
  return (
    <View role="listitem" style={styles.row}>
      <View style={[styles.words, { paddingStart: Math.min(depth, 5) * 16 }]}>
        <Text variant="label" numberOfLines={1} style={isParent ? styles.parentTitle : styles.title}>
          {task.title}
        </Text>
        <Text variant="caption" tone={placed ? 'due' : 'muted'} numberOfLines={2}>
          {joinFacts(details)}
        </Text>
      </View>
      <Bar row={row} span={span} />
    </View>
  );
}

/** The first rows as the timeline will have them. */
export function TaskPreview({ review }: { review: Review }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { subtasks, links, milestones } = review;
  const rows = useLayout() === 'phone' ? review.rows.slice(0, ROWS_ON_PHONES) : review.rows;
  const span = {
    startDate: Math.min(...rows.map(({ summary }) => summary.startDate)),
    endDate: Math.max(...rows.map(({ summary }) => summary.endDate)),
  };
  const count = review.plan.tasks.length;
  const more = count - rows.length;
  const counts = [
    plural(count, { one: '# task', other: '# tasks' }),
    subtasks > 0 && plural(subtasks, { one: '# nested', other: '# nested' }),
    links > 0 && plural(links, { one: '# link', other: '# links' }),
    milestones > 0 && plural(milestones, { one: '# milestone', other: '# milestones' }),
  ];
  return (
    <Section title={t`Preview`} note={joinFacts(counts)}>
      <View role="list">
        {rows.map((row) => (
          <Row key={row.index} {...{ row, review, span }} />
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
  diamond: { width: 8, height: 8, marginStart: -4, backgroundColor: color.accent, transform: [{ rotate: '45deg' }] },
  done: { height: '100%', backgroundColor: color.accent },
  more: { paddingTop: 8 },
}));
