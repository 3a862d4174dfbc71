import type { Db } from '../db/database';

/** Attachments as `a`, each with its project `p`, and its comment `c` on task `t` or its message `m`, where they exist. */
export const withParents = (db: Db) =>
  db
    .selectFrom('attachments as a')
    .leftJoin('projects as p', 'p.id', 'a.project_id')
    .leftJoin('comments as c', (join) =>
      join
        .on('a.parent_type', '=', 'comment')
        .onRef('c.project_id', '=', 'a.project_id')
        .onRef('c.id', '=', 'a.parent_id'),
    )
    .leftJoin('tasks as t', (join) => join.onRef('t.project_id', '=', 'c.project_id').onRef('t.id', '=', 'c.task_id'))
    .leftJoin('messages as m', (join) =>
      join.onRef('m.conversation_id', '=', 'a.conversation_id').onRef('m.id', '=', 'a.parent_id'),
    );
