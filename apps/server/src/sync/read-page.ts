import { DEFAULTS } from '@team-gantt/core/model/defaults';
import type { Comment, Link, Project, Task } from '@team-gantt/core/model/records';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { entitlementJson } from './entitlement-json';
import {
  packedLink,
  packedTask,
  unpackLink,
  unpackTask,
  type Key,
  type PackedLink,
  type PackedTask,
} from './packed-rows';
import type { Stamped } from './stamps';

/** The last row read from each table. */
export interface Position {
  tasks: Key;
  links: Key;
  comments: Key;
}

export interface PageSize {
  /** Of each table. */
  rows: number;
  /** Of descriptions, and of comments, which can each be a thousand times the rest of a row. */
  bytes: number;
}

export const FULL_PAGE: PageSize = { rows: 4000, bytes: 2_000_000 };

export interface Page {
  epoch: string;
  seq: number;
  project: Stamped<Project>;
  tasks: Stamped<Task>[];
  links: Stamped<Link>[];
  comments: Comment[];
  /** Null when no row is left. */
  next: Position | null;
}

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export const after = (seq: number): Position => ({
  tasks: [seq, LAST_ID],
  links: [seq, LAST_ID],
  comments: [seq, LAST_ID],
});

/** The `projects` row named `p`, as a `Stamped<Project>`. Anyone can invite any address, so that shows no name. */
export const projectJson = sql<Stamped<Project>>`jsonb_strip_nulls(jsonb_build_object(
  'workDays', nullif(p.work_days, ${sql.lit(DEFAULTS.workDays)}),
  'archived', nullif(p.archived, false), 'received', nullif(p.received, false)
)) || jsonb_build_object(
  'id', p.id, 'name', p.name, 'color', p.color, 'holidayRegion', p.holiday_region,
  'membersCanEdit', p.members_can_edit, 'ownerId', p.owner_id, 'createdAt', p.created_at,
  'updatedAt', p.updated_at, 'deletedAt', p.deleted_at, 'stamps', p.stamps,
  'ownerPlan', ${entitlementJson('p.owner_id')},
  'members', (
    select json_agg(json_build_object(
      'id', m.id, 'userId', m.user_id, 'email', m.email, 'role', m.role, 'status', m.status,
      'name', case when m.status in ('accepted', 'left')
        then coalesce((select display_name from users where id = m.user_id), '') else '' end
    ) order by m.role desc, m.email)
    from memberships m where m.project_id = p.id
  )
)`;

interface ReadPage extends Pick<Page, 'epoch' | 'seq' | 'project'> {
  tasks: PackedTask[];
  taskBytes: number | null;
  links: PackedLink[];
  comments: (Comment & { seq: number; bytes: number })[];
}

/**
 * The project and its next rows, in one statement and so from one snapshot. A row written meanwhile moves ahead of
 * the position, so the pages together are exactly the project as of the last one.
 */
export async function readPage(db: Db, id: string, from: Position, size = FULL_PAGE): Promise<Page | undefined> {
  // Statistics lag behind an import. Shown the limit, the planner expects fewer rows than that, and sorts all the rest
  // of the project for each page. With the limit hidden, it walks the index.
  const limit = sql`(select ${size.rows}::int)`;
  const { rows } = await sql<ReadPage>`
    select p.epoch, p.seq, ${projectJson} as project, page.*,
      (select coalesce(json_agg(${packedLink}), '[]') from (
        select * from links where project_id = ${id} and (seq, id) > (${from.links[0]}, ${from.links[1]})
        order by seq, id limit ${limit}
      ) l) as links,
      (select coalesce(json_agg(c), '[]') from (
        select id, project_id as "projectId", task_id as "taskId", author_id as "authorId", body, attachments,
          copied_from as "copiedFrom", created_at as "createdAt", updated_at as "updatedAt",
          deleted_at as "deletedAt", seq,
          sum(octet_length(body)) over (order by seq, id rows unbounded preceding) as bytes
        from comments where project_id = ${id} and (seq, id) > (${from.comments[0]}, ${from.comments[1]})
        order by seq, id limit ${limit}
      ) c where bytes - octet_length(body) < ${size.bytes}) as comments
    from projects p, (
      select coalesce(json_agg(${packedTask}), '[]') as tasks, max(bytes)::int as "taskBytes" from (
        select *, sum(octet_length(description)) over (order by seq, id rows unbounded preceding) as bytes
        from tasks where project_id = ${id} and (seq, id) > (${from.tasks[0]}, ${from.tasks[1]})
        order by seq, id limit ${limit}
      ) t where bytes - octet_length(description) < ${size.bytes}
    ) page
    where p.id = ${id}`.execute(db);
  if (!rows[0]) return undefined;

  const { tasks, taskBytes, links, comments, ...head } = rows[0];
  const [task, link, comment] = [tasks.at(-1), links.at(-1), comments.at(-1)];
  const isFull =
    [tasks, links, comments].some(({ length }) => length === size.rows) ||
    Math.max(taskBytes ?? 0, comment?.bytes ?? 0) >= size.bytes;
  return {
    ...head,
    tasks: tasks.map((packed) => unpackTask(head.project.id, packed)),
    links: links.map((packed) => unpackLink(head.project.id, packed)),
    comments: comments.map(({ seq: _seq, bytes: _bytes, copiedFrom, ...rest }) =>
      copiedFrom ? { ...rest, copiedFrom } : rest,
    ),
    next: isFull
      ? {
          tasks: task ? [task[0], task[1]] : from.tasks,
          links: link ? [link[0], link[1]] : from.links,
          comments: comment ? [comment.seq, comment.id] : from.comments,
        }
      : null,
  };
}
