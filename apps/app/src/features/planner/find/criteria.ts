import type { Project, Task } from '@team-gantt/core/model/records';

/** What the user has asked to see. A task must meet all of it. */
export interface Criteria {
  query: string;
  /** A user's id, or `NOBODY`. Null lets anyone's tasks through. */
  personId: string | null;
  overdue: boolean;
  thisWeek: boolean;
  unfinished: boolean;
  byPerson: boolean;
}

export const NOBODY = '';

export const NO_CRITERIA: Criteria = {
  query: '',
  personId: null,
  overdue: false,
  thisWeek: false,
  unfinished: false,
  byPerson: false,
};

export const hasCriteria = ({ query, personId, ...switches }: Criteria): boolean =>
  query.trim() !== '' || personId !== null || Object.values(switches).includes(true);

/** Tells whose each of the project's tasks is. An owner who works alone has no need to assign them. */
export function personIn({ ownerId, members }: Project): (task: Pick<Task, 'assigneeId'>) => string {
  const alone = members.every(({ userId, status }) => userId === ownerId || status !== 'accepted');
  return ({ assigneeId }) => assigneeId ?? (alone ? ownerId : NOBODY);
}
