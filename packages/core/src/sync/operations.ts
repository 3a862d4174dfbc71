import type { Change } from '../model/records';
import type { ArgsOf } from '../mutations/run';
import { DEFAULT_VIEW } from '../mutations/views';
import type { PlanReader } from '../state/reader';
import { ACCOUNT_STREAM, type Operation } from './commit';

/** An edit on screen that the confirmed rows do not include yet. */
export interface Pending {
  operation: Operation;
  /** What it did to the state when it last ran. Nothing, if it no longer fits. */
  changes: readonly Change[];
  /** Whether the device's outbox has it. */
  stored: boolean;
}

export const changesIn = (stream: string, changes: readonly Change[]): Change[] =>
  changes.filter(({ table }) => (table === 'views') === (stream === ACCOUNT_STREAM));

/** The operation that sets fields of one of the user's views. */
export const arranging = (id: string, args: ArgsOf<'arrange'>, stamp: number, seen: number): Operation => ({
  id,
  stream: ACCOUNT_STREAM,
  name: 'arrange',
  args,
  stamp,
  seen,
  about: { project: '', task: null, taskCount: 0 },
});

type Made = Pick<Operation, 'id' | 'name' | 'args' | 'stamp'>;

/**
 * One edit as operations: itself, on its project's stream, and an `arrange` for each view that it changed, since
 * those are the user's own and travel apart.
 */
export function splitEdit(
  state: PlanReader,
  made: Made,
  changes: readonly Change[],
  seenIn: (stream: string) => number,
  newId: () => string,
): Pending[] {
  const pending: Pending[] = [];
  const shared = changes.filter((change) => change.table !== 'views');
  const [first] = shared;
  if (first) {
    const stream = first.table === 'projects' ? first.after.id : first.after.projectId;
    const tasks = shared.filter((change) => change.table === 'tasks');
    const project = first.table === 'projects' ? first.after : state.project(stream);
    const taskId = first.table === 'links' ? first.after.toTaskId : first.table === 'comments' && first.after.taskId;
    const linked = taskId ? state.task(stream, taskId) : undefined;
    const about = {
      project: project?.name ?? '',
      task: (tasks[0]?.after ?? linked)?.title ?? null,
      taskCount: tasks.length,
    };
    pending.push({ operation: { ...made, stream, seen: seenIn(stream), about }, changes: shared, stored: false });
  }
  for (const change of changes) {
    if (change.table !== 'views') continue;
    const [before, { id, collapsed, sortIndex }] = [change.before ?? DEFAULT_VIEW, change.after];
    const fields = {
      ...(collapsed !== before.collapsed && { collapsed }),
      ...(sortIndex !== before.sortIndex && { sortIndex }),
    };
    const operation = arranging(newId(), { id, fields }, made.stamp, seenIn(ACCOUNT_STREAM));
    pending.push({ operation, changes: [change], stored: false });
  }
  return pending;
}
