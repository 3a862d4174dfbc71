import type { Db } from '../db/database';
import { HttpError } from '../http/errors';
import { projectDeleted, requireMember } from '../projects/membership';

/** A project never changes owner, so this holds without its lock. */
export async function requireOwner(db: Db, projectId: string, userId: string): Promise<void> {
  const { role, deleted } = await requireMember(db, projectId, userId);
  if (role !== 'owner') throw new HttpError(403, 'forbidden', "Only the project's owner manages its members.");
  if (deleted) throw projectDeleted();
}
