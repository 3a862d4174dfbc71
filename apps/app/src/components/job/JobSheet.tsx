import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/ui/Banner';
import { Button, type ButtonProps } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import type { Progress } from './job';
import type { JobState } from './use-job';

function ProgressBar({ label, percent }: Progress) {
  const { i18n } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.status}>
      <View style={styles.words}>
        <Text role="status" aria-live="polite" variant="label" numberOfLines={1} style={styles.grow}>
          {label}
        </Text>
        {percent !== null && (
          <Text variant="label" tone="muted">
            {i18n.number(percent / 100, { style: 'percent' })}
          </Text>
        )}
      </View>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent ?? undefined}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent ?? 0}%` }]} />
      </View>
    </View>
  );
}

interface JobSheetProps {
  title: string;
  job: JobState & { cancel: () => void };
  /** The main button. */
  action: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'>;
  /** Why the last job's result is less than was asked for. */
  warning?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose main button starts long work. Its progress and its failure stay in view, above the buttons. */
export function JobSheet({ title, job, action, warning, onClose, children }: JobSheetProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const phone = useLayout() === 'phone';
  const { progress, error, cancel } = job;
  const message = error ?? warning;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {progress && <ProgressBar {...progress} />}
          {!progress && message ? (
            <Banner
              inset
              tone={error ? 'error' : 'warning'}
              icon={CircleAlert}
              message={message}
              style={styles.status}
            />
          ) : null}
          {progress && <Button label={t`Cancel`} onPress={cancel} />}
          <Button variant="primary" {...action} busy={progress !== null} style={phone && styles.grow} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}

const useStyles = makeStyles(({ color }) => ({
  status: { width: '100%', marginBottom: 4 },
  words: { flexDirection: 'row', gap: 12, paddingBottom: 8 },
  grow: { flexGrow: 1, flexShrink: 1 },
  track: { height: 4, overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: color.line },
  fill: { height: 4, backgroundColor: color.accent },
}));
