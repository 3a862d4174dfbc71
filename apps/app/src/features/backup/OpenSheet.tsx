import { useLingui } from '@lingui/react/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useEffect, useState } from 'react';
import { formatBytes } from '@/components/attachments/wording';
import { JobSheet } from '@/components/job/JobSheet';
import { useJob } from '@/components/job/use-job';
import { notify } from '@/data/notices';
import { pickFiles, watchFileDrops, type PickedFile } from '@/platform/files';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { openBackup } from './open-backup';
import { PassphraseField } from './PassphraseField';
import { reviewBackup, type Review } from './review';

/** Asks for a backup and its passphrase. */
export function OpenSheet({ onOpened, onClose }: { onOpened: (review: Review) => void; onClose: () => void }) {
  const { t } = useLingui();
  const [file, setFile] = useState<PickedFile>();
  const [passphrase, setPassphrase] = useState('');
  const job = useJob('backup');
  const title = t`Restore a backup`;

  function take([picked]: PickedFile[]) {
    if (!picked) return;
    job.cancel();
    setFile(picked);
  }
  useEffect(() => watchFileDrops({ onHover: () => undefined, onDrop: take }));
  // Phones, and their browsers, gray out a file whose extension they do not know if a type is asked for.
  const choose = () =>
    void pickFiles({ types: [] }).then(take, () => notify({ text: t`That file could not be read.` }));

  if (!file) {
    return (
      <Sheet title={title} onClose={onClose}>
        <EmptyState
          icon={ArchiveRestore}
          title={t`Bring back what is missing`}
          message={t`Newer work stays as it is. You see what will return before anything changes.`}
        >
          <Button variant="primary" label={t`Choose a file`} onPress={choose} />
        </EmptyState>
      </Sheet>
    );
  }

  const open = () =>
    void job.run(async (running) => reviewBackup(await openBackup(file, passphrase, running), running), onOpened);
  return (
    <JobSheet
      title={title}
      job={job}
      action={{ label: t`Open`, onPress: open, disabled: passphrase === '' }}
      onClose={onClose}
    >
      <ListRow
        icon={FileLock}
        title={file.name}
        subtitle={formatBytes(file.size)}
        trailing={<Button variant="plain" label={t`Change file`} onPress={choose} />}
      />
      <PassphraseField
        autoFocus
        label={t`Passphrase`}
        autoComplete="current-password"
        value={passphrase}
        onChangeText={setPassphrase}
        readOnly={job.progress !== null}
        returnKeyType="done"
        onSubmitEditing={() => passphrase !== '' && open()}
      />
    </JobSheet>
  );
}
