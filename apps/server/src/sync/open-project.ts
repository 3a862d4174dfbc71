import { randomUUID } from 'node:crypto';
import { isMember } from '@team-gantt/core/rules/access';
import { allows, tierOf, type Entitlement, type Tier } from '@team-gantt/core/rules/plans';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { announceNotices } from '../notifications/queue';
import { membersWithAccounts, notMember, refuseIfErased, requireMember } from '../projects/membership';
import type { Services } from '../services';
import { entitlementJson } from './entitlement-json';
import { followSave } from './follow-save';
import type { ProjectCache } from './project-cache';
import { ProjectCopy } from './project-copy';
import { after, projectJson, readPage, type Page } from './read-page';
import { saveProject } from './save-project';

export interface Planning extends Pick<Services, 'db' | 'events' | 'now' | 'keys'> {
  cache: ProjectCache;
}

export interface Visit {
  projectId: string;
  userId: string;
  /** Whether an edit may add a task or the project itself. */
  adds: boolean;
  /** If given, the project must be of this epoch. */
  epoch?: string;
}

export class OtherEpoch extends Error {}

export interface OpenProject {
  trx: Db;
  /** It has no `project` if the server has none with this id. */
  copy: ProjectCopy;
  /** The owner's. */
  tier: Tier;
  /** The visitor's. */
  ownTier: Tier;
}

/** The project's owner, or the user if they would be creating it. */
async function ownerOf(trx: Db, { projectId, userId }: Visit) {
  const owner = await trx
    .selectFrom('users')
    .select(['id', entitlementJson('users.id').as('plan')])
    .select(sql<boolean>`exists (select from projects where id = ${projectId})`.as('exists'))
    .where('id', '=', sql<string>`coalesce((select owner_id from projects where id = ${projectId}), ${userId})`)
    .executeTakeFirst();
  if (!owner) throw notMember();
  return owner;
}

/**
 * The free limits span an owner's projects, and a new project has no row of its own to lock, so both wait on the
 * owner's row. Returns the other projects that the limits count.
 */
async function lockOwner(trx: Db, visit: Visit, now: number) {
  const owner = await ownerOf(trx, visit);
  const tier = tierOf(owner.plan, now);
  const isLimited = !allows(tier, 'moreTasks') || !allows(tier, 'moreProjects');
  if (isLimited || !owner.exists) {
    await trx.selectFrom('users').select('id').where('id', '=', owner.id).forNoKeyUpdate().execute();
  }
  if (!isLimited) return { tier, others: [] };
  const others = await trx
    .selectFrom('projects as p')
    .select([projectJson.as('project'), 'task_count as taskCount'])
    .where('owner_id', '=', owner.id)
    .where('id', '<>', visit.projectId)
    .where('deleted_at', 'is', null)
    .execute();
  return { tier, others };
}

async function catchUp(trx: Db, copy: ProjectCopy): Promise<void> {
  const pages: Page[] = [];
  for (let page = await readPage(trx, copy.id, after(copy.seq)); page;) {
    pages.push(page);
    page = page.next ? await readPage(trx, copy.id, page.next) : undefined;
  }
  const last = pages.at(-1);
  if (!last) return;
  copy.catchUp({
    ...last,
    tasks: pages.flatMap((page) => page.tasks),
    links: pages.flatMap((page) => page.links),
    comments: pages.flatMap((page) => page.comments),
  });
}

/**
 * Runs `job` in a transaction that holds the project's lock, over an up-to-date copy. What the job applies to the copy
 * is saved with the transaction, and the members are told. Anyone but a member gets a 403.
 */
export function openProject<T>(
  { db, events, now, cache }: Planning,
  visit: Visit,
  job: (open: OpenProject) => T | Promise<T>,
): Promise<T> {
  const { projectId, userId } = visit;
  return cache.use(projectId, async (cached, keep) => {
    let copy = cached;
    try {
      const { result, listed, readers } = await db.transaction().execute(async (trx) => {
        const owner = visit.adds ? await lockOwner(trx, visit, now()) : undefined;
        const head = await trx
          .selectFrom('projects')
          .select(['epoch', 'seq', entitlementJson('projects.owner_id').as('plan')])
          .select(
            sql<Entitlement>`(select ${entitlementJson('users.id')} from users where id = ${userId})`.as('ownPlan'),
          )
          .where('id', '=', projectId)
          .forNoKeyUpdate()
          .executeTakeFirst();

        if (visit.epoch !== undefined && visit.epoch !== head?.epoch) throw new OtherEpoch();
        if (!head) await refuseIfErased(trx, projectId);
        if (!head || copy?.epoch !== head.epoch || copy.seq > head.seq) {
          copy = new ProjectCopy(projectId, head?.epoch ?? randomUUID());
        }
        if (head && copy.seq < head.seq) {
          // First, so that an outsider cannot make the server read a large project.
          await requireMember(trx, projectId, userId);
          await catchUp(trx, copy);
        }
        const before = copy.project;
        if (before && !isMember(before, userId)) throw notMember();
        copy.setOtherProjects(owner?.others ?? []);

        const tier = owner?.tier ?? (head ? tierOf(head.plan, now()) : 'free');
        const result = await job({ trx, copy, tier, ownTier: head ? tierOf(head.ownPlan, now()) : tier });
        const { project } = copy;
        if (!project || copy.isSaved) return { result };
        await saveProject(trx, copy, project);
        const readers = await followSave(trx, copy, userId, now());
        const isListedAnew = before?.deletedAt !== project.deletedAt;
        return { result, readers, listed: isListedAnew ? await membersWithAccounts(trx, projectId) : [] };
      });
      copy?.markSaved();
      if (listed) events.publish({ kind: 'project', id: projectId });
      for (const member of listed ?? []) events.publish({ kind: 'user', id: member.userId });
      announceNotices(events, readers ?? []);
      return result;
    } finally {
      if (copy?.project && copy.isSaved) keep(copy);
    }
  });
}
