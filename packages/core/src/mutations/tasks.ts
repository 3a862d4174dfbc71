import * as z from 'zod/mini';
import { isLive, type Project, type Task } from '../model/records';
import { datesAgree, id, taskFields, type TaskFields } from '../model/schemas';
import { compareOrder, keysBetween } from '../rules/order';
import { freeRoom } from '../rules/room';
import { addLinks, linkEdit, newLink, removeLinks, updateLinks } from './links';
import { defineMutation, deleted, editableProject, liveTask, patched, winning, type Scope } from './mutation';
import { refuse } from './refusal';

export const newTask = z
  .extend(z.partial(taskFields, { description: true, parentId: true, assigneeId: true, progress: true }), { id })
  .check(datesAgree);
export const taskPatch = z.partial(taskFields).check(datesAgree);
const taskEdit = z.object({ id, fields: taskPatch });

export type NewTask = z.input<typeof newTask>;
export type TaskEdit = z.input<typeof taskEdit>;

const NEW_TASK = { description: '', parentId: null, assigneeId: null, progress: 0 } satisfies Partial<TaskFields>;

function needLockedFields(scope: Scope, project: Project, before: Pick<Task, 'description' | 'parentId'>, after: Task) {
  if (after.description !== before.description) scope.need(project, 'descriptions');
  if (after.parentId !== before.parentId) scope.need(project, 'parents');
}

export function taskRow(scope: Scope, project: Project, fields: NewTask): Task {
  const task: Task = {
    id: fields.id,
    projectId: project.id,
    title: fields.title,
    description: fields.description ?? NEW_TASK.description,
    parentId: fields.parentId ?? NEW_TASK.parentId,
    assigneeId: fields.assigneeId ?? NEW_TASK.assigneeId,
    startDate: fields.startDate,
    endDate: fields.endDate,
    progress: fields.progress ?? NEW_TASK.progress,
    sortIndex: fields.sortIndex,
    updatedAt: scope.stamp,
    deletedAt: null,
  };
  if (fields.milestone) task.milestone = true;
  needLockedFields(scope, project, NEW_TASK, task);
  return task;
}

/** Call it before the tasks are in the draft. */
export function needRoom(scope: Scope, project: Project, count: number): void {
  if (count > 0 && freeRoom(scope.draft, project) < count) scope.need(project, 'moreTasks');
}

export function addTasks(scope: Scope, project: Project, tasks: readonly NewTask[]): void {
  const rows = tasks.map((fields) => taskRow(scope, project, fields));
  needRoom(scope, project, rows.length);
  for (const task of rows) {
    if (scope.draft.task(project.id, task.id)) refuse({ code: 'exists' });
    scope.draft.putTask(task);
  }
}

/** Refuses tasks for "Received", which takes only those that are shared. */
export function projectToEdit(scope: Scope, projectId: string, added: readonly NewTask[] = []): Project {
  const project = editableProject(scope, projectId);
  return project.received && added.length > 0 ? refuse({ code: 'received_only' }) : project;
}

/** Deletes the tasks and their links. Subtasks that stay take the place of their deleted ancestor. */
export function removeTasks(scope: Scope, projectId: string, ids: readonly string[]): void {
  const { draft, stamp } = scope;
  const tasks = ids.map((taskId) => draft.task(projectId, taskId)).filter(isLive);
  const going = new Set(ids);
  const survivorsBelow = (task: Task): Task[] =>
    [...draft.subtasks(projectId, task.id)]
      .sort(compareOrder)
      .flatMap((child) => (going.has(child.id) ? survivorsBelow(child) : child));

  for (const task of tasks) {
    if (task.parentId !== null && going.has(task.parentId)) continue;
    const survivors = survivorsBelow(task);
    if (survivors.length === 0) continue;
    keysBetween(task.sortIndex, draft.nextSortIndex(task), survivors.length).forEach((sortIndex, i) => {
      draft.putTask({ ...(survivors[i] as Task), parentId: task.parentId, sortIndex, updatedAt: stamp });
    });
  }
  for (const task of tasks) {
    removeLinks(
      scope,
      projectId,
      draft.linksOf(projectId, task.id).map((link) => link.id),
    );
    draft.putTask(deleted(task, stamp));
  }
}

const listOf = <T extends z.ZodMiniType>(item: T) => z.optional(z.array(item));

/** Any change to one project's tasks and links, all or nothing. */
export const editTasks = defineMutation(
  z.object({
    projectId: id,
    add: listOf(newTask),
    update: listOf(taskEdit),
    remove: listOf(id),
    addLinks: listOf(newLink),
    updateLinks: listOf(linkEdit),
    removeLinks: listOf(id),
  }),
  (scope, args) => {
    const project = projectToEdit(scope, args.projectId, args.add);
    if (args.add) addTasks(scope, project, args.add);
    for (const edit of args.update ?? []) {
      const before = liveTask(scope, project.id, edit.id);
      const after = patched(before, winning(scope, 'tasks', edit.id, edit.fields), scope.stamp);
      if (!after) continue;
      needLockedFields(scope, project, before, after);
      scope.draft.putTask(after);
    }
    if (args.updateLinks) updateLinks(scope, project.id, args.updateLinks);
    if (args.removeLinks) removeLinks(scope, project.id, args.removeLinks);
    if (args.addLinks) addLinks(scope, project.id, args.addLinks);
    if (args.remove) removeTasks(scope, project.id, args.remove);
  },
);
