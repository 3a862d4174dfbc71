import * as z from 'zod/mini';
import { fieldOf } from '../model/defaults';
import { FIELD_GROUPS } from '../model/field-groups';
import { isLive, type Change, type Link, type Project } from '../model/records';
import { id, linkFields, projectFields, viewFields } from '../model/schemas';
import { isMember } from '../rules/access';
import { putLinks, removeLinks } from './links';
import { defineMutation, editableProject, holds, joinedProject, patched, winning, type Scope } from './mutation';
import { removeTasks, taskPatch } from './tasks';
import { DEFAULT_VIEW, writeView } from './views';

const fieldSteps = <T extends z.ZodMiniType>(fields: T) => z.array(z.object({ id, from: fields, to: fields }));
const rowSteps = { restore: z.array(id), remove: z.array(id) };

const revertArgs = z.object({
  /** The operation that this takes back. A server goes by its own record of that, and not by the rest. */
  of: id,
  /** Null when only views change. */
  projectId: z.nullable(id),
  projects: z.object({ ...rowSteps, fields: fieldSteps(z.partial(projectFields)) }),
  views: z.object({ fields: fieldSteps(z.partial(viewFields)) }),
  tasks: z.object({ ...rowSteps, fields: fieldSteps(taskPatch) }),
  // Undo records that were stored before links had fields lack them.
  links: z.object({ ...rowSteps, fields: z.optional(fieldSteps(linkFields)) }),
});

export type RevertArgs = z.input<typeof revertArgs>;

type Fields = Record<string, unknown>;

function pick(row: object, names: readonly string[]): Fields {
  const fields: Fields = {};
  for (const name of names) fields[name] = fieldOf(row, name);
  return fields;
}

const steps = () => ({
  restore: [] as string[],
  remove: [] as string[],
  fields: [] as { id: string; from: Fields; to: Fields }[],
});

/** The arguments that take an edit back, or null if it changed nothing that undo covers. */
export function inverseOf(of: string, changes: readonly Change[]): RevertArgs | null {
  const args = {
    of,
    projectId: null as string | null,
    projects: steps(),
    views: steps(),
    tasks: steps(),
    links: steps(),
  };
  // Deleting a new project takes everything in it along.
  const created = changes.find((change) => change.table === 'projects' && !change.before);

  for (const { table, before, after } of created ? [created] : changes) {
    if (table === 'comments') continue;
    if (table !== 'views') args.projectId = table === 'projects' ? after.id : after.projectId;
    const old = before ?? (table === 'views' ? DEFAULT_VIEW : null);
    if (table !== 'views' && isLive(before) !== isLive(after))
      args[table][isLive(after) ? 'remove' : 'restore'].push(after.id);
    else if (old) {
      for (const group of FIELD_GROUPS[table]) {
        // Collapsing is a way of looking, not an edit.
        if (group[0] !== 'collapsed' && group.some((name) => fieldOf(old, name) !== fieldOf(after, name)))
          args[table].fields.push({ id: after.id, from: pick(after, group), to: pick(old, group) });
      }
    }
  }
  return args.projectId === null && args.views.fields.length === 0 ? null : args;
}

function revertProject(scope: Scope, projectId: string, { restore, remove, fields }: RevertArgs['projects']): void {
  const write = (values: Partial<Project>) => {
    const project = patched(joinedProject(scope, projectId), values, scope.stamp);
    if (project) scope.draft.putProject(project);
  };
  if (restore.includes(projectId)) write({ deletedAt: null });
  editableProject(scope, projectId);
  for (const { from, to } of fields) {
    if (holds(joinedProject(scope, projectId), from)) write(winning(scope, 'projects', projectId, to));
    else scope.skip();
  }
  if (remove.includes(projectId)) write({ deletedAt: scope.stamp });
}

function revertTasks(scope: Scope, projectId: string, { restore, fields }: RevertArgs['tasks']): void {
  const { draft, stamp } = scope;
  const returning = new Set(restore);
  const canParent = (parentId: string | null | undefined) =>
    !parentId || returning.has(parentId) || isLive(draft.task(projectId, parentId));
  const isAssignable = (userId: string | null | undefined) =>
    !userId || isMember(joinedProject(scope, projectId), userId);
  for (const taskId of restore) {
    const task = draft.task(projectId, taskId);
    if (!task || task.deletedAt === null) continue;
    draft.putTask({
      ...task,
      parentId: canParent(task.parentId) ? task.parentId : null,
      assigneeId: isAssignable(task.assigneeId) ? task.assigneeId : null,
      updatedAt: stamp,
      deletedAt: null,
    });
  }
  for (const { id: taskId, from, to } of fields) {
    const task = draft.task(projectId, taskId);
    const reverted =
      isLive(task) &&
      holds(task, from) &&
      canParent(to.parentId) &&
      isAssignable(to.assigneeId) &&
      patched(task, winning(scope, 'tasks', taskId, to), stamp);
    if (reverted) draft.putTask(reverted);
    else scope.skip();
  }
}

function revertLinks(scope: Scope, projectId: string, { remove, restore, fields = [] }: RevertArgs['links']): void {
  const { draft, stamp } = scope;
  for (const { id: linkId, from, to } of fields) {
    const link = draft.link(projectId, linkId);
    const reverted = isLive(link) && holds(link, from) && patched(link, winning(scope, 'links', linkId, to), stamp);
    if (reverted) draft.putLink(reverted);
    else scope.skip();
  }
  removeLinks(scope, projectId, remove);
  const links: Link[] = [];
  for (const linkId of restore) {
    const link = draft.link(projectId, linkId);
    const hasEnds = link && [link.fromTaskId, link.toTaskId].every((taskId) => isLive(draft.task(projectId, taskId)));
    if (hasEnds) links.push({ ...link, updatedAt: stamp, deletedAt: null });
    else scope.skip();
  }
  putLinks(scope, projectId, links);
}

/**
 * Undo, and redo as the undo of an undo. It is a new edit that changes only the fields still holding the value that
 * the first edit gave them. No plan gate applies to it.
 */
export const revert = defineMutation(revertArgs, (scope, { projectId, projects, views, tasks, links }) => {
  for (const { id: viewId, from, to } of views.fields) {
    if (holds(scope.draft.view(viewId) ?? DEFAULT_VIEW, from)) writeView(scope, viewId, to);
    else scope.skip();
  }
  if (projectId === null) return;
  revertProject(scope, projectId, projects);
  revertTasks(scope, projectId, tasks);
  revertLinks(scope, projectId, links);
  removeTasks(scope, projectId, tasks.remove);
});
