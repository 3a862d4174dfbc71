import { t } from '@lingui/core/macro';
import { INVITE_LIMITS, type InviteErrorCode } from '@team-gantt/core/api/invites';
import { ApiError } from './api';

/** Why a call that changes who is in a project failed, and what to do. */
export function describeInviteError(error: unknown): string {
  const failed = t`That did not go through. Try again.`;
  if (!(error instanceof ApiError)) return failed;
  const open = INVITE_LIMITS.openPerProject;
  const byCode: Record<InviteErrorCode, string> = {
    already_member: t`That person is in the project already.`,
    too_many_open_invites: t`A project can have at most ${open} open invites or links. Withdraw some first.`,
    too_many_invites: t`You have sent too many invites today. Try again tomorrow, or share a link.`,
    link_invalid: t`It has been used or revoked, or has expired. Ask for a new one.`,
    no_invite: t`This invite is no longer open.`,
    owner_cannot_leave: t`The owner cannot leave a project, only delete it.`,
  };
  const byStatus: Record<number, string> = {
    0: t`The server cannot be reached. Try again when you are back online.`,
    401: t`Your session has ended. Sign in again.`,
    402: t`Inviting people comes with the Starter Pack.`,
    403: t`You are not allowed to change this.`,
    429: t`Too many tries. Wait a little and try again.`,
  };
  return (byCode as Record<string, string>)[error.code] ?? byStatus[error.status] ?? failed;
}
