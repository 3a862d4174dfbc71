import type * as z from 'zod/mini';
import { isLive, type Project, type Task } from '../model/records';
import type { Feature, Tier } from '../rules/plans';
import type { Draft } from './draft';
import { refuse } from './refusal';

export interface Context {
  userId: string;
  /** When the edit was made, in milliseconds since 1970. */
  stamp: number;
  tierOf(userId: string): Tier;
}

export interface Scope extends Context {
  draft: Draft;
  /** Notes that the edit needs a feature in the plan of the project's owner. */
  need(project: Project, feature: Feature): void;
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

/** The project, deleted or not, if the user may change it. */
export function ownProject({ draft, userId }: Scope, id: string): Project {
  const project = draft.project(id) ?? refuse({ code: 'missing' });
  return project.ownerId === userId ? project : refuse({ code: 'forbidden' });
}

export function editableProject(scope: Scope, id: string): Project {
  const project = ownProject(scope, id);
  return isLive(project) ? project : refuse({ code: 'missing' });
}

export function liveTask({ draft }: Scope, projectId: string, id: string): Task {
  const task = draft.task(projectId, id);
  return isLive(task) ? task : refuse({ code: 'missing' });
}

/** The row with the fields written, or null if it holds them already. */
export function patched<Row extends { updatedAt: number }>(
  row: Row,
  fields: NoInfer<Partial<Row>>,
  stamp: number,
): Row | null {
  const differing = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && value !== row[name as keyof Row],
  );
  return differing.length === 0 ? null : { ...row, ...Object.fromEntries(differing), updatedAt: stamp };
}

export const deleted = <Row extends object>(row: Row, stamp: number) => ({
  ...row,
  updatedAt: stamp,
  deletedAt: stamp,
});
