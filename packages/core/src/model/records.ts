import type { Entitlement } from '../rules/plans';
import type { Day } from './day';
import type { PostFields } from './posts';
import type { LinkFields, ProjectFields, TaskFields, ViewFields } from './schemas';

interface Row {
  id: string;
  /** Milliseconds since 1970. */
  updatedAt: number;
  /** A deleted row keeps its content, so that undo can bring it back. */
  deletedAt: number | null;
}

/** Someone who is or was in a project, or has been asked. */
export interface Member {
  /** The membership's own id. */
  id: string;
  /** Null until an invited person has answered or opened a link. */
  userId: string | null;
  /** Empty unless they have joined. */
  name: string;
  email: string;
  role: 'owner' | 'member';
  status: 'invited' | 'accepted' | 'declined' | 'left';
}

export interface Project extends Row, ProjectFields {
  ownerId: string;
  createdAt: number;
  /** Written by the server alone, as is the next. Empty until the project has reached one. */
  members: readonly Member[];
  /** So that members can apply the owner's limits offline. */
  ownerPlan: Entitlement;
  /** Set on the one project that takes the tasks shared from nearby devices, and no others. */
  received?: boolean;
}

/** While a task has subtasks, its own dates and progress are unused: see `rules/rollup`. */
export interface Task extends Row, TaskFields {
  projectId: string;
}

/** `toTaskId` depends on `fromTaskId`. */
export interface Link extends Row, LinkFields {
  projectId: string;
  fromTaskId: string;
  toTaskId: string;
}

export interface Comment extends Row, PostFields {
  projectId: string;
  taskId: string;
  authorId: string;
  createdAt: number;
}

/** How one user sees the project or task with this id. It is never shared. */
export interface View extends Row, ViewFields {}

export interface Tables {
  projects: Project;
  views: View;
  tasks: Task;
  links: Link;
  comments: Comment;
}

export type Table = keyof Tables;

/** One written row. `before` is null when the row is new. */
export type Change = { [T in Table]: { table: T; before: Tables[T] | null; after: Tables[T] } }[Table];

export interface Dates {
  startDate: Day;
  endDate: Day;
}

export const isLive = <T extends Row>(row: T | null | undefined): row is T & { deletedAt: null } =>
  row?.deletedAt === null;
