import type { Change, Table, Tables } from '../model/records';

/** Whole rows, each at most once. Writing them twice changes nothing. */
export type Rows = { [T in Table]: Tables[T][] };

/** The tables whose rows lie within a project. */
export const PROJECT_TABLES = ['tasks', 'links', 'comments'] as const satisfies Table[];
export const TABLES = ['projects', 'views', ...PROJECT_TABLES] as const satisfies Table[];

export type ProjectRows = { readonly [T in (typeof PROJECT_TABLES)[number]]: readonly Tables[T][] };

export const noRows = (): Rows => ({ projects: [], views: [], tasks: [], links: [], comments: [] });

export const countRows = (rows: Rows): number => TABLES.reduce((sum, table) => sum + rows[table].length, 0);

export function rowsOf(changes: readonly Change[], pick = (change: Change): Tables[Table] => change.after): Rows {
  const rows = noRows();
  for (const change of changes) (rows[change.table] as Tables[Table][]).push(pick(change));
  return rows;
}

/** Later rows replace earlier ones with the same id. */
export function latestById<T extends { id: string }>(rows: readonly T[]): T[] {
  const latest = new Map<string, T>();
  for (const row of rows) latest.set(row.id, row);
  return [...latest.values()];
}

/** As `flat`, which takes many times as long over large lists. */
export const joinLists = <T>(lists: readonly (readonly T[])[]): T[] => {
  const all: T[] = [];
  for (const list of lists) for (const item of list) all.push(item);
  return all;
};

export function mergeRows(batches: readonly Rows[]): Rows {
  if (batches.length < 2) return batches[0] ?? noRows();
  const all = <T extends Table>(table: T) => joinLists(batches.map((batch): Tables[T][] => batch[table]));
  // The ids of a project's rows are chosen by their authors, and are unique only within it.
  const projects = [...byProject({ tasks: all('tasks'), links: all('links'), comments: all('comments') }).values()];
  return {
    projects: latestById(all('projects')),
    views: latestById(all('views')),
    tasks: joinLists(projects.map(({ tasks }) => latestById(tasks))),
    links: joinLists(projects.map(({ links }) => latestById(links))),
    comments: joinLists(projects.map(({ comments }) => latestById(comments))),
  };
}

export function byProject(rows: ProjectRows): Map<string, Rows> {
  const projects = new Map<string, Rows>();
  const rowsFor = (projectId: string) => {
    let own = projects.get(projectId);
    if (!own) projects.set(projectId, (own = noRows()));
    return own;
  };
  for (const task of rows.tasks) rowsFor(task.projectId).tasks.push(task);
  for (const link of rows.links) rowsFor(link.projectId).links.push(link);
  for (const comment of rows.comments) rowsFor(comment.projectId).comments.push(comment);
  return projects;
}
