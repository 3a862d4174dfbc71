import { t } from '@lingui/core/macro';
import type { Maker, SavedPlan } from '@team-gantt/core/formats/backup/contents';
import { RANDOM_BYTES } from '@team-gantt/core/formats/backup/header';
import { snapshotOf } from '@team-gantt/core/formats/backup/snapshot';
import { writeBackup } from '@team-gantt/core/formats/backup/write-backup';
import { toIso } from '@team-gantt/core/model/day';
import type { Job } from '@/components/job/job';
import { Archive, loadProjects, type Gaps } from '@/data/archive';
import { replica } from '@/data/replica';
import { useSession } from '@/data/session';
import { today } from '@/data/today';
import '@/platform/random';
import { saveFile } from '@/platform/save-file';

export const whoAmI = (): Pick<Maker, 'userId' | 'email'> => ({
  userId: replica.userId,
  email: useSession.getState()?.email ?? '',
});

/** Hands the user a backup of every project that they are in. Resolves to what it lacks. */
export async function makeBackup(passphrase: string, job: Job): Promise<Gaps> {
  const archive = new Archive(job.signal);
  await archive.catchUp();
  const plans: SavedPlan[] = [];
  for (const project of replica.state.projects()) {
    const chats = await archive.chats(project.id);
    await loadProjects([project.id]);
    await job.pause();
    const tree = replica.state.tree(project.id);
    if (tree) plans.push(snapshotOf(project, tree, chats));
  }

  const labels = { key: t`Making the key…`, content: t`Encrypting…` };
  const pieces = writeBackup(
    { maker: { ...whoAmI(), createdAt: Date.now() }, plans },
    {
      passphrase,
      random: crypto.getRandomValues(new Uint8Array(RANDOM_BYTES)),
      readFile: (projectId, file) => archive.file(projectId, file),
      onProgress: (stage, done) => job.report(labels[stage], done),
    },
  );
  await saveFile(
    { name: `Team Gantt ${toIso(today())}.tgbackup`, mime: 'application/octet-stream' },
    job.paced(pieces),
  );
  return archive.gaps;
}
