import { plural, t } from '@lingui/core/macro';
import { failureOf } from '@team-gantt/core/sync/key-value';
import type { Gaps } from '@/data/archive';
import { JobFailure } from './job';

export function describeFailure(error: unknown): string {
  if (error instanceof JobFailure) return error.message;
  return failureOf(error) === 'full' || (error as Error | undefined)?.name === 'QuotaExceededError'
    ? t`There is not enough room on this device. Free some space and try again.`
    : t`A file could not be read or written. Check that this device has room, and try again.`;
}

/** What a saved file lacks. Empty if nothing. */
export const describeGaps = ({ offline, chats, files }: Gaps): string =>
  [
    offline && t`The server could not be reached, so the latest changes from other devices may be missing.`,
    chats > 0 &&
      plural(chats, { one: '# chat lacks its older messages.', other: '# chats lack their older messages.' }),
    files > 0 &&
      plural(files, {
        one: '# attachment could not be fetched and was left out.',
        other: '# attachments could not be fetched and were left out.',
      }),
  ]
    .filter(Boolean)
    .join(' ');
