import { isLive, type Change } from '../model/records';
import { isMember, mayMake } from '../rules/access';
import type { PlanReader } from '../state/reader';
import type { Scope } from './mutation';
import { refuse } from './refusal';

/** Refuses changes that the user's role does not allow. `state` is as it was before them. */
export function checkAccess(state: PlanReader, { draft, userId }: Scope, changes: readonly Change[]): void {
  for (const change of changes) {
    const { table, before, after } = change;
    if (table === 'views') continue;
    const projectId = table === 'projects' ? after.id : after.projectId;
    const project = state.project(projectId) ?? draft.project(projectId);
    if (!project || !mayMake(change, project, userId)) refuse({ code: 'forbidden' });

    if (table !== 'tasks' || after.assigneeId === null || !isLive(after) || after.assigneeId === before?.assigneeId)
      continue;
    if (!isMember(project, after.assigneeId)) refuse({ code: 'not_assignable' });
  }
}
