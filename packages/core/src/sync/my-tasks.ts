import { isLive, type Project, type Task } from '../model/records';
import { isMineToDo } from '../rules/due';
import type { PlanState } from '../state/plan-state';
import type { KeyValueStore } from './key-value';
import { projectPrefix } from './plan-store';

const SLICE = 1000;

export interface Plans {
  state: PlanState;
  userId: string;
  /** Where the projects lie that `state` has not loaded. */
  store: KeyValueStore;
}

/** A project that is not loaded has nothing in the log or the outbox, so its chunks are the whole of it. */
async function readStored(store: KeyValueStore, projectId: string, wanted: (task: Task) => boolean) {
  const tasks: Task[] = [];
  const parentIds = new Set<string | null>();
  for (const key of await store.keys(`${projectPrefix(projectId)}tasks/`)) {
    for (const task of JSON.parse((await store.read([key])).get(key) ?? '[]') as Task[]) {
      if (!isLive(task)) continue;
      parentIds.add(task.parentId);
      if (wanted(task)) tasks.push(task);
    }
  }
  return { tasks, parentIds };
}

/**
 * Hands over the user's unfinished tasks in a project, a slice at a time, and waits for `take` between slices. It
 * loads no project. An edit made meanwhile may be missed, so read again after one.
 */
export async function readMyTasks(
  { state, userId, store }: Plans,
  project: Project,
  take: (tasks: Task[]) => void | Promise<void>,
): Promise<void> {
  if (project.archived) return;
  const isMine = (task: Task) => isMineToDo(task, project, userId);
  const tree = state.tree(project.id);
  if (tree) {
    for (let start = 0; start < tree.nodes.length; start += SLICE) {
      const leaves = tree.nodes
        .slice(start, start + SLICE)
        .filter((node) => node.children.length === 0 && isMine(node.task) && tree.node(node.task.id) === node);
      await take(leaves.map((node) => node.task));
    }
  } else {
    const { tasks, parentIds } = await readStored(store, project.id, isMine);
    for (let start = 0; start < tasks.length; start += SLICE)
      await take(tasks.slice(start, start + SLICE).filter((task) => !parentIds.has(task.id)));
  }
}
