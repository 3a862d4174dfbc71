import { t } from '@lingui/core/macro';
import { UnreadableBackup } from '@team-gantt/core/formats/backup/failure';
import { readBackup, type Backup } from '@team-gantt/core/formats/backup/read-backup';
import { JobFailure, letScreenDraw, type Job } from '@/components/job/job';
import type { PickedFile } from '@/platform/files';
import { describeProblem } from './wording';

/** Checks the whole file, and writes nothing. */
export async function openBackup(file: PickedFile, passphrase: string, job: Job): Promise<Backup> {
  const labels = { key: t`Making the key…`, content: t`Checking the file…` };
  const read = (start: number, end: number) => letScreenDraw().then(() => file.read(start, end));
  try {
    return await readBackup({ size: file.size, read }, passphrase, (stage, done) => job.report(labels[stage], done));
  } catch (error) {
    throw error instanceof UnreadableBackup ? new JobFailure(describeProblem(error.problem)) : error;
  }
}
