import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import { ProgressBar } from '@/components/job/ProgressBar';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CONTROL, IS_TOUCH } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { EncodingChoice } from './FileChoices';
import type { usePlanFile } from './use-plan-file';

export function ChooseFile({ file, hovering, choose, paste, clear }: ReturnType<typeof usePlanFile>) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <>
      {file.status === 'failed' && <Banner inset tone="error" icon={CircleAlert} message={file.message} />}
      {file.status === 'failed' && file.reopen && <EncodingChoice value={null} reopen={file.reopen} />}
      <View style={[styles.zone, !IS_TOUCH && styles.dropZone, hovering && styles.hovering]}>
        <EmptyState
          icon={FileSpreadsheet}
          title={IS_TOUCH ? t`Start from a file` : t`Drop a file here`}
          message={t`An Excel workbook, CSV, MS Project XML or a GanttProject file. Or paste rows from a spreadsheet.`}
        >
          {file.status === 'reading' ? (
            <View style={styles.reading}>
              <ProgressBar {...file.progress} />
              <Button variant="plain" label={t`Cancel`} onPress={clear} />
            </View>
          ) : (
            <>
              <Button variant="primary" label={t`Choose a file`} onPress={choose} />
              <Button variant="plain" label={t`Paste rows`} onPress={paste} />
            </>
          )}
        </EmptyState>
      </View>
      <Text variant="caption" tone="muted" style={styles.note}>
        {t`Subtasks, links, milestones, progress, notes and assignees come along. You see a preview before anything changes.`}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ color }) => ({
  zone: { paddingVertical: 8, borderRadius: RADIUS.card },
  dropZone: { borderWidth: 1, borderStyle: 'dashed', borderColor: color.edge },
  hovering: { borderColor: color.accent, backgroundColor: color.accentTint },
  reading: { width: 260, minHeight: CONTROL * 2 + 8, justifyContent: 'space-between' },
  note: { textAlign: 'center' },
}));
