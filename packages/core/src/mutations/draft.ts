import { isLive, type Change, type Comment, type Link, type Project, type Task, type View } from '../model/records';
import type { PlanReader } from '../state/reader';

interface Written<T> {
  before: T | null;
  after: T;
}

function addTo(index: Map<string, Set<string>>, key: string, id: string): void {
  index.set(key, (index.get(key) ?? new Set<string>()).add(id));
}

/** A mutation's writes, laid over the state that it reads. The state itself is never touched. */
export class Draft implements PlanReader {
  private readonly projects = new Map<string, Written<Project>>();
  private readonly views = new Map<string, Written<View>>();
  private readonly tasks = new Map<string, Written<Task>>();
  private readonly links = new Map<string, Written<Link>>();
  private readonly comments = new Map<string, Written<Comment>>();
  private readonly subtaskIds = new Map<string, Set<string>>();
  private readonly linkIds = new Map<string, Set<string>>();
  private readonly addedTasks = new Map<string, number>();

  constructor(private readonly base: PlanReader) {}

  putProject(project: Project): void {
    this.projects.set(project.id, { before: this.base.project(project.id) ?? null, after: project });
  }

  putView(view: View): void {
    this.views.set(view.id, { before: this.base.view(view.id) ?? null, after: view });
  }

  putTask(task: Task): void {
    const { id, projectId, parentId } = task;
    const added = Number(isLive(task)) - Number(isLive(this.task(projectId, id)));
    this.addedTasks.set(projectId, (this.addedTasks.get(projectId) ?? 0) + added);
    this.tasks.set(id, { before: this.base.task(projectId, id) ?? null, after: task });
    if (parentId !== null) addTo(this.subtaskIds, parentId, id);
  }

  putLink(link: Link): void {
    this.links.set(link.id, { before: this.base.link(link.projectId, link.id) ?? null, after: link });
    addTo(this.linkIds, link.fromTaskId, link.id);
    addTo(this.linkIds, link.toTaskId, link.id);
  }

  putComment(comment: Comment): void {
    this.comments.set(comment.id, { before: this.base.comment(comment.projectId, comment.id) ?? null, after: comment });
  }

  changes(): Change[] {
    const changes: Change[] = [];
    for (const { before, after } of this.projects.values()) changes.push({ table: 'projects', before, after });
    for (const { before, after } of this.views.values()) changes.push({ table: 'views', before, after });
    for (const { before, after } of this.tasks.values()) changes.push({ table: 'tasks', before, after });
    for (const { before, after } of this.links.values()) changes.push({ table: 'links', before, after });
    for (const { before, after } of this.comments.values()) changes.push({ table: 'comments', before, after });
    return changes;
  }

  project(id: string): Project | undefined {
    return this.projects.get(id)?.after ?? this.base.project(id);
  }

  projectsOwnedBy(userId: string): readonly Project[] {
    const projects = overlay(this.base.projectsOwnedBy(userId), this.projects, this.projects.keys());
    return projects.filter((project) => project.ownerId === userId);
  }

  view(id: string): View | undefined {
    return this.views.get(id)?.after ?? this.base.view(id);
  }

  taskCount(projectId: string): number {
    return this.base.taskCount(projectId) + (this.addedTasks.get(projectId) ?? 0);
  }

  task(projectId: string, id: string): Task | undefined {
    return this.tasks.get(id)?.after ?? this.base.task(projectId, id);
  }

  link(projectId: string, id: string): Link | undefined {
    return this.links.get(id)?.after ?? this.base.link(projectId, id);
  }

  comment(projectId: string, id: string): Comment | undefined {
    return this.comments.get(id)?.after ?? this.base.comment(projectId, id);
  }

  subtasks(projectId: string, taskId: string): readonly Task[] {
    const tasks = overlay(this.base.subtasks(projectId, taskId), this.tasks, this.subtaskIds.get(taskId));
    return tasks.filter((task) => task.parentId === taskId);
  }

  linksOf(projectId: string, taskId: string): readonly Link[] {
    return overlay(this.base.linksOf(projectId, taskId), this.links, this.linkIds.get(taskId));
  }

  nextSortIndex(task: Task): string | null {
    return this.base.nextSortIndex(task);
  }
}

/** The rows that are not written, and the live ones among `writtenIds`. */
function overlay<T extends Project | Task | Link>(
  rows: readonly T[],
  written: ReadonlyMap<string, Written<T>>,
  writtenIds: Iterable<string> = [],
): T[] {
  const result = rows.filter((row) => !written.has(row.id));
  for (const id of writtenIds) {
    const row = written.get(id)?.after;
    if (isLive(row)) result.push(row);
  }
  return result;
}
