import { allows, tierOf } from '@team-gantt/core/rules/plans';
import { entitlementOf } from '../billing/entitlements';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';
import { requireMember } from '../projects/membership';
import type { Services } from '../services';

/** A project never changes owner, so this holds without its lock. */
export async function requireOwner(db: Db, projectId: string, userId: string): Promise<void> {
  const { role, deleted } = await requireMember(db, projectId, userId);
  if (role !== 'owner') throw new HttpError(403, 'forbidden', "Only the project's owner manages its members.");
  if (deleted) throw new HttpError(404, 'missing', 'This project has been deleted.');
}

export async function requireInvitingPlan({ db, now }: Services, userId: string): Promise<void> {
  if (!allows(tierOf(await entitlementOf(db, userId), now()), 'invites'))
    throw new HttpError(402, 'plan', 'Inviting needs the Starter Pack.', { feature: 'invites' });
}
