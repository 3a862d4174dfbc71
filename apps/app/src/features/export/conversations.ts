import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { transcriptEntries, type Transcript, type TranscriptWords } from '@team-gantt/core/formats/export/transcripts';
import type { Project } from '@team-gantt/core/model/records';
import { flatten } from '@team-gantt/core/state/nodes';
import { JobFailure } from '@/components/job/job';
import { chatTitle } from '@/data/chat-title';
import { nameIn } from '@/data/people';
import { formatDateTime } from '@/i18n/dates';
import { joinFacts } from '@/i18n/facts';
import { saveZip } from '@/platform/zip';
import { ZIP_LIMITS } from '@/platform/zip.types';
import type { Exporting } from './format';

/** Roughly what a post or a file's entry adds to a zip. */
const OVERHEAD_BYTES = 1000;

function wordsFor(project: Project): TranscriptWords {
  const [name, time, zone] = [
    project.name,
    formatDateTime(Date.now()),
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
  ];
  return {
    transcript: t`Transcript`,
    files: t`Files`,
    about: t`From “${name}”, exported ${time}. Times are in ${zone}.`,
    byline({ authorId, createdAt, copiedFrom }) {
      const author = nameIn(project, authorId);
      if (!copiedFrom) return joinFacts([author, formatDateTime(createdAt)]);
      const original = joinFacts([copiedFrom.name || t`Deleted user`, formatDateTime(copiedFrom.at)]);
      return t`${original} (a copy, restored by ${author})`;
    },
    attached: (path) => t`Attached: ${path}`,
    missing: (file) => t`Attached, but not available: ${file}`,
  };
}

async function transcriptsOf({ project, tree, archive }: Exporting): Promise<Transcript[]> {
  await archive.catchUp();
  const chats = (await archive.chats(project.id)).map(({ messages, ...chat }) => ({
    title: chatTitle({ ...chat, formerIds: [] }, project),
    threads: [{ posts: messages }],
  }));
  const comments = flatten(tree.roots)
    .map(({ task }) => ({ heading: task.title, posts: tree.comments.of(task.id) }))
    .filter(({ posts }) => posts.length > 0);
  const all: Transcript[] = [{ title: t`Task comments`, threads: comments }, ...chats];
  return all.filter(({ threads }) => threads.some(({ posts }) => posts.length > 0));
}

export async function saveConversations(exporting: Exporting): Promise<void> {
  const { project, job, archive, fileName } = exporting;
  const transcripts = await transcriptsOf(exporting);
  if (transcripts.length === 0) throw new JobFailure(t`This project has no comments or chats to export.`);

  const posts = transcripts.flatMap(({ threads }) => threads.flatMap((thread) => thread.posts));
  const files = posts.flatMap((post) => post.attachments);
  const total = files.reduce((sum, file) => sum + file.bytes + OVERHEAD_BYTES, 0);
  const text = posts.reduce((sum, post) => sum + post.body.length + OVERHEAD_BYTES, 0);
  if (total + text > ZIP_LIMITS.bytes || files.length + transcripts.length > ZIP_LIMITS.entries) {
    const [gigabytes, count] = [i18n.number(ZIP_LIMITS.bytes / 1e9), i18n.number(ZIP_LIMITS.entries)];
    throw new JobFailure(
      t`A zip holds up to ${gigabytes} GB and ${count} files, and these conversations have more. A backup has no such limit.`,
    );
  }

  let done = 0;
  const entries = transcriptEntries(transcripts, wordsFor(project), (file) => {
    job.report(t`Collecting files…`, done / total);
    done += file.bytes + OVERHEAD_BYTES;
    return archive.file(project.id, file);
  });
  await saveZip(`${fileName}.zip`, job.paced(entries), job.signal);
}
