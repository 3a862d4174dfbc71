import type { Project } from '@team-gantt/core/model/records';
import { isMember } from '@team-gantt/core/rules/access';
import { PROJECT_TABLES } from '@team-gantt/core/state/rows';
import { z } from 'zod';
import type { Db } from '../db/database';
import { refuseIfErased } from '../projects/membership';
import type { Services } from '../services';
import { openProject, type Planning } from '../sync/open-project';
import { anyEpoch } from '../sync/schemas';
import { lastRestore } from './epoch';
import { recoverMembers, recreateProject } from './members';
import { mergeOffered, type Offered } from './merge';
import { sealed, Sealer } from './seals';

export const projectOffer = z.object({
  epoch: anyEpoch,
  project: sealed,
  rows: z.array(sealed.extend({ table: z.enum(PROJECT_TABLES) })),
});

const headOf = (db: Db, projectId: string) =>
  db
    .selectFrom('projects')
    .select(['epoch', 'restored_seq', 'members_seq'])
    .where('id', '=', projectId)
    .executeTakeFirst();

/** The seq up to which the backup had the project. Null if the server has never been restored. */
export async function restoredSeq(db: Db, projectId: string): Promise<number | null> {
  await refuseIfErased(db, projectId);
  return (await lastRestore(db)) === null ? null : ((await headOf(db, projectId))?.restored_seq ?? 0);
}

/** Takes what is sealed, of an earlier epoch, and newer than the backup. The rest is passed over. */
export async function recoverProject(
  services: Services & Planning,
  userId: string,
  projectId: string,
  offer: z.infer<typeof projectOffer>,
): Promise<void> {
  const { db, keys, now } = services;
  const sealer = new Sealer(keys.seals, projectId, offer.epoch);
  const project = sealer.open<Project>('projects', offer.project.row, offer.project.seal);
  const [restoredAt, head] = [await lastRestore(db), await headOf(db, projectId)];
  const since = head?.restored_seq ?? 0;
  if (
    !project ||
    restoredAt === null ||
    head?.epoch === offer.epoch ||
    project.seq <= since ||
    !isMember(project.row, userId)
  )
    return;
  await refuseIfErased(db, projectId);

  if (!head) await recreateProject(services, project.row);
  if (project.seq > (head?.members_seq ?? 0)) await recoverMembers(services, project, restoredAt);
  const offered: Offered = { projects: [project], tasks: [], links: [], comments: [] };
  const seen = new Set<string>();
  for (const { table, row, seal } of offer.rows) {
    const opened = sealer.open<never>(table, row, seal);
    const key = opened && `${table} ${(opened.row as { id: string }).id}`;
    if (!opened || !key || opened.seq <= since || seen.has(key)) continue;
    seen.add(key);
    offered[table].push(opened);
  }
  await openProject(services, { projectId, userId, adds: false }, ({ copy }) => mergeOffered(copy, offered, now()));
}
