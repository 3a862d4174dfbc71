import type { Refusal } from '../mutations/refusal';
import type { MutationName } from '../mutations/run';
import type { Rows } from '../state/rows';
import type { Cursor } from './protocol';

/** The stream of the user's own views. Every other stream is named by its project's id. */
export const ACCOUNT_STREAM = 'account';

export const STORE_FORMAT = 2;

/** An edit as it waits for the server. */
export interface Operation {
  id: string;
  stream: string;
  name: MutationName;
  args: unknown;
  stamp: number;
  seen: number;
  /** What to call it if it is refused, by when the project may be gone. */
  about: { project: string; task: string | null; taskCount: number };
}

export interface NotSent {
  operation: Operation;
  refusal: Refusal | { code: 'not_member' };
}

export interface StreamState {
  cursor: Cursor | null;
  /** The server's stamp for this device's last operation. */
  floor: number;
  /** The store format whose tables the cursor covers. Absent in format 1. */
  format?: number;
}

/** The server's proof that it sent the row with this id. It is read only after a restore: see `recovery`. */
export interface Seal {
  id: string;
  seal: string;
}

/** One atomic step of a device's store. */
export interface Commit {
  /** Confirmed rows. */
  rows: Rows;
  /** Of those rows, by project. */
  seals?: Record<string, Seal[]>;
  /** Added to the outbox. */
  queued?: Operation[];
  /** Ids that leave the outbox, because `rows` include them or they were refused. */
  settled?: string[];
  /** Added to "Not sent". */
  parked?: NotSent[];
  /** Ids that leave "Not sent". */
  discarded?: string[];
  streams?: Record<string, StreamState>;
  /** A project whose rows and cursor are erased. */
  erased?: string;
}
