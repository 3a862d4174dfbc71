/**
 * What a device and the server say to each other. A project is one stream of changes and a user's own views are
 * another. One request both pushes a stream's operations and pulls what came after the device's cursor.
 */
import type { Comment, Link, Project, Task, View } from '../model/records';
import type { Refusal } from '../mutations/refusal';
import type { Entitlement } from '../rules/plans';

/** Rises when a server needs more of its devices. It answers one that is too old with 426 `outdated_app`. */
export const PROTOCOL = 2;

/** The most operations in one request. */
export const BATCH_OPERATIONS = 1000;
/** The most UTF-16 units of arguments in one request or part. At three bytes each they stay under the body limit. */
export const BATCH_TEXT = 700_000;

/** How far a device has read a stream. */
export interface Cursor {
  /** Random. A new one means that the stream's numbering has started over. */
  epoch: string;
  seq: number;
  /** The server's time then. No edit that the device has seen is stamped later. */
  at: number;
}

export interface SentOperation {
  id: string;
  name: string;
  /** For `revert`, only `{ of }`: the server takes back what that operation did there. Absent when sent in parts. */
  args?: unknown;
  /** In how many parts the JSON of the arguments was uploaded. */
  parts?: number;
  /** When it was made, by the device's clock. */
  stamp: number;
  /** The `at` of the device's cursor then, or 0. */
  seen: number;
}

export interface ExchangeRequest {
  /** The device's `PROTOCOL`. Absent means 1. */
  protocol?: number;
  /** Null before the first pull. */
  cursor: Pick<Cursor, 'epoch' | 'seq'> | null;
  /** The `next` of the previous page. */
  page?: string;
  /** The device's clock now, from which the server corrects the stamps. */
  clock: number;
  /** The `stamp` of the device's last result in this stream, or 0. */
  floor: number;
  operations: SentOperation[];
}

export interface OperationResult {
  id: string;
  refusal: Refusal | null;
  /** As the server counted it. */
  stamp: number;
}

/** Whole rows, deleted ones too, that take a copy of the project from `from` to `cursor`. */
export interface ProjectUpdate {
  /** 0 when the rows are the whole project. */
  from: number;
  cursor: Cursor;
  project: Project;
  tasks: Task[];
  links: Link[];
  /** A server of release 0.1 sends none. */
  comments?: Comment[];
  /** One for each row above, in that order. Each begins with the seq as of which it holds. */
  seals?: string[];
}

/** `POST /projects/{projectId}/sync`. A 403 with the code `not_member` means that the user has lost the project. */
export interface ProjectExchange {
  results: OperationResult[];
  /** Null if the server has no such project. It includes every result above once the last page is in. */
  update: ProjectUpdate | null;
  /** There are more pages. Later rows replace earlier ones, and the last page has the final cursor and project. */
  next?: string;
  /** The server has been restored from a backup that ends at `since`, and has run nothing. Offer it what is newer. */
  restored?: { since: number };
}

export interface Sealed {
  row: unknown;
  seal: string;
}

/** `POST /projects/{projectId}/recovery` */
export interface ProjectOffer {
  epoch: string;
  project: Sealed;
  rows: (Sealed & { table: 'tasks' | 'links' | 'comments' })[];
}

/** `POST /sync`. Its operations are all `arrange`. */
export interface AccountExchange {
  results: OperationResult[];
  cursor: Cursor;
  views: View[];
  /** Where each project stands that the user owns or has accepted, deleted ones too. */
  projects: { id: string; epoch: string; seq: number; deleted: boolean }[];
  entitlement: Entitlement;
  pendingInvites: number;
}

/** From the server on `/sync/socket`, after the device has sent `{ token }`. */
export type Frame =
  | { type: 'ready' }
  | { type: 'update'; update: ProjectUpdate }
  /** The project has changed by more than a frame carries, or the user has lost it. */
  | { type: 'project'; projectId: string }
  /** The user's views, projects, plan or invites have changed. */
  | { type: 'account' }
  /** One of the user's conversations has changed. */
  | { type: 'chats' }
  /** Notices wait for the user's devices: see `api/notifications`. */
  | { type: 'notices' }
  /** Sent every `HEARTBEAT_MS`, so that a device can tell a quiet socket from a dead one. */
  | { type: 'heartbeat' };

export const HEARTBEAT_MS = 25_000;

/** The socket's close code when its session is not, or is no longer, valid. */
export const SOCKET_UNAUTHORIZED = 4401;

/**
 * The stamp by which an operation's fields win or lose: corrected for the device's clock, after everything that its
 * author had seen or done, and never in the future.
 */
export const settledStamp = ({ stamp, seen }: SentOperation, clock: number, floor: number, now: number): number =>
  Math.min(now, Math.max(stamp + now - clock, seen, floor));
