import { t } from '@lingui/core/macro';
import { isLive, type Project } from '@team-gantt/core/model/records';
import type { Refusal } from '@team-gantt/core/mutations/refusal';
import type { SharedTask } from '@team-gantt/core/nearby/offer';
import { keyBetween } from '@team-gantt/core/rules/order';
import { projectKeyAt } from '@team-gantt/core/rules/placement';
import { allows } from '@team-gantt/core/rules/plans';
import { freeRoom, receivedProjects } from '@team-gantt/core/rules/room';
import { blankProject } from '@/data/blank-project';
import { mutate } from '@/data/mutate';
import { notify } from '@/data/notices';
import { persisted } from '@/data/persisted';
import { followSession, newId, replica, takesNewTasks, tierOfProject } from '@/data/replica';

export interface Landed {
  projectId: string;
  taskId: string;
}

const REMEMBERED = 100;

/** Where the latest offers went, since the projects that could hold one are not all loaded. */
const memory = persisted('nearby', { accepted: [] as (Landed & { offerId: string })[] });

export const receivedProject = (): Project | undefined =>
  receivedProjects(replica.state, replica.userId).find(({ archived }) => !archived);

export const hasRoom = (project: Project): boolean =>
  allows(tierOfProject(project), 'moreTasks') || freeRoom(replica.state, project) > 0;

export const takesTasks = (project: Project): boolean => takesNewTasks(project) && hasRoom(project);

async function isThere({ projectId, taskId }: Landed): Promise<boolean> {
  if (!isLive(replica.state.project(projectId)) || !(await replica.load([projectId]))) return false;
  return !!replica.state.tree(projectId)?.node(taskId);
}

/**
 * Adds the task to a project, or with null to "Received". It takes the offer's id, so that the user's other devices
 * do not add it again either.
 */
export async function acceptTask(
  offerId: string,
  task: SharedTask,
  chosenId: string | null,
): Promise<Landed | Refusal> {
  await Promise.all([followSession(), memory.loaded]);
  const existingId = chosenId ?? receivedProject()?.id;
  const projectId = existingId ?? newId();
  const earlier = memory.use.getState().accepted.filter((each) => each.offerId === offerId);
  for (const landed of [...earlier, { projectId, taskId: offerId }]) {
    if (!(await isThere(landed))) continue;
    notify({ text: t`You have accepted this task already.` });
    return landed;
  }

  const tree = replica.state.tree(projectId);
  // A deleted task keeps its id.
  const taskId = tree?.task(offerId) ? newId() : offerId;
  const sortIndex = keyBetween(tree?.roots.at(-1)?.task.sortIndex ?? null, null);
  const name = replica.state.project(projectId)?.name ?? t`Received`;
  const newProject = existingId ? undefined : { ...blankProject(), name, sortIndex: projectKeyAt(replica.state) };
  const args = { projectId, newProject, task: { ...task, id: taskId, sortIndex } };
  const refusal = await mutate('receiveTask', args, t`Added to “${name}”.`);
  if (refusal) return refusal;
  const { accepted } = memory.use.getState();
  void memory.set({ accepted: [{ offerId, projectId, taskId }, ...accepted].slice(0, REMEMBERED) });
  return { projectId, taskId };
}
