import { randomUUID } from 'node:crypto';
import { DEFAULTS } from '@team-gantt/core/model/defaults';
import type { Project } from '@team-gantt/core/model/records';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { notMember } from '../projects/membership';
import { inChunks } from './in-chunks';
import type { ProjectCopy } from './project-copy';

async function saveHead(trx: Db, copy: ProjectCopy, project: Project): Promise<void> {
  const { id, epoch, seq } = copy;
  const row = {
    seq,
    name: project.name,
    color: project.color,
    holiday_region: project.holidayRegion,
    members_can_edit: project.membersCanEdit,
    work_days: project.workDays ?? DEFAULTS.workDays,
    archived: project.archived ?? DEFAULTS.archived,
    received: project.received ?? DEFAULTS.received,
    task_count: copy.tree.taskCount,
    updated_at: project.updatedAt,
    deleted_at: project.deletedAt,
    stamps: copy.stamps.of('projects', id),
  };
  if (seq > 1) {
    await trx.updateTable('projects').set(row).where('id', '=', id).execute();
    return;
  }

  const inserted = await trx
    .insertInto('projects')
    .values({ ...row, id, epoch, owner_id: project.ownerId, created_at: project.createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  // Someone else has just taken the id.
  if (!inserted) throw notMember();
  await sql`insert into memberships (id, project_id, user_id, email, role, status, updated_at)
    select ${randomUUID()}, ${id}, id, email, 'owner', 'accepted', ${project.createdAt}
    from users where id = ${project.ownerId}`.execute(trx);
}

/** Writes the copy's unsaved rows under the project's next seq. The transaction must hold the project's lock. */
export async function saveProject(trx: Db, copy: ProjectCopy, project: Project): Promise<void> {
  const { id, tree, stamps, unsaved } = copy;
  const seq = ++copy.seq;
  await saveHead(trx, copy, project);

  // In the order of the indexes, which then grow at one end.
  const idsIn = (ids: Set<string>) => [...ids].sort();
  await inChunks(
    idsIn(unsaved.tasks).map((taskId) => ({
      milestone: DEFAULTS.milestone,
      ...tree.task(taskId),
      stamps: stamps.of('tasks', taskId),
    })),
    (json) =>
      sql`insert into tasks (project_id, seq, id, title, description, parent_id, assignee_id, start_day, end_day,
          progress, milestone, sort_index, updated_at, deleted_at, stamps)
        select ${id}, ${seq}, * from json_to_recordset(${json}) as task (id uuid, title text, description text,
          "parentId" uuid, "assigneeId" uuid, "startDate" int, "endDate" int, progress int, milestone bool,
          "sortIndex" text, "updatedAt" int8, "deletedAt" int8, stamps jsonb)
        on conflict (project_id, id) do update set seq = excluded.seq, title = excluded.title,
          description = excluded.description, parent_id = excluded.parent_id, assignee_id = excluded.assignee_id,
          start_day = excluded.start_day, end_day = excluded.end_day, progress = excluded.progress,
          sort_index = excluded.sort_index, updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
          milestone = excluded.milestone, stamps = excluded.stamps`.execute(trx),
  );
  await inChunks(
    idsIn(unsaved.links).map((linkId) => ({
      type: DEFAULTS.type,
      lag: DEFAULTS.lag,
      ...tree.link(linkId),
      stamps: stamps.of('links', linkId),
    })),
    (json) =>
      sql`insert into links (project_id, seq, id, from_task_id, to_task_id, type, lag, updated_at, deleted_at, stamps)
        select ${id}, ${seq}, * from json_to_recordset(${json}) as link (id uuid, "fromTaskId" uuid, "toTaskId" uuid,
          type text, lag int, "updatedAt" int8, "deletedAt" int8, stamps jsonb)
        on conflict (project_id, id) do update set seq = excluded.seq, type = excluded.type, lag = excluded.lag,
          updated_at = excluded.updated_at, deleted_at = excluded.deleted_at, stamps = excluded.stamps`.execute(trx),
  );
  await inChunks(
    idsIn(unsaved.comments).map((commentId) => tree.comments.get(commentId)),
    (json) =>
      sql`insert into comments (project_id, seq, id, task_id, author_id, body, attachments, copied_from, created_at,
          updated_at, deleted_at)
        select ${id}, ${seq}, * from json_to_recordset(${json}) as comment (id uuid, "taskId" uuid, "authorId" uuid,
          body text, attachments jsonb, "copiedFrom" jsonb, "createdAt" int8, "updatedAt" int8, "deletedAt" int8)
        on conflict (project_id, id) do update set seq = excluded.seq, body = excluded.body,
          attachments = excluded.attachments, updated_at = excluded.updated_at,
          deleted_at = excluded.deleted_at`.execute(trx),
  );
}
