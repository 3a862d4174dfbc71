import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IS_TOUCH } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import type { PlanFile } from './use-plan-file';

interface ChooseFileProps {
  file: PlanFile;
  /** A file is being dragged over the window. */
  hovering: boolean;
  onChoose: () => void;
}

export function ChooseFile({ file, hovering, onChoose }: ChooseFileProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const name = file.status === 'reading' ? file.name : null;
  const invitation = IS_TOUCH ? t`Start from a CSV file` : t`Drop a CSV file here`;
  return (
    <>
      {file.status === 'failed' && <Banner inset tone="error" icon={CircleAlert} message={file.message} />}
      <View style={[styles.zone, !IS_TOUCH && styles.dropZone, hovering && styles.hovering]}>
        <EmptyState
          icon={FileSpreadsheet}
          title={name === null ? invitation : t`Reading ${name}…`}
          message={t`From Excel, Google Sheets, Jira, Asana, GanttProject or MS Project.`}
        >
          <Button variant="primary" label={t`Choose a file`} busy={name !== null} onPress={onChoose} />
        </EmptyState>
      </View>
      <Text variant="caption" tone="muted" style={styles.note}>
        {t`One row for each task, with its title and dates. Progress, subtasks, links and notes come along. You see a preview before anything changes.`}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ color }) => ({
  zone: { paddingVertical: 8, borderRadius: RADIUS.card },
  dropZone: { borderWidth: 1, borderStyle: 'dashed', borderColor: color.edge },
  hovering: { borderColor: color.accent, backgroundColor: color.accentTint },
  note: { textAlign: 'center' },
}));
