import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from '@/ui/Banner';
import { Button, type ButtonProps } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { makeStyles, useLayout } from '@/ui/theme';
import { ProgressBar } from './ProgressBar';
import type { JobState } from './use-job';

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

const useStyles = makeStyles(() => ({
  status: { width: '100%', marginBottom: 4 },
  grow: { flexGrow: 1, flexShrink: 1 },
}));
