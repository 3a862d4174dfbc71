import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isLongEnough, MIN_PASSPHRASE } from '@team-gantt/core/formats/backup/header';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { JobSheet } from '@/components/job/JobSheet';
import { useJob } from '@/components/job/use-job';
import { describeGaps } from '@/components/job/wording';
import type { Gaps } from '@/data/archive';
import { notify } from '@/data/notices';
import { useReplica } from '@/data/replica';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { makeBackup } from './make-backup';
import { PassphraseField } from './PassphraseField';

export function BackupSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const count = useReplica((state) => state.projects().length);
  const [passphrase, setPassphrase] = useState('');
  const [repeated, setRepeated] = useState('');
  const [tried, setTried] = useState(false);
  const [warning, setWarning] = useState('');
  const second = useRef<TextInput>(null);
  const job = useJob('backup');
  if (count === 0) {
    return (
      <Sheet title={t`Back up`} onClose={onClose}>
        <EmptyState
          icon={LockKeyhole}
          title={t`Nothing to back up yet`}
          message={t`Create a project in the Planner first.`}
        />
      </Sheet>
    );
  }

  const [isShort, differs] = [!isLongEnough(passphrase), repeated !== passphrase];
  function finish(gaps: Gaps) {
    const lacking = describeGaps(gaps);
    if (lacking) return setWarning(t`The file is not complete. ${lacking}`);
    onClose();
    notify({ text: t`The backup is made. Keep it away from this device.` });
  }
  function start() {
    setTried(true);
    setWarning('');
    if (!isShort && !differs) void job.run((running) => makeBackup(passphrase, running), finish);
  }
  const rule = plural(MIN_PASSPHRASE, { one: 'Use at least # character.', other: 'Use at least # characters.' });
  const shared = { autoComplete: 'new-password', readOnly: job.progress !== null } as const;
  return (
    <JobSheet
      title={t`Back up`}
      job={job}
      action={{ label: t`Make backup`, onPress: start }}
      warning={warning}
      onClose={onClose}
    >
      <Text tone="muted">
        {plural(count, {
          one: 'Your project goes into one encrypted file, with its tasks, comments, chats and attachments.',
          other: 'Your # projects go into one encrypted file, with their tasks, comments, chats and attachments.',
        })}
      </Text>
      <PassphraseField
        {...shared}
        label={t`Passphrase`}
        value={passphrase}
        onChangeText={setPassphrase}
        hint={rule}
        error={tried && isShort ? rule : undefined}
        returnKeyType="next"
        onSubmitEditing={() => second.current?.focus()}
      />
      <PassphraseField
        {...shared}
        ref={second}
        label={t`Repeat the passphrase`}
        value={repeated}
        onChangeText={setRepeated}
        hint={t`Nobody can open the backup without it, and it cannot be recovered.`}
        error={tried && !isShort && differs ? t`The two passphrases differ.` : undefined}
        returnKeyType="done"
        onSubmitEditing={start}
      />
    </JobSheet>
  );
}
