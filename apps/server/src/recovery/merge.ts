/** Merges rows that a device has handed back into a project that may have been edited since the restore. */
import { fieldOf, withoutDefaults } from '@team-gantt/core/model/defaults';
import { FIELD_GROUPS } from '@team-gantt/core/model/field-groups';
import { isLive, type Link, type Project, type Tables, type Task } from '@team-gantt/core/model/records';
import { Draft } from '@team-gantt/core/mutations/draft';
import { putLinks } from '@team-gantt/core/mutations/links';
import { liveTask, type Scope } from '@team-gantt/core/mutations/mutation';
import { Refused } from '@team-gantt/core/mutations/refusal';
import { checkStructure } from '@team-gantt/core/mutations/structure';
import { removeTasks } from '@team-gantt/core/mutations/tasks';
import { isMember } from '@team-gantt/core/rules/access';
import type { ProjectCopy } from '../sync/project-copy';
import { stampOf } from '../sync/stamps';
import type { Unsealed } from './seals';

export type Offered = { [T in 'projects' | 'tasks' | 'links' | 'comments']: Unsealed<Tables[T]>[] };

type Merging = 'projects' | 'tasks' | 'links';

/** Each group of fields goes to its last write, as in sync. Nothing, if a newer copy of the row has come already. */
function merged<Row extends Project | Task | Link>(
  copy: ProjectCopy,
  table: Merging,
  current: Row | undefined,
  { row, seq, stamps }: Unsealed<Row>,
): Row[] {
  const held = copy.stamps.of(table, row.id);
  if ((held.recovered ?? 0) >= seq) return [];
  const groups = [...FIELD_GROUPS[table], ['deletedAt'] as const];
  const won = groups.filter(([group]) => stampOf(stamps, group) >= stampOf(held, group));
  for (const [group] of won) copy.stamps.record({ table, id: row.id, group, stamp: stampOf(stamps, group) });
  copy.stamps.record({ table, id: row.id, group: 'recovered', stamp: seq });
  const fields = Object.fromEntries(won.flat().map((name) => [name, fieldOf(row, name)]));
  return [
    current ? withoutDefaults({ ...current, ...fields, updatedAt: Math.max(current.updatedAt, row.updatedAt) }) : row,
  ];
}

export function mergeOffered(copy: ProjectCopy, offered: Offered, now: number): void {
  const { id: projectId, tree, state } = copy;
  /** Returns false, with nothing written, if the project would lose its shape. */
  function attempt(write: (scope: Scope) => void): boolean {
    const draft = new Draft(state);
    try {
      write({ draft, userId: '', stamp: now, tierOf: () => 'pro', need() {}, needOwn() {}, skip() {} });
      checkStructure(draft, draft.changes());
    } catch (error) {
      if (error instanceof Refused) return false;
      throw error;
    }
    copy.keep('restorePlan', draft.changes());
    return true;
  }
  /** All together if they fit, and otherwise each that does. Returns the others. */
  const unfitting = <Row>(rows: Row[], put: (scope: Scope, row: Row) => void): Row[] =>
    attempt((scope) => rows.forEach((row) => put(scope, row)))
      ? []
      : rows.filter((row) => !attempt((scope) => put(scope, row)));

  const projects = offered.projects.flatMap((each) => merged(copy, 'projects', copy.project, each));
  const tasks = offered.tasks.flatMap((each) => merged(copy, 'tasks', tree.task(each.row.id), each));
  const links = offered.links.flatMap((each) => merged(copy, 'links', tree.link(each.row.id), each));
  const isAssignable = (userId: string | null) => userId !== null && isMember(copy.project as Project, userId);
  const putTask = ({ draft }: Scope, task: Task) =>
    draft.putTask({ ...task, assigneeId: isAssignable(task.assigneeId) ? task.assigneeId : null });

  attempt(({ draft }) => {
    for (const project of projects) draft.putProject(project);
    for (const link of links) if (!isLive(link)) draft.putLink(link);
  });
  const misplaced = unfitting(tasks.filter(isLive), putTask);
  unfitting(
    misplaced.map((task) => ({ ...task, parentId: tree.node(task.id)?.task.parentId ?? null })),
    putTask,
  );
  attempt((scope) => {
    const gone = tasks.filter((task) => !isLive(task));
    removeTasks(
      scope,
      projectId,
      gone.map(({ id }) => id),
    );
    for (const task of gone) putTask(scope, task);
  });
  unfitting(links.filter(isLive), (scope, link) => {
    for (const taskId of [link.fromTaskId, link.toTaskId]) liveTask(scope, projectId, taskId);
    if (tree.edge(link.id)) scope.draft.putLink(link);
    else putLinks(scope, projectId, [link]);
  });
  attempt(({ draft }) => {
    for (const { row } of offered.comments) {
      const held = tree.comments.get(row.id);
      if (!held || (isLive(held) && !isLive(row))) draft.putComment(row);
    }
  });
}
