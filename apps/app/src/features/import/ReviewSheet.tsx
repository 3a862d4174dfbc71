import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isUnicode } from '@team-gantt/core/formats/encodings';
import { DEFAULTS } from '@team-gantt/core/model/defaults';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/job/ProgressBar';
import { closePanel } from '@/data/panel';
import { useReplica } from '@/data/replica';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout } from '@/ui/theme';
import { ColumnRoles } from './ColumnRoles';
import { DateOrderQuestion, DayCountChoice } from './DateChoices';
import { projectNameOf, type Destination } from './destination';
import { DestinationFields } from './DestinationFields';
import { EncodingChoice, SheetChoice } from './FileChoices';
import { TaskPreview } from './TaskPreview';
import { UnlockNotice } from './UnlockNotice';
import { useImport } from './use-import';
import type { OpenedFile } from './use-plan-file';
import { useReview } from './use-review';
import { Warnings } from './Warnings';
import { formatWeek } from './week';
import { describeRefusal } from './wording/describe';

interface ReviewSheetProps {
  file: OpenedFile;
  /** Null until the user has changed the destination. */
  chosen: Destination | null;
  onChoose: (destination: Destination) => void;
  onChangeFile: () => void;
}

/** Shows what a file will bring, lets the user amend how it is read, and imports it. */
export function ReviewSheet({ file, chosen, onChoose, onChangeFile }: ReviewSheetProps) {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const phone = useLayout() === 'phone';
  const { name: fileName, source, reopen } = file;
  const name = projectNameOf(fileName ?? t`Pasted plan`, source.plan?.name);
  const destination = useMemo(() => chosen ?? { projectId: null, name }, [chosen, name]);
  const project = useReplica((state) => (destination.projectId ? state.project(destination.projectId) : undefined));
  const { review, refusal, question, choices, progress: checking, answer, assign } = useReview(source, project);
  const { locked, own, progress: importing, error, start, cancel } = useImport(review, destination, project);

  const problem =
    refusal?.code === 'no_title_column'
      ? t`Under Columns, choose the one that holds the tasks’ titles.`
      : refusal && refusal.code !== 'ambiguous_dates' && describeRefusal(i18n, refusal);
  const message = problem || error;
  const progress = importing ?? checking;
  const usesDurations =
    choices.dayCount !== undefined || review?.warnings.some(({ code }) => code === 'from_working_days');
  const encodingInDoubt = source.encoding && (!isUnicode(source.encoding) || refusal?.code === 'bad_encoding');
  const workDays = source.plan?.workDays;
  const week = workDays && workDays !== (project?.workDays ?? DEFAULTS.workDays) ? formatWeek(workDays) : null;
  const count = review?.plan.tasks.length ?? 0;

  return (
    <Sheet
      wide
      tall
      title={fileName === null ? t`Import pasted rows` : t`Import ${fileName}`}
      onClose={closePanel}
      footer={
        <>
          {progress && <ProgressBar {...progress} />}
          {/* Here it stays in view while the user scrolls to the columns to mend it. */}
          {!progress && message && (
            <Banner inset tone="error" icon={CircleAlert} message={message} style={styles.error} />
          )}
          {importing ? (
            <Button label={t`Cancel`} onPress={cancel} />
          ) : (
            <Button label={fileName === null ? t`Back` : t`Change file`} onPress={onChangeFile} />
          )}
          <Button
            variant="primary"
            label={plural(count, { 0: 'Import', one: 'Import # task', other: 'Import # tasks' })}
            disabled={!review}
            busy={progress !== null && review !== undefined}
            onPress={start}
            style={phone && styles.grow}
          />
        </>
      }
    >
      <UnlockNotice locked={locked} own={own} />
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
    </Sheet>
  );
}

const useStyles = makeStyles(() => ({
  stack: { gap: 20 },
  panes: { flexDirection: 'row', alignItems: 'flex-start', gap: 28, paddingTop: 4 },
  main: { flex: 1 },
  side: { width: 264 },
  grow: { flexGrow: 1 },
  error: { width: '100%', marginBottom: 4 },
}));
