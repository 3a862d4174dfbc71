import { t } from '@lingui/core/macro';
import type { Project } from '@team-gantt/core/model/records';
import { mutate, reportRefusal } from './mutate';
import { useReplica } from './replica';
import { reveal } from './reveal';

export const useHasArchived = (): boolean => useReplica((state) => state.projects().some(({ archived }) => archived));

/** Hides a project from the Planner of all its members, or brings it back. Only its owner may. */
export async function setArchived({ id, name }: Project, archived: boolean): Promise<void> {
  const notice = archived ? t`Archived “${name}”.` : t`“${name}” is back in the Planner.`;
  const refusal = await mutate('updateProject', { id, fields: { archived } }, notice);
  reportRefusal(refusal);
  if (!refusal && !archived) reveal({ projectId: id });
}
