import type { Problem } from '../model/schemas';
import type { Feature } from '../rules/plans';

export type Refusal =
  | { code: 'invalid'; field: string; problem: Problem }
  | { code: 'plan'; feature: Feature }
  | { code: 'limit'; limit: 'tasksPerProject' | 'parentDepth' }
  | { code: 'loop' }
  /** The parent is the task itself or one of its descendants. */
  | { code: 'own_descendant' }
  /** A row that the edit needs is deleted, or was never in that project. */
  | { code: 'missing' }
  /** The id of a new row is taken. */
  | { code: 'exists' }
  /** The assignee is not a member of the project. */
  | { code: 'not_assignable' }
  /** The "Received" project takes only tasks that someone has shared. */
  | { code: 'received_only' }
  /** The server no longer knows whether it has run this operation. */
  | { code: 'too_old' }
  | { code: 'forbidden' };

export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
  }
}

/** Ends the mutation; nothing that it wrote is kept. */
export function refuse(refusal: Refusal): never {
  throw new Refused(refusal);
}
