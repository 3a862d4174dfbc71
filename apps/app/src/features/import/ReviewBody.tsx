import { useLingui } from '@lingui/react/macro';
import { isUnicode } from '@team-gantt/core/formats/encodings';
import { DEFAULTS } from '@team-gantt/core/model/defaults';
import type { Project } from '@team-gantt/core/model/records';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/theme';
import { ColumnRoles } from './ColumnRoles';
import { DateOrderQuestion, DayCountChoice } from './DateChoices';
import type { Destination } from './destination';
import { DestinationFields } from './DestinationFields';
import { EncodingChoice, SheetChoice } from './FileChoices';
import { TaskPreview } from './TaskPreview';
import type { OpenedFile } from './use-plan-file';
import type { useReview } from './use-review';
import { Warnings } from './Warnings';
import { formatWeek } from './week';

interface ReviewBodyProps extends Omit<ReturnType<typeof useReview>, 'progress'> {
  file: OpenedFile;
  /** Undefined for a new one. */
  project: Project | undefined;
  destination: Destination;
  onChoose: (destination: Destination) => void;
}

/** Memoised, since drawing it at each move of the progress bar would slow the work by a fifth. */
export const ReviewBody = memo(function ReviewBody(props: ReviewBodyProps) {
  const { file, project, destination, onChoose, review, refusal, question, choices, answer, assign } = props;
  const { t } = useLingui();
  const phone = useLayout() === 'phone';
  const { source, reopen } = file;
  const usesDurations =
    choices.dayCount !== undefined || review?.warnings.some(({ code }) => code === 'from_working_days');
  const encodingInDoubt = source.encoding && (!isUnicode(source.encoding) || refusal?.code === 'bad_encoding');
  const workDays = source.plan?.workDays;
  const week = workDays && workDays !== (project?.workDays ?? DEFAULTS.workDays) ? formatWeek(workDays) : null;

  return (
    <>
      <DestinationFields value={destination} onChange={onChoose} />
      <SheetChoice {...file} />
      {encodingInDoubt && <EncodingChoice value={source.encoding ?? null} reopen={reopen} />}
      {week && !project && <Text variant="caption" tone="muted">{t`Working week, from the file: ${week}`}</Text>}
      <View style={phone ? styles.stack : styles.panes}>
        <View style={[styles.stack, !phone && styles.main]}>
          {question && (
            <DateOrderQuestion
              question={question}
              value={choices.dateOrder}
              onChange={(dateOrder) => answer({ dateOrder })}
            />
          )}
          {review && <Warnings review={review} lostWeek={project ? week : null} />}
          {usesDurations && <DayCountChoice value={choices.dayCount} onChange={(dayCount) => answer({ dayCount })} />}
          {review && <TaskPreview review={review} />}
        </View>
        {source.table && (
          <View style={!phone && styles.side}>
            <ColumnRoles table={source.table} mapping={choices.mapping} onAssign={assign} />
          </View>
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  stack: { gap: 20 },
  panes: { flexDirection: 'row', alignItems: 'flex-start', gap: 28, paddingTop: 4 },
  main: { flex: 1 },
  side: { width: 264 },
});
