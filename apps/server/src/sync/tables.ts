import type { Attachment, CopiedFrom } from '@team-gantt/core/model/posts';
import type { LinkType } from '@team-gantt/core/model/schemas';
import type { Member } from '@team-gantt/core/model/records';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import type { Generated } from 'kysely';
import type { Stamps } from './stamps';

interface Synced {
  id: string;
  /** The stream's number when the row was last written. */
  seq: number;
  updated_at: number;
  stamps: Stamps;
}

export interface PlanTables {
  /** Whoever writes a project's memberships, tasks, links or comments first locks this row and takes the next `seq`. */
  projects: Synced & {
    owner_id: string;
    epoch: string;
    name: string;
    color: string;
    holiday_region: string | null;
    members_can_edit: boolean;
    work_days: Generated<number>;
    archived: Generated<boolean>;
    received: Generated<boolean>;
    /** Its seq in the backup that it was last restored from. */
    restored_seq: Generated<number>;
    /** The seq, in an earlier epoch, of the newest list of members that it has taken on. */
    members_seq: Generated<number>;
    /** Live ones. */
    task_count: number;
    created_at: number;
    deleted_at: number | null;
  };
  /** One for each address in a project, the owner's too. Write them only inside `changeProject`. */
  memberships: {
    id: string;
    project_id: string;
    /** May be null only until the invite is answered. */
    user_id: string | null;
    email: string;
    role: Member['role'];
    status: Member['status'];
    updated_at: number;
  };
  tasks: Synced & {
    project_id: string;
    title: string;
    description: string;
    parent_id: string | null;
    assignee_id: string | null;
    /** Days since 1970. */
    start_day: number;
    end_day: number;
    progress: number;
    milestone: boolean;
    sort_index: string;
    deleted_at: number | null;
  };
  links: Synced & {
    project_id: string;
    from_task_id: string;
    to_task_id: string;
    type: LinkType;
    lag: number;
    deleted_at: number | null;
  };
  comments: Omit<Synced, 'stamps'> & {
    project_id: string;
    task_id: string;
    author_id: string;
    body: string;
    attachments: Attachment[];
    copied_from: CopiedFrom | null;
    created_at: number;
    deleted_at: number | null;
  };
  view_streams: { user_id: string; epoch: string; seq: number };
  views: Synced & { user_id: string; collapsed: boolean; sort_index: string | null };
  /** Projects that went with their owner's account. */
  erased_projects: { id: string };
  /** The result of every operation ever pushed. */
  operations: {
    user_id: string;
    /** A project's id, even one that was never created, or the user's own for their views. */
    stream_id: string;
    id: string;
    refusal: Refusal | null;
    stamp: number;
    /** The JSON of the arguments that take it back, until they are used or too old. */
    inverse: string | null;
    created_at: number;
  };
  operation_parts: {
    user_id: string;
    project_id: string;
    operation_id: string;
    n: number;
    /** The text as a JSON string: a part may end in half a character, which Postgres cannot store. */
    json: string;
    length: number;
    created_at: number;
  };
}
