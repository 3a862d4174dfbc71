import { INVITE_LIMITS, type InviteErrorCode } from '@team-gantt/core/api/invites';
import { HttpError } from '../http/errors';

const { openPerProject, perSenderPerDay, perAddressPerDay } = INVITE_LIMITS;

const REFUSALS: Record<InviteErrorCode, [status: number, message: string]> = {
  already_member: [409, 'That address is a member of the project already.'],
  too_many_open_invites: [429, `A project may have ${openPerProject} unanswered invites, and as many unused links.`],
  too_many_invites: [429, `You may send ${perSenderPerDay} invites a day, and ${perAddressPerDay} to one address.`],
  link_invalid: [404, 'This link has been used or revoked, or has expired.'],
  no_invite: [403, 'You have no open invite to this project.'],
  owner_cannot_leave: [403, 'The owner cannot leave a project, only delete it.'],
};

export const refusal = (code: InviteErrorCode) => new HttpError(REFUSALS[code][0], code, REFUSALS[code][1]);
