import { plural, t } from '@lingui/core/macro';
import type { BackupProblem } from '@team-gantt/core/formats/backup/failure';
import { unmarked } from '@team-gantt/core/rules/direction';
import { joinFacts } from '@/i18n/facts';
import type { Finding } from './review';

export function describeProblem(problem: BackupProblem): string {
  switch (problem) {
    case 'undecryptable':
      return t`Could not decrypt backup. The passphrase is wrong, or the file is damaged. Nothing was changed.`;
    case 'not_backup':
      return t`Could not decrypt backup. This file is not a Team Gantt backup, or it is damaged.`;
    case 'newer':
      return t`Could not decrypt backup. It is from a newer version of the app, or it is damaged. Update the app and try again.`;
  }
}

export const copyName = (name: string): string => unmarked(t`${name} (restored)`);

/** What returns. Empty if that is no more than the project itself. */
const describeCounts = ({ tasks, links, comments, messages, files }: Finding['counts']): string =>
  [
    tasks > 0 && plural(tasks, { one: '# task', other: '# tasks' }),
    links > 0 && plural(links, { one: '# link', other: '# links' }),
    comments > 0 && plural(comments, { one: '# comment', other: '# comments' }),
    messages > 0 && plural(messages, { one: '# message', other: '# messages' }),
    files > 0 && plural(files, { one: '# file', other: '# files' }),
  ]
    .filter(Boolean)
    .join(', ');

export function describeFinding({ standing, counts, refusal }: Finding): string {
  if (refusal) return refusal;
  const what = describeCounts(counts);
  const notes = {
    live: what ? t`Missing: ${what}` : t`Nothing is missing`,
    absent: t`Returns whole`,
    deleted: t`Returns as it was when deleted, with its members`,
    others: t`Someone else’s. You would get a copy of your own`,
  };
  return standing === 'live' || !what ? notes[standing] : joinFacts([notes[standing], what]);
}
