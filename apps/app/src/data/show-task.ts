import { t } from '@lingui/core/macro';
import { isLive } from '@team-gantt/core/model/records';
import { router } from 'expo-router';
import { notify } from './notices';
import { showPanel } from './panel';
import { followSession, replica } from './replica';
import { reveal } from './reveal';
import { syncNow } from './sync';

/** Goes back to the Planner from any tab, or from a page above the tabs. */
export function showTab(href: '/' | '/invites' | `/chats?id=${string}`): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

/** A notification can be quicker than sync, so what the device lacks is asked of the server first. */
async function fetched(projectId: string, isThere: () => boolean): Promise<boolean> {
  await followSession();
  const load = async () => isLive(replica.state.project(projectId)) && (await replica.load([projectId])) && isThere();
  if (await load()) return true;
  await syncNow();
  await syncNow(projectId);
  return load();
}

/** Opens Task Detail over the Planner, with the task's bar in view, or says that the task is gone. */
export async function showTask(projectId: string, taskId: string, tab?: 'comments'): Promise<void> {
  showTab('/');
  if (!(await fetched(projectId, () => !!replica.state.tree(projectId)?.node(taskId))))
    return notify({ text: t`This task has been deleted, or has not reached this device yet.` });
  reveal({ projectId, taskId });
  await showPanel({ kind: 'task', projectId, taskId, tab });
}

export async function showProject(projectId: string): Promise<void> {
  showTab('/');
  if (await fetched(projectId, () => true)) reveal({ projectId });
}
