import type * as z from 'zod/mini';
import { fieldOf, withoutDefaults } from '../model/defaults';
import { FIELD_GROUPS } from '../model/field-groups';
import { isLive, type Project, type Table, type Task } from '../model/records';
import { isMember } from '../rules/access';
import type { Feature, Tier } from '../rules/plans';
import type { Draft } from './draft';
import { refuse } from './refusal';

export interface Context {
  userId: string;
  /** When the edit was made, in milliseconds since 1970. */
  stamp: number;
  /** The plan of the project's owner, or without a project the user's own. */
  tierOf(project?: Project): Tier;
  /**
   * Asked for each group of fields that the edit sets, changed or not: whether `stamp` is at least as late as that
   * group's last write. Without it every write wins, as a device's own pending edits do on its screen.
   */
  wins?(table: Table, id: string, group: string): boolean;
}

export interface Scope extends Context {
  draft: Draft;
  /** Notes that the edit needs a feature in the plan of the project's owner. */
  need(project: Project, feature: Feature): void;
  /** Notes that the edit needs a feature in the user's own plan. */
  needOwn(feature: Feature): void;
  /** Notes a part of the edit that was left out because newer work stands in its way. */
  skip(): void;
}

export interface Mutation<Args extends z.ZodMiniType> {
  args: Args;
  run(scope: Scope, args: z.output<Args>): void;
}

export const defineMutation = <Args extends z.ZodMiniType>(args: Args, run: Mutation<Args>['run']): Mutation<Args> => ({
  args,
  run,
});

/** The project, deleted or not, if the user is in it. What their role allows is checked on the changes afterwards. */
export function joinedProject({ draft, userId }: Scope, id: string): Project {
  const project = draft.project(id) ?? refuse({ code: 'missing' });
  return isMember(project, userId) ? project : refuse({ code: 'forbidden' });
}

export function editableProject(scope: Scope, id: string): Project {
  const project = joinedProject(scope, id);
  return isLive(project) ? project : refuse({ code: 'missing' });
}

export function liveTask({ draft }: Scope, projectId: string, id: string): Task {
  const task = draft.task(projectId, id);
  return isLive(task) ? task : refuse({ code: 'missing' });
}

/** The fields, less those that a later edit has written already. */
export function winning<Fields extends object>(
  scope: Scope,
  table: Table,
  id: string,
  fields: Fields,
): Partial<Fields> {
  if (!scope.wins) return fields;
  const lost = new Set<string>();
  for (const group of FIELD_GROUPS[table]) {
    const isSet = group.some((name) => fields[name as keyof Fields] !== undefined);
    if (isSet && !scope.wins(table, id, group[0])) for (const name of group) lost.add(name);
  }
  if (lost.size === 0) return fields;
  scope.skip();
  return Object.fromEntries(Object.entries(fields).filter(([name]) => !lost.has(name))) as Partial<Fields>;
}

export const holds = (row: object, fields: object): boolean =>
  Object.entries(fields).every(([name, value]) => fieldOf(row, name) === value);

/** The row with the fields written, or null if it holds them already. */
export function patched<Row extends { updatedAt: number }>(
  row: Row,
  fields: NoInfer<Partial<Row>>,
  stamp: number,
): Row | null {
  let result: Row | null = null;
  for (const name in fields) {
    const value = fields[name];
    if (value === undefined || value === fieldOf(row, name)) continue;
    result ??= { ...row, updatedAt: stamp };
    result[name] = value;
  }
  return result && withoutDefaults(result);
}

export const deleted = <Row extends object>(row: Row, stamp: number) => ({
  ...row,
  updatedAt: stamp,
  deletedAt: stamp,
});
