/** Tasks and links leave the database as arrays, which are quicker to write and to parse than objects. */
import { withoutDefaults } from '@team-gantt/core/model/defaults';
import type { Link, Task } from '@team-gantt/core/model/records';
import type { LinkType } from '@team-gantt/core/model/schemas';
import { sql } from 'kysely';
import type { Stamped, Stamps } from './stamps';

/** A row's place in its table's order. */
export type Key = [seq: number, id: string];

type Packed<Fields extends unknown[]> = [...Key, updatedAt: number, deletedAt: number | null, Stamps, Fields];

export type PackedTask = Packed<
  [
    title: string,
    description: string,
    parentId: string | null,
    assigneeId: string | null,
    startDate: number,
    endDate: number,
    progress: number,
    sortIndex: string,
    milestone: boolean,
  ]
>;

export const packedTask = sql`json_build_array(seq, id, updated_at, deleted_at, stamps,
  json_build_array(title, description, parent_id, assignee_id, start_day, end_day, progress, sort_index, milestone))`;

export function unpackTask(projectId: string, [, id, updatedAt, deletedAt, stamps, fields]: PackedTask): Stamped<Task> {
  const [title, description, parentId, assigneeId, startDate, endDate, progress, sortIndex, milestone] = fields;
  const task = {
    id,
    projectId,
    title,
    description,
    parentId,
    assigneeId,
    startDate,
    endDate,
    progress,
    sortIndex,
    updatedAt,
    deletedAt,
    stamps,
  };
  return milestone ? { ...task, milestone } : task;
}

export type PackedLink = Packed<[fromTaskId: string, toTaskId: string, type: LinkType, lag: number]>;

export const packedLink = sql`json_build_array(seq, id, updated_at, deleted_at, stamps,
  json_build_array(from_task_id, to_task_id, type, lag))`;

export function unpackLink(projectId: string, [, id, updatedAt, deletedAt, stamps, fields]: PackedLink): Stamped<Link> {
  const [fromTaskId, toTaskId, type, lag] = fields;
  return withoutDefaults({ id, projectId, fromTaskId, toTaskId, type, lag, updatedAt, deletedAt, stamps });
}
