import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Table } from '@team-gantt/core/formats/table/table';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { closePanel } from '@/data/panel';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { makeStyles, useLayout, useTheme } from '@/ui/theme';
import { ColumnRoles } from './ColumnRoles';
import { DateOrderQuestion, DayCountChoice } from './DateChoices';
import { projectNameOf, type Destination } from './destination';
import { DestinationFields } from './DestinationFields';
import { TaskPreview } from './TaskPreview';
import { UnlockNotice } from './UnlockNotice';
import { useImport } from './use-import';
import { usePlanReading } from './use-plan-reading';
import { Warnings } from './Warnings';
import { describeRefusal } from './wording';

interface ReviewSheetProps {
  fileName: string;
  table: Table;
  onChooseFile: () => void;
}

/** Shows what a file will bring, lets the user amend how it is read, and imports it. */
export function ReviewSheet({ fileName, table, onChooseFile }: ReviewSheetProps) {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  const phone = useLayout() === 'phone';
  const [destination, setDestination] = useState<Destination>({ projectId: null, name: projectNameOf(fileName) });
  const { plan, refusal, question, choices, busy, answer, assign } = usePlanReading(table);
  const { locked, own, importing, error, start } = useImport(plan, destination);

  const problem =
    refusal?.code === 'no_title_column'
      ? t`Under Columns, choose the one that holds the tasks’ titles.`
      : refusal && refusal.code !== 'ambiguous_dates' && describeRefusal(i18n, refusal);
  const message = problem || error;
  const usesDurations =
    choices.dayCount !== undefined || plan?.warnings.some(({ code }) => code === 'from_working_days');
  const count = plan?.tasks.length ?? 0;
  const action = importing
    ? t`Importing…`
    : plural(count, { 0: 'Import', one: 'Import # task', other: 'Import # tasks' });

  return (
    <Sheet
      wide
      tall
      title={t`Import ${fileName}`}
      onClose={closePanel}
      footer={
        <>
          {/* Here it stays in view while the user scrolls to the columns to mend it. */}
          {message && <Banner inset tone="error" icon={CircleAlert} message={message} style={styles.error} />}
          <Button label={t`Change file`} disabled={importing} onPress={onChooseFile} />
          <Button
            variant="primary"
            label={action}
            disabled={!plan}
            busy={importing || (busy && plan !== undefined)}
            onPress={start}
            style={phone && styles.grow}
          />
        </>
      }
    >
      <UnlockNotice locked={locked} own={own} />
      <DestinationFields value={destination} onChange={setDestination} />
      <View style={phone ? styles.stack : styles.panes}>
        <View style={[styles.stack, !phone && styles.main]}>
          {question && (
            <DateOrderQuestion
              question={question}
              value={choices.dateOrder}
              onChange={(dateOrder) => answer({ dateOrder })}
            />
          )}
          {plan && <Warnings warnings={plan.warnings} />}
          {usesDurations && <DayCountChoice value={choices.dayCount} onChange={(dayCount) => answer({ dayCount })} />}
          {plan && <TaskPreview plan={plan} />}
          {!plan && busy && <ActivityIndicator aria-label={t`Reading`} color={color.accent} style={styles.spinner} />}
        </View>
        <View style={!phone && styles.side}>
          <ColumnRoles table={table} mapping={choices.mapping} onAssign={assign} />
        </View>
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
  spinner: { padding: 32 },
}));
