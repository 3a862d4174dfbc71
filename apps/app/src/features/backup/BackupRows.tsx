import { useLingui } from '@lingui/react/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { FeatureRow } from '@/components/job/FeatureRow';
import { deferredPart } from '@/ui/deferred';

// One chunk for both, or the code that they share would join the first screen's.
const load = () => import('./sheets');
const BackupSheet = deferredPart(load, 'BackupSheet');
const RestoreSheet = deferredPart(load, 'RestoreSheet');

export function BackupRows() {
  const { t } = useLingui();
  return (
    <>
      <FeatureRow
        feature="backup"
        icon={LockKeyhole}
        title={t`Back up`}
        subtitle={t`Everything in one encrypted file`}
        sheet={(close) => <BackupSheet onClose={close} />}
      />
      <FeatureRow
        feature="backup"
        icon={ArchiveRestore}
        title={t`Restore a backup`}
        subtitle={t`Bring back what is missing`}
        sheet={(close) => <RestoreSheet onClose={close} />}
      />
    </>
  );
}
