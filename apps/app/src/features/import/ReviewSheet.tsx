import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '@/components/job/ProgressBar';
import { closePanel } from '@/data/panel';
import { useReplica } from '@/data/replica';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { useLayout } from '@/ui/theme';
import { projectNameOf, type Destination } from './destination';
import { ReviewBody } from './ReviewBody';
import { UnlockNotice } from './UnlockNotice';
import { useImport } from './use-import';
import type { OpenedFile } from './use-plan-file';
import { useReview } from './use-review';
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
  const phone = useLayout() === 'phone';
  const { name: fileName, source } = file;
  const name = projectNameOf(fileName ?? t`Pasted plan`, source.plan?.name);
  const destination = useMemo(() => chosen ?? { projectId: null, name }, [chosen, name]);
  const project = useReplica((state) => (destination.projectId ? state.project(destination.projectId) : undefined));
  const { progress: checking, ...reading } = useReview(source, project);
  const { review, refusal } = reading;
  const { locked, own, progress: importing, error, start, cancel } = useImport(review, destination, project);

  const problem =
    refusal?.code === 'no_title_column'
      ? t`Under Columns, choose the one that holds the tasks’ titles.`
      : refusal && refusal.code !== 'ambiguous_dates' && describeRefusal(i18n, refusal);
  const message = problem || error;
  const progress = importing ?? checking;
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
      <ReviewBody {...{ file, project, destination, onChoose }} {...reading} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, error: { width: '100%', marginBottom: 4 } });
