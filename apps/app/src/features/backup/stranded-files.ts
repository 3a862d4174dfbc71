import type { HeldChat } from '@team-gantt/core/formats/backup/chat-history';
import type { Restoring } from '@team-gantt/core/formats/backup/plan-restore';
import type { ReturningFile } from '@team-gantt/core/formats/backup/returning-posts';
import type { Job } from '@/components/job/job';
import { readAttachment } from '@/data/attachments/read';
import { replica } from '@/data/replica';

/** The first bytes that come are answer enough. */
async function isAwaited(projectId: string, id: string): Promise<boolean> {
  const probe = new AbortController();
  const found = await readAttachment(projectId, { id }, { signal: probe.signal, onProgress: () => probe.abort() });
  return found === 'waiting';
}

/** Files whose post reached the server while they did not, and which this device has lost since. */
export async function strandedFiles(
  restoring: Restoring,
  chats: readonly HeldChat[],
  job: Job,
): Promise<ReturningFile[]> {
  const { backup, plan, projectId, restorer } = restoring;
  const posts = [
    ...plan.comments.flatMap(({ id }) => replica.state.comment(projectId, id) ?? []),
    ...chats.flatMap(({ messages }) => messages),
  ];
  const stranded: ReturningFile[] = [];
  for (const file of posts.filter((post) => post.authorId === restorer.userId).flatMap((post) => post.attachments)) {
    job.check();
    if (backup.hasFile(plan.id, file.id) && (await isAwaited(projectId, file.id)))
      stranded.push({ savedId: file.id, file });
  }
  return stranded;
}
