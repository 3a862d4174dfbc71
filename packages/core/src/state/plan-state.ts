import { isLive, type Change, type Comment, type Link, type Project, type Task, type View } from '../model/records';
import { compareOrder, firstIndexWhere } from '../rules/order';
import type { TaskNode } from './nodes';
import { ProjectTree } from './project-tree';
import { NotLoaded, type PlanReader } from './reader';
import { byProject, noRows, rowsOf, type ProjectRows, type Rows } from './rows';

export interface Written {
  rows: Rows;
  /** For each project whose rows were written, the nodes that changed place. */
  moved: ReadonlyMap<string, readonly TaskNode[]>;
}

/** A user's projects in memory. Every project's own row is here; its tasks and links are, once it is loaded. */
export class PlanState implements PlanReader {
  private readonly projectRows = new Map<string, Project>();
  private readonly viewRows = new Map<string, View>();
  private readonly trees = new Map<string, ProjectTree>();
  private ordered: readonly Project[] | null = null;

  /** `storedCounts` has the live tasks of each project that has rows in storage. */
  constructor(private readonly storedCounts: Readonly<Record<string, number>> = {}) {}

  /** The live projects in the user's order. The same list until that order or a project changes. */
  projects(): readonly Project[] {
    return (this.ordered ??= [...this.projectRows.values()]
      .filter(isLive)
      .map((project) => ({ project, id: project.id, sortIndex: this.sortIndexOf(project.id) }))
      .sort(compareOrder)
      .map(({ project }) => project));
  }

  sortIndexOf(projectId: string): string {
    return this.viewRows.get(projectId)?.sortIndex ?? 'a0';
  }

  isCollapsed(id: string): boolean {
    return this.viewRows.get(id)?.collapsed ?? false;
  }

  /** Undefined until the project is loaded. */
  tree(projectId: string): ProjectTree | undefined {
    const tree = this.trees.get(projectId);
    return tree || projectId in this.storedCounts ? tree : this.install(projectId, noRows());
  }

  loadedProjectIds(): string[] {
    return [...this.trees.keys()];
  }

  install(projectId: string, { tasks, links, comments }: ProjectRows): ProjectTree {
    const tree = new ProjectTree();
    tree.write(tasks, links);
    tree.comments.write(comments);
    this.adopt(projectId, tree);
    return tree;
  }

  adopt(projectId: string, tree: ProjectTree): void {
    this.trees.set(projectId, tree);
  }

  write(rows: Rows): Written {
    for (const project of rows.projects) this.projectRows.set(project.id, project);
    if (rows.projects.length > 0) this.ordered = null;
    for (const view of rows.views) {
      if (view.sortIndex !== (this.viewRows.get(view.id)?.sortIndex ?? null)) this.ordered = null;
      this.viewRows.set(view.id, view);
    }
    const moved = new Map<string, TaskNode[]>();
    for (const [id, { tasks, links, comments }] of byProject(rows)) {
      moved.set(id, this.loaded(id).write(tasks, links));
      this.loaded(id).comments.write(comments);
    }
    return { rows, moved };
  }

  /** Takes back the latest write, leaving no trace of the rows that it created. */
  rollBack(changes: readonly Change[]): Written {
    const rows = rowsOf(changes, ({ before, after }) => before ?? { ...after, deletedAt: after.updatedAt });
    const written = this.write(rows);
    for (const { table, before, after } of changes) {
      if (before) continue;
      if (table === 'projects') this.projectRows.delete(after.id);
      else if (table === 'views') this.viewRows.delete(after.id);
      else this.loaded(after.projectId).forget(after.id);
    }
    return written;
  }

  project(id: string): Project | undefined {
    return this.projectRows.get(id);
  }

  projectsOwnedBy(userId: string): readonly Project[] {
    return this.projects().filter((project) => project.ownerId === userId);
  }

  views(): View[] {
    return [...this.viewRows.values()];
  }

  view(id: string): View | undefined {
    return this.viewRows.get(id);
  }

  taskCount(projectId: string): number {
    return this.trees.get(projectId)?.taskCount ?? this.storedCounts[projectId] ?? 0;
  }

  task(projectId: string, id: string): Task | undefined {
    return this.loaded(projectId).task(id);
  }

  link(projectId: string, id: string): Link | undefined {
    return this.loaded(projectId).link(id);
  }

  comment(projectId: string, id: string): Comment | undefined {
    return this.loaded(projectId).comments.get(id);
  }

  /** Oldest first. The same list until one of them changes. */
  comments(projectId: string, taskId: string): readonly Comment[] {
    return this.loaded(projectId).comments.of(taskId);
  }

  subtasks(projectId: string, taskId: string): readonly Task[] {
    return (this.loaded(projectId).node(taskId)?.children ?? []).map((child) => child.task);
  }

  linksOf(projectId: string, taskId: string): readonly Link[] {
    return (this.loaded(projectId).node(taskId)?.edges ?? []).map((edge) => edge.link);
  }

  nextSortIndex({ projectId, parentId, sortIndex }: Task): string | null {
    const tree = this.loaded(projectId);
    const siblings = parentId === null ? tree.roots : (tree.node(parentId)?.children ?? []);
    return siblings[firstIndexWhere(siblings, ({ task }) => task.sortIndex > sortIndex)]?.task.sortIndex ?? null;
  }

  private loaded(projectId: string): ProjectTree {
    const tree = this.tree(projectId);
    if (!tree) throw new NotLoaded(projectId);
    return tree;
  }
}
