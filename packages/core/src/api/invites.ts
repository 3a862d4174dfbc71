/** The routes that change who is in a project. Times are ISO date-times. */

export const INVITE_LINK_DAYS = 14;

/** Past any of these comes a 429 whose code is in `InviteErrorCode`. */
export const INVITE_LIMITS = {
  /** Unanswered invites in one project, and again its unused links. */
  openPerProject: 200,
  /** Invites by e-mail from one user in 24 hours. */
  perSenderPerDay: 200,
  /** Invites from one user to one address in 24 hours. */
  perAddressPerDay: 10,
} as const;

export type InviteErrorCode =
  | 'already_member'
  | 'too_many_open_invites'
  | 'too_many_invites'
  /** Used, revoked, expired or never made: the reply does not say which. */
  | 'link_invalid'
  | 'no_invite'
  | 'owner_cannot_leave';

/** `GET /projects/{projectId}/invites` lists these as `{ links }`. */
export interface InviteLink {
  id: string;
  createdAt: string;
  expiresAt: string;
}

/** `POST /projects/{projectId}/invites` with `{}`. The server keeps only a hash, so the URL is told this once. */
export interface NewInviteLink extends InviteLink {
  url: string;
}

/** All that someone learns of a project before accepting. `GET /me/invites` lists these as `{ invites }`. */
export interface PendingInvite {
  projectId: string;
  projectName: string;
  inviter: { name: string; email: string };
}

/** `POST /me/invites` with a link's `{ secret }`. Someone who is in the project already does not use the link up. */
export interface ClaimedLink {
  projectId: string;
  status: 'invited' | 'accepted';
}

/** The secret is in the fragment, which browsers send to no server and so to no log. */
export const inviteUrl = (origin: string, secret: string): string => `${origin}/invite#${secret}`;

/** The secret in a link of any origin or scheme. */
export const secretOf = (url: string): string | null =>
  /\/invite\/?(?:\?[^#]*)?#([\w-]{16,64})$/.exec(url.trim())?.[1] ?? null;
