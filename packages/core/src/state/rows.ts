import type { Change, Table, Tables } from '../model/records';

/** Whole rows, each at most once. Writing them twice changes nothing. */
export type Rows = { [T in Table]: Tables[T][] };

export const TABLES = ['projects', 'views', 'tasks', 'links'] as const satisfies Table[];

export const noRows = (): Rows => ({ projects: [], views: [], tasks: [], links: [] });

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

export function mergeRows(batches: readonly Rows[]): Rows {
  if (batches.length < 2) return batches[0] ?? noRows();
  const all = <T extends Table>(table: T) => batches.flatMap((batch): Tables[T][] => batch[table]);
  // The ids of tasks and links are chosen by their authors, and are unique only within a project.
  const projects = [...byProject({ ...noRows(), tasks: all('tasks'), links: all('links') }).values()];
  return {
    projects: latestById(all('projects')),
    views: latestById(all('views')),
    tasks: projects.flatMap(({ tasks }) => latestById(tasks)),
    links: projects.flatMap(({ links }) => latestById(links)),
  };
}

/** The tasks and links, sorted into their projects. */
export function byProject(rows: Rows): Map<string, Rows> {
  const projects = new Map<string, Rows>();
  const rowsFor = (projectId: string) => {
    let own = projects.get(projectId);
    if (!own) projects.set(projectId, (own = noRows()));
    return own;
  };
  for (const task of rows.tasks) rowsFor(task.projectId).tasks.push(task);
  for (const link of rows.links) rowsFor(link.projectId).links.push(link);
  return projects;
}
