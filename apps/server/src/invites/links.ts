import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Account } from '@team-gantt/core/api/account';
import {
  INVITE_LIMITS,
  INVITE_LINK_DAYS,
  inviteUrl,
  type ClaimedLink,
  type InviteLink,
  type NewInviteLink,
} from '@team-gantt/core/api/invites';
import { MS_PER_DAY } from '@team-gantt/core/model/day';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';
import { isoTime } from '../http/schemas';
import { changeProject } from '../projects/change-project';
import type { Services } from '../services';
import { membershipOf, putInvite } from './memberships';
import { refusal } from './refusals';

const LIFE_MS = INVITE_LINK_DAYS * MS_PER_DAY;

/** The secret has 192 random bits, so a plain hash is enough. */
export const hashOf = (secret: string) => createHash('sha256').update(secret).digest('base64url');

const describe = (row: { id: string; created_at: number; expires_at: number }): InviteLink => ({
  id: row.id,
  createdAt: isoTime(row.created_at),
  expiresAt: isoTime(row.expires_at),
});

/** The newest first. */
export async function unusedLinks(db: Db, projectId: string, now: number): Promise<InviteLink[]> {
  const rows = await db
    .selectFrom('invite_links')
    .select(['id', 'created_at', 'expires_at'])
    .where('project_id', '=', projectId)
    .where('used_by', 'is', null)
    .where('expires_at', '>', now)
    .orderBy('created_at', 'desc')
    .execute();
  return rows.map(describe);
}

export function createLink(services: Services, projectId: string, origin: string): Promise<NewInviteLink> {
  const now = services.now();
  return changeProject(services, projectId, async (trx) => {
    await trx.deleteFrom('invite_links').where('project_id', '=', projectId).where('expires_at', '<=', now).execute();
    if ((await unusedLinks(trx, projectId, now)).length >= INVITE_LIMITS.openPerProject)
      throw refusal('too_many_open_invites');
    const secret = randomBytes(24).toString('base64url');
    const row = { id: randomUUID(), project_id: projectId, created_at: now, expires_at: now + LIFE_MS };
    await trx
      .insertInto('invite_links')
      .values({ ...row, hash: hashOf(secret) })
      .execute();
    return { ...describe(row), url: inviteUrl(origin, secret) };
  });
}

/** Fails for a link that has just been used, so that the owner does not think it stopped. */
export function revokeLink(services: Services, projectId: string, linkId: string): Promise<void> {
  return changeProject(services, projectId, async (trx) => {
    const { numDeletedRows } = await trx
      .deleteFrom('invite_links')
      .where('project_id', '=', projectId)
      .where('id', '=', linkId)
      .where('used_by', 'is', null)
      .executeTakeFirst();
    if (!numDeletedRows) throw new HttpError(404, 'not_found', 'The project has no such unused link.');
  });
}

async function linkFor(db: Db, secret: string, userId: string, now: number) {
  const link = await db
    .selectFrom('invite_links')
    .select(['id', 'project_id', 'used_by'])
    .where('hash', '=', hashOf(secret))
    .where('expires_at', '>', now)
    .executeTakeFirst();
  if (!link || (link.used_by ?? userId) !== userId) throw refusal('link_invalid');
  return link;
}

/** Puts a link's invite in the user's inbox. They can repeat this for as long as that invite stands. */
export async function claimLink(services: Services, secret: string, user: Account): Promise<ClaimedLink> {
  const now = services.now();
  const { project_id: projectId } = await linkFor(services.db, secret, user.id, now);
  return changeProject<ClaimedLink>(services, projectId, async (trx, { project }) => {
    // Read again under the project's lock, which is what makes a link work once.
    const link = await linkFor(trx, secret, user.id, now);
    if (project.deleted) throw refusal('link_invalid');
    const status = (await membershipOf(trx, projectId, user.email))?.status;
    if (status === 'accepted') return { projectId, status };
    if (link.used_by !== null && status !== 'invited') throw refusal('link_invalid');
    await trx.updateTable('invite_links').set({ used_by: user.id }).where('id', '=', link.id).execute();
    await putInvite(trx, { projectId, email: user.email, userId: user.id }, now);
    return { projectId, status: 'invited' };
  });
}
